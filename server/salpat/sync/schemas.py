from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation, StrictInt

from salpat.bills.passes import Pass
from salpat.bills.schemas import BillVoid, Sale, SaleRow, Ticket, TicketRow, VoidRow
from salpat.catalog.schemas import ProductRow, TicketTypeRow
from salpat.chhapans.schemas import ChhapanRow
from salpat.closings.schemas import Closing, ClosingRow
from salpat.core import limits
from salpat.core.schema import ApiModel, Instant
from salpat.customers.schemas import CustomerRow
from salpat.edits.schemas import Edit
from salpat.offices.schemas import OfficeRow
from salpat.scans.schemas import Scan, ScanRow
from salpat.staff.models import Role
from salpat.staff.schemas import StaffMember

DEFAULT_PAGE_SIZE = 500
MAX_PAGE_SIZE = 2000


class PushedSale(ApiModel):
    type: Literal["sale"]
    data: Sale


class PushedTicket(ApiModel):
    type: Literal["ticket"]
    data: Ticket


class PushedScan(ApiModel):
    type: Literal["scan"]
    data: Scan


class PushedVoid(ApiModel):
    type: Literal["void"]
    data: BillVoid


class PushedClosing(ApiModel):
    type: Literal["closing"]
    data: Closing


class PushedEdit(ApiModel):
    type: Literal["edit"]
    data: Edit


class PushedSnapshot(ApiModel):
    """Every field of an entity row that a phone held at `revision`, resent after a restore."""

    type: Literal["snapshot"]
    revision: Annotated[StrictInt, Field(ge=1)]
    data: Edit


PushRecord = Annotated[
    PushedSale
    | PushedTicket
    | PushedScan
    | PushedVoid
    | PushedClosing
    | PushedEdit
    | PushedSnapshot,
    Field(discriminator="type"),
]


class PushRequest(ApiModel):
    installation_id: UUID
    # The service validates each record on its own, so that a bad one never fails its batch.
    records: Annotated[list[SkipValidation[PushRecord]], Field(max_length=limits.PUSH_BATCH_SIZE)]


class PushStatus(StrEnum):
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    DEFERRED = "deferred"


class PushReason(StrEnum):
    MALFORMED = "malformed"
    TOTAL_MISMATCH = "total_mismatch"
    OTHER_OFFICE = "other_office"
    ID_REUSED = "id_reused"
    DEPENDENCY_MISSING = "dependency_missing"
    AUTHOR_NOT_SIGNED_IN = "author_not_signed_in"
    UPLOADER_ROLE = "uploader_role"


class PushResult(ApiModel):
    status: PushStatus
    reason: PushReason | None
    accepted_revision: int | None


class EntityRows(ApiModel):
    offices: list[OfficeRow]
    products: list[ProductRow]
    ticket_types: list[TicketTypeRow]
    customers: list[CustomerRow]
    chhapans: list[ChhapanRow]


class PushResponse(ApiModel):
    results: list[PushResult]
    rows: EntityRows
    epoch: str
    server_time: Instant


class PullQuery(ApiModel):
    since: Annotated[str, Field(description="The previous response's cursor.")] = ""
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE
    installation_id: UUID


class PullRows(EntityRows):
    staff: list[StaffMember]
    sales: list[SaleRow]
    tickets: list[TicketRow]
    passes: list[Pass]
    scans: list[ScanRow]
    voids: list[VoidRow]
    closings: list[ClosingRow]


class PullMetadata(ApiModel):
    cursor: str
    has_more: bool
    is_restart: bool
    epoch: str
    server_time: Instant
    role: Role
    renewed_token: str | None
    calendar_version: int


class PullResponse(PullMetadata):
    rows: PullRows
