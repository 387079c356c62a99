"""Pages through an office's bills, newest first, including those that phones have pruned."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, tuple_
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import Session, col, select

from salpat.bills.models import BillEntry, SaleLineEntry, VoidEntry
from salpat.bills.schemas import BillHistory, HistoryQuery, SaleRow, TicketRow, VoidRow
from salpat.records.bulk import is_any_of, load_by_ids
from salpat.records.models import Document, RecordType, StoredRecord


def get_bill_history(session: Session, office_id: UUID, query: HistoryQuery) -> BillHistory:
    bill_ids = session.exec(
        select(BillEntry.id)
        .where(BillEntry.office_id == office_id, *create_conditions(office_id, query))
        .order_by(*(column.desc() for column in get_sort_key(BillEntry)))
        .limit(query.limit + 1)
    ).all()
    page_ids = bill_ids[: query.limit]
    void_ids = session.exec(
        select(VoidEntry.id)
        .where(VoidEntry.office_id == office_id, is_any_of(col(VoidEntry.bill_id), page_ids))
        .order_by(col(VoidEntry.created_at))
    ).all()

    record_ids = [*page_ids, *void_ids]
    records = {row.id: row for row in load_by_ids(session, StoredRecord, office_id, record_ids)}

    def select_documents(record_type: RecordType) -> list[Document]:
        return [records[key].document for key in record_ids if records[key].type == record_type]

    return BillHistory(
        sales=[SaleRow.model_validate(row) for row in select_documents(RecordType.SALE)],
        tickets=[TicketRow.model_validate(row) for row in select_documents(RecordType.TICKET)],
        voids=[VoidRow.model_validate(row) for row in select_documents(RecordType.VOID)],
        next_cursor=str(page_ids[-1]) if len(bill_ids) > query.limit else None,
    )


def get_sort_key(bill: type[BillEntry]) -> tuple[Mapped[date], Mapped[datetime], Mapped[UUID]]:
    return col(bill.business_date), col(bill.created_at), col(bill.id)


def create_conditions(office_id: UUID, query: HistoryQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.customer_id:
        conditions.append(col(BillEntry.customer_id) == query.customer_id)
    if query.business_date:
        conditions.append(col(BillEntry.business_date) == query.business_date)
    if query.bill_id:
        conditions.append(col(BillEntry.id) == query.bill_id)
    if query.chhapan_id:
        drawing_bill_ids = select(SaleLineEntry.bill_id).where(
            SaleLineEntry.office_id == office_id, SaleLineEntry.chhapan_id == query.chhapan_id
        )
        conditions.append(col(BillEntry.id).in_(drawing_bill_ids))
    if query.before:
        last_bill = aliased(BillEntry)
        last_sort_key = select(*get_sort_key(last_bill)).where(
            last_bill.office_id == office_id, last_bill.id == query.before
        )
        conditions.append(tuple_(*get_sort_key(BillEntry)) < last_sort_key.scalar_subquery())
    return conditions
