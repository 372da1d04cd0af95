"""The drawing surface of a thumbnail, with its geometry and compositing operations."""

from collections.abc import Sequence
from itertools import pairwise, product
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFilter

THUMBNAIL_SIZE_PX = 288
# ImageDraw does not anti-alias, so the canvas is larger than the thumbnail.
SUPERSAMPLING_FACTOR = 2
CANVAS_SIZE_PX = THUMBNAIL_SIZE_PX * SUPERSAMPLING_FACTOR
CANVAS_CENTER_PX = CANVAS_SIZE_PX // 2
# A wide blur has no fine detail, so it is computed at a fraction of the resolution.
BLUR_REDUCTION_FACTOR = 4


class Box(NamedTuple):
    """A rectangle in canvas pixels; `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def size(self) -> tuple[int, int]:
        return self.right - self.left, self.bottom - self.top

    @property
    def center(self) -> tuple[int, int]:
        return (self.left + self.right) // 2, (self.top + self.bottom) // 2

    def inset_edges(self, x_px: int, y_px: int) -> "Box":
        return Box(self.left + x_px, self.top + y_px, self.right - x_px, self.bottom - y_px)

    def split_grid(self, column_count: int, row_count: int) -> list["Box"]:
        """Return equal cells in row-major order."""
        width, height = self.size
        x_edges = [self.left + width * index // column_count for index in range(column_count + 1)]
        y_edges = [self.top + height * index // row_count for index in range(row_count + 1)]
        return [
            Box(left, top, right, bottom)
            for (top, bottom), (left, right) in product(pairwise(y_edges), pairwise(x_edges))
        ]


CANVAS_BOX = Box(0, 0, CANVAS_SIZE_PX, CANVAS_SIZE_PX)
# The app crops a thumbnail to at most 5:3; whatever identifies an option lies in this box.
SAFE_BOX = CANVAS_BOX.inset_edges(0, CANVAS_SIZE_PX // 5)


def create_canvas(color: str) -> Image.Image:
    return Image.new("RGB", CANVAS_BOX.size, color)


def create_mask(boxes: Sequence[Box] = ()) -> Image.Image:
    """Return a canvas-sized mask that is opaque inside `boxes`."""
    mask = Image.new("L", CANVAS_BOX.size)
    for box in boxes:
        mask.paste(255, box)
    return mask


def create_horizontal_gradient(levels: Sequence[int], size: tuple[int, int]) -> Image.Image:
    """Return a grayscale image that passes through evenly spaced `levels` from left to right."""
    row = Image.frombytes("L", (len(levels), 1), bytes(levels))
    row = row.resize((size[0], 1), Image.Resampling.BICUBIC, box=(0.5, 0, len(levels) - 0.5, 1))
    return row.resize(size, Image.Resampling.NEAREST)


def create_vertical_gradient(levels: Sequence[int], size: tuple[int, int]) -> Image.Image:
    """Return a grayscale image that passes through evenly spaced `levels` from top to bottom."""
    width, height = size
    return create_horizontal_gradient(levels, (height, width)).transpose(Image.Transpose.TRANSPOSE)


def blur_mask(mask: Image.Image, radius_px: float, gain: float = 1) -> Image.Image:
    """Return `mask` blurred, with its levels multiplied by `gain`."""
    blur = ImageFilter.GaussianBlur(radius_px / BLUR_REDUCTION_FACTOR)
    blurred = mask.reduce(BLUR_REDUCTION_FACTOR).filter(blur)
    amplified = blurred.point([min(255, round(level * gain)) for level in range(256)])
    return amplified.resize(mask.size, Image.Resampling.BILINEAR)


def tile_texture(texture: Image.Image, repeat_count: float) -> Image.Image:
    """Return a canvas that is `repeat_count` repeats of `texture` wide."""
    # Cropping first bounds the size of the resized tile for any aspect ratio and magnification.
    visible_px = max(1, round(texture.width * repeat_count))
    tile = texture.crop((0, 0, min(texture.width, visible_px), min(texture.height, visible_px)))
    scale = CANVAS_SIZE_PX / visible_px
    tile = tile.resize((max(1, round(tile.width * scale)), max(1, round(tile.height * scale))))

    row = Image.new("RGB", (CANVAS_SIZE_PX, tile.height))
    for left in range(0, CANVAS_SIZE_PX, tile.width):
        row.paste(tile, (left, 0))
    canvas = Image.new("RGB", CANVAS_BOX.size)
    for top in range(0, CANVAS_SIZE_PX, row.height):
        canvas.paste(row, (0, top))
    return canvas


def draw_bevel(canvas: Image.Image, box: Box, width_px: int, *, is_raised: bool = True) -> None:
    """Shade a mitered bevel inside the edges of `box`, lit from the top left."""
    inner = box.inset_edges(width_px, width_px)
    top_right_miter = [(box.right, box.top), (inner.right, inner.top)]
    bottom_left_miter = [(inner.left, inner.bottom), (box.left, box.bottom)]
    highlight, shadow = (255, 255, 255, 52), (0, 0, 0, 76)
    draw = ImageDraw.Draw(canvas, "RGBA")
    draw.polygon(
        [(box.left, box.top), *top_right_miter, (inner.left, inner.top), *bottom_left_miter],
        fill=highlight if is_raised else shadow,
    )
    draw.polygon(
        [(box.right, box.bottom), *top_right_miter, (inner.right, inner.bottom), *bottom_left_miter],
        fill=shadow if is_raised else highlight,
    )
