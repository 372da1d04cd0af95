"""The thumbnail of "Keep existing": the hatching of retained work in a drawing, and an equals sign."""

from PIL import Image, ImageDraw

from liftelier.services.thumbnails.canvas import CANVAS_BOX, CANVAS_SIZE_PX, Box, create_canvas

BACKGROUND_COLOR = "#D5D7DA"
HATCH_COLOR = "#BEC1C6"
HATCH_PITCH_PX = 48
HATCH_WIDTH_PX = 5
DISC_COLOR = "#F6F7F8"
DISC_RADIUS_PX = 118
SIGN_COLOR = "#565B64"
SIGN_BARS = (Box(left=230, top=250, right=346, bottom=272), Box(left=230, top=304, right=346, bottom=326))


def render_existing_surface() -> Image.Image:
    canvas = create_canvas(BACKGROUND_COLOR)
    draw = ImageDraw.Draw(canvas)
    for x in range(0, 2 * CANVAS_SIZE_PX, HATCH_PITCH_PX):
        draw.line((x, 0, x - CANVAS_SIZE_PX, CANVAS_SIZE_PX), HATCH_COLOR, HATCH_WIDTH_PX)
    draw.circle(CANVAS_BOX.center, DISC_RADIUS_PX, fill=DISC_COLOR)
    for bar in SIGN_BARS:
        draw.rounded_rectangle(bar, radius=11, fill=SIGN_COLOR)
    return canvas
