from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from liftelier.models.base import Base, DefaultNow, UuidPrimaryKey
from liftelier.naming import to_camel_case

MAX_SORT_ORDER = 1_000_000


class Surface(StrEnum):
    DOOR = "door"
    WALL = "wall"
    CEILING = "ceiling"
    FLOOR = "floor"


class Material(StrEnum):
    BRUSHED_METAL = "brushedMetal"
    POLISHED_METAL = "polishedMetal"
    SATIN_METAL = "satinMetal"
    ETCHED_METAL = "etchedMetal"
    PAINT = "paint"
    LAMINATE = "laminate"
    WOOD = "wood"
    GLASS = "glass"
    # See-through, whereas GLASS is back-painted. The base color is its tint.
    CLEAR_GLASS = "clearGlass"
    MIRROR = "mirror"
    POLISHED_STONE = "polishedStone"
    HONED_STONE = "honedStone"
    LEATHER = "leather"
    TEXTILE = "textile"
    VINYL = "vinyl"
    RUBBER = "rubber"
    DIFFUSER = "diffuser"
    # "Keep existing": the surface is not part of a refit.
    EXISTING = "existing"


class RepeatMode(StrEnum):
    """How a texture repeats. Only a natural one may start at a different offset on each panel."""

    NATURAL = "natural"
    PATTERN = "pattern"
    TILE = "tile"


LAYOUTS_BY_SURFACE = {
    Surface.DOOR: [
        "centerOpening",
        "sideOpening",
        "fourPanel",
        "framedGlass",
        "visionPanel",
        "swing",
        "glassSwing",
    ],
    Surface.WALL: [
        "threePanels",
        "twoPanels",
        "centerFeature",
        "horizontalBands",
        "fluted",
        "wainscot",
        "grid",
    ],
    Surface.CEILING: [
        "fourDownlights",
        "sixDownlights",
        "pinSpots",
        "fullLightPanel",
        "framedLightPanel",
        "cove",
        "linearStrips",
        "haloRing",
        "backlitScreen",
        "starlight",
        "backlitPrint",
    ],
    Surface.FLOOR: ["plain", "bordered", "medallion"],
}

# The fields by which a design refers to options and to door finishes.
SURFACES_BY_OPTION_FIELD = {
    "door_option_id": Surface.DOOR,
    "wall_option_id": Surface.WALL,
    "left_wall_option_id": Surface.WALL,
    "rear_wall_option_id": Surface.WALL,
    "right_wall_option_id": Surface.WALL,
    "ceiling_option_id": Surface.CEILING,
    "floor_option_id": Surface.FLOOR,
}
FINISH_FIELDS = ("door_finish", "trim_finish")


class CatalogEntry(Base):
    __abstract__ = True

    active: Mapped[bool] = mapped_column(default=True)
    # The starter catalog's values at its last load; see catalog_loading. Null for any other entry.
    starter_values: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True), deferred=True)


class CatalogOption(CatalogEntry):
    __tablename__ = "catalog_options"
    __table_args__ = (Index(None, "casefolded_code", unique=True, postgresql_where=text("owner_id IS NULL")),)

    id: Mapped[UuidPrimaryKey]
    # Set for a designer's own material, which is private. Its code is a supplier's reference, or empty.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    surface: Mapped[Surface]
    category: Mapped[str]
    name: Mapped[str]
    code: Mapped[str]
    casefolded_code: Mapped[str]
    description: Mapped[str | None]
    # use_alter breaks the cycle files -> projects -> catalog_options -> files.
    texture_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id", use_alter=True), index=True)
    thumbnail_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id", use_alter=True), index=True)
    # The texture is a uniform image that the server generated.
    is_plain_color: Mapped[bool] = mapped_column(default=False)
    base_color: Mapped[str]
    material: Mapped[Material]
    layout: Mapped[str]
    texture_width_mm: Mapped[int]
    repeat_mode: Mapped[RepeatMode] = mapped_column(default=RepeatMode.NATURAL)
    mass_kg_per_m2: Mapped[float | None]
    thickness_mm: Mapped[float | None]
    fire_class: Mapped[str | None]
    price_band: Mapped[int | None]
    finishes: Mapped[list[str]] = mapped_column(default=list)
    # Finishes that staff removed. Duplicates, undo and offline edits still name them.
    retired_finishes: Mapped[list[str]] = mapped_column(default=list)
    sort_order: Mapped[int]

    @validates("code")
    def update_casefolded_code(self, _key: str, code: str) -> str:
        self.casefolded_code = code.casefold()
        return code

    @validates("finishes")
    def update_retired_finishes(self, _key: str, finishes: list[str]) -> list[str]:
        previous_finishes = {*(self.retired_finishes or []), *(self.finishes or [])}
        self.retired_finishes = sorted(previous_finishes - set(finishes))
        return finishes


class DoorFinish(CatalogEntry):
    __tablename__ = "door_finishes"

    name: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    description: Mapped[str | None]
    base_color: Mapped[str]
    material: Mapped[Material]
    texture_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    texture_width_mm: Mapped[int]
    thumbnail_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"))
    # The doors that offered the finish when it was retired. Restoring it adds it to them again.
    former_door_ids: Mapped[list[str]] = mapped_column(default=list)


class ProjectTemplate(CatalogEntry):
    __tablename__ = "project_templates"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    thumbnail_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"))
    is_thumbnail_stale: Mapped[bool] = mapped_column(default=False)
    # A project's design fields, in the API's JSON form. An absent field has its default.
    design: Mapped[dict[str, Any]] = mapped_column(JSON)
    sort_order: Mapped[int]

    @property
    def option_ids(self) -> set[UUID]:
        values = (self.design.get(to_camel_case(field)) for field in SURFACES_BY_OPTION_FIELD)
        return {UUID(value) for value in values if value}

    @property
    def finish_names(self) -> set[str]:
        values = (self.design.get(to_camel_case(field)) for field in FINISH_FIELDS)
        return {value for value in values if value}


class TextureRequest(Base):
    """One unit of an account's image processing, recorded for its rate limit."""

    __tablename__ = "texture_requests"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[DefaultNow]
