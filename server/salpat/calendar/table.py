"""Bikram Sambat month lengths. Phones download the table when its version passes their own."""

from datetime import date
from pathlib import Path

from salpat.core.schema import ApiModel

TABLE_PATH = Path(__file__).with_name("bikram_sambat.json")


class CalendarTable(ApiModel):
    version: int
    first_year: int
    # The AD date of 1 Baisakh of `first_year`.
    first_date: date
    month_lengths: list[list[int]]


CALENDAR_TABLE = CalendarTable.model_validate_json(TABLE_PATH.read_bytes())
