import secrets
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


def generate_office_secret() -> str:
    return secrets.token_urlsafe(32)


def generate_sync_epoch() -> str:
    return secrets.token_hex(8)


class Office(SQLModel, table=True):
    __tablename__ = "offices"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    code: str = Field(unique=True)
    name: str
    address: str | None = None
    phone: str | None = None
    pan: str | None = None
    logo_version: str | None = None
    # The HMAC key of the office's QR codes.
    secret: str = Field(default_factory=generate_office_secret, repr=False)
    # Changes only after a database restore, which invalidates every pull cursor.
    sync_epoch: str = Field(default_factory=generate_sync_epoch)
    restored_at: datetime | None = None
    # Installations that a restore erased may hold device numbers up to this one.
    reserved_device_number: int = 0
    # The highest revision allocated to any row of this office.
    revision_counter: int = Field(default=1, sa_type=BigInteger)
    # The revision of this row's own profile fields.
    revision: int = Field(default=1, sa_type=BigInteger)
    created_at: datetime

    @property
    def currency(self) -> str:
        return "NPR"
