"""Color arithmetic in linear light, on 8-bit sRGB images."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

SRGB_LEVELS = np.arange(256)
# The sRGB transfer function (IEC 61966-2-1), by 8-bit level.
LINEAR_LIGHT = np.where(
    SRGB_LEVELS <= 10, SRGB_LEVELS / 255 / 12.92, ((SRGB_LEVELS / 255 + 0.055) / 1.055) ** 2.4
)


def compute_mean_light(image: Image.Image) -> NDArray[np.float64]:
    """Return the mean linear light of each channel of an RGB image, from 0 to 1."""
    histograms = np.reshape(image.histogram(), (3, 256))
    return np.asarray(histograms @ LINEAR_LIGHT / (image.width * image.height))


def compute_mean_color(image: Image.Image) -> str:
    """Return the color of an RGB image as seen from a distance, as #RRGGBB."""
    return "#" + _encode_srgb(compute_mean_light(image)).tobytes().hex().upper()


def match_mean_light(image: Image.Image, target_light: NDArray[np.float64]) -> Image.Image:
    """Scale each channel of an RGB image so that its mean is `target_light`, unless highlights clip."""
    gains = target_light / np.maximum(compute_mean_light(image), LINEAR_LIGHT[1])
    return image.point(_encode_srgb(np.outer(gains, LINEAR_LIGHT)).ravel().tolist())


def _encode_srgb(linear_light: NDArray[np.float64]) -> NDArray[np.uint8]:
    return np.asarray(np.interp(linear_light, LINEAR_LIGHT, SRGB_LEVELS).round(), dtype=np.uint8)
