"""Resolves a session token to its staff row, which every request reads afresh."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from salpat.auth.identity import Identity
from salpat.auth.tokens import SessionClaims, decode_token
from salpat.core.errors import AuthenticationError, ErrorCode, PermissionDeniedError
from salpat.core.settings import Settings
from salpat.staff.models import Staff


def require_session_claims(claims: Identity | SessionClaims) -> SessionClaims:
    if not isinstance(claims, SessionClaims):
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "A session token is required.")
    return claims


def load_active_staff(session: Session, staff_uid: UUID) -> Staff:
    """Return a detached staff row and end the transaction.

    The caller can then begin its own transaction at any isolation level.
    """
    staff = session.get(Staff, staff_uid)
    session.close()
    if staff is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "The token names no staff member.")
    if not staff.active:
        raise PermissionDeniedError(ErrorCode.STAFF_DEACTIVATED, "The staff member is deactivated.")
    return staff


def authenticate_staff(session: Session, settings: Settings, token: str, now: datetime) -> Staff:
    """Return the active staff member of a session token that came without an HTTP header."""
    claims = require_session_claims(decode_token(settings, token, now))
    return load_active_staff(session, claims.staff_uid)
