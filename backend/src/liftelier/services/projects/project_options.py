from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import load_only

from liftelier.errors import InvalidFieldError
from liftelier.models.base import db
from liftelier.models.catalog import SURFACES_BY_OPTION_FIELD, CatalogOption, DoorFinish
from liftelier.services.projects.project_inputs import FieldValues, get_id

VALIDATED_COLUMNS = load_only(CatalogOption.surface, CatalogOption.finishes, CatalogOption.retired_finishes)


def resolve_options(owner_id: UUID, changes: FieldValues) -> FieldValues:
    """Validate the catalog references in `changes`, and default the door's finish.

    Retired options and finishes are accepted: offline edits, duplicates and undo still name them.
    """
    options_by_field = _load_options(owner_id, changes)
    trim_finish = changes.get("trim_finish")
    if trim_finish is not None and db.session.get(DoorFinish, trim_finish) is None:
        raise InvalidFieldError("trim_finish", f"{trim_finish} is not a door finish.")
    if door := options_by_field.get("door_option_id"):
        return changes | {"door_finish": _resolve_door_finish(door, changes.get("door_finish"))}
    return changes


def _load_options(owner_id: UUID, changes: FieldValues) -> dict[str, CatalogOption]:
    """Return the option of each field that names one. It must have that surface and no other owner."""
    ids_by_field = {
        field: option_id for field in SURFACES_BY_OPTION_FIELD if (option_id := get_id(changes, field))
    }
    if not ids_by_field:
        return {}
    is_selectable = CatalogOption.owner_id.is_(None) | (CatalogOption.owner_id == owner_id)
    options = db.session.scalars(
        select(CatalogOption)
        .options(VALIDATED_COLUMNS)
        .where(CatalogOption.id.in_(ids_by_field.values()), is_selectable)
    )
    options_by_id = {option.id: option for option in options}
    for field, option_id in ids_by_field.items():
        surface = SURFACES_BY_OPTION_FIELD[field]
        if option_id not in options_by_id or options_by_id[option_id].surface is not surface:
            raise InvalidFieldError(field, f"{option_id} is not a {surface} option.")
    return {field: options_by_id[option_id] for field, option_id in ids_by_field.items()}


def _resolve_door_finish(door: CatalogOption, finish: object) -> object:
    if finish is None:
        return door.finishes[0] if door.finishes else None
    if finish not in door.finishes + door.retired_finishes:
        raise InvalidFieldError("door_finish", f"Must be one of {', '.join(door.finishes)} for {door.code}.")
    return finish
