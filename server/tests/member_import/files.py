"""Builders of register files."""

import csv
from collections.abc import Iterable, Mapping, Sequence
from io import BytesIO, StringIO

from openpyxl import Workbook

Rows = Iterable[Sequence[object]]

HEADER = ["Member no.", "Name", "Ward", "Phone", "Address"]
MEMBERS = [
    ["214", "Sita Chaudhary", "5", "9845012345", "Sauraha, Ratnanagar"],
    ["215", "राम महतो", "6", "9812345670", "बछौली"],
]


def encode_csv(rows: Rows, delimiter: str = ",", encoding: str = "utf-8") -> bytes:
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def encode_workbook(rows_by_sheet_name: Mapping[str, Rows]) -> bytes:
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_xlsx(rows: Rows) -> bytes:
    return encode_workbook({"Members": rows})


def generate_members(count: int) -> list[list[str]]:
    return [
        [str(number), "सीता चौधरी", str(number % 9 + 1), str(9800000000 + number), "सौराहा"]
        for number in range(1, count + 1)
    ]
