"""Reads an uploaded xlsx or UTF-8 CSV file into rows of cells, within fixed limits."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing, suppress
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from openpyxl import load_workbook

from salpat.core import limits
from salpat.member_import.errors import ImportFileError
from salpat.member_import.headers import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    SheetRow,
    count_known_columns,
)
from salpat.member_import.schemas import ImportFileCause

ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file and a password-protected .xlsx file are both OLE containers.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
DELIMITERS = ",;\t|"

MAX_EXPANDED_BYTES = 32 * 1024**2
# Parsing time follows the element count: this admits 20,000 rows of about 20 columns.
MAX_XML_ELEMENT_COUNT = 1_000_000
# A workbook stores a repeated string once, so its size does not bound the text of its cells.
MAX_CHARACTER_COUNT = limits.IMPORT_FILE_BYTES
MAX_SHEET_COUNT = 50
MAX_ROW_NUMBER = 100_000
# Leaves room for titles, repeated headers and totals. `register` applies the exact limit.
MAX_FILLED_ROW_COUNT = limits.IMPORT_ROW_COUNT + 2_000


@dataclass(frozen=True)
class Sheet:
    name: str
    # Blank rows are left out.
    rows: list[SheetRow]


def read_sheets(content: bytes) -> list[Sheet]:
    if len(content) > limits.IMPORT_FILE_BYTES:
        raise ImportFileError(ImportFileCause.TOO_LARGE)
    if content.startswith(OLE_SIGNATURE):
        raise ImportFileError(ImportFileCause.LEGACY_WORKBOOK)
    if not content.startswith(ZIP_SIGNATURE):
        return [read_csv(content)]
    try:
        return read_workbook(content)
    except ImportFileError:
        raise
    # openpyxl has no exception type of its own for a damaged archive or malformed XML.
    except Exception as error:
        raise ImportFileError(ImportFileCause.UNREADABLE_WORKBOOK) from error


def iterate_filled_rows(rows: Iterable[Sequence[object]]) -> Iterator[SheetRow]:
    for number, cells in enumerate(rows, start=1):
        if number > MAX_ROW_NUMBER:
            raise ImportFileError(ImportFileCause.TOO_MANY_ROWS)
        if any(cells):
            yield SheetRow(number, cells)


def collect_rows(rows: Iterable[Sequence[object]], max_row_count: int) -> list[SheetRow]:
    filled_rows = list(islice(iterate_filled_rows(rows), max_row_count + 1))
    if len(filled_rows) > max_row_count:
        raise ImportFileError(ImportFileCause.TOO_MANY_ROWS)
    return filled_rows


def check_expanded_size(content: bytes) -> None:
    with ZipFile(BytesIO(content)) as archive:
        members = archive.infolist()
        if sum(member.file_size for member in members) > MAX_EXPANDED_BYTES:
            raise ImportFileError(ImportFileCause.TOO_LARGE)
        element_count = 0
        for member in members:
            with archive.open(member) as member_file:
                # An unbounded read would inflate everything before it checked the declared size.
                data = member_file.read(member.file_size)
            element_count += data.count(b"<") - data.count(b"</")
    if element_count > MAX_XML_ELEMENT_COUNT:
        raise ImportFileError(ImportFileCause.TOO_LARGE)


def read_workbook(content: bytes) -> list[Sheet]:
    check_expanded_size(content)
    sheets: list[Sheet] = []
    remaining_row_count = MAX_FILLED_ROW_COUNT
    workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        if len(workbook.worksheets) > MAX_SHEET_COUNT:
            raise ImportFileError(ImportFileCause.TOO_LARGE)
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state != "visible":
                continue
            # Some programs declare a smaller range than the one they fill.
            worksheet.reset_dimensions()
            cell_rows = worksheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
            rows = collect_rows(cell_rows, remaining_row_count)
            remaining_row_count -= len(rows)
            sheets.append(Sheet(worksheet.title, rows))
    if count_characters(sheets) > MAX_CHARACTER_COUNT:
        raise ImportFileError(ImportFileCause.TOO_LARGE)
    return sheets


def count_characters(sheets: Iterable[Sheet]) -> int:
    cells = (cell for sheet in sheets for row in sheet.rows for cell in row.cells)
    return sum(len(cell) for cell in cells if isinstance(cell, str))


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would merge every later row into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise ImportFileError(ImportFileCause.BAD_QUOTES, row_number) from error


def count_header_columns(text: str, delimiter: str) -> int:
    """Return how many columns the best header row has when `delimiter` splits it."""
    column_count = 0
    rows = iterate_filled_rows(iterate_csv_rows(text, delimiter))
    # A wrong delimiter makes valid quoting look malformed.
    with suppress(ImportFileError):
        for row in islice(rows, HEADER_SEARCH_ROW_COUNT):
            column_count = max(column_count, count_known_columns(row))
    return column_count


def read_csv(content: bytes) -> Sheet:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ImportFileError(ImportFileCause.NOT_UTF8) from error
    delimiter = max(DELIMITERS, key=lambda candidate: count_header_columns(text, candidate))
    return Sheet("", collect_rows(iterate_csv_rows(text, delimiter), MAX_FILLED_ROW_COUNT))
