"""Periodic Voronoi diagrams, whose cells model crystals and whose edges model veins."""

from dataclasses import dataclass
from itertools import product

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

from tools.textures.tile import Field, Tile

# A stretched cell can reach two tiles away from its site.
NEIGHBOR_TILE_OFFSETS = list(product(range(-2, 3), repeat=2))


@dataclass(frozen=True)
class CellPattern:
    cell_count: int
    # Standard deviation and frequency of the noise that distorts the straight edges.
    warp: float
    warp_cycles: float = 2
    # Cells are `stretch` times as long as they are wide, along `angle_radians`.
    stretch: float = 1
    angle_radians: float = 0


@dataclass(frozen=True)
class Cells:
    index: NDArray[np.integer]
    edge_distance: Field


def generate_cells(tile: Tile, pattern: CellPattern) -> Cells:
    cosine, sine = np.cos(pattern.angle_radians), np.sin(pattern.angle_radians)
    transform = np.array([[cosine / pattern.stretch, -sine], [sine / pattern.stretch, cosine]])
    tile_sites = tile.random.random((pattern.cell_count, 2))
    sites = np.concatenate([tile_sites + offset for offset in NEIGHBOR_TILE_OFFSETS]) @ transform
    warped_coordinates = [
        coordinate + pattern.warp * tile.generate_noise(pattern.warp_cycles, rolloff=2.15)
        for coordinate in (tile.x, tile.y)
    ]

    points = np.stack(warped_coordinates, axis=-1) @ transform
    distances, indices = map(np.asarray, KDTree(sites).query(points, k=2))
    site_separation = np.linalg.norm(sites[indices[..., 0]] - sites[indices[..., 1]], axis=-1)
    return Cells(
        index=indices[..., 0] % pattern.cell_count,
        edge_distance=(distances[..., 1] ** 2 - distances[..., 0] ** 2) / (2 * site_separation),
    )
