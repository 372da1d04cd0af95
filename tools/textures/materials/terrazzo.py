"""Terrazzo: angular stone chips in cement."""

from collections.abc import Iterator
from itertools import product

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from tools.textures.shading import modulate_brightness
from tools.textures.tile import Color, Pixels, Tile

SUPERSAMPLING_FACTOR = 3
# Maps a chip's color to its share of the chips.
CHIP_PALETTE: dict[Color, float] = {
    (243, 240, 234): 0.3,
    (178, 174, 168): 0.26,
    (124, 122, 120): 0.14,
    (66, 66, 68): 0.05,
    (198, 174, 144): 0.16,
    (174, 112, 82): 0.09,
}
# (placement attempts, nominal radius), largest first so that small chips fill the gaps.
CHIP_GRADES = ((130, 0.021), (900, 0.0105), (4000, 0.005), (6000, 0.0024))
# A chip is smaller than its bounding circle, so the circles may overlap a little.
MIN_SEPARATION_RATIO = 0.82


def generate_terrazzo(tile: Tile, base_color: Color) -> Pixels:
    size_px = tile.width_px * SUPERSAMPLING_FACTOR
    image = Image.new("RGB", (size_px, size_px), base_color)
    draw = ImageDraw.Draw(image)
    for center, radius in _distribute_chips(tile.random):
        outline = center + radius * _generate_outline(tile.random)
        color = tile.random.choice(list(CHIP_PALETTE), p=list(CHIP_PALETTE.values()))
        fill = tuple((color * tile.random.uniform(0.93, 1.04)).astype(int))
        for tile_offset in product((-1, 0, 1), repeat=2):
            draw.polygon(((outline + tile_offset) * size_px).ravel().tolist(), fill)

    pixels = np.asarray(image.reduce(SUPERSAMPLING_FACTOR), dtype=np.float64)
    return modulate_brightness(pixels, 0.02 * tile.generate_noise(60, rolloff=1))


def _distribute_chips(random: np.random.Generator) -> Iterator[tuple[NDArray[np.floating], float]]:
    """Yield the center and radius of non-overlapping chips, found by rejection sampling."""
    centers, radii = np.empty((0, 2)), np.empty(0)
    for attempt_count, nominal_radius in CHIP_GRADES:
        for _ in range(attempt_count):
            center, radius = random.random(2), nominal_radius * random.uniform(0.65, 1.3)
            offsets = centers - center
            distances = np.hypot(*(offsets - np.round(offsets)).T)
            if np.all(distances >= MIN_SEPARATION_RATIO * (radii + radius)):
                centers, radii = np.vstack([centers, center]), np.append(radii, radius)
                yield center, radius


def _generate_outline(random: np.random.Generator) -> NDArray[np.floating]:
    """Return the vertices of an irregular polygon inside the unit circle."""
    vertex_count = int(random.integers(4, 8))
    angles = (np.arange(vertex_count) + random.uniform(-0.35, 0.35, vertex_count)) * 2 * np.pi / vertex_count
    flattened = np.cos(angles) + 1j * np.sin(angles) * random.uniform(0.55, 1)
    rotated = flattened * np.exp(1j * random.uniform(0, 2 * np.pi))
    return np.column_stack([rotated.real, rotated.imag])
