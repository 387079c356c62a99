from enum import StrEnum

from salpat.core.schema import ApiModel


class RegisterColumn(StrEnum):
    MEMBER_NO = "memberNo"
    NAME = "name"
    SURNAME = "surname"
    WARD = "ward"
    PHONE = "phone"
    TOLE = "tole"
    ADDRESS = "address"


class ImportFileCause(StrEnum):
    TOO_LARGE = "too_large"
    TOO_MANY_ROWS = "too_many_rows"
    LEGACY_WORKBOOK = "legacy_workbook"
    UNREADABLE_WORKBOOK = "unreadable_workbook"
    NOT_UTF8 = "not_utf8"
    BAD_QUOTES = "bad_quotes"
    NO_NAME_COLUMN = "no_name_column"
    REPEATED_COLUMN = "repeated_column"
    NO_ROWS = "no_rows"


class ImportFileProblem(ApiModel):
    """Why no row of a file can be read."""

    cause: ImportFileCause
    row_number: int | None
    header: str | None


class ImportRowCause(StrEnum):
    MISSING_NAME = "missing_name"
    INVALID_NAME = "invalid_name"
    INVALID_PHONE = "invalid_phone"
    TOO_LONG = "too_long"
    ROUNDED_NUMBER = "rounded_number"
    DATE_VALUE = "date_value"
    FORMULA_ERROR = "formula_error"
    LOST_CHARACTERS = "lost_characters"
    EXTRA_CELLS = "extra_cells"
    REPEATED_ROW = "repeated_row"
    MEMBER_NO_TAKEN = "member_no_taken"


class ImportRowFault(ApiModel):
    cause: ImportRowCause
    column: RegisterColumn | None
    # The start of the faulty cell, or the name of the customer who has the member number.
    value: str | None
    # The earlier row that this one repeats.
    other_row_number: int | None


class ImportRow(ApiModel):
    # None unless members come from several worksheets.
    sheet_name: str | None
    row_number: int
    name: str
    member_no: str | None
    ward: str | None
    phone: str | None
    address: str | None
    fault: ImportRowFault | None


class ImportRowGroup(ApiModel):
    count: int
    # The first rows of the group; `count` covers all of them.
    rows: list[ImportRow]


class ImportPreview(ApiModel):
    new: ImportRowGroup
    existing: ImportRowGroup
    faulty: ImportRowGroup
    ignored_headers: list[str]
    ignored_sheet_names: list[str]


class ImportResult(ApiModel):
    added_count: int
    existing_count: int
    faulty_count: int
