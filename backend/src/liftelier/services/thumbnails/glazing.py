"""The thumbnail of a see-through wall: a framed pane in front of a shaft and a blurred garden."""

from PIL import Image, ImageChops, ImageDraw, ImageOps

from liftelier.services.thumbnails.canvas import (
    CANVAS_BOX,
    Box,
    blur_mask,
    create_canvas,
    create_mask,
    create_vertical_gradient,
    draw_bevel,
)
from liftelier.services.thumbnails.materials import Finish, shade_material

SKY_COLOR = "#9CC6F0"
HORIZON_COLOR = "#FBFAF3"
FOLIAGE_COLOR = "#6F9E55"
FOLIAGE_BOXES = (Box(0, 340, 576, 450), Box(0, 190, 170, 360), Box(400, 250, 576, 360))
FOLIAGE_BLUR_RADIUS_PX = 30
SHAFT_COLOR = "#8B9096"
SHAFT_BOXES = (Box(92, 0, 112, 576), Box(464, 0, 484, 576), Box(112, 160, 464, 178))
FRAME_COLOR = "#3A3D42"
FRAME_WIDTH_PX = 36


def render_glazing(finish: Finish) -> Image.Image:
    view = ImageOps.colorize(
        create_vertical_gradient((0, 190, 255), CANVAS_BOX.size), SKY_COLOR, HORIZON_COLOR
    )
    view.paste(FOLIAGE_COLOR, mask=blur_mask(create_mask(FOLIAGE_BOXES), FOLIAGE_BLUR_RADIUS_PX))
    view.paste(SHAFT_COLOR, mask=create_mask(SHAFT_BOXES))
    tinted_view = ImageChops.multiply(view, create_canvas(finish.base_color))

    canvas = shade_material(tinted_view, finish.material, finish.base_color)
    ImageDraw.Draw(canvas).rectangle(CANVAS_BOX, outline=FRAME_COLOR, width=FRAME_WIDTH_PX)
    draw_bevel(canvas, CANVAS_BOX.inset_edges(FRAME_WIDTH_PX, FRAME_WIDTH_PX), 4, is_raised=False)
    return canvas
