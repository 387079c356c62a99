"""Statements that read or write many rows of one office at once."""

from collections.abc import Collection, Sequence
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, insert, literal
from sqlalchemy.orm import Mapped
from sqlmodel import Session, SQLModel, col, select

from salpat.records.models import OfficeScoped

# Column values by name. Model instances cost more to build than their rows cost to insert.
RowValues = dict[str, Any]

Model = TypeVar("Model", bound=OfficeScoped)


def is_any_of(column: Mapped[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return `column = ANY(ids)`, which takes one parameter however many ids there are."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def select_column_values(model: type[SQLModel], source: BaseModel) -> RowValues:
    """Return the fields of `source` for which `model` has a column of the same name."""
    column_names = model.model_fields
    return {name: value for name, value in vars(source).items() if name in column_names}


def insert_rows(session: Session, model: type[SQLModel], rows: Sequence[RowValues]) -> None:
    if rows:
        session.connection().execute(insert(model), rows)


def load_by_ids(
    session: Session, model: type[Model], office_id: UUID, ids: Collection[UUID]
) -> Sequence[Model]:
    if not ids:
        return []
    query = select(model).where(model.office_id == office_id, is_any_of(col(model.id), ids))
    return session.exec(query).all()


def find_foreign_ids(
    session: Session, model: type[OfficeScoped], office_id: UUID, ids: Collection[UUID]
) -> set[UUID]:
    """Return those of `ids` that exist only in offices other than `office_id`."""
    if not ids:
        return set()
    query = (
        select(model.id)
        .where(is_any_of(col(model.id), ids))
        .group_by(col(model.id))
        .having(func.bool_and(model.office_id != office_id))
    )
    return set(session.exec(query))
