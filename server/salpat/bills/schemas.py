from datetime import date
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    StrictBool,
    StrictInt,
    StringConstraints,
    model_validator,
)

from salpat.bills.bill_number import validate_bill_number
from salpat.bills.models import PaymentMethod
from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.catalog.schemas import LocalizedName, TicketPrices
from salpat.core import limits
from salpat.core.schema import ApiModel, Instant, LongText, Name, ShortText
from salpat.records.models import EntityType, RecordType
from salpat.records.schemas import (
    AcceptedRow,
    EntityKey,
    Record,
    calculate_retention_date,
    get_code_date,
)
from salpat.records.values import Amount, PersonCount, Price, Quantity

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500

BillNo = Annotated[str, AfterValidator(validate_bill_number)]
BikramSambatDate = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$")]
QrPayload = Annotated[str, StringConstraints(pattern=r"^[!-~]*$", max_length=limits.NAME_LENGTH)]


class PrintState(StrEnum):
    """A bill's print state moves only forward in this order."""

    UNPRINTED = "unprinted"
    FAILED = "failed"
    PRINTED = "printed"


class PrintProgress(ApiModel):
    print_state: PrintState
    copy_count: Annotated[StrictInt, Field(ge=0, le=limits.COPY_COUNT)]


class BillBase(PrintProgress, Record):
    bill_no: BillNo
    created_at: Instant
    bs_date: BikramSambatDate | None
    clerk_uid: UUID
    clerk_name: Name
    total: Amount
    payment: PaymentMethod
    payment_reference: ShortText | None

    def get_author_uid(self) -> UUID:
        return self.clerk_uid


class SaleLine(LocalizedName):
    product_id: UUID
    kind: ProductKind
    unit: Unit
    qty: Quantity
    unit_price: Price
    is_member_price: StrictBool
    chhapan_id: UUID | None
    mark_no: ShortText | None
    species: Name | None

    @model_validator(mode="after")
    def check_unit(self) -> Self:
        if self.unit == Unit.PIECE and self.qty % 1:
            raise ValueError("qty must be an integer when unit is piece")
        if self.chhapan_id is not None and self.unit != Unit.CFT:
            raise ValueError("chhapan_id requires unit cft")
        return self


class Purji(ApiModel):
    id: UUID
    code: QrPayload
    valid_until: date


class Sale(BillBase):
    record_type = RecordType.SALE

    type: Literal["sale"]
    customer_id: UUID | None
    customer_name: Name | None
    lines: Annotated[list[SaleLine], Field(min_length=1, max_length=limits.SALE_LINE_COUNT)]
    purji: Purji | None

    def get_retention_date(self) -> date:
        valid_until = self.purji.valid_until if self.purji else None
        return calculate_retention_date(self.created_at, valid_until)

    def get_entity_keys(self) -> list[EntityKey]:
        keys = [EntityKey(EntityType.PRODUCT, line.product_id) for line in self.lines]
        keys += [
            EntityKey(EntityType.CHHAPAN, line.chhapan_id) for line in self.lines if line.chhapan_id
        ]
        if self.customer_id:
            keys.append(EntityKey(EntityType.CUSTOMER, self.customer_id))
        return keys


class Party(ApiModel):
    adults: PersonCount
    children: PersonCount
    saarc: PersonCount
    foreigners: PersonCount

    @property
    def party_size(self) -> int:
        return self.adults + self.children + self.saarc + self.foreigners


class Ticket(Party, TicketPrices, LocalizedName, BillBase):
    record_type = RecordType.TICKET

    type: Literal["ticket"]
    type_id: UUID
    kind: TicketKind
    lead_name: Name
    vehicle_no: ShortText | None
    visit_date: date
    code: QrPayload

    @model_validator(mode="after")
    def check_party(self) -> Self:
        if not 1 <= self.party_size <= limits.PARTY_SIZE:
            raise ValueError(f"party size must be from 1 to {limits.PARTY_SIZE}")
        return self

    def get_retention_date(self) -> date:
        return calculate_retention_date(self.created_at, self.visit_date)

    def get_entity_keys(self) -> list[EntityKey]:
        return [EntityKey(EntityType.TICKET_TYPE, self.type_id)]


Bill = Sale | Ticket


class BillVoid(Record):
    record_type = RecordType.VOID

    bill_id: UUID
    code_id: UUID | None
    reason: LongText
    admin_uid: UUID
    admin_name: Name
    created_at: Instant

    def get_author_uid(self) -> UUID:
        return self.admin_uid

    def get_retention_date(self) -> date:
        return calculate_retention_date(self.created_at, get_code_date(self.code_id))


class SaleRow(AcceptedRow, Sale):
    pass


class TicketRow(AcceptedRow, Ticket):
    pass


class VoidRow(AcceptedRow, BillVoid):
    pass


class HistoryQuery(ApiModel):
    customer_id: UUID | None = None
    chhapan_id: UUID | None = None
    business_date: Annotated[date | None, Field(alias="date")] = None
    bill_id: UUID | None = None
    before: Annotated[UUID | None, Field(description="The previous page's nextCursor.")] = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class BillHistory(ApiModel):
    sales: list[SaleRow]
    tickets: list[TicketRow]
    voids: list[VoidRow]
    next_cursor: str | None
