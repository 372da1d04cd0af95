import numpy as np
import pytest
from PIL import Image, ImageColor

from liftelier.models.catalog import RepeatMode
from liftelier.services.textures.preparation import SampleSettings, prepare_texture
from tests.support.images import has_no_seam

PHOTO_SIDE_PIXELS = 400
WHOLE_PHOTO = [(0, 0), (1, 0), (1, 1), (0, 1)]
POSITIONS = np.arange(PHOTO_SIDE_PIXELS)
STRIPE_PERIOD_PIXELS = 45
# Gray levels of three materials.
STRIPES = np.tile(140 + 15 * np.sin(2 * np.pi * POSITIONS / STRIPE_PERIOD_PIXELS), (PHOTO_SIDE_PIXELS, 1))
SPECKLES = np.kron(np.random.default_rng(1).normal(140, 12, (100, 100)), np.ones((4, 4)))
UNIFORM_GRAY = np.full_like(SPECKLES, 140)
SIDE_LIGHTING = np.linspace(0.75, 1.25, PHOTO_SIDE_PIXELS)


def create_photo(gray_levels):
    return Image.fromarray(gray_levels.clip(0, 255).astype(np.uint8)).convert("RGB")


def convert_photo(photo, repeat_mode=RepeatMode.TILE, corners=WHOLE_PHOTO, sample_width_mm=400, **settings):
    return prepare_texture(photo, SampleSettings(corners, sample_width_mm, repeat_mode, **settings))


def read_gray_levels(texture):
    return np.asarray(texture.image.convert("L"), dtype=float)


@pytest.mark.parametrize("repeat_mode", RepeatMode)
def test_opposite_edges_differ_no_more_than_adjacent_lines(repeat_mode):
    texture = convert_photo(create_photo(SPECKLES * SIDE_LIGHTING), repeat_mode)

    assert has_no_seam(texture.image)


@pytest.mark.parametrize("repeat_mode", RepeatMode)
def test_lighting_gradient_of_70_levels_is_removed(repeat_mode):
    texture = convert_photo(create_photo(SPECKLES * SIDE_LIGHTING), repeat_mode)

    strip_means = [strip.mean() for strip in np.array_split(read_gray_levels(texture), 8, axis=1)]
    assert np.ptp(strip_means) < 4


@pytest.mark.parametrize("repeat_mode", RepeatMode)
def test_color_excludes_the_table_around_imprecise_corners(repeat_mode):
    photo = Image.new("RGB", (400, 400), "white")
    photo.paste("#6C3210", (104, 104, 296, 296))

    texture = convert_photo(photo, repeat_mode, [(0.25, 0.25), (0.75, 0.25), (0.75, 0.75), (0.25, 0.75)])

    assert ImageColor.getrgb(texture.base_color) == pytest.approx((0x6C, 0x32, 0x10), abs=1)


def test_natural_sheet_keeps_the_samples_contrast():
    texture = convert_photo(create_photo(SPECKLES), RepeatMode.NATURAL)

    assert texture.width_mm > 900
    assert read_gray_levels(texture).std() == pytest.approx(SPECKLES.std(), rel=0.1)


def test_pattern_is_cropped_to_whole_periods():
    texture = convert_photo(create_photo(STRIPES * SIDE_LIGHTING), RepeatMode.PATTERN)

    period_count = texture.image.width / STRIPE_PERIOD_PIXELS
    assert period_count == pytest.approx(round(period_count), abs=0.03)


def test_height_of_a_tilted_sample_is_recovered():
    # A 300 x 200 mm sample, 500 mm from the camera and tilted by 40 degrees.
    tilt, focal_length = np.radians(40), 0.6 * np.sqrt(2)
    corners = [
        0.5 + focal_length * np.array([x, y * np.cos(tilt)]) / (500 - y * np.sin(tilt))
        for x, y in [(-150, -100), (150, -100), (150, 100), (-150, 100)]
    ]

    assert convert_photo(create_photo(SPECKLES), corners=corners, sample_width_mm=300).sample_height_mm == 200


def test_quarter_turn_makes_the_height_the_width():
    texture = convert_photo(create_photo(SPECKLES), sample_height_mm=200, quarter_turns=1)

    assert (texture.width_mm, texture.image.size) == (200, (200, 400))


@pytest.mark.parametrize(("brightness_stops", "expected_level"), [(1, 191), (-1, 101)])
def test_one_stop_doubles_or_halves_the_light(brightness_stops, expected_level):
    texture = convert_photo(create_photo(UNIFORM_GRAY), RepeatMode.PATTERN, brightness_stops=brightness_stops)

    assert read_gray_levels(texture).mean() == pytest.approx(expected_level, abs=1)


@pytest.mark.parametrize("repeat_mode", RepeatMode)
@pytest.mark.parametrize(("width_mm", "height_mm"), [(50, 50), (50, 400), (3000, 375), (3000, 3000)])
def test_smallest_black_sample_gives_a_valid_texture_at_any_size(repeat_mode, width_mm, height_mm):
    photo = Image.new("RGB", (64, 64))

    texture = convert_photo(photo, repeat_mode, sample_width_mm=width_mm, sample_height_mm=height_mm)

    assert 10 <= texture.width_mm <= 10_000
    assert max(texture.image.size) <= 1024
