"""Bill numbers: `<office code>-<device>-<yyyyMMdd>-<sequence>`, such as BAGH-D07-20270110-0042."""

import re
from datetime import date
from typing import NamedTuple

BILL_NUMBER_PATTERN = re.compile(r"[A-Z0-9]{4,8}-(D[0-9]{2,6})-([0-9]{8})-([0-9]{4,9})")


class BillNumber(NamedTuple):
    device_short: str
    number_date: date
    sequence: int


def parse_bill_number(bill_no: str) -> BillNumber:
    match = BILL_NUMBER_PATTERN.fullmatch(bill_no)
    if match is None:
        raise ValueError("bill_no must have the form CODE-D01-yyyyMMdd-0001")
    return BillNumber(match[1], date.fromisoformat(match[2]), int(match[3]))


def validate_bill_number(bill_no: str) -> str:
    parse_bill_number(bill_no)
    return bill_no
