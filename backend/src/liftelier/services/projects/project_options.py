from uuid import UUID

from sqlalchemy import bindparam, select

from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.catalog import SURFACES_BY_OPTION_FIELD, CatalogOption, DoorFinish, Surface
from liftelier.services.projects.project_inputs import FieldValues, get_id

# Built once, since most edits run it.
OPTION_SURFACE_STATEMENT = select(CatalogOption.surface).where(
    CatalogOption.id == bindparam("id"),
    CatalogOption.owner_id.is_(None) | (CatalogOption.owner_id == bindparam("owner_id")),
)


def resolve_options(owner_id: UUID, changes: FieldValues) -> FieldValues:
    """Validate the catalog references in `changes`, and default the door's finish.

    Retired options and finishes are accepted: offline edits, duplicates and undo still name them.
    """
    for field, surface in SURFACES_BY_OPTION_FIELD.items():
        option_id = get_id(changes, field)
        if option_id and _find_option_surface(owner_id, option_id) is not surface:
            raise InvalidFieldError(field, f"{option_id} is not a {surface} option.")
    trim_finish = changes.get("trim_finish")
    if trim_finish is not None and db.session.get(DoorFinish, trim_finish) is None:
        raise InvalidFieldError("trim_finish", f"{trim_finish} is not a door finish.")
    if door_id := get_id(changes, "door_option_id"):
        door = db.session.get_one(CatalogOption, door_id)
        return changes | {"door_finish": _resolve_door_finish(door, changes.get("door_finish"))}
    return changes


def _find_option_surface(owner_id: UUID, option_id: UUID) -> Surface | None:
    """Return None if the option does not exist or is another user's own material."""
    return db.session.connection().scalar(OPTION_SURFACE_STATEMENT, {"id": option_id, "owner_id": owner_id})


def _resolve_door_finish(door: CatalogOption, finish: object) -> object:
    if finish is None:
        return door.finishes[0] if door.finishes else None
    if finish not in door.finishes + door.retired_finishes:
        raise InvalidFieldError("door_finish", f"Must be one of {', '.join(door.finishes)} for {door.code}.")
    return finish
