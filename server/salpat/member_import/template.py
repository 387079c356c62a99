"""The empty workbook that an admin shares with whoever types the register."""

from io import BytesIO
from typing import Literal

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.styles.numbers import FORMAT_TEXT

TemplateLanguage = Literal["en", "ne"]

TITLES: dict[TemplateLanguage, list[str]] = {
    "en": ["Member no.", "Name", "Ward", "Phone", "Address"],
    "ne": ["सदस्यता नं.", "नाम", "वडा", "फोन", "ठेगाना"],
}
COLUMN_WIDTHS = [14, 32, 8, 18, 36]


def create_template(language: TemplateLanguage) -> bytes:
    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.append(TITLES[language])
    worksheet.freeze_panes = "A2"
    for cell, width in zip(worksheet[1], COLUMN_WIDTHS, strict=True):
        cell.font = Font(bold=True, color="FFFFFF")
        cell.fill = PatternFill("solid", fgColor="1F6B4F")
        column = worksheet.column_dimensions[cell.column_letter]
        column.width = width
        # Text cells keep a phone number's leading zero and stop `3-12` from becoming a date.
        column.number_format = FORMAT_TEXT
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
