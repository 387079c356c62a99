"""The live socket. It sends only the office's revision; the phone pulls the rows."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from salpat.auth.access import authenticate_staff
from salpat.core.database import open_session
from salpat.core.dependencies import AppContext
from salpat.core.errors import AuthenticationError, PermissionDeniedError
from salpat.core.schema import ApiModel
from salpat.offices.models import Office
from salpat.sync.listener import RevisionListener

UNAUTHORIZED_CLOSE_CODE = 4401
TOKEN_TIMEOUT_SECONDS = 15


class TokenMessage(ApiModel):
    token: str


async def serve_live_socket(
    websocket: WebSocket, context: AppContext, listener: RevisionListener
) -> None:
    await websocket.accept()
    try:
        await stream_revisions(websocket, context, listener, await receive_token(websocket))
    except* WebSocketDisconnect:
        pass
    except* (AuthenticationError, PermissionDeniedError, ValidationError):
        await close_socket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* (TimeoutError, SQLAlchemyError):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def stream_revisions(
    websocket: WebSocket, context: AppContext, listener: RevisionListener, token: str
) -> None:
    office = await authorize_office(context, token)
    with listener.subscribe(office.id) as change_event:
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(discard_messages, websocket)
            sent_revision = None
            while True:
                change_event.clear()
                # A deactivation changes the revision too, so this check ends the socket at once.
                revision = (await authorize_office(context, token)).revision_counter
                if revision != sent_revision:
                    await websocket.send_json({"revision": revision})
                    sent_revision = revision
                await change_event.wait()


async def authorize_office(context: AppContext, token: str) -> Office:
    """Return the current office row of the active staff member that `token` names."""

    def load_office() -> Office:
        with open_session(context.engine) as session:
            staff = authenticate_staff(session, context.settings, token, context.clock())
            return session.get_one(Office, staff.office_id)

    async with context.session_semaphore:
        return await run_in_threadpool(load_office)


async def receive_message(websocket: WebSocket) -> str:
    """Return the next text message, or an empty string for a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        return TokenMessage.model_validate_json(await receive_message(websocket)).token


async def discard_messages(websocket: WebSocket) -> None:
    """Raise WebSocketDisconnect when the phone disconnects."""
    while True:
        await receive_message(websocket)


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(code)
