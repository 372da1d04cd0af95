"""Ceiling thumbnails: the ceiling from below with its lights on."""

from collections.abc import Callable
from functools import partial

from PIL import Image, ImageDraw, ImageEnhance, ImageOps

from liftelier.services.thumbnails.canvas import (
    CANVAS_BOX,
    SAFE_BOX,
    blur_mask,
    create_canvas,
    create_mask,
    draw_bevel,
    tile_texture,
)
from liftelier.services.thumbnails.materials import (
    BRUSHED,
    Finish,
    apply_reflection,
    render_close_up,
)

LIGHT_COLOR = "#FFFDF6"
GLOW_COLOR = "#FFEFD0"
TRIM_COLOR = "#A4A7AB"
COVE_RECESS_COLOR = "#74695A"
JOINT_COLOR = (0, 0, 0, 150)
BEZEL_COLOR = (40, 40, 42, 110)
# The body is underexposed so that lights stand out on a white ceiling too.
BODY_EXPOSURE = 0.8
COVE_ISLAND_EXPOSURE = 0.89
# Texels of a backlit texture start to emit at this level.
EMISSION_THRESHOLD_LEVEL = 215
BEZEL_WIDTH_PX = 7
STRIP_WIDTH_PX = 16
HALO_RADIUS_PX = 146
HALO_WIDTH_PX = 20
FRAME_OPENING = CANVAS_BOX.inset_edges(26, 26)
DOWNLIGHT_AREA = CANVAS_BOX.inset_edges(0, 76)
LIGHT_PANEL = SAFE_BOX.inset_edges(128, 44)
COVE_ISLAND = SAFE_BOX.inset_edges(104, 26)
STRIP_AREA = CANVAS_BOX.inset_edges(48, 64)


def render_ceiling(layout: str, finish: Finish) -> Image.Image:
    return CEILING_RENDERERS[layout](finish)


def _render_body(finish: Finish) -> Image.Image:
    return ImageEnhance.Brightness(render_close_up(finish)).enhance(BODY_EXPOSURE)


def _draw_light(canvas: Image.Image, emitter: Image.Image) -> None:
    canvas.paste(GLOW_COLOR, mask=blur_mask(emitter, radius_px=40, gain=0.9))
    canvas.paste(GLOW_COLOR, mask=blur_mask(emitter, radius_px=10, gain=0.9))
    canvas.paste(LIGHT_COLOR, mask=emitter)


def _render_downlights(
    finish: Finish, *, column_count: int, radius_px: int, has_tiles: bool = False
) -> Image.Image:
    canvas = _render_body(finish)
    draw = ImageDraw.Draw(canvas, "RGBA")
    if has_tiles:
        for tile in CANVAS_BOX.inset_edges(-2, -2).split_grid(column_count, 2):
            draw.rectangle(tile, outline=JOINT_COLOR, width=2)

    centers = [cell.center for cell in DOWNLIGHT_AREA.split_grid(column_count, 2)]
    emitter = create_mask()
    for center in centers:
        ImageDraw.Draw(emitter).circle(center, radius_px, fill=255)
    _draw_light(canvas, emitter)
    for center in centers:
        draw.circle(center, radius_px + BEZEL_WIDTH_PX, outline=BEZEL_COLOR, width=3)
    return canvas


def _render_framed_light_panel(finish: Finish) -> Image.Image:
    canvas = _render_body(finish)
    _draw_light(canvas, create_mask([LIGHT_PANEL]))
    bezel = LIGHT_PANEL.inset_edges(-BEZEL_WIDTH_PX, -BEZEL_WIDTH_PX)
    ImageDraw.Draw(canvas, "RGBA").rectangle(bezel, outline=BEZEL_COLOR, width=BEZEL_WIDTH_PX)
    return canvas


def _render_cove(finish: Finish) -> Image.Image:
    canvas = create_canvas(COVE_RECESS_COLOR)
    emitter = create_mask([COVE_ISLAND])
    canvas.paste(GLOW_COLOR, mask=blur_mask(emitter, radius_px=52, gain=2.6))
    canvas.paste(LIGHT_COLOR, mask=blur_mask(emitter, radius_px=18, gain=3))
    island = ImageEnhance.Brightness(render_close_up(finish)).enhance(COVE_ISLAND_EXPOSURE)
    canvas.paste(island, mask=emitter)
    return canvas


def _render_linear_strips(finish: Finish) -> Image.Image:
    canvas = _render_body(finish)
    strips = [
        column.inset_edges((column.size[0] - STRIP_WIDTH_PX) // 2, 0)
        for column in STRIP_AREA.split_grid(3, 1)
    ]
    _draw_light(canvas, create_mask(strips))
    return canvas


def _render_halo_ring(finish: Finish) -> Image.Image:
    canvas = _render_body(finish)
    ring = create_mask()
    ImageDraw.Draw(ring).circle(CANVAS_BOX.center, HALO_RADIUS_PX, outline=255, width=HALO_WIDTH_PX)
    _draw_light(canvas, ring)
    return canvas


def _render_backlit_texture(finish: Finish, *, repeat_count: float, glow_gain: float) -> Image.Image:
    albedo = tile_texture(finish.texture, repeat_count)
    emitter = albedo.convert("L").point(
        [255 if level >= EMISSION_THRESHOLD_LEVEL else 0 for level in range(256)]
    )
    canvas = ImageEnhance.Brightness(albedo).enhance(BODY_EXPOSURE)
    canvas.paste(GLOW_COLOR, mask=blur_mask(emitter, radius_px=8, gain=glow_gain))
    canvas.paste(albedo, mask=emitter)
    return canvas


def _render_backlit_screen(finish: Finish) -> Image.Image:
    return _frame_panel(_render_backlit_texture(finish, repeat_count=1, glow_gain=0.1))


def _render_starlight(finish: Finish) -> Image.Image:
    canvas = _render_backlit_texture(finish, repeat_count=0.6, glow_gain=2)
    edge_light = ImageOps.invert(create_mask([FRAME_OPENING]))
    canvas.paste(GLOW_COLOR, mask=blur_mask(edge_light, radius_px=20, gain=0.4))
    return canvas


def _render_full_light_panel(finish: Finish) -> Image.Image:
    diffuser = render_close_up(finish)
    diffuser.paste(GLOW_COLOR, mask=Image.new("L", diffuser.size, 150))
    diffuser.paste("white", mask=blur_mask(create_mask([LIGHT_PANEL]), radius_px=72, gain=1.1))
    return _frame_panel(diffuser)


def _render_backlit_print(finish: Finish) -> Image.Image:
    return _frame_panel(finish.texture)


def _frame_panel(panel: Image.Image) -> Image.Image:
    canvas = apply_reflection(create_canvas(TRIM_COLOR), BRUSHED)
    draw_bevel(canvas, FRAME_OPENING.inset_edges(-4, -4), 4, is_raised=False)
    canvas.paste(ImageOps.fit(panel, FRAME_OPENING.size), FRAME_OPENING)
    return canvas


CEILING_RENDERERS: dict[str, Callable[[Finish], Image.Image]] = {
    "fourDownlights": partial(_render_downlights, column_count=2, radius_px=36),
    "sixDownlights": partial(_render_downlights, column_count=3, radius_px=30, has_tiles=True),
    "pinSpots": partial(_render_downlights, column_count=3, radius_px=14),
    "fullLightPanel": _render_full_light_panel,
    "framedLightPanel": _render_framed_light_panel,
    "cove": _render_cove,
    "linearStrips": _render_linear_strips,
    "haloRing": _render_halo_ring,
    "backlitScreen": _render_backlit_screen,
    "starlight": _render_starlight,
    "backlitPrint": _render_backlit_print,
}
