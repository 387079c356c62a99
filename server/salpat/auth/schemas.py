from uuid import UUID

from pydantic import Field

from salpat.core.schema import ApiModel
from salpat.offices.schemas import OfficeRow
from salpat.staff.models import Role


class GoogleSignIn(ApiModel):
    id_token: str = Field(min_length=1, max_length=8192)
    verifier: str = Field(min_length=16, max_length=256)


class SessionCreate(ApiModel):
    office_id: UUID


class Account(ApiModel):
    email: str
    name: str


class Membership(ApiModel):
    office_id: UUID
    office_name: str
    office_code: str
    role: Role


class SessionStaff(ApiModel):
    uid: UUID
    name: str
    email: str
    role: Role


class Session(ApiModel):
    token: str
    office_secret: str
    staff: SessionStaff
    office: OfficeRow


class AccountOverview(ApiModel):
    account: Account
    memberships: list[Membership]


class SignInResult(AccountOverview):
    account_token: str
    session: Session | None
