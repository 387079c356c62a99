from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlmodel import Session

from salpat.installations.service import get_signed_in_staff_uids, record_sync
from tests.support import START_TIME, SignedInStaff


def register_installation(client: TestClient, caller: SignedInStaff, installation_id: UUID) -> str:
    body = {"installationId": str(installation_id)}
    return str(
        client.post("/installations", json=body, headers=caller.headers).json()["deviceShort"]
    )


def test_registering_again_keeps_the_device_number(
    client: TestClient, clerk: SignedInStaff
) -> None:
    installation_id = uuid4()

    assert [register_installation(client, clerk, installation_id) for _ in range(2)] == [
        "D02",
        "D02",
    ]


def test_concurrent_registrations_get_distinct_numbers(
    client: TestClient, clerk: SignedInStaff
) -> None:
    with ThreadPoolExecutor(60) as executor:
        numbers = set(
            executor.map(lambda _: register_installation(client, clerk, uuid4()), range(99))
        )

    assert numbers == {f"D{number:02d}" for number in range(2, 101)}


def test_a_shared_phone_records_each_staff_member(
    client: TestClient, session: Session, clerk: SignedInStaff, guard: SignedInStaff
) -> None:
    assert register_installation(client, guard, clerk.installation_id) == clerk.device_short
    staff_uids = get_signed_in_staff_uids(session, clerk.office_id, clerk.installation_id)
    assert staff_uids == {clerk.uid, guard.uid}


def test_the_list_shows_the_offices_last_syncs_without_installation_ids(
    client: TestClient,
    session: Session,
    admin: SignedInStaff,
    clerk: SignedInStaff,
    other_admin: SignedInStaff,
) -> None:
    record_sync(session, clerk.staff, clerk.installation_id, START_TIME)

    assert client.get("/installations", headers=admin.headers).json() == [
        {
            "deviceShort": "D01",
            "lastSyncAt": None,
            "lastStaffUid": str(admin.staff.uid),
            "lastStaffName": "Test admin",
        },
        {
            "deviceShort": "D02",
            "lastSyncAt": "2027-01-10T05:00:00.000Z",
            "lastStaffUid": str(clerk.staff.uid),
            "lastStaffName": "Test clerk",
        },
    ]
