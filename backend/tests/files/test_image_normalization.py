import struct

import pytest
from PIL import ExifTags, Image, ImageOps

from tests.support.image_formats import (
    build_display_p3_profile,
    convert_to_display_p3,
    encode_interlaced_png,
    encode_sixteen_bit_png,
)
from tests.support.images import (
    QUADRANT_COLORS,
    create_image,
    decode_image,
    encode_image,
    read_quadrant_colors,
)

SIZE = (96, 64)
IMAGE = create_image(SIZE)
DISPLAY_P3_IMAGE = create_image(SIZE, [convert_to_display_p3(color) for color in QUADRANT_COLORS])
GRAY_LEVELS = [20, 90, 160, 230]
GRAY_COLORS = [(level,) * 3 for level in GRAY_LEVELS]
SIXTEEN_BIT_GRAY_IMAGE = create_image(SIZE, [level * 257 for level in GRAY_LEVELS], "I").convert("I;16")
WHITE = (255, 255, 255)
# Two JPEG encodings move a channel by up to this much.
COLOR_TOLERANCE = 3

COLOR_FILES = {
    "baseline JPEG": encode_image(IMAGE),
    "progressive JPEG": encode_image(IMAGE, progressive=True),
    "CMYK JPEG": encode_image(IMAGE.convert("CMYK")),
    "CMYK JPEG with an RGB profile": encode_image(
        IMAGE.convert("CMYK"), icc_profile=build_display_p3_profile()
    ),
    "Display P3 JPEG": encode_image(DISPLAY_P3_IMAGE, icc_profile=build_display_p3_profile(), quality=100),
    "multi-picture JPEG": encode_image(IMAGE, "MPO", save_all=True, append_images=[Image.new("RGB", SIZE)]),
    "JPEG with malformed EXIF": encode_image(IMAGE, exif=b"Exif\0\0not a TIFF header"),
    "JPEG with a malformed profile": encode_image(IMAGE, icc_profile=b"not a profile"),
    "PNG": encode_image(IMAGE, "PNG"),
    "palette PNG": encode_image(IMAGE.quantize(4), "PNG"),
    "16-bit PNG": encode_sixteen_bit_png(IMAGE),
    "interlaced PNG": encode_interlaced_png(IMAGE),
    "Display P3 PNG with alpha": encode_image(
        DISPLAY_P3_IMAGE.convert("RGBA"), "PNG", icc_profile=build_display_p3_profile()
    ),
}
GRAY_FILES = {
    "JPEG": encode_image(create_image(SIZE, GRAY_LEVELS, "L")),
    "PNG": encode_image(create_image(SIZE, GRAY_LEVELS, "L"), "PNG"),
    "16-bit PNG": encode_image(SIXTEEN_BIT_GRAY_IMAGE, "PNG"),
}
# Gray quadrants, of which the first is transparent.
GRAY_ALPHA_IMAGE = create_image(SIZE, list(zip(GRAY_LEVELS, [0, 255, 255, 255], strict=True)), "LA")
TRANSPARENT_FILES = {
    "RGBA": encode_image(GRAY_ALPHA_IMAGE.convert("RGBA"), "PNG"),
    "gray with alpha": encode_image(GRAY_ALPHA_IMAGE, "PNG"),
    "palette": encode_image(GRAY_ALPHA_IMAGE.convert("RGBA").quantize(), "PNG"),
    "RGB color key": encode_image(create_image(SIZE, GRAY_COLORS), "PNG", transparency=GRAY_COLORS[0]),
    "gray color key": encode_image(create_image(SIZE, GRAY_LEVELS, "L"), "PNG", transparency=GRAY_LEVELS[0]),
    "16-bit color key": encode_image(SIXTEEN_BIT_GRAY_IMAGE, "PNG", transparency=GRAY_LEVELS[0] * 257),
}


def fetch_normalized_image(client, content, purpose="ticketAttachment"):
    return decode_image(client.download_file(client.create_file(purpose, content=content)).data)


def assert_quadrant_colors(image, expected_colors):
    assert (image.format, image.mode) == ("JPEG", "RGB")
    assert read_quadrant_colors(image) == [
        pytest.approx(color, abs=COLOR_TOLERANCE) for color in expected_colors
    ]


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


@pytest.mark.parametrize("variant", COLOR_FILES)
def test_variant_looks_like_a_clean_srgb_jpeg(client, variant):
    assert_quadrant_colors(fetch_normalized_image(client, COLOR_FILES[variant]), QUADRANT_COLORS)


@pytest.mark.parametrize("variant", GRAY_FILES)
def test_grayscale_keeps_its_levels(client, variant):
    assert_quadrant_colors(fetch_normalized_image(client, GRAY_FILES[variant]), GRAY_COLORS)


@pytest.mark.parametrize("variant", TRANSPARENT_FILES)
def test_transparency_is_flattened_on_white(client, variant):
    assert_quadrant_colors(
        fetch_normalized_image(client, TRANSPARENT_FILES[variant]), [WHITE, *GRAY_COLORS[1:]]
    )


def test_partial_transparency_is_blended_with_white(client):
    content = encode_image(Image.new("RGBA", SIZE, (0, 0, 0, 128)), "PNG")

    assert_quadrant_colors(fetch_normalized_image(client, content), [(127, 127, 127)] * 4)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_exif_orientation_is_applied_to_the_pixels(client, image_format, orientation):
    content = encode_image(IMAGE, image_format, exif=build_exif({ExifTags.Base.Orientation: orientation}))
    expected_image = ImageOps.exif_transpose(decode_image(content))

    image = fetch_normalized_image(client, content)

    assert image.size == expected_image.size
    assert_quadrant_colors(image, read_quadrant_colors(expected_image))


@pytest.mark.filterwarnings("ignore:Tag data larger than file")
def test_orientation_is_applied_despite_another_malformed_exif_tag(client):
    out_of_range_entry = struct.pack(">HHII", ExifTags.Base.Software, 2, 40, 9999)
    rotation_entry = struct.pack(">HHIH2x", ExifTags.Base.Orientation, 3, 1, 3)
    exif = b"Exif\0\0MM\0*" + struct.pack(">IH", 8, 2) + rotation_entry + out_of_range_entry + bytes(4)

    image = fetch_normalized_image(client, encode_image(IMAGE, exif=exif))

    assert_quadrant_colors(image, QUADRANT_COLORS[::-1])


def test_metadata_is_removed(client):
    exif = build_exif(
        {ExifTags.Base.Artist: "private", ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSLatitudeRef: "N"}}
    )
    content = encode_image(
        IMAGE, exif=exif, comment="private", xmp=b"private", icc_profile=build_display_p3_profile()
    )

    image = fetch_normalized_image(client, content)

    assert [segment_name for segment_name, _content in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("purpose", "image_format", "size", "expected_size"),
    [
        ("ticketAttachment", "PNG", (3000, 2000), (2048, 1365)),
        ("ticketAttachment", "JPEG", (3072, 4096), (1536, 2048)),
        ("ticketAttachment", "JPEG", (2048, 100), (2048, 100)),
        ("catalogTexture", "JPEG", (2000, 1000), (1024, 512)),
    ],
)
def test_long_side_is_limited(staff_client, purpose, image_format, size, expected_size):
    image = fetch_normalized_image(staff_client, encode_image(create_image(size), image_format), purpose)

    assert image.size == expected_size
    assert_quadrant_colors(image, QUADRANT_COLORS)
