from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Column, Index
from sqlmodel import Field

from salpat.core.database import create_enum_type
from salpat.records.models import Document, OfficeScoped

RESOLVED_SEVERITY = 0


class AttentionKind(StrEnum):
    OVERSOLD_CHHAPAN = "oversold_chhapan"
    DUPLICATE_ENTRY = "duplicate_entry"
    ENTRY_AFTER_VOID = "entry_after_void"
    VOID_AFTER_USE = "void_after_use"
    UNKNOWN_CODE = "unknown_code"
    CLASHING_NUMBERS = "clashing_numbers"
    MISSING_NUMBERS = "missing_numbers"
    UNLISTED_PRICE = "unlisted_price"


class AttentionEntry(OfficeScoped, table=True):
    """The latest finding of one kind about one subject, and its review."""

    __tablename__ = "attention_items"
    __table_args__ = (
        Index("ix_attention_items_subject", "office_id", "subject", "kind", unique=True),
    )

    office_id: UUID = Field(primary_key=True, foreign_key="offices.id")
    kind: AttentionKind = Field(sa_column=Column(create_enum_type(AttentionKind), nullable=False))
    # The id of a chhapan, code or bill, or a device and date.
    subject: str
    # Rises only when the problem gets worse.
    severity: int = Field(sa_type=BigInteger)
    occurred_at: datetime
    # The item is hidden until then.
    due_at: datetime | None
    details: Document = Field(sa_type=JSON)
    # The item is open while `severity` exceeds this.
    reviewed_severity: int = Field(default=RESOLVED_SEVERITY, sa_type=BigInteger)
    reviewer_uid: UUID | None = None
    reviewer_name: str | None = None
    reviewed_at: datetime | None = None
