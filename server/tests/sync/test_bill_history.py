from datetime import timedelta
from decimal import Decimal

import pytest

from dev.fake_clock import FakeClock
from dev.records import SaleItem
from tests.sync.phone import Catalog, Phone, get_ids
from tests.sync.read_requests import fetch_json


def test_pages_through_old_bills_newest_first(
    clerk_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    sales = []
    for _ in range(3):
        sales += [clerk_phone.create_grass_sale(catalog) for _ in range(2)]
        clock.advance(timedelta(days=10))
    clerk_phone.push_accepted(*sales)

    first_page = fetch_json(clerk_phone, "/bills", limit=3)
    second_page = fetch_json(clerk_phone, "/bills", limit=3, before=first_page["nextCursor"])

    sales.sort(key=lambda sale: (sale.created_at, sale.id), reverse=True)
    assert get_ids(first_page["sales"] + second_page["sales"]) == [sale.id for sale in sales]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("filter_name", ["customerId", "chhapanId", "date", "billId"])
def test_a_filter_selects_its_bills_with_their_voids(
    admin_phone: Phone, catalog: Catalog, clock: FakeClock, filter_name: str
) -> None:
    item = SaleItem(catalog.sal_wood, Decimal(1), catalog.chhapan)
    sale = admin_phone.create_sale([item, item], catalog.customer)
    clock.advance(timedelta(days=1))
    void, ticket = admin_phone.create_void(sale), admin_phone.create_jungle_pass(catalog)
    other_sale = admin_phone.create_grass_sale(catalog)
    admin_phone.push_accepted(sale, void, ticket, other_sale, admin_phone.create_void(ticket))
    filters = {
        "customerId": catalog.customer.entity_id,
        "chhapanId": catalog.chhapan.entity_id,
        "date": "2027-01-10",
        "billId": sale.id,
    }

    history = fetch_json(admin_phone, "/bills", **{filter_name: filters[filter_name]})

    ids = [get_ids(history[table]) for table in ("sales", "tickets", "voids")]
    assert ids == [[sale.id], [], [void.id]]


def test_only_the_own_office_receives_a_ticket(
    clerk_phone: Phone, other_office_phone: Phone, catalog: Catalog
) -> None:
    ticket = clerk_phone.create_jungle_pass(catalog)
    clerk_phone.push_accepted(ticket)

    assert get_ids(fetch_json(clerk_phone, "/bills", billId=ticket.id)["tickets"]) == [ticket.id]
    assert fetch_json(other_office_phone, "/bills", billId=ticket.id)["tickets"] == []
