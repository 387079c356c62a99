"""The caller of a route. Each alias lists the roles it admits and refuses every other."""

from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from salpat.auth.access import load_active_staff, require_session_claims
from salpat.auth.identity import Identity, IdTokenClaims, IdTokenVerifier
from salpat.auth.schemas import GoogleSignIn
from salpat.auth.tokens import SessionClaims, decode_token, renew_session_token
from salpat.core.database import open_session
from salpat.core.dependencies import ContextDep, NowDep, SessionDep, SettingsDep
from salpat.core.errors import AuthenticationError, ErrorCode, PermissionDeniedError
from salpat.core.rate_limits import enforce_rate_limit
from salpat.staff.models import Role, Staff

bearer_scheme = HTTPBearer(auto_error=False)


def verify_sign_in(
    body: GoogleSignIn, request: Request, context: ContextDep, now: NowDep
) -> IdTokenClaims:
    """Runs before the route's session opens, so that waiting for Google delays no other route."""
    key = f"sign-in:{request.client.host if request.client else 'unknown'}"
    with open_session(context.engine) as session:
        limit = context.settings.sign_ins_per_minute
        enforce_rate_limit(session, key, limit, timedelta(minutes=1), now)
    id_token_verifier: IdTokenVerifier = request.app.state.id_token_verifier
    return id_token_verifier.verify_id_token(body.id_token)


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDep,
    now: NowDep,
) -> Identity | SessionClaims:
    if credentials is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "A bearer token is required.")
    return decode_token(settings, credentials.credentials, now)


TokenClaims = Annotated[Identity | SessionClaims, Depends(get_token_claims)]


async def get_account_identity(claims: TokenClaims) -> Identity:
    if not isinstance(claims, Identity):
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "An account token is required.")
    return claims


def get_current_staff(claims: TokenClaims, session: SessionDep) -> Staff:
    return load_active_staff(session, require_session_claims(claims).staff_uid)


def get_caller_identity(claims: TokenClaims, session: SessionDep) -> Identity:
    """Return the Google account behind either kind of token."""
    if isinstance(claims, Identity):
        return claims
    staff = load_active_staff(session, claims.staff_uid)
    if staff.google_subject is None:
        raise AuthenticationError(ErrorCode.INVALID_TOKEN, "The staff member has not signed in.")
    return Identity(subject=staff.google_subject, email=staff.email, name=staff.name)


async def get_renewed_token(claims: TokenClaims, settings: SettingsDep, now: NowDep) -> str | None:
    return renew_session_token(settings, require_session_claims(claims), now)


def require_roles(*roles: Role) -> Callable[[Staff], Awaitable[Staff]]:
    async def check_role(staff: Annotated[Staff, Depends(get_current_staff)]) -> Staff:
        if staff.role not in roles:
            raise PermissionDeniedError(
                ErrorCode.ROLE_NOT_ALLOWED, f"The role {staff.role} may not use this route."
            )
        return staff

    return check_role


VerifiedIdTokenClaims = Annotated[IdTokenClaims, Depends(verify_sign_in)]
AccountIdentity = Annotated[Identity, Depends(get_account_identity)]
CallerIdentity = Annotated[Identity, Depends(get_caller_identity)]
AnyStaff = Annotated[Staff, Depends(require_roles(Role.ADMIN, Role.CLERK, Role.GUARD))]
ClerkOrAdmin = Annotated[Staff, Depends(require_roles(Role.ADMIN, Role.CLERK))]
Admin = Annotated[Staff, Depends(require_roles(Role.ADMIN))]
RenewedToken = Annotated[str | None, Depends(get_renewed_token)]
