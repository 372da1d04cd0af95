"""Matte stone and cement: travertine, slate and concrete."""

import numpy as np
from scipy.ndimage import gaussian_filter

from tools.textures.shading import (
    apply_smoothstep,
    compute_relief,
    match_mean_color,
    mix_colors,
    modulate_brightness,
    sample_pixels,
)
from tools.textures.tile import Color, Pixels, Tile

TRAVERTINE_DARK_COLOR: Color = (178, 154, 118)
TRAVERTINE_LIGHT_COLOR: Color = (234, 222, 198)
TRAVERTINE_PORE_COLOR: Color = (138, 112, 80)
SLATE_LAYERS_PER_DEVIATION = 2.2


def generate_travertine(tile: Tile, base_color: Color) -> Pixels:
    strata = tile.generate_noise(0.4, 9, rolloff=1.7)
    tone = 0.58 + 0.15 * strata + 0.11 * tile.generate_noise(12, 36, rolloff=1.3)
    # Pores concentrate in the darker strata.
    pores = apply_smoothstep(1.8, 2.6, tile.generate_noise(50, 170, rolloff=3) - 0.55 * strata)
    stone = mix_colors(TRAVERTINE_DARK_COLOR, TRAVERTINE_LIGHT_COLOR, tone)
    porous_stone = mix_colors(stone, TRAVERTINE_PORE_COLOR, 0.75 * pores)

    undulation = 0.005 * tile.generate_noise(3, rolloff=2.6)
    return match_mean_color(sample_pixels(porous_stone, tile.x, tile.y + undulation), base_color)


def generate_slate(tile: Tile, base_color: Color) -> Pixels:
    """Shade a surface that has split along its layers into shallow terraces."""
    layers = np.floor(SLATE_LAYERS_PER_DEVIATION * tile.generate_noise(3, 7, rolloff=2.3))
    height = gaussian_filter(layers, sigma=0.8, mode="wrap") + 0.3 * tile.generate_noise(30, 70, rolloff=1.7)
    clouding = 0.06 * tile.generate_noise(3, 8, rolloff=1.6)
    return modulate_brightness(base_color, 0.24 * compute_relief(height) + clouding)


def generate_concrete(tile: Tile, base_color: Color) -> Pixels:
    clouding = 0.036 * tile.generate_noise(4, rolloff=1.45)
    laitance = 0.04 * apply_smoothstep(0.2, 1, tile.generate_noise(7, 4, rolloff=1.6))
    sand = 0.016 * tile.generate_noise(300)
    pinholes = apply_smoothstep(2.7, 3.3, tile.generate_noise(130, rolloff=5) + 0.35 * tile.generate_noise(5))

    variation = clouding + laitance + sand - 0.36 * pinholes - 0.25 * compute_relief(pinholes)
    return match_mean_color(modulate_brightness(base_color, variation), base_color)
