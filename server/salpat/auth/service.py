from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from salpat.auth import schemas
from salpat.auth.identity import Identity, IdTokenClaims
from salpat.auth.memberships import bind_membership, list_memberships
from salpat.auth.nonces import consume_nonce
from salpat.auth.tokens import issue_account_token, issue_session_token
from salpat.core import limits
from salpat.core.errors import AuthenticationError, ErrorCode
from salpat.core.settings import Settings
from salpat.core.text import UNSTORABLE_CHARACTERS, normalize_text
from salpat.offices.models import Office
from salpat.offices.schemas import OfficeRow


def to_identity(claims: IdTokenClaims) -> Identity:
    if not (claims.email and claims.is_email_verified):
        raise AuthenticationError(
            ErrorCode.EMAIL_NOT_VERIFIED, "idToken has no verified e-mail address."
        )
    email = claims.email.lower()
    name = normalize_staff_name(claims.name) or normalize_staff_name(email)
    return Identity(subject=claims.subject, email=email, name=name)


def normalize_staff_name(text: str) -> str:
    """Return a valid `Name` or the empty string. Phones copy it into each record that they push."""
    # NFC can lengthen the text, and truncation can leave a trailing space.
    name = normalize_text(UNSTORABLE_CHARACTERS.sub("", text)[: limits.NAME_LENGTH])
    return normalize_text(name[: limits.NAME_LENGTH])


def sign_in(
    session: Session, settings: Settings, claims: IdTokenClaims, verifier: str, now: datetime
) -> schemas.SignInResult:
    """Exchange verified claims for tokens. With exactly one membership, also start its session."""
    identity = to_identity(claims)
    consume_nonce(session, claims.nonce, verifier, now)
    memberships = list_memberships(session, identity)
    office_session = None
    if len(memberships) == 1:
        office_session = start_session(session, settings, identity, memberships[0].office_id, now)
    session.commit()
    return schemas.SignInResult(
        account_token=issue_account_token(settings, identity, now),
        account=schemas.Account.model_validate(identity),
        memberships=memberships,
        session=office_session,
    )


def start_session(
    session: Session, settings: Settings, identity: Identity, office_id: UUID, now: datetime
) -> schemas.Session:
    staff = bind_membership(session, identity, office_id)
    office = session.get_one(Office, office_id)
    session.commit()
    return schemas.Session(
        token=issue_session_token(settings, staff.uid, now),
        office_secret=office.secret,
        staff=schemas.SessionStaff.model_validate(staff),
        office=OfficeRow.model_validate(office),
    )


def get_account_overview(session: Session, identity: Identity) -> schemas.AccountOverview:
    return schemas.AccountOverview(
        account=schemas.Account.model_validate(identity),
        memberships=list_memberships(session, identity),
    )
