"""Finds tickets and purjis whose entries conflict with each other, a void or a missing bill."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import get_args
from uuid import UUID

from sqlmodel import Session, col, select

from salpat.attention.findings import Finding, replace_findings
from salpat.attention.models import AttentionKind
from salpat.attention.schemas import MAX_LIST_LENGTH, CodeDetails, CodeKind
from salpat.bills.models import BillEntry, VoidEntry
from salpat.records.bulk import is_any_of
from salpat.scans.models import ItemKind, ScanEntry, ScanResult

# How long a counter phone may take to upload a bill whose code was already admitted.
UPLOAD_GRACE_PERIOD = timedelta(days=1)


@dataclass(frozen=True)
class CodeHistory:
    code_id: UUID
    # Confirmed scans, earliest first; never empty.
    entries: Sequence[ScanEntry]
    bill: BillEntry | None
    first_void: VoidEntry | None


def check_codes(session: Session, office_id: UUID, code_ids: Collection[UUID]) -> None:
    histories = load_histories(session, office_id, code_ids) if code_ids else []
    if not histories:
        return
    subjects = [history.code_id for history in histories]
    findings = [finding for history in histories for finding in find_problems(history)]
    replace_findings(session, office_id, get_args(CodeKind), subjects, findings)


def load_histories(
    session: Session, office_id: UUID, code_ids: Collection[UUID]
) -> list[CodeHistory]:
    """Return the history of each code in `code_ids` that has an entry."""
    scans = session.exec(
        select(ScanEntry)
        .where(
            ScanEntry.office_id == office_id,
            is_any_of(col(ScanEntry.code_id), code_ids),
            ScanEntry.result == ScanResult.VALID,
        )
        .order_by(col(ScanEntry.at), col(ScanEntry.id))
    )
    entries_by_code: dict[UUID, list[ScanEntry]] = defaultdict(list)
    for scan in scans:
        if scan.code_id is not None:
            entries_by_code[scan.code_id].append(scan)
    if not entries_by_code:
        return []

    bills = session.exec(
        select(BillEntry).where(
            BillEntry.office_id == office_id, is_any_of(col(BillEntry.code_id), entries_by_code)
        )
    )
    bills_by_code = {bill.code_id: bill for bill in bills}
    latest_first_voids = session.exec(
        select(VoidEntry)
        .where(VoidEntry.office_id == office_id, is_any_of(col(VoidEntry.code_id), entries_by_code))
        .order_by(col(VoidEntry.created_at).desc(), col(VoidEntry.id))
    )
    first_voids_by_code = {void.code_id: void for void in latest_first_voids}
    return [
        CodeHistory(code_id, entries, bills_by_code.get(code_id), first_voids_by_code.get(code_id))
        for code_id, entries in entries_by_code.items()
    ]


def find_problems(history: CodeHistory) -> Iterator[Finding]:
    entries, void = history.entries, history.first_void
    if len(entries) > 1:
        yield create_finding(AttentionKind.DUPLICATE_ENTRY, history, entries, entries[-1].at)
    if history.bill is None:
        due_at = entries[0].at + UPLOAD_GRACE_PERIOD
        yield create_finding(AttentionKind.UNKNOWN_CODE, history, entries, entries[-1].at, due_at)
    if void is None:
        return
    if earlier_entries := [entry for entry in entries if entry.at < void.created_at]:
        kind: CodeKind = AttentionKind.VOID_AFTER_USE
        yield create_finding(kind, history, earlier_entries, void.created_at)
    if later_entries := [entry for entry in entries if entry.at >= void.created_at]:
        kind = AttentionKind.ENTRY_AFTER_VOID
        yield create_finding(kind, history, later_entries, later_entries[-1].at)


def create_finding(
    kind: CodeKind,
    history: CodeHistory,
    entries: Sequence[ScanEntry],
    occurred_at: datetime,
    due_at: datetime | None = None,
) -> Finding:
    bill = history.bill
    details = CodeDetails(
        kind=kind,
        code_id=history.code_id,
        item_kind=entries[0].item_kind or ItemKind.TICKET,
        entry_count=len(entries),
        entries=entries[:MAX_LIST_LENGTH],
        void=history.first_void,
        bill_no=bill.bill_no if bill else None,
        bill_ids=[bill.id] if bill else [],
    )
    return Finding(str(history.code_id), len(entries), occurred_at, details, due_at)
