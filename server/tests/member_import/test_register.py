from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter
from xlsxwriter import Workbook

from salpat.core import limits
from salpat.edits.changes import CustomerChanges
from salpat.member_import.errors import ImportFileError
from salpat.member_import.register import read_register
from salpat.member_import.schemas import ImportFileProblem
from tests.member_import.files import (
    HEADER,
    MEMBERS,
    encode_csv,
    encode_workbook,
    encode_xlsx,
    generate_members,
)

SITA, RAM = MEMBERS
TITLE_ROWS = [["Baghmara user group; register, 2083"], ["Name:", "Baghmara"], []]
SHEET_PATH = "xl/worksheets/sheet1.xml"


def read_members(content: bytes) -> list[list[str | None]]:
    return [
        [row.member_no, row.name, row.ward, row.phone, row.address]
        for row in read_register(content).rows
    ]


def get_problem(content: bytes) -> ImportFileProblem:
    with pytest.raises(ImportFileError) as error:
        read_register(content)
    return error.value.problem


def replace_in_sheet(old: bytes, new: bytes) -> bytes:
    output = BytesIO()
    with (
        ZipFile(BytesIO(encode_xlsx([HEADER, *MEMBERS]))) as source,
        ZipFile(output, "w", ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            data = source.read(name)
            target.writestr(name, data.replace(old, new) if name == SHEET_PATH else data)
    return output.getvalue()


def encode_with_shared_string(text: str, row_count: int) -> bytes:
    """Return a workbook that stores `text` once and refers to it from `row_count` rows."""
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        workbook.add_worksheet().write_column("A1", ["Name", *[text] * row_count])
    return output.getvalue()


def encode_with_phones(sita_phone: str, ram_phone: str) -> bytes:
    return encode_csv([HEADER, [*SITA[:3], sita_phone, SITA[4]], [*RAM[:3], ram_phone, RAM[4]]])


EQUIVALENT_FILES = {
    "csv": encode_csv([HEADER, *MEMBERS]),
    "xlsx": encode_xlsx([HEADER, *MEMBERS]),
    "csv title": encode_csv([*TITLE_ROWS, HEADER, *MEMBERS]),
    "xlsx title": encode_xlsx([*TITLE_ROWS, HEADER, *MEMBERS]),
    "blank rows": encode_csv([HEADER, [], SITA, ["", " ", ""], RAM, []]),
    "semicolons": encode_csv([*TITLE_ROWS, HEADER, *MEMBERS], ";"),
    "tabs": encode_csv([HEADER, *MEMBERS], "\t"),
    "byte order mark": encode_csv([HEADER, *MEMBERS], encoding="utf-8-sig"),
    "letter case": encode_csv(
        [[" MEMBER_NUMBER", "name", "WARD NO", "Mobile", "ADDRESS"], *MEMBERS]
    ),
    "nepali headers": encode_csv([["सदस्यता नम्बर", "नाम, थर", "वडा नं.", "फोन", "ठेगाना"], *MEMBERS]),
    "bilingual headers": encode_csv(
        [["Member #", "नाम (Name)", "Ward / वडा", *HEADER[3:]], *MEMBERS]
    ),
    "column order": encode_csv(row[::-1] for row in [HEADER, *MEMBERS]),
    "serial numbers": encode_xlsx([["S.N.", *HEADER], [1, *SITA], [2, *RAM], [3], [4]]),
    "repeated header and total": encode_csv([HEADER, SITA, HEADER, RAM, ["", "जम्मा", "2"]]),
    "devanagari digits": encode_csv([HEADER, ["२१४", SITA[1], "५", "९८४५०१२३४५", SITA[4]], RAM]),
    "number cells": encode_xlsx([HEADER, [214, SITA[1], 5.0, 9845012345.0, SITA[4]], RAM]),
    "full-width digits": encode_with_phones("９８４５０１２３４５", RAM[3]),
    "formatted numbers": encode_with_phones("9845012345.0", "9,81,23,45,670"),
    "scientific notation": encode_with_phones("9.845012345E+09", "9,812345670E+09"),
    "text markers": encode_with_phones("'9845012345", '="9812345670"'),
    "surname and tole columns": encode_csv(
        [
            ["Member no.", "नाम", "थर", "Ward", "Phone", "टोल", "Address"],
            ["214", "Sita", "Chaudhary", "5", "9845012345", "Sauraha", "Ratnanagar"],
            ["215", "राम", "महतो", "6", "9812345670", "बछौली", "-"],
        ]
    ),
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_a_file_as_people_save_it_gives_the_clean_result(variant: str) -> None:
    assert read_members(EQUIVALENT_FILES[variant]) == MEMBERS


def test_row_numbers_count_titles_and_blank_rows() -> None:
    rows = [*TITLE_ROWS, HEADER, SITA, [], RAM]

    for content in (encode_csv(rows), encode_xlsx(rows)):
        assert [row.row_number for row in read_register(content).rows] == [5, 7]


def test_every_worksheet_with_a_header_is_read_and_the_others_are_named() -> None:
    register = read_register(
        encode_workbook(
            {"Notes": [["Draft"]], "Ward 5": [HEADER, SITA], "Ward 6": [[*HEADER, "Age"], RAM]}
        )
    )

    assert [(row.sheet_name, row.name) for row in register.rows] == [
        ("Ward 5", SITA[1]),
        ("Ward 6", RAM[1]),
    ]
    assert (register.ignored_sheet_names, register.ignored_headers) == (["Notes"], ["Age"])


@pytest.mark.parametrize(
    ("cells", "cause", "column"),
    [
        (["216", "", "5"], "missing_name", None),
        (["216", "12345"], "invalid_name", "name"),
        (["216", "x" * 121], "too_long", "name"),
        (["216", "???? ????"], "lost_characters", "name"),
        (["216", "#REF!"], "formula_error", "name"),
        (["216", "Gita", "5", "ask her son"], "invalid_phone", "phone"),
        (["216", "Gita", "5", "9.84501E+09"], "rounded_number", "phone"),
        ([date(2027, 3, 12), "Gita"], "date_value", "memberNo"),
    ],
)
def test_a_faulty_row_names_its_cause_and_spares_the_other_rows(
    cells: list[object], cause: str, column: str | None
) -> None:
    sita, faulty_row, ram = read_register(encode_xlsx([HEADER, SITA, cells, RAM])).rows

    assert faulty_row.fault is not None
    assert (faulty_row.fault.cause, faulty_row.fault.column) == (cause, column)
    assert (sita.fault, ram.fault) == (None, None)


def test_an_unquoted_delimiter_makes_the_row_faulty() -> None:
    [row] = read_register(b"Name,Ward\nChaudhary, Sita,5\n").rows

    assert row.fault is not None
    assert row.fault.cause == "extra_cells"


REFUSED_FILES = {
    "empty": (b"", "no_rows"),
    "header only": (encode_xlsx([HEADER]), "no_rows"),
    "no header": (encode_csv(MEMBERS), "no_name_column"),
    "utf-16": (encode_csv([HEADER, *MEMBERS], encoding="utf-16"), "not_utf8"),
    "windows-1252": (encode_csv([["Name"], ["José"]], encoding="cp1252"), "not_utf8"),
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(512), "legacy_workbook"),
    "truncated xlsx": (encode_xlsx([HEADER, SITA])[:1000], "unreadable_workbook"),
    "xml entities": (
        replace_in_sheet(b"<worksheet", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet'),
        "unreadable_workbook",
    ),
    "large file": (bytes(limits.IMPORT_FILE_BYTES + 1), "too_large"),
    "large expansion": (
        replace_in_sheet(b"<sheetData>", b"<sheetData>" + b" " * 2**26),
        "too_large",
    ),
    "many elements": (replace_in_sheet(b"</row>", b"<c/>" * 400_000 + b"</row>"), "too_large"),
    "repeated long text": (encode_with_shared_string("a" * 30_000, 300), "too_large"),
    "distant row": (replace_in_sheet(b'<row r="3"', b'<row r="999999999"'), "too_many_rows"),
    "many rows": (
        encode_csv([HEADER, *generate_members(limits.IMPORT_ROW_COUNT + 1)]),
        "too_many_rows",
    ),
}


@pytest.mark.parametrize("variant", REFUSED_FILES)
def test_a_refused_file_names_its_cause(variant: str) -> None:
    content, cause = REFUSED_FILES[variant]

    assert get_problem(content).cause == cause


def test_an_unclosed_quote_is_refused_with_its_row_number() -> None:
    problem = get_problem(b'Name,Ward\nSita,5\n"Ram,6\nGita,7\n')

    assert (problem.cause, problem.row_number) == ("bad_quotes", 3)


def test_two_columns_for_one_field_are_refused_with_the_second_header() -> None:
    problem = get_problem(b"Name,Phone,Mobile\nSita,056580123,9845012345\n")

    assert (problem.cause, problem.header) == ("repeated_column", "Mobile")


@given(st.lists(st.lists(st.text(max_size=50), max_size=6), max_size=5))
def test_any_row_without_a_fault_is_a_valid_customer(rows: list[list[str]]) -> None:
    adapter = TypeAdapter(CustomerChanges)

    for row in read_register(encode_csv([HEADER, SITA, *rows])).rows:
        fields = row.model_dump(by_alias=False, include=set(CustomerChanges.__optional_keys__))
        assert row.fault is not None or adapter.validate_python(fields) == fields
