from fastapi import APIRouter

from salpat.auth.dependencies import AnyStaff, ClerkOrAdmin
from salpat.core.dependencies import NowDep, SessionDep
from salpat.installations import service
from salpat.installations.schemas import (
    InstallationCreate,
    InstallationRegistration,
    InstallationSummary,
)

router = APIRouter(prefix="/installations", tags=["installations"])


@router.post("")
def register_installation(
    body: InstallationCreate, staff: AnyStaff, session: SessionDep, now: NowDep
) -> InstallationRegistration:
    return service.create_registration(session, staff, body, now)


@router.get("")
def list_installations(staff: ClerkOrAdmin, session: SessionDep) -> list[InstallationSummary]:
    return service.list_installations(session, staff.office_id)
