from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from salpat.core.database import create_enum_type
from salpat.records.models import Document, EntityType, OfficeScoped


class EditEntry(OfficeScoped, table=True):
    """The audit trail: every value that a field of an entity has had."""

    __tablename__ = "edits"
    __table_args__ = (Index("ix_edits_entity", "office_id", "entity_type", "entity_id"),)

    entity_type: EntityType = Field(sa_column=Column(create_enum_type(EntityType), nullable=False))
    entity_id: UUID
    # Keys are the API's, such as `unitPrice`.
    changes: Document = Field(sa_type=JSONB)
    # Edits apply in this order.
    revision: int = Field(sa_type=BigInteger)
    author_uid: UUID
    created_at: datetime
