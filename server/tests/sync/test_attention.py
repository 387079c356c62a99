from datetime import timedelta
from decimal import Decimal
from itertools import permutations

import pytest

from dev import example_data
from dev.fake_clock import FakeClock
from dev.records import SaleItem
from salpat.bills.schemas import Party, Sale
from salpat.edits.schemas import ChhapanEdit, CustomerEdit, ProductEdit, TicketTypeEdit
from salpat.records.models import Document
from salpat.staff.models import Role
from tests.support import AccountFactory
from tests.sync.phone import PARTY, Catalog, CreatePhone, Phone, override_fields
from tests.sync.read_requests import fetch_json

TEN_MINUTES = timedelta(minutes=10)


def list_items(phone: Phone, status: str = "open") -> list[Document]:
    return list(fetch_json(phone, "/attention", status=status)["items"])


def list_kinds(phone: Phone) -> list[str]:
    return sorted(item["details"]["kind"] for item in list_items(phone))


def get_only_details(phone: Phone) -> Document:
    (item,) = list_items(phone)
    return dict(item["details"])


def review_item(phone: Phone, item: Document) -> Document:
    body = {"severity": item["severity"]}
    response = phone.client.post(
        f"/attention/{item['id']}/review", json=body, headers=phone.headers
    )
    assert response.status_code == 200, response.text
    return dict(response.json())


def create_sale_at_price(phone: Phone, catalog: Catalog, unit_price: int) -> Sale:
    changes = catalog.grass.changes | {"unit_price": unit_price}
    product = phone.create_edit(ProductEdit, changes, catalog.grass.entity_id)
    return phone.create_sale([SaleItem(product, Decimal(1))])


def test_an_ordinary_day_needs_no_attention(admin_phone: Phone, catalog: Catalog) -> None:
    sale, ticket = admin_phone.create_grass_sale(catalog), admin_phone.create_jungle_pass(catalog)
    entry = admin_phone.create_scan(sale)
    refusal = override_fields(admin_phone.create_scan(sale), result="used", headCount=0)
    last_timber = admin_phone.create_timber_sale(catalog, "10")

    admin_phone.push_accepted(
        sale, ticket, entry, refusal, admin_phone.create_void(ticket), last_timber
    )

    assert list_items(admin_phone) == []
    assert fetch_json(admin_phone, "/attention/count") == {"count": 0}


def test_field_case_6_an_oversold_chhapan_lists_both_sales(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog
) -> None:
    sales = [phone.create_timber_sale(catalog, "8") for phone in (admin_phone, clerk_phone)]
    admin_phone.push_accepted(sales[0])
    clerk_phone.push_accepted(sales[1])

    details = get_only_details(admin_phone)

    assert details["kind"] == "oversold_chhapan"
    assert (details["markNo"], details["volumeCft"], details["soldCft"]) == ("A-12", 10, 16)
    assert set(details["billIds"]) == {str(sale.id) for sale in sales}


def test_a_volume_edit_raises_and_resolves_an_oversold_chhapan(
    admin_phone: Phone, catalog: Catalog
) -> None:
    def set_volume(cft: int) -> None:
        changes = {"volume_cft": cft}
        admin_phone.push_accepted(
            admin_phone.create_edit(ChhapanEdit, changes, catalog.chhapan.entity_id)
        )

    admin_phone.push_accepted(admin_phone.create_timber_sale(catalog, "8"))

    set_volume(7)
    assert list_kinds(admin_phone) == ["oversold_chhapan"]
    set_volume(8)
    assert list_kinds(admin_phone) == []


def test_a_duplicate_entry_lists_the_entries_in_time_order(
    admin_phone: Phone, guard_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    ticket = admin_phone.create_jungle_pass(catalog)
    first_entry = guard_phone.create_scan(ticket)
    clock.advance(TEN_MINUTES)
    admin_phone.push_accepted(ticket, admin_phone.create_scan(ticket))
    guard_phone.push_accepted(first_entry)

    details = get_only_details(admin_phone)

    assert (details["kind"], details["billNo"]) == ("duplicate_entry", ticket.bill_no)
    assert [entry["guardName"] for entry in details["entries"]] == ["Test guard", "Test admin"]


@pytest.mark.parametrize("arrival_order", list(permutations(range(3))))
@pytest.mark.parametrize(
    ("entry_delay", "expected_kind"),
    [(TEN_MINUTES, "entry_after_void"), (-TEN_MINUTES, "void_after_use")],
)
def test_field_case_19_an_entry_and_a_void_are_reported_in_any_arrival_order(
    admin_phone: Phone,
    catalog: Catalog,
    clock: FakeClock,
    arrival_order: tuple[int, ...],
    entry_delay: timedelta,
    expected_kind: str,
) -> None:
    ticket = admin_phone.create_jungle_pass(catalog)
    void = admin_phone.create_void(ticket, "Fog")
    clock.advance(entry_delay)
    records = [ticket, void, admin_phone.create_scan(ticket)]
    clock.advance(timedelta(days=2))

    for index in arrival_order:
        admin_phone.push_accepted(records[index])

    details = get_only_details(admin_phone)
    assert (details["kind"], details["void"]["reason"]) == (expected_kind, "Fog")
    assert details["billIds"] == [str(ticket.id)]


def test_an_entry_without_a_bill_is_reported_from_a_day_later_until_the_bill_arrives(
    admin_phone: Phone, guard_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    sale = admin_phone.create_grass_sale(catalog)
    guard_phone.push_accepted(guard_phone.create_scan(sale))

    clock.advance(timedelta(hours=23, minutes=59))
    assert fetch_json(admin_phone, "/attention/count") == {"count": 0}
    clock.advance(timedelta(minutes=1))
    assert list_kinds(admin_phone) == ["unknown_code"]
    admin_phone.push_accepted(sale)
    assert list_kinds(admin_phone) == []


def test_field_case_2_two_bills_with_one_number_are_both_listed(
    admin_phone: Phone, catalog: Catalog
) -> None:
    sale, ticket = admin_phone.create_grass_sale(catalog), admin_phone.create_jungle_pass(catalog)
    admin_phone.push_accepted(sale, override_fields(ticket, billNo=sale.bill_no))

    details = get_only_details(admin_phone)

    assert (details["kind"], details["ranges"]) == ("clashing_numbers", [{"first": 1, "last": 1}])
    assert set(details["billIds"]) == {str(sale.id), str(ticket.id)}


def test_missing_numbers_are_reported_until_their_bills_arrive(
    admin_phone: Phone, catalog: Catalog
) -> None:
    sales = [admin_phone.create_grass_sale(catalog) for _ in range(5)]
    admin_phone.push_accepted(sales[1], sales[4])

    details = get_only_details(admin_phone)
    assert (details["kind"], details["numberCount"]) == ("missing_numbers", 3)
    assert details["ranges"] == [{"first": 1, "last": 1}, {"first": 3, "last": 4}]

    admin_phone.push_accepted(*sales)
    assert list_items(admin_phone) == []


def test_each_device_and_day_has_its_own_numbers(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    for _ in range(2):
        for phone in (admin_phone, clerk_phone):
            phone.push_accepted(phone.create_grass_sale(catalog))
        clock.advance(timedelta(days=1))

    assert list_items(admin_phone) == []


def test_a_gap_of_a_billion_numbers_is_one_range(admin_phone: Phone, catalog: Catalog) -> None:
    sale = admin_phone.create_grass_sale(catalog)
    admin_phone.push_accepted(override_fields(sale, billNo=f"{sale.bill_no[:-4]}999999999"))

    assert get_only_details(admin_phone)["ranges"] == [{"first": 1, "last": 999_999_998}]


def test_a_reviewed_gap_returns_only_when_another_number_goes_missing(
    admin_phone: Phone, catalog: Catalog
) -> None:
    sales = [admin_phone.create_grass_sale(catalog) for _ in range(6)]
    admin_phone.push_accepted(sales[2])
    review_item(admin_phone, list_items(admin_phone)[0])

    admin_phone.push_accepted(sales[0], sales[3])
    assert list_kinds(admin_phone) == []
    admin_phone.push_accepted(sales[1], sales[5])
    assert list_kinds(admin_phone) == ["missing_numbers"]


def test_a_sale_at_a_former_price_is_not_reported(admin_phone: Phone, catalog: Catalog) -> None:
    edit = admin_phone.create_edit(ProductEdit, {"unit_price": 9_900}, catalog.grass.entity_id)

    admin_phone.push_accepted(edit, admin_phone.create_grass_sale(catalog))

    assert list_items(admin_phone) == []


def test_an_unlisted_price_is_reported_until_its_edit_arrives(
    admin_phone: Phone, catalog: Catalog
) -> None:
    admin_phone.push_accepted(create_sale_at_price(admin_phone, catalog, 1_234))
    assert get_only_details(admin_phone)["prices"] == [
        {"nameEn": "Grass", "nameNe": "घाँस", "field": "unitPrice", "price": 1_234}
    ]

    edit = admin_phone.create_edit(ProductEdit, {"unit_price": 1_234}, catalog.grass.entity_id)
    admin_phone.push_accepted(edit)
    assert list_items(admin_phone) == []


def test_voiding_a_bill_resolves_its_unlisted_price(admin_phone: Phone, catalog: Catalog) -> None:
    sale = create_sale_at_price(admin_phone, catalog, 1_234)
    admin_phone.push_accepted(sale)

    admin_phone.push_accepted(admin_phone.create_void(sale))

    assert list_items(admin_phone) == []


def test_the_member_price_is_listed_only_for_member_lines(
    admin_phone: Phone, catalog: Catalog
) -> None:
    grass = admin_phone.create_edit(
        ProductEdit, catalog.grass.changes | {"member_price": 777}, catalog.grass.entity_id
    )
    member = admin_phone.create_edit(
        CustomerEdit, catalog.customer.changes | {"member_of_cfug": True}
    )
    member_sale = admin_phone.create_sale([SaleItem(grass, Decimal(1))], member)
    public_sale = create_sale_at_price(admin_phone, catalog, 777)

    admin_phone.push_accepted(grass, member, member_sale, public_sale)

    assert get_only_details(admin_phone)["billIds"] == [str(public_sale.id)]


@pytest.mark.parametrize(
    ("name", "expected_field"),
    [
        ("price_adult", "priceAdult"),
        ("price_child", "priceChild"),
        ("price_saarc", "priceSaarc"),
        ("price_foreigner", "priceForeigner"),
        ("flat_fee", "flatFee"),
    ],
)
def test_each_ticket_price_is_checked(
    admin_phone: Phone, catalog: Catalog, name: str, expected_field: str
) -> None:
    fields = {**example_data.JUNGLE_PASS, "price_saarc": 500}
    listed_type = admin_phone.create_edit(TicketTypeEdit, fields)
    sold_type = admin_phone.create_edit(TicketTypeEdit, fields | {name: 7}, listed_type.entity_id)
    party = Party(adults=1, children=1, saarc=1, foreigners=1)

    admin_phone.push_accepted(listed_type, admin_phone.create_ticket(sold_type, party))

    assert [row["field"] for row in get_only_details(admin_phone)["prices"]] == [expected_field]


def test_the_price_of_an_empty_band_is_ignored(admin_phone: Phone, catalog: Catalog) -> None:
    ticket = admin_phone.create_ticket(catalog.jungle_pass, PARTY)

    admin_phone.push_accepted(override_fields(ticket, priceSaarc=7))

    assert list_items(admin_phone) == []


@pytest.fixture
def oversold_item(admin_phone: Phone, catalog: Catalog) -> Document:
    admin_phone.push_accepted(admin_phone.create_timber_sale(catalog, "16"))
    return list_items(admin_phone)[0]


def test_a_reviewed_item_leaves_the_count_and_keeps_who_and_when(
    admin_phone: Phone, oversold_item: Document
) -> None:
    assert fetch_json(admin_phone, "/attention/count") == {"count": 1}

    review_item(admin_phone, oversold_item)

    (item,) = list_items(admin_phone, "reviewed")
    assert (item["reviewerName"], item["reviewedAt"]) == ("Test admin", "2027-01-10T05:00:00.000Z")
    assert fetch_json(admin_phone, "/attention/count") == {"count": 0}


def test_the_first_of_two_reviews_stands(
    accounts: AccountFactory,
    create_phone: CreatePhone,
    admin_phone: Phone,
    oversold_item: Document,
    clock: FakeClock,
) -> None:
    second_phone = create_phone(accounts.create_staff(admin_phone.office, Role.ADMIN))
    reviewed_item = review_item(admin_phone, oversold_item)
    clock.advance(TEN_MINUTES)

    assert review_item(second_phone, oversold_item) == reviewed_item


def test_an_item_that_gets_worse_after_its_review_returns(
    admin_phone: Phone, catalog: Catalog, oversold_item: Document
) -> None:
    review_item(admin_phone, oversold_item)

    admin_phone.push_accepted(admin_phone.create_timber_sale(catalog, "0.001"))

    (item,) = list_items(admin_phone)
    assert (item["id"], item["reviewerName"]) == (oversold_item["id"], "Test admin")


def test_a_review_does_not_cover_what_arrived_after_the_admin_looked(
    admin_phone: Phone, catalog: Catalog, oversold_item: Document
) -> None:
    admin_phone.push_accepted(admin_phone.create_timber_sale(catalog, "1"))

    assert review_item(admin_phone, oversold_item)["status"] == "open"


def test_a_reviewed_item_stays_viewable_once_resolved_and_returns_if_it_recurs(
    admin_phone: Phone, catalog: Catalog
) -> None:
    sale = admin_phone.create_timber_sale(catalog, "16")
    admin_phone.push_accepted(sale)
    review_item(admin_phone, list_items(admin_phone)[0])

    admin_phone.push_accepted(admin_phone.create_void(sale))
    assert [item["isResolved"] for item in list_items(admin_phone, "reviewed")] == [True]
    admin_phone.push_accepted(admin_phone.create_timber_sale(catalog, "11"))
    assert list_kinds(admin_phone) == ["oversold_chhapan"]


def test_pages_hold_every_item_once_newest_first(
    admin_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    for index in range(5):
        clock.advance(TEN_MINUTES * (index % 2))
        admin_phone.push_accepted(create_sale_at_price(admin_phone, catalog, 1))

    pages = [fetch_json(admin_phone, "/attention", limit="2")]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(fetch_json(admin_phone, "/attention", limit="2", before=cursor))

    items = [item for page in pages for item in page["items"]]
    times = [item["occurredAt"] for item in items]
    assert len({item["id"] for item in items}) == len(items) == 5
    assert times == sorted(times, reverse=True)


def test_refuses_a_malformed_cursor(admin_phone: Phone) -> None:
    response = admin_phone.client.get("/attention?before=9_x", headers=admin_phone.headers)

    assert response.json()["error"]["code"] == "invalid_request"
