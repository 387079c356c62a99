"""The summary sheet, written from the rows that the app's report is built from."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from datetime import date, datetime
from typing import TypeVar

from sqlmodel import Session
from xlsxwriter import Workbook

from salpat.bills.models import PaymentMethod
from salpat.core.business_date import NEPAL_TIME_ZONE
from salpat.installations.schemas import InstallationSummary
from salpat.installations.service import list_installations
from salpat.offices.models import Office
from salpat.reports.models import Language
from salpat.reports.schemas import ItemTotalRow, ProductTotalRow, TakingsRow, TicketTotalRow
from salpat.reports.scope import ReportScope
from salpat.reports.service import get_report_rows
from salpat.reports.workbook.sheet import (
    DATE_COLUMNS,
    CellType,
    CellValue,
    Column,
    Sheet,
    create_date_cells,
    create_summed_columns,
)

Row = TypeVar("Row", bound=TakingsRow | ItemTotalRow)

BANDS = ("adults", "children", "saarc", "foreigners")
AMOUNT_COLUMNS = create_summed_columns(CellType.MONEY, "cash", "digital", "total")
BILLS_COLUMN = Column("bills", CellType.COUNT, is_summed=True)


def write_summary(
    workbook: Workbook, session: Session, scope: ReportScope, language: Language, now: datetime
) -> None:
    sheet = Sheet(workbook, language, "summary", (34, 18, 18, 18, 14, 14, 12, 12, 12))
    rows = get_report_rows(session, scope)
    write_heading(sheet, session.get_one(Office, scope.office_id), scope, now)
    bill_count = count_bills(rows.takings)
    sheet.write_table(
        [
            Column("summary"),
            *(Column(key, CellType.MONEY) for key in ("cash", "digital", "total")),
            Column("bills", CellType.COUNT),
        ],
        [
            (sheet.get_label("takings"), *sum_amounts(rows.takings), bill_count),
            (sheet.get_label("voided"), None, None, rows.void_total, rows.void_count),
        ],
    )
    write_products(sheet, rows.products)
    write_tickets(sheet, rows.tickets)
    write_takings(sheet, rows.takings)
    write_phones(sheet, list_installations(session, scope.office_id))


def format_dual_date(gregorian_date: date) -> str:
    bs_date, _ = create_date_cells(gregorian_date)
    return f"{bs_date} ({gregorian_date})" if bs_date else str(gregorian_date)


def format_period(scope: ReportScope) -> str:
    return f"{format_dual_date(scope.start_date)} – {format_dual_date(scope.end_date)}"


def write_heading(sheet: Sheet, office: Office, scope: ReportScope, now: datetime) -> None:
    local_time = now.astimezone(NEPAL_TIME_ZONE)
    prepared_at = f"{format_dual_date(local_time.date())} {local_time:%H:%M}"
    sheet.write_line(office.name, is_title=True)
    sheet.write_line(f"{sheet.get_label('period')}: {format_period(scope)}")
    sheet.write_line(f"{sheet.get_label('prepared_at')}: {prepared_at}")
    sheet.write_line(sheet.get_label("amounts_note"))
    sheet.write_line()


def group_rows(rows: Iterable[Row], get_key: Callable[[Row], Hashable]) -> list[list[Row]]:
    """Group `rows` by key, the largest total first."""
    groups: dict[Hashable, list[Row]] = defaultdict(list)
    for row in rows:
        groups[get_key(row)].append(row)
    return sorted(groups.values(), key=lambda group: -sum(row.total for row in group))


def sum_amounts(rows: Sequence[TakingsRow | ItemTotalRow]) -> tuple[int, int, int]:
    """Return the cells of `AMOUNT_COLUMNS`."""
    total = sum(row.total for row in rows)
    cash = sum(row.total for row in rows if row.payment == PaymentMethod.CASH)
    return cash, total - cash, total


def count_bills(rows: Iterable[TakingsRow]) -> int:
    return sum(row.bill_count for row in rows)


def get_item_name(row: ItemTotalRow, language: Language) -> str:
    return row.name_ne if language == Language.NEPALI else row.name_en


def write_products(sheet: Sheet, rows: Sequence[ProductTotalRow]) -> None:
    sheet.write_table(
        [Column("product"), *AMOUNT_COLUMNS, Column("quantity", CellType.QUANTITY), Column("unit")],
        (
            (
                get_item_name(group[0], sheet.language),
                *sum_amounts(group),
                sum(row.qty for row in group),
                sheet.get_label(group[0].unit),
            )
            for group in group_rows(rows, lambda row: (row.item_id, row.unit))
        ),
    )


def write_tickets(sheet: Sheet, rows: Sequence[TicketTotalRow]) -> None:
    def create_cells(group: list[TicketTotalRow]) -> list[CellValue]:
        counts = [sum(getattr(row, band) for row in group) for band in BANDS]
        return [get_item_name(group[0], sheet.language), *sum_amounts(group), sum(counts), *counts]

    count_columns = create_summed_columns(CellType.COUNT, "visitors", *BANDS)
    sheet.write_table(
        [Column("ticket_type"), *AMOUNT_COLUMNS, *count_columns],
        map(create_cells, group_rows(rows, lambda row: row.item_id)),
    )


def write_takings(sheet: Sheet, rows: Sequence[TakingsRow]) -> None:
    clerks = group_rows(rows, lambda row: row.clerk_uid)
    sheet.write_table(
        [Column("clerk"), *AMOUNT_COLUMNS, BILLS_COLUMN],
        ((group[0].clerk_name, *sum_amounts(group), count_bills(group)) for group in clerks),
    )
    days = group_rows(rows, lambda row: row.business_date)
    sheet.write_table(
        [*DATE_COLUMNS, *AMOUNT_COLUMNS, BILLS_COLUMN],
        (
            (*create_date_cells(group[0].business_date), *sum_amounts(group), count_bills(group))
            for group in sorted(days, key=lambda group: group[0].business_date)
        ),
    )


def write_phones(sheet: Sheet, phones: Sequence[InstallationSummary]) -> None:
    def create_cells(phone: InstallationSummary) -> list[CellValue]:
        name = f"{phone.device_short} · {phone.last_staff_name}"
        if phone.last_sync_at is None:
            return [name]
        local_time = phone.last_sync_at.astimezone(NEPAL_TIME_ZONE)
        return [name, *create_date_cells(local_time.date()), local_time.time()]

    sheet.write_line(sheet.get_label("phones_note"))
    sheet.write_table(
        [
            Column("phone"),
            Column("synced_bs"),
            Column("synced_ad", CellType.DATE),
            Column("time", CellType.TIME),
        ],
        map(create_cells, phones),
    )
