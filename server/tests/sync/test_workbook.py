from datetime import date, datetime, timedelta
from uuid import UUID

import pytest
from sqlmodel import Session, select

from dev import example_data
from dev.fake_clock import FakeClock
from salpat.core.settings import Settings
from salpat.edits.schemas import ChhapanEdit
from salpat.reports import exports
from salpat.reports.models import ExportStatus, Language, WorkbookExport
from tests.support import START_TIME
from tests.sync.phone import PARTY, Catalog, Phone
from tests.sync.read_requests import (
    WORKBOOK_REQUEST,
    WORKBOOKS_PATH,
    download_workbook,
    fetch_json,
    request_export,
)


def fetch_status(phone: Phone, export_id: object) -> str:
    return str(fetch_json(phone, f"{WORKBOOKS_PATH}/{export_id}")["status"])


def test_the_bill_register_is_in_number_order(admin_phone: Phone, catalog: Catalog) -> None:
    sales = []
    for device_short in ("D09", "D09", "D99", "D100"):
        admin_phone.device_short = device_short
        sales.append(admin_phone.create_grass_sale(catalog))
    admin_phone.push_accepted(*reversed(sales))

    rows = list(download_workbook(admin_phone)["Bill register"].values)
    assert [row[0] for row in rows[1:-1]] == [sale.bill_no for sale in sales]


def test_a_bill_has_both_dates_its_items_and_a_numeric_amount(
    admin_phone: Phone, catalog: Catalog
) -> None:
    admin_phone.push_accepted(admin_phone.create_timber_sale(catalog, "1.125"))

    sheet = download_workbook(admin_phone)["Bill register"]
    row = dict(zip(*list(sheet.values)[:2], strict=True))
    assert (row["Date (BS)"], str(row["Time"])) == ("2083-09-26", "10:45:00")
    assert row["Date (AD)"] == datetime.fromisoformat("2027-01-10")
    assert (row["Items"], row["Cash"]) == ("Sal wood 1.125 cft", 1350)
    assert sheet.freeze_panes == "B2"


def test_headers_and_item_names_follow_the_language(admin_phone: Phone, catalog: Catalog) -> None:
    admin_phone.push_accepted(admin_phone.create_jungle_pass(catalog))

    header, row, _ = download_workbook(admin_phone, language="ne")["बिल खाता"].values
    assert (header[0], row[4]) == ("बिल नं.", "वन प्रवेश टिकट × 4")


def test_every_printed_page_names_the_office_and_the_period(admin_phone: Phone) -> None:
    headers = [sheet.oddHeader for sheet in download_workbook(admin_phone)]

    assert {(header.left.text, header.right.text) for header in headers if header} == {
        (admin_phone.office.code, "2083-09-26 (2027-01-10) – 2083-09-26 (2027-01-10)")
    }


def test_a_listed_species_follows_the_language(admin_phone: Phone, catalog: Catalog) -> None:
    rows = list(download_workbook(admin_phone, language="ne")["काठ मौज्दात"].values)

    assert (rows[1][1], rows[-2][0]) == ("साल", "साल")


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "@SUM(A1)", "{=A1}", "http://example.com", "<r></r></is><f>1</f></r>"]
)
def test_text_from_users_stays_text(admin_phone: Phone, catalog: Catalog, text: str) -> None:
    ticket = admin_phone.create_ticket(catalog.jungle_pass, PARTY, lead_name=text)
    admin_phone.push_accepted(ticket, admin_phone.create_void(ticket, reason=text))

    workbook = download_workbook(admin_phone)
    for cell in (workbook["Bill register"]["F2"], workbook["Void register"]["I2"]):
        assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


@pytest.mark.parametrize("text", ["a\x01b", "a\ufffe\uffffb", "<r>\x01\uffff&</r>"], ids=ascii)
def test_characters_that_xml_forbids_leave_the_workbook_readable(
    admin_phone: Phone, catalog: Catalog, text: str
) -> None:
    admin_phone.push_accepted(admin_phone.create_ticket(catalog.jungle_pass, PARTY, lead_name=text))

    assert download_workbook(admin_phone)["Bill register"]["F2"].value.startswith(text[0])


def test_timber_opens_with_earlier_sales_deducted_and_ignores_voided_and_later_ones(
    admin_phone: Phone, catalog: Catalog, clock: FakeClock
) -> None:
    chhapan_fields = example_data.create_chhapan_fields("B-1", "5")
    admin_phone.push_accepted(admin_phone.create_edit(ChhapanEdit, chhapan_fields))
    voided_sale = admin_phone.create_timber_sale(catalog, "4")
    admin_phone.push_accepted(voided_sale, admin_phone.create_void(voided_sale))
    for day_offset, cft in ((-1, "1.5"), (0, "2.25"), (1, "3")):
        clock.now = START_TIME + timedelta(days=day_offset)
        sale = admin_phone.create_timber_sale(catalog, cft)
        clock.now = START_TIME
        admin_phone.push_accepted(sale)

    rows = [row[:6] for row in download_workbook(admin_phone)["Timber"].values]
    assert rows[1:3] == [("A-12", "Sal", 8.5, 2.25, 6.25, 2700), ("B-1", "Sal", 5, 0, 5, 0)]
    assert rows[-2] == ("Sal", 2, 13.5, 2.25, 11.25, 2700)


def test_only_an_admin_of_the_office_reaches_a_workbook(
    admin_phone: Phone, clerk_phone: Phone, other_office_phone: Phone
) -> None:
    url = f"{WORKBOOKS_PATH}/{request_export(admin_phone)}"
    statuses = [
        phone.client.get(path, headers=phone.headers).status_code
        for phone in (clerk_phone, other_office_phone)
        for path in (url, f"{url}/file")
    ]
    assert statuses == [403, 403, 404, 404]


def test_a_build_is_left_to_the_worker_that_holds_it_and_restarts_when_that_worker_dies(
    admin_phone: Phone, session: Session
) -> None:
    export = WorkbookExport(
        office_id=admin_phone.office.id,
        start_date=date(2027, 1, 10),
        end_date=date(2027, 1, 10),
        language=Language.ENGLISH,
        status=ExportStatus.PENDING,
        created_at=START_TIME,
    )
    session.add(export)
    session.commit()
    export_id = export.id

    session.exec(select(WorkbookExport).where(WorkbookExport.id == export_id).with_for_update())
    assert [fetch_status(admin_phone, export_id) for _ in range(2)] == ["pending", "pending"]
    session.close()
    assert [fetch_status(admin_phone, export_id) for _ in range(2)] == ["pending", "ready"]


def test_a_failed_build_is_reported(admin_phone: Phone, monkeypatch: pytest.MonkeyPatch) -> None:
    def raise_disk_full(*_: object) -> None:
        raise OSError("No space left on device")

    monkeypatch.setattr(exports, "write_workbook", raise_disk_full)
    assert fetch_status(admin_phone, request_export(admin_phone)) == "failed"


def test_more_bills_than_a_worksheet_holds_are_refused(
    admin_phone: Phone, catalog: Catalog, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(exports, "MAX_BILL_COUNT", 1)
    admin_phone.push_accepted(*(admin_phone.create_grass_sale(catalog) for _ in range(2)))

    response = admin_phone.client.post(
        WORKBOOKS_PATH, json=WORKBOOK_REQUEST, headers=admin_phone.headers
    )
    assert (response.status_code, response.json()["error"]["code"]) == (422, "too_many_bills")


def test_an_expired_workbook_is_deleted(
    admin_phone: Phone, session: Session, settings: Settings
) -> None:
    export_id = UUID(request_export(admin_phone))
    path = exports.get_workbook_path(settings, export_id)
    assert path.exists()

    exports.delete_expired_exports(session, settings, START_TIME + exports.EXPORT_LIFETIME)
    assert not path.exists()
    assert session.get(WorkbookExport, export_id) is None
