import type { ImageProblem, ImagePurpose, ImageSource, PickedFile, PreparedImage } from '@/types/images';
import type { Size } from '@/types/size';

import { detectImageFormat } from './imageFormats';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const PIXELS_PER_MEGAPIXEL = 1_000_000;

export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
// Decoding takes 4 bytes a pixel, so a larger image can exhaust a phone's memory.
export const MAX_PIXEL_COUNT = 64 * PIXELS_PER_MEGAPIXEL;
const MAX_LONG_SIDE_PX = 2048;
export const MIN_PRINT_SHORT_SIDE_PX = 512;
export const UPLOAD_JPEG_QUALITY = 0.92;

export class ImagePickError extends Error {
  readonly problem: ImageProblem;

  constructor(problem: ImageProblem, options?: ErrorOptions) {
    super(`The image pick failed with problem=${JSON.stringify(problem)}.`, options);
    this.problem = problem;
  }
}

export function getImageProblem(error: unknown, source: ImageSource): ImageProblem {
  return error instanceof ImagePickError ? error.problem : { code: 'pickerFailed', source };
}

/** Checks a file before it is decoded. Throws ImagePickError. */
export function validatePickedFile(file: PickedFile, source: ImageSource): void {
  const format = detectImageFormat(file.header);
  // The user does not choose the size or format of the phone's own photos, so those are always converted.
  if (source === 'camera' || format === 'HEIC') {
    return;
  }
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new ImagePickError({ code: 'fileTooLarge', sizeBytes: file.sizeBytes });
  }
  if (format === undefined) {
    throw new ImagePickError({ code: 'notAnImage' });
  }
  if (format !== 'JPEG' && format !== 'PNG') {
    throw new ImagePickError({ code: 'unsupportedFormat', format });
  }
  const pixelCount = file.width * file.height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new ImagePickError({ code: 'tooManyPixels', pixelCount });
  }
}

/** Cropping helps only an image whose short side was long enough before downscaling. */
function getShortSideProblem(image: Size, file: PickedFile): ImageProblem {
  const { width, height } = file.width > 0 ? file : image;
  return Math.min(width, height) < MIN_PRINT_SHORT_SIDE_PX
    ? { code: 'tooSmall', width, height }
    : { code: 'tooNarrow', width: image.width, height: image.height };
}

/** Checks the image that would be uploaded. Throws ImagePickError. */
export function validatePreparedImage(image: PreparedImage, file: PickedFile, purpose: ImagePurpose): void {
  const { width, height, sizeBytes } = image;
  if (purpose === 'ceilingPrint' && Math.min(width, height) < MIN_PRINT_SHORT_SIDE_PX) {
    throw new ImagePickError(getShortSideProblem(image, file));
  }
  // Re-encoding can enlarge a PNG, for example one that had a palette.
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ImagePickError({ code: 'convertedFileTooLarge', sizeBytes });
  }
}

/** A PNG stays a PNG, because Android's JPEG encoder turns transparency black. */
export function selectUploadMimeType(file: PickedFile): PreparedImage['mimeType'] {
  return detectImageFormat(file.header) === 'PNG' ? 'image/png' : 'image/jpeg';
}

/** Returns the size to resize to, or null when the image is already small enough. */
export function computeDownscaledSize({ width, height }: Size): Size | null {
  const scale = MAX_LONG_SIDE_PX / Math.max(width, height);
  if (scale >= 1) {
    return null;
  }
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
