"""Recognizes the English and Nepali headers of a member register."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from salpat.member_import.cells import format_cell, normalize_key
from salpat.member_import.errors import MAX_QUOTED_LENGTH, ImportFileError
from salpat.member_import.schemas import ImportFileCause, RegisterColumn

# How many non-blank rows at the top of a sheet may be its header.
HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 64

ALIASES_BY_COLUMN = {
    RegisterColumn.MEMBER_NO: (
        "member no, member id, membership no, membership id, household no, "
        "सदस्यता नं, सदस्य नं, उपभोक्ता नं, उपभोक्ता सदस्यता नं, घरधुरी नं"
    ),
    RegisterColumn.NAME: (
        "name, full name, first name, member name, member's name, name of member, customer name, "
        "household head, नाम, नाम थर, पूरा नाम, पुरा नाम, सदस्यको नाम, सदस्यको नाम थर, "
        "उपभोक्ताको नाम, उपभोक्ताको नाम थर, घरमुलीको नाम, घरमूलीको नाम, ग्राहकको नाम"
    ),
    RegisterColumn.SURNAME: "surname, last name, थर",
    RegisterColumn.WARD: "ward, ward no, वडा, वडा नं, वार्ड, वार्ड नं",
    RegisterColumn.PHONE: (
        "phone, phone no, mobile, mobile no, mobile phone, contact, contact no, telephone, "
        "फोन, फोन नं, मोबाइल, मोबाइल नं, मोबाईल, मोबाईल नं, सम्पर्क, सम्पर्क नं"
    ),
    RegisterColumn.TOLE: "tole, tol, hamlet, टोल",
    RegisterColumn.ADDRESS: "address, ठेगाना",
}

PUNCTUATION_PATTERN = re.compile(r"[\s.,:_*'’।/()-]+")
NUMBER_WORD_PATTERN = re.compile(r"(number|num|#|नम्बर|नंबर|नं|न)$")
# A bilingual header, such as `नाम (Name)` or `Phone / फोन`, is known by either part.
PART_SEPARATOR_PATTERN = re.compile(r"[/()]")


@dataclass(frozen=True)
class SheetRow:
    # One-based, as a spreadsheet program shows it.
    number: int
    cells: Sequence[object]


@dataclass(frozen=True)
class Header:
    row: SheetRow
    indexes: dict[RegisterColumn, int]
    ignored_titles: list[str]


def normalize_title(title: str) -> str:
    return NUMBER_WORD_PATTERN.sub("no", PUNCTUATION_PATTERN.sub("", normalize_key(title)))


COLUMNS_BY_TITLE = {
    normalize_title(alias): column
    for column, aliases in ALIASES_BY_COLUMN.items()
    for alias in aliases.split(",")
}


def identify_column(title: str) -> RegisterColumn | None:
    parts = [title, *PART_SEPARATOR_PATTERN.split(title, maxsplit=2)]
    return next(filter(None, (COLUMNS_BY_TITLE.get(normalize_title(part)) for part in parts)), None)


def list_titles(row: SheetRow) -> list[str]:
    return [format_cell(cell) for cell in row.cells[:MAX_COLUMN_COUNT]]


def count_known_columns(row: SheetRow) -> int:
    """Return 0 for a row that cannot be the header because it has no name column."""
    columns = {identify_column(title) for title in list_titles(row)} - {None}
    return len(columns) if RegisterColumn.NAME in columns else 0


def find_header(rows: Sequence[SheetRow]) -> Header | None:
    """Return the row with the most known titles, so that `Name:` in a letterhead is passed over."""
    row = max(rows[:HEADER_SEARCH_ROW_COUNT], key=count_known_columns, default=None)
    if row is None or count_known_columns(row) == 0:
        return None
    header = Header(row, indexes={}, ignored_titles=[])
    for index, title in enumerate(list_titles(row)):
        column = identify_column(title)
        quoted_title = title[:MAX_QUOTED_LENGTH]
        if column in header.indexes:
            raise ImportFileError(ImportFileCause.REPEATED_COLUMN, row.number, quoted_title)
        if column is not None:
            header.indexes[column] = index
        elif title:
            header.ignored_titles.append(quoted_title)
    return header
