from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, UploadFile
from fastapi.responses import JSONResponse

from salpat.auth.dependencies import Admin
from salpat.core.dependencies import NowDep, SessionDep
from salpat.core.error_handlers import ErrorDetail, ErrorResponse
from salpat.core.media_types import XLSX_MEDIA_TYPE
from salpat.member_import import service
from salpat.member_import.errors import ImportFileError
from salpat.member_import.schemas import ImportFileProblem, ImportPreview, ImportResult
from salpat.member_import.template import TemplateLanguage, create_template

router = APIRouter(prefix="/member-imports", tags=["member import"])


class ImportErrorResponse(ErrorResponse):
    # Present when the code is `invalid_import_file`.
    problem: ImportFileProblem | None = None


UPLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {422: {"model": ImportErrorResponse}}


async def handle_import_file_error(_: Request, error: ImportFileError) -> JSONResponse:
    detail = ErrorDetail(code=error.code, message=error.message)
    body = ImportErrorResponse(error=detail, problem=error.problem)
    return JSONResponse(body.model_dump(), HTTPStatus.UNPROCESSABLE_ENTITY)


@router.post("/preview", responses=UPLOAD_RESPONSES)
def preview_member_import(file: UploadFile, admin: Admin, session: SessionDep) -> ImportPreview:
    return service.preview_import(session, admin.office_id, file.file.read())


@router.post("", responses=UPLOAD_RESPONSES)
def import_members(
    file: UploadFile,
    installation_id: Annotated[UUID, Query(alias="installationId")],
    admin: Admin,
    session: SessionDep,
    now: NowDep,
) -> ImportResult:
    return service.import_register(session, admin, installation_id, file.file.read(), now)


@router.get(
    "/template", response_class=Response, responses={200: {"content": {XLSX_MEDIA_TYPE: {}}}}
)
def get_member_import_template(language: TemplateLanguage, _: Admin) -> Response:
    return Response(create_template(language), media_type=XLSX_MEDIA_TYPE)
