"""The API's own tokens.

An account token proves a Google account until an office is chosen. A session token names one
staff row, and so one office.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt

from salpat.auth.identity import Identity
from salpat.core.errors import AuthenticationError, ErrorCode
from salpat.core.settings import Settings

ALGORITHM = "HS256"
ACCOUNT_AUDIENCE = "salpat-account"
SESSION_AUDIENCE = "salpat-session"
ACCOUNT_TOKEN_LIFETIME = timedelta(hours=1)
SESSION_TOKEN_LIFETIME = timedelta(days=90)
SESSION_RENEWAL_AGE = timedelta(days=1)


@dataclass(frozen=True)
class SessionClaims:
    staff_uid: UUID
    issued_at: float


def issue_account_token(settings: Settings, identity: Identity, now: datetime) -> str:
    claims = {
        "aud": ACCOUNT_AUDIENCE,
        "sub": identity.subject,
        "email": identity.email,
        "name": identity.name,
    }
    return encode_token(settings, claims, now, ACCOUNT_TOKEN_LIFETIME)


def issue_session_token(settings: Settings, staff_uid: UUID, now: datetime) -> str:
    claims = {"aud": SESSION_AUDIENCE, "sub": str(staff_uid)}
    return encode_token(settings, claims, now, SESSION_TOKEN_LIFETIME)


def renew_session_token(settings: Settings, claims: SessionClaims, now: datetime) -> str | None:
    """Return a new session token, or None while the current one is under SESSION_RENEWAL_AGE."""
    if now.timestamp() - claims.issued_at < SESSION_RENEWAL_AGE.total_seconds():
        return None
    return issue_session_token(settings, claims.staff_uid, now)


def encode_token(
    settings: Settings, claims: dict[str, str], now: datetime, lifetime: timedelta
) -> str:
    payload = {**claims, "iat": now, "exp": now + lifetime}
    return jwt.encode(payload, settings.session_secret.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token: str, now: datetime) -> Identity | SessionClaims:
    try:
        claims = jwt.decode(
            token,
            settings.session_secret.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=[ACCOUNT_AUDIENCE, SESSION_AUDIENCE],
            # PyJWT reads only the system clock, so expiry is checked against `now` below.
            options={"require": ["sub", "iat", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "The token is invalid.") from error
    if claims["exp"] <= now.timestamp():
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "The token has expired.")
    if claims["aud"] == ACCOUNT_AUDIENCE:
        return Identity(subject=claims["sub"], email=claims["email"], name=claims["name"])
    return SessionClaims(staff_uid=UUID(claims["sub"]), issued_at=claims["iat"])
