"""Restarts a PostgreSQL cluster that the test creates."""

import os
import pwd
import shutil
import subprocess
import tempfile
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from dev.databases import prepare_database
from dev.fake_clock import FakeClock
from dev.id_tokens import DevIdTokenVerifier
from salpat.app import create_app
from salpat.core.database import create_database_engine
from salpat.core.settings import Settings
from salpat.staff.models import Role
from tests.account_requests import get_error
from tests.processes import skip_outside_ci
from tests.support import AccountFactory, FakeMailer, generate_email

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


@dataclass(frozen=True)
class Cluster:
    program_directory: Path
    directory: Path

    @property
    def database_url(self) -> str:
        return f"postgresql://salpat@/salpat?host={self.directory}"

    def run_program(self, name: str, *arguments: str) -> None:
        command = [str(self.program_directory / name), "-D", "data", *arguments]
        subprocess.run(
            command, cwd=self.directory, user=CLUSTER_USER, stdout=subprocess.DEVNULL, check=True
        )

    def start(self) -> None:
        options = f"-c listen_addresses='' -k {self.directory}"
        self.run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def stop(self, mode: str) -> None:
        self.run_program("pg_ctl", "stop", f"--mode={mode}")


def find_program_directory() -> Path:
    """Debian keeps the server programs off the PATH."""
    debian_paths = Path("/usr/lib/postgresql").glob("*/bin/initdb")
    initdb_path = shutil.which("initdb") or next(debian_paths, None)
    if initdb_path is None:
        skip_outside_ci("initdb is not installed")
    return Path(initdb_path).resolve().parent


@pytest.fixture(scope="module")
def cluster() -> Iterator[Cluster]:
    with tempfile.TemporaryDirectory() as directory:
        if CLUSTER_USER is not None:
            os.chown(directory, pwd.getpwnam(CLUSTER_USER).pw_uid, -1)
        cluster = Cluster(find_program_directory(), Path(directory))
        cluster.run_program("initdb", "--username=salpat", "--auth=trust", "--no-sync")
        cluster.start()
        try:
            prepare_database(cluster.database_url)
            yield cluster
        finally:
            cluster.stop("immediate")


@pytest.mark.parametrize("stop_mode", ["fast", "immediate"])
def test_requests_and_live_updates_recover_after_a_restart(
    settings: Settings, cluster: Cluster, clock: FakeClock, stop_mode: str
) -> None:
    settings = settings.model_copy(update={"database_url": cluster.database_url})
    engine = create_database_engine(settings)
    accounts = AccountFactory(engine, settings, clock)
    admin = accounts.create_staff(accounts.create_office(), Role.ADMIN)
    engine.dispose()
    invitation = {"email": generate_email(), "role": "guard"}

    with (
        TestClient(create_app(settings, DevIdTokenVerifier(), FakeMailer(), clock)) as client,
        client.websocket_connect("/sync/live") as open_socket,
    ):
        open_socket.send_json({"token": admin.token})
        revision = open_socket.receive_json()["revision"]
        # The notification shows that the listener is connected and the socket is idle.
        client.post("/staff", json=invitation | {"email": generate_email()}, headers=admin.headers)
        assert open_socket.receive_json() == {"revision": revision + 1}

        cluster.stop(stop_mode)
        responses = [
            client.get("/health"),
            client.post("/staff", json=invitation, headers=admin.headers),
        ]
        with client.websocket_connect("/sync/live") as new_socket:
            new_socket.send_json({"token": admin.token})
            with pytest.raises(WebSocketDisconnect) as disconnect:
                new_socket.receive_json()
        cluster.start()

        assert {get_error(response) for response in responses} == {(503, "service_unavailable")}
        assert disconnect.value.code == 1013
        assert client.post("/staff", json=invitation, headers=admin.headers).is_success
        assert open_socket.receive_json() == {"revision": revision + 2}
