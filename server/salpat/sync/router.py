from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket

from salpat.auth.dependencies import AnyStaff, RenewedToken
from salpat.core.dependencies import ContextDep, NowDep, SessionDep
from salpat.installations.service import record_sync
from salpat.sync.live import serve_live_socket
from salpat.sync.pull import pull_page
from salpat.sync.push import push_batch
from salpat.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_records(
    body: PushRequest, staff: AnyStaff, session: SessionDep, now: NowDep
) -> PushResponse:
    return push_batch(session, staff, body.installation_id, body.records, now)


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    query: Annotated[PullQuery, Query()],
    staff: AnyStaff,
    renewed_token: RenewedToken,
    session: SessionDep,
    now: NowDep,
) -> Response:
    page_json = pull_page(session, staff, query, renewed_token, now)
    record_sync(session, staff, query.installation_id, now)
    return Response(page_json, media_type="application/json")


@router.websocket("/live")
async def watch_revisions(websocket: WebSocket, context: ContextDep) -> None:
    await serve_live_socket(websocket, context, websocket.app.state.revision_listener)
