from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Column, Index
from sqlmodel import Field

from salpat.core.database import create_enum_type
from salpat.records.models import OfficeScoped


class ItemKind(StrEnum):
    TICKET = "ticket"
    PURJI = "purji"


class ScanResult(StrEnum):
    VALID = "valid"
    USED = "used"
    INVALID = "invalid"


class ScanEntry(OfficeScoped, table=True):
    """Of a code's `valid` scans, the first by `at`, then by `id`, stands; others are duplicates."""

    __tablename__ = "scans"
    __table_args__ = (Index("ix_scans_code", "office_id", "code_id"),)

    code_id: UUID | None
    item_kind: ItemKind | None = Field(sa_column=Column(create_enum_type(ItemKind)))
    result: ScanResult = Field(sa_column=Column(create_enum_type(ScanResult), nullable=False))
    head_count: int
    guard_uid: UUID
    guard_name: str
    at: datetime
