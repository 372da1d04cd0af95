import type { CabinDesign, CabinSize } from '@/types/design';

import { createRectangle, getCenter, getShortSide, insetRectangle, type Rectangle } from './shapes';
import type { FloorLayout } from './types';

const BORDER_WIDTH_MM = 80;
const MEDALLION_RADIUS_FRACTION = 0.38;

export function computePlanOutline(size: CabinSize): Rectangle {
  return createRectangle(0, 0, size.cabinWidthMm, size.cabinDepthMm);
}

export function computeFloorLayout({ size, floor }: CabinDesign): FloorLayout {
  const hasMedallion = floor?.layout === 'medallion';
  const borderWidthMm = hasMedallion || floor?.layout === 'bordered' ? BORDER_WIDTH_MM : 0;
  const outline = computePlanOutline(size);
  const field = insetRectangle(outline, borderWidthMm);
  const radius = Math.round(getShortSide(field) * MEDALLION_RADIUS_FRACTION);
  return { outline, field, borderWidthMm, medallion: hasMedallion ? { ...getCenter(field), radius } : null };
}
