import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { LocalImage } from '@/types/design';

import type { JpegOptions } from './types';

const DEFAULT_QUALITY = 0.8;

/** Crops, downscales and encodes `image`. The caller deletes `temporaryUri`, which the manipulator always writes. */
export async function renderJpeg(
  image: LocalImage,
  { maxSidePx, region }: JpegOptions,
  quality = DEFAULT_QUALITY,
): Promise<{ dataUri: string; temporaryUri: string }> {
  const context = ImageManipulator.manipulate(image.uri);
  const { width, height } = region ?? image;
  if (region) {
    context.crop({ originX: region.originX, originY: region.originY, width, height });
  }
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width > height ? { width: maxSidePx } : { height: maxSidePx });
  }
  // iOS rounds a rotated size down, after which a crop that reaches the edge would be rejected.
  if (region?.rotationDegrees) {
    context.rotate(region.rotationDegrees);
  }

  // Decoded bitmaps are native memory, which would otherwise be held until a garbage collection.
  const bitmap = await context.renderAsync().finally(() => context.release());
  const { uri, base64 } = await bitmap
    .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
    .finally(() => bitmap.release());
  return { dataUri: `data:image/jpeg;base64,${base64}`, temporaryUri: uri };
}
