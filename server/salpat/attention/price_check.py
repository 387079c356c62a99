"""Finds unvoided bills with a price that no edit ever gave to that product or ticket type."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session, col, select

from salpat.attention.findings import Finding, replace_findings
from salpat.attention.models import RESOLVED_SEVERITY, AttentionEntry, AttentionKind
from salpat.attention.schemas import MAX_LIST_LENGTH, ChargedPrice, PriceDetails, PriceField
from salpat.bills.models import BillEntry, SaleLineEntry, TicketEntry
from salpat.bills.queries import is_voided
from salpat.edits.models import EditEntry
from salpat.records.bulk import is_any_of, load_by_ids
from salpat.records.models import EntityType

PRICED_ENTITY_TYPES = (EntityType.PRODUCT, EntityType.TICKET_TYPE)


class PriceKey(NamedTuple):
    entity_id: UUID
    field: PriceField
    price: int


def check_prices(session: Session, office_id: UUID, bill_ids: Collection[UUID]) -> None:
    if not bill_ids:
        return
    listed_prices = load_listed_prices(session, office_id)
    unlisted_prices: dict[UUID, list[ChargedPrice]] = defaultdict(list)
    for item, key in load_charged_prices(session, office_id, bill_ids):
        if key not in listed_prices:
            unlisted_prices[item.bill_id].append(
                ChargedPrice(
                    name_en=item.name_en, name_ne=item.name_ne, field=key.field, price=key.price
                )
            )
    bills = load_by_ids(session, BillEntry, office_id, unlisted_prices)
    findings = [create_finding(bill, unlisted_prices[bill.id]) for bill in bills]
    replace_findings(session, office_id, [AttentionKind.UNLISTED_PRICE], bill_ids, findings)


def get_flagged_bill_ids(session: Session, office_id: UUID) -> set[UUID]:
    query = select(AttentionEntry.subject).where(
        AttentionEntry.office_id == office_id,
        AttentionEntry.kind == AttentionKind.UNLISTED_PRICE,
        AttentionEntry.severity > RESOLVED_SEVERITY,
    )
    return {UUID(subject) for subject in session.exec(query)}


def load_listed_prices(session: Session, office_id: UUID) -> set[PriceKey]:
    """An absent flat fee is a fee of 0, whereas an absent member or SAARC price is no price."""
    edits = session.exec(
        select(EditEntry.entity_id, EditEntry.changes).where(
            EditEntry.office_id == office_id, col(EditEntry.entity_type).in_(PRICED_ENTITY_TYPES)
        )
    )
    return {
        PriceKey(entity_id, field, changes[field] or 0)
        for entity_id, changes in edits
        for field in PriceField
        if field in changes and (changes[field] is not None or field == PriceField.FLAT_FEE)
    }


def load_charged_prices(
    session: Session, office_id: UUID, bill_ids: Collection[UUID]
) -> Iterator[tuple[SaleLineEntry | TicketEntry, PriceKey]]:
    lines = select(SaleLineEntry).where(
        SaleLineEntry.office_id == office_id,
        is_any_of(col(SaleLineEntry.bill_id), bill_ids),
        ~is_voided(office_id, col(SaleLineEntry.bill_id)),
    )
    for line in session.exec(lines.order_by(col(SaleLineEntry.line_index))):
        field = PriceField.MEMBER_PRICE if line.is_member_price else PriceField.UNIT_PRICE
        yield line, PriceKey(line.product_id, field, line.unit_price)

    tickets = select(TicketEntry).where(
        TicketEntry.office_id == office_id,
        is_any_of(col(TicketEntry.bill_id), bill_ids),
        ~is_voided(office_id, col(TicketEntry.bill_id)),
    )
    for ticket in session.exec(tickets):
        for field, count, price in (
            (PriceField.PRICE_ADULT, ticket.adults, ticket.price_adult),
            (PriceField.PRICE_CHILD, ticket.children, ticket.price_child),
            (PriceField.PRICE_SAARC, ticket.saarc, ticket.price_saarc),
            (PriceField.PRICE_FOREIGNER, ticket.foreigners, ticket.price_foreigner),
            (PriceField.FLAT_FEE, 1, ticket.flat_fee),
        ):
            if count > 0:
                yield ticket, PriceKey(ticket.type_id, field, price or 0)


def create_finding(bill: BillEntry, prices: list[ChargedPrice]) -> Finding:
    details = PriceDetails(
        kind=AttentionKind.UNLISTED_PRICE,
        bill_no=bill.bill_no,
        clerk_name=bill.clerk_name,
        prices=prices[:MAX_LIST_LENGTH],
        bill_ids=[bill.id],
    )
    return Finding(str(bill.id), len(prices), bill.created_at, details)
