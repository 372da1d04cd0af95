"""Loads the starter catalog as ordinary rows that staff can edit.

A row keeps the starter values of its last load. A later load is a three-way merge: it applies what the
starter catalog has changed since, except in the fields that staff have changed too.
"""

from collections import Counter
from collections.abc import Callable
from enum import Enum, auto
from functools import cache
from pathlib import Path
from uuid import UUID

from PIL import Image

from liftelier.clients import media_store
from liftelier.models.base import db
from liftelier.models.catalog import (
    CatalogEntry,
    CatalogOption,
    DoorFinish,
    Material,
    ProjectTemplate,
    RepeatMode,
    Surface,
)
from liftelier.models.files import FilePurpose
from liftelier.services.catalog.catalog_images import load_image
from liftelier.services.catalog.catalog_revision import start_revision
from liftelier.services.catalog.catalog_thumbnails import (
    APPEARANCE_FIELDS,
    TEXTURE_FIELDS,
    refresh_finish_thumbnails,
    refresh_option_thumbnails,
)
from liftelier.services.catalog.option_rules import SORT_ORDER_STEP, find_option_by_code
from liftelier.services.catalog.starter_entries import StarterEntry, compute_file_hash, read_starter_catalog
from liftelier.services.catalog.template_editing import is_name_taken
from liftelier.services.database import transaction
from liftelier.services.files import file_storage
from liftelier.services.files.images import EncodedImage

ENUMS_BY_FIELD = {"surface": Surface, "material": Material, "repeat_mode": RepeatMode}

ImageImporter = Callable[[Path], UUID]


class Outcome(Enum):
    ADDED = auto()
    UPDATED = auto()
    UNCHANGED = auto()


@transaction()
def load_starter_catalog() -> Counter[Outcome]:
    start_revision()
    catalog = read_starter_catalog()
    # Entries that share a texture share its file, so the app downloads it once.
    import_image = cache(_import_image)
    return Counter(
        [
            *(_load_finish(entry, import_image) for entry in catalog.door_finishes),
            *(
                _load_option(entry, index, import_image)
                for index, entry in enumerate(catalog.options, start=1)
            ),
            *(
                _load_template(entry, index, import_image)
                for index, entry in enumerate(catalog.templates, start=1)
            ),
        ]
    )


def _load_finish(entry: StarterEntry, import_image: ImageImporter) -> Outcome:
    finish = db.session.get(DoorFinish, entry.values["name"]) or DoorFinish(id=entry.id)
    if finish in db.session and finish.starter_values is None:
        return Outcome.UNCHANGED
    changed_fields = _merge_entry(finish, entry, import_image)
    if changed_fields & APPEARANCE_FIELDS:
        refresh_finish_thumbnails(finish)
    return _save_row(finish, changed_fields)


def _load_option(entry: StarterEntry, index: int, import_image: ImageImporter) -> Outcome:
    option = db.session.get(CatalogOption, entry.id)
    if option is None and find_option_by_code(entry.values["code"]):
        return Outcome.UNCHANGED
    option = option or CatalogOption(id=entry.id, sort_order=index * SORT_ORDER_STEP)
    changed_fields = _merge_entry(option, entry, import_image)
    if "finishes" in changed_fields:
        option.finishes = [name for name in option.finishes if db.session.get_one(DoorFinish, name).active]
    if changed_fields & APPEARANCE_FIELDS:
        refresh_option_thumbnails(option, load_image(option.texture_file_id))
    return _save_row(option, changed_fields)


def _load_template(entry: StarterEntry, index: int, import_image: ImageImporter) -> Outcome:
    starter_template = ProjectTemplate(design=entry.values["design"])
    options = [db.session.get(CatalogOption, option_id) for option_id in starter_template.option_ids]
    finishes = [db.session.get(DoorFinish, name) for name in starter_template.finish_names]
    template = db.session.get(ProjectTemplate, entry.id)
    # A starter option is absent if staff had used its code for an option of their own.
    if not all(options) or (template is None and is_name_taken(entry.values["name"], entry.id)):
        return Outcome.UNCHANGED
    template = template or ProjectTemplate(id=entry.id, sort_order=index)
    changed_fields = _merge_entry(template, entry, import_image)
    if _list_edited_fields(template, {"thumbnail_file_id"}):
        template.is_thumbnail_stale |= "design" in changed_fields
    else:
        # The starter thumbnail shows every part as the starter catalog defines it.
        template.is_thumbnail_stale = any(
            _list_edited_fields(part, APPEARANCE_FIELDS) for part in [*options, *finishes] if part
        )
    return _save_row(template, changed_fields)


def _merge_entry(row: CatalogEntry, entry: StarterEntry, import_image: ImageImporter) -> set[str]:
    """Apply the starter catalog's changes to `row`, and return the names of the assigned fields."""
    previous_values = row.starter_values or {}
    edited_fields = _list_edited_fields(row, set(entry.values))
    # TEXTURE_FIELDS describe one image, so they merge as a group.
    if edited_fields & TEXTURE_FIELDS:
        edited_fields |= TEXTURE_FIELDS
    changes = {
        field: value
        for field, value in entry.values.items()
        if value != previous_values.get(field) and field not in edited_fields
    }
    if entry.image_field in changes and entry.image_path:
        changes[entry.image_field] = import_image(entry.image_path)
    for field, value in changes.items():
        setattr(row, field, ENUMS_BY_FIELD[field](value) if field in ENUMS_BY_FIELD else value)
    row.starter_values = entry.values
    return set(changes)


def _list_edited_fields(row: CatalogEntry, fields: set[str]) -> set[str]:
    """Return those of `fields` in which `row` differs from the starter values of its last load."""
    starter_values = row.starter_values or {}
    return {field for field in fields if _read_comparable_value(row, field) != starter_values.get(field)}


def _read_comparable_value(row: CatalogEntry, field: str) -> object:
    value = getattr(row, field, None)
    if isinstance(value, UUID) and (path := media_store.get_path(value)).is_file():
        return compute_file_hash(path)
    return value


def _save_row(row: CatalogEntry, changed_fields: set[str]) -> Outcome:
    if row in db.session:
        return Outcome.UPDATED if changed_fields else Outcome.UNCHANGED
    db.session.add(row)
    return Outcome.ADDED


def _import_image(path: Path) -> UUID:
    # The starter images are normalized JPEGs already; encoding them again would only lose quality.
    with Image.open(path) as image:
        return file_storage.store_image(
            EncodedImage(path.read_bytes(), *image.size), FilePurpose.CATALOG_TEXTURE
        ).id
