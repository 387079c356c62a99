"""The API's routes and their OpenAPI description, free of any configuration."""

from fastapi import FastAPI
from starlette.types import Lifespan

from salpat.attention.router import router as attention_router
from salpat.auth.router import router as auth_router
from salpat.bills.router import router as bills_router
from salpat.calendar.router import router as calendar_router
from salpat.closings.router import router as closings_router
from salpat.core.error_handlers import ErrorResponse, register_error_handlers
from salpat.health.router import router as health_router
from salpat.installations.router import router as installations_router
from salpat.member_import.errors import ImportFileError
from salpat.member_import.router import handle_import_file_error
from salpat.member_import.router import router as member_import_router
from salpat.offices.router import router as offices_router
from salpat.reports.router import router as reports_router
from salpat.staff.router import router as staff_router
from salpat.sync.router import router as sync_router

ROUTERS = (
    attention_router,
    auth_router,
    bills_router,
    calendar_router,
    closings_router,
    health_router,
    installations_router,
    member_import_router,
    offices_router,
    reports_router,
    staff_router,
    sync_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Salpat API",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    register_error_handlers(api)
    api.exception_handler(ImportFileError)(handle_import_file_error)
    for router in ROUTERS:
        api.include_router(router)
    return api
