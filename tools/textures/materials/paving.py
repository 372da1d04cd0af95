"""Floors laid from pieces, each cut from a random part of a wood or stone texture."""

import math
from dataclasses import dataclass

import numpy as np

from tools.textures.materials.marble import BLACK_MARBLE, WHITE_MARBLE, generate_marble
from tools.textures.materials.stone import generate_slate
from tools.textures.materials.wood import OAK, generate_veneer
from tools.textures.shading import mix_colors, modulate_brightness, sample_pixels
from tools.textures.tile import Color, Field, Pixels, Tile, compute_grid_distance, select_by_checkerboard

WOOD_JOINT_COLOR: Color = (84, 60, 38)
SLATE_GROUT_COLOR: Color = (132, 133, 132)
CHECKERBOARD_LIGHT_COLOR: Color = (232, 230, 226)
CHECKERBOARD_DARK_COLOR: Color = (33, 33, 35)
CHECKERBOARD_DIAGONAL_COUNT = 3
HERRINGBONE_LENGTH_RATIO = 5
HERRINGBONE_ZIGZAG_COUNT = 2
# Start of each plank along the tile's height; adjacent end joints are well apart, as a fitter lays them.
PLANK_OFFSETS = (0.1, 0.55, 0.85, 0.35, 0.7, 0.2, 0.92, 0.48)
SLATE_COLUMN_COUNT = 2
SLATE_ROW_COUNT = 4


@dataclass(frozen=True)
class Pieces:
    # Equal for all the pixels of one piece, including those that wrap around the tile.
    identifier: Field
    # Position in the source texture, as a fraction of its size, before the piece's random offset.
    source_x: Field
    source_y: Field


def generate_herringbone(tile: Tile, base_color: Color) -> Pixels:
    length = HERRINGBONE_LENGTH_RATIO
    diagonal_count = length * HERRINGBONE_ZIGZAG_COUNT
    u, v = tile.compute_diagonal_coordinates(diagonal_count)
    # Each row of unit cells alternates one block along u with the cells of `length` blocks along v.
    phase = (np.floor(u) - np.floor(v)) % (2 * length)
    is_along_u = phase < length
    along = np.where(is_along_u, phase + u % 1, 2 * length - 1 - phase + v % 1)
    across = np.where(is_along_u, v % 1, u % 1)
    start_u = np.round(u - np.where(is_along_u, along, across))
    start_v = np.round(v - np.where(is_along_u, across, along))
    period = 2 * diagonal_count
    identifier = (start_u - start_v) % period * period + (start_u + start_v) % period

    block_width = 1 / (diagonal_count * math.sqrt(2))
    blocks = Pieces(identifier, source_x=1.5 * across * block_width, source_y=0.8 * along * block_width)
    wood = _cut_pieces(tile, generate_veneer(OAK, tile, base_color), blocks, tone_deviation=0.065)
    joint_distance = np.minimum(compute_grid_distance(across), compute_grid_distance(along / length) * length)
    return mix_colors(wood, WOOD_JOINT_COLOR, 0.6 * tile.stroke_contour(joint_distance * block_width, 0.0018))


def generate_planks(tile: Tile, base_color: Color) -> Pixels:
    plank_count = len(PLANK_OFFSETS)
    across = tile.x * plank_count + 0.5
    plank_index = np.floor(across) % plank_count
    along = (tile.y - np.take(PLANK_OFFSETS, plank_index.astype(int))) % 1

    planks = Pieces(plank_index, source_x=1.3 * (across % 1) / plank_count, source_y=0.85 * along)
    wood = _cut_pieces(tile, generate_veneer(OAK, tile, base_color), planks, tone_deviation=0.045)
    joint_distance = np.minimum(compute_grid_distance(across) / plank_count, compute_grid_distance(along))
    return mix_colors(wood, WOOD_JOINT_COLOR, 0.55 * tile.stroke_contour(joint_distance, 0.002))


def generate_checkerboard(tile: Tile, base_color: Color) -> Pixels:
    u, v = tile.compute_diagonal_coordinates(CHECKERBOARD_DIAGONAL_COUNT)
    period = 2 * CHECKERBOARD_DIAGONAL_COUNT
    identifier = (np.floor(u) - np.floor(v)) % period * period + (np.floor(u) + np.floor(v)) % period
    squares = Pieces(identifier, tile.x, tile.y)
    light, dark = (
        _cut_pieces(tile, generate_marble(marble, tile, color), squares, tone_deviation=0.012)
        for marble, color in (
            (WHITE_MARBLE, CHECKERBOARD_LIGHT_COLOR),
            (BLACK_MARBLE, CHECKERBOARD_DARK_COLOR),
        )
    )

    stone = select_by_checkerboard(u[..., None], v[..., None], light, dark)
    square_width = 1 / (CHECKERBOARD_DIAGONAL_COUNT * math.sqrt(2))
    joint_distance = np.minimum(compute_grid_distance(u), compute_grid_distance(v)) * square_width
    return mix_colors(stone, base_color, tile.stroke_contour(joint_distance, 0.002))


def generate_slate_tiles(tile: Tile, base_color: Color) -> Pixels:
    """Lay slate in a running bond, each row offset by half a piece."""
    v = tile.y * SLATE_ROW_COUNT + 0.5
    row = np.floor(v) % SLATE_ROW_COUNT
    u = tile.x * SLATE_COLUMN_COUNT + row / 2 + 0.25
    pieces = Pieces(row * SLATE_COLUMN_COUNT + np.floor(u) % SLATE_COLUMN_COUNT, tile.x, tile.y)

    slate = _cut_pieces(tile, generate_slate(tile, base_color), pieces, tone_deviation=0.05)
    joint_distance = np.minimum(
        compute_grid_distance(u) / SLATE_COLUMN_COUNT, compute_grid_distance(v) / SLATE_ROW_COUNT
    )
    return mix_colors(slate, SLATE_GROUT_COLOR, tile.stroke_contour(joint_distance, 0.003))


def _cut_pieces(tile: Tile, source: Pixels, pieces: Pieces, *, tone_deviation: float) -> Pixels:
    index = pieces.identifier.astype(int)
    piece_count = index.max() + 1
    x_offset, y_offset = tile.random.random((2, piece_count))[:, index]
    pixels = sample_pixels(source, pieces.source_x + x_offset, pieces.source_y + y_offset)
    return modulate_brightness(pixels, tile.random.normal(0, tone_deviation, piece_count)[index])
