from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from salpat.bills.models import BillEntry, BillItem


@dataclass(frozen=True)
class ReportScope:
    """The bills that a report covers. A `clerk_uid` of None means every clerk's."""

    office_id: UUID
    start_date: date
    end_date: date
    clerk_uid: UUID | None = None

    def create_conditions(self, model: type[BillEntry | BillItem]) -> list[ColumnElement[bool]]:
        conditions: list[ColumnElement[bool]] = [
            col(model.office_id) == self.office_id,
            col(model.business_date).between(self.start_date, self.end_date),
        ]
        if self.clerk_uid is not None:
            conditions.append(col(model.clerk_uid) == self.clerk_uid)
        return conditions
