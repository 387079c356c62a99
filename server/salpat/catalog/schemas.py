from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.core.schema import ApiModel, Name
from salpat.records.schemas import EntityRow
from salpat.records.values import Price


class LocalizedName(ApiModel):
    name_en: Name
    name_ne: Name


class TicketPrices(ApiModel):
    price_adult: Price
    price_child: Price
    price_foreigner: Price
    price_saarc: Price | None
    flat_fee: Price | None


class ProductRow(LocalizedName, EntityRow):
    kind: ProductKind
    unit: Unit
    unit_price: int
    member_price: int | None
    purji_valid_days: int
    requires_chhapan: bool
    active: bool


class TicketTypeRow(TicketPrices, LocalizedName, EntityRow):
    kind: TicketKind
    max_party: int
    needs_vehicle: bool
    active: bool
