from datetime import timedelta

import pytest

from dev.fake_clock import FakeClock
from salpat.core import limits
from tests.sync.phone import Catalog, Phone
from tests.sync.read_requests import fetch_report_rows

SUNDAY = "2027-01-10"
MONDAY = "2027-01-11"


def test_field_case_7_sales_of_sunday_that_arrive_on_monday_are_in_the_report_of_sunday(
    clerk_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    sales = [clerk_phone.create_grass_sale(catalog) for _ in range(2)]
    clock.advance(timedelta(days=1))
    clerk_phone.push_accepted(*sales)

    (takings,) = fetch_report_rows(clerk_phone, SUNDAY)["takings"]
    assert (takings["billCount"], takings["total"]) == (2, 30_000)
    assert fetch_report_rows(clerk_phone, MONDAY)["takings"] == []


@pytest.mark.parametrize("reader_fixture", ["clerk_phone", "other_office_phone"])
def test_a_clerk_or_another_office_receives_nothing_of_an_admins_bills(
    reader_fixture: str, request: pytest.FixtureRequest, admin_phone: Phone, catalog: Catalog
) -> None:
    voided_sale = admin_phone.create_grass_sale(catalog)
    admin_phone.push_accepted(
        voided_sale,
        admin_phone.create_void(voided_sale),
        admin_phone.create_grass_sale(catalog),
        admin_phone.create_jungle_pass(catalog),
    )
    assert all(fetch_report_rows(admin_phone).values())
    assert not any(fetch_report_rows(request.getfixturevalue(reader_fixture)).values())


def test_voids_past_the_listed_ones_are_still_counted(admin_phone: Phone, catalog: Catalog) -> None:
    sales = [admin_phone.create_grass_sale(catalog) for _ in range(limits.REPORT_VOID_COUNT + 1)]
    admin_phone.push_accepted(*sales, *map(admin_phone.create_void, sales))

    rows = fetch_report_rows(admin_phone)
    assert len(rows["voidedBills"]) == limits.REPORT_VOID_COUNT
    assert (rows["voidCount"], rows["voidTotal"]) == (len(sales), 15_000 * len(sales))


@pytest.mark.parametrize(
    ("start_date", "expected_status"),
    [("2026-01-10", 200), ("2026-01-09", 422), (MONDAY, 422), ("0001-01-01", 422), ("x", 422)],
)
def test_a_range_spans_1_to_366_days(
    admin_phone: Phone, start_date: str, expected_status: int
) -> None:
    client, headers = admin_phone.client, admin_phone.headers
    dates = {"startDate": start_date, "endDate": SUNDAY}
    report = client.get("/reports", params=dates, headers=headers)
    export = client.post("/reports/workbooks", json=dates | {"language": "en"}, headers=headers)
    assert (report.status_code, export.status_code) == (expected_status, expected_status)
