"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from salpat.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from salpat.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
DEFAULT_DATABASE_URL = "postgresql:///salpat_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml",
        attributes={"settings": DatabaseSettings(database_url=database_url)},
    )


def connect_to_maintenance_database(database_url: str) -> Connection:
    return create_engine(
        parse_database_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "client_encoding": "utf8"},
    ).connect()


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply every migration."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            identifier = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {identifier} ENCODING UTF8 TEMPLATE template0")
            )
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    """Close the current role's connections to the database, and drop it if it exists.

    `WITH (FORCE)` fails for an ordinary role while autovacuum runs; a plain drop cancels it.
    """
    name = str(make_url(database_url).database)
    terminate_connections = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = :name AND usename = current_user"
    )
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(terminate_connections, {"name": name})
        identifier = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {identifier}"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server that DATABASE_URL names."""
    name = f"salpat_test_{secrets.token_hex(6)}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(url)
        yield url
    finally:
        drop_database(url)
