"""Reads the rows that changed after a revision, already serialized, filtered by role."""

from collections.abc import Iterator
from datetime import date
from typing import NamedTuple

from sqlalchemy import ColumnElement, Text, and_, any_, case, cast, func, or_
from sqlmodel import Session, col, select

from salpat.catalog.models import Product, TicketType
from salpat.catalog.schemas import ProductRow, TicketTypeRow
from salpat.chhapans.models import Chhapan
from salpat.chhapans.schemas import ChhapanRow
from salpat.core.schema import ApiModel
from salpat.customers.queries import read_customer_rows
from salpat.offices.models import Office
from salpat.offices.schemas import OfficeRow
from salpat.records.models import Document, Entity, RecordType, StoredRecord
from salpat.staff.models import Role, Staff
from salpat.staff.schemas import StaffMember
from salpat.sync.schemas import MAX_PAGE_SIZE

# Up to this many revisions behind, reading them all is cheaper than reading the pull window.
MAX_REVISION_SCAN = 10 * MAX_PAGE_SIZE

EntitySource = tuple[str, type[Entity] | type[Staff], type[ApiModel]]

GUARD_ENTITY_SOURCES: list[EntitySource] = [("staff", Staff, StaffMember)]
ENTITY_SOURCES: list[EntitySource] = [
    *GUARD_ENTITY_SOURCES,
    ("products", Product, ProductRow),
    ("ticketTypes", TicketType, TicketTypeRow),
    ("chhapans", Chhapan, ChhapanRow),
]

GUARD_RECORD_TABLES = {
    RecordType.SALE: "passes",
    RecordType.TICKET: "passes",
    RecordType.SCAN: "scans",
    RecordType.VOID: "voids",
}
RECORD_TABLES = GUARD_RECORD_TABLES | {
    RecordType.SALE: "sales",
    RecordType.TICKET: "tickets",
    RecordType.CLOSING: "closings",
}


class Change(NamedTuple):
    revision: int
    # A key of `PullRows`.
    table: str
    row_json: str


def read_changes(
    session: Session, office: Office, staff: Staff, since: int, first_date: date, limit: int
) -> list[Change]:
    """Return the first `limit` changes after revision `since`, in revision order."""
    if since == office.revision_counter:
        return []
    changes = read_record_changes(session, office, staff, since, first_date, limit)
    until = changes[-1].revision if len(changes) == limit else office.revision_counter
    revisions = range(since + 1, until + 1)
    # A revision belongs to one row, so records that fill the range leave none for entities.
    if len(changes) < len(revisions):
        changes += read_entity_changes(session, office, staff.role, revisions, limit)
    return sorted(changes)[:limit]


def read_entity_changes(
    session: Session, office: Office, role: Role, revisions: range, limit: int
) -> Iterator[Change]:
    if office.revision in revisions:
        yield Change(office.revision, "offices", OfficeRow.model_validate(office).model_dump_json())
    for table, model, schema in GUARD_ENTITY_SOURCES if role == Role.GUARD else ENTITY_SOURCES:
        revision = col(model.revision)
        query = (
            select(revision, model)
            .where(model.office_id == office.id, revision.between(revisions.start, revisions[-1]))
            .order_by(revision)
            .limit(limit)
        )
        for row_revision, entity in session.exec(query):
            yield Change(row_revision, table, schema.model_validate(entity).model_dump_json())
    if role != Role.GUARD:
        for row_revision, row_json in read_customer_rows(session, office.id, revisions, limit):
            yield Change(row_revision, "customers", row_json)


def read_record_changes(
    session: Session, office: Office, staff: Staff, since: int, first_date: date, limit: int
) -> list[Change]:
    revision = col(StoredRecord.revision)
    is_in_office = col(StoredRecord.office_id) == office.id
    is_pulled = and_(col(StoredRecord.retention_date) >= first_date, is_visible_to(staff))

    if office.revision_counter - since <= MAX_REVISION_SCAN:
        is_in_page = and_(revision > since, is_pulled)
    else:
        # MATERIALIZED makes the planner start from the retention index, which skips old rows.
        window = select(revision).where(is_in_office, is_pulled).cte().prefix_with("MATERIALIZED")
        page = select(window.c.revision).where(window.c.revision > since)
        page = page.order_by(window.c.revision).limit(limit)
        is_in_page = revision == any_(func.array(page.scalar_subquery()))

    is_guard = staff.role == Role.GUARD
    tables = GUARD_RECORD_TABLES if is_guard else RECORD_TABLES
    document = get_guard_document() if is_guard else col(StoredRecord.document)
    query = (
        select(revision, col(StoredRecord.type), cast(document, Text))
        .where(is_in_office, is_in_page)
        .order_by(revision)
        .limit(limit)
    )
    return [
        Change(row_revision, tables[record_type], row_json)
        for row_revision, record_type, row_json in session.connection().execute(query).all()
    ]


def is_visible_to(staff: Staff) -> ColumnElement[bool]:
    record_type = col(StoredRecord.type)
    match staff.role:
        case Role.ADMIN:
            return record_type.in_(RECORD_TABLES)
        case Role.CLERK:
            is_own = col(StoredRecord.author_uid) == staff.uid
            return and_(
                record_type.in_(RECORD_TABLES), or_(record_type != RecordType.CLOSING, is_own)
            )
        case Role.GUARD:
            return get_guard_document().is_not(None)


def get_guard_document() -> ColumnElement[Document]:
    """Return a scan or void itself, a bill's pass, and NULL for any other record."""
    is_scan_or_void = col(StoredRecord.type).in_([RecordType.SCAN, RecordType.VOID])
    return case((is_scan_or_void, StoredRecord.document), else_=StoredRecord.pass_document)
