from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class QueuedInvitation(SQLModel, table=True):
    """An invitation mail that has not been delivered yet."""

    __tablename__ = "queued_invitations"

    staff_uid: UUID = Field(foreign_key="staff.uid", primary_key=True)
    inviter_uid: UUID = Field(foreign_key="staff.uid")
    attempt_count: int = 0
    next_attempt_at: datetime
