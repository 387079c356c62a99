from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, UniqueConstraint
from sqlmodel import Field, SQLModel

from salpat.core.database import create_enum_type


class Role(StrEnum):
    CLERK = "clerk"
    GUARD = "guard"
    ADMIN = "admin"


class StaffStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class Staff(SQLModel, table=True):
    """One person's membership of one office."""

    __tablename__ = "staff"
    __table_args__ = (
        UniqueConstraint("office_id", "email"),
        UniqueConstraint("google_subject", "office_id"),
    )

    uid: UUID = Field(default_factory=uuid4, primary_key=True)
    office_id: UUID = Field(foreign_key="offices.id")
    # Lower case.
    email: str = Field(index=True)
    # Google's `sub` claim; None until the invited person first signs in to this office.
    google_subject: str | None = None
    name: str
    role: Role = Field(sa_column=Column(create_enum_type(Role), nullable=False))
    active: bool = True
    revision: int = Field(sa_type=BigInteger)
    last_sync_at: datetime | None = None
    created_at: datetime

    @property
    def status(self) -> StaffStatus:
        if not self.active:
            return StaffStatus.DEACTIVATED
        return StaffStatus.INVITED if self.google_subject is None else StaffStatus.ACTIVE
