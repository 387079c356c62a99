"""Loads the entities that records refer to, and applies edits to them."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlmodel import Session

from salpat.catalog.models import Product, TicketType
from salpat.chhapans.models import Chhapan
from salpat.customers.models import Customer
from salpat.edits.models import EditEntry
from salpat.edits.schemas import EditBase
from salpat.offices.models import Office
from salpat.offices.revisions import allocate_revisions
from salpat.records.bulk import (
    RowValues,
    find_foreign_ids,
    insert_rows,
    load_by_ids,
    select_column_values,
)
from salpat.records.log import Upload, create_log_row
from salpat.records.models import Entity, EntityType, StoredRecord
from salpat.records.schemas import EntityKey

ENTITY_MODELS: dict[EntityType, type[Entity]] = {
    EntityType.PRODUCT: Product,
    EntityType.TICKET_TYPE: TicketType,
    EntityType.CUSTOMER: Customer,
    EntityType.CHHAPAN: Chhapan,
}

EntitiesByKey = dict[EntityKey, Entity | Office]


def select_ids(keys: Collection[EntityKey], entity_type: EntityType) -> list[UUID]:
    return [key.id for key in keys if key.type == entity_type]


def load_entities(session: Session, office: Office, keys: Collection[EntityKey]) -> EntitiesByKey:
    """Return those of `keys` that exist in `office`."""
    entities: EntitiesByKey = {
        EntityKey(entity_type, entity.id): entity
        for entity_type, model in ENTITY_MODELS.items()
        for entity in load_by_ids(session, model, office.id, select_ids(keys, entity_type))
    }
    office_key = EntityKey(EntityType.OFFICE, office.id)
    if office_key in keys:
        entities[office_key] = office
    return entities


def find_foreign_entity_ids(
    session: Session, office_id: UUID, missing_keys: Collection[EntityKey]
) -> set[UUID]:
    """Return the ids in `missing_keys` that belong to another office."""
    foreign_ids = set(select_ids(missing_keys, EntityType.OFFICE))
    for entity_type, model in ENTITY_MODELS.items():
        ids = select_ids(missing_keys, entity_type)
        foreign_ids |= find_foreign_ids(session, model, office_id, ids)
    return foreign_ids


def apply_edit(session: Session, entities: EntitiesByKey, edit: EditBase, revision: int) -> None:
    """Change the entity in `entities`, or create it there."""
    if edit.entity_key in entities:
        entity = entities[edit.entity_key]
        entity.sqlmodel_update({**edit.changes, "revision": revision})
        return
    entity = ENTITY_MODELS[edit.entity_type](**create_entity_row(edit, revision))
    entities[edit.entity_key] = entity
    session.add(entity)


def create_entity_row(edit: EditBase, revision: int) -> RowValues:
    return {
        "id": edit.entity_id,
        "office_id": edit.office_id,
        "revision": revision,
        "created_at": edit.created_at,
        **edit.changes,
    }


def insert_new_entities(
    session: Session,
    office_id: UUID,
    entity_type: EntityType,
    edits: Sequence[EditBase],
    upload: Upload,
) -> None:
    """Store edits that each create an entity as a push would, without building model instances."""
    revisions = allocate_revisions(session, office_id, len(edits))
    edits_by_revision = dict(zip(revisions, edits, strict=True))
    log_rows, entity_rows = [], []
    for revision, edit in edits_by_revision.items():
        document = edit.model_dump(mode="json") | {"acceptedRevision": revision}
        log_rows.append(create_log_row(edit, document, revision, upload))
        entity_rows.append(create_entity_row(edit, revision))
    insert_rows(session, StoredRecord, log_rows)
    insert_edits(session, edits_by_revision)
    insert_rows(session, ENTITY_MODELS[entity_type], entity_rows)


def insert_edits(session: Session, edits_by_revision: Mapping[int, EditBase]) -> None:
    rows = [
        select_column_values(EditEntry, edit)
        | {"changes": edit.model_dump(mode="json")["changes"], "revision": revision}
        for revision, edit in edits_by_revision.items()
    ]
    insert_rows(session, EditEntry, rows)
