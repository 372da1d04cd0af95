"""Soft materials: quilted leather, woven textile and carpet."""

import numpy as np

from tools.textures.shading import (
    apply_smoothstep,
    compute_relief,
    match_mean_color,
    mix_colors,
    modulate_brightness,
)
from tools.textures.tile import (
    Color,
    Pixels,
    Tile,
    compute_cell_offset,
    compute_grid_distance,
    select_by_checkerboard,
)
from tools.textures.voronoi import CellPattern, generate_cells

LEATHER_GRAIN = CellPattern(cell_count=16_000, warp=0.001, warp_cycles=50)
THREAD_COLOR: Color = (226, 200, 160)
QUILT_COLUMN_COUNT = 3
QUILT_ROW_COUNT = 2
STITCHES_PER_SEAM = 12
WEAVE_BLOCK_COUNT = 24
THREADS_PER_BLOCK = 3
LOOPS_PER_SIDE = 56
LOOP_ROWS_PER_RIB = 4


def generate_quilted_leather(tile: Tile, base_color: Color) -> Pixels:
    """Pad diamonds between seams that have a row of stitches on each side."""
    x, y = tile.x * QUILT_COLUMN_COUNT, tile.y * QUILT_ROW_COUNT
    u, v = x + y, x - y
    padding = (1 - np.exp(-7 * compute_grid_distance(u))) * (1 - np.exp(-7 * compute_grid_distance(v)))
    grain = apply_smoothstep(0, 0.003, generate_cells(tile, LEATHER_GRAIN).edge_distance)
    variation = 0.28 * padding + compute_relief(4 * padding + 0.07 * grain) + 0.02 * tile.generate_noise(7)
    pixels = modulate_brightness(base_color, variation)

    seam_pitch = 1 / float(np.hypot(QUILT_COLUMN_COUNT, QUILT_ROW_COUNT))
    for across, along in ((u, v), (v, u)):
        seam_distance = compute_grid_distance(across) * seam_pitch
        stitches = apply_smoothstep(0.08, 0.2, compute_grid_distance(along * STITCHES_PER_SEAM))
        thread = stitches * tile.stroke_contour(seam_distance - 0.011, width=0.003)
        pixels = modulate_brightness(pixels, -0.3 * tile.stroke_contour(seam_distance, width=0.004))
        pixels = mix_colors(pixels, THREAD_COLOR, 0.85 * thread)
    return match_mean_color(pixels, base_color)


def generate_basket_weave(tile: Tile, base_color: Color) -> Pixels:
    u = tile.x * WEAVE_BLOCK_COUNT + 0.05 * tile.generate_noise(14, rolloff=3)
    v = tile.y * WEAVE_BLOCK_COUNT + 0.05 * tile.generate_noise(14, rolloff=3)
    along, across = select_by_checkerboard(u, v, u, v), select_by_checkerboard(u, v, v, u)
    height = abs(np.sin(np.pi * along)) ** 0.4 * (0.4 + 0.6 * abs(np.sin(np.pi * across * THREADS_PER_BLOCK)))
    yarn_tone = select_by_checkerboard(u, v, tile.generate_noise(2, 50), tile.generate_noise(50, 2))

    variation = (
        0.3 * height + 0.16 * compute_relief(height) + 0.07 * yarn_tone + 0.03 * tile.generate_noise(240)
    )
    return match_mean_color(modulate_brightness(base_color, variation), base_color)


def generate_loop_carpet(tile: Tile, base_color: Color) -> Pixels:
    """Tuft staggered rows of loops, each in a random tone of the yarn, in high and low ribs."""
    v = tile.y * LOOPS_PER_SIDE + 0.12 * tile.generate_noise(50, rolloff=3)
    u = tile.x * LOOPS_PER_SIDE + 0.16 * tile.generate_noise(50, rolloff=3) + np.floor(v) % 2 / 2
    height = apply_smoothstep(0.72, 0.1, np.hypot(compute_cell_offset(u), compute_cell_offset(v)))
    height *= 1 + 0.5 * np.cos(2 * np.pi * v / LOOP_ROWS_PER_RIB)
    row, column = (np.floor(coordinate).astype(int) % LOOPS_PER_SIDE for coordinate in (v, u))
    yarn_tone = tile.random.choice([0.65, 0.9, 1.4], (LOOPS_PER_SIDE, LOOPS_PER_SIDE), p=[0.42, 0.45, 0.13])

    variation = (
        height * yarn_tone[row, column] + 0.6 * compute_relief(height) + 0.13 * tile.generate_noise(240)
    )
    return match_mean_color(modulate_brightness(base_color, variation), base_color)
