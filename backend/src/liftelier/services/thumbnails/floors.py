"""Floor thumbnails: a close-up of the material with its inlays."""

import math
from collections.abc import Callable

from PIL import Image, ImageDraw

from liftelier.services.thumbnails.canvas import CANVAS_BOX, CANVAS_CENTER_PX, SAFE_BOX
from liftelier.services.thumbnails.materials import Finish, render_close_up

DARK_STONE_COLOR = (22, 21, 22, 240)
BROWN_STONE_COLOR = (122, 78, 46, 235)
BORDER_MARGIN_PX = 24
BORDER_WIDTH_PX = 22
RING_RADIUS_PX = 118
RING_WIDTH_PX = 10
CARDINAL_POINT_RADIUS_PX = 106
DIAGONAL_POINT_RADIUS_PX = 78
POINT_BASE_RADIUS_PX = 30


def render_floor(layout: str, finish: Finish) -> Image.Image:
    canvas = render_close_up(finish)
    for draw_inlay in INLAY_PAINTERS[layout]:
        draw_inlay(ImageDraw.Draw(canvas, "RGBA"))
    return canvas


def _draw_border(draw: ImageDraw.ImageDraw) -> None:
    border = SAFE_BOX.inset_edges(BORDER_MARGIN_PX, BORDER_MARGIN_PX)
    draw.rectangle(border, outline=DARK_STONE_COLOR, width=BORDER_WIDTH_PX)


def _draw_compass_star(draw: ImageDraw.ImageDraw) -> None:
    center = CANVAS_BOX.center
    draw.circle(center, RING_RADIUS_PX, outline=BROWN_STONE_COLOR, width=RING_WIDTH_PX)
    for first_degrees, radius_px in ((45, DIAGONAL_POINT_RADIUS_PX), (0, CARDINAL_POINT_RADIUS_PX)):
        for degrees in range(first_degrees, 360, 90):
            tip = _convert_polar_point(radius_px, degrees)
            for offset_degrees, color in ((-45, DARK_STONE_COLOR), (45, BROWN_STONE_COLOR)):
                base = _convert_polar_point(POINT_BASE_RADIUS_PX, degrees + offset_degrees)
                draw.polygon([center, base, tip], fill=color)


def _convert_polar_point(radius_px: float, degrees: float) -> tuple[float, float]:
    radians = math.radians(degrees)
    return (
        CANVAS_CENTER_PX + radius_px * math.cos(radians),
        CANVAS_CENTER_PX + radius_px * math.sin(radians),
    )


INLAY_PAINTERS: dict[str, list[Callable[[ImageDraw.ImageDraw], None]]] = {
    "plain": [],
    "bordered": [_draw_border],
    "medallion": [_draw_border, _draw_compass_star],
}
