from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from salpat.core.database import create_enum_type


class Language(StrEnum):
    ENGLISH = "en"
    NEPALI = "ne"


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class WorkbookExport(SQLModel, table=True):
    """A requested workbook. The worker that builds it holds this row's lock meanwhile."""

    __tablename__ = "workbook_exports"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    office_id: UUID = Field(foreign_key="offices.id")
    start_date: date
    end_date: date
    language: Language = Field(sa_column=Column(create_enum_type(Language), nullable=False))
    status: ExportStatus = Field(sa_column=Column(create_enum_type(ExportStatus), nullable=False))
    created_at: datetime
