"""Converts uploads to the one format that every decoder in the app displays alike.

expo-gl ignores orientation and color profiles, so stored pixels are upright 8-bit sRGB.
"""

import struct
from contextlib import suppress
from dataclasses import dataclass, replace
from http import HTTPStatus
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageCms, PngImagePlugin

from liftelier.errors import ApiError, ErrorCode, InvalidFieldError

# Decoding takes up to 12 bytes a pixel. This admits the 12- and 13-megapixel photos of phone cameras.
MAX_PIXEL_COUNT = 13_000_000
# Each scan is a pass over the whole image. Encoders write about ten, and an appended video can mimic 200.
MAX_JPEG_SCAN_COUNT = 250
JPEG_SCAN_MARKER = b"\xff\xda"
# JPEG's own limit. Resampling needs memory in proportion to a side's length, however thin the image.
MAX_SOURCE_SIDE_PIXELS = 65_535
JPEG_QUALITY = 88
JPEG_SIGNATURE = b"\xff\xd8\xff"
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
# What Pillow's parsers raise for malformed input.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, TypeError, IndexError, EOFError, struct.error)
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# MAX_PIXEL_COUNT is stricter than Pillow's own limit, and its error can report the dimensions.
Image.MAX_IMAGE_PIXELS = None
# Pillow's default lets a PNG's compressed text chunks expand to 64 MiB.
PngImagePlugin.MAX_TEXT_MEMORY = 8 * 1024 * 1024


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    width: int
    height: int
    was_flattened: bool = False


def normalize_image(stream: IO[bytes], max_side_pixels: int) -> EncodedImage:
    image, was_flattened = decode_image(stream, max_side_pixels)
    return replace(encode_jpeg(image), was_flattened=was_flattened)


def decode_image(stream: IO[bytes], max_side_pixels: int) -> tuple[Image.Image, bool]:
    """Return the upright sRGB image, and whether it had transparent pixels that are now white."""
    if not stream.read(len(PNG_SIGNATURE)).startswith((JPEG_SIGNATURE, PNG_SIGNATURE)):
        message = "The content of file is neither JPEG nor PNG."
        raise ApiError(HTTPStatus.UNSUPPORTED_MEDIA_TYPE, ErrorCode.IMAGE_TYPE_UNSUPPORTED, message)
    stream.seek(0)
    try:
        return _decode_pixels(stream, max_side_pixels)
    except DECODING_ERRORS as error:
        raise InvalidFieldError(
            "file", "The image is truncated or corrupt.", ErrorCode.IMAGE_CORRUPT
        ) from error


def encode_jpeg(image: Image.Image) -> EncodedImage:
    buffer = BytesIO()
    # Pillow copies a source's comment unless it is overridden. Chroma subsampling blurs colored line art.
    image.save(buffer, "JPEG", quality=JPEG_QUALITY, subsampling=0, comment=b"")
    return EncodedImage(buffer.getvalue(), image.width, image.height)


def _decode_pixels(stream: IO[bytes], max_side_pixels: int) -> tuple[Image.Image, bool]:
    # The JPEG plugin also opens multi-picture (MPO) files, at their first picture.
    image: Image.Image = Image.open(stream, formats=["JPEG", "PNG"])
    _check_dimensions(image)
    if image.format != "PNG":
        _check_scan_count(stream)
    scale = min(1, max_side_pixels / max(image.size))
    target_size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    # Lets libjpeg decode a large photo at a half, a quarter or an eighth of its size.
    image.draft(None, target_size)
    image.load()
    icc_profile = image.info.get("icc_profile")
    transposition = _read_transposition(image)

    # Rebinding `image` frees each step's input, so at most two full-size copies exist at a time.
    image = _convert_to_eight_bits(image)
    has_transparency = image.mode.endswith("A") and image.getchannel("A").getextrema() != (255, 255)
    image = _flatten_on_white(image)
    image = image.resize(target_size, Image.Resampling.LANCZOS)
    image = _convert_to_srgb(image, icc_profile)
    if transposition is not None:
        image = image.transpose(transposition)
    return image, has_transparency


def _check_dimensions(image: Image.Image) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SOURCE_SIDE_PIXELS:
        message = (
            f"{image.width} x {image.height} exceeds the limit of {MAX_PIXEL_COUNT} pixels"
            f" and {MAX_SOURCE_SIDE_PIXELS} on a side."
        )
        raise InvalidFieldError("file", message, ErrorCode.IMAGE_TOO_MANY_PIXELS)


def _check_scan_count(stream: IO[bytes]) -> None:
    stream.seek(0)
    if stream.read().count(JPEG_SCAN_MARKER) > MAX_JPEG_SCAN_COUNT:
        message = f"The JPEG has more than {MAX_JPEG_SCAN_COUNT} scans."
        raise InvalidFieldError("file", message, ErrorCode.IMAGE_CORRUPT)


def _convert_to_eight_bits(image: Image.Image) -> Image.Image:
    """Return `image` in mode L, LA, RGB, RGBA or CMYK."""
    if image.mode == "I;16":
        # `convert` alone would clip the samples at 255 instead of scaling them.
        gray_image = image.point(lambda sample: sample / 257 + 0.5).convert("L")
        if image.has_transparency_data:
            gray_image.putalpha(image.convert("LA").getchannel("A"))
        return gray_image
    if image.mode in ("1", "P") or "transparency" in image.info:
        return image.convert("LA" if image.mode in ("1", "L") else "RGBA")
    return image


def _flatten_on_white(image: Image.Image) -> Image.Image:
    if not image.mode.endswith("A"):
        return image
    opaque_image = Image.new(image.mode.removesuffix("A"), image.size, "white")
    opaque_image.paste(image, mask=image)
    return opaque_image


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # Like photo viewers, ignore a profile that is malformed or made for another color space.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def _read_transposition(image: Image.Image) -> Image.Transpose | None:
    # `ImageOps.exif_transpose` also rewrites the EXIF block, which fails on unrelated malformed tags.
    try:
        return TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except DECODING_ERRORS:
        return None
