from typing import Annotated

from fastapi import APIRouter, Query

from salpat.auth.dependencies import ClerkOrAdmin
from salpat.bills.history import get_bill_history
from salpat.bills.schemas import BillHistory, HistoryQuery
from salpat.core.dependencies import SessionDep

router = APIRouter(prefix="/bills", tags=["bills"])


@router.get("")
def list_bills(
    query: Annotated[HistoryQuery, Query()], staff: ClerkOrAdmin, session: SessionDep
) -> BillHistory:
    return get_bill_history(session, staff.office_id, query)
