"""Workbooks are built in the background, because a busy year's takes longer than a request may.

Any worker can build or serve one: its state is a row, and its file is in the upload directory.
"""

import logging
from datetime import datetime, timedelta
from pathlib import Path
from threading import BoundedSemaphore
from uuid import UUID

from sqlalchemy import func
from sqlmodel import Session, col, select

from salpat.bills.models import BillEntry
from salpat.core.database import begin_snapshot, open_session
from salpat.core.dependencies import AppContext
from salpat.core.errors import ErrorCode, InvalidInputError, NotFoundError
from salpat.core.rate_limits import enforce_rate_limit
from salpat.core.settings import Settings
from salpat.reports.models import ExportStatus, WorkbookExport
from salpat.reports.schemas import WorkbookRequest
from salpat.reports.scope import ReportScope
from salpat.reports.workbook.writer import write_workbook

logger = logging.getLogger(__name__)

# A worksheet holds 1,048,576 rows.
MAX_BILL_COUNT = 1_000_000
EXPORTS_PER_HOUR = 30
EXPORT_LIFETIME = timedelta(hours=2)
BUILDS_PER_WORKER = 2

build_semaphore = BoundedSemaphore(BUILDS_PER_WORKER)


def get_workbook_path(settings: Settings, export_id: UUID) -> Path:
    return settings.upload_directory / "workbooks" / f"{export_id}.xlsx"


def create_export(
    session: Session, office_id: UUID, request: WorkbookRequest, now: datetime
) -> WorkbookExport:
    enforce_rate_limit(session, f"workbook:{office_id}", EXPORTS_PER_HOUR, timedelta(hours=1), now)
    scope = ReportScope(office_id, request.start_date, request.end_date)
    bills = select(1).where(*scope.create_conditions(BillEntry)).limit(MAX_BILL_COUNT + 1)
    if session.exec(select(func.count()).select_from(bills.subquery())).one() > MAX_BILL_COUNT:
        raise InvalidInputError(
            ErrorCode.TOO_MANY_BILLS, f"The range holds more than {MAX_BILL_COUNT} bills."
        )
    export = WorkbookExport(
        **vars(request), office_id=office_id, status=ExportStatus.PENDING, created_at=now
    )
    session.add(export)
    session.commit()
    return export


def get_export(session: Session, office_id: UUID, export_id: UUID) -> WorkbookExport:
    export = session.get(WorkbookExport, export_id)
    if export is None or export.office_id != office_id:
        raise NotFoundError(f"The office has no workbook {export_id}.")
    return export


def get_ready_path(session: Session, settings: Settings, office_id: UUID, export_id: UUID) -> Path:
    path = get_workbook_path(settings, export_id)
    if get_export(session, office_id, export_id).status != ExportStatus.READY or not path.exists():
        raise NotFoundError(f"Workbook {export_id} has no file.")
    return path


def build_pending_export(context: AppContext, export_id: UUID) -> None:
    """Build the workbook, unless it is finished, another worker has it, or this one is busy.

    Every status request calls this, which also restarts a build whose worker died.
    """
    if not build_semaphore.acquire(blocking=False):
        return
    try:
        with open_session(context.engine) as session:
            export = session.exec(
                select(WorkbookExport)
                .where(WorkbookExport.id == export_id)
                .where(WorkbookExport.status == ExportStatus.PENDING)
                .with_for_update(skip_locked=True)
            ).first()
            if export is not None:
                export.status = write_export_file(context, export)
                session.commit()
    finally:
        build_semaphore.release()


def write_export_file(context: AppContext, export: WorkbookExport) -> ExportStatus:
    path = get_workbook_path(context.settings, export.id)
    scope = ReportScope(export.office_id, export.start_date, export.end_date)
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        with open_session(context.engine) as session:
            begin_snapshot(session)
            write_workbook(session, scope, export.language, context.clock(), path)
    except Exception:
        logger.exception("Workbook %s failed", export.id)
        return ExportStatus.FAILED
    return ExportStatus.READY


def delete_expired_exports(session: Session, settings: Settings, now: datetime) -> None:
    expired_exports = session.exec(
        select(WorkbookExport)
        .where(col(WorkbookExport.created_at) <= now - EXPORT_LIFETIME)
        .with_for_update(skip_locked=True)
    )
    for export in expired_exports.all():
        get_workbook_path(settings, export.id).unlink(missing_ok=True)
        session.delete(export)
    session.commit()
