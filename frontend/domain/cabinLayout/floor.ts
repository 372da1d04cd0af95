import type { CabinSize } from '@/types/design';

import { getSelectionStatus } from './selection';
import { createRectangle, getCenter, getShortSide, insetRectangle, type Rectangle } from './shapes';
import type { BuildableCabin, FloorLayout } from './types';

const BORDER_WIDTH_MM = 80;
const MEDALLION_RADIUS_FRACTION = 0.38;

export function computePlanOutline(size: CabinSize): Rectangle {
  return createRectangle(0, 0, size.cabinWidthMm, size.cabinDepthMm);
}

export function computeFloorLayout({ size, floor }: BuildableCabin): FloorLayout {
  const hasMedallion = floor?.layout === 'medallion';
  const borderWidthMm = hasMedallion || floor?.layout === 'bordered' ? BORDER_WIDTH_MM : 0;
  const outline = computePlanOutline(size);
  const field = insetRectangle(outline, borderWidthMm);
  const radius = Math.round(getShortSide(field) * MEDALLION_RADIUS_FRACTION);
  return {
    status: getSelectionStatus(floor),
    outline,
    field,
    borderWidthMm,
    medallion: hasMedallion ? { ...getCenter(field), radius } : null,
  };
}
