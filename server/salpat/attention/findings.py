"""Stores what the checks find, and keeps each item's review."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, String, any_, literal
from sqlmodel import Session, col, select

from salpat.attention.models import RESOLVED_SEVERITY, AttentionEntry, AttentionKind
from salpat.attention.schemas import AttentionDetails


@dataclass(frozen=True)
class Finding:
    subject: str
    severity: int
    occurred_at: datetime
    details: AttentionDetails
    due_at: datetime | None = None


def replace_findings(
    session: Session,
    office_id: UUID,
    kinds: Collection[AttentionKind],
    subjects: Collection[object],
    findings: Iterable[Finding],
) -> None:
    """Make `findings` the only items of `kinds` about `subjects`. Reviewed items are kept."""
    query = select(AttentionEntry).where(
        AttentionEntry.office_id == office_id,
        col(AttentionEntry.subject) == any_(literal(list(map(str, subjects)), ARRAY(String))),
        col(AttentionEntry.kind).in_(kinds),
    )
    entries = {(entry.kind, entry.subject): entry for entry in session.exec(query)}

    for finding in findings:
        kind = finding.details.kind
        values = {**vars(finding), "details": finding.details.model_dump(mode="json")}
        entry = entries.pop((kind, finding.subject), None) or AttentionEntry(
            id=uuid4(), office_id=office_id, kind=kind, **values
        )
        entry.sqlmodel_update(values)
        set_severity(entry, finding.severity)
        session.add(entry)

    for entry in entries.values():
        if entry.reviewed_at is None:
            session.delete(entry)
        else:
            set_severity(entry, RESOLVED_SEVERITY)


def set_severity(entry: AttentionEntry, severity: int) -> None:
    """Lower `reviewed_severity` with an improvement, so that any later rise reopens the item."""
    entry.severity = severity
    entry.reviewed_severity = min(entry.reviewed_severity, severity)
