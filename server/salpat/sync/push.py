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
from salpat.edits.service import (
    EntitiesByKey,
    find_foreign_entity_ids,
    load_entities,
)
from salpat.installations.service import get_signed_in_staff_uids
from salpat.offices.revisions import lock_office
from salpat.records.bulk import find_foreign_ids, load_by_ids
from salpat.records.models import EntityType, StoredRecord
from salpat.records.schemas import EntityKey, Record
from salpat.staff.models import Role, Staff
from salpat.sync.admission import Admission
from salpat.sync.schemas import (
    EntityRows,
    PushReason,
    PushRecord,
    PushResponse,
    PushResult,
    PushStatus,
)
from salpat.sync.storage import store_new_records, store_reprints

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
    parsed_records = [parse_record(raw_record) for raw_record in raw_records]
    records = [record for record in parsed_records if record is not None]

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
    )
    reasons = [
        PushReason.MALFORMED if record is None else admission.admit_record(record)
        for record in parsed_records
    ]

    store_new_records(session, admission, entities, installation_id, now)
    store_reprints(session, admission, stored_records)
    chhapan_ids = collect_chhapan_ids(session, admission)
    update_sold_volumes(session, office.id, chhapan_ids)
    check_new_records(session, office.id, admission.new_records.values(), chhapan_ids)
    session.commit()

    return PushResponse(
        results=[
            create_result(admission, record, reason)
            for record, reason in zip(parsed_records, reasons, strict=True)
        ],
        rows=create_entity_rows({} if uploader.role == Role.GUARD else entities),
        server_time=now,
    )


def parse_record(raw_record: object) -> Record | None:
    try:
        return PUSH_RECORD_ADAPTER.validate_python(raw_record).data
    except ValidationError:
        return None


def collect_voided_bill_ids(records: Collection[Record]) -> set[UUID]:
    return {record.bill_id for record in records if isinstance(record, BillVoid)}


def collect_entity_keys(
    session: Session, office_id: UUID, records: Collection[Record]
) -> set[EntityKey]:
    """Return the entities that `records` refer to. A void refers to its sale's chhapans."""
    keys = {key for record in records for key in record.get_entity_keys()}
    chhapan_ids = get_sale_chhapan_ids(session, office_id, collect_voided_bill_ids(records))
    return keys | {EntityKey(EntityType.CHHAPAN, chhapan_id) for chhapan_id in chhapan_ids}


def collect_chhapan_ids(session: Session, admission: Admission) -> set[UUID]:
    """Return the chhapans whose sold volume the batch's new sales and voids change."""
    records = admission.new_records.values()
    lines = [line for record in records if isinstance(record, Sale) for line in record.lines]
    voided_bill_ids = collect_voided_bill_ids(records)
    chhapan_ids = get_sale_chhapan_ids(session, admission.uploader.office_id, voided_bill_ids)
    return chhapan_ids | {line.chhapan_id for line in lines if line.chhapan_id}


def find_foreign_bill_ids(
    session: Session, office_id: UUID, records: Collection[Record]
) -> set[UUID]:
    return find_foreign_ids(session, BillEntry, office_id, collect_voided_bill_ids(records))


def create_result(
    admission: Admission, record: Record | None, reason: PushReason | None
) -> PushResult:
    if record is not None and reason is None:
        revision = admission.documents[record.id]["acceptedRevision"]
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
