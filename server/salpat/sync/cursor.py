"""The pull cursor: an office revision, prefixed with the scope that it is valid for."""

import re

from salpat.offices.models import Office
from salpat.staff.models import Role, Staff

REVISION_PATTERN = re.compile("[0-9]{1,18}")


def get_cursor_scope(office: Office, staff: Staff) -> str:
    """Equal scopes receive equal rows. Each clerk has their own, for their own closings."""
    audience = f"{staff.role}-{staff.uid.hex}" if staff.role == Role.CLERK else staff.role
    return f"{office.sync_epoch}.{audience}"


def format_cursor(office: Office, staff: Staff, revision: int) -> str:
    return f"{get_cursor_scope(office, staff)}.{revision}"


def parse_cursor(office: Office, staff: Staff, cursor: str) -> int | None:
    """Return the revision of `cursor`, or None when the pull must restart from zero."""
    scope, _, digits = cursor.rpartition(".")
    if scope != get_cursor_scope(office, staff) or not REVISION_PATTERN.fullmatch(digits):
        return None
    revision = int(digits)
    return revision if revision <= office.revision_counter else None
