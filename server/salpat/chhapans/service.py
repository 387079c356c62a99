from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func
from sqlmodel import Session, col, select

from salpat.bills.models import SaleLineEntry
from salpat.bills.queries import is_voided
from salpat.chhapans.models import Chhapan
from salpat.offices.revisions import allocate_revisions
from salpat.records.bulk import is_any_of, load_by_ids


def update_sold_volumes(session: Session, office_id: UUID, chhapan_ids: Collection[UUID]) -> None:
    """Sum the unvoided lines afresh, so that the arrival order of sales and voids is irrelevant.

    Call it after storing them: a phone takes a chhapan row to include exactly the sales and voids
    with lower revisions.
    """
    if not chhapan_ids:
        return
    query = (
        select(SaleLineEntry.chhapan_id, func.sum(SaleLineEntry.qty))
        .where(
            SaleLineEntry.office_id == office_id,
            is_any_of(col(SaleLineEntry.chhapan_id), chhapan_ids),
            ~is_voided(office_id, col(SaleLineEntry.bill_id)),
        )
        .group_by(col(SaleLineEntry.chhapan_id))
    )
    sold_volumes = dict(session.exec(query).all())
    chhapans = load_by_ids(session, Chhapan, office_id, chhapan_ids)
    revisions = allocate_revisions(session, office_id, len(chhapans))
    for chhapan, revision in zip(chhapans, revisions, strict=True):
        chhapan.sold_cft = sold_volumes.get(chhapan.id, Decimal(0))
        chhapan.revision = revision
