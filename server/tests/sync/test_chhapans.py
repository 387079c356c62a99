from decimal import Decimal
from itertools import permutations

import pytest

from dev.records import SaleItem
from salpat.edits.schemas import ChhapanEdit
from salpat.records.models import Document
from salpat.records.schemas import Record
from tests.support import START_TIME
from tests.sync.phone import Catalog, Phone


def push_for_chhapan(phone: Phone, *records: Record) -> Document:
    (chhapan,) = phone.push_records(*records)["rows"]["chhapans"]
    return dict(chhapan)


def test_field_case_6_two_sales_stand_and_oversell_the_chhapan(
    admin_phone: Phone, clerk_phone: Phone, catalog: Catalog
) -> None:
    for phone in (admin_phone, clerk_phone):
        phone.push_accepted(phone.create_timber_sale(catalog, "8"))

    (chhapan,) = admin_phone.pull_rows()["chhapans"]
    assert (chhapan["remainingCft"], chhapan["status"]) == (-6, "closed")


def test_field_case_14_closes_at_exactly_zero(clerk_phone: Phone, catalog: Catalog) -> None:
    first = push_for_chhapan(clerk_phone, clerk_phone.create_timber_sale(catalog, "6.4"))
    second = push_for_chhapan(clerk_phone, clerk_phone.create_timber_sale(catalog, "3.6"))

    assert (first["remainingCft"], first["status"]) == (3.6, "open")
    assert (second["remainingCft"], second["status"]) == (0, "closed")


def test_sums_the_lines_of_one_sale(clerk_phone: Phone, catalog: Catalog) -> None:
    item = SaleItem(catalog.sal_wood, Decimal("1.125"), catalog.chhapan)

    chhapan = push_for_chhapan(clerk_phone, clerk_phone.create_sale([item, item]))

    assert chhapan["remainingCft"] == 7.75


@pytest.mark.parametrize("is_one_batch", [False, True])
@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
def test_a_sale_with_two_voids_draws_nothing_in_any_order(
    admin_phone: Phone, catalog: Catalog, order: tuple[int, ...], is_one_batch: bool
) -> None:
    sale = admin_phone.create_timber_sale(catalog, "4")
    records = [sale, admin_phone.create_void(sale), admin_phone.create_void(sale)]
    ordered_records = [records[index] for index in order]
    admin_phone.push_accepted(admin_phone.create_timber_sale(catalog, "1"))

    for batch in [ordered_records] if is_one_batch else [[row] for row in ordered_records]:
        admin_phone.push_accepted(*batch)

    rows = admin_phone.pull_rows()
    (chhapan,) = rows["chhapans"]
    assert chhapan["remainingCft"] == 9
    assert all(chhapan["revision"] > r["acceptedRevision"] for r in rows["sales"] + rows["voids"])


def test_a_void_returns_its_chhapan_row_on_a_retry_too(
    admin_phone: Phone, catalog: Catalog
) -> None:
    sale = admin_phone.create_timber_sale(catalog, "10")
    void = admin_phone.create_void(sale)
    admin_phone.push_accepted(sale)

    chhapan = push_for_chhapan(admin_phone, void)

    assert (chhapan["remainingCft"], chhapan["status"]) == (10, "open")
    assert push_for_chhapan(admin_phone, void) == chhapan


def test_a_volume_edit_keeps_what_was_sold(admin_phone: Phone, catalog: Catalog) -> None:
    edit = admin_phone.create_edit(ChhapanEdit, {"volume_cft": 12.5}, catalog.chhapan.entity_id)

    chhapan = push_for_chhapan(admin_phone, admin_phone.create_timber_sale(catalog, "4"), edit)

    assert (chhapan["volumeCft"], chhapan["remainingCft"]) == (12.5, 8.5)


def test_a_retired_chhapan_is_closed(admin_phone: Phone, catalog: Catalog) -> None:
    changes = {"retired_at": START_TIME}
    edit = admin_phone.create_edit(ChhapanEdit, changes, catalog.chhapan.entity_id)

    chhapan = push_for_chhapan(admin_phone, edit)

    assert (chhapan["retiredAt"], chhapan["status"]) == ("2027-01-10T05:00:00.000Z", "closed")
