"""Operations that turn scalar fields into color."""

import numpy as np
from scipy.ndimage import map_coordinates

from tools.textures.tile import Color, Field, Pixels

WHITE: Color = (255, 255, 255)
BLACK: Color = (0, 0, 0)


def apply_smoothstep(start: float, end: float, field: Field) -> Field:
    """Return 0 where `field` is at `start`, easing to 1 at `end`; `end` may be the smaller."""
    fraction: Field = np.clip((field - start) / (end - start), 0, 1)
    return fraction * fraction * (3 - 2 * fraction)


def mix_colors(background: Color | Pixels, foreground: Color | Pixels, opacity: Field) -> Pixels:
    weight = np.clip(opacity, 0, 1)[..., None]
    return np.asarray(np.multiply(background, 1 - weight) + np.multiply(foreground, weight))


def modulate_brightness(color: Color | Pixels, variation: Field) -> Pixels:
    """Return `color` multiplied by 1 + `variation`."""
    return np.asarray(np.multiply(color, 1 + variation[..., None]))


def match_mean_color(pixels: Pixels, mean_color: Color) -> Pixels:
    return np.asarray(pixels * mean_color / pixels.mean(axis=(0, 1)))


def compute_relief(height_px: Field) -> Field:
    """Return the brightness variation of a height field lit from the top left."""
    x_slope = (np.roll(height_px, -1, axis=1) - np.roll(height_px, 1, axis=1)) / 2
    y_slope = (np.roll(height_px, -1, axis=0) - np.roll(height_px, 1, axis=0)) / 2
    return 0.45 * x_slope + 0.9 * y_slope


def sample_pixels(source: Pixels, x: Field, y: Field) -> Pixels:
    """Return `source` interpolated at (`x`, `y`), which are fractions of its size and wrap around."""
    height_px, width_px, _ = source.shape
    coordinates = [y * height_px - 0.5, x * width_px - 0.5]
    channels = [
        map_coordinates(channel, coordinates, mode="grid-wrap") for channel in np.moveaxis(source, -1, 0)
    ]
    return np.stack(channels, axis=-1)
