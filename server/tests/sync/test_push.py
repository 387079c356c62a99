from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, date, datetime
from decimal import Decimal
from uuid import uuid4

import pytest
from sqlmodel import Session, select

from dev import example_data
from dev.records import SaleItem, serialize_record
from salpat.bills.models import BillEntry
from salpat.bills.schemas import Party
from salpat.core import limits
from salpat.edits.schemas import CustomerEdit, ProductEdit, TicketTypeEdit
from tests.sync.phone import Catalog, Phone, get_ids, override_fields


def test_another_phone_pulls_each_record_as_it_was_pushed(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog
) -> None:
    sale, ticket = admin_phone.create_grass_sale(catalog), admin_phone.create_jungle_pass(catalog)
    scan, void = admin_phone.create_scan(sale), admin_phone.create_void(ticket)
    records = {"sales": sale, "tickets": ticket, "scans": scan, "voids": void}

    results = admin_phone.push_records(*records.values())["results"]

    rows = clerk_phone.pull_rows()
    for (table, record), result in zip(records.items(), results, strict=True):
        revision = {"acceptedRevision": result["acceptedRevision"]}
        assert rows[table] == [serialize_record(record)["data"] | revision]
    assert rows["sales"][0]["createdAt"] == "2027-01-10T05:00:00.000Z"


def test_field_case_1_a_retry_counts_once_and_returns_the_same_answer(
    clerk_phone: Phone, catalog: Catalog
) -> None:
    sale = clerk_phone.create_timber_sale(catalog, "4")

    first_response = clerk_phone.push_records(sale)
    retry_response = clerk_phone.push_records(sale)

    assert retry_response == first_response
    assert retry_response["rows"]["chhapans"][0]["remainingCft"] == 6
    assert get_ids(clerk_phone.pull_rows()["sales"]) == [sale.id]


def test_field_case_1_concurrent_pushes_count_once(clerk_phone: Phone, catalog: Catalog) -> None:
    sale = clerk_phone.create_timber_sale(catalog, "4")

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(clerk_phone.push_records, [sale] * 6))

    assert responses == [responses[0]] * 6
    rows = clerk_phone.pull_rows()
    assert (get_ids(rows["sales"]), rows["chhapans"][0]["remainingCft"]) == ([sale.id], 6)


def test_a_record_twice_in_one_batch_counts_once(clerk_phone: Phone, catalog: Catalog) -> None:
    sale = clerk_phone.create_timber_sale(catalog, "4")

    response = clerk_phone.push_records(sale, override_fields(sale, copyCount=1))

    assert response["results"][0] == response["results"][1]
    assert response["rows"]["chhapans"][0]["remainingCft"] == 6
    assert [row["copyCount"] for row in clerk_phone.pull_rows()["sales"]] == [1]


def test_rejects_an_id_reused_with_other_content(clerk_phone: Phone, catalog: Catalog) -> None:
    sale = clerk_phone.create_grass_sale(catalog)
    changed_sale = override_fields(sale, payment="digital")
    scan = override_fields(clerk_phone.create_scan(sale), id=str(sale.id))

    assert clerk_phone.push_for_outcomes(sale, changed_sale) == ["accepted", "rejected: id_reused"]
    assert clerk_phone.push_for_outcomes(changed_sale, scan) == ["rejected: id_reused"] * 2
    assert clerk_phone.pull_rows()["sales"][0]["payment"] == "cash"


def test_print_progress_moves_only_forward_from_any_phone(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog
) -> None:
    sale = admin_phone.create_grass_sale(catalog)
    unprinted_sale = override_fields(sale, printState="unprinted")
    first_results = admin_phone.push_records(unprinted_sale)["results"]
    admin_phone.pull_rows()

    reprint_results = clerk_phone.push_records(override_fields(sale, copyCount=2))["results"]
    admin_phone.push_accepted(override_fields(sale, printState="failed", copyCount=1))

    (row,) = admin_phone.pull_rows()["sales"]
    assert (row["printState"], row["copyCount"]) == ("printed", 2)
    assert reprint_results == first_results
    assert row["acceptedRevision"] == first_results[0]["acceptedRevision"]


def test_field_case_2_keeps_two_bills_with_one_number(
    clerk_phone: Phone, catalog: Catalog, session: Session
) -> None:
    first, second = clerk_phone.create_grass_sale(catalog), clerk_phone.create_grass_sale(catalog)

    clerk_phone.push_accepted(first, override_fields(second, billNo=first.bill_no))

    bills = session.exec(select(BillEntry).where(BillEntry.office_id == first.office_id))
    numbers = [(bill.device_short, bill.number_date, bill.sequence) for bill in bills]
    assert numbers == [(clerk_phone.device_short, date(2027, 1, 10), 1)] * 2


def test_field_case_5_a_malformed_sale_blocks_no_other(
    clerk_phone: Phone, catalog: Catalog
) -> None:
    customer = clerk_phone.create_edit(CustomerEdit, catalog.customer.changes)
    sales = [clerk_phone.create_grass_sale(catalog) for _ in range(5)]
    sales[2] = clerk_phone.create_sale([SaleItem(catalog.grass, Decimal(1))], customer)
    malformed_sale = override_fields(sales[1], lines=[])

    outcomes = clerk_phone.push_for_outcomes(customer, sales[0], malformed_sale, *sales[2:])

    assert outcomes == ["accepted"] * 2 + ["rejected: malformed"] + ["accepted"] * 3
    assert len(clerk_phone.pull_rows()["sales"]) == 4


def test_defers_a_sale_until_its_customer_arrives(clerk_phone: Phone, catalog: Catalog) -> None:
    customer = clerk_phone.create_edit(CustomerEdit, catalog.customer.changes)
    sale = clerk_phone.create_sale([SaleItem(catalog.grass, Decimal(1))], customer)

    assert clerk_phone.push_for_outcomes(sale) == ["deferred: dependency_missing"]
    clerk_phone.push_accepted(customer, sale)


def test_defers_a_ticket_until_its_type_arrives(clerk_phone: Phone, catalog: Catalog) -> None:
    ticket = override_fields(clerk_phone.create_jungle_pass(catalog), typeId=str(uuid4()))

    assert clerk_phone.push_for_outcomes(ticket) == ["deferred: dependency_missing"]


def test_rejects_a_bill_that_adds_up_wrongly(clerk_phone: Phone, catalog: Catalog) -> None:
    bills = [clerk_phone.create_grass_sale(catalog), clerk_phone.create_jungle_pass(catalog)]

    outcomes = clerk_phone.push_for_outcomes(
        *(override_fields(bill, total=bill.total + 1) for bill in bills)
    )

    assert outcomes == ["rejected: total_mismatch"] * 2


def test_a_ticket_total_includes_every_band_and_the_flat_fee(admin_phone: Phone) -> None:
    jeep_safari = admin_phone.create_edit(TicketTypeEdit, example_data.JEEP_SAFARI)
    party = Party(adults=2, children=1, saarc=3, foreigners=1)
    expected_total = 2 * 30_000 + 15_000 + 3 * 60_000 + 120_000 + 200_000

    ticket = override_fields(admin_phone.create_ticket(jeep_safari, party), total=expected_total)

    admin_phone.push_accepted(jeep_safari, ticket)


@pytest.mark.parametrize(("qty", "price", "total"), [("1.13", 35_050, 39_607), ("0.5", 2525, 1263)])
def test_field_case_14_rounds_a_line_half_up(
    admin_phone: Phone, qty: str, price: int, total: int
) -> None:
    product = admin_phone.create_edit(ProductEdit, {**example_data.FIREWOOD, "unit_price": price})
    sale = admin_phone.create_sale([SaleItem(product, Decimal(qty))])

    outcomes = admin_phone.push_for_outcomes(
        product, override_fields(sale, total=total - 1), override_fields(sale, total=total)
    )

    assert outcomes == ["accepted", "rejected: total_mismatch", "accepted"]


def test_accepts_a_sale_of_a_repriced_inactive_product(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog
) -> None:
    changes = {"unit_price": 9_000, "active": False}
    admin_phone.push_accepted(
        admin_phone.create_edit(ProductEdit, changes, catalog.grass.entity_id)
    )

    clerk_phone.push_accepted(clerk_phone.create_grass_sale(catalog))

    assert admin_phone.pull_rows()["sales"][0]["total"] == 15_000


@pytest.mark.parametrize("year", [1970, 2010, 2099])
def test_accepts_a_bill_from_a_wrong_clock(clerk_phone: Phone, catalog: Catalog, year: int) -> None:
    phone = replace(clerk_phone, clock=lambda: datetime(year, 1, 1, tzinfo=UTC))

    phone.push_accepted(phone.create_grass_sale(catalog), phone.create_jungle_pass(catalog))


def test_field_case_12_the_business_date_changes_at_18_15_utc(
    clerk_phone: Phone, catalog: Catalog, session: Session
) -> None:
    sales = [clerk_phone.create_grass_sale(catalog) for _ in range(2)]

    clerk_phone.push_accepted(
        override_fields(sales[0], createdAt="2027-01-10T18:14:59.000Z"),
        override_fields(sales[1], createdAt="2027-01-10T23:45:00.000+05:30"),
    )

    dates = [session.get_one(BillEntry, (row.id, row.office_id)).business_date for row in sales]
    assert dates == [date(2027, 1, 10), date(2027, 1, 11)]


def test_refuses_a_batch_over_the_limit(clerk_phone: Phone) -> None:
    records = [None] * (limits.PUSH_BATCH_SIZE + 1)
    body = {"installationId": str(clerk_phone.installation_id), "records": records}

    response = clerk_phone.client.post("/sync/push", json=body, headers=clerk_phone.headers)

    assert response.json()["error"]["code"] == "invalid_request"
