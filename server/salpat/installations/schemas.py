from typing import Annotated
from uuid import UUID

from pydantic import Field

from salpat.core.schema import ApiModel, Instant


class InstallationCreate(ApiModel):
    installation_id: UUID
    previous_device_short: Annotated[
        str | None,
        Field(pattern="^D[0-9]{2,6}$", description="Kept if a restore erased the installation."),
    ] = None


class InstallationRegistration(ApiModel):
    device_short: str
    epoch: str


class InstallationSummary(ApiModel):
    """Omits the installation id, which authorises uploads in other staff members' names."""

    device_short: str
    last_sync_at: Instant | None
    last_staff_uid: UUID
    last_staff_name: str
