from collections.abc import Iterator
from contextlib import contextmanager

from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from dev.databases import connect_to_maintenance_database, create_temporary_database
from dev.id_tokens import DevIdTokenVerifier
from salpat.app import create_app
from salpat.core.settings import Settings
from tests.account_requests import build_sign_in_body, get_error
from tests.support import FakeMailer, generate_email


@contextmanager
def simulate_outage(database_url: str) -> Iterator[None]:
    """Drop the database's connections and refuse new ones, as a restart does."""
    name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = :name AND usename = current_user"
            ),
            {"name": name},
        )
        yield
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


def test_the_api_answers_503_during_an_outage_and_then_recovers(settings: Settings) -> None:
    body = build_sign_in_body(generate_email())
    with create_temporary_database() as database_url:
        settings = settings.model_copy(update={"database_url": database_url})
        with TestClient(create_app(settings, DevIdTokenVerifier(), FakeMailer())) as client:
            assert client.get("/health").is_success

            with simulate_outage(database_url):
                responses = [client.get("/health"), client.post("/auth/google", json=body)]
            assert {get_error(response) for response in responses} == {(503, "service_unavailable")}
            assert client.post("/auth/google", json=body).is_success

            # No request sees this outage, so the pool still holds its dead connections.
            with simulate_outage(database_url):
                pass
            assert client.get("/health").is_success
