"""Frosted patterns on mirror metal, and the etch masks of doors."""

import numpy as np

from tools.textures.materials.coatings import generate_solid_color
from tools.textures.shading import BLACK, WHITE, mix_colors
from tools.textures.tile import Color, Field, Pixels, Tile, compute_cell_offset, compute_grid_distance

# Texels brighter than the base color are rendered as frosted. The mirror is slightly darker than
# the base color so that JPEG ringing does not frost it.
FROST_LEVEL_OFFSET = 36
MIRROR_LEVEL_OFFSET = -4
LATTICE_COLUMN_COUNT = 3
LATTICE_ROW_COUNT = 2
FAN_COLUMN_COUNT = 3
FAN_RAY_PITCH_RADIANS = 0.2
LINE_COUNT = 36
DASH_COUNT_RANGE = (1, 4)
DOOR_CHEVRON_COUNT = 3


def generate_lattice(tile: Tile, base_color: Color) -> Pixels:
    """Etch a double-line trellis with a small diamond in each opening."""
    x, y = tile.x * LATTICE_COLUMN_COUNT, tile.y * LATTICE_ROW_COUNT
    line_pitch = 1 / float(np.hypot(LATTICE_COLUMN_COUNT, LATTICE_ROW_COUNT))
    distance = np.minimum(compute_grid_distance(x + y), compute_grid_distance(x - y)) * line_pitch
    trellis = tile.stroke_contour(distance - 0.016, width=0.015)
    diamonds = tile.fill_shape(0.39 * line_pitch - distance)
    return _apply_frost(base_color, trellis + diamonds)


def generate_fans(tile: Tile, base_color: Color) -> Pixels:
    """Etch staggered rows of overlapping discs, each with rays from its lowest point."""
    row = np.floor(tile.y * FAN_COLUMN_COUNT * 2)
    rear_x, rear_y = _compute_fan_offset(tile, row)
    front_x, front_y = _compute_fan_offset(tile, row + 1)
    is_in_front_fan = np.hypot(front_x, front_y) < 0.5
    x, y = np.where(is_in_front_fan, front_x, rear_x), np.where(is_in_front_fan, front_y, rear_y)

    rim_distance = (np.hypot(x, y) - 0.5) / FAN_COLUMN_COUNT
    ray_offset = compute_grid_distance(np.arctan2(x, 0.5 - y) / FAN_RAY_PITCH_RADIANS) - 0.24
    ray_distance = ray_offset * FAN_RAY_PITCH_RADIANS * np.hypot(x, 0.5 - y) / FAN_COLUMN_COUNT
    rays = tile.fill_shape(np.maximum(ray_distance, rim_distance + 0.03))
    return _apply_frost(base_color, rays + tile.stroke_contour(rim_distance + 0.009, width=0.012))


def generate_broken_lines(tile: Tile, base_color: Color) -> Pixels:
    line_index = (tile.x * LINE_COUNT).astype(int)
    dash_count = tile.random.integers(*DASH_COUNT_RANGE, LINE_COUNT)[line_index]
    phase = tile.random.random(LINE_COUNT)[line_index]
    half_width = tile.random.choice([0.002, 0.0035, 0.007], LINE_COUNT)[line_index]

    lines = tile.fill_shape(abs(compute_cell_offset(tile.x * LINE_COUNT)) / LINE_COUNT - half_width)
    dashes = tile.fill_shape((compute_grid_distance(tile.y * dash_count + phase) - 0.38) / dash_count)
    return _apply_frost(base_color, lines * dashes)


def generate_plain_door_mask(tile: Tile, _base_color: Color) -> Pixels:
    return generate_solid_color(tile, WHITE)


def generate_chevron_door_mask(tile: Tile, _base_color: Color) -> Pixels:
    """Return nested diamonds centered on the left edge, which is the joint between the leaves."""
    phase = (compute_grid_distance(tile.x) + compute_grid_distance(tile.y)) * DOOR_CHEVRON_COUNT
    distance = compute_grid_distance(phase) / DOOR_CHEVRON_COUNT
    bands = tile.stroke_contour(distance, width=0.085)
    pinstripes = tile.stroke_contour(distance - 0.082, width=0.016)
    return mix_colors(WHITE, BLACK, bands + pinstripes)


def _compute_fan_offset(tile: Tile, row: Field) -> tuple[Field, Field]:
    """Return each pixel's offset, in fan diameters, from the nearest fan center in `row`."""
    return compute_cell_offset(tile.x * FAN_COLUMN_COUNT + row / 2), tile.y * FAN_COLUMN_COUNT - row / 2


def _apply_frost(base_color: Color, coverage: Field) -> Pixels:
    return mix_colors(
        np.add(base_color, MIRROR_LEVEL_OFFSET), np.add(base_color, FROST_LEVEL_OFFSET), coverage
    )
