"""The log of pushed records.

Each record is stored once as the JSON document that pulls return. Its feature also stores it in
typed columns (`bills`, `sale_lines`, `scans`, ...), under the same key, for queries and reports.

One transaction writes both, and neither is ever deleted. No foreign key joins them: until a table's
statistics know an office, PostgreSQL checks such a key with an index on `office_id` alone, which
makes a push or an import take quadratic time.
"""

from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Column, Index, Numeric, text
from sqlmodel import Field, SQLModel

from salpat.core.database import create_enum_type

Document = dict[str, Any]


class RecordType(StrEnum):
    SALE = "sale"
    TICKET = "ticket"
    SCAN = "scan"
    VOID = "void"
    CLOSING = "closing"
    EDIT = "edit"


class EntityType(StrEnum):
    OFFICE = "office"
    PRODUCT = "product"
    TICKET_TYPE = "ticketType"
    CUSTOMER = "customer"
    CHHAPAN = "chhapan"


class OfficeScoped(SQLModel):
    """Phones generate ids, so an id is unique only within its office."""

    id: UUID = Field(primary_key=True)
    office_id: UUID = Field(primary_key=True)


class Entity(OfficeScoped):
    """The current state of something that edits create and change."""

    office_id: UUID = Field(primary_key=True, foreign_key="offices.id")
    revision: int = Field(sa_type=BigInteger)
    created_at: datetime


class StoredRecord(OfficeScoped, table=True):
    __tablename__ = "records"
    __table_args__ = (
        Index("ix_records_revision", "office_id", "revision", unique=True),
        Index(
            "ix_records_retention",
            "office_id",
            "retention_date",
            postgresql_include=["revision", "type", "author_uid"],
        ),
        Index(
            "ix_records_closings",
            "office_id",
            "retention_date",
            "revision",
            postgresql_where=text("type = 'closing'"),
        ),
    )

    office_id: UUID = Field(primary_key=True, foreign_key="offices.id")
    type: RecordType = Field(sa_column=Column(create_enum_type(RecordType), nullable=False))
    # The accepted revision, until a bill's print progress moves.
    revision: int = Field(sa_type=BigInteger)
    # None for edits, which pulls never return.
    retention_date: date | None
    author_uid: UUID
    uploader_uid: UUID
    installation_id: UUID
    received_at: datetime
    # The record as pushed, plus `acceptedRevision`.
    document: Document = Field(sa_type=JSON)
    # What guards receive in place of a bill.
    pass_document: Document | None = Field(sa_column=Column(JSON(none_as_null=True)))


def create_quantity_column() -> Column[Any]:
    return Column(Numeric(15, 3), nullable=False)
