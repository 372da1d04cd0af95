"""Wall thumbnails: a close-up of the material under a diagram of the paneling."""

from collections.abc import Callable
from functools import partial

from PIL import Image, ImageDraw

from liftelier.models.catalog import Material
from liftelier.services.thumbnails.canvas import (
    CANVAS_BOX,
    Box,
    create_horizontal_gradient,
    create_vertical_gradient,
    draw_bevel,
)
from liftelier.services.thumbnails.glazing import render_glazing
from liftelier.services.thumbnails.materials import Finish, render_close_up

JOINT_WIDTH_PX = 4
JOINT_COLOR = (0, 0, 0, 140)
JOINT_HIGHLIGHT_COLOR = (255, 255, 255, 56)
SIDE_PANEL_WIDTH_PX = 96
INLAY_WIDTH_PX = 8
INLAY_LEVELS = (110, 240, 200, 130, 20)
FLUTE_COUNT = 12
FLUTE_SHADOW_LEVELS = (120, 14, 0, 0, 10, 36, 84, 190)
FLUTE_HIGHLIGHT_LEVELS = (0, 18, 40, 24, 4, 0, 0, 0)
PANEL_MARGIN_PX = 18
MOLDING_WIDTH_PX = 7
DADO_RAIL = CANVAS_BOX.inset_edges(-MOLDING_WIDTH_PX, 0)._replace(top=366, bottom=392)
WAINSCOT_AREA = CANVAS_BOX.inset_edges(PANEL_MARGIN_PX, PANEL_MARGIN_PX)
WAINSCOT_ROWS = (WAINSCOT_AREA._replace(bottom=DADO_RAIL.top), WAINSCOT_AREA._replace(top=DADO_RAIL.bottom))


def render_wall(layout: str, finish: Finish) -> Image.Image:
    if finish.material is Material.CLEAR_GLASS:
        return render_glazing(finish)
    canvas = render_close_up(finish)
    PANELING_PAINTERS[layout](canvas)
    return canvas


def _draw_joints(canvas: Image.Image, *, column_count: int, row_count: int) -> None:
    draw = ImageDraw.Draw(canvas, "RGBA")
    for offset_px, color in ((JOINT_WIDTH_PX // 2, JOINT_HIGHLIGHT_COLOR), (-1, JOINT_COLOR)):
        for column in CANVAS_BOX.split_grid(column_count, 1)[1:]:
            x = column.left + offset_px
            draw.line((x, column.top, x, column.bottom), color, JOINT_WIDTH_PX)
        for row in CANVAS_BOX.split_grid(1, row_count)[1:]:
            y = row.top + offset_px
            draw.line((row.left, y, row.right, y), color, JOINT_WIDTH_PX)


def _draw_feature_inlays(canvas: Image.Image) -> None:
    center_panel = CANVAS_BOX.inset_edges(SIDE_PANEL_WIDTH_PX, 0)
    inlay = create_horizontal_gradient(INLAY_LEVELS, (INLAY_WIDTH_PX, canvas.height))
    for left in (center_panel.left - INLAY_WIDTH_PX, center_panel.right):
        canvas.paste(inlay, (left, 0))


def _draw_band_inlays(canvas: Image.Image) -> None:
    inlay = create_vertical_gradient(INLAY_LEVELS, (canvas.width, INLAY_WIDTH_PX))
    for band in CANVAS_BOX.split_grid(1, 3)[1:]:
        canvas.paste(inlay, (0, band.top - INLAY_WIDTH_PX // 2))


def _draw_flutes(canvas: Image.Image) -> None:
    for flute in CANVAS_BOX.split_grid(FLUTE_COUNT, 1):
        canvas.paste("black", flute, create_horizontal_gradient(FLUTE_SHADOW_LEVELS, flute.size))
        canvas.paste("white", flute, create_horizontal_gradient(FLUTE_HIGHLIGHT_LEVELS, flute.size))


def _draw_wainscot(canvas: Image.Image) -> None:
    draw_bevel(canvas, DADO_RAIL, MOLDING_WIDTH_PX)
    for row in WAINSCOT_ROWS:
        for cell in row.split_grid(3, 1):
            _draw_raised_panel(canvas, cell.inset_edges(PANEL_MARGIN_PX, PANEL_MARGIN_PX))


def _draw_raised_panel(canvas: Image.Image, frame: Box) -> None:
    draw_bevel(canvas, frame, MOLDING_WIDTH_PX, is_raised=False)
    field_inset_px = 3 * MOLDING_WIDTH_PX
    draw_bevel(canvas, frame.inset_edges(field_inset_px, field_inset_px), MOLDING_WIDTH_PX)


PANELING_PAINTERS: dict[str, Callable[[Image.Image], None]] = {
    "threePanels": partial(_draw_joints, column_count=3, row_count=1),
    "twoPanels": partial(_draw_joints, column_count=2, row_count=1),
    "centerFeature": _draw_feature_inlays,
    "horizontalBands": _draw_band_inlays,
    "fluted": _draw_flutes,
    "wainscot": _draw_wainscot,
    "grid": partial(_draw_joints, column_count=2, row_count=4),
}
