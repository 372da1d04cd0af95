"""Recovers the frontal view of a rectangle from its four corners in a photo."""

import math
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from liftelier.errors import ErrorCode, InvalidFieldError

# (x, y) pixels, clockwise from the top left.
Corners = NDArray[np.float64]

UNIT_SQUARE = [(0, 0), (1, 0), (1, 1), (0, 1)]
MIN_SIDE_PIXELS = 64
# A corner sharper than this, or this close to straight, is a marking error or too oblique a view.
MIN_CORNER_DEGREES = 20
# A 26 mm equivalent lens: a phone's main camera.
FOCAL_LENGTH_PER_DIAGONAL = 0.6


def locate_corners(fractions: Sequence[Sequence[float]], photo_size: tuple[int, int]) -> Corners:
    """Convert fractions of the photo to pixels, and validate that they can be a rectangle's corners."""
    corners = np.asarray(fractions, dtype=np.float64) * photo_size
    edges = _compute_edges(corners)
    lengths = np.linalg.norm(edges, axis=1)
    if lengths.min() < MIN_SIDE_PIXELS:
        message = f"The shortest side is {lengths.min():.0f} px; each needs {MIN_SIDE_PIXELS}."
        raise InvalidFieldError("corners", message, ErrorCode.SAMPLE_TOO_SMALL)
    directions = edges / lengths[:, None]
    corner_sines = np.linalg.det(np.stack([directions, np.roll(directions, -1, axis=0)], axis=1))
    if corner_sines.min() < math.sin(math.radians(MIN_CORNER_DEGREES)):
        message = (
            f"Must be clockwise and convex, with no angle within {MIN_CORNER_DEGREES} degrees of 0 or 180."
        )
        raise InvalidFieldError("corners", message, ErrorCode.CORNERS_INVALID)
    return corners


def measure_longest_side(corners: Corners) -> float:
    return float(np.linalg.norm(_compute_edges(corners), axis=1).max())


def estimate_aspect_ratio(corners: Corners, photo_size: tuple[int, int]) -> float:
    """Return the rectangle's real width divided by its height, as the assumed focal length implies."""
    focal_length = FOCAL_LENGTH_PER_DIAGONAL * math.hypot(*photo_size)
    camera_corners = (corners - np.divide(photo_size, 2)) / focal_length
    # In camera coordinates, the homography's first two columns are proportional to the rectangle's sides.
    width, height = np.linalg.norm(_solve_homography(camera_corners)[:, :2], axis=0)
    return float(width / height)


def rectify_sample(photo: Image.Image, corners: Corners, size: tuple[int, int]) -> Image.Image:
    coefficients = (_solve_homography(corners) / [*size, 1]).ravel()[:8].tolist()
    return photo.transform(size, Image.Transform.PERSPECTIVE, coefficients, Image.Resampling.BICUBIC)


def _compute_edges(corners: Corners) -> NDArray[np.float64]:
    return np.roll(corners, -1, axis=0) - corners


def _solve_homography(corners: Corners) -> NDArray[np.float64]:
    """Return the 3 x 3 matrix that maps the unit square to `corners`."""
    equations = []
    for (u, v), (x, y) in zip(UNIT_SQUARE, corners, strict=True):
        equations += [[u, v, 1, 0, 0, 0, -u * x, -v * x], [0, 0, 0, u, v, 1, -u * y, -v * y]]
    return np.append(np.linalg.solve(equations, corners.ravel()), 1).reshape(3, 3)
