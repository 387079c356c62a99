"""The aggregate rows of a report. The app derives the same rows from the bills that it holds."""

from datetime import date
from typing import Self
from uuid import UUID

from pydantic import model_validator

from salpat.bills.models import PaymentMethod
from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.core import limits
from salpat.core.schema import ApiModel, Instant
from salpat.records.values import DecimalNumber
from salpat.reports.models import ExportStatus, Language


class ReportRange(ApiModel):
    """Business dates; both ends are included."""

    start_date: date
    end_date: date

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days < limits.REPORT_DAY_COUNT:
            raise ValueError(f"startDate to endDate must span 1 to {limits.REPORT_DAY_COUNT} days")
        return self


class TakingsRow(ApiModel):
    business_date: date
    clerk_uid: UUID
    clerk_name: str
    payment: PaymentMethod
    bill_count: int
    total: int


class ItemTotalRow(ApiModel):
    """The names are the price list's current ones, so that a renamed item stays one row."""

    item_id: UUID
    name_en: str
    name_ne: str
    payment: PaymentMethod
    total: int


class ProductTotalRow(ItemTotalRow):
    kind: ProductKind
    unit: Unit
    qty: DecimalNumber


class TicketTotalRow(ItemTotalRow):
    kind: TicketKind
    adults: int
    children: int
    saarc: int
    foreigners: int


class VoidedBillRow(ApiModel):
    bill_id: UUID
    bill_no: str
    created_at: Instant
    total: int
    reason: str
    admin_name: str


class ReportRows(ApiModel):
    """Voided bills count only in the void fields. `voidedBills` holds the latest ones."""

    takings: list[TakingsRow]
    products: list[ProductTotalRow]
    tickets: list[TicketTotalRow]
    voided_bills: list[VoidedBillRow]
    void_count: int
    void_total: int


class WorkbookRequest(ReportRange):
    language: Language


class WorkbookProgress(ApiModel):
    id: UUID
    status: ExportStatus
