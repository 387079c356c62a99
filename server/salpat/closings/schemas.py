"""Day closings. No query needs their fields, so the record log is their only table."""

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictInt

from salpat.bills.schemas import BillNo
from salpat.core import limits
from salpat.core.schema import ApiModel, Instant, Name, ShortText
from salpat.records.models import RecordType
from salpat.records.schemas import AcceptedRow, Record, calculate_retention_date
from salpat.records.values import Amount, Count

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_DENOMINATION_COUNT = 20


class BanknoteCount(ApiModel):
    denomination: Count
    count: Annotated[StrictInt, Field(ge=0, le=limits.BANKNOTE_COUNT)]


class Closing(Record):
    record_type = RecordType.CLOSING

    clerk_uid: UUID
    clerk_name: Name
    device_short: ShortText
    created_at: Instant
    opening_cash: Amount
    cash_total: Amount
    digital_total: Amount
    counted_cash: Amount
    banknotes: Annotated[list[BanknoteCount], Field(max_length=MAX_DENOMINATION_COUNT)]
    bill_count: Count
    first_bill_no: BillNo | None
    last_bill_no: BillNo | None
    void_count: Count
    late_void_count: Count
    late_void_cash: Amount
    unsent_count: Count

    def get_author_uid(self) -> UUID:
        return self.clerk_uid

    def get_retention_date(self) -> date:
        return calculate_retention_date(self.created_at)


class ClosingRow(AcceptedRow, Closing):
    pass


class ClosingQuery(ApiModel):
    before: Annotated[UUID | None, Field(description="The previous page's nextCursor.")] = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class ClosingHistory(ApiModel):
    closings: list[ClosingRow]
    next_cursor: str | None
