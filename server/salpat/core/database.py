"""The engine, sessions and column types."""

from enum import StrEnum

from pydantic_core import to_json
from sqlalchemy import URL, Engine, Enum, create_engine, make_url
from sqlmodel import Session

from salpat.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


def parse_database_url(database_url: str) -> URL:
    """Parse a standard `postgresql://` URL and select the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "client_encoding": "utf8"},
    )


def open_session(engine: Engine) -> Session:
    """Open a session. Services commit it; closing it rolls back uncommitted work."""
    return Session(engine, expire_on_commit=False)


def begin_snapshot(session: Session) -> None:
    """Make the statements of the next transaction read one state. None may be open."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a VARCHAR column type that stores the values of `enum_class`."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
