"""Staff's changes to door finishes. A name never changes, because projects and offline edits refer to it."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from liftelier.errors import ErrorCode, InvalidFieldError, NotFoundError
from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption, DoorFinish, Surface
from liftelier.services.accounts.identity import Identity
from liftelier.services.catalog import catalog_images
from liftelier.services.catalog.catalog_inputs import UNSET, FinishValues, NewDoorFinish, assign_values
from liftelier.services.catalog.catalog_revision import start_revision
from liftelier.services.catalog.catalog_thumbnails import APPEARANCE_FIELDS, refresh_finish_thumbnails
from liftelier.services.database import transaction

DEFAULT_TEXTURE_WIDTH_MM = 1000


@transaction()
def create_finish(identity: Identity, new_finish: NewDoorFinish) -> tuple[DoorFinish, bool]:
    """Return the finish and whether this call created it."""
    start_revision()
    if finish := _find_finish(new_finish.id):
        return finish, False
    if new_finish.name.casefold() in {
        name.casefold() for name in db.session.scalars(select(DoorFinish.name))
    }:
        raise InvalidFieldError(
            "name", f"A door finish named {new_finish.name} exists.", ErrorCode.DUPLICATE_VALUE
        )
    finish = DoorFinish(id=new_finish.id, name=new_finish.name, texture_width_mm=DEFAULT_TEXTURE_WIDTH_MM)
    _apply_values(identity, finish, new_finish.values)
    db.session.add(finish)
    return finish, True


@transaction()
def edit_finish(identity: Identity, finish_id: UUID, values: FinishValues) -> DoorFinish:
    start_revision()
    finish = _find_finish(finish_id)
    if finish is None:
        raise NotFoundError("Door finish", finish_id)
    if finish.active and values.active is False:
        _remove_from_doors(finish)
    if not finish.active and values.active is True:
        _restore_to_doors(finish)
    _apply_values(identity, finish, values)
    return finish


def _find_finish(finish_id: UUID) -> DoorFinish | None:
    return db.session.scalar(select(DoorFinish).where(DoorFinish.id == finish_id))


def _apply_values(identity: Identity, finish: DoorFinish, values: FinishValues) -> None:
    if isinstance(values.texture_file_id, UUID) and values.texture_file_id != finish.texture_file_id:
        texture_id = catalog_images.publish_image(identity, values.texture_file_id, "texture_file_id")
        color = (
            catalog_images.compute_base_color(texture_id) if values.base_color is UNSET else values.base_color
        )
        values = replace(values, texture_file_id=texture_id, base_color=color)
    if not finish.base_color and values.base_color is UNSET:
        raise InvalidFieldError("base_color", "Required for a finish without a texture.")
    if assign_values(finish, values) & APPEARANCE_FIELDS:
        refresh_finish_thumbnails(finish)


def _remove_from_doors(finish: DoorFinish) -> None:
    doors = [door for door in _list_doors() if finish.name in door.finishes]
    if codes := [door.code for door in doors if door.finishes == [finish.name]]:
        raise InvalidFieldError("active", f"{finish.name} is the only finish of {', '.join(codes)}.")
    finish.former_door_ids = [str(door.id) for door in doors]
    for door in doors:
        door.finishes = [name for name in door.finishes if name != finish.name]


def _restore_to_doors(finish: DoorFinish) -> None:
    for door in _list_doors():
        if str(door.id) in finish.former_door_ids:
            door.finishes = [*door.finishes, finish.name]
    finish.former_door_ids = []


def _list_doors() -> list[CatalogOption]:
    return list(db.session.scalars(select(CatalogOption).where(CatalogOption.surface == Surface.DOOR)))
