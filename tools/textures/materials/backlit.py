"""Backlit ceilings. In a screen or a star field, near-white texels emit light."""

import math

import numpy as np
from scipy.ndimage import gaussian_filter
from scipy.spatial import KDTree

from tools.textures.shading import (
    apply_smoothstep,
    compute_relief,
    mix_colors,
    modulate_brightness,
    sample_pixels,
)
from tools.textures.tile import Color, Field, Pixels, Tile, compute_cell_offset

DIFFUSER_COLOR: Color = (255, 252, 244)
SCREEN_STARS_PER_SIDE = 2
SCREEN_STRAP_WIDTH = 0.03
INNER_STAR_RADIUS = 0.2
# Ratio between the radii of an eight-point star's inner vertices and its tips.
STAR_VERTEX_RADIUS_RATIO = math.cos(math.pi / 4) / math.cos(math.pi / 8)
NIGHT_HAZE_COLOR: Color = (22, 30, 58)
PINPOINT_COUNT = 460
MIN_PINPOINT_RADIUS = 0.0018
MAX_PINPOINT_RADIUS = 0.0046
ZENITH_COLOR: Color = (72, 144, 218)
CLOUD_LIGHT_COLOR: Color = (255, 254, 251)
CLOUD_SHADOW_COLOR: Color = (200, 213, 232)


def generate_jaali_screen(tile: Tile, base_color: Color) -> Pixels:
    """Cut a star-and-cross fretwork with a smaller star nested in each opening."""
    x = compute_cell_offset(tile.x * SCREEN_STARS_PER_SIDE + 0.5)
    y = compute_cell_offset(tile.y * SCREEN_STARS_PER_SIDE + 0.5)
    radius = np.hypot(x, y)
    # Spokes join each tip of the inner star to an inner vertex of the outer star.
    spoke_angle = compute_cell_offset(np.arctan2(y, x) / (math.pi / 4)) * math.pi / 4
    spoke_overshoot = radius - np.clip(radius, INNER_STAR_RADIUS, 0.5 * STAR_VERTEX_RADIUS_RATIO)
    contours = [
        _compute_star_distance(x, y, tip_radius=0.5, rotation_radians=0),
        _compute_star_distance(x, y, tip_radius=INNER_STAR_RADIUS, rotation_radians=math.pi / 8),
        np.hypot(radius * spoke_angle, spoke_overshoot),
        _compute_star_distance(0.5 - abs(x), 0.5 - abs(y), tip_radius=INNER_STAR_RADIUS, rotation_radians=0),
    ]
    distance = np.min(contours, axis=0) / SCREEN_STARS_PER_SIDE
    metal = modulate_brightness(
        base_color, -0.22 * apply_smoothstep(0.25, 0.5, distance / SCREEN_STRAP_WIDTH)
    )
    return mix_colors(DIFFUSER_COLOR, metal, tile.stroke_contour(distance, SCREEN_STRAP_WIDTH))


def generate_star_field(tile: Tile, base_color: Color) -> Pixels:
    pinpoints = KDTree(tile.random.random((PINPOINT_COUNT, 2)), boxsize=np.ones(2))
    distance, index = pinpoints.query(np.stack([tile.x, tile.y], axis=-1))
    # The exponent makes most pinpoints small.
    size_fraction = tile.random.random(PINPOINT_COUNT) ** 4
    radius = MIN_PINPOINT_RADIUS + (MAX_PINPOINT_RADIUS - MIN_PINPOINT_RADIUS) * size_fraction
    night = mix_colors(base_color, NIGHT_HAZE_COLOR, 0.35 + 0.15 * tile.generate_noise(3))
    return mix_colors(night, DIFFUSER_COLOR, tile.fill_shape(distance - radius[index]))


def generate_sky(tile: Tile, base_color: Color) -> Pixels:
    cloud_cover = tile.generate_noise(4, rolloff=4.5)
    density = cloud_cover + 0.44 * tile.generate_noise(10, rolloff=2)
    sky = mix_colors(ZENITH_COLOR, base_color, 0.55 + 0.16 * cloud_cover)
    cirrus = apply_smoothstep(-0.4, 3, tile.generate_noise(2, 6, rolloff=1.9))
    hazy_sky = mix_colors(sky, CLOUD_LIGHT_COLOR, 0.32 * cirrus)

    sunlight = compute_relief(gaussian_filter(density, sigma=tile.width_px / 70, mode="wrap"))
    shadow = apply_smoothstep(0.4, 2, density) * (0.4 - 0.24 * sunlight / sunlight.std())
    clouds = mix_colors(CLOUD_LIGHT_COLOR, CLOUD_SHADOW_COLOR, shadow)
    pixels = mix_colors(hazy_sky, clouds, apply_smoothstep(-0.15, 1.35, density))

    x_turbulence, y_turbulence = (0.003 * tile.generate_noise(12, rolloff=3) for _ in range(2))
    return sample_pixels(pixels, tile.x + x_turbulence, tile.y + y_turbulence)


def _compute_star_distance(x: Field, y: Field, *, tip_radius: float, rotation_radians: float) -> Field:
    """Return the distance to the outline of the union of two squares that are 45 degrees apart."""
    half_sides = []
    for angle in (rotation_radians, rotation_radians + math.pi / 4):
        rotated = (x + 1j * y) * np.exp(1j * angle)
        half_sides.append(np.maximum(abs(rotated.real), abs(rotated.imag)))
    return np.asarray(abs(np.min(half_sides, axis=0) - tip_radius / math.sqrt(2)))
