"""Wood veneer, modeled as a plane that slices conical growth rings."""

from dataclasses import dataclass, replace

import numpy as np

from tools.textures.shading import apply_smoothstep, match_mean_color, mix_colors
from tools.textures.tile import Color, Field, Pixels, Tile, compute_cell_offset

# Distance of the slicing plane from the log's axis, in leaf widths; a larger one rounds the arches.
SLICE_DEPTH = 0.15


@dataclass(frozen=True)
class Veneer:
    dark_color: Color
    light_color: Color
    leaf_count: int
    rings_per_leaf: float
    # Arches along the tile's height; an integer, so that the rings wrap vertically.
    arch_count: int
    ring_contrast: float
    pore_contrast: float
    band_contrast: float = 0.1
    streak_contrast: float = 0
    # Distance of the log's axis from the leaf's center, in leaf widths; above 0.5 the grain is straight.
    pith_offset: float = 0


OAK = Veneer(
    dark_color=(142, 108, 72),
    light_color=(220, 192, 152),
    leaf_count=5,
    rings_per_leaf=19,
    arch_count=3,
    ring_contrast=0.27,
    pore_contrast=0.26,
    band_contrast=0.08,
)
RIFT_OAK = replace(
    OAK, leaf_count=6, rings_per_leaf=13, arch_count=0, ring_contrast=0.22, band_contrast=0.07, pith_offset=1
)
WALNUT = Veneer(
    dark_color=(52, 35, 26),
    light_color=(146, 109, 80),
    leaf_count=2,
    rings_per_leaf=17,
    arch_count=8,
    ring_contrast=0.34,
    pore_contrast=0.15,
    streak_contrast=0.12,
)
TEAK = Veneer(
    dark_color=(88, 54, 30),
    light_color=(190, 134, 76),
    leaf_count=4,
    rings_per_leaf=14,
    arch_count=1,
    ring_contrast=0.2,
    pore_contrast=0.18,
    band_contrast=0.08,
    streak_contrast=0.36,
    pith_offset=0.6,
)
MAHOGANY = Veneer(
    dark_color=(58, 27, 21),
    light_color=(136, 68, 46),
    leaf_count=3,
    rings_per_leaf=22,
    arch_count=4,
    ring_contrast=0.17,
    pore_contrast=0.2,
    band_contrast=0.1,
)


def generate_veneer(veneer: Veneer, tile: Tile, base_color: Color) -> Pixels:
    # The half-leaf shift keeps the joints between leaves away from the tile's edges.
    leaf_position = tile.x * veneer.leaf_count + 0.5
    return _render_leaves(veneer, tile, base_color, leaf_position)


def generate_book_matched_veneer(veneer: Veneer, tile: Tile, base_color: Color) -> Pixels:
    """Return `veneer.leaf_count` leaves beside their mirror image."""
    half_tile = Tile(tile.width_px // 2, tile.height_px, seed=int(tile.random.integers(2**32)))
    leaves = _render_leaves(veneer, half_tile, base_color, half_tile.x * veneer.leaf_count)
    return np.concatenate([leaves, np.fliplr(leaves)], axis=1)


def _render_leaves(veneer: Veneer, tile: Tile, base_color: Color, leaf_position: Field) -> Pixels:
    latewood = _generate_latewood(veneer, tile, leaf_position)
    pores = apply_smoothstep(0.7, 2.2, tile.generate_noise(tile.width_px / 1.6, 60, rolloff=3) + latewood)
    fibers = tile.generate_noise(tile.width_px / 5, 2.5, rolloff=2.6)
    bands = tile.generate_noise(tile.width_px / 56, 0.8, rolloff=2.6)
    streaks = apply_smoothstep(0.6, 2.4, tile.generate_noise(tile.width_px / 11, 1, rolloff=3))

    tone = (
        0.66
        + 0.06 * fibers
        + veneer.band_contrast * bands
        - veneer.ring_contrast * latewood
        - veneer.pore_contrast * pores
        - veneer.streak_contrast * streaks
    )
    return match_mean_color(mix_colors(veneer.dark_color, veneer.light_color, tone), base_color)


def _generate_latewood(veneer: Veneer, tile: Tile, leaf_position: Field) -> Field:
    """Return the density of each ring, which rises through a season and then drops sharply."""
    leaf_index = leaf_position.astype(int) % veneer.leaf_count
    pith_distance = (
        compute_cell_offset(leaf_position)
        + tile.random.normal(veneer.pith_offset, 0.06, veneer.leaf_count)[leaf_index]
        + 0.03 * tile.generate_noise(2, 1.6, rolloff=5)
    )
    season = (
        np.hypot(pith_distance, SLICE_DEPTH) * veneer.rings_per_leaf
        - tile.y * veneer.arch_count
        + tile.random.random(veneer.leaf_count)[leaf_index]
        + 0.4 * tile.generate_noise(1.5 * veneer.leaf_count, 2, rolloff=3.6)
        + 0.07 * tile.generate_noise(tile.width_px / 5, 12, rolloff=3)
    ) % 1
    density = apply_smoothstep(0.1, 0.8, season) ** 2 * apply_smoothstep(1, 0.8, season)
    ring_strength: Field = np.clip(0.8 + 0.3 * tile.generate_noise(20, 2, rolloff=3), 0.1, 1.4)
    return density * ring_strength
