"""Gives every non-2xx response the body `{"error": {"code", "message"}}`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from salpat.core import errors
from salpat.core.errors import ErrorCode
from salpat.core.schema import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5

STATUS_BY_ERROR_CLASS: dict[type[errors.ServiceError], HTTPStatus] = {
    errors.AuthenticationError: HTTPStatus.UNAUTHORIZED,
    errors.PermissionDeniedError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.ConflictError: HTTPStatus.CONFLICT,
    errors.InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
    errors.UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
}

CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


class ErrorDetail(ApiModel):
    code: ErrorCode
    message: str


class ErrorResponse(ApiModel):
    error: ErrorDetail


def create_error_response(
    status: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(error=ErrorDetail(code=code, message=message))
    return JSONResponse(body.model_dump(), status, headers)


def get_error_headers(error: errors.ServiceError) -> dict[str, str]:
    if isinstance(error, errors.RateLimitError):
        return {"Retry-After": str(error.retry_after_seconds)}
    if isinstance(error, errors.AuthenticationError):
        return {"WWW-Authenticate": "Bearer"}
    return {}


def describe_validation_error(error: RequestValidationError) -> str:
    description = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    # A location or message can quote the input, which can hold a lone surrogate.
    return description.encode(errors="replace").decode()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ServiceError)
    async def handle_service_error(_: Request, error: errors.ServiceError) -> JSONResponse:
        status = STATUS_BY_ERROR_CLASS[type(error)]
        return create_error_response(status, error.code, error.message, get_error_headers(error))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ErrorCode.INVALID_REQUEST,
            describe_validation_error(error),
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable", exc_info=error)
        return create_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "Database unavailable."
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return create_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "Internal server error."
        )
