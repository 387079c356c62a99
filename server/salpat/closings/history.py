"""Pages through closings, latest date first, including those that phones have pruned."""

from sqlalchemy import tuple_
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select

from salpat.closings.schemas import ClosingHistory, ClosingQuery
from salpat.records.models import RecordType, StoredRecord
from salpat.staff.models import Role, Staff


def get_closing_history(session: Session, staff: Staff, query: ClosingQuery) -> ClosingHistory:
    """An admin gets the office's closings, and a clerk their own."""
    sort_key = col(StoredRecord.retention_date), col(StoredRecord.revision)
    statement = select(StoredRecord).where(
        StoredRecord.office_id == staff.office_id, StoredRecord.type == RecordType.CLOSING
    )
    if staff.role != Role.ADMIN:
        statement = statement.where(StoredRecord.author_uid == staff.uid)
    if query.before:
        last_record = aliased(StoredRecord)
        last_sort_key = select(col(last_record.retention_date), col(last_record.revision)).where(
            last_record.office_id == staff.office_id, last_record.id == query.before
        )
        statement = statement.where(tuple_(*sort_key) < last_sort_key.scalar_subquery())
    records = session.exec(
        statement.order_by(*(column.desc() for column in sort_key)).limit(query.limit + 1)
    ).all()
    page = records[: query.limit]
    return ClosingHistory(
        closings=[record.document for record in page],
        next_cursor=str(page[-1].id) if len(records) > query.limit else None,
    )
