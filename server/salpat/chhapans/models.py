from datetime import datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from salpat.records.models import Entity, create_quantity_column


class ChhapanStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Chhapan(Entity, table=True):
    __tablename__ = "chhapans"
    __table_args__ = (Index("ix_chhapans_revision", "office_id", "revision"),)

    mark_no: str
    species: str
    volume_cft: Decimal = Field(sa_column=create_quantity_column())
    # The sum of its unvoided sale lines.
    sold_cft: Decimal = Field(default=Decimal(0), sa_column=create_quantity_column())
    retired_at: datetime | None

    @property
    def remaining_cft(self) -> Decimal:
        """Negative when the chhapan is oversold."""
        return self.volume_cft - self.sold_cft

    @property
    def status(self) -> ChhapanStatus:
        is_open = self.remaining_cft > 0 and self.retired_at is None
        return ChhapanStatus.OPEN if is_open else ChhapanStatus.CLOSED
