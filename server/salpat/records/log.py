"""Builds the rows of the record log."""

from datetime import datetime
from typing import TypedDict
from uuid import UUID

from salpat.records.bulk import RowValues
from salpat.records.models import Document
from salpat.records.schemas import Record


class Upload(TypedDict):
    uploader_uid: UUID
    installation_id: UUID
    received_at: datetime


def create_log_row(record: Record, document: Document, revision: int, upload: Upload) -> RowValues:
    return {
        "id": record.id,
        "office_id": record.office_id,
        "type": record.record_type,
        "revision": revision,
        "retention_date": record.get_retention_date(),
        "author_uid": record.get_author_uid(),
        "document": document,
        "pass_document": None,
        **upload,
    }
