import re
from decimal import Decimal

import pytest
from sqlmodel import Session

from dev.records import SaleItem
from salpat.offices.models import Office
from salpat.records.models import StoredRecord
from salpat.staff.models import Role
from tests.support import AccountFactory
from tests.sync.phone import (
    Catalog,
    CreatePhone,
    Phone,
    create_all_record_types,
    get_ids,
    update_staff_row,
)

RECORD_NAMES_BY_ROLE = {
    Role.GUARD: {"scan"},
    Role.CLERK: {"scan", "sale", "ticket", "closing", "customer"},
    Role.ADMIN: {"scan", "sale", "ticket", "closing", "customer"}
    | {"void", "office", "grass", "sal_wood", "jungle_pass", "chhapan"},
}


@pytest.mark.parametrize("role", Role)
def test_each_role_uploads_only_its_record_types(
    accounts: AccountFactory,
    office: Office,
    create_phone: CreatePhone,
    catalog: Catalog,
    role: Role,
) -> None:
    phone = create_phone(accounts.create_staff(office, role))
    records = create_all_record_types(phone, catalog)

    outcomes = phone.push_for_outcomes(*records.values())

    assert outcomes == [
        "accepted" if name in RECORD_NAMES_BY_ROLE[role] else "deferred: uploader_role"
        for name in records
    ]


def test_field_case_8_another_clerk_uploads_a_shared_phones_sales(
    accounts: AccountFactory,
    create_phone: CreatePhone,
    clerk_phone: Phone,
    catalog: Catalog,
    session: Session,
) -> None:
    sales = [clerk_phone.create_grass_sale(catalog) for _ in range(12)]
    uploader = accounts.create_staff(clerk_phone.office, Role.CLERK, clerk_phone.installation_id)
    update_staff_row(session, clerk_phone.staff, active=False)

    create_phone(uploader).push_accepted(*sales)

    stored_sales = [session.get_one(StoredRecord, (row.id, row.office_id)) for row in sales]
    uids = {(row.author_uid, row.uploader_uid) for row in stored_sales}
    assert uids == {(clerk_phone.staff.uid, uploader.uid)}


def test_field_case_8_records_never_reach_another_office(
    admin_phone: Phone, other_office_phone: Phone, catalog: Catalog
) -> None:
    records = create_all_record_types(admin_phone, catalog).values()

    response = other_office_phone.push_records(*records)

    assert {result["reason"] for result in response["results"]} == {"other_office"}
    assert not any(response["rows"].values())


def test_defers_records_whose_author_never_signed_in_on_the_installation(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog
) -> None:
    records = create_all_record_types(clerk_phone, catalog).values()

    assert set(admin_phone.push_for_outcomes(*records)) == {"deferred: author_not_signed_in"}


def test_rejects_records_that_refer_to_another_office(
    admin_phone: Phone, other_office_phone: Phone, catalog: Catalog
) -> None:
    ticket = admin_phone.create_jungle_pass(catalog)
    admin_phone.push_accepted(ticket)
    records = create_all_record_types(other_office_phone, catalog)
    records["void"] = other_office_phone.create_void(ticket)
    del records["scan"], records["closing"]

    outcomes = other_office_phone.push_for_outcomes(*records.values())

    assert set(outcomes) == {"rejected: other_office"}


def test_a_pull_returns_nothing_of_another_office(
    admin_phone: Phone, other_office_phone: Phone, catalog: Catalog
) -> None:
    admin_phone.push_accepted(*create_all_record_types(admin_phone, catalog).values())

    rows = other_office_phone.pull_rows()

    assert {table: len(rows[table]) for table in rows if rows[table]} == {"offices": 1, "staff": 1}


def test_a_guard_pulls_no_amounts_and_no_customer_list(
    admin_phone: Phone, guard_phone: Phone, catalog: Catalog
) -> None:
    admin_phone.push_accepted(*create_all_record_types(admin_phone, catalog).values())

    rows = guard_phone.pull_rows()

    tables = {table for table in rows if rows[table]}
    assert tables == {"offices", "staff", "passes", "scans", "voids"}
    assert not re.search("total|price|flatFee|cash|payment", str(rows), re.IGNORECASE)


def test_a_guards_push_returns_no_rows(guard_phone: Phone, catalog: Catalog) -> None:
    response = guard_phone.push_records(*create_all_record_types(guard_phone, catalog).values())

    assert not any(response["rows"].values())


def test_a_purji_pass_lists_only_grass_lines(
    clerk_phone: Phone, guard_phone: Phone, catalog: Catalog
) -> None:
    items = [SaleItem(catalog.sal_wood, Decimal(1)), SaleItem(catalog.grass, Decimal("2.5"))]
    sale = clerk_phone.create_sale(items, catalog.customer)
    clerk_phone.push_accepted(sale, clerk_phone.create_timber_sale(catalog, "1"))

    assert sale.purji is not None
    assert guard_phone.pull_rows()["passes"] == [
        {
            "itemKind": "purji",
            "id": str(sale.purji.id),
            "code": sale.purji.code,
            "billId": str(sale.id),
            "billNo": sale.bill_no,
            "validityDate": "2027-01-10",
            "holderName": "श्रीकृष्ण चौधरी",
            "lines": [{"nameEn": "Grass", "nameNe": "घाँस", "unit": "bhari", "qty": 2.5}],
        }
    ]


def test_a_clerk_pulls_their_own_closings_and_an_admin_pulls_all(
    admin_phone: Phone, clerk_phone: Phone
) -> None:
    admin_closing, clerk_closing = admin_phone.create_closing([]), clerk_phone.create_closing([])
    admin_phone.push_accepted(admin_closing)
    clerk_phone.push_accepted(clerk_closing)

    assert get_ids(clerk_phone.pull_rows()["closings"]) == [clerk_closing.id]
    assert get_ids(admin_phone.pull_rows()["closings"]) == [admin_closing.id, clerk_closing.id]
