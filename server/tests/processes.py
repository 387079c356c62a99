"""Helpers for tests that start a server process of their own."""

import os
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import IO, NoReturn

import pytest

from dev.databases import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 60


def skip_outside_ci(reason: str) -> NoReturn:
    """CI installs every program that the tests need, so a missing one is a failure there."""
    if os.environ.get("CI"):
        pytest.fail(reason)
    pytest.skip(reason)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.05)


@contextmanager
def run_server_process(
    command: Sequence[str],
    port: int,
    environment: Mapping[str, str] | None = None,
    output: IO[str] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, stdout=output, stderr=output
    ) as process:
        try:
            wait_until(lambda: is_listening(port) or process.poll() is not None)
            yield process
        finally:
            process.terminate()
