from fastapi import APIRouter

from salpat.auth.dependencies import AnyStaff, ClerkOrAdmin
from salpat.core.dependencies import NowDep, SessionDep
from salpat.installations import service
from salpat.installations.schemas import (
    InstallationCreate,
    InstallationRegistration,
    InstallationSummary,
)
from salpat.offices.models import Office

router = APIRouter(prefix="/installations", tags=["installations"])


@router.post("")
def register_installation(
    body: InstallationCreate, staff: AnyStaff, session: SessionDep, now: NowDep
) -> InstallationRegistration:
    installation = service.register_installation(
        session, staff, body.installation_id, now, body.previous_device_short
    )
    epoch = session.get_one(Office, staff.office_id).sync_epoch
    return InstallationRegistration(device_short=installation.device_short, epoch=epoch)


@router.get("")
def list_installations(staff: ClerkOrAdmin, session: SessionDep) -> list[InstallationSummary]:
    return service.list_installations(session, staff.office_id)
