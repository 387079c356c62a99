from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from dev.fake_clock import FakeClock
from salpat.auth.access import require_session_claims
from salpat.auth.tokens import decode_token, issue_session_token, renew_session_token
from salpat.core.settings import Settings
from tests.account_requests import create_account_headers, get_error
from tests.support import START_TIME, SignedInStaff, create_auth_headers

INVALID_TOKEN = (401, "invalid_token")


def test_a_session_token_lasts_90_days(
    client: TestClient, clock: FakeClock, clerk: SignedInStaff
) -> None:
    clock.advance(timedelta(days=90, seconds=-1))
    assert client.get("/me", headers=clerk.headers).is_success
    clock.advance(timedelta(seconds=1))
    assert get_error(client.get("/me", headers=clerk.headers)) == INVALID_TOKEN


def test_an_account_token_expires_after_an_hour(client: TestClient, clock: FakeClock) -> None:
    headers = create_account_headers(client)
    clock.advance(timedelta(hours=1))

    assert get_error(client.get("/me", headers=headers)) == INVALID_TOKEN


def test_a_session_token_is_renewed_once_it_is_a_day_old(
    client: TestClient, settings: Settings, clock: FakeClock, clerk: SignedInStaff
) -> None:
    claims = require_session_claims(decode_token(settings, clerk.token, START_TIME))
    assert renew_session_token(settings, claims, START_TIME + timedelta(hours=23)) is None

    token = renew_session_token(settings, claims, START_TIME + timedelta(days=1))
    clock.advance(timedelta(days=90))

    assert client.get("/me", headers=create_auth_headers(str(token))).is_success


def test_each_token_works_only_on_routes_of_its_kind(
    client: TestClient, admin: SignedInStaff
) -> None:
    body = {"officeId": str(admin.office_id)}
    account_headers = create_account_headers(client, admin.staff.email)

    assert (
        get_error(client.post("/auth/sessions", json=body, headers=admin.headers)) == INVALID_TOKEN
    )
    assert get_error(client.get("/staff", headers=account_headers)) == INVALID_TOKEN


@pytest.mark.parametrize("kind", ["malformed", "unsigned", "other secret", "unknown staff"])
def test_a_bad_token_is_refused(
    client: TestClient, settings: Settings, admin: SignedInStaff, kind: str
) -> None:
    other_settings = settings.model_copy(update={"session_secret": SecretStr("x" * 32)})
    claims = jwt.decode(admin.token, options={"verify_signature": False})
    token = {
        "malformed": "a.b.c",
        "unsigned": jwt.encode(claims, "", "none"),
        "other secret": issue_session_token(other_settings, admin.uid, START_TIME),
        "unknown staff": issue_session_token(settings, uuid4(), START_TIME),
    }[kind]

    assert get_error(client.get("/me", headers=create_auth_headers(token))) == INVALID_TOKEN
