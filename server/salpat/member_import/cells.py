"""Turns a cell into a field's text, undoing what spreadsheet programs do to numbers."""

import re
from datetime import date, time, timedelta
from decimal import Decimal

from salpat.core.text import normalize_text
from salpat.member_import.errors import ImportRowError
from salpat.member_import.schemas import ImportRowCause, RegisterColumn

LATIN_DIGITS = str.maketrans("०१२३४५६७८९０１２３４５６７８９", "0123456789" * 2)
PLACEHOLDERS = {"", "-", "--", "–", "—", "n/a", "#n/a", "na", "nan", "nil", "none", "null", "छैन"}
NUMBER_COLUMNS = {RegisterColumn.MEMBER_NO, RegisterColumn.WARD, RegisterColumn.PHONE}

CONTROL_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f]|_x000D_")
INVISIBLE_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
JOINER_PATTERN = re.compile("[\u200c\u200d]")
FORMULA_ERROR_PATTERN = re.compile(r"#(REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|ERROR!|#+)")
# A program that saves in a legacy code page writes `?` for each Devanagari character.
LOST_CHARACTERS_PATTERN = re.compile("\\?\\?|\ufffd")
# `'0123` and `="0123"` keep a number as text.
TEXT_MARKER_PATTERN = re.compile(r"""^'(.*)$|^="(.*)"$""")
FORMATTED_INTEGER_PATTERN = re.compile(r"(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.0+)?")
SCIENTIFIC_PATTERN = re.compile(r"\d(?:[.,](\d+))?[eE]\+(\d{1,2})|\d[.,](\d+)[eE](\d{1,2})")


def format_cell(cell: object) -> str:
    """Return the cell as NFC text with single spaces and no control characters."""
    if cell is None:
        return ""
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    text = INVISIBLE_PATTERN.sub("", CONTROL_PATTERN.sub(" ", str(cell)))
    return normalize_text(" ".join(text.split()))


def normalize_key(text: str) -> str:
    """Return the form in which two spellings of one value are equal."""
    return " ".join(JOINER_PATTERN.sub("", text).translate(LATIN_DIGITS).casefold().split())


def parse_number_text(text: str, column: RegisterColumn) -> str:
    text = TEXT_MARKER_PATTERN.sub(r"\1\2", text).translate(LATIN_DIGITS).strip()
    if match := FORMATTED_INTEGER_PATTERN.fullmatch(text):
        return match[1].replace(",", "")
    if match := SCIENTIFIC_PATTERN.fullmatch(text):
        number = Decimal(text.replace(",", "."))
        fraction_digits, exponent = match[1] or match[3] or "", int(match[2] or match[4])
        # `9.84501E+09` has lost the last four digits of its phone number.
        if len(fraction_digits) < exponent or number != int(number):
            raise ImportRowError(ImportRowCause.ROUNDED_NUMBER, column, text)
        return str(int(number))
    return text


def parse_cell(cell: object, column: RegisterColumn) -> str:
    """Return the empty string for a blank cell or a placeholder such as `-`."""
    text = format_cell(cell)
    if text.casefold() in PLACEHOLDERS:
        return ""
    if isinstance(cell, date | time | timedelta):
        raise ImportRowError(ImportRowCause.DATE_VALUE, column, text)
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise ImportRowError(ImportRowCause.FORMULA_ERROR, column, text)
    if LOST_CHARACTERS_PATTERN.search(text):
        raise ImportRowError(ImportRowCause.LOST_CHARACTERS, column, text)
    return parse_number_text(text, column) if column in NUMBER_COLUMNS else text
