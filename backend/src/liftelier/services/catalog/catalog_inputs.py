"""The validated inputs of the catalog services. An UNSET field keeps its current or default value."""

from dataclasses import dataclass, fields
from enum import Enum, auto
from typing import Final
from uuid import UUID

from liftelier.models.catalog import CatalogOption, DoorFinish, Material, RepeatMode, Surface


class Unset(Enum):
    UNSET = auto()


UNSET: Final = Unset.UNSET


@dataclass(frozen=True, kw_only=True)
class FinishValues:
    """The editable values of a door finish. An option has them too."""

    description: str | Unset | None = UNSET
    # None selects a plain color.
    texture_file_id: UUID | Unset | None = UNSET
    texture_width_mm: int | Unset = UNSET
    base_color: str | Unset = UNSET
    material: Material | Unset = UNSET
    active: bool | Unset = UNSET


@dataclass(frozen=True, kw_only=True)
class OptionValues(FinishValues):
    name: str | Unset = UNSET
    code: str | Unset = UNSET
    category: str | Unset = UNSET
    layout: str | Unset = UNSET
    repeat_mode: RepeatMode | Unset = UNSET
    mass_kg_per_m2: float | Unset | None = UNSET
    thickness_mm: float | Unset | None = UNSET
    fire_class: str | Unset | None = UNSET
    price_band: int | Unset | None = UNSET
    finishes: list[str] | Unset = UNSET
    sort_order: int | Unset = UNSET


@dataclass(frozen=True)
class NewOption:
    id: UUID
    surface: Surface
    values: OptionValues


@dataclass(frozen=True)
class OptionEdit:
    values: OptionValues
    added_finishes: list[str]
    removed_finishes: list[str]
    default_finish: str | None = None


@dataclass(frozen=True)
class NewDoorFinish:
    id: UUID
    name: str
    values: FinishValues


@dataclass(frozen=True)
class NewTemplate:
    id: UUID
    name: str
    project_id: UUID
    thumbnail_file_id: UUID


@dataclass(frozen=True)
class TemplateEdit:
    name: str | Unset = UNSET
    thumbnail_file_id: UUID | Unset = UNSET
    active: bool | Unset = UNSET


def assign_values(entry: CatalogOption | DoorFinish, values: FinishValues) -> set[str]:
    """Copy `values` to `entry`, and return the names of the fields that changed."""
    changed_fields = set()
    for field in fields(values):
        value = getattr(values, field.name)
        if value is not UNSET and value != getattr(entry, field.name):
            setattr(entry, field.name, value)
            changed_fields.add(field.name)
    return changed_fields
