from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, validates

from liftelier.models.base import Base, UuidPrimaryKey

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


class CatalogOption(Base):
    __tablename__ = "catalog_options"

    id: Mapped[UuidPrimaryKey]
    surface: Mapped[Surface]
    category: Mapped[str]
    name: Mapped[str]
    code: Mapped[str]
    casefolded_code: Mapped[str] = mapped_column(unique=True)
    # use_alter breaks the cycle files -> projects -> catalog_options -> files.
    texture_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id", use_alter=True))
    thumbnail_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id", use_alter=True))
    base_color: Mapped[str]
    material: Mapped[Material]
    layout: Mapped[str]
    texture_width_mm: Mapped[int]
    mass_kg_per_m2: Mapped[float | None]
    finishes: Mapped[list[str]] = mapped_column(default=list)
    # Finishes that staff removed. Duplicates, undo and offline edits still name them.
    retired_finishes: Mapped[list[str]] = mapped_column(default=list)
    active: Mapped[bool] = mapped_column(default=True)
    sort_order: Mapped[int]

    @validates("code")
    def update_casefolded_code(self, _key: str, code: str) -> str:
        self.casefolded_code = code.casefold()
        return code


class DoorFinish(Base):
    __tablename__ = "door_finishes"

    name: Mapped[str] = mapped_column(primary_key=True)
    base_color: Mapped[str]
    material: Mapped[Material]
    texture_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    texture_width_mm: Mapped[int]
    thumbnail_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"))


class ProjectTemplate(Base):
    __tablename__ = "project_templates"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    thumbnail_file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id"))
    door_option_id: Mapped[UUID] = mapped_column(ForeignKey("catalog_options.id"))
    door_finish: Mapped[str] = mapped_column(ForeignKey("door_finishes.name"))
    wall_option_id: Mapped[UUID] = mapped_column(ForeignKey("catalog_options.id"))
    rear_wall_option_id: Mapped[UUID | None] = mapped_column(ForeignKey("catalog_options.id"))
    ceiling_option_id: Mapped[UUID] = mapped_column(ForeignKey("catalog_options.id"))
    floor_option_id: Mapped[UUID] = mapped_column(ForeignKey("catalog_options.id"))
    sort_order: Mapped[int]


# The columns by which templates and projects refer to options.
SURFACES_BY_OPTION_FIELD = {
    "door_option_id": Surface.DOOR,
    "wall_option_id": Surface.WALL,
    "rear_wall_option_id": Surface.WALL,
    "ceiling_option_id": Surface.CEILING,
    "floor_option_id": Surface.FLOOR,
}
