"""Creates the example office, with a week of records written through the push service."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel import Session

from dev.example_week import ExampleWeek
from dev.fake_clock import FakeClock
from dev.id_tokens import get_dev_subject
from dev.records import RecordFactory, serialize_record
from salpat.core.clock import Clock
from salpat.installations.service import record_sync, register_installation
from salpat.offices.models import Office
from salpat.offices.revisions import allocate_revision
from salpat.staff.models import Role, Staff
from salpat.sync.push import push_batch
from salpat.sync.schemas import PushStatus


def seed_example_office(session: Session, now: datetime) -> Office:
    office = Office(
        name="Baghmara Community Forest",
        code="BAGH",
        address="Ratnanagar, Chitwan",
        created_at=now - timedelta(days=30),
    )
    session.add(office)
    session.flush()

    clock = FakeClock(now)
    admin = add_staff(session, office, clock, "admin@example.com", "Kamala Gurung", Role.ADMIN)
    clerks = [
        add_staff(session, office, clock, "clerk1@example.com", "Bishnu Mahato", Role.CLERK),
        add_staff(session, office, clock, "clerk2@example.com", "Sunita Tamang", Role.CLERK),
    ]
    guard = add_staff(session, office, clock, "guard@example.com", "Hari Thapa", Role.GUARD)
    records = ExampleWeek(clock, admin, clerks, guard).generate_records()

    for author in (admin, *clerks, guard):
        staff, installation_id = author.staff, author.installation_id
        batch = [serialize_record(row) for row in records if row.get_author_uid() == staff.uid]
        response = push_batch(session, staff, installation_id, batch, now)
        reasons = {row.reason for row in response.results if row.status != PushStatus.ACCEPTED}
        if reasons:
            raise RuntimeError(f"Records of {staff.email} were not accepted: {reasons}")
        record_sync(session, staff, installation_id, now)
    return office


def add_staff(
    session: Session, office: Office, clock: Clock, email: str, name: str, role: Role
) -> RecordFactory:
    """Add a staff member who has signed in on an installation of their own."""
    staff = Staff(
        office_id=office.id,
        email=email,
        google_subject=get_dev_subject(email),
        name=name,
        role=role,
        revision=allocate_revision(session, office.id),
        created_at=office.created_at,
    )
    session.add(staff)
    session.flush()
    installation = register_installation(session, staff, uuid4(), office.created_at)
    return RecordFactory(office, staff, installation.id, installation.device_short, clock)
