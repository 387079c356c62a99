from fastapi import APIRouter

from salpat.auth.dependencies import AnyStaff
from salpat.calendar.table import CALENDAR_TABLE, CalendarTable

router = APIRouter(tags=["calendar"])


@router.get("/calendar")
async def get_calendar(_: AnyStaff) -> CalendarTable:
    return CALENDAR_TABLE
