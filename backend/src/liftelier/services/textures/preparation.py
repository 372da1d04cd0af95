"""Straightens a photographed sample, evens out its lighting and makes it repeat."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageOps

from liftelier.errors import ErrorCode, InvalidFieldError
from liftelier.models.catalog import RepeatMode
from liftelier.services.textures import color, perspective, tiling
from liftelier.services.textures.lighting import Pixels, flatten_lighting
from liftelier.services.textures.perspective import Corners

MAX_SIDE_PIXELS = 1024
MAX_ASPECT_RATIO = 8
# Keeps the width of a rotated texture within an option's range for `texture_width_mm`.
ESTIMATED_HEIGHT_RANGE_MM = (25, 4500)
# Of the mean side. It excludes the background that imprecise corners include.
INSET_FRACTION = 0.025
# A natural sheet is wider than a wall panel, unless that leaves too few patches or too few pixels for each.
SHEET_SIDE_MM = 1000
SHEET_PATCH_COUNT_RANGE = (3, 10)


@dataclass(frozen=True)
class SampleSettings:
    # (x, y) fractions of the photo, clockwise from the sample's top left.
    corners: Sequence[Sequence[float]]
    sample_width_mm: int
    repeat_mode: RepeatMode
    sample_height_mm: int | None = None
    quarter_turns: int = 0
    brightness_stops: float = 0


@dataclass(frozen=True)
class Texture:
    image: Image.Image
    width_mm: int
    base_color: str
    sample_height_mm: int


def prepare_texture(photo: Image.Image, settings: SampleSettings) -> Texture:
    """Convert an upright RGB photo of a rectangular sample."""
    corners = perspective.locate_corners(settings.corners, photo.size)
    width_mm = settings.sample_width_mm
    height_mm = _resolve_height_mm(settings, corners, photo.size)
    pixels_per_mm = _select_resolution(settings.repeat_mode, corners, max(width_mm, height_mm))
    size = (round(width_mm * pixels_per_mm), round(height_mm * pixels_per_mm))
    sample = _extract_sample(photo, corners, size)
    if settings.repeat_mode is RepeatMode.TILE:
        # A tile keeps its real pitch, so the inset is scaled away.
        sample = sample.resize(size, Image.Resampling.LANCZOS)

    pixels = _repeat_pixels(flatten_lighting(sample), settings.repeat_mode, pixels_per_mm)
    image = Image.fromarray(pixels.round().clip(0, 255).astype(np.uint8))
    # Flattening and blending shift the mean color slightly, so this also restores the photo's.
    target_light = color.compute_mean_light(sample) * 2**settings.brightness_stops
    image = color.match_mean_light(image, target_light).rotate(-90 * settings.quarter_turns, expand=True)
    return Texture(
        image, round(image.width / pixels_per_mm), color.compute_mean_color(image), round(height_mm)
    )


def _resolve_height_mm(settings: SampleSettings, corners: Corners, photo_size: tuple[int, int]) -> float:
    width_mm = settings.sample_width_mm
    height_mm = settings.sample_height_mm or width_mm / perspective.estimate_aspect_ratio(corners, photo_size)
    if max(width_mm, height_mm) > MAX_ASPECT_RATIO * min(width_mm, height_mm):
        raise InvalidFieldError(
            "sample_height_mm" if settings.sample_height_mm else "corners",
            f"A sample of {width_mm} x {height_mm:.0f} mm exceeds the aspect ratio of {MAX_ASPECT_RATIO}:1.",
            ErrorCode.SAMPLE_TOO_NARROW,
        )
    min_height_mm, max_height_mm = ESTIMATED_HEIGHT_RANGE_MM
    if not min_height_mm <= height_mm <= max_height_mm:
        message = f"Implies a height of {height_mm:.0f} mm, outside {min_height_mm} to {max_height_mm}."
        raise InvalidFieldError("sample_width_mm", message)
    return height_mm


def _select_resolution(repeat_mode: RepeatMode, corners: Corners, long_side_mm: float) -> float:
    """Return the texture's pixels per millimeter."""
    side_pixels = min(perspective.measure_longest_side(corners), MAX_SIDE_PIXELS)
    if repeat_mode is RepeatMode.NATURAL:
        stride_mm = long_side_mm * tiling.PATCH_STRIDE_FRACTION
        patch_count = int(np.clip(round(SHEET_SIDE_MM / stride_mm), *SHEET_PATCH_COUNT_RANGE))
        side_pixels = MAX_SIDE_PIXELS // patch_count / tiling.PATCH_STRIDE_FRACTION
    return side_pixels / long_side_mm


def _extract_sample(photo: Image.Image, corners: Corners, size: tuple[int, int]) -> Image.Image:
    """Return the frontal view of the sample at `size`, less the inset."""
    # A perspective transform does not filter, so it would alias if it also reduced the photo.
    scale = min(1, max(size) / perspective.measure_longest_side(corners))
    reduced_photo = ImageOps.scale(photo, scale, Image.Resampling.LANCZOS)
    sample = perspective.rectify_sample(reduced_photo, corners * scale, size)
    return ImageOps.crop(sample, round(INSET_FRACTION * np.sqrt(sample.width * sample.height)))


def _repeat_pixels(sample: Pixels, repeat_mode: RepeatMode, pixels_per_mm: float) -> Pixels:
    match repeat_mode:
        case RepeatMode.NATURAL:
            return tiling.blend_patches(sample, MAX_SIDE_PIXELS)
        case RepeatMode.PATTERN:
            return tiling.crop_to_periods(sample)
        case RepeatMode.TILE:
            return tiling.add_joints(sample, pixels_per_mm)
