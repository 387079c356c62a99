"""Reads and reviews the attention items."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, tuple_
from sqlmodel import Session, col, select

from salpat.attention.models import RESOLVED_SEVERITY, AttentionEntry
from salpat.attention.schemas import AttentionItem, AttentionPage, AttentionQuery, AttentionStatus
from salpat.core.errors import NotFoundError
from salpat.core.schema import MIN_INSTANT
from salpat.offices.revisions import lock_office
from salpat.staff.models import Staff

MILLISECOND = timedelta(milliseconds=1)


def count_open_items(session: Session, office_id: UUID, now: datetime) -> int:
    condition = has_status(office_id, AttentionStatus.OPEN, now)
    return session.exec(select(func.count()).select_from(AttentionEntry).where(condition)).one()


def list_items(
    session: Session, office_id: UUID, query: AttentionQuery, now: datetime
) -> AttentionPage:
    sort_key = col(AttentionEntry.occurred_at), col(AttentionEntry.id)
    statement = select(AttentionEntry).where(has_status(office_id, query.status, now))
    if query.before:
        statement = statement.where(tuple_(*sort_key) < decode_cursor(query.before))
    entries = session.exec(
        statement.order_by(*(column.desc() for column in sort_key)).limit(query.limit + 1)
    ).all()
    page = entries[: query.limit]
    return AttentionPage(
        items=[create_item(entry) for entry in page],
        next_cursor=encode_cursor(page[-1]) if len(entries) > query.limit else None,
    )


def get_item(session: Session, office_id: UUID, item_id: UUID) -> AttentionItem:
    return create_item(load_entry(session, office_id, item_id))


def review_item(
    session: Session, admin: Staff, item_id: UUID, seen_severity: int, now: datetime
) -> AttentionItem:
    """The first review stands. An item that is worse than `seen_severity` stays open."""
    lock_office(session, admin.office_id)
    entry = load_entry(session, admin.office_id, item_id)
    if entry.reviewed_severity < min(seen_severity, entry.severity):
        entry.reviewed_severity = min(seen_severity, entry.severity)
        entry.reviewer_uid, entry.reviewer_name, entry.reviewed_at = admin.uid, admin.name, now
    session.commit()
    return create_item(entry)


def has_status(office_id: UUID, status: AttentionStatus, now: datetime) -> ColumnElement[bool]:
    due_at = col(AttentionEntry.due_at)
    is_open = col(AttentionEntry.severity) > col(AttentionEntry.reviewed_severity)
    return and_(
        col(AttentionEntry.office_id) == office_id,
        or_(due_at.is_(None), due_at <= now),
        is_open if status == AttentionStatus.OPEN else ~is_open,
    )


def load_entry(session: Session, office_id: UUID, item_id: UUID) -> AttentionEntry:
    entry = session.get(AttentionEntry, (item_id, office_id))
    if entry is None:
        raise NotFoundError(f"No attention item has item_id={item_id}.")
    return entry


def create_item(entry: AttentionEntry) -> AttentionItem:
    is_open = entry.severity > entry.reviewed_severity
    return AttentionItem(
        id=entry.id,
        status=AttentionStatus.OPEN if is_open else AttentionStatus.REVIEWED,
        is_resolved=entry.severity == RESOLVED_SEVERITY,
        severity=entry.severity,
        occurred_at=entry.occurred_at,
        details=entry.details,
        reviewer_name=entry.reviewer_name,
        reviewed_at=entry.reviewed_at,
    )


def encode_cursor(entry: AttentionEntry) -> str:
    """The cursor holds the sort key itself, because its item can be deleted."""
    return f"{(entry.occurred_at - MIN_INSTANT) // MILLISECOND}_{entry.id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    milliseconds, item_id = cursor.split("_")
    return MIN_INSTANT + int(milliseconds) * MILLISECOND, UUID(item_id)
