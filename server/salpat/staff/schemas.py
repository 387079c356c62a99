from uuid import UUID

from salpat.core.schema import ApiModel
from salpat.staff.models import Role


class StaffMember(ApiModel):
    """What every phone of the office knows about a staff member."""

    uid: UUID
    name: str
    role: Role
    active: bool
    revision: int
