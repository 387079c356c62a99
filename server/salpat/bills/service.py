"""Stores accepted bills and voids in their typed tables."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import aliased
from sqlmodel import Session, col

from salpat.bills.bill_number import parse_bill_number
from salpat.bills.models import BillEntry, SaleLineEntry, TicketEntry, VoidEntry
from salpat.bills.schemas import Bill, BillVoid, PrintProgress, PrintState, Sale, Ticket
from salpat.bills.totals import calculate_line_total
from salpat.core.business_date import get_business_date
from salpat.records.bulk import RowValues, insert_rows, is_any_of, select_column_values
from salpat.records.models import StoredRecord


def insert_bills(session: Session, bills: Sequence[Bill]) -> None:
    sales = [bill for bill in bills if isinstance(bill, Sale)]
    tickets = [bill for bill in bills if isinstance(bill, Ticket)]
    insert_rows(session, BillEntry, [create_bill_row(bill) for bill in bills])
    insert_rows(session, SaleLineEntry, [row for sale in sales for row in create_line_rows(sale)])
    insert_rows(session, TicketEntry, [create_ticket_row(ticket) for ticket in tickets])


def insert_voids(session: Session, voids: Sequence[BillVoid]) -> None:
    insert_rows(session, VoidEntry, [select_column_values(VoidEntry, void) for void in voids])
    if voids:
        extend_void_retention(session, voids[0].office_id, [void.id for void in voids])


def extend_void_retention(session: Session, office_id: UUID, void_ids: Sequence[UUID]) -> None:
    """Keep each void in pulls for as long as its bill, even if the admin's clock was behind."""
    bill_record = aliased(StoredRecord)
    session.connection().execute(
        update(StoredRecord)
        .where(
            col(VoidEntry.office_id) == office_id,
            is_any_of(col(VoidEntry.id), void_ids),
            col(StoredRecord.office_id) == office_id,
            col(StoredRecord.id) == VoidEntry.id,
            col(bill_record.office_id) == office_id,
            col(bill_record.id) == VoidEntry.bill_id,
            col(bill_record.retention_date) > col(StoredRecord.retention_date),
        )
        .values(retention_date=bill_record.retention_date)
    )


def create_bill_row(bill: Bill) -> RowValues:
    row = select_column_values(BillEntry, bill) | parse_bill_number(bill.bill_no)._asdict()
    row["business_date"] = get_business_date(bill.created_at)
    if isinstance(bill, Ticket):
        return row | {"customer_id": None, "holder_name": bill.lead_name, "code_id": bill.id}
    code_id = bill.purji.id if bill.purji else None
    return row | {"holder_name": bill.customer_name, "code_id": code_id}


def create_item_values(bill: Bill) -> RowValues:
    return {
        "bill_id": bill.id,
        "office_id": bill.office_id,
        "business_date": get_business_date(bill.created_at),
        "clerk_uid": bill.clerk_uid,
        "payment": bill.payment,
    }


def create_line_rows(sale: Sale) -> list[RowValues]:
    return [
        create_item_values(sale)
        | select_column_values(SaleLineEntry, line)
        | {"line_index": index, "total": calculate_line_total(line.qty, line.unit_price)}
        for index, line in enumerate(sale.lines)
    ]


def create_ticket_row(ticket: Ticket) -> RowValues:
    return create_item_values(ticket) | select_column_values(TicketEntry, ticket)


def merge_print_progress(first: PrintProgress, second: PrintProgress) -> PrintProgress:
    return PrintProgress(
        print_state=max(first.print_state, second.print_state, key=list(PrintState).index),
        copy_count=max(first.copy_count, second.copy_count),
    )
