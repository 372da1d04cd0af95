"""Door thumbnails: the entrance from the landing, with sliding leaves partly open."""

from collections.abc import Callable
from functools import cache, partial

from PIL import Image, ImageDraw, ImageOps

from liftelier.services.thumbnails.canvas import (
    CANVAS_BOX,
    CANVAS_CENTER_PX,
    CANVAS_SIZE_PX,
    Box,
    blur_mask,
    create_horizontal_gradient,
    create_mask,
    create_vertical_gradient,
    draw_bevel,
    tile_texture,
)
from liftelier.services.thumbnails.materials import GLASS, Finish, apply_reflection, shade_material

OPENING = Box(left=128, top=104, right=448, bottom=516)
ARCHITRAVE = Box(left=104, top=64, right=472, bottom=OPENING.bottom)
INDICATOR = Box(left=256, top=74, right=320, bottom=94)
CALL_PANEL = Box(left=506, top=264, right=534, bottom=324)
LANDING_FLOOR = CANVAS_BOX._replace(top=OPENING.bottom)
OPENING_WIDTH_PX, OPENING_HEIGHT_PX = OPENING.size
OPENING_WIDTH_MM = 900

WALL_SHADOW_COLOR = "#33373E"
WALL_LIGHT_COLOR = "#666B73"
CABIN_SHADOW_COLOR = "#A9773F"
CABIN_LIGHT_COLOR = "#FFF4DA"
DISPLAY_COLOR = "#15161A"
SIGNAL_COLOR = "#FFB454"
GLASS_SHADOW_COLOR = "#27566E"
GLASS_LIGHT_COLOR = "#C4E3EE"
FROST_COLOR = "#F4F5F6"
ARROW_DISC_COLOR = (24, 28, 36, 205)
EDGE_COLOR = (0, 0, 0, 120)

CENTER_GAP_PX = 28
SIDE_GAP_PX = 48
STEP_SHADOW_WIDTH_PX = 18
LINTEL_SHADOW_HEIGHT_PX = 30
ARROW_DISC_RADIUS_PX = 25
ARROW_POINT_OFFSETS_PX = ((-5, -13), (8, 0), (-5, 13))
GLASS_FRAME_WIDTH_PX = 22
VISION_PANEL_SIZE_PX = (44, 270)
HANDLE = Box(left=32, top=140, right=50, bottom=290)
TUBE_LEVELS = (70, 235, 150, 40)
HANDRAIL = Box(left=0, top=240, right=OPENING_WIDTH_PX, bottom=254)
HINGE_SIZE_PX = (10, 40)
HINGE_TOPS_PX = (56, 316)


def render_door(layout: str, finish: Finish) -> Image.Image:
    canvas = _render_landing().copy()
    canvas.paste(_render_sheet(finish, ARCHITRAVE.size), ARCHITRAVE)
    draw_bevel(canvas, ARCHITRAVE, 3)
    _draw_indicator(canvas)

    opening = _render_cabin(CABIN_SHADOW_COLOR, CABIN_LIGHT_COLOR)
    LEAF_PAINTERS[layout](opening, finish)
    lintel_shadow = create_vertical_gradient((130, 36, 0), (opening.width, LINTEL_SHADOW_HEIGHT_PX))
    opening.paste("black", (0, 0), lintel_shadow)
    canvas.paste(opening, OPENING)
    ImageDraw.Draw(canvas, "RGBA").rectangle(OPENING.inset_edges(-2, -2), None, EDGE_COLOR, 5)
    return canvas


@cache
def _render_landing() -> Image.Image:
    wall_light = blur_mask(create_mask([Box(40, 0, CANVAS_SIZE_PX - 40, 300)]), radius_px=110)
    canvas = ImageOps.colorize(wall_light, WALL_SHADOW_COLOR, WALL_LIGHT_COLOR)
    canvas.paste("black", mask=blur_mask(create_mask([ARCHITRAVE]), radius_px=10, gain=0.7))
    canvas.paste(create_vertical_gradient((120, 168), LANDING_FLOOR.size), LANDING_FLOOR)
    draw = ImageDraw.Draw(canvas)
    draw.rounded_rectangle(CALL_PANEL, radius=4, fill=DISPLAY_COLOR)
    for button, color in zip(CALL_PANEL.split_grid(1, 2), (SIGNAL_COLOR, "silver"), strict=True):
        draw.circle(button.center, radius=7, fill=color)
    return canvas


def _draw_indicator(canvas: Image.Image) -> None:
    draw = ImageDraw.Draw(canvas)
    draw.rounded_rectangle(INDICATOR, radius=3, fill=DISPLAY_COLOR)
    draw.regular_polygon((CANVAS_CENTER_PX, INDICATOR.center[1] + 2, 8), 3, fill=SIGNAL_COLOR)


def _render_cabin(shadow_color: str, light_color: str) -> Image.Image:
    interior = create_vertical_gradient((255, 220, 160, 80), OPENING.size)
    interior.paste(create_vertical_gradient(TUBE_LEVELS, HANDRAIL.size), HANDRAIL)
    return ImageOps.colorize(interior, shadow_color, light_color)


def _render_sheet(finish: Finish, size: tuple[int, int]) -> Image.Image:
    albedo = Image.new("RGB", size, finish.base_color)
    return shade_material(albedo, finish.material, finish.base_color)


def _render_leaf(finish: Finish, width_px: int) -> Image.Image:
    """Return a leaf whose etch mask, `finish.texture`, starts at its left edge."""
    # A narrow leaf shows part of the reflection; compressed bands would look like further leaves.
    sheet = _render_sheet(finish, (max(width_px, OPENING_WIDTH_PX // 2), OPENING_HEIGHT_PX))
    leaf = sheet.crop((0, 0, width_px, sheet.height))
    canvas_width_mm = OPENING_WIDTH_MM * CANVAS_SIZE_PX / OPENING_WIDTH_PX
    etch_mask = tile_texture(finish.texture, canvas_width_mm / finish.texture_width_mm)
    leaf.paste(FROST_COLOR, mask=ImageOps.invert(etch_mask.crop((0, 0, *leaf.size)).convert("L")))
    ImageDraw.Draw(leaf, "RGBA").line((0, 0, 0, leaf.height), EDGE_COLOR, width=4)
    return leaf


def _draw_arrow(leaf: Image.Image) -> None:
    x, y = leaf.width // 2, leaf.height // 2
    draw = ImageDraw.Draw(leaf, "RGBA")
    # The disc keeps the arrow legible on a dark or patterned leaf.
    draw.circle((x, y), ARROW_DISC_RADIUS_PX, fill=ARROW_DISC_COLOR)
    points = [(x + x_offset, y + y_offset) for x_offset, y_offset in ARROW_POINT_OFFSETS_PX]
    draw.line(points, "white", width=6, joint="curve")


def _draw_glass(leaf: Image.Image, x_inset_px: int, y_inset_px: int) -> None:
    pane = Box(0, 0, *leaf.size).inset_edges(x_inset_px, y_inset_px)
    view = _render_cabin(GLASS_SHADOW_COLOR, GLASS_LIGHT_COLOR).crop(pane)
    leaf.paste(apply_reflection(view, GLASS), pane)
    ImageDraw.Draw(leaf, "RGBA").rectangle(pane, outline=EDGE_COLOR, width=3)


def _draw_full_glazing(leaf: Image.Image) -> None:
    _draw_glass(leaf, GLASS_FRAME_WIDTH_PX, GLASS_FRAME_WIDTH_PX)


def _draw_vision_panel(leaf: Image.Image) -> None:
    width_px, height_px = VISION_PANEL_SIZE_PX
    _draw_glass(leaf, (leaf.width - width_px) // 2, (leaf.height - height_px) // 2)


def _render_telescopic_leaves(
    finish: Finish, width_px: int, leaf_count: int, decorate_leaf: Callable[[Image.Image], None]
) -> Image.Image:
    """Return `leaf_count` stepped leaves that slide to the right."""
    leaf = _render_leaf(finish, width_px // leaf_count)
    decorate_leaf(leaf)
    step_shadow = create_horizontal_gradient((0, 44, 150), (STEP_SHADOW_WIDTH_PX, leaf.height))
    leaves = Image.new("RGB", (leaf.width * leaf_count, leaf.height))
    for left in range(0, leaves.width, leaf.width):
        leaves.paste("black", (left - STEP_SHADOW_WIDTH_PX, 0), step_shadow)
        leaves.paste(leaf, (left, 0))
    return leaves


def _draw_center_opening(
    opening: Image.Image,
    finish: Finish,
    *,
    leaves_per_side: int = 1,
    decorate_leaf: Callable[[Image.Image], None] = _draw_arrow,
) -> None:
    side_width_px = (opening.width - CENTER_GAP_PX) // 2
    leaves = _render_telescopic_leaves(finish, side_width_px, leaves_per_side, decorate_leaf)
    opening.paste(ImageOps.mirror(leaves))
    opening.paste(leaves, (opening.width - leaves.width, 0))


def _draw_side_opening(opening: Image.Image, finish: Finish) -> None:
    leaves = _render_telescopic_leaves(finish, opening.width - SIDE_GAP_PX, 2, _draw_arrow)
    opening.paste(leaves, (SIDE_GAP_PX, 0))


def _draw_swing_door(
    opening: Image.Image, finish: Finish, *, decorate_leaf: Callable[[Image.Image], None]
) -> None:
    opening.paste(_render_leaf(finish, opening.width))
    decorate_leaf(opening)
    opening.paste(create_horizontal_gradient(TUBE_LEVELS, HANDLE.size), HANDLE)
    hinge = create_horizontal_gradient(TUBE_LEVELS, HINGE_SIZE_PX)
    for top in HINGE_TOPS_PX:
        opening.paste(hinge, (opening.width - hinge.width - 2, top))


LEAF_PAINTERS: dict[str, Callable[[Image.Image, Finish], None]] = {
    "centerOpening": _draw_center_opening,
    "sideOpening": _draw_side_opening,
    "fourPanel": partial(_draw_center_opening, leaves_per_side=2),
    "framedGlass": partial(_draw_center_opening, decorate_leaf=_draw_full_glazing),
    "visionPanel": partial(_draw_center_opening, decorate_leaf=_draw_vision_panel),
    "swing": partial(_draw_swing_door, decorate_leaf=_draw_vision_panel),
    "glassSwing": partial(_draw_swing_door, decorate_leaf=_draw_full_glazing),
}
