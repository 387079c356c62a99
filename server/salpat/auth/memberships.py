"""Which offices a Google account may sign in to."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import Session, and_, col, or_, select

from salpat.auth.identity import Identity
from salpat.auth.schemas import Membership
from salpat.core.errors import NotFoundError
from salpat.offices.models import Office
from salpat.offices.revisions import allocate_revision, lock_office
from salpat.staff.models import Staff


def build_membership_filter(identity: Identity) -> ColumnElement[bool]:
    """Match active staff rows bound to the account, and open invitations to its address.

    An account that changed its address can have both in one office; the bound row wins.
    """
    bound_staff = aliased(Staff)
    bound_office_ids = select(bound_staff.office_id).where(
        bound_staff.google_subject == identity.subject
    )
    is_invitation = and_(
        col(Staff.google_subject).is_(None),
        Staff.email == identity.email,
        col(Staff.office_id).not_in(bound_office_ids),
    )
    return and_(col(Staff.active), or_(Staff.google_subject == identity.subject, is_invitation))


def list_memberships(session: Session, identity: Identity) -> list[Membership]:
    rows = session.exec(
        select(Office, Staff)
        .join(Staff)
        .where(build_membership_filter(identity))
        .order_by(Office.name, Office.code)
    )
    return [
        Membership(
            office_id=office.id, office_name=office.name, office_code=office.code, role=staff.role
        )
        for office, staff in rows
    ]


def bind_membership(session: Session, identity: Identity, office_id: UUID) -> Staff:
    """Bind the account's staff row in the office to its subject and current name."""
    query = select(Staff).where(Staff.office_id == office_id, build_membership_filter(identity))
    # Checked before the lock too, so that only members can take it.
    if session.exec(query).first() is not None:
        lock_office(session, office_id)
    staff = session.exec(query.execution_options(populate_existing=True)).first()
    if staff is None:
        raise NotFoundError(f"The account is not a member of office {office_id}.")
    if staff.name != identity.name:
        staff.revision = allocate_revision(session, office_id)
        staff.name = identity.name
    staff.google_subject = identity.subject
    return staff
