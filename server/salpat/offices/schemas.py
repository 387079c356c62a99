from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from salpat.core.schema import ApiModel, Instant, Name

OfficeCode = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{4,8}$")]


class OfficeCreate(ApiModel):
    name: Name
    code: OfficeCode


class OfficeRow(ApiModel):
    id: UUID
    revision: int
    created_at: Instant
    name: str
    address: str | None
    phone: str | None
    pan: str | None
    code: str
    currency: Literal["NPR"]
    logo_version: str | None
