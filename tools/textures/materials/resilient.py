"""Resilient sheet flooring: safety vinyl and studded rubber."""

import numpy as np

from tools.textures.shading import (
    BLACK,
    WHITE,
    apply_smoothstep,
    compute_relief,
    match_mean_color,
    mix_colors,
    modulate_brightness,
)
from tools.textures.tile import Color, Pixels, Tile, compute_cell_offset

STUDS_PER_SIDE = 5
# Radii of a stud's chamfer, as fractions of the stud pitch.
STUD_BASE_RADIUS = 0.36
STUD_TOP_RADIUS = 0.29


def generate_safety_vinyl(tile: Tile, base_color: Color) -> Pixels:
    pixels = modulate_brightness(base_color, 0.025 * tile.generate_noise(200))
    for grit_color, opacity in ((BLACK, 0.55), (WHITE, 0.45)):
        grit = apply_smoothstep(1.5, 2.3, tile.generate_noise(190, rolloff=4))
        pixels = mix_colors(pixels, grit_color, opacity * grit)
    return pixels


def generate_studded_rubber(tile: Tile, base_color: Color) -> Pixels:
    radius = np.hypot(
        compute_cell_offset(tile.x * STUDS_PER_SIDE), compute_cell_offset(tile.y * STUDS_PER_SIDE)
    )
    studs = apply_smoothstep(STUD_BASE_RADIUS, STUD_TOP_RADIUS, radius)
    variation = 3.6 * compute_relief(studs) + 0.55 * studs + 0.03 * tile.generate_noise(90)
    return match_mean_color(modulate_brightness(base_color, variation), base_color)
