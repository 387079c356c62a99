"""Route dependencies for the resources that `create_app` builds."""

from collections.abc import AsyncIterator, Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from anyio import Semaphore
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine
from sqlmodel import Session

from salpat.core.clock import Clock
from salpat.core.database import open_session
from salpat.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: Engine
    clock: Clock
    session_semaphore: Semaphore


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_settings(context: ContextDep) -> Settings:
    return context.settings


async def get_request_time(context: ContextDep) -> datetime:
    return context.clock()


async def limit_open_sessions(context: ContextDep) -> AsyncIterator[None]:
    """Queue requests in the event loop when all pooled connections are in use.

    Otherwise waiting requests fill the thread pool, and those that hold a connection get no
    thread to finish on.
    """
    async with context.session_semaphore:
        yield


def get_session(
    context: ContextDep, _: Annotated[None, Depends(limit_open_sessions, scope="function")]
) -> Iterator[Session]:
    with open_session(context.engine) as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
NowDep = Annotated[datetime, Depends(get_request_time)]
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
