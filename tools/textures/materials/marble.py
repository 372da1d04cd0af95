"""Marble: a clouded ground crossed by networks of veins."""

from dataclasses import dataclass

import numpy as np

from tools.textures.shading import apply_smoothstep, match_mean_color, mix_colors, modulate_brightness
from tools.textures.tile import Color, Pixels, Tile
from tools.textures.voronoi import CellPattern, generate_cells

HALO_WIDTH_RATIO = 7


@dataclass(frozen=True)
class Veins:
    network: CellPattern
    color: Color
    width: float
    opacity: float
    # Opacity of the diffuse stain on both sides of a vein.
    halo_opacity: float = 0
    # From about -1 (a few fragments of the network) to 1 (nearly all of it).
    continuity: float = 0


@dataclass(frozen=True)
class Marble:
    cloud_contrast: float
    veins: tuple[Veins, ...]


MAJOR_FRACTURES = CellPattern(cell_count=7, warp=0.02, stretch=4, angle_radians=1)
MINOR_FRACTURES = CellPattern(cell_count=34, warp=0.02, stretch=3.4, angle_radians=0.85)
CROSS_FRACTURES = CellPattern(cell_count=26, warp=0.016, stretch=4, angle_radians=-0.5)
HAIRLINE_CRACKS = CellPattern(cell_count=190, warp=0.022, stretch=2.2, angle_radians=1.05)
BRECCIA = CellPattern(cell_count=700, warp=0.012, warp_cycles=6, stretch=1.7, angle_radians=0.8)

WHITE_MARBLE = Marble(
    cloud_contrast=0.016,
    veins=(
        Veins(HAIRLINE_CRACKS, (172, 171, 170), width=0.0008, opacity=0.4, halo_opacity=0.1, continuity=-0.5),
        Veins(MINOR_FRACTURES, (176, 156, 122), width=0.0009, opacity=0.5, halo_opacity=0.1, continuity=-0.8),
        Veins(MINOR_FRACTURES, (146, 145, 145), width=0.001, opacity=0.6, halo_opacity=0.16),
        Veins(MAJOR_FRACTURES, (116, 115, 117), width=0.003, opacity=0.85, halo_opacity=0.3, continuity=0.8),
    ),
)
BLACK_MARBLE = Marble(
    cloud_contrast=0.16,
    veins=(
        Veins(HAIRLINE_CRACKS, (110, 108, 105), width=0.0005, opacity=0.45, continuity=-0.4),
        Veins(CROSS_FRACTURES, (176, 172, 166), width=0.0005, opacity=0.6, continuity=-0.5),
        Veins(MAJOR_FRACTURES, (236, 232, 224), width=0.0012, opacity=1, halo_opacity=0.08, continuity=0.5),
    ),
)
GRAY_MARBLE = Marble(
    cloud_contrast=0.024,
    veins=(
        Veins(HAIRLINE_CRACKS, (158, 156, 153), width=0.0016, opacity=0.45, halo_opacity=0.2),
        Veins(MINOR_FRACTURES, (136, 135, 134), width=0.0024, opacity=0.6, halo_opacity=0.26, continuity=0.3),
    ),
)
CREAM_MARBLE = Marble(
    cloud_contrast=0.022,
    veins=(
        Veins(BRECCIA, (192, 170, 134), width=0.001, opacity=0.3, halo_opacity=0.18, continuity=-0.3),
        Veins(CROSS_FRACTURES, (246, 240, 226), width=0.0014, opacity=0.75, halo_opacity=0.2),
        Veins(MINOR_FRACTURES, (164, 132, 94), width=0.0013, opacity=0.7, halo_opacity=0.2, continuity=0.5),
        Veins(MAJOR_FRACTURES, (150, 118, 82), width=0.0028, opacity=0.7, halo_opacity=0.3, continuity=0.7),
    ),
)
BEIGE_MARBLE = Marble(
    cloud_contrast=0.022,
    veins=(
        Veins(BRECCIA, (238, 229, 210), width=0.002, opacity=0.4, halo_opacity=0.3),
        Veins(HAIRLINE_CRACKS, (170, 144, 108), width=0.001, opacity=0.55, halo_opacity=0.14),
        Veins(MINOR_FRACTURES, (248, 243, 232), width=0.0018, opacity=0.9, halo_opacity=0.2, continuity=0.4),
    ),
)
GREEN_MARBLE = Marble(
    cloud_contrast=0.2,
    veins=(
        Veins(MINOR_FRACTURES, (10, 26, 22), width=0.004, opacity=0.7, halo_opacity=0.4, continuity=0.4),
        Veins(BRECCIA, (104, 146, 124), width=0.0007, opacity=0.5, halo_opacity=0.14),
        Veins(HAIRLINE_CRACKS, (150, 186, 166), width=0.0007, opacity=0.65, halo_opacity=0.12),
        Veins(CROSS_FRACTURES, (214, 228, 216), width=0.001, opacity=0.85, halo_opacity=0.12),
    ),
)


def generate_marble(marble: Marble, tile: Tile, base_color: Color) -> Pixels:
    pixels = modulate_brightness(base_color, marble.cloud_contrast * tile.generate_noise(5, rolloff=1.5))
    for veins in marble.veins:
        pixels = _draw_veins(pixels, tile, veins)
    return match_mean_color(pixels, base_color)


def _draw_veins(pixels: Pixels, tile: Tile, veins: Veins) -> Pixels:
    # The upper limit stops a vein from swelling into a blot.
    local_width = veins.width * np.exp(0.7 * np.minimum(tile.generate_noise(6), 1.4))
    distance = generate_cells(tile, veins.network).edge_distance
    # A vein narrower than a pixel is widened and faded in proportion, or it would alias into dots.
    drawn_width = np.hypot(local_width, 0.5 / tile.width_px)
    core = np.exp(-((distance / drawn_width) ** 2)) * local_width / drawn_width
    halo = np.exp(-distance / (HALO_WIDTH_RATIO * local_width))

    presence = apply_smoothstep(-1, 1, tile.generate_noise(3, rolloff=3) + veins.continuity)
    mottling = np.clip(0.75 + 0.22 * tile.generate_noise(36, rolloff=1.7), 0, 1)
    opacity = veins.opacity * core + veins.halo_opacity * halo * (1 - core)
    return mix_colors(pixels, veins.color, opacity * presence * mottling)
