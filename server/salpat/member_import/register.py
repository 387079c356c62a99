"""Parses the rows under each sheet's header into members."""

import re
from dataclasses import dataclass, field

from salpat.core import limits
from salpat.member_import.cells import format_cell, normalize_key, parse_cell
from salpat.member_import.errors import ImportFileError, ImportRowError
from salpat.member_import.headers import Header, SheetRow, find_header, identify_column
from salpat.member_import.schemas import ImportFileCause, ImportRow, ImportRowCause
from salpat.member_import.schemas import RegisterColumn as Column
from salpat.member_import.sheets import read_sheets

TOTAL_PATTERN = re.compile(r"(grand total|sub ?total|total|कुल जम्मा|जम्मा|कुल)[\s\d:.,-]*")
# One or more numbers of at least six digits.
PHONE_PATTERN = re.compile(r"(?=(?:\D*\d){6})[\d +()./,;-]+")

MAX_LENGTHS = {
    Column.NAME: limits.NAME_LENGTH,
    Column.MEMBER_NO: limits.SHORT_TEXT_LENGTH,
    Column.WARD: limits.SHORT_TEXT_LENGTH,
    Column.PHONE: limits.SHORT_TEXT_LENGTH,
    Column.ADDRESS: limits.LONG_TEXT_LENGTH,
}


@dataclass
class Register:
    rows: list[ImportRow] = field(default_factory=list)
    ignored_headers: list[str] = field(default_factory=list)
    ignored_sheet_names: list[str] = field(default_factory=list)


def read_register(content: bytes) -> Register:
    """Read every worksheet that has a name column: a register often has one for each ward."""
    sheets = [sheet for sheet in read_sheets(content) if sheet.rows]
    headers = [find_header(sheet.rows) for sheet in sheets]
    header_count = sum(header is not None for header in headers)
    if sheets and header_count == 0:
        raise ImportFileError(ImportFileCause.NO_NAME_COLUMN)

    register = Register()
    for sheet, header in zip(sheets, headers, strict=True):
        if header is None:
            register.ignored_sheet_names.append(sheet.name)
            continue
        sheet_name = sheet.name if header_count > 1 else None
        register.ignored_headers += header.ignored_titles
        register.rows += [
            parse_row(row, header, sheet_name)
            for row in sheet.rows
            if row.number > header.row.number and is_member_row(row, header)
        ]
    if not register.rows:
        raise ImportFileError(ImportFileCause.NO_ROWS)
    if len(register.rows) > limits.IMPORT_ROW_COUNT:
        raise ImportFileError(ImportFileCause.TOO_MANY_ROWS)
    return register


def get_cell(row: SheetRow, header: Header, column: Column) -> object:
    index = header.indexes.get(column)
    return row.cells[index] if index is not None and index < len(row.cells) else None


def is_member_row(row: SheetRow, header: Header) -> bool:
    """Return False for a row that holds only a serial number, a repeated header or a total."""
    name = format_cell(get_cell(row, header, Column.NAME))
    if not name and not any(format_cell(get_cell(row, header, key)) for key in header.indexes):
        return False
    first_cell = next(text for text in map(format_cell, row.cells) if text)
    is_total = any(TOTAL_PATTERN.fullmatch(normalize_key(text)) for text in (first_cell, name))
    return not is_total and identify_column(name) != Column.NAME


def parse_fields(row: SheetRow, header: Header) -> dict[Column, str]:
    # An unquoted delimiter inside a value has moved every later cell to the next column.
    if any(map(format_cell, row.cells[len(header.row.cells) :])):
        raise ImportRowError(ImportRowCause.EXTRA_CELLS)
    fields = dict.fromkeys(Column, "") | {
        column: parse_cell(get_cell(row, header, column), column) for column in header.indexes
    }
    if not fields[Column.NAME]:
        raise ImportRowError(ImportRowCause.MISSING_NAME)
    fields[Column.NAME] = f"{fields[Column.NAME]} {fields[Column.SURNAME]}".strip()
    fields[Column.ADDRESS] = ", ".join(filter(None, [fields[Column.TOLE], fields[Column.ADDRESS]]))

    for column, max_length in MAX_LENGTHS.items():
        if len(fields[column]) > max_length:
            raise ImportRowError(ImportRowCause.TOO_LONG, column, fields[column])
    if not any(character.isalpha() for character in fields[Column.NAME]):
        raise ImportRowError(ImportRowCause.INVALID_NAME, Column.NAME, fields[Column.NAME])
    if fields[Column.PHONE] and not PHONE_PATTERN.fullmatch(fields[Column.PHONE]):
        raise ImportRowError(ImportRowCause.INVALID_PHONE, Column.PHONE, fields[Column.PHONE])
    return fields


def parse_row(row: SheetRow, header: Header, sheet_name: str | None) -> ImportRow:
    try:
        fields, fault = parse_fields(row, header), None
    except ImportRowError as error:
        name = format_cell(get_cell(row, header, Column.NAME))[: limits.NAME_LENGTH]
        fields, fault = {Column.NAME: name}, error.fault
    return ImportRow(
        sheet_name=sheet_name,
        row_number=row.number,
        name=fields[Column.NAME],
        member_no=fields.get(Column.MEMBER_NO) or None,
        ward=fields.get(Column.WARD) or None,
        phone=fields.get(Column.PHONE) or None,
        address=fields.get(Column.ADDRESS) or None,
        fault=fault,
    )
