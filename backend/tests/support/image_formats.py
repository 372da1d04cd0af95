"""Writers for the file variants that Pillow reads but cannot write."""

import struct
import zlib

# Each pass of Adam7 interlacing: first column, first row, column step, row step.
ADAM7_PASSES = [
    (0, 0, 8, 8),
    (4, 0, 8, 8),
    (0, 4, 4, 8),
    (2, 0, 4, 4),
    (0, 2, 2, 4),
    (1, 0, 2, 2),
    (0, 1, 1, 2),
]
D50_WHITE_XYZ = (0.9642, 1.0, 0.8249)
DISPLAY_P3_PRIMARIES_XYZ = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}
SRGB_CURVE_PARAMETERS = (2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045)
LINEAR_SRGB_TO_DISPLAY_P3 = [(0.8225, 0.1775, 0.0), (0.0332, 0.9668, 0.0), (0.0171, 0.0724, 0.9105)]


def build_rgb_png(size, scanlines, *, bit_depth=8, is_interlaced=False):
    chunks = [
        b"IHDR" + struct.pack(">IIBBBBB", *size, bit_depth, 2, 0, 0, is_interlaced),
        b"IDAT" + zlib.compress(b"".join(b"\0" + scanline for scanline in scanlines)),
        b"IEND",
    ]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        struct.pack(">I", len(chunk) - 4) + chunk + struct.pack(">I", zlib.crc32(chunk)) for chunk in chunks
    )


def encode_interlaced_png(image):
    scanlines = [
        b"".join(bytes(image.getpixel((x, y))) for x in range(first_x, image.width, step_x))
        for first_x, first_y, step_x, step_y in ADAM7_PASSES
        for y in range(first_y, image.height, step_y)
    ]
    return build_rgb_png(image.size, scanlines, is_interlaced=True)


def encode_sixteen_bit_png(image):
    scanlines = [
        b"".join(
            struct.pack(">H", sample * 257) for x in range(image.width) for sample in image.getpixel((x, y))
        )
        for y in range(image.height)
    ]
    return build_rgb_png(image.size, scanlines, bit_depth=16)


def convert_to_display_p3(srgb_color):
    linear_color = [((channel / 255 + 0.055) / 1.055) ** 2.4 for channel in srgb_color]
    p3_color = [
        sum(weight * channel for weight, channel in zip(row, linear_color, strict=True))
        for row in LINEAR_SRGB_TO_DISPLAY_P3
    ]
    return tuple(round(255 * (1.055 * channel ** (1 / 2.4) - 0.055)) for channel in p3_color)


def pack_fixed_point(numbers):
    return b"".join(struct.pack(">i", round(number * 65536)) for number in numbers)


def build_display_p3_profile():
    xyz_values = {b"wtpt": D50_WHITE_XYZ, **DISPLAY_P3_PRIMARIES_XYZ}
    tags = {name: b"XYZ \0\0\0\0" + pack_fixed_point(xyz) for name, xyz in xyz_values.items()}
    curve = b"para\0\0\0\0\0\x03\0\0" + pack_fixed_point(SRGB_CURVE_PARAMETERS)
    tags |= dict.fromkeys([b"rTRC", b"gTRC", b"bTRC"], curve)

    header_size = 128
    tag_table = struct.pack(">I", len(tags))
    offset = header_size + 4 + 12 * len(tags)
    for name, content in tags.items():
        tag_table += struct.pack(">4sII", name, offset, len(content))
        offset += len(content)
    header = struct.pack(">I4xI12s12x4s28x", offset, 0x04000000, b"mntrRGB XYZ ", b"acsp")
    return (
        (header + pack_fixed_point(D50_WHITE_XYZ)).ljust(header_size, b"\0")
        + tag_table
        + b"".join(tags.values())
    )
