from datetime import date

from salpat.calendar.table import CALENDAR_TABLE


def format_bikram_sambat_date(gregorian_date: date) -> str | None:
    """Return a date such as `2083-09-26`, or None outside the calendar table."""
    day_offset = (gregorian_date - CALENDAR_TABLE.first_date).days
    if day_offset < 0:
        return None
    for year, month_lengths in enumerate(CALENDAR_TABLE.month_lengths, CALENDAR_TABLE.first_year):
        for month, month_length in enumerate(month_lengths, 1):
            if day_offset < month_length:
                return f"{year}-{month:02d}-{day_offset + 1:02d}"
            day_offset -= month_length
    return None
