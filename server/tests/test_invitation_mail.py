import shutil
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path
from threading import Event
from unittest.mock import Mock

import httpx2
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import delete
from sqlmodel import Session, select

from dev.fake_clock import FakeClock
from dev.id_tokens import DevIdTokenVerifier
from salpat.app import create_app
from salpat.core.dependencies import AppContext
from salpat.core.mailer import SmtpMailer
from salpat.core.settings import Settings
from salpat.invitations.message import SUBJECT
from salpat.invitations.models import QueuedInvitation
from salpat.invitations.outbox import MAX_ATTEMPT_COUNT
from salpat.jobs import send_queued_mail
from salpat.offices.models import Office
from tests.account_requests import invite_staff, update_staff
from tests.processes import (
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    run_server_process,
    skip_outside_ci,
    wait_until,
)
from tests.support import FakeMailer, SignedInStaff, generate_email


@pytest.fixture(autouse=True)
def clear_outbox(session: Session) -> None:
    session.exec(delete(QueuedInvitation))
    session.commit()


@pytest.fixture
def context(app: FastAPI) -> AppContext:
    context: AppContext = app.state.context
    return context


@pytest.fixture
def invited_uid(client: TestClient, admin: SignedInStaff) -> str:
    return str(invite_staff(client, admin, generate_email()).json()["uid"])


def count_sent_mail(context: AppContext) -> int:
    mailer = FakeMailer()
    send_queued_mail(context, mailer)
    return len(mailer.messages)


@pytest.mark.usefixtures("invited_uid")
def test_a_failed_mail_is_retried_after_a_delay_and_sent_once(
    context: AppContext, clock: FakeClock
) -> None:
    send_queued_mail(context, FakeMailer(is_failing=True))
    assert count_sent_mail(context) == 0

    clock.advance(timedelta(minutes=1))
    assert [count_sent_mail(context), count_sent_mail(context)] == [1, 0]


@pytest.mark.usefixtures("invited_uid")
def test_a_mail_is_dropped_after_the_last_attempt(
    context: AppContext, session: Session, clock: FakeClock
) -> None:
    for _ in range(MAX_ATTEMPT_COUNT):
        send_queued_mail(context, FakeMailer(is_failing=True))
        clock.advance(timedelta(days=1))

    assert session.exec(select(QueuedInvitation)).all() == []


def test_concurrent_workers_send_each_mail_once(
    client: TestClient, context: AppContext, admin: SignedInStaff
) -> None:
    emails = sorted(generate_email() for _ in range(12))
    for email in emails:
        invite_staff(client, admin, email)
    mailer = FakeMailer()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: send_queued_mail(context, mailer), range(4)))

    assert sorted(message["To"] for message in mailer.messages) == emails


def test_resending_replaces_a_waiting_mail(
    client: TestClient, context: AppContext, admin: SignedInStaff, invited_uid: str
) -> None:
    client.post(f"/staff/{invited_uid}/invitation", headers=admin.headers).raise_for_status()

    assert count_sent_mail(context) == 1


def test_resending_does_not_wait_for_a_stalled_mail_server(
    client: TestClient, context: AppContext, admin: SignedInStaff, invited_uid: str
) -> None:
    release = Event()
    mailer = Mock(send_message=Mock(side_effect=lambda _: release.wait(WAIT_TIMEOUT_SECONDS)))

    with ThreadPoolExecutor(1) as executor:
        job = executor.submit(send_queued_mail, context, mailer)
        wait_until(lambda: mailer.send_message.called)
        response = client.post(f"/staff/{invited_uid}/invitation", headers=admin.headers)
        was_stalled = job.running()
        release.set()

    assert (response.status_code, was_stalled, mailer.send_message.call_count) == (200, True, 2)


def test_a_withdrawn_invitation_is_not_mailed(
    client: TestClient, context: AppContext, admin: SignedInStaff, invited_uid: str
) -> None:
    update_staff(client, admin, invited_uid, active=False)

    assert count_sent_mail(context) == 0


@pytest.fixture
def mailpit_ports(tmp_path: Path) -> Iterator[tuple[int, int]]:
    """The SMTP and HTTP ports of a real mail server."""
    executable = shutil.which("mailpit")
    if executable is None:
        skip_outside_ci("mailpit is not on PATH")
    smtp_port, http_port = find_free_port(), find_free_port()
    command = [
        executable,
        f"--smtp=127.0.0.1:{smtp_port}",
        f"--listen=127.0.0.1:{http_port}",
        f"--database={tmp_path / 'mail.db'}",
        "--disable-version-check",
        "--smtp-disable-rdns",
        "--smtp-auth-accept-any",
        "--smtp-auth-allow-insecure",
    ]
    with run_server_process(command, http_port):
        yield smtp_port, http_port


def test_the_scheduler_delivers_the_mail_in_both_languages_over_smtp(
    settings: Settings,
    session: Session,
    clock: FakeClock,
    admin: SignedInStaff,
    mailpit_ports: tuple[int, int],
) -> None:
    smtp_port, http_port = mailpit_ports
    overrides = {"smtp_security": "none", "smtp_username": "salpat", "mail_interval_seconds": 1}
    settings = settings.model_copy(
        update={"smtp_host": "127.0.0.1", "smtp_port": smtp_port, **overrides}
    )
    session.get_one(Office, admin.office_id).name = "बाघमारा\nBcc: other@example.org"
    session.commit()
    email = generate_email()

    with (
        TestClient(
            create_app(settings, DevIdTokenVerifier(), SmtpMailer(settings), clock)
        ) as client,
        httpx2.Client(base_url=f"http://127.0.0.1:{http_port}/api/v1", trust_env=False) as inbox,
    ):
        invite_staff(client, admin, email, "guard")
        wait_until(lambda: inbox.get("/messages").json()["total"])
        mail = inbox.get("/message/latest").json()

    assert [recipient["Address"] for recipient in mail["To"] + mail["Bcc"]] == [email]
    assert mail["Subject"] == SUBJECT
    for text in ("बाघमारा", "वन हेरालु", "Your role: Guard", "Test admin has invited you", email):
        assert text in mail["Text"]


def test_starttls_never_falls_back_to_plain_text(
    settings: Settings, mailpit_ports: tuple[int, int]
) -> None:
    update = {"smtp_host": "127.0.0.1", "smtp_port": mailpit_ports[0], "smtp_security": "starttls"}

    with pytest.raises(OSError, match="STARTTLS"):
        SmtpMailer(settings.model_copy(update=update)).send_message(Mock())
