"""The price list. Prices are integer paisa."""

from enum import StrEnum

from sqlalchemy import Column, Index
from sqlmodel import Field

from salpat.core.database import create_enum_type
from salpat.records.models import Entity


class ProductKind(StrEnum):
    GRASS = "grass"
    FIREWOOD = "firewood"
    FURNITURE_WOOD = "furniture_wood"


class Unit(StrEnum):
    BHARI = "bhari"
    KG = "kg"
    CFT = "cft"
    PIECE = "piece"


class TicketKind(StrEnum):
    ELEPHANT_RIDE = "elephant_ride"
    JEEP_SAFARI = "jeep_safari"
    JUNGLE_PASS = "jungle_pass"  # noqa: S105
    MACHAN = "machan"
    CANOE = "canoe"


class Product(Entity, table=True):
    __tablename__ = "products"
    __table_args__ = (Index("ix_products_revision", "office_id", "revision"),)

    name_en: str
    name_ne: str
    kind: ProductKind = Field(sa_column=Column(create_enum_type(ProductKind), nullable=False))
    unit: Unit = Field(sa_column=Column(create_enum_type(Unit), nullable=False))
    unit_price: int
    member_price: int | None
    purji_valid_days: int
    requires_chhapan: bool
    active: bool


class TicketType(Entity, table=True):
    __tablename__ = "ticket_types"
    __table_args__ = (Index("ix_ticket_types_revision", "office_id", "revision"),)

    name_en: str
    name_ne: str
    kind: TicketKind = Field(sa_column=Column(create_enum_type(TicketKind), nullable=False))
    price_adult: int
    price_child: int
    price_foreigner: int
    price_saarc: int | None
    flat_fee: int | None
    max_party: int
    needs_vehicle: bool
    active: bool
