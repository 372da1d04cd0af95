"""The defaults and rules of an option, whether staff, an import or a designer writes it."""

from collections.abc import Callable
from dataclasses import replace
from functools import cache
from uuid import UUID

from PIL import Image
from sqlalchemy import func, select

from liftelier.clients.image_pool import run_in_image_pool
from liftelier.errors import ErrorCode, InvalidFieldError
from liftelier.models.base import db
from liftelier.models.catalog import (
    LAYOUTS_BY_SURFACE,
    MAX_SORT_ORDER,
    CatalogOption,
    DoorFinish,
    Material,
    RepeatMode,
    Surface,
)
from liftelier.services.catalog import catalog_images
from liftelier.services.catalog.catalog_inputs import UNSET, NewOption, OptionValues, assign_values
from liftelier.services.catalog.catalog_thumbnails import APPEARANCE_FIELDS, refresh_option_thumbnails
from liftelier.services.textures.color import compute_mean_color

# Leaves room to insert an option between two others.
SORT_ORDER_STEP = 10
DEFAULT_CATEGORY = "Other"
OWN_MATERIAL_CATEGORY = "Own samples"
DEFAULT_TEXTURE_WIDTH_MM = 600
DEFAULT_MATERIALS = {
    Surface.DOOR: Material.BRUSHED_METAL,
    Surface.WALL: Material.LAMINATE,
    Surface.CEILING: Material.PAINT,
    Surface.FLOOR: Material.HONED_STONE,
}
# A door's texture is an etch mask. Its finish colors it in the cabin, and `base_color` only in its thumbnail.
DEFAULT_DOOR_COLOR = "#B9BCBF"
UNETCHED_MASK_COLOR = "#FFFFFF"
PLAIN_TEXTURE_SIZE = (16, 16)


def build_default_option(new_option: NewOption, owner_id: UUID | None = None) -> CatalogOption:
    """Return an unsaved option that sorts last, to which `save_option` applies `new_option.values`."""
    surface = new_option.surface
    last_sort_order = db.session.scalar(
        select(func.max(CatalogOption.sort_order)).where(CatalogOption.owner_id == owner_id)
    )
    return CatalogOption(
        id=new_option.id,
        owner_id=owner_id,
        surface=surface,
        code="",
        category=OWN_MATERIAL_CATEGORY if owner_id else DEFAULT_CATEGORY,
        is_plain_color=True,
        base_color=DEFAULT_DOOR_COLOR if surface is Surface.DOOR else None,
        material=DEFAULT_MATERIALS[surface],
        layout=LAYOUTS_BY_SURFACE[surface][0],
        texture_width_mm=DEFAULT_TEXTURE_WIDTH_MM,
        repeat_mode=RepeatMode.NATURAL,
        finishes=[],
        sort_order=min((last_sort_order or 0) + SORT_ORDER_STEP, MAX_SORT_ORDER),
    )


def save_option(option: CatalogOption, values: OptionValues) -> None:
    """Apply `values`, whose texture the caller has authorized, and render the thumbnail if it changes."""
    load_texture = cache(catalog_images.load_image)
    if apply_option_values(option, values, load_texture) & APPEARANCE_FIELDS:
        refresh_option_thumbnails(option, load_texture(option.texture_file_id))
    db.session.add(option)


def apply_option_values(
    option: CatalogOption, values: OptionValues, load_texture: Callable[[UUID], Image.Image]
) -> set[str]:
    """Validate and assign `values`, and return the names of the changed fields."""
    _validate_values(option, values)
    if values.category is not UNSET and values.category != option.category:
        values = replace(values, category=_match_category(option, values.category))
    changed_fields = assign_values(option, _resolve_texture(option, values))
    has_new_texture = "texture_file_id" in changed_fields and not option.is_plain_color
    if has_new_texture and values.base_color is UNSET and option.surface is not Surface.DOOR:
        option.base_color = run_in_image_pool(compute_mean_color, load_texture(option.texture_file_id))
    return changed_fields


def find_option_by_code(code: str) -> CatalogOption | None:
    return db.session.scalar(
        select(CatalogOption).where(
            CatalogOption.owner_id.is_(None), CatalogOption.casefolded_code == code.casefold()
        )
    )


def _validate_values(option: CatalogOption, values: OptionValues) -> None:
    if values.code is not UNSET and option.owner_id is None:
        other = find_option_by_code(values.code)
        if other and other.id != option.id:
            raise InvalidFieldError(
                "code", f"{other.name} has the code {other.code}.", ErrorCode.DUPLICATE_VALUE
            )
    layouts = LAYOUTS_BY_SURFACE[option.surface]
    if values.layout is not UNSET and values.layout not in layouts:
        raise InvalidFieldError("layout", f"Must be one of {', '.join(layouts)} for a {option.surface}.")
    if values.material is Material.CLEAR_GLASS and option.surface is not Surface.WALL:
        raise InvalidFieldError("material", f"Only a wall can be {Material.CLEAR_GLASS}.")
    if not option.base_color and values.base_color is UNSET and not isinstance(values.texture_file_id, UUID):
        raise InvalidFieldError("base_color", "Required for an option without a texture.")
    _validate_finishes(option, values)


def _validate_finishes(option: CatalogOption, values: OptionValues) -> None:
    finishes = option.finishes if values.finishes is UNSET else values.finishes
    material = option.material if values.material is UNSET else values.material
    if option.surface is Surface.DOOR and material is not Material.EXISTING and not finishes:
        raise InvalidFieldError("finishes", "A door needs at least one finish.")
    if option.surface is not Surface.DOOR and finishes:
        raise InvalidFieldError("finishes", f"Must be empty for a {option.surface}.")
    if len(set(finishes)) < len(finishes):
        raise InvalidFieldError("finishes", "Must not repeat a name.")
    if added_names := set(finishes) - set(option.finishes):
        active_names = set(db.session.scalars(select(DoorFinish.name).where(DoorFinish.active)))
        if unknown_names := sorted(added_names - active_names):
            raise InvalidFieldError(
                "finishes", f"Unknown or retired door finishes: {', '.join(unknown_names)}."
            )


def _match_category(option: CatalogOption, category: str) -> str:
    """Return the spelling of `category` that the surface's other options use, so that "wood" joins "Wood"."""
    categories = db.session.scalars(
        select(CatalogOption.category)
        .where(
            CatalogOption.owner_id.is_(None),
            CatalogOption.surface == option.surface,
            CatalogOption.id != option.id,
        )
        .distinct()
    )
    return {name.casefold(): name for name in categories}.get(category.casefold(), category)


def _resolve_texture(option: CatalogOption, values: OptionValues) -> OptionValues:
    """Set `option.is_plain_color`, and return `values` with a generated texture for a new plain color."""
    texture_id = values.texture_file_id
    if isinstance(texture_id, UUID) and texture_id != option.texture_file_id:
        option.is_plain_color = False
        return values

    color = option.base_color if values.base_color is UNSET else values.base_color
    if option.is_plain_color:
        needs_plain_texture = not option.texture_file_id or color != option.base_color
    else:
        needs_plain_texture = texture_id is None
    if not needs_plain_texture:
        return replace(values, texture_file_id=UNSET)
    option.is_plain_color = True
    texture = Image.new(
        "RGB", PLAIN_TEXTURE_SIZE, UNETCHED_MASK_COLOR if option.surface is Surface.DOOR else color
    )
    return replace(values, texture_file_id=catalog_images.store_image(texture, option.owner_id))
