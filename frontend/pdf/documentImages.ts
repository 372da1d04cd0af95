import { computePrintPanel } from '@/domain/cabinLayout/ceiling';
import { listSurfaces } from '@/domain/design/describeDesign';
import { computePrintCrop, type PrintCrop } from '@/domain/images/printFraming';
import type { PrintTransform } from '@/types/api';
import type { CabinDesign, CabinSize } from '@/types/design';
import type { ImageRegion, PageSetup } from '@/types/documents';
import type { SnapshotView } from '@/types/graphics';
import type { Size } from '@/types/size';

import { computeContentSize } from './pageSetup';

// Even noise, which JPEG compresses worst, then leaves the PDF under 2 MB.
export const PRINT_MAX_SIDE_PX = 1200;
export const SWATCH_MAX_SIDE_PX = 128;

// Image pixels per CSS pixel, which gives about 200 pixels per inch.
const VIEW_PIXEL_RATIO = 2.1;
// What the title, schedule, header and footer of the first page typically leave to the views.
const TEXT_HEIGHT_PX = 555;

/** Returns one large and two small views, with the proportions that the first page has room for. */
export function listDocumentViews(pageSetup: PageSetup): SnapshotView[] {
  const { widthPx, heightPx } = computeContentSize(pageSetup);
  const width = Math.round((widthPx / 3) * VIEW_PIXEL_RATIO);
  const height = Math.round(((heightPx - TEXT_HEIGHT_PX) / 2) * VIEW_PIXEL_RATIO);
  return [
    { preset: 'corner', width: 2 * width, height: 2 * height },
    { preset: 'entrance', width, height },
    { preset: 'ceilingUp', width, height },
  ];
}

/** Converts a crop of the rotated image to fractions of the image as it is stored. */
function unrotateCrop(crop: PrintCrop): Omit<PrintCrop, 'rotationDegrees'> {
  let { x, y, width, height } = crop;
  for (let degrees = crop.rotationDegrees; degrees > 0; degrees -= 90) {
    [x, y, width, height] = [y, Math.max(0, 1 - x - width), height, width];
  }
  return { x, y, width, height };
}

/** Returns the whole pixels of `imageSize` that fill the ceiling panel. They never exceed the image. */
export function computePrintRegion(
  imageSize: Size,
  size: CabinSize,
  transform: PrintTransform | null,
): ImageRegion {
  const crop = computePrintCrop(imageSize, computePrintPanel(size), transform);
  const { x, y, width, height } = unrotateCrop(crop);
  return {
    originX: Math.floor(x * imageSize.width),
    originY: Math.floor(y * imageSize.height),
    width: Math.round(width * imageSize.width),
    height: Math.round(height * imageSize.height),
    rotationDegrees: crop.rotationDegrees,
  };
}

export function listSwatchFileIds(design: CabinDesign): string[] {
  // Fittings repeat the doors' swatch.
  return listSurfaces(design).flatMap((row) => row.swatch?.fileId ?? []);
}
