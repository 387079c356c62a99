import pytest
from sqlmodel import Session, col, select

from dev import example_data
from salpat.edits.models import EditEntry
from salpat.edits.schemas import OfficeEdit, ProductEdit
from salpat.records.models import Document
from tests.sync.phone import Catalog, Phone, override_fields


def edit_grass(phone: Phone, catalog: Catalog, **changes: object) -> ProductEdit:
    return phone.create_edit(ProductEdit, changes, catalog.grass.entity_id)


def push_for_product(phone: Phone, *edits: ProductEdit) -> Document:
    (product,) = phone.push_records(*edits)["rows"]["products"]
    return dict(product)


def test_field_case_23_edits_of_different_fields_both_hold(
    admin_phone: Phone, catalog: Catalog
) -> None:
    rename = edit_grass(admin_phone, catalog, name_en="Fodder")
    admin_phone.push_accepted(edit_grass(admin_phone, catalog, unit_price=6_000))

    product = push_for_product(admin_phone, rename)

    assert (product["nameEn"], product["unitPrice"]) == ("Fodder", 6_000)


def test_a_repeated_edit_does_not_undo_a_later_one(admin_phone: Phone, catalog: Catalog) -> None:
    first_edit = edit_grass(admin_phone, catalog, unit_price=6_000)
    admin_phone.push_accepted(first_edit, edit_grass(admin_phone, catalog, unit_price=7_000))

    assert push_for_product(admin_phone, first_edit)["unitPrice"] == 7_000


def test_null_clears_an_optional_field(admin_phone: Phone, catalog: Catalog) -> None:
    product = push_for_product(admin_phone, edit_grass(admin_phone, catalog, member_price=None))

    assert product["memberPrice"] is None


def test_defers_a_partial_edit_until_its_entity_arrives(admin_phone: Phone) -> None:
    creation = admin_phone.create_edit(ProductEdit, example_data.GRASS)
    change = admin_phone.create_edit(ProductEdit, {"active": False}, creation.entity_id)

    assert admin_phone.push_for_outcomes(change) == ["deferred: dependency_missing"]
    assert push_for_product(admin_phone, creation, change)["active"] is False


def test_keeps_every_price_that_a_product_has_had(
    admin_phone: Phone, catalog: Catalog, session: Session
) -> None:
    admin_phone.push_accepted(edit_grass(admin_phone, catalog, unit_price=6_000))

    query = select(EditEntry).where(EditEntry.entity_id == catalog.grass.entity_id)
    edits = session.exec(query.order_by(col(EditEntry.revision)))

    assert [edit.changes["unitPrice"] for edit in edits] == [5_000, 6_000]


def test_an_office_edit_reaches_other_phones(admin_phone: Phone, guard_phone: Phone) -> None:
    edit = admin_phone.create_edit(OfficeEdit, {"pan": "301234567"}, admin_phone.office.id)
    guard_phone.pull_rows()

    admin_phone.push_accepted(edit)

    assert [office["pan"] for office in guard_phone.pull_rows()["offices"]] == ["301234567"]


@pytest.mark.parametrize(
    "changes", [{"code": "ABCD"}, {"secret": "x"}, {"name": None}, {"name": " "}], ids=str
)
def test_rejects_other_changes_to_an_office(admin_phone: Phone, changes: Document) -> None:
    edit = admin_phone.create_edit(OfficeEdit, {}, admin_phone.office.id)

    outcomes = admin_phone.push_for_outcomes(override_fields(edit, changes=changes))

    assert outcomes == ["rejected: malformed"]
