"""Ticket and purji codes in the app's format. The server itself never signs or verifies one."""

import hmac
import secrets
from datetime import date
from typing import Literal
from uuid import UUID

MAX_CODE_COUNT = 999
SIGNATURE_LENGTH = 8


def create_code_id(validity_date: date, kind_index: int, count: int) -> UUID:
    """Return a version 8 UUID, `yyyyMMdd-tccc-8rrr-rrrr-rrrrrrrrrrrr`. `kind_index` is 0-based."""
    stored_count = count if count <= MAX_CODE_COUNT else 0
    digits = secrets.token_hex(9)
    variant = secrets.choice("89ab")
    return UUID(
        f"{validity_date:%Y%m%d}{kind_index + 1}{stored_count:03d}"
        f"8{digits[:3]}{variant}{digits[3:]}"
    )


def create_qr_payload(
    office_code: str, office_secret: str, kind: Literal["T", "P"], code_id: UUID
) -> str:
    message = f"FM1|{office_code}|{kind}|{code_id}"
    signature = hmac.digest(office_secret.encode(), message.encode(), "sha256").hex()
    return f"{message}|{signature[:SIGNATURE_LENGTH]}"
