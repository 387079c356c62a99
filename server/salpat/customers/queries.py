from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, cast, func, select
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col

from salpat.customers.models import Customer
from salpat.customers.schemas import CustomerRow

# The `to_char` pattern that writes what `format_instant` does.
INSTANT_PATTERN = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def read_customer_rows(
    session: Session, office_id: UUID, revisions: range, limit: int
) -> Sequence[Row[tuple[int, str]]]:
    """Return the revision and `CustomerRow` JSON of the first `limit` customers in `revisions`.

    PostgreSQL writes the JSON: for a register of thousands, models take ten times as long.
    """
    columns: dict[str, Any] = dict(class_mapper(Customer).columns.items())
    columns["created_at"] = func.to_char(func.timezone("UTC", Customer.created_at), INSTANT_PATTERN)
    revision = col(Customer.revision)
    page = (
        select(
            *(columns[name].label(item.alias) for name, item in CustomerRow.model_fields.items())
        )
        .where(
            col(Customer.office_id) == office_id, revision.between(revisions.start, revisions[-1])
        )
        .order_by(revision)
        .limit(limit)
        .subquery()
    )
    query = select(page.c.revision, cast(func.row_to_json(page.table_valued()), Text))
    return session.connection().execute(query).all()
