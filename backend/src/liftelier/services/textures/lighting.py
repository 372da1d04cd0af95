"""Removes the uneven lighting of a photo, which would otherwise repeat as visible squares."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

# sRGB levels with the shape (height, width, 3).
Pixels = NDArray[np.float32]

# Lighting varies slowly, so a small copy of the sample is enough to estimate it.
ESTIMATE_SIDE_PIXELS = 128
# Linear light is nearly a power of (level + 14), so a ratio of such values is a ratio of illumination.
SRGB_OFFSET = 14
# The contrast between these two blurs measures how bold the material's own veins and motifs are.
MOTIF_BLUR_FRACTIONS = (0.03, 0.08)
# Over this range of contrast, the blur that stands for the lighting widens, so that it preserves them.
MOTIF_CONTRAST_RANGE = (3, 18)
LIGHTING_BLUR_FRACTION_RANGE = (0.11, 0.35)
# A single pass leaves part of a gradient at the borders.
PASS_COUNT = 4
# A plane through a mostly black sample with one bright edge would otherwise reach zero.
MIN_GRADIENT_FACTOR = 0.5


def flatten_lighting(sample: Image.Image) -> Pixels:
    small_sample = sample.copy()
    small_sample.thumbnail((ESTIMATE_SIDE_PIXELS, ESTIMATE_SIDE_PIXELS), Image.Resampling.BOX)
    gains = _estimate_gains(np.asarray(small_sample, dtype=np.float32) + SRGB_OFFSET)

    pixels = np.asarray(sample, dtype=np.float32) + SRGB_OFFSET
    for channel in range(3):
        gain_image = Image.fromarray(gains[..., channel]).resize(sample.size, Image.Resampling.BILINEAR)
        pixels[..., channel] *= np.asarray(gain_image)
    pixels -= SRGB_OFFSET
    return pixels


def _estimate_gains(pixels: Pixels) -> Pixels:
    """Return the factors that make every region's mean color equal to the whole sample's."""
    fine_blur, coarse_blur = (_blur_pixels(pixels, fraction) for fraction in MOTIF_BLUR_FRACTIONS)
    motif_contrast = (fine_blur - coarse_blur).std()
    blur_fraction = float(np.interp(motif_contrast, MOTIF_CONTRAST_RANGE, LIGHTING_BLUR_FRACTION_RANGE))
    mean_color = pixels.mean(axis=(0, 1))
    gains = np.ones_like(pixels)
    for _ in range(PASS_COUNT):
        gains *= mean_color / _blur_pixels(pixels * gains, blur_fraction)
    return gains / _fit_gradient(pixels * gains)


def _fit_gradient(pixels: Pixels) -> Pixels:
    """Return the least-squares plane through each channel, relative to its mean. A wide blur leaves one."""
    plane = np.ones_like(pixels)
    for positions in np.indices(pixels.shape[:2]):
        offsets = (positions - positions.mean())[..., None]
        slopes = (pixels * offsets).mean(axis=(0, 1)) / offsets.var()
        plane += offsets * slopes / pixels.mean(axis=(0, 1))
    return plane.clip(min=MIN_GRADIENT_FACTOR)


def _blur_pixels(pixels: Pixels, sigma_fraction: float) -> Pixels:
    """Apply a Gaussian blur, renormalized at the borders. `sigma_fraction` is relative to the mean side."""
    sigma = sigma_fraction * np.sqrt(pixels.shape[0] * pixels.shape[1])
    for length in pixels.shape[:2]:
        distances = np.subtract.outer(np.arange(length), np.arange(length))
        kernel = np.exp(-0.5 * (distances / sigma) ** 2)
        weights = kernel / kernel.sum(axis=1, keepdims=True)
        # Blurs the first axis and swaps the two. `tensordot` would start a BLAS thread for each core.
        pixels = (
            np.einsum("ij,jkc->ikc", weights, np.ascontiguousarray(pixels)).swapaxes(0, 1).astype(np.float32)
        )
    return pixels
