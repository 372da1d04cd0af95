/** The number of leading bytes that `detectImageFormat` needs. */
export const IMAGE_HEADER_BYTES = 12;

// Matched against the header with one character per byte.
const SIGNATURES = [
  ['JPEG', /^\xFF\xD8\xFF/],
  ['PNG', /^\x89PNG/],
  ['HEIC', /^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/],
  ['AVIF', /^[^]{4}ftypavi[fs]/],
  ['GIF', /^GIF8[79]a/],
  ['WebP', /^RIFF[^]{4}WEBP/],
  ['TIFF or RAW', /^(II\*\0|MM\0\*)/],
  ['BMP', /^BM[^]{4}\0{4}/],
] as const;

export type ImageFormat = (typeof SIGNATURES)[number][0];

export function detectImageFormat(header: Uint8Array): ImageFormat | undefined {
  const headerText = String.fromCharCode(...header);
  return SIGNATURES.find(([, signature]) => signature.test(headerText))?.[0];
}
