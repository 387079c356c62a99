from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class QueuedInvitation(SQLModel, table=True):
    """An invitation mail that has not been delivered yet."""

    __tablename__ = "queued_invitations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    staff_uid: UUID = Field(foreign_key="staff.uid")
    inviter_uid: UUID = Field(foreign_key="staff.uid")
    attempt_count: int = 0
    next_attempt_at: datetime
