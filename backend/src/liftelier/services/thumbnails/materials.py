"""The reflection that distinguishes one material from another of the same color."""

from dataclasses import dataclass
from functools import cache

from PIL import Image, ImageChops

from liftelier.models.catalog import Material
from liftelier.services.thumbnails.canvas import (
    CANVAS_BOX,
    CANVAS_SIZE_PX,
    create_horizontal_gradient,
    tile_texture,
)

# A close-up shows one texture repeat, within these limits.
MIN_CLOSE_UP_WIDTH_MM = 100
MAX_CLOSE_UP_WIDTH_MM = 1300
# Etched metal is fully frosted where its albedo is this many levels brighter than its base color.
FULL_FROST_LEVEL_COUNT = 16


@dataclass(frozen=True)
class Finish:
    material: Material
    base_color: str
    texture: Image.Image
    texture_width_mm: int


@dataclass(frozen=True)
class Reflection:
    """Bands of light from left to right; level 128 leaves the albedo unchanged."""

    levels: tuple[int, ...]
    # Horizontal displacement of a band per unit of height.
    slant: float
    # Each streak is a sharp-edged image of a light: (start fraction, end fraction, added level).
    streaks: tuple[tuple[float, float, int], ...] = ()


MATTE = Reflection((136, 129, 116), slant=0.8)
LACQUER = Reflection((120, 144, 130, 112), slant=0.6)
SATIN = Reflection((96, 134, 166, 132, 98, 84), slant=0.7)
BRUSHED = Reflection((80, 104, 150, 192, 136, 94, 88, 122, 148, 104), slant=0.06)
POLISH = Reflection((134, 130, 126, 120), slant=0.55, streaks=((0.0, 0.34, 11),))
GLASS = Reflection((122, 114, 122, 104), slant=0.55, streaks=((0.16, 0.38, 40), (0.42, 0.46, 32)))
MIRROR = Reflection(
    (150, 128, 104, 112, 62, 40, 76, 124, 150, 96),
    slant=0.35,
    streaks=((0.22, 0.38, 96), (0.41, 0.44, 84), (0.7, 0.73, 56)),
)
# Darker than MIRROR throughout, so that the frosted pattern keeps its contrast.
ETCHED_MIRROR = Reflection((62, 92, 112, 72, 48, 60, 96, 70), slant=0.35)
FROST = Reflection((116, 146, 128, 110), slant=0.35)

MATERIAL_REFLECTIONS: dict[Material, Reflection] = {
    Material.BRUSHED_METAL: BRUSHED,
    Material.POLISHED_METAL: MIRROR,
    Material.SATIN_METAL: SATIN,
    Material.ETCHED_METAL: ETCHED_MIRROR,
    Material.PAINT: MATTE,
    Material.LAMINATE: MATTE,
    Material.WOOD: LACQUER,
    Material.GLASS: GLASS,
    Material.CLEAR_GLASS: GLASS,
    Material.MIRROR: MIRROR,
    Material.POLISHED_STONE: POLISH,
    Material.HONED_STONE: MATTE,
    Material.LEATHER: LACQUER,
    Material.TEXTILE: MATTE,
    Material.VINYL: MATTE,
    Material.RUBBER: LACQUER,
    Material.DIFFUSER: MATTE,
    Material.EXISTING: MATTE,
}


def render_close_up(finish: Finish) -> Image.Image:
    """Return a canvas of `finish` at a magnification that shows its pattern."""
    width_mm = min(max(finish.texture_width_mm, MIN_CLOSE_UP_WIDTH_MM), MAX_CLOSE_UP_WIDTH_MM)
    albedo = tile_texture(finish.texture, width_mm / finish.texture_width_mm)
    return shade_material(albedo, finish.material, finish.base_color)


def shade_material(albedo: Image.Image, material: Material, base_color: str) -> Image.Image:
    """Return `albedo`, of any size, with the reflection of `material`."""
    shaded = apply_reflection(albedo, MATERIAL_REFLECTIONS[material])
    if material == Material.ETCHED_METAL:
        shaded.paste(apply_reflection(albedo, FROST), mask=_compute_frost_mask(albedo, base_color))
    return shaded


def apply_reflection(albedo: Image.Image, reflection: Reflection) -> Image.Image:
    light_map = _render_light_map(reflection).resize(albedo.size).convert("RGB")
    # Overlay alone leaves black and white unlit; hard light alone desaturates colored metal.
    return Image.blend(ImageChops.overlay(albedo, light_map), ImageChops.hard_light(albedo, light_map), 0.6)


@cache
def _render_light_map(reflection: Reflection) -> Image.Image:
    width_px = round(CANVAS_SIZE_PX * (1 + reflection.slant)) + 1
    bands = create_horizontal_gradient(reflection.levels, (width_px, CANVAS_SIZE_PX))
    streaks = Image.new("L", bands.size)
    for start, end, level in reflection.streaks:
        size = (round((end - start) * width_px), CANVAS_SIZE_PX)
        streak = create_horizontal_gradient((level // 3, level), size)
        streaks.paste(streak, (round(start * width_px), 0))
    shear = (1, reflection.slant, 0, 0, 1, 0)
    return ImageChops.add(bands, streaks).transform(
        CANVAS_BOX.size, Image.Transform.AFFINE, shear, Image.Resampling.BILINEAR
    )


def _compute_frost_mask(albedo: Image.Image, base_color: str) -> Image.Image:
    base = Image.new("L", albedo.size, base_color)
    return ImageChops.subtract(albedo.convert("L"), base, scale=FULL_FROST_LEVEL_COUNT / 255)
