from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint
from sqlmodel import Field, SQLModel


class Installation(SQLModel, table=True):
    """One installation of the app, as one office knows it."""

    __tablename__ = "installations"
    __table_args__ = (UniqueConstraint("office_id", "device_number"),)

    office_id: UUID = Field(foreign_key="offices.id", primary_key=True)
    id: UUID = Field(primary_key=True)
    device_number: int
    last_staff_uid: UUID = Field(foreign_key="staff.uid")
    last_sync_at: datetime | None = None
    created_at: datetime

    @property
    def device_short(self) -> str:
        """The device part of a bill number."""
        return f"D{self.device_number:02d}"


class InstallationSignIn(SQLModel, table=True):
    """A sign-in, after which the installation may upload that staff member's records."""

    __tablename__ = "installation_sign_ins"
    __table_args__ = (
        ForeignKeyConstraint(
            ["office_id", "installation_id"], ["installations.office_id", "installations.id"]
        ),
    )

    office_id: UUID = Field(primary_key=True)
    installation_id: UUID = Field(primary_key=True)
    staff_uid: UUID = Field(foreign_key="staff.uid", primary_key=True)
    created_at: datetime
