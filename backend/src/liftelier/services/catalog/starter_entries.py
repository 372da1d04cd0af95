"""Reads starter_catalog/catalog.json."""

import hashlib
import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from liftelier.models.catalog import SURFACES_BY_OPTION_FIELD, RepeatMode
from liftelier.naming import to_camel_case, to_snake_case

STARTER_CATALOG_DIRECTORY = Path(__file__).parents[2] / "starter_catalog"
STARTER_ID_NAMESPACE = UUID("6f1d3c0e-52b7-4a0b-9a55-0c8f4be2d7a1")


@dataclass(frozen=True)
class StarterEntry:
    # Fixed, so that a later load recognizes an entry that staff have renamed.
    id: UUID
    # JSON values by column name. `image_field` holds the hash of the image's content instead of a file id.
    values: dict[str, Any]
    image_field: str
    image_path: Path | None


@dataclass(frozen=True)
class StarterCatalog:
    door_finishes: list[StarterEntry]
    options: list[StarterEntry]
    templates: list[StarterEntry]


def read_starter_catalog() -> StarterCatalog:
    catalog = json.loads((STARTER_CATALOG_DIRECTORY / "catalog.json").read_bytes())
    return StarterCatalog(
        door_finishes=[_build_entry(finish["name"], finish, "texture") for finish in catalog["doorFinishes"]],
        options=[
            _build_entry(option["code"], {"repeatMode": RepeatMode.NATURAL} | option, "texture")
            for option in catalog["options"]
        ],
        templates=[
            _build_entry(
                template["name"], template | {"design": _resolve_codes(template["design"])}, "thumbnail"
            )
            for template in catalog["templates"]
        ],
    )


def compute_file_hash(path: Path) -> str:
    return hashlib.sha256(path.read_bytes()).hexdigest()


def _build_entry(key: str, properties: dict[str, Any], image_property: str) -> StarterEntry:
    values = {to_snake_case(name): value for name, value in properties.items()}
    relative_path = values.pop(image_property)
    image_path = STARTER_CATALOG_DIRECTORY / relative_path if relative_path else None
    image_field = f"{image_property}_file_id"
    values[image_field] = compute_file_hash(image_path) if image_path else None
    return StarterEntry(uuid5(STARTER_ID_NAMESPACE, key), values, image_field, image_path)


def _resolve_codes(design: dict[str, Any]) -> dict[str, Any]:
    """Replace the option codes in `design` with the options' ids."""
    keys = map(to_camel_case, SURFACES_BY_OPTION_FIELD)
    return design | {key: str(uuid5(STARTER_ID_NAMESPACE, design[key])) for key in keys if design.get(key)}
