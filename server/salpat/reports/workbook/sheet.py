"""Writes tables row by row, as XlsxWriter's constant-memory mode requires."""

from collections.abc import Iterable, Sequence
from datetime import date, time
from decimal import Decimal
from enum import Enum
from functools import lru_cache
from typing import Any, NamedTuple

from xlsxwriter import Workbook

from salpat.calendar.conversion import format_bikram_sambat_date
from salpat.reports.models import Language
from salpat.reports.workbook.labels import get_label

PAISA_PER_RUPEE = 100
A4_PAPER = 9
HEADER_ROW_HEIGHT = 32
HEADER_STYLE = {
    "bold": True,
    "font_color": "#FFFFFF",
    "bg_color": "#1F6B4F",
    "valign": "vcenter",
    "text_wrap": True,
}
TOTAL_STYLE = {"bold": True, "bg_color": "#E9F4EE", "top": 1}
TITLE_STYLE = {"bold": True, "font_size": 15, "font_color": "#14503B"}

CellValue = str | int | Decimal | date | time | None


class CellType(Enum):
    """The value is the Excel number format. `MONEY` takes paisa, and shows rupees in lakhs."""

    TEXT = "@"
    COUNT = "#,##0"
    QUANTITY = "#,##0.000"
    MONEY = r"[>=10000000]##\,##\,##\,##0.00;[>=100000]##\,##\,##0.00;#,##0.00"
    DATE = "yyyy-mm-dd"
    TIME = "hh:mm"

    @property
    def style(self) -> dict[str, Any]:
        if self in (CellType.TEXT, CellType.DATE, CellType.TIME):
            return {"num_format": self.value, "align": "left", "indent": 1}
        return {"num_format": self.value, "align": "right"}


class Column(NamedTuple):
    label_key: str
    cell_type: CellType = CellType.TEXT
    is_summed: bool = False


def create_summed_columns(cell_type: CellType, *label_keys: str) -> list[Column]:
    return [Column(label_key, cell_type, is_summed=True) for label_key in label_keys]


DATE_COLUMNS = (Column("date_bs"), Column("date_ad", CellType.DATE))


@lru_cache(maxsize=1024)
def create_date_cells(gregorian_date: date) -> tuple[str | None, date]:
    """Return the cells of a Bikram Sambat and a Gregorian date column."""
    return format_bikram_sambat_date(gregorian_date), gregorian_date


class Sheet:
    def __init__(
        self, workbook: Workbook, language: Language, name_key: str, widths: Sequence[int]
    ) -> None:
        self.language = language
        self._workbook = workbook
        self._row_index = 0
        self._worksheet = workbook.add_worksheet(self.get_label(name_key))
        self._worksheet.set_landscape()
        self._worksheet.set_paper(A4_PAPER)
        self._worksheet.fit_to_pages(1, 0)
        self._worksheet.set_footer("&L&A&R&P / &N")
        for column_index, width in enumerate(widths):
            self._worksheet.set_column(column_index, column_index, width)

    def get_label(self, key: str) -> str:
        return get_label(key, self.language)

    def write_line(self, text: str = "", *, is_title: bool = False) -> None:
        style = TITLE_STYLE if is_title else {}
        self._write_text(0, text, self._workbook.add_format(style))
        self._row_index += 1

    def write_table(
        self,
        columns: Sequence[Column],
        rows: Iterable[Sequence[CellValue]],
        *,
        is_header_frozen: bool = False,
    ) -> None:
        """Write a header, `rows`, a row of totals if any column is summed, and an empty row."""
        header_index = self._row_index
        self._worksheet.set_row(header_index, HEADER_ROW_HEIGHT)
        for index, cell_format in enumerate(self._create_formats(columns, HEADER_STYLE)):
            self._write_text(index, self.get_label(columns[index].label_key), cell_format)
        self._row_index += 1

        formats = self._create_formats(columns, {})
        totals: dict[int, Any] = {
            index: 0 for index, column in enumerate(columns) if column.is_summed
        }
        for row in rows:
            self._write_row(columns, row, formats)
            for index in totals:
                totals[index] += row[index] or 0

        if is_header_frozen:
            self._worksheet.freeze_panes(header_index + 1, 1)
            self._worksheet.repeat_rows(header_index)
            self._worksheet.autofilter(header_index, 0, self._row_index - 1, len(columns) - 1)
        if totals:
            cells = [totals.get(index, "") for index in range(1, len(columns))]
            total_formats = self._create_formats(columns, TOTAL_STYLE)
            self._write_row(columns, [self.get_label("total"), *cells], total_formats)
        self._row_index += 1

    def _create_formats(self, columns: Sequence[Column], style: dict[str, Any]) -> list[Any]:
        return [self._workbook.add_format(column.cell_type.style | style) for column in columns]

    def _write_row(
        self, columns: Sequence[Column], row: Sequence[CellValue], formats: Sequence[Any]
    ) -> None:
        for index, value in enumerate(row):
            if value is None:
                continue
            if isinstance(value, str):
                self._write_text(index, value, formats[index])
            elif isinstance(value, date | time):
                self._worksheet.write_datetime(self._row_index, index, value, formats[index])
            else:
                divisor = PAISA_PER_RUPEE if columns[index].cell_type is CellType.MONEY else 1
                self._worksheet.write_number(
                    self._row_index, index, float(value) / divisor, formats[index]
                )
        self._row_index += 1

    def _write_text(self, column_index: int, text: str, cell_format: object) -> None:
        """Write `text` as a string, never as a formula, link or markup."""
        position = (self._row_index, column_index)
        if not text:
            self._worksheet.write_blank(*position, None, cell_format)
        elif text.startswith("<r>"):
            # XlsxWriter copies such a string into the XML unescaped, but escapes fragments.
            self._worksheet.write_rich_string(*position, text[0], text[1], text[2:], cell_format)
        else:
            self._worksheet.write_string(*position, text, cell_format)
