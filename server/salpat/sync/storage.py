"""Writes what a push admitted, with one statement per table."""

from collections.abc import Collection
from datetime import datetime

from sqlmodel import Session

from salpat.bills.passes import create_pass
from salpat.bills.schemas import Bill, BillVoid
from salpat.bills.service import insert_bills, insert_voids
from salpat.core.business_date import get_business_date
from salpat.edits.schemas import EditBase
from salpat.edits.service import EntitiesByKey, apply_edit, insert_edits
from salpat.offices.revisions import allocate_revisions
from salpat.records.bulk import insert_rows, load_by_ids
from salpat.records.log import Upload, create_log_row
from salpat.records.models import StoredRecord
from salpat.scans.schemas import Scan
from salpat.scans.service import insert_scans
from salpat.sync.admission import Admission
from salpat.sync.pull import PULL_WINDOW


def store_new_records(
    session: Session,
    admission: Admission,
    entities: EntitiesByKey,
    upload: Upload,
) -> None:
    """Give each new record a revision. An edit shares its revision with the row it changes."""
    records = list(admission.new_records.values())
    revisions = allocate_revisions(session, admission.uploader.office_id, len(records))
    records_by_revision = dict(zip(revisions, records, strict=True))
    log_rows = []
    for revision, record in records_by_revision.items():
        document = admission.documents[record.id]
        document["acceptedRevision"] = revision
        log_row = create_log_row(record, document, revision, upload)
        if isinstance(record, Bill):
            log_row["pass_document"] = create_pass(record)
        log_rows.append(log_row)

    edits = {key: row for key, row in records_by_revision.items() if isinstance(row, EditBase)}
    for revision, edit in edits.items():
        apply_edit(session, entities, edit, revision)

    insert_rows(session, StoredRecord, log_rows)
    insert_edits(session, edits)
    insert_bills(session, [record for record in records if isinstance(record, Bill)])
    insert_voids(session, [record for record in records if isinstance(record, BillVoid)])
    insert_scans(session, [record for record in records if isinstance(record, Scan)])


def store_reprints(
    session: Session, admission: Admission, stored_records: Collection[StoredRecord]
) -> None:
    reprints = [record for record in stored_records if record.id in admission.reprinted_ids]
    revisions = allocate_revisions(session, admission.uploader.office_id, len(reprints))
    for record, revision in zip(reprints, revisions, strict=True):
        record.document = admission.documents[record.id]
        record.revision = revision


def republish_voided_bills(session: Session, admission: Admission, now: datetime) -> None:
    """Return each voided bill that has left the pull window to it, beside its void.

    The phone that made the bill has pruned it, and needs its amount for the next day closing.
    """
    office_id, first_date = admission.uploader.office_id, get_business_date(now) - PULL_WINDOW
    dates_by_bill_id = {
        record.bill_id: record.get_retention_date()
        for record in admission.new_records.values()
        if isinstance(record, BillVoid)
    }
    bills = [
        bill
        for bill in load_by_ids(session, StoredRecord, office_id, dates_by_bill_id)
        if bill.retention_date and bill.retention_date < first_date <= dates_by_bill_id[bill.id]
    ]
    for bill, revision in zip(
        bills, allocate_revisions(session, office_id, len(bills)), strict=True
    ):
        bill.retention_date, bill.revision = dates_by_bill_id[bill.id], revision
