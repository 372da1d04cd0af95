const toBytes = (text) => Uint8Array.from(Buffer.from(text, 'latin1'));

export const IMAGE_HEADERS = {
  JPEG: toBytes('\xFF\xD8\xFF\xE1\x2F\xFEExif\0\0'),
  PNG: toBytes('\x89PNG\r\n\x1A\n\0\0\0\r'),
  HEIC: toBytes('\0\0\0\x18ftypheic'),
  AVIF: toBytes('\0\0\0\x1Cftypavif'),
  GIF: toBytes('GIF89a\x20\x03\x58\x02\xF7\0'),
  WebP: toBytes('RIFF\n\r\0\0WEBP'),
  'TIFF or RAW': toBytes('II*\0\x08\0\0\0\x10\0\0\x01'),
  BMP: toBytes('BM\x36\x10\x0E\0\0\0\0\0\x36\0'),
};

export const TEXT_HEADER = toBytes('BMW showroom');

export function buildPickedFile(overrides = {}) {
  return {
    uri: 'file:///cache/picked.jpeg',
    width: 4032,
    height: 3024,
    sizeBytes: 3_000_000,
    header: IMAGE_HEADERS.JPEG,
    ...overrides,
  };
}

export function buildPreparedImage(overrides = {}) {
  return {
    uri: 'file:///cache/prepared.jpg',
    width: 2048,
    height: 1536,
    mimeType: 'image/jpeg',
    sizeBytes: 800_000,
    ...overrides,
  };
}

export function createFakeImages() {
  return {
    pickFile: jest.fn().mockResolvedValue(buildPickedFile()),
    getInterruptedPick: jest.fn().mockResolvedValue(null),
    convertImage: jest.fn().mockResolvedValue(buildPreparedImage()),
    deletePickedImages: jest.fn(),
  };
}
