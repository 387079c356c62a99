"""Bills and voids in typed columns. Amounts are integer paisa.

Sale lines and tickets repeat their bill's date, clerk and payment method, so that a report reads
one table.
"""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, Index, text
from sqlmodel import Field, SQLModel

from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.core.database import create_enum_type
from salpat.records.models import (
    OfficeScoped,
    RecordType,
    create_quantity_column,
)


class PaymentMethod(StrEnum):
    CASH = "cash"
    DIGITAL = "digital"


def create_partial_index(name: str, column_name: str) -> Index:
    """Return an index of the rows of an office whose `column_name` is set."""
    return Index(
        name, "office_id", column_name, postgresql_where=text(f"{column_name} IS NOT NULL")
    )


def create_payment_column() -> Column[str]:
    return Column(create_enum_type(PaymentMethod), nullable=False)


class BillEntry(OfficeScoped, table=True):
    """A sale or a ticket."""

    __tablename__ = "bills"
    __table_args__ = (
        Index("ix_bills_business_date", "office_id", "business_date", "created_at"),
        # Not unique: a printed bill stands even when its number clashes.
        Index("ix_bills_number", "office_id", "number_date", "device_short", "sequence"),
        create_partial_index("ix_bills_customer", "customer_id"),
        create_partial_index("ix_bills_code", "code_id"),
    )

    type: RecordType = Field(sa_column=Column(create_enum_type(RecordType), nullable=False))
    bill_no: str
    # The parts of `bill_no`.
    device_short: str
    number_date: date
    sequence: int
    created_at: datetime
    business_date: date
    clerk_uid: UUID
    clerk_name: str
    total: int = Field(sa_type=BigInteger)
    payment: PaymentMethod = Field(sa_column=create_payment_column())
    payment_reference: str | None
    customer_id: UUID | None
    # A sale's customer name or a ticket's lead name.
    holder_name: str | None
    # The id of the ticket or purji.
    code_id: UUID | None


class BillItem(SQLModel):
    bill_id: UUID = Field(primary_key=True)
    office_id: UUID = Field(primary_key=True)
    business_date: date
    clerk_uid: UUID
    name_en: str
    name_ne: str
    total: int = Field(sa_type=BigInteger)


class SaleLineEntry(BillItem, table=True):
    __tablename__ = "sale_lines"
    __table_args__ = (
        Index("ix_sale_lines_business_date", "office_id", "business_date"),
        create_partial_index("ix_sale_lines_chhapan", "chhapan_id"),
    )

    line_index: int = Field(primary_key=True)
    payment: PaymentMethod = Field(sa_column=create_payment_column())
    product_id: UUID
    kind: ProductKind = Field(sa_column=Column(create_enum_type(ProductKind), nullable=False))
    unit: Unit = Field(sa_column=Column(create_enum_type(Unit), nullable=False))
    qty: Decimal = Field(sa_column=create_quantity_column())
    unit_price: int
    is_member_price: bool
    chhapan_id: UUID | None


class TicketEntry(BillItem, table=True):
    __tablename__ = "tickets"
    __table_args__ = (Index("ix_tickets_business_date", "office_id", "business_date"),)

    payment: PaymentMethod = Field(sa_column=create_payment_column())
    type_id: UUID
    kind: TicketKind = Field(sa_column=Column(create_enum_type(TicketKind), nullable=False))
    visit_date: date
    adults: int
    children: int
    saarc: int
    foreigners: int
    price_adult: int
    price_child: int
    price_foreigner: int
    price_saarc: int | None
    flat_fee: int | None


class VoidEntry(OfficeScoped, table=True):
    """A bill can have several voids, and a void can arrive before its bill."""

    __tablename__ = "voids"
    __table_args__ = (Index("ix_voids_bill", "office_id", "bill_id"),)

    bill_id: UUID
    code_id: UUID | None
    reason: str
    admin_uid: UUID
    admin_name: str
    created_at: datetime
