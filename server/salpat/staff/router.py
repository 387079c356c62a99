from uuid import UUID

from fastapi import APIRouter

from salpat.auth.dependencies import Admin
from salpat.core.dependencies import NowDep, SessionDep, SettingsDep
from salpat.staff import service
from salpat.staff.schemas import StaffDetail, StaffInvitation, StaffUpdate

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
def list_staff(admin: Admin, session: SessionDep) -> list[StaffDetail]:
    members = service.list_staff(session, admin.office_id)
    return [StaffDetail.model_validate(member) for member in members]


@router.post("")
def invite_staff(
    body: StaffInvitation, admin: Admin, session: SessionDep, settings: SettingsDep, now: NowDep
) -> StaffDetail:
    return StaffDetail.model_validate(service.invite_staff(session, settings, admin, body, now))


@router.patch("/{uid}")
def update_staff(uid: UUID, body: StaffUpdate, admin: Admin, session: SessionDep) -> StaffDetail:
    return StaffDetail.model_validate(service.update_staff(session, admin.office_id, uid, body))


@router.post("/{uid}/invitation")
def resend_invitation(
    uid: UUID, admin: Admin, session: SessionDep, settings: SettingsDep, now: NowDep
) -> StaffDetail:
    return StaffDetail.model_validate(service.resend_invitation(session, settings, admin, uid, now))
