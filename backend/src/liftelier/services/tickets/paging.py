"""Keyset pagination, newest row first."""

from dataclasses import dataclass
from datetime import datetime
from typing import Generic, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from liftelier.models.base import db

Item = TypeVar("Item")


class Cursor(NamedTuple):
    """The sort key of a page's last row."""

    time: datetime
    row_id: UUID


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: Cursor | None


def load_page(
    statement: Select[Item],
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    cursor: Cursor | None,
    page_size: int,
) -> Page[Item]:
    if cursor:
        statement = statement.where(tuple_(*sort_columns) < cursor)
    statement = statement.order_by(*(column.desc() for column in sort_columns))
    # The extra row shows whether another page exists.
    rows = list(db.session.scalars(statement.limit(page_size + 1)))
    if len(rows) <= page_size:
        return Page(rows, next_cursor=None)
    last_row = rows[page_size - 1]
    return Page(rows[:page_size], Cursor(*(getattr(last_row, column.key) for column in sort_columns)))
