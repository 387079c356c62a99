"""Finds chhapans whose unvoided sales exceed their volume."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, select

from salpat.attention.findings import Finding, replace_findings
from salpat.attention.models import AttentionKind
from salpat.attention.schemas import MAX_LIST_LENGTH, OversoldDetails
from salpat.bills.models import BillEntry, SaleLineEntry
from salpat.bills.queries import is_voided
from salpat.chhapans.models import Chhapan
from salpat.records.bulk import load_by_ids
from salpat.records.values import THOUSANDTH


def check_chhapans(session: Session, office_id: UUID, chhapan_ids: Collection[UUID]) -> None:
    if not chhapan_ids:
        return
    chhapans = load_by_ids(session, Chhapan, office_id, chhapan_ids)
    findings = [create_finding(session, row) for row in chhapans if row.remaining_cft < 0]
    replace_findings(session, office_id, [AttentionKind.OVERSOLD_CHHAPAN], chhapan_ids, findings)


def create_finding(session: Session, chhapan: Chhapan) -> Finding:
    drawing_bill_ids = select(SaleLineEntry.bill_id).where(
        SaleLineEntry.office_id == chhapan.office_id, SaleLineEntry.chhapan_id == chhapan.id
    )
    latest_sales = session.exec(
        select(BillEntry)
        .where(
            BillEntry.office_id == chhapan.office_id,
            col(BillEntry.id).in_(drawing_bill_ids),
            ~is_voided(chhapan.office_id, col(BillEntry.id)),
        )
        .order_by(col(BillEntry.created_at).desc(), col(BillEntry.id))
        .limit(MAX_LIST_LENGTH)
    ).all()
    return Finding(
        subject=str(chhapan.id),
        severity=int(-chhapan.remaining_cft / THOUSANDTH),
        occurred_at=latest_sales[0].created_at,
        details=OversoldDetails(
            kind=AttentionKind.OVERSOLD_CHHAPAN,
            chhapan_id=chhapan.id,
            mark_no=chhapan.mark_no,
            species=chhapan.species,
            volume_cft=chhapan.volume_cft,
            sold_cft=chhapan.sold_cft,
            bill_ids=[sale.id for sale in latest_sales],
        ),
    )
