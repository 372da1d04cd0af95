/*
 * World coordinates are metres. The cabin is centred on x = z = 0, its floor is y = 0 and its door faces +z,
 * so +x is to the right as seen from the landing.
 */
import type { CabinSize } from '@/types/design';

export const METERS_PER_MM = 0.001;

export interface CabinExtent {
  halfWidth: number;
  halfDepth: number;
  height: number;
}

/** The cabin's interior in metres. */
export function computeCabinExtent(size: CabinSize): CabinExtent {
  return {
    halfWidth: (size.cabinWidthMm * METERS_PER_MM) / 2,
    halfDepth: (size.cabinDepthMm * METERS_PER_MM) / 2,
    height: size.cabinHeightMm * METERS_PER_MM,
  };
}
