import type { Point, Span } from '@/domain/cabinLayout/shapes';
import type { WallName } from '@/domain/cabinLayout/types';
import { convertWallToPlan, getWallWidthMm } from '@/domain/cabinLayout/wallGeometry';
import type { FloorSize } from '@/types/design';

/** Converts a point given along `wall` and into the cabin to SVG coordinates, with the front wall at the bottom. */
export function formatPlanPoint(wall: WallName, point: Point, size: FloorSize): string {
  const { x, y } = convertWallToPlan(wall, point, size);
  return `${x} ${size.cabinDepthMm - y}`;
}

/** Returns the SVG path of `span`, `offsetMm` into the cabin from `wall`. */
export function traceSpan(wall: WallName, { left, right }: Span, size: FloorSize, offsetMm = 0): string {
  return `M${[left, right].map((x) => formatPlanPoint(wall, { x, y: offsetMm }, size)).join('L')}`;
}

export function createCenteredSpan(wall: WallName, widthMm: number, size: FloorSize): Span {
  const left = (getWallWidthMm(wall, size) - widthMm) / 2;
  return { left, right: left + widthMm };
}
