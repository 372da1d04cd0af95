import type { CabinSize, FloorSize } from '@/types/design';

import { createRectangle, type Point, type Rectangle } from './shapes';
import type { WallName } from './types';

export const SKIRTING_HEIGHT_MM = 90;
/** Lower edge of a half mirror. Horizontal joints align with it, so that the mirror leaves no narrow offcut. */
export const DADO_HEIGHT_MM = 980;
export const MIN_PANEL_WIDTH_MM = 120;

export function getWallWidthMm(wall: WallName, size: FloorSize): number {
  return wall === 'front' || wall === 'rear' ? size.cabinWidthMm : size.cabinDepthMm;
}

export function computeWallOutline(wall: WallName, size: CabinSize): Rectangle {
  return createRectangle(0, 0, getWallWidthMm(wall, size), size.cabinHeightMm);
}

/** `x` is the elevation's, and `y` the distance from `wall` into the cabin. */
export function convertWallToPlan(wall: WallName, { x, y }: Point, size: FloorSize): Point {
  switch (wall) {
    case 'left':
      return { x: y, y: x };
    case 'rear':
      return { x, y: size.cabinDepthMm - y };
    case 'right':
      return { x: size.cabinWidthMm - y, y: size.cabinDepthMm - x };
    case 'front':
      return { x: size.cabinWidthMm - x, y };
  }
}
