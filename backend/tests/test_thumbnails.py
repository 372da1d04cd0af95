from itertools import combinations

import pytest
from PIL import Image, ImageChops, ImageOps, ImageStat

from liftelier.models.catalog import LAYOUTS_BY_SURFACE, Material, Surface
from liftelier.schemas.catalog import TEXTURE_WIDTH_RANGE_MM
from liftelier.services.thumbnails import render_finish_thumbnail, render_option_thumbnail

THUMBNAIL_SIZE = (288, 288)
WIDEST_TILE_SIZE = (100, 60)
VISIBLE_LEVEL_DIFFERENCE = 16


def create_texture(color, size=(64, 64)):
    return Image.new("RGB", size, color)


def render_thumbnail(surface=Surface.WALL, **overrides):
    defaults = {
        "layout": LAYOUTS_BY_SURFACE[surface][0],
        "material": Material.PAINT,
        "base_color": "#808080",
        "texture": create_texture("white" if surface == Surface.DOOR else "#808080"),
        "texture_width_mm": 500,
    }
    return render_option_thumbnail(surface=surface, **defaults | overrides)


def find_indistinguishable_pairs(thumbnails):
    tiles = {name: ImageOps.fit(image, WIDEST_TILE_SIZE).convert("L") for name, image in thumbnails.items()}
    return [
        (first, second)
        for first, second in combinations(tiles, 2)
        if ImageChops.difference(tiles[first], tiles[second]).getextrema()[1] < VISIBLE_LEVEL_DIFFERENCE
    ]


def compute_mean_level(image):
    return ImageStat.Stat(image.convert("L")).mean[0]


@pytest.mark.parametrize("material", Material)
def test_every_material_renders_a_square_rgb_thumbnail(material):
    thumbnail = render_thumbnail(material=material)

    assert (thumbnail.mode, thumbnail.size) == ("RGB", THUMBNAIL_SIZE)


@pytest.mark.parametrize("surface", Surface)
def test_layouts_of_a_surface_differ_in_the_widest_crop(surface):
    thumbnails = {layout: render_thumbnail(surface, layout=layout) for layout in LAYOUTS_BY_SURFACE[surface]}

    assert find_indistinguishable_pairs(thumbnails) == []


def test_materials_of_one_color_differ_in_their_reflection():
    materials = [
        Material.BRUSHED_METAL,
        Material.POLISHED_METAL,
        Material.SATIN_METAL,
        Material.GLASS,
        Material.PAINT,
    ]

    thumbnails = {material: render_thumbnail(material=material) for material in materials}

    assert find_indistinguishable_pairs(thumbnails) == []


@pytest.mark.parametrize("surface", [Surface.WALL, Surface.FLOOR])
def test_texture_is_not_tinted_by_the_base_color(surface):
    thumbnail = render_thumbnail(surface, texture=create_texture((40, 120, 200)), base_color="#FF0000")

    assert ImageStat.Stat(thumbnail).median == pytest.approx([40, 120, 200], abs=4)


def test_black_texels_of_a_door_mask_are_frosted():
    plain_door = render_thumbnail(Surface.DOOR, texture=create_texture("white"))

    etched_door = render_thumbnail(Surface.DOOR, texture=create_texture("black"))

    assert compute_mean_level(etched_door) > compute_mean_level(plain_door) + VISIBLE_LEVEL_DIFFERENCE


def test_etched_metal_is_frosted_where_brighter_than_the_base_color():
    texture = create_texture("#A0A0A0")
    mirror = render_thumbnail(material=Material.ETCHED_METAL, texture=texture, base_color="#A0A0A0")

    frosted = render_thumbnail(material=Material.ETCHED_METAL, texture=texture, base_color="#808080")

    assert compute_mean_level(frosted) > compute_mean_level(mirror) + VISIBLE_LEVEL_DIFFERENCE


def test_tint_darkens_the_view_through_a_glass_wall():
    clear = render_thumbnail(material=Material.CLEAR_GLASS, base_color="#FFFFFF")

    tinted = render_thumbnail(material=Material.CLEAR_GLASS, base_color="#A0A0A0")

    assert compute_mean_level(tinted) < compute_mean_level(clear) - VISIBLE_LEVEL_DIFFERENCE


def test_existing_surface_shows_no_layout():
    door = render_thumbnail(Surface.DOOR, material=Material.EXISTING)

    assert door == render_thumbnail(Surface.CEILING, material=Material.EXISTING)


def test_downlights_stand_out_on_a_white_ceiling():
    thumbnail = render_thumbnail(Surface.CEILING, layout="fourDownlights", texture=create_texture("white"))

    levels = ImageStat.Stat(thumbnail.convert("L"))
    _, light_level = levels.extrema[0]
    assert light_level > levels.median[0] + VISIBLE_LEVEL_DIFFERENCE


@pytest.mark.parametrize("surface", Surface)
@pytest.mark.parametrize("texture_size", [(1, 1), (1, 1024), (1024, 1)])
@pytest.mark.parametrize("texture_width_mm", TEXTURE_WIDTH_RANGE_MM)
def test_texture_of_extreme_size_and_scale_covers_the_surface(surface, texture_size, texture_width_mm):
    expected = render_thumbnail(surface, texture=create_texture("white"))

    thumbnail = render_thumbnail(
        surface, texture=create_texture("white", texture_size), texture_width_mm=texture_width_mm
    )

    assert thumbnail == expected


def test_rendering_a_door_does_not_affect_the_next_one():
    expected = render_thumbnail(Surface.DOOR)
    render_thumbnail(Surface.DOOR, layout="swing", base_color="#FF0000")

    assert render_thumbnail(Surface.DOOR) == expected


def test_finish_without_a_texture_shows_its_base_color():
    thumbnail = render_finish_thumbnail(material=Material.PAINT, base_color="#2878C8", texture=None)

    assert ImageStat.Stat(thumbnail).median == pytest.approx([40, 120, 200], abs=4)


def test_finish_with_a_texture_shows_the_texture():
    texture = create_texture((40, 120, 200))

    thumbnail = render_finish_thumbnail(material=Material.PAINT, base_color="#FF0000", texture=texture)

    assert ImageStat.Stat(thumbnail).median == pytest.approx([40, 120, 200], abs=4)
