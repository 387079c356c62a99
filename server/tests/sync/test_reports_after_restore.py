"""After a restore, a bill can outlive the staff member and the entities that it names."""

from decimal import Decimal
from uuid import uuid4

import pytest

from dev import example_data
from dev.records import SaleItem
from salpat.edits.schemas import ChhapanEdit, ProductEdit, TicketTypeEdit
from tests.support import SignedInStaff
from tests.sync.phone import PARTY, Catalog, Phone, override_fields
from tests.sync.read_requests import download_workbook, fetch_report_rows

pytestmark = pytest.mark.usefixtures("backup_revision")


def test_the_bills_of_an_erased_clerk_count_under_the_printed_name(
    admin_phone: Phone, catalog: Catalog
) -> None:
    sale = admin_phone.create_grass_sale(catalog)
    admin_phone.push_accepted(override_fields(sale, clerkUid=str(uuid4()), clerkName="Gita Bote"))

    takings = fetch_report_rows(admin_phone)["takings"]

    assert [(row["clerkName"], row["total"]) for row in takings] == [("Gita Bote", sale.total)]


def test_a_report_never_names_the_staff_of_another_office(
    admin_phone: Phone, other_admin: SignedInStaff, catalog: Catalog
) -> None:
    sale = admin_phone.create_grass_sale(catalog)
    admin_phone.push_accepted(override_fields(sale, clerkUid=str(other_admin.uid), clerkName="Ram"))

    assert [row["clerkName"] for row in fetch_report_rows(admin_phone)["takings"]] == ["Ram"]


def test_erased_products_and_ticket_types_count_under_the_printed_names(admin_phone: Phone) -> None:
    product = admin_phone.create_edit(ProductEdit, example_data.FIREWOOD)
    ticket_type = admin_phone.create_edit(TicketTypeEdit, example_data.CANOE_RIDE)
    sale = admin_phone.create_sale([SaleItem(product, Decimal(2))])
    ticket = admin_phone.create_ticket(ticket_type, PARTY)
    admin_phone.push_accepted(sale, ticket)

    rows = fetch_report_rows(admin_phone)

    items = rows["products"] + rows["tickets"]
    assert [(row["kind"], row["nameEn"], row["nameNe"], row["total"]) for row in items] == [
        ("firewood", "Firewood", "दाउरा", sale.total),
        ("canoe", "Canoe ride", "डुङ्गा सयर", ticket.total),
    ]


def test_timber_from_an_erased_chhapan_is_listed_with_no_opening_volume(
    admin_phone: Phone, catalog: Catalog
) -> None:
    chhapan = admin_phone.create_edit(ChhapanEdit, example_data.create_chhapan_fields("C-3", "9"))
    admin_phone.push_accepted(
        admin_phone.create_sale([SaleItem(catalog.sal_wood, Decimal(2), chhapan)])
    )

    rows = list(download_workbook(admin_phone)["Timber"].values)

    assert ("C-3", "Sal", 0, 2, -2, 2400, "No chhapan record") in rows
