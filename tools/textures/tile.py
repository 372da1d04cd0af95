"""The periodic domain on which a texture is generated."""

import numpy as np
from numpy.typing import NDArray

# One value per pixel, with shape (height, width).
Field = NDArray[np.floating]
# sRGB levels from 0 to 255, with shape (height, width, 3).
Pixels = NDArray[np.floating]
Color = tuple[float, float, float]


class Tile:
    """Pixel coordinates from 0 to 1 and a seeded source of fields that wrap at the edges."""

    def __init__(self, width_px: int, height_px: int, seed: int) -> None:
        self.width_px = width_px
        self.height_px = height_px
        self.random = np.random.default_rng(seed)
        x, y = np.meshgrid((np.arange(width_px) + 0.5) / width_px, (np.arange(height_px) + 0.5) / height_px)
        self.x: Field = x
        self.y: Field = y

    def generate_noise(self, x_cycles: float, y_cycles: float | None = None, *, rolloff: float = 2) -> Field:
        """Return noise with zero mean and unit variance, filtered by FFT and therefore periodic.

        The spectrum is flat up to `x_cycles` and `y_cycles` (default: `x_cycles`) per tile. Above
        them the amplitude falls as frequency to the power `rolloff`; a higher value is smoother.
        """
        x_frequency = np.fft.rfftfreq(self.width_px, 1 / self.width_px) / x_cycles
        y_frequency = np.fft.fftfreq(self.height_px, 1 / self.height_px) / (y_cycles or x_cycles)
        amplitude = (1 + x_frequency[None, :] ** 2 + y_frequency[:, None] ** 2) ** (-rolloff / 2)
        noise = np.fft.irfft2(np.fft.rfft2(self.random.normal(size=self.x.shape)) * amplitude)
        return np.asarray((noise - noise.mean()) / noise.std(), dtype=np.float64)

    def fill_shape(self, signed_distance: Field) -> Field:
        """Return anti-aliased coverage of the region where `signed_distance`, in tile widths, is negative."""
        return np.clip(0.5 - signed_distance * self.width_px, 0, 1)

    def stroke_contour(self, distance: Field, width: float) -> Field:
        """Return anti-aliased coverage of a line along the zeros of `distance`, in tile widths."""
        return self.fill_shape(abs(distance) - width / 2)

    def compute_diagonal_coordinates(self, cell_count: int) -> tuple[Field, Field]:
        """Return coordinates on a 45 degree grid with `cell_count` cell diagonals per tile."""
        return (self.x + self.y) * cell_count, (self.y - self.x) * cell_count


def compute_cell_offset(coordinate: Field) -> Field:
    """Return the offset, from -0.5 to 0.5, of `coordinate` from the center of its unit cell."""
    return coordinate % 1 - 0.5


def compute_grid_distance(coordinate: Field) -> Field:
    """Return the distance, from 0 to 0.5, of `coordinate` from the nearest integer."""
    return 0.5 - abs(compute_cell_offset(coordinate))


def select_by_checkerboard(u: Field, v: Field, even: Field, odd: Field) -> Field:
    """Return `even` and `odd` in alternate unit cells of the grid (`u`, `v`)."""
    return np.where((np.floor(u) + np.floor(v)) % 2 == 0, even, odd)
