from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

# Validated values by their name in PROJECT_FIELDS. An absent field is left as it is; None clears one.
FieldValues = dict[str, object]


@dataclass(frozen=True)
class NewProject:
    values: FieldValues
    id: UUID | None = None
    created_at: datetime | None = None
    updated_at: datetime | None = None


@dataclass(frozen=True)
class ProjectEdit:
    updated_at: datetime
    changes: FieldValues


@dataclass(frozen=True)
class ProjectDeletion:
    updated_at: datetime | None = None
    last_seen_at: datetime | None = None


def get_id(values: FieldValues, field: str) -> UUID | None:
    """Return the id that `values` assigns to `field`, or None if it is absent or cleared."""
    value = values.get(field)
    return value if isinstance(value, UUID) else None
