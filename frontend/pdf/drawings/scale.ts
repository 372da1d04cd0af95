import { MM_PER_INCH } from '@/domain/cabin/lengths';
import type { CabinSize } from '@/types/design';
import type { PageSetup } from '@/types/documents';

import { computeContentSize, PX_PER_INCH } from '../pageSetup';

export const PX_PER_PAPER_MM = PX_PER_INCH / MM_PER_INCH;
/** The space for dimension lines on each side of a drawing. */
export const DRAWING_MARGIN_PX = { horizontal: 27, top: 27, bottom: 38 };

const COLUMN_COUNT = 3;
// The header, introduction, legend and footer, and the margins and captions of both rows.
const RESERVED_HEIGHT_PX = 370;
const SCALE_STEP = 5;

/** Returns N for the largest scale 1:N, in steps of five, at which all six drawings fit on one page. */
export function chooseScaleDenominator(size: CabinSize, pageSetup: PageSetup): number {
  const { widthPx, heightPx } = computeContentSize(pageSetup);
  const widestDrawingMm = Math.max(size.cabinWidthMm, size.cabinDepthMm);
  const bothRowsMm = Math.max(size.cabinDepthMm, size.cabinHeightMm) + size.cabinHeightMm;
  const mmPerPx = Math.max(
    widestDrawingMm / (widthPx / COLUMN_COUNT - 2 * DRAWING_MARGIN_PX.horizontal),
    bothRowsMm / (heightPx - RESERVED_HEIGHT_PX),
  );
  return Math.ceil((mmPerPx * PX_PER_PAPER_MM) / SCALE_STEP) * SCALE_STEP;
}
