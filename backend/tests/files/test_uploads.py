import pytest
from PIL import Image

from liftelier.models.files import StoredFile
from tests.support.factories import count_rows
from tests.support.image_formats import build_rgb_png
from tests.support.images import create_image, decode_image, encode_image
from tests.support.responses import get_error, get_invalid_fields

TEN_MEGABYTES = 10 * 1024 * 1024


def test_response_describes_the_stored_image(client):
    stored_file = client.upload_file(content=encode_image(create_image((800, 600)), "PNG")).json

    download = client.get(stored_file["url"])
    assert (stored_file["width"], stored_file["height"]) == decode_image(download.data).size == (800, 600)
    assert stored_file["mimeType"] == download.mimetype == "image/jpeg"
    assert stored_file["sizeBytes"] == len(download.data)


@pytest.mark.parametrize(("alpha", "expected"), [(255, False), (254, True)])
def test_response_says_whether_transparency_was_flattened(client, alpha, expected):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, alpha)), "PNG")

    assert client.upload_file(content=content).json["wasFlattened"] is expected


@pytest.mark.parametrize(
    "name", ["PHOTO.JPG", "photo", "", "photo.png", "photo.gif", "छत.jpg", "../../a.jpg"]
)
def test_file_name_does_not_affect_the_result(client, name):
    expected_content = client.download_file(client.create_file()).data

    file_id = client.create_file(name=name)

    assert client.download_file(file_id).data == expected_content


def test_exactly_ten_megabytes_is_accepted(client):
    content = encode_image(create_image()).ljust(TEN_MEGABYTES, b"\0")

    assert client.upload_file(content=content).status_code == 201


@pytest.mark.parametrize("size_bytes", [TEN_MEGABYTES + 1, 15 * 1024 * 1024])
def test_larger_file_is_refused(client, size_bytes):
    response = client.upload_file(content=encode_image(create_image()).ljust(size_bytes, b"\0"))

    assert get_error(response) == (413, "payload_too_large")
    assert count_rows(StoredFile) == 0


@pytest.mark.parametrize("image_format", ["GIF", "WEBP", "BMP", "TIFF"])
def test_other_image_format_is_refused_despite_its_name(client, image_format):
    response = client.upload_file(content=encode_image(create_image(), image_format), name="photo.jpg")

    assert get_error(response) == (415, "image_type_unsupported")


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", b"<svg></svg>"])
def test_non_image_is_refused(client, content):
    assert get_error(client.upload_file(content=content)) == (415, "image_type_unsupported")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("length_bytes", [12, 1000])
def test_truncated_image_is_refused(client, media_directory, image_format, length_bytes):
    response = client.upload_file(content=encode_image(create_image(), image_format)[:length_bytes])

    assert get_error(response) == (422, "image_corrupt")
    assert list(media_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("size", "expected_code"),
    [
        ((4000, 3250), "image_corrupt"),
        ((4000, 3251), "image_too_many_pixels"),
        ((1, 65_535), "image_corrupt"),
        ((1, 65_536), "image_too_many_pixels"),
        ((60_000, 60_000), "image_too_many_pixels"),
    ],
)
def test_png_dimensions_are_checked_before_decoding(client, size, expected_code):
    header_only_png = build_rgb_png(size, scanlines=[])

    assert get_error(client.upload_file(content=header_only_png)) == (422, expected_code)


def test_jpeg_with_hundreds_of_scans_is_refused(client):
    content = encode_image(create_image(), progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]

    response = client.upload_file(content=content[:-2] + last_scan * 250 + content[-2:])

    assert get_error(response) == (422, "image_corrupt")


@pytest.mark.parametrize("is_progressive", [False, True])
@pytest.mark.parametrize(
    ("size", "expected_code"), [((4000, 3250), None), ((4000, 3251), "image_too_many_pixels")]
)
def test_jpeg_is_limited_to_thirteen_megapixels(client, is_progressive, size, expected_code):
    content = encode_image(Image.new("L", size), progressive=is_progressive)

    assert client.upload_file(content=content).json.get("code") == expected_code


@pytest.mark.parametrize("size", [(512, 512), (4096, 1024)])
def test_print_with_short_side_of_512_pixels_is_accepted(client, project, size):
    response = client.upload_file(
        "ceilingPrint", project_id=project.id, content=encode_image(create_image(size))
    )

    assert response.json["height"] == 512


@pytest.mark.parametrize(("size", "expected_side"), [((511, 900), 511), ((4096, 600), 300)])
def test_print_with_smaller_stored_side_is_refused(client, project, size, expected_side):
    response = client.upload_file(
        "ceilingPrint", project_id=project.id, content=encode_image(create_image(size))
    )

    assert get_error(response) == (422, "image_too_small")
    assert f"{expected_side} px" in response.json["message"]


def test_attachment_has_no_minimum_size(client):
    assert client.upload_file(content=encode_image(create_image((5000, 1)))).json["height"] == 1


def test_thumbnail_needs_project_id(client):
    assert get_invalid_fields(client.upload_file("projectThumbnail")) == {"projectId"}


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=x"]
)
def test_body_without_parts_names_the_missing_fields(client, content_type):
    assert get_invalid_fields(client.post("/files", data="{}", content_type=content_type)) == {
        "file",
        "purpose",
    }


def test_designer_cannot_upload_catalog_texture(client):
    assert get_error(client.upload_file("catalogTexture")) == (403, "forbidden")
