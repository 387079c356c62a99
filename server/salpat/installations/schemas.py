from uuid import UUID

from salpat.core.schema import ApiModel, Instant


class InstallationCreate(ApiModel):
    installation_id: UUID


class InstallationRegistration(ApiModel):
    device_short: str


class InstallationSummary(ApiModel):
    """Omits the installation id, which authorises uploads in other staff members' names."""

    device_short: str
    last_sync_at: Instant | None
    last_staff_name: str
