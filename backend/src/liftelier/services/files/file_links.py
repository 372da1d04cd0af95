"""A link keeps a file alive: any foreign key to `files.id`, or the file's own `ticket_id`."""

from uuid import UUID

from sqlalchemy import Column, ColumnElement, exists, or_

from liftelier.models.base import Base
from liftelier.models.files import StoredFile


def list_link_columns() -> list[Column[UUID]]:
    return [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is StoredFile.__table__
    ]


def is_linked() -> ColumnElement[bool]:
    """Return the condition that a `StoredFile` has at least one link."""
    return or_(
        StoredFile.ticket_id.is_not(None),
        *(exists().where(column == StoredFile.id) for column in list_link_columns()),
    )
