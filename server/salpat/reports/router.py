from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query
from fastapi.responses import FileResponse

from salpat.auth.dependencies import Admin, ClerkOrAdmin
from salpat.core.dependencies import ContextDep, NowDep, SessionDep, SettingsDep
from salpat.core.media_types import XLSX_MEDIA_TYPE
from salpat.reports import exports
from salpat.reports.models import ExportStatus
from salpat.reports.schemas import ReportRange, ReportRows, WorkbookProgress, WorkbookRequest
from salpat.reports.service import get_staff_report

router = APIRouter(prefix="/reports", tags=["reports"])


class WorkbookResponse(FileResponse):
    media_type = XLSX_MEDIA_TYPE


@router.get("")
def get_report(
    report_range: Annotated[ReportRange, Query()], staff: ClerkOrAdmin, session: SessionDep
) -> ReportRows:
    return get_staff_report(session, staff, report_range)


@router.post("/workbooks")
def request_workbook(
    body: WorkbookRequest,
    admin: Admin,
    session: SessionDep,
    context: ContextDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
) -> WorkbookProgress:
    export = exports.create_export(session, admin.office_id, body, now)
    background_tasks.add_task(exports.build_pending_export, context, export.id)
    return WorkbookProgress.model_validate(export)


@router.get("/workbooks/{export_id}")
def get_workbook_progress(
    export_id: UUID,
    admin: Admin,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> WorkbookProgress:
    export = exports.get_export(session, admin.office_id, export_id)
    if export.status == ExportStatus.PENDING:
        background_tasks.add_task(exports.build_pending_export, context, export.id)
    return WorkbookProgress.model_validate(export)


@router.get("/workbooks/{export_id}/file", response_class=WorkbookResponse)
def download_workbook(
    export_id: UUID, admin: Admin, session: SessionDep, settings: SettingsDep
) -> WorkbookResponse:
    path = exports.get_ready_path(session, settings, admin.office_id, export_id)
    return WorkbookResponse(
        path, media_type=WorkbookResponse.media_type, headers={"Cache-Control": "no-store"}
    )
