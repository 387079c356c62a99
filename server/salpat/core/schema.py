"""The base model and field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from salpat.core import limits
from salpat.core.text import UNSTORABLE_CHARACTERS, normalize_text

# Wide enough for any wrong phone clock, and narrow enough that date arithmetic never overflows.
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    """A body with snake_case attributes and camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def validate_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if UNSTORABLE_CHARACTERS.search(value):
        raise ValueError("text must not contain NUL or lone surrogates")
    return normalize_text(value)


def normalize_instant(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant < MAX_INSTANT:
        raise ValueError(f"year must be from {MIN_INSTANT.year} to {MAX_INSTANT.year - 1}")
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Format `instant` as JavaScript's toISOString() does; the app compares instants as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=limits.NAME_LENGTH),
    BeforeValidator(validate_text),
]
LongText = Annotated[
    str,
    StringConstraints(min_length=1, max_length=limits.LONG_TEXT_LENGTH),
    BeforeValidator(validate_text),
]
ShortText = Annotated[
    str,
    StringConstraints(min_length=1, max_length=limits.SHORT_TEXT_LENGTH),
    BeforeValidator(validate_text),
]
