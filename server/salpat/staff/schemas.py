from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, StrictBool, StringConstraints

from salpat.core import limits
from salpat.core.schema import ApiModel, Instant, validate_text
from salpat.staff.models import Role, StaffStatus

# One bare address, with no character that has a meaning in a mail header. It is also the staff
# member's name until the first sign-in, hence the length.
EmailAddress = Annotated[
    str,
    StringConstraints(
        to_lower=True,
        max_length=limits.NAME_LENGTH,
        pattern=r"^[A-Za-z0-9_+'-]+(\.[A-Za-z0-9_+'-]+)*@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$",
    ),
    BeforeValidator(validate_text),
]


class StaffMember(ApiModel):
    """What every phone of the office knows about a staff member."""

    uid: UUID
    name: str
    role: Role
    active: bool
    revision: int


class StaffDetail(ApiModel):
    uid: UUID
    email: str
    name: str
    role: Role
    status: StaffStatus
    last_sync_at: Instant | None


class StaffInvitation(ApiModel):
    email: EmailAddress
    role: Role


class StaffUpdate(ApiModel):
    role: Role | None = None
    active: StrictBool | None = None
