from datetime import datetime
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from salpat.installations.models import Installation, InstallationSignIn
from salpat.installations.schemas import (
    InstallationCreate,
    InstallationRegistration,
    InstallationSummary,
)
from salpat.offices.models import Office
from salpat.offices.revisions import lock_office
from salpat.staff.models import Staff


def create_registration(
    session: Session, staff: Staff, fields: InstallationCreate, now: datetime
) -> InstallationRegistration:
    installation = register_installation(
        session, staff, fields.installation_id, now, fields.previous_device_short
    )
    epoch = session.get_one(Office, staff.office_id).sync_epoch
    return InstallationRegistration(device_short=installation.device_short, epoch=epoch)


def register_installation(
    session: Session,
    staff: Staff,
    installation_id: UUID,
    now: datetime,
    previous_device_short: str | None = None,
) -> Installation:
    """Record that `staff` signed in on the installation, numbering it on its first sign-in."""
    office = lock_office(session, staff.office_id)
    installation = session.get(Installation, (staff.office_id, installation_id)) or Installation(
        office_id=staff.office_id,
        id=installation_id,
        device_number=select_device_number(session, office, previous_device_short),
        last_staff_uid=staff.uid,
        created_at=now,
    )
    installation.last_staff_uid = staff.uid
    session.add(installation)
    session.flush()
    session.exec(
        insert(InstallationSignIn)
        .values(
            office_id=staff.office_id,
            installation_id=installation_id,
            staff_uid=staff.uid,
            created_at=now,
        )
        .on_conflict_do_nothing()
    )
    session.commit()
    return installation


def select_device_number(session: Session, office: Office, previous_short: str | None) -> int:
    """An installation that a restore erased keeps its number, if that is reserved and free."""
    number = int(previous_short.removeprefix("D")) if previous_short else 0
    if 0 < number <= office.reserved_device_number:
        query = select(Installation.id).where(
            Installation.office_id == office.id, Installation.device_number == number
        )
        if session.exec(query).first() is None:
            return number
    return get_next_device_number(session, office)


def get_next_device_number(session: Session, office: Office) -> int:
    last_number = session.exec(
        select(func.max(Installation.device_number)).where(Installation.office_id == office.id)
    ).one()
    return max(last_number or 0, office.reserved_device_number) + 1


def list_installations(session: Session, office_id: UUID) -> list[InstallationSummary]:
    rows = session.exec(
        select(Installation, Staff.name)
        .join(Staff, col(Staff.uid) == Installation.last_staff_uid)
        .where(Installation.office_id == office_id)
        .order_by(col(Installation.device_number))
    )
    return [
        InstallationSummary(
            device_short=installation.device_short,
            last_sync_at=installation.last_sync_at,
            last_staff_uid=installation.last_staff_uid,
            last_staff_name=staff_name,
        )
        for installation, staff_name in rows
    ]


def get_signed_in_staff_uids(session: Session, office_id: UUID, installation_id: UUID) -> set[UUID]:
    return set(
        session.exec(
            select(InstallationSignIn.staff_uid).where(
                InstallationSignIn.office_id == office_id,
                InstallationSignIn.installation_id == installation_id,
            )
        )
    )


def record_sync(session: Session, staff: Staff, installation_id: UUID, now: datetime) -> None:
    """Store the last sync time of `staff` and the installation, and commit."""
    session.exec(update(Staff).where(col(Staff.uid) == staff.uid).values(last_sync_at=now))
    session.exec(
        update(Installation)
        .where(
            col(Installation.office_id) == staff.office_id, col(Installation.id) == installation_id
        )
        .values(last_sync_at=now, last_staff_uid=staff.uid)
    )
    session.commit()
