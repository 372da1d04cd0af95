"""Uniform surfaces: paint, laminate, glass and mirror."""

import numpy as np

from tools.textures.shading import modulate_brightness
from tools.textures.tile import Color, Pixels, Tile


def generate_solid_color(tile: Tile, base_color: Color) -> Pixels:
    return np.full((tile.height_px, tile.width_px, 3), base_color, dtype=np.float64)


def generate_matte_coating(tile: Tile, base_color: Color) -> Pixels:
    # The amplitude is constant in levels, so that the stipple is equally visible on any color.
    stipple_levels = 1.4 * tile.generate_noise(70)
    return modulate_brightness(base_color, stipple_levels / max(base_color))
