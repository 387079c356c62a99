from collections.abc import Mapping
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from salpat.core.schema import Instant
from salpat.edits.changes import (
    FIELD_NAMES,
    ChhapanChanges,
    CustomerChanges,
    OfficeChanges,
    ProductChanges,
    TicketTypeChanges,
)
from salpat.records.models import EntityType, RecordType
from salpat.records.schemas import EntityKey, Record


class EditBase(Record):
    record_type = RecordType.EDIT

    entity_type: EntityType
    entity_id: UUID
    changes: Mapping[str, object]
    author_uid: UUID
    created_at: Instant

    @property
    def entity_key(self) -> EntityKey:
        return EntityKey(self.entity_type, self.entity_id)

    @property
    def has_all_fields(self) -> bool:
        """Only an edit with all fields can create its entity."""
        return self.changes.keys() == FIELD_NAMES[self.entity_type]

    def get_author_uid(self) -> UUID:
        return self.author_uid

    def get_retention_date(self) -> None:
        return None

    def get_entity_keys(self) -> list[EntityKey]:
        return [self.entity_key]


class OfficeEdit(EditBase):
    entity_type: Literal[EntityType.OFFICE]
    changes: OfficeChanges


class ProductEdit(EditBase):
    entity_type: Literal[EntityType.PRODUCT]
    changes: ProductChanges


class TicketTypeEdit(EditBase):
    entity_type: Literal[EntityType.TICKET_TYPE]
    changes: TicketTypeChanges


class CustomerEdit(EditBase):
    entity_type: Literal[EntityType.CUSTOMER]
    changes: CustomerChanges


class ChhapanEdit(EditBase):
    entity_type: Literal[EntityType.CHHAPAN]
    changes: ChhapanChanges


Edit = Annotated[
    OfficeEdit | ProductEdit | TicketTypeEdit | CustomerEdit | ChhapanEdit,
    Field(discriminator="entity_type"),
]
