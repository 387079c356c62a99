from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from pydantic import TypeAdapter
from sqlmodel import Session

from dev.fake_clock import FakeClock
from salpat.auth.identity import Identity, IdTokenClaims
from salpat.auth.memberships import list_memberships
from salpat.auth.models import UsedNonce
from salpat.auth.nonces import NONCE_RETENTION, derive_nonce
from salpat.auth.service import to_identity
from salpat.core.errors import AuthenticationError
from salpat.core.schema import Name
from salpat.jobs import delete_expired_rows
from salpat.offices.models import Office
from salpat.staff.models import Staff
from tests.account_requests import (
    build_sign_in_body,
    create_account_headers,
    get_error,
    invite_staff,
    sign_in,
    update_staff,
)
from tests.support import SignedInStaff, create_auth_headers, generate_email


def test_a_new_account_has_no_membership_or_session(client: TestClient) -> None:
    email = generate_email()

    result = sign_in(client, email)

    assert result["account"] == {"email": email, "name": "सीता थारु"}
    assert (result["memberships"], result["session"]) == ([], None)


def test_one_invitation_in_any_letter_case_starts_a_session(
    client: TestClient, office: Office, admin: SignedInStaff
) -> None:
    email = generate_email()
    uid = invite_staff(client, admin, email.upper(), "guard").json()["uid"]

    office_session = sign_in(client, email.title())["session"]

    assert office_session["staff"] == {
        "uid": uid,
        "name": "सीता थारु",
        "email": email,
        "role": "guard",
    }
    assert office_session["officeSecret"] == office.secret
    assert client.get("/calendar", headers=create_auth_headers(office_session["token"])).is_success


def test_the_first_sign_in_publishes_the_name_with_a_new_revision(
    client: TestClient, session: Session, office: Office, admin: SignedInStaff
) -> None:
    email = generate_email()
    uid = invite_staff(client, admin, email).json()["uid"]
    revision_before = session.get_one(Office, office.id).revision_counter

    sign_in(client, email)

    assert session.get_one(Staff, uid).revision == revision_before + 1


def test_an_account_with_several_offices_chooses_one(
    client: TestClient, admin: SignedInStaff, other_admin: SignedInStaff
) -> None:
    email = generate_email()
    invite_staff(client, admin, email, "clerk")
    invite_staff(client, other_admin, email, "guard")

    result = sign_in(client, email)
    chosen = client.post(
        "/auth/sessions",
        json={"officeId": str(other_admin.office_id)},
        headers=create_auth_headers(result["accountToken"]),
    ).json()

    assert (len(result["memberships"]), result["session"]) == (2, None)
    assert (chosen["office"]["id"], chosen["staff"]["role"]) == (
        str(other_admin.office_id),
        "guard",
    )


def test_a_non_member_gets_no_session(client: TestClient, office: Office) -> None:
    response = client.post(
        "/auth/sessions", json={"officeId": str(office.id)}, headers=create_account_headers(client)
    )

    assert get_error(response) == (404, "not_found")


def test_deactivated_staff_have_no_membership(
    client: TestClient, admin: SignedInStaff, clerk: SignedInStaff
) -> None:
    update_staff(client, admin, clerk.uid, active=False)

    assert sign_in(client, clerk.staff.email)["memberships"] == []


def test_a_second_account_with_a_bound_address_has_no_membership(
    session: Session, clerk: SignedInStaff
) -> None:
    assert list_memberships(session, Identity("another-subject", clerk.staff.email, "Ram")) == []


def test_an_account_with_a_new_address_keeps_its_bound_membership(
    client: TestClient, session: Session, admin: SignedInStaff, guard: SignedInStaff
) -> None:
    new_email = generate_email()
    invite_staff(client, admin, new_email, "admin")

    identity = Identity(str(guard.staff.google_subject), new_email, "Ram")

    assert [membership.role for membership in list_memberships(session, identity)] == ["guard"]


def test_me_shows_a_later_invitation_to_an_account_token(
    client: TestClient, office: Office, admin: SignedInStaff
) -> None:
    email = generate_email()
    headers = create_account_headers(client, email)
    invite_staff(client, admin, email)

    assert client.get("/me", headers=headers).json()["memberships"] == [
        {
            "officeId": str(office.id),
            "officeName": office.name,
            "officeCode": office.code,
            "role": "clerk",
        }
    ]


def test_me_accepts_a_session_token(client: TestClient, clerk: SignedInStaff) -> None:
    account = client.get("/me", headers=clerk.headers).json()["account"]

    assert account == {"email": clerk.staff.email, "name": clerk.staff.name}


def test_a_wrong_verifier_is_refused_without_using_up_the_token(client: TestClient) -> None:
    body = build_sign_in_body(generate_email())

    response = client.post("/auth/google", json={**body, "verifier": "x" * 43})

    assert get_error(response) == (401, "invalid_id_token")
    assert client.post("/auth/google", json=body).is_success


def test_an_id_token_signs_in_once_even_concurrently(client: TestClient) -> None:
    body = build_sign_in_body(generate_email())

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: client.post("/auth/google", json=body), range(4))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_the_cleanup_job_deletes_only_expired_nonces(
    app: FastAPI, client: TestClient, session: Session, clock: FakeClock
) -> None:
    bodies = [build_sign_in_body(generate_email()) for _ in range(2)]
    for body in bodies:
        client.post("/auth/google", json=body)
        clock.advance(NONCE_RETENTION - timedelta(seconds=1))

    delete_expired_rows(app.state.context)

    rows = [session.get(UsedNonce, derive_nonce(body["verifier"])) for body in bodies]
    assert [row is not None for row in rows] == [False, True]


def test_an_unverified_address_is_refused() -> None:
    with pytest.raises(AuthenticationError, match="no verified e-mail"):
        to_identity(IdTokenClaims("1", "ram@example.org", False, "Ram", "nonce"))


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        (" ", "ram@example.org"),
        ("\ufeff", "ram@example.org"),
        ("R\x00am", "Ram"),
        ("र" * 200, "र" * 120),
        ("र" * 119 + " र", "र" * 119),
        # NFC writes U+095B as two code points.
        ("\u095b" * 100, "\u091c\u093c" * 60),
    ],
    ids=lambda text: ascii(text[:3]),
)
def test_any_google_name_becomes_one_that_a_bill_may_carry(name: str, expected: str) -> None:
    identity = to_identity(IdTokenClaims("1", "ram@example.org", True, name, "nonce"))

    assert identity.name == TypeAdapter(Name).validate_python(identity.name) == expected


def test_the_callback_page_is_static_and_allows_only_its_own_script(client: TestClient) -> None:
    response = client.get("/auth/google/callback", params={"state": "<script>alert(1)</script>"})

    assert response.text == client.get("/auth/google/callback").text
    assert "default-src 'none'; script-src 'sha256-" in response.headers["Content-Security-Policy"]
