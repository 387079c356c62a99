from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from salpat.offices.models import Office
from salpat.staff.models import Role, Staff
from tests.account_requests import get_error, invite_staff, update_staff
from tests.support import AccountFactory, SignedInStaff, generate_email


def test_the_list_shows_the_offices_staff_with_their_status(
    client: TestClient, admin: SignedInStaff, clerk: SignedInStaff, other_admin: SignedInStaff
) -> None:
    email = generate_email()
    invite_staff(client, admin, email)
    update_staff(client, admin, clerk.uid, active=False)

    members = client.get("/staff", headers=admin.headers).json()

    assert {member["name"]: member["status"] for member in members} == {
        "Test admin": "active",
        "Test clerk": "deactivated",
        email: "invited",
    }
    assert len(members) == 3


def test_an_address_is_invited_once_per_office(
    client: TestClient, admin: SignedInStaff, clerk: SignedInStaff
) -> None:
    response = invite_staff(client, admin, f" {clerk.staff.email.upper()} ")

    assert get_error(response) == (409, "staff_exists")


@pytest.mark.parametrize(
    "email",
    ["", "ram", "ram@office", "a@x.org, b@x.org", "a@x.org\nBcc: b@x.org", "=?utf-8?q?a?=@x.org"],
)
def test_a_malformed_address_is_refused(
    client: TestClient, admin: SignedInStaff, email: str
) -> None:
    assert get_error(invite_staff(client, admin, email)) == (422, "invalid_request")


def test_a_role_change_applies_to_the_next_request(
    client: TestClient, admin: SignedInStaff, clerk: SignedInStaff
) -> None:
    update_staff(client, admin, clerk.uid, role="guard")

    response = client.get("/installations", headers=clerk.headers)

    assert get_error(response) == (403, "role_not_allowed")


def test_deactivation_refuses_requests_until_reactivation(
    client: TestClient, admin: SignedInStaff, clerk: SignedInStaff
) -> None:
    update_staff(client, admin, clerk.uid, active=False)
    assert get_error(client.get("/me", headers=clerk.headers)) == (403, "staff_deactivated")

    update_staff(client, admin, clerk.uid, active=True)
    assert client.get("/me", headers=clerk.headers).is_success


def test_a_change_takes_a_new_revision(
    client: TestClient, session: Session, admin: SignedInStaff, clerk: SignedInStaff
) -> None:
    update_staff(client, admin, clerk.uid, role="guard")

    assert session.get_one(Staff, clerk.uid).revision == clerk.staff.revision + 1


@pytest.mark.parametrize("changes", [{"role": "clerk"}, {"active": False}])
def test_the_last_signed_in_admin_stays_even_with_another_invited(
    client: TestClient, admin: SignedInStaff, changes: dict[str, object]
) -> None:
    invite_staff(client, admin, generate_email(), "admin")

    assert get_error(update_staff(client, admin, admin.uid, **changes)) == (409, "last_admin")
    assert client.get("/staff", headers=admin.headers).is_success


def test_one_admin_remains_when_all_step_down_at_once(
    client: TestClient, accounts: AccountFactory, office: Office
) -> None:
    admins = [accounts.create_staff(office, Role.ADMIN) for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(
            lambda admin: update_staff(client, admin, admin.uid, role="clerk"), admins
        )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]


def test_another_offices_staff_are_not_found(
    client: TestClient, admin: SignedInStaff, other_admin: SignedInStaff
) -> None:
    uid = invite_staff(client, admin, generate_email()).json()["uid"]

    update_response = update_staff(client, other_admin, uid, active=False)
    resend_response = client.post(f"/staff/{uid}/invitation", headers=other_admin.headers)

    assert get_error(update_response) == get_error(resend_response) == (404, "not_found")


def test_staff_who_have_signed_in_get_no_further_invitation(
    client: TestClient, admin: SignedInStaff, clerk: SignedInStaff
) -> None:
    response = client.post(f"/staff/{clerk.uid}/invitation", headers=admin.headers)

    assert get_error(response) == (409, "staff_not_invited")
