"""The three ways to make an evenly lit sample repeat without a seam."""

import numpy as np
from numpy.typing import NDArray

from liftelier.services.textures.lighting import Pixels

# Fractions of the sample's sides. Long patches with a short overlap keep veins whole, and the rest of the
# sample lets each patch be cut at another offset.
PATCH_FRACTION = 0.84
PATCH_STRIDE_FRACTION = 0.64
# The ratio of variation across to variation along a direction, above which the material has a grain.
MIN_GRAIN_ANISOTROPY = 1.5
PATTERN_BLEND_FRACTION = 1 / 12
# Comparing every eighth line finds the same period as comparing all.
PATTERN_SEARCH_STEP = 8
JOINT_WIDTH_MM = 2
JOINT_GRAY_LEVEL = 100


def blend_patches(sample: Pixels, max_side_pixels: int) -> Pixels:
    """Return a larger sheet of overlapping patches, each cut at a random offset."""
    mean_color = sample.mean(axis=0).mean(axis=0)
    detail = sample - mean_color
    if _has_vertical_grain(detail.swapaxes(0, 1)):
        sheet = _blend_columns(detail.swapaxes(0, 1), max_side_pixels).swapaxes(0, 1)
    else:
        sheet = _blend_columns(detail, max_side_pixels)
    sheet += mean_color
    return sheet


def crop_to_periods(sample: Pixels) -> Pixels:
    """Overlap opposite edges where they differ least, which leaves whole periods of a pattern."""
    return _overlap_rows(_overlap_rows(sample).swapaxes(0, 1)).swapaxes(0, 1)


def add_joints(sample: Pixels, pixels_per_mm: float) -> Pixels:
    """Return the whole sample with half a joint along each edge."""
    half_joint_pixels = max(1, round(JOINT_WIDTH_MM / 2 * pixels_per_mm))
    joint_indices = np.arange(-half_joint_pixels, half_joint_pixels)
    tile = sample.copy()
    tile[joint_indices] = tile[:, joint_indices] = (sample.mean() + JOINT_GRAY_LEVEL) / 2
    return tile


def _has_vertical_grain(detail: Pixels) -> bool:
    """Compare the column means with the row means, scaled so that uncorrelated noise makes them equal."""
    height, width = detail.shape[:2]
    column_variation = detail.mean(axis=0).std() * np.sqrt(height)
    row_variation = detail.mean(axis=1).std() * np.sqrt(width)
    return bool(column_variation > MIN_GRAIN_ANISOTROPY * row_variation)


def _blend_columns(detail: Pixels, max_side_pixels: int) -> Pixels:
    """Cover a sheet that wraps around with columns of patches of `detail`, whose mean is zero."""
    # Seeded, so that the same request gives the same texture.
    generator = np.random.default_rng(0)
    sample_shape = np.array(detail.shape[:2])
    patch_height, patch_width = patch_shape = (sample_shape * PATCH_FRACTION).astype(int)
    stride_y, stride_x = strides = (sample_shape * PATCH_STRIDE_FRACTION).astype(int)
    sheet_height, sheet_width = max_side_pixels // strides * strides
    window = np.outer(_build_fade(patch_height, stride_y), _build_fade(patch_width, stride_x))[..., None]
    has_grain = _has_vertical_grain(detail)

    sheet = np.zeros((sheet_height, sheet_width, 3), np.float32)
    for left in range(0, sheet_width, stride_x):
        columns = (left + np.arange(patch_width)) % sheet_width
        first_top, column_offset_x = generator.integers((stride_y, sample_shape[1] - patch_width))
        for top in range(first_top, sheet_height, stride_y):
            offset_y, offset_x = generator.integers(sample_shape - patch_shape)
            # One offset for a whole column keeps grain lines continuous.
            patch = detail[offset_y:, column_offset_x if has_grain else offset_x :][
                :patch_height, :patch_width
            ]
            # A half turn disguises the repeat and, unlike a reflection, preserves the direction of veins.
            if not has_grain and generator.random() < 0.5:
                patch = patch[::-1, ::-1]
            sheet[np.ix_((top + np.arange(patch_height)) % sheet_height, columns)] += patch * window
    return sheet


def _build_fade(length: int, stride: int) -> NDArray[np.float32]:
    """Return weights whose squares sum to 1 where two patches overlap, which preserves their contrast."""
    positions = np.arange(length) + 0.5
    progress = (np.minimum(positions, length - positions) / (length - stride)).clip(max=1)
    return np.asarray(np.sin(progress * np.pi / 2), dtype=np.float32)


def _overlap_rows(pixels: Pixels) -> Pixels:
    """Cross-fade the last rows into the first rows that they resemble most, and remove them."""
    row_count = len(pixels)
    blend_row_count = int(row_count * PATTERN_BLEND_FRACTION) + 1
    gray = pixels[:, ::PATTERN_SEARCH_STEP].mean(axis=2)
    overlap = min(
        range(blend_row_count, row_count // 2 + 1),
        key=lambda count: float(np.square(gray[:count] - gray[-count:]).mean()),
    )
    weights = (0.5 + (np.arange(overlap, dtype=np.float32) - overlap / 2) / blend_row_count).clip(0, 1)[
        :, None, None
    ]
    result = pixels[:-overlap].copy()
    result[:overlap] = pixels[:overlap] * weights + pixels[-overlap:] * (1 - weights)
    return result
