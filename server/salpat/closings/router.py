from typing import Annotated

from fastapi import APIRouter, Query

from salpat.auth.dependencies import ClerkOrAdmin
from salpat.closings.history import get_closing_history
from salpat.closings.schemas import ClosingHistory, ClosingQuery
from salpat.core.dependencies import SessionDep

router = APIRouter(prefix="/closings", tags=["closings"])


@router.get("")
def list_closings(
    query: Annotated[ClosingQuery, Query()], staff: ClerkOrAdmin, session: SessionDep
) -> ClosingHistory:
    return get_closing_history(session, staff, query)
