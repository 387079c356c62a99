from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from salpat.core.errors import ConflictError, ErrorCode, NotFoundError
from salpat.core.rate_limits import enforce_rate_limit
from salpat.core.settings import Settings
from salpat.invitations.outbox import queue_invitation
from salpat.offices.revisions import allocate_revision, lock_office
from salpat.staff.models import Role, Staff, StaffStatus
from salpat.staff.schemas import StaffInvitation, StaffUpdate


def list_staff(session: Session, office_id: UUID) -> Sequence[Staff]:
    return session.exec(
        select(Staff)
        .where(Staff.office_id == office_id)
        .order_by(col(Staff.created_at), Staff.email)
    ).all()


def get_staff(session: Session, office_id: UUID, uid: UUID) -> Staff:
    staff = session.exec(
        select(Staff).where(Staff.office_id == office_id, Staff.uid == uid)
    ).first()
    if staff is None:
        raise NotFoundError(f"The office has no staff member {uid}.")
    return staff


def invite_staff(
    session: Session, settings: Settings, admin: Staff, invitation: StaffInvitation, now: datetime
) -> Staff:
    limit_invitations(session, settings, admin.office_id, now)
    lock_office(session, admin.office_id)
    if any(staff.email == invitation.email for staff in list_staff(session, admin.office_id)):
        raise ConflictError(ErrorCode.STAFF_EXISTS, "The office already has staff with this email.")
    staff = Staff(
        office_id=admin.office_id,
        email=invitation.email,
        name=invitation.email,
        role=invitation.role,
        revision=allocate_revision(session, admin.office_id),
        created_at=now,
    )
    session.add(staff)
    session.flush()
    queue_invitation(session, staff, admin, now)
    session.commit()
    return staff


def resend_invitation(
    session: Session, settings: Settings, admin: Staff, uid: UUID, now: datetime
) -> Staff:
    limit_invitations(session, settings, admin.office_id, now)
    staff = get_staff(session, admin.office_id, uid)
    if staff.status != StaffStatus.INVITED:
        raise ConflictError(ErrorCode.STAFF_NOT_INVITED, f"Staff member {uid} is {staff.status}.")
    queue_invitation(session, staff, admin, now)
    session.commit()
    return staff


def update_staff(session: Session, office_id: UUID, uid: UUID, changes: StaffUpdate) -> Staff:
    lock_office(session, office_id)
    staff = get_staff(session, office_id, uid)
    staff.sqlmodel_update(changes.model_dump(by_alias=False, exclude_none=True))
    if not any(
        member.role == Role.ADMIN and member.status == StaffStatus.ACTIVE
        for member in list_staff(session, office_id)
    ):
        raise ConflictError(
            ErrorCode.LAST_ADMIN, "The office must keep an active admin who has signed in."
        )
    staff.revision = allocate_revision(session, office_id)
    session.commit()
    return staff


def limit_invitations(session: Session, settings: Settings, office_id: UUID, now: datetime) -> None:
    key = f"invitation:{office_id}"
    enforce_rate_limit(session, key, settings.invitations_per_hour, timedelta(hours=1), now)
