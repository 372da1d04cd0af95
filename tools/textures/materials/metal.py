"""Mechanically finished and embossed sheet metal."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import gaussian_filter

from tools.textures.shading import (
    apply_smoothstep,
    compute_relief,
    match_mean_color,
    mix_colors,
    modulate_brightness,
)
from tools.textures.tile import Color, Field, Pixels, Tile, compute_cell_offset, select_by_checkerboard

PATINA_COLOR: Color = (52, 42, 32)
ARC_POINT_COUNT = 200
ARC_RADIANS = 3.6
ARC_DEPTH_RANGE = (0.2, 1)
ARC_CLUSTER_RADIUS_PX = 12
LINEN_THREAD_COUNT = 72
LINEN_THREADS_PER_RIB = 3
TREAD_CELL_COUNT = 3
TREAD_BAR_COUNT = 5


@dataclass(frozen=True)
class Arcs:
    count: int
    # In tile widths.
    radius_range: tuple[float, float]
    blur_px: float


SCRATCHES = Arcs(count=5000, radius_range=(0.02, 0.07), blur_px=0.6)
PAD_MARKS = Arcs(count=900, radius_range=(0.04, 0.09), blur_px=1.6)


def generate_hairline(tile: Tile, base_color: Color, *, contrast: float = 1) -> Pixels:
    scratches = 0.024 * tile.generate_noise(300, 1.2, rolloff=2.5)
    belt_marks = 0.005 * tile.generate_noise(24, 0.4, rolloff=2.5)
    return modulate_brightness(base_color, contrast * (scratches + belt_marks))


def generate_antique_metal(tile: Tile, base_color: Color) -> Pixels:
    clouding = tile.generate_noise(3, 2, rolloff=1.7) + 0.3 * tile.generate_noise(200, 3)
    brushed = generate_hairline(tile, base_color, contrast=1.6)
    patinated = mix_colors(brushed, PATINA_COLOR, 0.48 * apply_smoothstep(-3, 3.4, clouding))
    return match_mean_color(patinated, base_color)


def generate_bead_blasted(tile: Tile, base_color: Color) -> Pixels:
    return modulate_brightness(base_color, 0.022 * tile.generate_noise(160))


def generate_vibration(tile: Tile, base_color: Color) -> Pixels:
    # Single scratches vanish at the cabin's viewing distance; the wide marks of the pad remain.
    variation = 0.03 * _generate_arcs(tile, SCRATCHES) + 0.046 * _generate_arcs(tile, PAD_MARKS)
    return match_mean_color(modulate_brightness(base_color, variation), base_color)


def generate_linen_emboss(tile: Tile, base_color: Color) -> Pixels:
    u, v = tile.x * LINEN_THREAD_COUNT, tile.y * LINEN_THREAD_COUNT
    warp_height = abs(np.sin(np.pi * u)) * (1 + 0.25 * tile.generate_noise(60, 6))
    weft_height = abs(np.sin(np.pi * v)) * (1 + 0.25 * tile.generate_noise(6, 60))
    height = select_by_checkerboard(u, v, warp_height, weft_height)
    # Single threads vanish at the cabin's viewing distance; ribs several threads wide remain.
    warp_ribs = np.cos(2 * np.pi * u / LINEN_THREADS_PER_RIB) + 0.7 * tile.generate_noise(60, 5, rolloff=3)
    weft_ribs = np.cos(2 * np.pi * v / LINEN_THREADS_PER_RIB) + 0.7 * tile.generate_noise(5, 60, rolloff=3)
    variation = 0.12 * height + 0.1 * compute_relief(height) + 0.042 * (warp_ribs + weft_ribs)
    return match_mean_color(modulate_brightness(base_color, variation), base_color)


def generate_tread_plate(tile: Tile, base_color: Color) -> Pixels:
    """Emboss groups of lens-shaped bars whose direction alternates like a checkerboard."""
    u, v = tile.compute_diagonal_coordinates(TREAD_CELL_COUNT)
    along = compute_cell_offset(select_by_checkerboard(u, v, u, v))
    across = compute_cell_offset(select_by_checkerboard(u, v, v, u) * TREAD_BAR_COUNT)
    bars = apply_smoothstep(0, 0.75, 1 - (along / 0.49) ** 4 - (across / 0.3) ** 2)
    cast_shadow = np.roll(gaussian_filter(bars, sigma=2, mode="wrap"), 3, axis=0) * (1 - bars)
    wear = 0.014 * tile.generate_noise(8, rolloff=1.4)

    # The two bar directions reflect differently, which keeps the pattern visible from a distance.
    highlight = select_by_checkerboard(u, v, 0.08 * bars, 0.3 * bars)
    variation = 0.6 * compute_relief(bars) + highlight - 0.5 * cast_shadow + wear
    return match_mean_color(modulate_brightness(generate_hairline(tile, base_color), variation), base_color)


def _generate_arcs(tile: Tile, arcs: Arcs) -> Field:
    """Return the accumulated circular marks of an orbital sander, with zero mean and unit variance."""
    shape = (arcs.count, 1)
    radius = tile.random.uniform(*arcs.radius_range, shape)
    arc_fraction = np.linspace(0, 1, ARC_POINT_COUNT)
    angle = tile.random.uniform(0, 2 * np.pi, shape) + ARC_RADIANS * arc_fraction
    x = (tile.random.random(shape) + radius * np.cos(angle)) % 1
    y = (tile.random.random(shape) + radius * np.sin(angle)) % 1
    depth = tile.random.uniform(*ARC_DEPTH_RANGE, shape) * np.sin(np.pi * arc_fraction) * radius

    histogram, _, _ = np.histogram2d(y.ravel(), x.ravel(), bins=tile.x.shape, weights=depth.ravel())
    marks = gaussian_filter(histogram, sigma=arcs.blur_px, mode="wrap")
    # Clusters of arcs would look like stains.
    marks -= gaussian_filter(marks, sigma=ARC_CLUSTER_RADIUS_PX, mode="wrap")
    return np.asarray(marks / marks.std())
