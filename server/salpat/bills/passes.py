"""A pass is what a checkpoint knows about a ticket or purji. It holds no amounts."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from salpat.bills.schemas import Bill, Party, Ticket
from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.catalog.schemas import LocalizedName
from salpat.core.schema import ApiModel
from salpat.records.values import DecimalNumber


class PassBase(ApiModel):
    id: UUID
    code: str
    bill_id: UUID
    bill_no: str
    validity_date: date
    holder_name: str | None


class TicketPass(Party, LocalizedName, PassBase):
    item_kind: Literal["ticket"]
    kind: TicketKind
    vehicle_no: str | None


class PurjiPassLine(ApiModel):
    name_en: str
    name_ne: str
    unit: Unit
    qty: DecimalNumber


class PurjiPass(PassBase):
    item_kind: Literal["purji"]
    lines: list[PurjiPassLine]


Pass = Annotated[TicketPass | PurjiPass, Field(discriminator="item_kind")]


def create_pass(bill: Bill) -> Pass | None:
    if isinstance(bill, Ticket):
        return TicketPass(
            item_kind="ticket",
            id=bill.id,
            code=bill.code,
            bill_id=bill.id,
            bill_no=bill.bill_no,
            validity_date=bill.visit_date,
            holder_name=bill.lead_name,
            kind=bill.kind,
            name_en=bill.name_en,
            name_ne=bill.name_ne,
            adults=bill.adults,
            children=bill.children,
            saarc=bill.saarc,
            foreigners=bill.foreigners,
            vehicle_no=bill.vehicle_no,
        )
    if bill.purji is None:
        return None
    grass_lines = [line for line in bill.lines if line.kind == ProductKind.GRASS]
    return PurjiPass(
        item_kind="purji",
        id=bill.purji.id,
        code=bill.purji.code,
        bill_id=bill.id,
        bill_no=bill.bill_no,
        validity_date=bill.purji.valid_until,
        holder_name=bill.customer_name,
        lines=[PurjiPassLine.model_validate(line) for line in grass_lines],
    )
