from io import BytesIO

import numpy as np
from PIL import Image

# Top left, top right, bottom left, bottom right. Every rotation and reflection changes their order.
QUADRANT_COLORS = [(200, 40, 40), (40, 160, 60), (40, 60, 200), (230, 200, 50)]


def create_image(size=(768, 512), colors=QUADRANT_COLORS, mode="RGB"):
    image = Image.new(mode, (2, 2))
    image.putdata(colors)
    return image.resize(size, Image.Resampling.NEAREST)


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def read_quadrant_colors(image):
    return [image.getpixel((image.width * x // 4, image.height * y // 4)) for y in (1, 3) for x in (1, 3)]


def has_no_seam(image):
    """Return whether opposite edges differ at most 1.1 times as much as any two adjacent lines."""
    pixels = np.asarray(image, dtype=float)
    return all(
        abs(lines[0] - lines[-1]).mean() <= 1.1 * abs(np.diff(lines, axis=0)).mean(axis=(1, 2)).max()
        for lines in (pixels, pixels.swapaxes(0, 1))
    )
