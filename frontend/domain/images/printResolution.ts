import { MM_PER_INCH } from '@/domain/cabin/lengths';
import type { Size } from '@/types/size';

import { type PanelSize, type PrintCrop, rotateSize } from './printFraming';

/** A pixel is then over a millimetre wide, which a passenger can see from beneath the ceiling. */
export const MIN_SHARP_PRINT_PPI = 20;
/** The resolution for which the documents state the size of the original image. */
export const PRODUCTION_PRINT_PPI = 100;

/** Returns the pixels per inch of `imageSize` when `crop` fills `panel`. */
export function computePrintPpi(imageSize: Size, crop: PrintCrop, panel: PanelSize): number {
  const framedWidthPx = rotateSize(imageSize, crop.rotationDegrees).width * crop.width;
  return framedWidthPx / (panel.widthMm / MM_PER_INCH);
}

/** Returns the size that the whole, unrotated image needs for PRODUCTION_PRINT_PPI with the same `crop`. */
export function computeProductionSize(imageSize: Size, crop: PrintCrop, panel: PanelSize): Size {
  const scale = PRODUCTION_PRINT_PPI / computePrintPpi(imageSize, crop, panel);
  return { width: Math.ceil(imageSize.width * scale), height: Math.ceil(imageSize.height * scale) };
}
