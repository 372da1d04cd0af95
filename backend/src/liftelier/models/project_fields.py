from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import MappedColumn, mapped_column


class FieldKind(StrEnum):
    """What an edit of a field changes besides its value."""

    # Advances `updated_at`, returns a Complete project to Draft and clears its thumbnail.
    DESIGN = "design"
    # Advances `updated_at`.
    CONTENT = "content"
    # Changes nothing else.
    AUXILIARY = "auxiliary"


@dataclass(frozen=True)
class ProjectField:
    kind: FieldKind
    # An edit replaces a whole group. `Project.group_timestamps` stores these names, so they must not change.
    group: str
    default: object


def define_field(
    kind: FieldKind,
    column_argument: ForeignKey | JSON | None = None,
    *,
    group: str | None = None,
    default: object = None,
) -> MappedColumn[Any]:
    """Return a column that edits can set. Without `group`, it is a group of its own, named after it."""
    return mapped_column(
        column_argument, default=default, info={"kind": kind, "group": group, "default": default}
    )


def define_option_field(group: str | None = None) -> MappedColumn[Any]:
    return define_field(FieldKind.DESIGN, ForeignKey("catalog_options.id"), group=group)


def define_file_field(kind: FieldKind, group: str | None = None) -> MappedColumn[Any]:
    field = define_field(kind, ForeignKey("files.id", use_alter=True), group=group)
    field.column.index = True
    return field
