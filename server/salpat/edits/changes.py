"""The editable fields of each entity. An edit carries only those that changed."""

from typing import Annotated

from pydantic import ConfigDict, Field, StrictBool, StrictInt, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.core import limits
from salpat.core.schema import Instant, LongText, Name, ShortText
from salpat.records.models import EntityType
from salpat.records.values import Price, Quantity

CHANGES_CONFIG = ConfigDict(
    alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid"
)


@with_config(CHANGES_CONFIG)
class OfficeChanges(TypedDict, total=False):
    name: Name
    address: LongText | None
    phone: ShortText | None
    pan: ShortText | None


@with_config(CHANGES_CONFIG)
class ProductChanges(TypedDict, total=False):
    name_en: Name
    name_ne: Name
    kind: ProductKind
    unit: Unit
    unit_price: Price
    member_price: Price | None
    purji_valid_days: Annotated[StrictInt, Field(ge=1, le=limits.PURJI_VALID_DAYS)]
    requires_chhapan: StrictBool
    active: StrictBool


@with_config(CHANGES_CONFIG)
class TicketTypeChanges(TypedDict, total=False):
    name_en: Name
    name_ne: Name
    kind: TicketKind
    price_adult: Price
    price_child: Price
    price_foreigner: Price
    price_saarc: Price | None
    flat_fee: Price | None
    max_party: Annotated[StrictInt, Field(ge=1, le=limits.PARTY_SIZE)]
    needs_vehicle: StrictBool
    active: StrictBool


@with_config(CHANGES_CONFIG)
class CustomerChanges(TypedDict, total=False):
    name: Name
    phone: ShortText | None
    address: LongText | None
    member_of_cfug: StrictBool
    member_no: ShortText | None
    ward: ShortText | None


@with_config(CHANGES_CONFIG)
class ChhapanChanges(TypedDict, total=False):
    mark_no: ShortText
    species: Name
    volume_cft: Quantity
    retired_at: Instant | None


FIELD_NAMES = {
    EntityType.OFFICE: OfficeChanges.__optional_keys__,
    EntityType.PRODUCT: ProductChanges.__optional_keys__,
    EntityType.TICKET_TYPE: TicketTypeChanges.__optional_keys__,
    EntityType.CUSTOMER: CustomerChanges.__optional_keys__,
    EntityType.CHHAPAN: ChhapanChanges.__optional_keys__,
}
