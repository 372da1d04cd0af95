import ceil from 'lodash/ceil';

import type { ImageProblem, ImagePurpose, PreparedImage } from '@/types/images';
import type { Size } from '@/types/size';

import {
  BYTES_PER_MEGABYTE,
  MAX_FILE_BYTES,
  MAX_PIXEL_COUNT,
  MIN_PRINT_SHORT_SIDE_PX,
  PIXELS_PER_MEGAPIXEL,
} from './imageRules';

const SOURCE_NAMES = { gallery: 'your photos', camera: 'the camera' };
const SHORT_SIDE_RULE = `A print needs at least ${MIN_PRINT_SHORT_SIDE_PX} px on its short side.`;

// Quantities are rounded up, so that a value just above a limit never reads as the limit itself.
function formatMegabytes(sizeBytes: number): string {
  return `${ceil(sizeBytes / BYTES_PER_MEGABYTE, 1)} MB`;
}

function formatMegapixels(pixelCount: number): string {
  return `${ceil(pixelCount / PIXELS_PER_MEGAPIXEL)} megapixels`;
}

export function formatPixelSize({ width, height }: Size): string {
  return `${width} × ${height} px`;
}

export function describeImage(image: PreparedImage): string {
  const format = image.mimeType === 'image/png' ? 'PNG' : 'JPEG';
  return `${formatPixelSize(image)} · ${format} · ${formatMegabytes(image.sizeBytes)}`;
}

export function describeImageRequirements(purpose: ImagePurpose): string {
  const fileRule = `JPEG or PNG, up to ${formatMegabytes(MAX_FILE_BYTES)}`;
  return purpose === 'ceilingPrint' ? `${fileRule}, at least ${MIN_PRINT_SHORT_SIDE_PX} px` : fileRule;
}

export function describeImageProblem(problem: ImageProblem): { title: string; message: string } {
  switch (problem.code) {
    case 'offline':
      return { title: "You're offline", message: 'Uploads need a connection. Reconnect and try again.' };
    case 'permissionDenied':
      return {
        title: `Allow access to ${SOURCE_NAMES[problem.source]}`,
        message: `Liftelier needs your permission to use ${SOURCE_NAMES[problem.source]}. You can give it in Settings.`,
      };
    case 'pickerFailed':
      return {
        title: "We couldn't get the photo",
        message: `No image arrived from ${SOURCE_NAMES[problem.source]}. Please try again.`,
      };
    case 'fileTooLarge':
      return {
        title: 'This file is too large',
        message: `It is ${formatMegabytes(problem.sizeBytes)} and the limit is ${formatMegabytes(MAX_FILE_BYTES)}. Choose a smaller copy.`,
      };
    case 'convertedFileTooLarge':
      return {
        title: 'This image is too detailed',
        message: `Prepared for upload, it is ${formatMegabytes(problem.sizeBytes)} and the limit is ${formatMegabytes(MAX_FILE_BYTES)}. Choose a JPEG copy.`,
      };
    case 'tooManyPixels':
      return {
        title: 'This image is too large',
        message: `It has ${formatMegapixels(problem.pixelCount)} and the limit is ${formatMegapixels(MAX_PIXEL_COUNT)}. Choose a smaller copy.`,
      };
    case 'tooSmall':
      return {
        title: 'This image is too small',
        message: `It is ${formatPixelSize(problem)}. ${SHORT_SIDE_RULE}`,
      };
    case 'tooNarrow':
      return {
        title: 'This image is too narrow',
        message: `Sized for upload, it is ${formatPixelSize(problem)}. ${SHORT_SIDE_RULE} Crop its ends and try again.`,
      };
    case 'unsupportedFormat':
      return {
        title: "This format isn't supported",
        message: `The file's format is ${problem.format}. Choose a JPEG or PNG image.`,
      };
    case 'notAnImage':
      return { title: "This file isn't an image", message: 'Choose a JPEG or PNG image.' };
    case 'decodingFailed':
      return {
        title: "We couldn't open this image",
        message: 'The file may be damaged or incomplete. Choose another copy of it.',
      };
  }
}
