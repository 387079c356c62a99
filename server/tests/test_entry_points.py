import logging
import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError
from sqlmodel import Session
from xlsxwriter import Workbook

from dev.databases import SERVER_DIRECTORY
from salpat.auth.tokens import issue_session_token
from salpat.core.clock import get_system_time
from salpat.core.log_config import RedactingFormatter
from salpat.core.settings import Settings
from salpat.main import load_settings
from tests.account_requests import get_error
from tests.processes import WAIT_TIMEOUT_SECONDS, find_free_port, run_server_process
from tests.support import SignedInStaff, create_auth_headers

DATE_STYLE = {"num_format": "yyyy-mm-dd"}


@pytest.fixture
def production_environment(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": settings.database_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "GOOGLE_CLIENT_ID": settings.google_client_id,
    }


@contextmanager
def run_production_server(variables: dict[str, str], log_path: Path) -> Iterator[httpx2.Client]:
    port = find_free_port()
    environment = {**os.environ, **variables, "LISTEN_PORT": str(port)}
    with (
        log_path.open("w") as log,
        run_server_process([sys.executable, "-m", "salpat.main"], port, environment, log),
        httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", trust_env=False, timeout=WAIT_TIMEOUT_SECONDS
        ) as client,
    ):
        yield client


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("GOOGLE_CLIENT_ID", ""),
        ("SESSION_SECRET", ""),
        ("SESSION_SECRET", "x"),
    ],
)
def test_production_refuses_a_missing_or_weak_setting(
    monkeypatch: pytest.MonkeyPatch, production_environment: dict[str, str], name: str, value: str
) -> None:
    for variable in {**production_environment, name: value}.items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_production_logs_requests_without_their_query_or_token(
    production_environment: dict[str, str], tmp_path: Path
) -> None:
    log_path = tmp_path / "server.log"

    with run_production_server(production_environment, log_path) as client:
        response = client.get("/me?id_token=private", headers=create_auth_headers("private"))

    assert get_error(response) == (401, "invalid_token")
    assert "GET /me" in log_path.read_text()
    assert "private" not in log_path.read_text()


def test_a_logged_sql_error_omits_the_data(session: Session) -> None:
    parameters = {"name": "Sita Tharu"}
    with pytest.raises(DataError, match="Sita") as raised:
        session.connection().execute(text("SELECT CAST(:name AS integer)"), parameters)
    record = logging.makeLogRecord({"exc_info": (raised.type, raised.value, raised.tb)})

    output = RedactingFormatter().format(record)

    assert "InvalidTextRepresentation" in output
    assert "Sita" not in output


def test_the_development_api_allows_only_loopback_origins(settings: Settings) -> None:
    port = find_free_port()
    command = [sys.executable, "-m", "dev", "--port", str(port), "--no-seed"]
    origins = ["http://localhost:8081", "http://localhost.example.org"]

    with run_server_process(command, port, {**os.environ, "DATABASE_URL": settings.database_url}):
        responses = [
            httpx2.get(
                f"http://127.0.0.1:{port}/health", headers={"Origin": origin}, trust_env=False
            )
            for origin in origins
        ]

    allowed = [response.headers.get("Access-Control-Allow-Origin") for response in responses]
    assert allowed == [origins[0], None]


def test_the_development_api_explains_a_missing_database_server_in_one_line(tmp_path: Path) -> None:
    environment = {**os.environ, "DATABASE_URL": f"postgresql:///salpat?host={tmp_path}"}

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert (result.returncode, len(result.stderr.splitlines())) == (1, 1)
    assert "start PostgreSQL" in result.stderr


def test_production_logs_no_cell_of_an_uploaded_register(
    production_environment: dict[str, str], tmp_path: Path, settings: Settings, admin: SignedInStaff
) -> None:
    phone_number, content = 9845012345, BytesIO()
    with Workbook(content, {"in_memory": True}) as workbook:
        worksheet = workbook.add_worksheet()
        worksheet.write_column("A1", ["Name", "Sita"])
        worksheet.write_column("B1", ["Phone", phone_number], workbook.add_format(DATE_STYLE))
    token = issue_session_token(settings, admin.uid, get_system_time())

    with run_production_server(production_environment, tmp_path / "server.log") as client:
        response = client.post(
            "/member-imports/preview",
            files={"file": content.getvalue()},
            headers=create_auth_headers(token),
        )

    assert response.json()["faulty"]["count"] == 1
    assert str(phone_number) not in (tmp_path / "server.log").read_text()
