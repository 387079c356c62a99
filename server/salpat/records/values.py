"""Number types of pushed records. Amounts are integer paisa."""

from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, PlainSerializer, StrictInt, WithJsonSchema

from salpat.core import limits

MAX_QUANTITY = limits.QUANTITY_THOUSANDTHS // 1000
MAX_COUNT = 2**31 - 1
THOUSANDTH = Decimal("0.001")


def normalize_quantity(quantity: Decimal) -> Decimal:
    """Pydantic's `decimal_places` admits values such as 1e-999999999, which overflow NUMERIC."""
    normalized_quantity = quantity.quantize(THOUSANDTH)
    if normalized_quantity != quantity:
        raise ValueError("quantity must have at most 3 decimal places")
    return normalized_quantity


Price = Annotated[StrictInt, Field(ge=0, le=limits.UNIT_PRICE_PAISA)]
Amount = Annotated[StrictInt, Field(ge=0, le=limits.CASH_PAISA)]
Count = Annotated[StrictInt, Field(ge=0, le=MAX_COUNT)]
PersonCount = Annotated[StrictInt, Field(ge=0, le=limits.PARTY_SIZE)]

DecimalNumber = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
Quantity = Annotated[
    Decimal,
    Field(gt=0, le=MAX_QUANTITY),
    AfterValidator(normalize_quantity),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "maximum": MAX_QUANTITY}),
]
