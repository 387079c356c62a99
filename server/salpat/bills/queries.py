from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, select

from salpat.bills.models import SaleLineEntry, VoidEntry
from salpat.records.bulk import is_any_of


def is_voided(office_id: UUID, bill_id: Mapped[UUID]) -> ColumnElement[bool]:
    """Return a condition that holds when the bill in column `bill_id` has at least one void."""
    return exists().where(col(VoidEntry.office_id) == office_id, col(VoidEntry.bill_id) == bill_id)


def get_sale_chhapan_ids(
    session: Session, office_id: UUID, bill_ids: Collection[UUID]
) -> set[UUID]:
    if not bill_ids:
        return set()
    query = select(SaleLineEntry.chhapan_id).where(
        SaleLineEntry.office_id == office_id, is_any_of(col(SaleLineEntry.bill_id), bill_ids)
    )
    return {chhapan_id for chhapan_id in session.exec(query) if chhapan_id is not None}
