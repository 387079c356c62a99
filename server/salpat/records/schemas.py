"""What all pushed records, and all edited entities, have in common."""

from abc import abstractmethod
from datetime import date, datetime
from typing import ClassVar, NamedTuple
from uuid import UUID

from salpat.core.business_date import get_business_date
from salpat.core.schema import ApiModel, Instant
from salpat.records.models import EntityType, RecordType


class EntityKey(NamedTuple):
    type: EntityType
    id: UUID


class Record(ApiModel):
    """An append-only record that a phone created."""

    record_type: ClassVar[RecordType]

    id: UUID
    office_id: UUID

    @abstractmethod
    def get_author_uid(self) -> UUID: ...

    @abstractmethod
    def get_retention_date(self) -> date | None:
        """Return the date from which the pull window counts, or None if never pulled."""

    def get_entity_keys(self) -> list[EntityKey]:
        """Return the entities that this record refers to."""
        return []


class AcceptedRow(ApiModel):
    accepted_revision: int


class EntityRow(ApiModel):
    id: UUID
    revision: int
    created_at: Instant


def get_code_date(code_id: UUID | None) -> date | None:
    """Return the validity date that starts a ticket's or purji's id, if it holds one."""
    if code_id is None:
        return None
    try:
        return date.fromisoformat(code_id.hex[:8])
    except ValueError:
        return None


def calculate_retention_date(created_at: datetime, validity_date: date | None = None) -> date:
    return max(get_business_date(created_at), validity_date or date.min)
