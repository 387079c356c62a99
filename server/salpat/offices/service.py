from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from salpat.auth.identity import Identity
from salpat.core.errors import ConflictError, ErrorCode
from salpat.core.rate_limits import enforce_rate_limit
from salpat.core.settings import Settings
from salpat.offices.models import Office
from salpat.offices.revisions import allocate_revision
from salpat.offices.schemas import OfficeCreate
from salpat.staff.models import Role, Staff


def create_office(
    session: Session, settings: Settings, identity: Identity, fields: OfficeCreate, now: datetime
) -> UUID:
    """Create an office with `identity` as its admin, and return its id.

    A repeat by that admin returns the same office, so a retry after a lost response succeeds.
    """
    key = f"office-creation:{identity.subject}"
    enforce_rate_limit(session, key, settings.office_creations_per_hour, timedelta(hours=1), now)
    office = Office(name=fields.name, code=fields.code, created_at=now)
    inserted_row = session.exec(
        insert(Office)
        .values(office.model_dump())
        .on_conflict_do_nothing(index_elements=["code"])
        .returning(col(Office.id))
    ).first()
    if inserted_row is None:
        return get_own_office_id(session, identity, fields)
    session.add(
        Staff(
            office_id=office.id,
            email=identity.email,
            google_subject=identity.subject,
            name=identity.name,
            role=Role.ADMIN,
            revision=allocate_revision(session, office.id),
            created_at=now,
        )
    )
    session.commit()
    return office.id


def get_own_office_id(session: Session, identity: Identity, fields: OfficeCreate) -> UUID:
    office_id = session.exec(
        select(Office.id)
        .join(Staff)
        .where(Office.code == fields.code, Office.name == fields.name)
        .where(Staff.google_subject == identity.subject, Staff.role == Role.ADMIN, Staff.active)
    ).first()
    if office_id is None:
        raise ConflictError(ErrorCode.OFFICE_CODE_TAKEN, f"The code {fields.code} is taken.")
    return office_id
