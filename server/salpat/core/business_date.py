from datetime import date, datetime, timedelta, timezone

NEPAL_TIME_ZONE = timezone(timedelta(hours=5, minutes=45))


def get_business_date(instant: datetime) -> date:
    """Return the date of `instant` at UTC+5:45."""
    return instant.astimezone(NEPAL_TIME_ZONE).date()
