"""The bill and void registers, streamed from a server-side cursor in bill number order."""

from collections.abc import Iterator
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, case, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col
from xlsxwriter import Workbook

from salpat.bills.models import BillEntry, BillItem, PaymentMethod, SaleLineEntry, TicketEntry
from salpat.bills.queries import is_voided
from salpat.catalog.models import Unit
from salpat.core.business_date import NEPAL_TIME_ZONE, get_business_date
from salpat.records.models import RecordType
from salpat.reports.models import Language
from salpat.reports.scope import ReportScope
from salpat.reports.service import select_voided_bills
from salpat.reports.workbook.labels import get_label
from salpat.reports.workbook.sheet import (
    DATE_COLUMNS,
    CellType,
    CellValue,
    Column,
    Sheet,
    create_date_cells,
    create_summed_columns,
)

FETCH_ROW_COUNT = 2000

BILL_COLUMNS = [
    Column("bill_no"),
    *DATE_COLUMNS,
    Column("time", CellType.TIME),
    Column("items"),
    Column("holder"),
    Column("clerk"),
    *create_summed_columns(CellType.MONEY, "cash", "digital", "voided"),
    Column("reference"),
]
VOID_COLUMNS = [
    Column("bill_no"),
    *DATE_COLUMNS,
    Column("clerk"),
    Column("amount", CellType.MONEY, is_summed=True),
    Column("voided_bs"),
    Column("voided_ad", CellType.DATE),
    Column("voided_by"),
    Column("reason"),
]


def write_bill_register(
    workbook: Workbook, session: Session, scope: ReportScope, language: Language
) -> None:
    query = select(
        col(BillEntry.bill_no),
        col(BillEntry.business_date),
        col(BillEntry.created_at),
        describe_items(language).label("description"),
        col(BillEntry.holder_name),
        col(BillEntry.clerk_name),
        col(BillEntry.payment),
        col(BillEntry.total),
        is_voided(scope.office_id, col(BillEntry.id)).label("is_voided"),
        col(BillEntry.payment_reference),
    ).where(*scope.create_conditions(BillEntry))
    widths = (31, 14, 14, 10, 38, 26, 22, 17, 17, 15, 22)
    Sheet(workbook, language, "bill_register", widths).write_table(
        BILL_COLUMNS, map(create_bill_cells, stream_bills(session, query)), is_header_frozen=True
    )


def write_void_register(
    workbook: Workbook, session: Session, scope: ReportScope, language: Language
) -> None:
    bills = stream_bills(session, select_voided_bills(scope))
    Sheet(workbook, language, "void_register", (31, 14, 14, 22, 15, 18, 18, 22, 50)).write_table(
        VOID_COLUMNS, map(create_void_cells, bills), is_header_frozen=True
    )


def stream_bills(session: Session, query: Select[Any]) -> Iterator[Row[Any]]:
    ordered_query = query.order_by(
        # D100 follows D99.
        func.length(BillEntry.device_short),
        col(BillEntry.device_short),
        col(BillEntry.number_date),
        col(BillEntry.sequence),
        col(BillEntry.created_at),
    )
    yield from session.connection().execute(
        ordered_query.execution_options(yield_per=FETCH_ROW_COUNT)
    )


def create_bill_cells(bill: Row[Any]) -> list[CellValue]:
    """A bill's total is in one of three columns, so that each column adds up to the summary."""
    is_cash = bill.payment == PaymentMethod.CASH
    return [
        bill.bill_no,
        *create_date_cells(bill.business_date),
        bill.created_at.astimezone(NEPAL_TIME_ZONE).time(),
        bill.description,
        bill.holder_name,
        bill.clerk_name,
        bill.total if is_cash and not bill.is_voided else None,
        bill.total if not is_cash and not bill.is_voided else None,
        bill.total if bill.is_voided else None,
        bill.payment_reference,
    ]


def create_void_cells(bill: Row[Any]) -> list[CellValue]:
    return [
        bill.bill_no,
        *create_date_cells(bill.business_date),
        bill.clerk_name,
        bill.total,
        *create_date_cells(get_business_date(bill.voided_at)),
        bill.admin_name,
        bill.reason,
    ]


def select_item_name(item: type[BillItem], language: Language) -> Mapped[str]:
    return col(item.name_ne if language == Language.NEPALI else item.name_en)


def describe_items(language: Language) -> ColumnElement[str]:
    """Return what each bill sold: `Grass 3 bhari, Firewood 20 kg`, or `Canoe ride × 4`."""
    line, ticket = SaleLineEntry, TicketEntry
    unit_label = case({unit.value: get_label(unit, language) for unit in Unit}, value=line.unit)
    line_text = func.concat_ws(
        " ", select_item_name(line, language), func.trim_scale(line.qty), unit_label
    )
    sale_text = select(
        func.string_agg(line_text, aggregate_order_by(literal(", "), col(line.line_index)))
    ).where(col(line.bill_id) == BillEntry.id, col(line.office_id) == BillEntry.office_id)
    party_size = ticket.adults + ticket.children + ticket.saarc + ticket.foreigners
    ticket_text = select(
        func.concat_ws(" × ", select_item_name(ticket, language), party_size)
    ).where(col(ticket.bill_id) == BillEntry.id, col(ticket.office_id) == BillEntry.office_id)
    return case(
        (col(BillEntry.type) == RecordType.SALE, sale_text.scalar_subquery()),
        else_=ticket_text.scalar_subquery(),
    )
