"""Accepts a batch of records in one transaction, under the office's lock."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlmodel import Session

from salpat.attention.checks import check_new_records
from salpat.bills.models import BillEntry
from salpat.bills.queries import get_sale_chhapan_ids
from salpat.bills.schemas import BillVoid, Sale
from salpat.chhapans.service import update_sold_volumes
from salpat.edits.schemas import ChhapanEdit
from salpat.edits.service import (
    EntitiesByKey,
    find_foreign_entity_ids,
    load_entities,
)
from salpat.installations.service import get_signed_in_staff_uids
from salpat.offices.models import Office
from salpat.offices.revisions import lock_office
from salpat.records.bulk import find_foreign_ids, load_by_ids
from salpat.records.log import Upload
from salpat.records.models import EntityType, StoredRecord
from salpat.records.schemas import EntityKey, Record
from salpat.staff.models import Role, Staff
from salpat.staff.service import list_staff
from salpat.sync.admission import Admission, Recovery
from salpat.sync.schemas import (
    EntityRows,
    PushedSnapshot,
    PushReason,
    PushRecord,
    PushResponse,
    PushResult,
    PushStatus,
)
from salpat.sync.snapshots import SnapshotMerger
from salpat.sync.storage import republish_voided_bills, store_new_records, store_reprints

PUSH_RECORD_ADAPTER: TypeAdapter[PushRecord] = TypeAdapter(PushRecord)

DEFERRAL_REASONS = {
    PushReason.DEPENDENCY_MISSING,
    PushReason.AUTHOR_NOT_SIGNED_IN,
    PushReason.UPLOADER_ROLE,
}


def push_batch(
    session: Session,
    uploader: Staff,
    installation_id: UUID,
    raw_records: Sequence[object],
    now: datetime,
) -> PushResponse:
    pushed_records = [parse_record(raw_record) for raw_record in raw_records]
    records = [pushed.data for pushed in pushed_records if pushed is not None]

    office = lock_office(session, uploader.office_id)
    stored_records = load_by_ids(session, StoredRecord, office.id, {row.id for row in records})
    entity_keys = collect_entity_keys(session, office.id, records)
    entities = load_entities(session, office, entity_keys)
    admission = Admission(
        uploader=uploader,
        signed_in_uids=get_signed_in_staff_uids(session, office.id, installation_id),
        known_entity_keys=set(entities),
        foreign_ids=find_foreign_entity_ids(session, office.id, entity_keys - entities.keys())
        | find_foreign_bill_ids(session, office.id, records),
        documents={record.id: record.document for record in stored_records},
        recovery=load_recovery(session, office, now),
    )
    upload = Upload(uploader_uid=uploader.uid, installation_id=installation_id, received_at=now)
    # Snapshots are stored first: they are older than any edit that arrives with them.
    merger = SnapshotMerger(session, office, admission, entities, upload)
    reasons = [admit_pushed_record(admission, merger, pushed) for pushed in pushed_records]

    store_new_records(session, admission, entities, upload)
    store_reprints(session, admission, stored_records)
    republish_voided_bills(session, admission, now)
    new_records = [*merger.stored_edits, *admission.new_records.values()]
    chhapan_ids = collect_chhapan_ids(session, office, new_records)
    update_sold_volumes(session, office.id, chhapan_ids)
    check_new_records(session, office.id, new_records, chhapan_ids)
    session.commit()

    return PushResponse(
        results=[
            create_result(admission, pushed, reason)
            for pushed, reason in zip(pushed_records, reasons, strict=True)
        ],
        rows=create_entity_rows({} if uploader.role == Role.GUARD else entities),
        epoch=office.sync_epoch,
        server_time=now,
    )


def parse_record(raw_record: object) -> PushRecord | None:
    try:
        return PUSH_RECORD_ADAPTER.validate_python(raw_record)
    except ValidationError:
        return None


def load_recovery(session: Session, office: Office, now: datetime) -> Recovery | None:
    if office.restored_at is None:
        return None
    staff_uids = {staff.uid for staff in list_staff(session, office.id)}
    return Recovery(office.restored_at, now, staff_uids)


def admit_pushed_record(
    admission: Admission, merger: SnapshotMerger, pushed: PushRecord | None
) -> PushReason | None:
    if pushed is None:
        return PushReason.MALFORMED
    if isinstance(pushed, PushedSnapshot):
        return merger.merge_snapshot(pushed.data, pushed.revision)
    return admission.admit_record(pushed.data)


def collect_voided_bill_ids(records: Collection[Record]) -> set[UUID]:
    return {record.bill_id for record in records if isinstance(record, BillVoid)}


def collect_entity_keys(
    session: Session, office_id: UUID, records: Collection[Record]
) -> set[EntityKey]:
    """Return the entities that `records` refer to. A void refers to its sale's chhapans."""
    keys = {key for record in records for key in record.get_entity_keys()}
    chhapan_ids = get_sale_chhapan_ids(session, office_id, collect_voided_bill_ids(records))
    return keys | {EntityKey(EntityType.CHHAPAN, chhapan_id) for chhapan_id in chhapan_ids}


def collect_chhapan_ids(session: Session, office: Office, records: Collection[Record]) -> set[UUID]:
    """Return the chhapans whose sold volume the batch's new sales and voids change."""
    lines = [line for record in records if isinstance(record, Sale) for line in record.lines]
    voided_bill_ids = collect_voided_bill_ids(records)
    chhapan_ids = get_sale_chhapan_ids(session, office.id, voided_bill_ids)
    if office.restored_at is not None:
        # After a restore, a chhapan can arrive after its sales.
        chhapan_ids |= {record.entity_id for record in records if isinstance(record, ChhapanEdit)}
    return chhapan_ids | {line.chhapan_id for line in lines if line.chhapan_id}


def find_foreign_bill_ids(
    session: Session, office_id: UUID, records: Collection[Record]
) -> set[UUID]:
    return find_foreign_ids(session, BillEntry, office_id, collect_voided_bill_ids(records))


def create_result(
    admission: Admission, pushed: PushRecord | None, reason: PushReason | None
) -> PushResult:
    if pushed is not None and reason is None:
        is_snapshot = isinstance(pushed, PushedSnapshot)
        revision = None if is_snapshot else admission.documents[pushed.data.id]["acceptedRevision"]
        return PushResult(status=PushStatus.ACCEPTED, reason=None, accepted_revision=revision)
    status = PushStatus.DEFERRED if reason in DEFERRAL_REASONS else PushStatus.REJECTED
    return PushResult(status=status, reason=reason, accepted_revision=None)


def create_entity_rows(entities: EntitiesByKey) -> EntityRows:
    def select_entities(entity_type: EntityType) -> list[object]:
        return [entity for key, entity in entities.items() if key.type == entity_type]

    return EntityRows.model_validate(
        {
            "offices": select_entities(EntityType.OFFICE),
            "products": select_entities(EntityType.PRODUCT),
            "ticket_types": select_entities(EntityType.TICKET_TYPE),
            "customers": select_entities(EntityType.CUSTOMER),
            "chhapans": select_entities(EntityType.CHHAPAN),
        }
    )
