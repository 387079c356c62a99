from collections.abc import Iterator
from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlmodel import Session
from starlette.testclient import WebSocketTestSession

from salpat.sync.listener import APPLICATION_NAME
from tests.sync.phone import Phone, update_staff_row


@contextmanager
def open_live_socket(phone: Phone) -> Iterator[WebSocketTestSession]:
    """Yield an authenticated socket that has received the current revision."""
    with phone.client.websocket_connect("/sync/live") as socket:
        socket.send_json({"token": phone.token})
        assert socket.receive_json()["revision"] > 0
        yield socket


def push_closing(phone: Phone) -> int:
    (result,) = phone.push_records(phone.create_closing([]))["results"]
    return int(result["acceptedRevision"])


def receive_close_code(socket: WebSocketTestSession) -> int:
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_sends_each_new_revision_of_its_own_office(
    clerk_phone: Phone, guard_phone: Phone, other_office_phone: Phone
) -> None:
    with open_live_socket(guard_phone) as socket:
        for _ in range(2):
            push_closing(other_office_phone)
            revision = push_closing(clerk_phone)

            assert socket.receive_json() == {"revision": revision}


@pytest.mark.parametrize("message", ['{"token": "x"}', '{"token": 1}', "{}", "text", b"\x00"])
def test_closes_on_a_bad_first_message(client: TestClient, message: str | bytes) -> None:
    with client.websocket_connect("/sync/live") as socket:
        if isinstance(message, bytes):
            socket.send_bytes(message)
        else:
            socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_closes_on_deactivation(guard_phone: Phone, session: Session) -> None:
    with open_live_socket(guard_phone) as socket:
        update_staff_row(session, guard_phone.staff, active=False)

        assert receive_close_code(socket) == 4401


def test_reports_a_change_made_while_the_listener_was_disconnected(
    clerk_phone: Phone, session: Session
) -> None:
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE application_name = :name AND datname = current_database()"
    )
    with open_live_socket(clerk_phone) as socket:
        # A delivered notification shows that the listener is connected.
        push_closing(clerk_phone)
        socket.receive_json()
        assert session.scalar(terminate_listener, {"name": APPLICATION_NAME})

        revision = push_closing(clerk_phone)

        assert socket.receive_json() == {"revision": revision}
