"""Decides, without I/O, whether each record of a push is stored, rejected or deferred."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from salpat.bills.schemas import Bill, BillVoid, PrintProgress
from salpat.bills.service import merge_print_progress
from salpat.bills.totals import calculate_bill_total
from salpat.edits.schemas import CustomerEdit, EditBase
from salpat.records.models import Document, RecordType
from salpat.records.schemas import EntityKey, Record
from salpat.scans.schemas import Scan
from salpat.staff.models import Role, Staff
from salpat.sync.schemas import PushReason

CLERK_RECORD_TYPES = {RecordType.SALE, RecordType.TICKET, RecordType.SCAN, RecordType.CLOSING}
NON_CONTENT_KEYS = {"printState", "copyCount", "acceptedRevision"}
RECOVERY_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class Recovery:
    """The state of an office whose database was restored from a backup."""

    restored_at: datetime
    now: datetime
    staff_uids: set[UUID]

    def waives_sign_in(self, role: Role, record: Record) -> bool:
        """A restore erases sign-ins and staff, and only another phone may still hold a record."""
        if role == Role.ADMIN:
            return True
        if self.now > self.restored_at + RECOVERY_PERIOD:
            return False
        if record.get_author_uid() not in self.staff_uids:
            return True
        if isinstance(record, Scan):
            return record.at <= self.restored_at
        return isinstance(record, Bill) and record.created_at <= self.restored_at


@dataclass
class Admission:
    """The office's state as a batch sees it, updated as each record is admitted."""

    uploader: Staff
    signed_in_uids: set[UUID]
    known_entity_keys: set[EntityKey]
    # Ids that the batch refers to and that exist only in other offices.
    foreign_ids: set[UUID]
    # The stored and newly admitted documents with the batch's ids.
    documents: dict[UUID, Document]
    recovery: Recovery | None
    new_records: dict[UUID, Record] = field(default_factory=dict)
    reprinted_ids: set[UUID] = field(default_factory=set)

    def admit_record(self, record: Record) -> PushReason | None:
        """Return why `record` is refused, or None when it is accepted."""
        if record.office_id != self.uploader.office_id:
            return PushReason.OTHER_OFFICE
        if not may_upload(self.uploader.role, record):
            return None if self.is_stored_unchanged(record) else PushReason.UPLOADER_ROLE
        if record.id in self.documents:
            return self.admit_repeat(record)
        if reason := self.check_new_record(record):
            return reason
        self.documents[record.id] = record.model_dump(mode="json")
        self.new_records[record.id] = record
        if isinstance(record, EditBase):
            self.known_entity_keys.add(record.entity_key)
        return None

    def is_stored_unchanged(self, record: Record) -> bool:
        """Return whether accepting `record` would write nothing, which any role may cause."""
        document = self.documents.get(record.id)
        return document is not None and merge_repeat(document, record) == document

    def admit_repeat(self, record: Record) -> PushReason | None:
        document = merge_repeat(self.documents[record.id], record)
        if document is None:
            return PushReason.ID_REUSED
        if document != self.documents[record.id]:
            self.documents[record.id] = document
            if record.id not in self.new_records:
                self.reprinted_ids.add(record.id)
        return None

    def check_new_record(self, record: Record) -> PushReason | None:
        missing_keys = set(record.get_entity_keys()) - self.known_entity_keys
        if isinstance(record, Bill) and record.total != calculate_bill_total(record):
            return PushReason.TOTAL_MISMATCH
        if any(key.id in self.foreign_ids for key in missing_keys):
            return PushReason.OTHER_OFFICE
        if isinstance(record, BillVoid) and record.bill_id in self.foreign_ids:
            return PushReason.OTHER_OFFICE
        if not self.is_author_accepted(record):
            return PushReason.AUTHOR_NOT_SIGNED_IN
        if missing_keys and self.requires_entities(record):
            return PushReason.DEPENDENCY_MISSING
        return None

    def is_author_accepted(self, record: Record) -> bool:
        if record.get_author_uid() in self.signed_in_uids:
            return True
        role = self.uploader.role
        return self.recovery is not None and self.recovery.waives_sign_in(role, record)

    def requires_entities(self, record: Record) -> bool:
        if isinstance(record, EditBase):
            return not record.has_all_fields
        # An entity that a restore erased may never return, and a bill carries its own facts.
        return self.recovery is None


def may_upload(role: Role, record: Record) -> bool:
    match role:
        case Role.ADMIN:
            return True
        case Role.CLERK:
            return record.record_type in CLERK_RECORD_TYPES or isinstance(record, CustomerEdit)
        case Role.GUARD:
            return isinstance(record, Scan)


def merge_repeat(document: Document, record: Record) -> Document | None:
    """Return `document` with the print progress of `record`, or None if their content differs."""
    if select_content(document) != select_content(record.model_dump(mode="json")):
        return None
    if not isinstance(record, PrintProgress):
        return document
    progress = merge_print_progress(PrintProgress.model_validate(document), record)
    return document | progress.model_dump(mode="json")


def select_content(document: Document) -> Document:
    return {key: value for key, value in document.items() if key not in NON_CONTENT_KEYS}
