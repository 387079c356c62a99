"""The workbook for the treasurer and the auditor."""

from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlmodel import Session
from xlsxwriter import Workbook

from salpat.offices.models import Office
from salpat.reports.models import Language
from salpat.reports.scope import ReportScope
from salpat.reports.workbook.registers import write_bill_register, write_void_register
from salpat.reports.workbook.summary import format_period, write_summary
from salpat.reports.workbook.timber import write_timber


def write_workbook(
    session: Session, scope: ReportScope, language: Language, now: datetime, path: Path
) -> None:
    # XlsxWriter leaves its temporary files behind when a write fails.
    with (
        TemporaryDirectory() as temporary_directory,
        Workbook(path, {"constant_memory": True, "tmpdir": temporary_directory}) as workbook,
    ):
        write_summary(workbook, session, scope, language, now)
        write_bill_register(workbook, session, scope, language)
        write_void_register(workbook, session, scope, language)
        write_timber(workbook, session, scope, language)
        # The office's name is left out, because a page header reads "&" as a control code.
        page_header = f"&L{session.get_one(Office, scope.office_id).code}&R{format_period(scope)}"
        for worksheet in workbook.worksheets():
            worksheet.set_header(page_header)
