from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse

from salpat.auth import service
from salpat.auth.callback_page import CALLBACK_HEADERS, CALLBACK_HTML
from salpat.auth.dependencies import AccountIdentity, CallerIdentity
from salpat.auth.identity import IdTokenClaims, IdTokenVerifier
from salpat.auth.schemas import AccountOverview, GoogleSignIn, Session, SessionCreate, SignInResult
from salpat.core.database import open_session
from salpat.core.dependencies import ContextDep, NowDep, SessionDep, SettingsDep
from salpat.core.rate_limits import enforce_rate_limit

router = APIRouter(tags=["auth"])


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


@router.post("/auth/google")
def sign_in_with_google(
    body: GoogleSignIn,
    claims: Annotated[IdTokenClaims, Depends(verify_sign_in)],
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> SignInResult:
    return service.sign_in(session, settings, claims, body.verifier, now)


@router.get("/auth/google/callback", include_in_schema=False)
async def get_callback_page() -> HTMLResponse:
    return HTMLResponse(CALLBACK_HTML, headers=CALLBACK_HEADERS)


@router.post("/auth/sessions")
def create_session(
    body: SessionCreate,
    identity: AccountIdentity,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Session:
    return service.start_session(session, settings, identity, body.office_id, now)


@router.get("/me")
def get_me(identity: CallerIdentity, session: SessionDep) -> AccountOverview:
    return service.get_account_overview(session, identity)
