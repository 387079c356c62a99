"""Keeps the attention items current as records arrive.

A check derives a subject's items afresh from everything stored about that subject, so the arrival
order is irrelevant. Only the subjects of new records are checked, so neither a push nor the admin's
list slows as the office's history grows.
"""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session

from salpat.attention.chhapan_check import check_chhapans
from salpat.attention.code_check import check_codes
from salpat.attention.number_check import DeviceDay, check_numbers
from salpat.attention.price_check import (
    PRICED_ENTITY_TYPES,
    check_prices,
    get_flagged_bill_ids,
    select_unlisted_bill_ids,
)
from salpat.bills.bill_number import parse_bill_number
from salpat.bills.schemas import BillVoid, Sale, Ticket
from salpat.edits.schemas import ChhapanEdit, EditBase
from salpat.records.schemas import Record
from salpat.scans.schemas import Scan


def check_new_records(
    session: Session, office_id: UUID, records: Collection[Record], chhapan_ids: set[UUID]
) -> None:
    """Call after storing `records` and the sold volumes of `chhapan_ids`, under the office lock."""
    bills = [record for record in records if isinstance(record, Sale | Ticket)]
    edits = [record for record in records if isinstance(record, EditBase)]

    edited_chhapan_ids = {edit.entity_id for edit in edits if isinstance(edit, ChhapanEdit)}
    check_chhapans(session, office_id, chhapan_ids | edited_chhapan_ids)

    code_ids = {code_id for record in records if (code_id := get_code_id(record))}
    check_codes(session, office_id, code_ids)

    numbers = [parse_bill_number(bill.bill_no) for bill in bills]
    device_days = {DeviceDay(number.device_short, number.number_date) for number in numbers}
    check_numbers(session, office_id, device_days)

    bill_ids = select_unlisted_bill_ids(session, office_id, bills)
    bill_ids |= {record.bill_id for record in records if isinstance(record, BillVoid)}
    if any(edit.entity_type in PRICED_ENTITY_TYPES for edit in edits):
        bill_ids |= get_flagged_bill_ids(session, office_id)
    check_prices(session, office_id, bill_ids)


def get_code_id(record: Record) -> UUID | None:
    match record:
        case Ticket():
            return record.id
        case Sale():
            return record.purji.id if record.purji else None
        case Scan() | BillVoid():
            return record.code_id
    return None
