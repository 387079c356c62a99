import json
from datetime import date, datetime
from decimal import Decimal

import pytest

from salpat.bills.totals import calculate_line_total
from salpat.calendar.conversion import format_bikram_sambat_date
from salpat.core.business_date import get_business_date
from tests.support import VECTOR_DIRECTORY

MONEY_VECTORS = json.loads((VECTOR_DIRECTORY / "money.json").read_bytes())
DATE_VECTORS = json.loads((VECTOR_DIRECTORY / "dates.json").read_bytes())


@pytest.mark.parametrize("vector", MONEY_VECTORS["lineTotal"], ids=str)
def test_line_totals_match_the_apps(vector: dict[str, int]) -> None:
    quantity = Decimal(vector["quantityThousandths"]) / 1000

    assert calculate_line_total(quantity, vector["unitPricePaisa"]) == vector["expected"]


@pytest.mark.parametrize("vector", DATE_VECTORS["businessDate"], ids=str)
def test_business_dates_match_the_apps(vector: dict[str, str]) -> None:
    assert str(get_business_date(datetime.fromisoformat(vector["instant"]))) == vector["expected"]


@pytest.mark.parametrize("vector", DATE_VECTORS["bikramSambat"], ids=str)
def test_bikram_sambat_dates_match_the_apps(vector: dict[str, str]) -> None:
    gregorian_date = date.fromisoformat(vector["gregorianDate"])

    assert format_bikram_sambat_date(gregorian_date) == vector["bikramSambatDate"]


@pytest.mark.parametrize("year", [1970, 2099])
def test_a_date_outside_the_calendar_table_has_no_bikram_sambat_date(year: int) -> None:
    assert format_bikram_sambat_date(date(year, 1, 1)) is None
