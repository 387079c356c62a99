"""Connects the API to its database and external services."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from salpat.api import create_api
from salpat.auth.identity import IdTokenVerifier
from salpat.core import limits
from salpat.core.body_limit import BodyLimitMiddleware
from salpat.core.clock import Clock, get_system_time
from salpat.core.database import create_database_engine
from salpat.core.dependencies import AppContext
from salpat.core.mailer import Mailer
from salpat.core.settings import Settings
from salpat.jobs import create_scheduler
from salpat.sync.listener import RevisionListener

GZIP_LEVEL = 5
MAX_BODY_BYTES = 64 * 1024
MAX_IMPORT_BODY_BYTES = limits.IMPORT_FILE_BYTES + MAX_BODY_BYTES
MAX_BODY_BYTES_BY_PATH = {
    "/member-imports": MAX_IMPORT_BODY_BYTES,
    "/member-imports/preview": MAX_IMPORT_BODY_BYTES,
    "/office/logo": 6 * 1024**2,
    "/sync/push": 16 * 1024**2,
}


def create_app(
    settings: Settings,
    id_token_verifier: IdTokenVerifier,
    mailer: Mailer,
    clock: Clock = get_system_time,
) -> FastAPI:
    context = AppContext(
        settings=settings,
        engine=create_database_engine(settings),
        clock=clock,
        session_semaphore=Semaphore(settings.database_pool_size),
    )
    revision_listener = RevisionListener(settings.database_url)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        scheduler = create_scheduler(context, mailer)
        scheduler.start()
        # A large push triggers a full collection, which would traverse every imported module.
        gc.freeze()
        async with revision_listener.run_in_background():
            yield
        scheduler.shutdown()
        context.engine.dispose()

    app = create_api(run_lifespan)
    app.state.context = context
    app.state.id_token_verifier = id_token_verifier
    app.state.revision_listener = revision_listener
    app.add_middleware(BodyLimitMiddleware, MAX_BODY_BYTES, MAX_BODY_BYTES_BY_PATH)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    return app
