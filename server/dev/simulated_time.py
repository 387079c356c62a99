"""Lets a request choose the server's time, so that a simulation can skip days."""

from contextvars import ContextVar
from datetime import datetime

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from salpat.core.clock import get_system_time

simulated_time: ContextVar[datetime | None] = ContextVar("simulated_time", default=None)


def get_simulated_time() -> datetime:
    return simulated_time.get() or get_system_time()


class SimulatedTimeMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        text = Headers(scope=scope).get("X-Simulated-Time") if scope["type"] == "http" else None
        simulated_time.set(datetime.fromisoformat(text) if text else None)
        await self.app(scope, receive, send)
