"""Statements that read or write many rows of one office at once."""

from collections.abc import Collection, Sequence
from functools import cache
from operator import itemgetter
from typing import Any, TypeVar, cast
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, literal, make_url
from sqlalchemy.orm import Mapped, class_mapper
from sqlmodel import Session, SQLModel, col, select

from salpat.records.models import OfficeScoped

# Column values by name. Model instances cost more to build than their rows cost to insert.
RowValues = dict[str, Any]


Model = TypeVar("Model", bound=OfficeScoped)


def is_any_of(column: Mapped[Any], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Return `column = ANY(ids)`, which takes one parameter however many ids there are."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


@cache
def get_column_types(model: type[SQLModel]) -> dict[str, str]:
    """Return each column's PostgreSQL type name, without its length or precision."""
    dialect = make_url("postgresql+psycopg://").get_dialect()()
    return {
        column.name: column.type.compile(dialect).partition("(")[0].lower()
        for column in class_mapper(model).columns
    }


def select_column_values(model: type[SQLModel], source: BaseModel) -> RowValues:
    """Return the fields of `source` for which `model` has a column of the same name."""
    column_types = get_column_types(model)
    return {name: value for name, value in vars(source).items() if name in column_types}


def insert_rows(session: Session, model: type[SQLModel], rows: Sequence[RowValues]) -> None:
    """Insert `rows` with COPY, in the session's transaction. Each row must have every column."""
    if not rows:
        return
    column_types = get_column_types(model)
    get_values = itemgetter(*column_types)
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT BINARY)").format(
        sql.Identifier(str(model.__tablename__)),
        sql.SQL(", ").join(map(sql.Identifier, column_types)),
    )
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        copy.set_types(list(column_types.values()))
        for row in rows:
            copy.write_row(get_values(row))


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
