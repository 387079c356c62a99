from fastapi import APIRouter, Response, UploadFile

from salpat.auth.dependencies import AccountIdentity, Admin, AnyStaff
from salpat.auth.schemas import Session
from salpat.auth.service import start_session
from salpat.core.dependencies import NowDep, SessionDep, SettingsDep
from salpat.offices import logo_service, service
from salpat.offices.schemas import OfficeCreate, OfficeRow

router = APIRouter(tags=["offices"])


@router.post("/offices")
def create_office(
    body: OfficeCreate,
    identity: AccountIdentity,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Session:
    office_id = service.create_office(session, settings, identity, body, now)
    return start_session(session, settings, identity, office_id, now)


@router.put("/office/logo")
async def upload_logo(
    file: UploadFile, admin: Admin, session: SessionDep, settings: SettingsDep
) -> OfficeRow:
    office = await logo_service.save_logo(session, settings, admin.office_id, file.file)
    return OfficeRow.model_validate(office)


@router.delete("/office/logo")
def delete_logo(admin: Admin, session: SessionDep, settings: SettingsDep) -> OfficeRow:
    office = logo_service.set_logo_version(session, settings, admin.office_id, None)
    return OfficeRow.model_validate(office)


@router.get(
    "/office/logo", response_class=Response, responses={200: {"content": {"image/png": {}}}}
)
async def get_logo(staff: AnyStaff, session: SessionDep, settings: SettingsDep) -> Response:
    content = await logo_service.read_logo(session, settings, staff.office_id)
    return Response(content, media_type="image/png", headers={"Cache-Control": "no-store"})
