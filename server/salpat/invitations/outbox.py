"""Invitation mail is queued with the staff row and sent later, so mail never fails a request."""

import logging
from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from salpat.core.mailer import Mailer
from salpat.invitations.message import build_invitation_message
from salpat.invitations.models import QueuedInvitation
from salpat.offices.models import Office
from salpat.staff.models import Staff, StaffStatus

logger = logging.getLogger(__name__)

# The delay doubles after each failure, so the last attempt comes about 34 hours after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12


def queue_invitation(session: Session, staff: Staff, inviter: Staff, now: datetime) -> None:
    """Queue a mail in place of any waiting one, without waiting for one that is being sent."""
    waiting = select(QueuedInvitation).where(QueuedInvitation.staff_uid == staff.uid)
    for invitation in session.exec(waiting.with_for_update(skip_locked=True)).all():
        session.delete(invitation)
    session.add(QueuedInvitation(staff_uid=staff.uid, inviter_uid=inviter.uid, next_attempt_at=now))


def send_due_invitations(session: Session, mailer: Mailer, sender: str, now: datetime) -> None:
    """Send each due mail while holding its row lock, which other workers skip."""
    next_due = (
        select(QueuedInvitation)
        .where(QueuedInvitation.next_attempt_at <= now)
        .order_by(col(QueuedInvitation.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while invitation := session.exec(next_due).first():
        try:
            send_invitation(session, mailer, sender, invitation, now)
        except OSError as error:
            record_failure(session, invitation, error, now)
        else:
            session.delete(invitation)
        session.commit()


def send_invitation(
    session: Session, mailer: Mailer, sender: str, invitation: QueuedInvitation, now: datetime
) -> None:
    staff = session.get_one(Staff, invitation.staff_uid)
    if staff.status == StaffStatus.INVITED:
        inviter = session.get_one(Staff, invitation.inviter_uid)
        office = session.get_one(Office, staff.office_id)
        mailer.send_message(build_invitation_message(sender, staff, inviter, office, now))


def record_failure(
    session: Session, invitation: QueuedInvitation, error: OSError, now: datetime
) -> None:
    invitation.next_attempt_at = now + FIRST_RETRY_DELAY * 2**invitation.attempt_count
    invitation.attempt_count += 1
    logger.warning(
        "Invitation mail for staff %s failed with %s (attempt %d of %d)",
        invitation.staff_uid,
        type(error).__name__,
        invitation.attempt_count,
        MAX_ATTEMPT_COUNT,
    )
    if invitation.attempt_count >= MAX_ATTEMPT_COUNT:
        session.delete(invitation)
