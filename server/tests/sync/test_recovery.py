"""The server's rules after a restore. test/simulation restores a real dump under real phones."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from dev import example_data
from dev.fake_clock import FakeClock
from dev.records import serialize_record
from salpat.edits.schemas import EditBase, ProductEdit
from salpat.records.models import Document
from salpat.sync.admission import RECOVERY_PERIOD
from salpat.sync.recovery import RESERVED_DEVICE_COUNT
from tests.sync.phone import Catalog, Phone, override_fields

AUTHOR_NOT_SIGNED_IN = "deferred: author_not_signed_in"


def create_snapshot(edit: EditBase, revision: int, **changes: object) -> Document:
    record = serialize_record(edit)
    record["data"]["changes"].update(changes)
    return record | {"type": "snapshot", "revision": revision}


def pull_grass(phone: Phone, catalog: Catalog) -> Document:
    rows = replace(phone, cursor="").pull_rows()["products"]
    return next(row for row in rows if row["id"] == str(catalog.grass.entity_id))


@pytest.mark.parametrize("offsets", [(1, 2), (2, 1)])
def test_the_snapshot_with_the_highest_revision_wins_in_any_order(
    admin_phone: Phone, catalog: Catalog, backup_revision: int, offsets: tuple[int, int]
) -> None:
    for offset in offsets:
        snapshot = create_snapshot(catalog.grass, backup_revision + offset, unitPrice=offset)
        admin_phone.push_accepted(snapshot)

    assert pull_grass(admin_phone, catalog)["unitPrice"] == 2


def test_a_snapshot_older_than_the_backup_changes_nothing(
    admin_phone: Phone, catalog: Catalog, backup_revision: int
) -> None:
    admin_phone.push_accepted(create_snapshot(catalog.grass, 1, unitPrice=1))

    assert pull_grass(admin_phone, catalog)["unitPrice"] == example_data.GRASS["unit_price"]


def test_a_late_snapshot_keeps_the_fields_edited_since_the_restore(
    admin_phone: Phone, catalog: Catalog, backup_revision: int
) -> None:
    edit = admin_phone.create_edit(ProductEdit, {"unit_price": 7}, catalog.grass.entity_id)
    snapshot = create_snapshot(catalog.grass, backup_revision + 1, unitPrice=1, nameEn="Thatch")
    admin_phone.push_accepted(edit)
    admin_phone.push_accepted(snapshot)

    grass = pull_grass(admin_phone, catalog)
    assert (grass["unitPrice"], grass["nameEn"]) == (7, "Thatch")


def test_a_snapshot_changes_only_what_the_role_may_edit(
    clerk_phone: Phone, guard_phone: Phone, catalog: Catalog, backup_revision: int
) -> None:
    snapshots = [
        create_snapshot(catalog.grass, backup_revision + 1),
        create_snapshot(catalog.grass, backup_revision + 2, unitPrice=1),
        create_snapshot(catalog.customer, backup_revision + 3, ward="99"),
    ]
    refusal = "deferred: uploader_role"

    assert guard_phone.push_for_outcomes(*snapshots) == ["accepted", refusal, refusal]
    assert clerk_phone.push_for_outcomes(*snapshots) == ["accepted", refusal, "accepted"]


@pytest.mark.usefixtures("backup_revision")
def test_bills_and_voids_still_need_their_role(
    admin_phone: Phone, clerk_phone: Phone, guard_phone: Phone, catalog: Catalog
) -> None:
    sale = admin_phone.create_grass_sale(catalog)

    assert guard_phone.push_for_outcomes(sale) == ["deferred: uploader_role"]
    assert clerk_phone.push_for_outcomes(admin_phone.create_void(sale)) == [
        "deferred: uploader_role"
    ]


@pytest.mark.usefixtures("backup_revision")
def test_a_clerk_resends_only_a_colleagues_bills_from_before_the_restore(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    earlier_records = [admin_phone.create_grass_sale(catalog), admin_phone.create_closing([])]
    clock.now += timedelta(minutes=1)

    outcomes = clerk_phone.push_for_outcomes(
        *earlier_records, admin_phone.create_grass_sale(catalog)
    )

    assert outcomes == ["accepted", AUTHOR_NOT_SIGNED_IN, AUTHOR_NOT_SIGNED_IN]


@pytest.mark.usefixtures("backup_revision")
def test_only_an_admin_resends_for_erased_staff_after_the_recovery_period(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    sale = override_fields(clerk_phone.create_grass_sale(catalog), clerkUid=str(uuid4()))
    clock.now += RECOVERY_PERIOD + timedelta(seconds=1)

    assert clerk_phone.push_for_outcomes(sale) == [AUTHOR_NOT_SIGNED_IN]
    assert admin_phone.push_for_outcomes(sale) == ["accepted"]


@pytest.mark.usefixtures("backup_revision")
def test_an_erased_installation_keeps_its_number_unless_another_has_it(admin_phone: Phone) -> None:
    def register(previous_device_short: str | None) -> str:
        body = {"installationId": str(uuid4()), "previousDeviceShort": previous_device_short}
        response = admin_phone.client.post("/installations", json=body, headers=admin_phone.headers)
        return str(response.json()["deviceShort"])

    assert [register(None), register("D02"), register("D02")] == [
        f"D{RESERVED_DEVICE_COUNT + 2}",
        "D02",
        f"D{RESERVED_DEVICE_COUNT + 3}",
    ]
