import numpy as np
import pytest
from PIL import Image

from tests.support.images import has_no_seam
from tools.textures.catalog import CATALOG_DIRECTORY, TEXTURE_DIRECTORY, read_base_colors
from tools.textures.recipes import RECIPES


def read_pixels(path):
    with Image.open(path) as image:
        return np.asarray(image, dtype=float)


def test_every_catalog_texture_has_one_recipe_and_one_file():
    file_names = {path.stem for path in TEXTURE_DIRECTORY.iterdir()}

    assert set(read_base_colors()) == set(RECIPES) == file_names


def test_no_texture_exceeds_1024_pixels():
    longest_sides = [max(read_pixels(path).shape) for path in TEXTURE_DIRECTORY.iterdir()]

    assert max(longest_sides) <= 1024


def test_starter_images_total_under_5_megabytes():
    total_bytes = sum(path.stat().st_size for path in CATALOG_DIRECTORY.rglob("*.jpg"))

    assert total_bytes < 5_000_000


@pytest.mark.parametrize("name", RECIPES)
def test_opposite_edges_differ_no_more_than_adjacent_lines(name):
    assert has_no_seam(read_pixels(TEXTURE_DIRECTORY / f"{name}.jpg"))


# One inexpensive texture per technique: noise, distance fields, growth rings, Voronoi cells and paving.
@pytest.mark.parametrize(
    "name", ["hairline-stainless", "etched-fans", "walnut", "marble-gray", "slate-tiles"]
)
def test_recipe_reproduces_the_committed_texture(name, tmp_path):
    output_path = tmp_path / "texture.jpg"
    expected = read_pixels(TEXTURE_DIRECTORY / f"{name}.jpg")

    RECIPES[name].write_texture(read_base_colors()[name], output_path)

    # Floating-point rounding differs between processors, so a few texels may be one level apart.
    assert abs(read_pixels(output_path) - expected).mean() < 0.1
