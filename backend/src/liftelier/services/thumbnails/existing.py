"""The thumbnail of "Keep existing": the hatching of retained work in a drawing, and a padlock."""

from PIL import Image, ImageDraw

from liftelier.services.thumbnails.canvas import CANVAS_BOX, CANVAS_SIZE_PX, Box, create_canvas

BACKGROUND_COLOR = "#D5D7DA"
HATCH_COLOR = "#BEC1C6"
HATCH_PITCH_PX = 48
HATCH_WIDTH_PX = 5
DISC_COLOR = "#F6F7F8"
DISC_RADIUS_PX = 118
PADLOCK_COLOR = "#565B64"
PADLOCK_BODY = Box(left=234, top=272, right=342, bottom=352)
PADLOCK_SHACKLE = Box(left=252, top=216, right=324, bottom=320)


def render_existing_surface() -> Image.Image:
    canvas = create_canvas(BACKGROUND_COLOR)
    draw = ImageDraw.Draw(canvas)
    for x in range(0, 2 * CANVAS_SIZE_PX, HATCH_PITCH_PX):
        draw.line((x, 0, x - CANVAS_SIZE_PX, CANVAS_SIZE_PX), HATCH_COLOR, HATCH_WIDTH_PX)
    draw.circle(CANVAS_BOX.center, DISC_RADIUS_PX, fill=DISC_COLOR)
    draw.rounded_rectangle(PADLOCK_SHACKLE, radius=36, outline=PADLOCK_COLOR, width=13)
    draw.rounded_rectangle(PADLOCK_BODY, radius=14, fill=PADLOCK_COLOR)
    draw.circle(PADLOCK_BODY.center, radius=11, fill=DISC_COLOR)
    return canvas
