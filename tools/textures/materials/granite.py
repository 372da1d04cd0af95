"""Granite: large crystals in a matrix of fine mineral grains."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import gaussian_filter

from tools.textures.shading import apply_smoothstep, match_mean_color, mix_colors, modulate_brightness
from tools.textures.tile import Color, Field, Pixels, Tile
from tools.textures.voronoi import CellPattern, generate_cells

GRAIN_COUNT = 36_000


@dataclass(frozen=True)
class Granite:
    # Each palette maps a mineral's color to its share of the cells.
    grain_palette: dict[Color, float]
    crystal_palette: dict[Color, float]
    crystal_count: int


BLACK_GRANITE = Granite(
    grain_palette={(18, 18, 20): 0.54, (44, 45, 48): 0.28, (92, 94, 98): 0.135, (200, 192, 174): 0.045},
    crystal_palette={(16, 16, 18): 0.6, (32, 33, 36): 0.36, (66, 68, 72): 0.04},
    crystal_count=5000,
)
GRAY_GRANITE = Granite(
    grain_palette={(34, 34, 37): 0.2, (104, 105, 108): 0.3, (152, 152, 152): 0.32, (206, 205, 202): 0.18},
    crystal_palette={(116, 118, 121): 0.36, (160, 160, 160): 0.36, (198, 197, 193): 0.22, (52, 52, 55): 0.06},
    crystal_count=7000,
)
BROWN_GRANITE = Granite(
    grain_palette={(20, 19, 19): 0.6, (48, 40, 37): 0.26, (92, 66, 52): 0.09, (108, 106, 104): 0.05},
    crystal_palette={(118, 80, 60): 0.38, (98, 66, 50): 0.32, (138, 100, 76): 0.16, (34, 29, 27): 0.14},
    crystal_count=1100,
)


def generate_granite(granite: Granite, tile: Tile, base_color: Color) -> Pixels:
    grains, _ = _generate_minerals(tile, granite.grain_palette, GRAIN_COUNT)
    crystals, edge_distance = _generate_minerals(tile, granite.crystal_palette, granite.crystal_count)
    crystal_coverage = apply_smoothstep(
        -0.04, 0.08, edge_distance + 0.13 * tile.generate_noise(44, rolloff=1.7)
    )
    cleavage = 0.11 * tile.generate_noise(110, rolloff=1.6)

    pixels = modulate_brightness(mix_colors(grains, crystals, 0.92 * crystal_coverage), cleavage)
    return match_mean_color(gaussian_filter(pixels, sigma=(0.45, 0.45, 0), mode="wrap"), base_color)


def _generate_minerals(tile: Tile, palette: dict[Color, float], cell_count: int) -> tuple[Pixels, Field]:
    """Return the color of each pixel's cell and its edge distance in mean cell widths."""
    cells_per_side = cell_count**0.5
    pattern = CellPattern(cell_count, warp=0.16 / cells_per_side, warp_cycles=cells_per_side / 2)
    cells = generate_cells(tile, pattern)
    colors = tile.random.choice(np.array(list(palette), dtype=float), cell_count, p=list(palette.values()))
    return colors[cells.index], cells.edge_distance * cells_per_side
