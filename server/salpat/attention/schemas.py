from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictInt

from salpat.attention.models import AttentionKind
from salpat.catalog.schemas import LocalizedName
from salpat.core.schema import ApiModel, Instant
from salpat.records.values import DecimalNumber
from salpat.scans.models import ItemKind

# The longest list inside an item. Its counts are always complete.
MAX_LIST_LENGTH = 10
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200


class OversoldDetails(ApiModel):
    kind: Literal[AttentionKind.OVERSOLD_CHHAPAN]
    chhapan_id: UUID
    mark_no: str
    species: str
    volume_cft: DecimalNumber
    sold_cft: DecimalNumber
    bill_ids: list[UUID]


class GateEntry(ApiModel):
    guard_name: str
    head_count: int
    at: Instant


class VoidSummary(ApiModel):
    admin_name: str
    reason: str
    created_at: Instant


CodeKind = Literal[
    AttentionKind.DUPLICATE_ENTRY,
    AttentionKind.ENTRY_AFTER_VOID,
    AttentionKind.VOID_AFTER_USE,
    AttentionKind.UNKNOWN_CODE,
]


class CodeDetails(ApiModel):
    kind: CodeKind
    code_id: UUID
    item_kind: ItemKind
    entry_count: int
    entries: list[GateEntry]
    void: VoidSummary | None
    bill_no: str | None
    bill_ids: list[UUID]


class NumberRange(ApiModel):
    first: int
    last: int


class NumberDetails(ApiModel):
    kind: Literal[AttentionKind.CLASHING_NUMBERS, AttentionKind.MISSING_NUMBERS]
    device_short: str
    number_date: date
    number_count: int
    ranges: list[NumberRange]
    bill_ids: Annotated[list[UUID], Field(description="Those that clash, or that border a gap.")]


class PriceField(StrEnum):
    """Each value is a key of an edit's `changes`."""

    UNIT_PRICE = "unitPrice"
    MEMBER_PRICE = "memberPrice"
    PRICE_ADULT = "priceAdult"
    PRICE_CHILD = "priceChild"
    PRICE_SAARC = "priceSaarc"
    PRICE_FOREIGNER = "priceForeigner"
    FLAT_FEE = "flatFee"


class ChargedPrice(LocalizedName):
    field: PriceField
    price: int


class PriceDetails(ApiModel):
    kind: Literal[AttentionKind.UNLISTED_PRICE]
    bill_no: str
    clerk_name: str
    prices: list[ChargedPrice]
    bill_ids: list[UUID]


AttentionDetails = OversoldDetails | CodeDetails | NumberDetails | PriceDetails


class AttentionStatus(StrEnum):
    OPEN = "open"
    REVIEWED = "reviewed"


class AttentionItem(ApiModel):
    """An open item with `reviewedAt` got worse after that review."""

    id: UUID
    status: AttentionStatus
    is_resolved: Annotated[bool, Field(description="Later records removed the problem.")]
    severity: int
    occurred_at: Instant
    details: AttentionDetails
    reviewer_name: str | None
    reviewed_at: Instant | None


class AttentionQuery(ApiModel):
    status: AttentionStatus = AttentionStatus.OPEN
    before: Annotated[
        str | None,
        Field(pattern=r"^[0-9]{1,14}_[0-9a-f]{32}$", description="The previous page's nextCursor."),
    ] = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE


class AttentionPage(ApiModel):
    items: list[AttentionItem]
    next_cursor: str | None


class AttentionCount(ApiModel):
    count: int


class AttentionReview(ApiModel):
    severity: Annotated[StrictInt, Field(ge=0, description="The severity that the admin saw.")]
