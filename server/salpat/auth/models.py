from datetime import datetime

from sqlmodel import Field, SQLModel


class UsedNonce(SQLModel, table=True):
    __tablename__ = "used_nonces"

    nonce: str = Field(primary_key=True)
    expires_at: datetime
