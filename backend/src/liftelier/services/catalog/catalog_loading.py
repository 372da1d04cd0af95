"""Loads starter_catalog/ as ordinary rows that staff can edit."""

import json
from collections.abc import Callable
from functools import cache
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from PIL import Image

from liftelier.models.base import db
from liftelier.models.catalog import CatalogOption, DoorFinish, Material, ProjectTemplate, Surface
from liftelier.models.files import FilePurpose
from liftelier.services.catalog.catalog_editing import SORT_ORDER_STEP, find_option_by_code, start_revision
from liftelier.services.catalog.catalog_thumbnails import create_finish_thumbnail, create_option_thumbnail
from liftelier.services.database import transaction
from liftelier.services.files import file_storage
from liftelier.services.files.images import EncodedImage

STARTER_CATALOG_DIRECTORY = Path(__file__).parents[2] / "starter_catalog"
STARTER_ID_NAMESPACE = UUID("6f1d3c0e-52b7-4a0b-9a55-0c8f4be2d7a1")

Entry = dict[str, Any]
ImageImporter = Callable[[str], UUID]


@transaction()
def load_starter_catalog() -> int:
    """Add the entries that the database lacks, and return their count."""
    start_revision()
    catalog = json.loads((STARTER_CATALOG_DIRECTORY / "catalog.json").read_bytes())
    # Entries that share a texture share its file, so the app downloads it once.
    import_image = cache(_import_image)
    return sum(
        [
            *(_add_finish(entry, import_image) for entry in catalog["doorFinishes"]),
            *(
                _add_option(entry, index, import_image)
                for index, entry in enumerate(catalog["options"], start=1)
            ),
            *(_add_template(entry, index) for index, entry in enumerate(catalog["templates"], start=1)),
        ]
    )


def _get_starter_id(key: str) -> UUID:
    """Derive a fixed id, by which a later load recognizes an entry that staff have renamed."""
    return uuid5(STARTER_ID_NAMESPACE, key)


def _import_image(relative_path: str) -> UUID:
    # The starter images are normalized JPEGs already; encoding them again would only lose quality.
    path = STARTER_CATALOG_DIRECTORY / relative_path
    with Image.open(path) as image:
        return file_storage.store_image(
            EncodedImage(path.read_bytes(), *image.size), FilePurpose.CATALOG_TEXTURE
        ).id


def _add_finish(entry: Entry, import_image: ImageImporter) -> bool:
    if db.session.get(DoorFinish, entry["name"]):
        return False
    finish = DoorFinish(
        name=entry["name"],
        base_color=entry["baseColor"],
        material=Material(entry["material"]),
        texture_file_id=import_image(entry["texture"]) if entry["texture"] else None,
        texture_width_mm=entry["textureWidthMm"],
    )
    finish.thumbnail_file_id = create_finish_thumbnail(finish)
    db.session.add(finish)
    return True


def _add_option(entry: Entry, index: int, import_image: ImageImporter) -> bool:
    option_id = _get_starter_id(entry["code"])
    if db.session.get(CatalogOption, option_id) or find_option_by_code(entry["code"]):
        return False
    option = CatalogOption(
        id=option_id,
        surface=Surface(entry["surface"]),
        category=entry["category"],
        name=entry["name"],
        code=entry["code"],
        texture_file_id=import_image(entry["texture"]),
        base_color=entry["baseColor"],
        material=Material(entry["material"]),
        layout=entry["layout"],
        texture_width_mm=entry["textureWidthMm"],
        mass_kg_per_m2=entry["massKgPerM2"],
        finishes=entry["finishes"],
        sort_order=index * SORT_ORDER_STEP,
    )
    option.thumbnail_file_id = create_option_thumbnail(option)
    db.session.add(option)
    return True


def _add_template(entry: Entry, index: int) -> bool:
    template_id = _get_starter_id(entry["name"])
    option_codes = {
        "door_option_id": entry["doorOptionCode"],
        "wall_option_id": entry["wallOptionCode"],
        "rear_wall_option_id": entry["rearWallOptionCode"],
        "ceiling_option_id": entry["ceilingOptionCode"],
        "floor_option_id": entry["floorOptionCode"],
    }
    option_ids = {field: _get_starter_id(code) for field, code in option_codes.items() if code}
    # A starter option is absent if staff had used its code for an option of their own.
    has_all_options = all(db.session.get(CatalogOption, option_id) for option_id in option_ids.values())
    if db.session.get(ProjectTemplate, template_id) or not has_all_options:
        return False
    db.session.add(
        ProjectTemplate(
            id=template_id,
            name=entry["name"],
            thumbnail_file_id=_import_image(entry["thumbnail"]),
            door_finish=entry["doorFinish"],
            sort_order=index,
            **option_ids,
        )
    )
    return True
