"""Finds bill numbers that repeat or are skipped within one device's day."""

from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from datetime import date
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, distinct, func
from sqlmodel import Session, col, select

from salpat.attention.findings import Finding, replace_findings
from salpat.attention.models import AttentionKind
from salpat.attention.schemas import MAX_LIST_LENGTH, NumberDetails, NumberRange
from salpat.bills.models import BillEntry

KINDS = (AttentionKind.CLASHING_NUMBERS, AttentionKind.MISSING_NUMBERS)


class DeviceDay(NamedTuple):
    device_short: str
    number_date: date

    def __str__(self) -> str:
        return f"{self.device_short}/{self.number_date}"


def check_numbers(session: Session, office_id: UUID, device_days: Collection[DeviceDay]) -> None:
    if not device_days:
        return
    findings = [
        finding
        for device_day in device_days
        for finding in find_problems(session, office_id, device_day)
    ]
    replace_findings(session, office_id, KINDS, device_days, findings)


def find_problems(session: Session, office_id: UUID, device_day: DeviceDay) -> Iterator[Finding]:
    conditions: list[ColumnElement[bool]] = [
        col(BillEntry.office_id) == office_id,
        col(BillEntry.number_date) == device_day.number_date,
        col(BillEntry.device_short) == device_day.device_short,
    ]
    sequence = col(BillEntry.sequence)
    totals = select(func.count(), func.count(distinct(sequence)), func.max(sequence))
    bill_count, number_count, last_sequence = session.exec(totals.where(*conditions)).one()
    if bill_count == number_count == last_sequence:
        return

    bills = session.exec(
        select(BillEntry)
        .where(*conditions)
        .order_by(sequence, col(BillEntry.created_at), col(BillEntry.id))
    ).all()
    if bill_count > number_count:
        yield create_clash_finding(device_day, bills)
    if gaps := find_gaps([bill.sequence for bill in bills]):
        yield create_gap_finding(device_day, bills, gaps)


def find_gaps(sorted_sequences: Sequence[int]) -> list[NumberRange]:
    return [
        NumberRange(first=previous + 1, last=current - 1)
        for previous, current in pairwise([0, *sorted_sequences])
        if current - previous > 1
    ]


def create_clash_finding(device_day: DeviceDay, bills: Sequence[BillEntry]) -> Finding:
    bill_counts = Counter(bill.sequence for bill in bills)
    sequences = [sequence for sequence, count in bill_counts.items() if count > 1]
    clashing_bills = [bill for bill in bills if bill_counts[bill.sequence] > 1]
    return Finding(
        subject=str(device_day),
        severity=len(clashing_bills),
        occurred_at=max(bill.created_at for bill in clashing_bills),
        details=NumberDetails(
            kind=AttentionKind.CLASHING_NUMBERS,
            **device_day._asdict(),
            number_count=len(sequences),
            ranges=[NumberRange(first=value, last=value) for value in sequences[:MAX_LIST_LENGTH]],
            bill_ids=[bill.id for bill in clashing_bills[:MAX_LIST_LENGTH]],
        ),
    )


def create_gap_finding(
    device_day: DeviceDay, bills: Sequence[BillEntry], gaps: Sequence[NumberRange]
) -> Finding:
    border_sequences = {sequence for gap in gaps for sequence in (gap.first - 1, gap.last + 1)}
    border_bills = [bill for bill in bills if bill.sequence in border_sequences]
    return Finding(
        subject=str(device_day),
        # A new gap lies above every earlier one, and a late bill can only fill a gap.
        severity=gaps[-1].last,
        occurred_at=border_bills[-1].created_at,
        details=NumberDetails(
            kind=AttentionKind.MISSING_NUMBERS,
            **device_day._asdict(),
            number_count=sum(gap.last - gap.first + 1 for gap in gaps),
            ranges=gaps[:MAX_LIST_LENGTH],
            bill_ids=[bill.id for bill in border_bills[:MAX_LIST_LENGTH]],
        ),
    )
