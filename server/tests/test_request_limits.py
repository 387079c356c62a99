from collections.abc import Iterator
from datetime import timedelta
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from pydantic import TypeAdapter, ValidationError

from dev.fake_clock import FakeClock
from dev.id_tokens import DevIdTokenVerifier
from salpat.app import MAX_BODY_BYTES, create_app
from salpat.core.schema import LongText
from salpat.core.settings import Settings
from tests.account_requests import (
    build_sign_in_body,
    create_account_headers,
    get_error,
    invite_staff,
)
from tests.support import FakeMailer, SignedInStaff, generate_email, generate_office_code

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def workers(settings: Settings, clock: FakeClock) -> Iterator[list[TestClient]]:
    """Two apps on one database, with every rate limit at 2."""
    names = ("sign_ins_per_minute", "office_creations_per_hour", "invitations_per_hour")
    settings = settings.model_copy(update=dict.fromkeys(names, 2))
    first, second = (
        TestClient(
            create_app(settings, DevIdTokenVerifier(), FakeMailer(), clock),
            client=("limited-client", 1),
        )
        for _ in range(2)
    )
    with first, second:
        yield [first, second]


def test_failed_sign_ins_count_across_workers_until_the_window_ends(
    client: TestClient, workers: list[TestClient], clock: FakeClock
) -> None:
    body = build_sign_in_body(generate_email())
    for worker in workers:
        worker.post("/auth/google", json={**body, "idToken": "invalid"})
    clock.advance(timedelta(seconds=20))

    response = workers[0].post("/auth/google", json=body)

    assert (get_error(response), response.headers["Retry-After"]) == ((429, "rate_limited"), "40")
    assert client.post("/auth/google", json=build_sign_in_body(generate_email())).is_success
    clock.advance(timedelta(seconds=40))
    assert workers[0].post("/auth/google", json=body).is_success


def test_office_creation_is_limited_per_account(
    client: TestClient, workers: list[TestClient]
) -> None:
    headers = create_account_headers(client)

    responses = [
        worker.post("/offices", json={"name": "A", "code": generate_office_code()}, headers=headers)
        for worker in workers * 2
    ]

    assert [response.status_code for response in responses] == [200, 200, 429, 429]


def test_invitations_and_resends_share_a_limit_per_office(
    workers: list[TestClient], admin: SignedInStaff, other_admin: SignedInStaff
) -> None:
    uid = invite_staff(workers[0], admin, generate_email()).json()["uid"]
    workers[1].post(f"/staff/{uid}/invitation", headers=admin.headers)

    assert get_error(invite_staff(workers[0], admin, generate_email())) == (429, "rate_limited")
    assert invite_staff(workers[0], other_admin, generate_email()).is_success


@pytest.mark.parametrize("is_chunked", [False, True])
def test_an_oversized_body_is_refused(client: TestClient, is_chunked: bool) -> None:
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post(
        "/auth/google", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"\xff",
        b"[" * 50_000,
        b"9" * 50_000,
        rb'{"idToken":"\ud800","verifier":NaN}',
    ],
    ids=lambda body: ascii(body[:12]),
)
def test_a_malformed_body_gets_the_standard_error(client: TestClient, body: bytes) -> None:
    response = client.post("/auth/google", content=body, headers=JSON_HEADERS)

    assert get_error(response) in {(400, "invalid_request"), (422, "invalid_request")}


def test_an_unknown_path_or_method_gets_the_standard_error(client: TestClient) -> None:
    assert get_error(client.get("/unknown")) == (404, "not_found")
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


def test_large_responses_are_gzipped(client: TestClient, clerk: SignedInStaff) -> None:
    assert client.get("/calendar", headers=clerk.headers).headers["Content-Encoding"] == "gzip"


def test_oversized_text_is_refused_before_unicode_normalization(
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    normalize = Mock(return_value="")
    monkeypatch.setattr("salpat.core.text.normalize", normalize)

    with pytest.raises(ValidationError, match="at most 300"):
        TypeAdapter(LongText).validate_python("\u0301" * 1000 + "\u0316" * 1000)

    normalize.assert_not_called()
