from datetime import date
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator

from salpat.bills.schemas import QrPayload
from salpat.core.schema import Instant, Name
from salpat.records.models import RecordType
from salpat.records.schemas import AcceptedRow, Record, calculate_retention_date, get_code_date
from salpat.records.values import PersonCount
from salpat.scans.models import ItemKind, ScanResult


class ScanRefusalReason(StrEnum):
    MALFORMED = "malformed"
    WRONG_OFFICE = "wrong_office"
    BAD_SIGNATURE = "bad_signature"
    VOIDED = "voided"
    NOT_VALID_TODAY = "not_valid_today"
    EXPIRED = "expired"
    UNKNOWN = "unknown"


class Scan(Record):
    record_type = RecordType.SCAN

    code: QrPayload
    code_id: UUID | None
    item_kind: ItemKind | None
    result: ScanResult
    reason: ScanRefusalReason | None
    head_count: PersonCount
    guard_uid: UUID
    guard_name: Name
    at: Instant

    @model_validator(mode="after")
    def check_code_id(self) -> Self:
        if self.result != ScanResult.INVALID and self.code_id is None:
            raise ValueError("code_id is required unless result is invalid")
        return self

    def get_author_uid(self) -> UUID:
        return self.guard_uid

    def get_retention_date(self) -> date:
        return calculate_retention_date(self.at, get_code_date(self.code_id))


class ScanRow(AcceptedRow, Scan):
    pass
