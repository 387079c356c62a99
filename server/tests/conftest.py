"""Tests share one database per run and isolate themselves by creating their own offices."""

from collections.abc import Iterator

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from pydantic import SecretStr
from sqlalchemy import Engine
from sqlmodel import Session

from dev.databases import create_temporary_database
from dev.fake_clock import FakeClock
from dev.id_tokens import DevIdTokenVerifier
from salpat.app import create_app
from salpat.core.database import create_database_engine, open_session
from salpat.core.settings import Settings
from salpat.offices.models import Office
from salpat.staff.models import Role
from tests.support import START_TIME, AccountFactory, FakeMailer, SignedInStaff


@pytest.fixture(scope="session")
def settings(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Settings]:
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            session_secret=SecretStr("test-session-secret-of-32-characters"),
            google_client_id="test-client.apps.googleusercontent.com",
            upload_directory=tmp_path_factory.mktemp("uploads"),
            mail_interval_seconds=3600,
            sign_ins_per_minute=100_000,
            office_creations_per_hour=100_000,
        )


@pytest.fixture(scope="session")
def engine(settings: Settings) -> Iterator[Engine]:
    engine = create_database_engine(settings)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine: Engine) -> Iterator[Session]:
    with open_session(engine) as session:
        yield session


@pytest.fixture(scope="session")
def clock() -> FakeClock:
    return FakeClock(START_TIME)


@pytest.fixture(autouse=True)
def reset_clock(clock: FakeClock) -> None:
    clock.now = START_TIME


@pytest.fixture(scope="session")
def app(settings: Settings, clock: FakeClock) -> FastAPI:
    return create_app(settings, DevIdTokenVerifier(), FakeMailer(), clock)


@pytest.fixture(scope="session")
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as client:
        yield client


@pytest.fixture(scope="session")
def accounts(engine: Engine, settings: Settings, clock: FakeClock) -> AccountFactory:
    return AccountFactory(engine, settings, clock)


@pytest.fixture
def office(accounts: AccountFactory) -> Office:
    return accounts.create_office()


@pytest.fixture
def admin(accounts: AccountFactory, office: Office) -> SignedInStaff:
    return accounts.create_staff(office, Role.ADMIN)


@pytest.fixture
def clerk(accounts: AccountFactory, office: Office) -> SignedInStaff:
    return accounts.create_staff(office, Role.CLERK)


@pytest.fixture
def guard(accounts: AccountFactory, office: Office) -> SignedInStaff:
    return accounts.create_staff(office, Role.GUARD)


@pytest.fixture
def other_admin(accounts: AccountFactory) -> SignedInStaff:
    """The admin of a second office."""
    return accounts.create_staff(accounts.create_office(), Role.ADMIN)
