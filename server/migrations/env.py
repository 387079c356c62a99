from alembic import context
from sqlmodel import SQLModel

import salpat.api  # noqa: F401 (the routers import every table model)
from salpat.core.database import create_database_engine
from salpat.core.settings import DatabaseSettings

# Callers of Alembic's Python API pass settings; the command line reads the environment.
settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = create_database_engine(settings)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()

engine.dispose()
