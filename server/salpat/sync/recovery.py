"""Run after a database restore, with the server stopped: `python -m salpat.sync.recovery`."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from salpat.core.clock import get_system_time
from salpat.core.database import create_database_engine, open_session
from salpat.core.schema import MIN_INSTANT
from salpat.core.settings import DatabaseSettings
from salpat.edits.service import ENTITY_MODELS
from salpat.installations.service import get_next_device_number
from salpat.offices.models import Office, generate_sync_epoch
from salpat.records.models import Entity
from salpat.staff.models import Staff

# More than the installations that one office can plausibly add between a backup and its restore.
RESERVED_DEVICE_COUNT = 50


def start_recovery(session: Session, now: datetime) -> int:
    """Give every office a new epoch, so that its phones resend. Return the number of offices."""
    offices = session.exec(select(Office).with_for_update()).all()
    for office in offices:
        start_office_recovery(session, office, now)
    session.commit()
    return len(offices)


def start_office_recovery(session: Session, office: Office, now: datetime) -> None:
    office.sync_epoch = generate_sync_epoch()
    office.restored_at = now
    last_device_number = get_next_device_number(session, office) - 1
    office.reserved_device_number = last_device_number + RESERVED_DEVICE_COUNT
    # Phones hold revisions that the backup lacks. No office issues one per microsecond, so
    # this value exceeds them all, also when the same backup is restored twice.
    microseconds = (now - MIN_INSTANT) // timedelta(microseconds=1)
    office.revision_counter = office.revision = max(office.revision_counter + 1, microseconds)
    reassign_revisions(session, office, Staff)
    for model in ENTITY_MODELS.values():
        reassign_revisions(session, office, model)


def reassign_revisions(session: Session, office: Office, model: type[Entity] | type[Staff]) -> None:
    """Give the office's rows new revisions, so that they replace the rows that phones hold."""
    query = select(model).where(model.office_id == office.id).order_by(col(model.revision))
    for row in session.scalars(query).all():
        office.revision_counter += 1
        row.sqlmodel_update({"revision": office.revision_counter})


def run_recovery(now: datetime) -> None:
    with open_session(create_database_engine(DatabaseSettings())) as session:
        office_count = start_recovery(session, now)
    print(f"Started recovery for {office_count} offices. Take a new backup, then start the server.")


if __name__ == "__main__":
    run_recovery(get_system_time())
