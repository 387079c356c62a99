"""Finds unvoided bills with a price that no edit ever gave to that product or ticket type."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select as select_columns
from sqlmodel import Session, col, select

from salpat.attention.findings import Finding, replace_findings
from salpat.attention.models import RESOLVED_SEVERITY, AttentionEntry, AttentionKind
from salpat.attention.schemas import MAX_LIST_LENGTH, ChargedPrice, PriceDetails, PriceField
from salpat.bills.models import BillEntry, SaleLineEntry, TicketEntry
from salpat.bills.queries import is_voided
from salpat.bills.schemas import Sale, Ticket
from salpat.edits.models import EditEntry
from salpat.records.bulk import is_any_of, load_by_ids
from salpat.records.models import EntityType

PRICED_ENTITY_TYPES = (EntityType.PRODUCT, EntityType.TICKET_TYPE)


class PriceKey(NamedTuple):
    entity_id: UUID
    field: PriceField
    price: int


class Charge(NamedTuple):
    bill_id: UUID
    name_en: str
    name_ne: str
    key: PriceKey


def check_prices(session: Session, office_id: UUID, bill_ids: Collection[UUID]) -> None:
    if not bill_ids:
        return
    listed_prices = load_listed_prices(session, office_id)
    unlisted_prices: dict[UUID, list[ChargedPrice]] = defaultdict(list)
    for bill_id, name_en, name_ne, key in load_charges(session, office_id, bill_ids):
        if key not in listed_prices:
            unlisted_prices[bill_id].append(
                ChargedPrice(name_en=name_en, name_ne=name_ne, field=key.field, price=key.price)
            )
    bills = load_by_ids(session, BillEntry, office_id, unlisted_prices)
    findings = [create_finding(bill, unlisted_prices[bill.id]) for bill in bills]
    replace_findings(session, office_id, [AttentionKind.UNLISTED_PRICE], bill_ids, findings)


def select_unlisted_bill_ids(
    session: Session, office_id: UUID, new_bills: Collection[Sale | Ticket]
) -> set[UUID]:
    """Return the bills worth checking. Almost none is, so a push need not read its rows back."""
    if not new_bills:
        return set()
    listed_prices = load_listed_prices(session, office_id)
    return {
        bill.id for bill in new_bills if not listed_prices.issuperset(get_bill_price_keys(bill))
    }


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


def load_charges(session: Session, office_id: UUID, bill_ids: Collection[UUID]) -> Iterator[Charge]:
    # Columns only: model instances of a full push's lines take a fifth of its time to build.
    lines = select_columns(
        col(SaleLineEntry.bill_id),
        col(SaleLineEntry.name_en),
        col(SaleLineEntry.name_ne),
        col(SaleLineEntry.product_id),
        col(SaleLineEntry.is_member_price),
        col(SaleLineEntry.unit_price),
    ).where(
        col(SaleLineEntry.office_id) == office_id,
        is_any_of(col(SaleLineEntry.bill_id), bill_ids),
        ~is_voided(office_id, col(SaleLineEntry.bill_id)),
    )
    line_rows = session.connection().execute(lines.order_by(col(SaleLineEntry.line_index))).all()
    for bill_id, name_en, name_ne, product_id, is_member_price, unit_price in line_rows:
        key = get_line_price_key(product_id, is_member_price, unit_price)
        yield Charge(bill_id, name_en, name_ne, key)

    tickets = select(TicketEntry).where(
        TicketEntry.office_id == office_id,
        is_any_of(col(TicketEntry.bill_id), bill_ids),
        ~is_voided(office_id, col(TicketEntry.bill_id)),
    )
    for ticket in session.exec(tickets):
        for key in get_ticket_price_keys(ticket):
            yield Charge(ticket.bill_id, ticket.name_en, ticket.name_ne, key)


def get_line_price_key(product_id: UUID, is_member_price: bool, unit_price: int) -> PriceKey:
    field = PriceField.MEMBER_PRICE if is_member_price else PriceField.UNIT_PRICE
    return PriceKey(product_id, field, unit_price)


def get_ticket_price_keys(ticket: Ticket | TicketEntry) -> list[PriceKey]:
    bands = (
        (PriceField.PRICE_ADULT, ticket.adults, ticket.price_adult),
        (PriceField.PRICE_CHILD, ticket.children, ticket.price_child),
        (PriceField.PRICE_SAARC, ticket.saarc, ticket.price_saarc),
        (PriceField.PRICE_FOREIGNER, ticket.foreigners, ticket.price_foreigner),
        (PriceField.FLAT_FEE, 1, ticket.flat_fee),
    )
    return [PriceKey(ticket.type_id, field, price or 0) for field, count, price in bands if count]


def get_bill_price_keys(bill: Sale | Ticket) -> list[PriceKey]:
    if isinstance(bill, Ticket):
        return get_ticket_price_keys(bill)
    return [
        get_line_price_key(line.product_id, line.is_member_price, line.unit_price)
        for line in bill.lines
    ]


def create_finding(bill: BillEntry, prices: list[ChargedPrice]) -> Finding:
    details = PriceDetails(
        kind=AttentionKind.UNLISTED_PRICE,
        bill_no=bill.bill_no,
        clerk_name=bill.clerk_name,
        prices=prices[:MAX_LIST_LENGTH],
        bill_ids=[bill.id],
    )
    return Finding(str(bill.id), len(prices), bill.created_at, details)
