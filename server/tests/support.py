"""Test doubles, and builders of offices and signed-in staff."""

import secrets
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email.message import EmailMessage
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import Engine

from dev.fake_clock import FakeClock
from dev.id_tokens import get_dev_subject
from salpat.auth.tokens import issue_session_token
from salpat.core.database import open_session
from salpat.core.settings import Settings
from salpat.installations.service import register_installation
from salpat.offices.models import Office
from salpat.offices.revisions import allocate_revision
from salpat.staff.models import Role, Staff

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
VECTOR_DIRECTORY = REPOSITORY_DIRECTORY / "test" / "vectors"
START_TIME = datetime(2027, 1, 10, 5, 0, tzinfo=UTC)


@dataclass
class FakeMailer:
    messages: list[EmailMessage] = field(default_factory=list)
    is_failing: bool = False

    def send_message(self, message: EmailMessage) -> None:
        if self.is_failing:
            raise ConnectionRefusedError
        self.messages.append(message)


def create_auth_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"}


def generate_email() -> str:
    return f"{secrets.token_hex(6)}@example.org"


def generate_office_code() -> str:
    return secrets.token_hex(4).upper()


@dataclass(frozen=True)
class SignedInStaff:
    staff: Staff
    token: str
    installation_id: UUID
    device_short: str

    @property
    def uid(self) -> UUID:
        return self.staff.uid

    @property
    def office_id(self) -> UUID:
        return self.staff.office_id

    @property
    def headers(self) -> dict[str, str]:
        return create_auth_headers(self.token)


@dataclass(frozen=True)
class AccountFactory:
    engine: Engine
    settings: Settings
    clock: FakeClock

    def create_office(self) -> Office:
        office = Office(name="Baghmara", code=generate_office_code(), created_at=self.clock())
        with open_session(self.engine) as session:
            session.add(office)
            session.commit()
        return office

    def create_staff(
        self, office: Office, role: Role, installation_id: UUID | None = None
    ) -> SignedInStaff:
        """Add a staff member and sign them in, on a new installation by default."""
        email, now = generate_email(), self.clock()
        with open_session(self.engine) as session:
            staff = Staff(
                office_id=office.id,
                email=email,
                google_subject=get_dev_subject(email),
                name=f"Test {role}",
                role=role,
                revision=allocate_revision(session, office.id),
                created_at=now,
            )
            session.add(staff)
            session.flush()
            installation = register_installation(session, staff, installation_id or uuid4(), now)
        token = issue_session_token(self.settings, staff.uid, now)
        return SignedInStaff(staff, token, installation.id, installation.device_short)
