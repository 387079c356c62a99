from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from salpat.auth import service
from salpat.auth.callback_page import CALLBACK_HEADERS, CALLBACK_HTML
from salpat.auth.dependencies import AccountIdentity, CallerIdentity, VerifiedIdTokenClaims
from salpat.auth.schemas import AccountOverview, GoogleSignIn, Session, SessionCreate, SignInResult
from salpat.core.dependencies import NowDep, SessionDep, SettingsDep

router = APIRouter(tags=["auth"])


@router.post("/auth/google")
def sign_in_with_google(
    body: GoogleSignIn,
    claims: VerifiedIdTokenClaims,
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
