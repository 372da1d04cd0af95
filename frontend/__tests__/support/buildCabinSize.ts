import type { CabinSize } from '@/types/design';

export function buildCabinSize(
  cabinWidthMm = 1100,
  cabinDepthMm = 1400,
  { cabinHeightMm = 2300, doorWidthMm = 900, doorHeightMm = 2000 } = {},
): CabinSize {
  return { cabinWidthMm, cabinDepthMm, cabinHeightMm, doorWidthMm, doorHeightMm };
}
