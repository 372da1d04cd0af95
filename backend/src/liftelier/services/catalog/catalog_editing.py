from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from liftelier.clients import events
from liftelier.errors import ErrorCode, InvalidFieldError, NotFoundError
from liftelier.models.base import db
from liftelier.models.catalog import LAYOUTS_BY_SURFACE, MAX_SORT_ORDER, CatalogOption, DoorFinish, Surface
from liftelier.models.counters import CounterName
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.services.catalog.catalog_thumbnails import create_finish_thumbnail, create_option_thumbnail
from liftelier.services.database import increment_counter, run_after_commit, transaction

# Leaves room to insert an option between two others.
SORT_ORDER_STEP = 10
DEFAULT_FINISH_TEXTURE_WIDTH_MM = 1000
THUMBNAIL_INPUT_FIELDS = {"layout", "material", "base_color", "texture_file_id", "texture_width_mm"}


def start_revision() -> None:
    """Increment the revision. Its lock serializes catalog transactions, and so their uniqueness checks."""
    run_after_commit(events.emit_catalog_changed, increment_counter(CounterName.CATALOG_REVISION))


@transaction()
def create_option(values: dict[str, Any]) -> CatalogOption:
    start_revision()
    last_sort_order = db.session.scalar(select(func.max(CatalogOption.sort_order))) or 0
    values = {"finishes": [], "sort_order": min(last_sort_order + SORT_ORDER_STEP, MAX_SORT_ORDER), **values}
    _validate_option_values(values["surface"], values)
    option = CatalogOption(**values)
    option.thumbnail_file_id = create_option_thumbnail(option)
    db.session.add(option)
    return option


@transaction()
def update_option(option_id: UUID, values: dict[str, Any]) -> CatalogOption:
    start_revision()
    option = db.session.get(CatalogOption, option_id)
    if option is None:
        raise NotFoundError("Catalog option", option_id)
    changes = {field: value for field, value in values.items() if value != getattr(option, field)}
    _validate_option_values(option.surface, changes, option.id)

    if "finishes" in changes:
        option.retired_finishes = sorted(
            {*option.retired_finishes, *option.finishes} - {*changes["finishes"]}
        )
    for field, value in changes.items():
        setattr(option, field, value)
    if changes.keys() & THUMBNAIL_INPUT_FIELDS:
        option.thumbnail_file_id = create_option_thumbnail(option)
    return option


@transaction()
def create_door_finish(values: dict[str, Any]) -> DoorFinish:
    start_revision()
    finish = DoorFinish(**{"texture_width_mm": DEFAULT_FINISH_TEXTURE_WIDTH_MM, **values})
    if finish.name.casefold() in {name.casefold() for name in _list_finish_names()}:
        raise InvalidFieldError(
            "name", f"A door finish named {finish.name} exists.", ErrorCode.DUPLICATE_VALUE
        )
    if finish.texture_file_id:
        _validate_texture(finish.texture_file_id)
    finish.thumbnail_file_id = create_finish_thumbnail(finish)
    db.session.add(finish)
    return finish


def find_option_by_code(code: str) -> CatalogOption | None:
    return db.session.scalar(select(CatalogOption).where(CatalogOption.casefolded_code == code.casefold()))


def _validate_option_values(surface: Surface, values: dict[str, Any], option_id: UUID | None = None) -> None:
    if "code" in values and (other := find_option_by_code(values["code"])) and other.id != option_id:
        raise InvalidFieldError("code", f"{other.name} has the code {other.code}.", ErrorCode.DUPLICATE_VALUE)
    if "layout" in values and values["layout"] not in LAYOUTS_BY_SURFACE[surface]:
        raise InvalidFieldError(
            "layout", f"Must be one of {', '.join(LAYOUTS_BY_SURFACE[surface])} for a {surface}."
        )
    if "finishes" in values:
        _validate_finishes(surface, values["finishes"])
    if "texture_file_id" in values:
        _validate_texture(values["texture_file_id"])


def _validate_finishes(surface: Surface, finishes: list[str]) -> None:
    if surface is Surface.DOOR and not finishes:
        raise InvalidFieldError("finishes", "A door needs at least one finish.")
    if surface is not Surface.DOOR and finishes:
        raise InvalidFieldError("finishes", f"Must be empty for a {surface}.")
    if len(set(finishes)) < len(finishes):
        raise InvalidFieldError("finishes", "Must not repeat a name.")
    if unknown_names := set(finishes) - _list_finish_names():
        raise InvalidFieldError("finishes", f"Unknown door finishes: {', '.join(sorted(unknown_names))}.")


def _validate_texture(file_id: UUID) -> None:
    texture = db.session.get(StoredFile, file_id, with_for_update={"read": True})
    if texture is None or texture.purpose is not FilePurpose.CATALOG_TEXTURE:
        raise InvalidFieldError("texture_file_id", f"{file_id} is not a file with purpose catalogTexture.")


def _list_finish_names() -> set[str]:
    return set(db.session.scalars(select(DoorFinish.name)))
