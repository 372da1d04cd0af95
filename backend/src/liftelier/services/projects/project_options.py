from functools import cache
from uuid import UUID

from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.catalog import SURFACES_BY_OPTION_FIELD, CatalogOption, Surface
from liftelier.services.projects.project_merge import Changes


def resolve_options(changes: Changes) -> Changes:
    """Validate the catalog references in `changes`, and default the door's finish.

    Retired options and finishes are accepted: offline edits, duplicates and undo still name them.
    """
    for field, surface in SURFACES_BY_OPTION_FIELD.items():
        option_id = changes.get(field)
        if option_id is None:
            continue
        _validate_option(field, option_id)
        if surface is Surface.DOOR:
            door = db.session.get_one(CatalogOption, option_id)
            changes = {**changes, "door_finish": _resolve_door_finish(door, changes.get("door_finish"))}
    return changes


# Only a success is cached. It stays true, because an option is never deleted and never changes its surface.
@cache
def _validate_option(field: str, option_id: UUID) -> None:
    surface = SURFACES_BY_OPTION_FIELD[field]
    option = db.session.get(CatalogOption, option_id)
    if option is None or option.surface is not surface:
        raise InvalidFieldError(field, f"{option_id} is not a {surface} option.")


def _resolve_door_finish(door: CatalogOption, finish: str | None) -> str:
    if finish is None:
        return door.finishes[0]
    if finish not in door.finishes + door.retired_finishes:
        raise InvalidFieldError("door_finish", f"Must be one of {', '.join(door.finishes)} for {door.code}.")
    return finish
