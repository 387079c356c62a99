"""Builds one page of a pull from a single snapshot of the office."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from pydantic.alias_generators import to_camel
from sqlmodel import Session

from salpat.calendar.table import CALENDAR_TABLE
from salpat.core.business_date import get_business_date
from salpat.core.database import begin_snapshot
from salpat.offices.models import Office
from salpat.staff.models import Staff
from salpat.sync.changes import Change, read_changes
from salpat.sync.cursor import format_cursor, parse_cursor
from salpat.sync.schemas import PullMetadata, PullQuery, PullRows

PULL_WINDOW = timedelta(days=7)


def pull_page(
    session: Session, staff: Staff, query: PullQuery, renewed_token: str | None, now: datetime
) -> bytes:
    """Return a `PullResponse` as JSON. `session` must have no open transaction."""
    begin_snapshot(session)
    office = session.get_one(Office, staff.office_id)
    since = parse_cursor(office, staff, query.since)
    first_date = get_business_date(now) - PULL_WINDOW
    changes = read_changes(session, office, staff, since or 0, first_date, query.limit + 1)
    session.commit()

    page = changes[: query.limit]
    has_more = len(changes) > query.limit
    last_revision = page[-1].revision if has_more else office.revision_counter
    metadata = PullMetadata(
        cursor=format_cursor(office, staff, last_revision),
        has_more=has_more,
        is_restart=since is None,
        epoch=office.sync_epoch,
        server_time=now,
        role=staff.role,
        renewed_token=renewed_token,
        calendar_version=CALENDAR_TABLE.version,
    )
    return serialize_page(metadata, page)


def serialize_page(metadata: PullMetadata, changes: Iterable[Change]) -> bytes:
    """Concatenate the rows' JSON, which is several times faster than parsing it into models."""
    tables: dict[str, list[bytes]] = {to_camel(name): [] for name in PullRows.model_fields}
    for change in changes:
        tables[change.table].append(change.row_json.encode())
    rows_json = b",".join(
        b'"%b":[%b]' % (table.encode(), b",".join(rows)) for table, rows in tables.items()
    )
    return b'%b,"rows":{%b}}' % (metadata.model_dump_json().encode().removesuffix(b"}"), rows_json)
