"""Binds an ID token to the phone that asked for it, and to one sign-in."""

import base64
import hashlib
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from salpat.auth.models import UsedNonce
from salpat.core.errors import AuthenticationError, ErrorCode

# Longer than a Google ID token's lifetime of one hour.
NONCE_RETENTION = timedelta(days=1)


def derive_nonce(verifier: str) -> str:
    digest = hashlib.sha256(verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def consume_nonce(session: Session, nonce: str, verifier: str, now: datetime) -> None:
    if nonce != derive_nonce(verifier):
        raise AuthenticationError(
            ErrorCode.INVALID_ID_TOKEN, "The nonce of idToken does not match verifier."
        )
    inserted_row = session.exec(
        insert(UsedNonce)
        .values(nonce=nonce, expires_at=now + NONCE_RETENTION)
        .on_conflict_do_nothing()
        .returning(col(UsedNonce.nonce))
    ).first()
    if inserted_row is None:
        raise AuthenticationError(ErrorCode.INVALID_ID_TOKEN, "idToken has already been used.")


def delete_expired_nonces(session: Session, now: datetime) -> None:
    session.exec(delete(UsedNonce).where(col(UsedNonce.expires_at) <= now))
    session.commit()
