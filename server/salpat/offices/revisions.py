"""The per-office revision counter that orders every synced row.

A writer holds the office's row lock from allocation to commit, so revisions become visible in
order and a pull cursor never passes an uncommitted row.
"""

from uuid import UUID

from sqlalchemy import func, update
from sqlmodel import Session, col, select

from salpat.offices.models import Office

# The payload is "<office id>:<revision counter>".
REVISION_CHANNEL = "office_revision"


def lock_office(session: Session, office_id: UUID) -> Office:
    """Lock the office's row until the transaction ends, and return its current values."""
    return session.get_one(
        Office, office_id, with_for_update={"key_share": True}, populate_existing=True
    )


def allocate_revisions(session: Session, office_id: UUID, count: int) -> range:
    """Lock the office's row and return `count` new revisions. Listeners are notified on commit."""
    if count == 0:
        return range(0)
    last_revision: int = session.exec(
        update(Office)
        .where(col(Office.id) == office_id)
        .values(revision_counter=col(Office.revision_counter) + count)
        .returning(col(Office.revision_counter))
    ).scalar_one()
    session.exec(select(func.pg_notify(REVISION_CHANNEL, f"{office_id}:{last_revision}")))
    return range(last_revision - count + 1, last_revision + 1)


def allocate_revision(session: Session, office_id: UUID) -> int:
    return allocate_revisions(session, office_id, 1)[0]
