import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import type { Size } from '@/types/size';

/** A position or an offset, in fractions of the photo's width and height from its top left. */
export interface PhotoPoint {
  x: number;
  y: number;
}

export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
export type CornerName = (typeof CORNER_NAMES)[number];
export type SampleCorners = Record<CornerName, PhotoPoint>;

export const CORNER_LABELS: Record<CornerName, string> = {
  topLeft: 'Top left corner',
  topRight: 'Top right corner',
  bottomRight: 'Bottom right corner',
  bottomLeft: 'Bottom left corner',
};

export const DEFAULT_CORNERS: SampleCorners = {
  topLeft: { x: 0.25, y: 0.25 },
  topRight: { x: 0.75, y: 0.25 },
  bottomRight: { x: 0.75, y: 0.75 },
  bottomLeft: { x: 0.25, y: 0.75 },
};

/** The corner stops at the photo's edge. */
export function moveCorner(corners: SampleCorners, name: CornerName, offset: PhotoPoint): SampleCorners {
  'worklet';
  const x = Math.min(Math.max(corners[name].x + offset.x, 0), 1);
  const y = Math.min(Math.max(corners[name].y + offset.y, 0), 1);
  return { ...corners, [name]: { x, y } };
}

export function findNearestCorner(corners: SampleCorners, point: PhotoPoint, photoSize: Size): CornerName {
  'worklet';
  const measureDistance = (name: CornerName): number =>
    Math.hypot((corners[name].x - point.x) * photoSize.width, (corners[name].y - point.y) * photoSize.height);
  return CORNER_NAMES.reduce((nearest, name) =>
    measureDistance(name) < measureDistance(nearest) ? name : nearest,
  );
}

/** Returns [x, y] pairs clockwise from the top left, whichever handle was dragged to which corner. */
export function listClockwiseCorners(corners: SampleCorners): number[][] {
  const points = Object.values(corners);
  const center = { x: meanBy(points, 'x'), y: meanBy(points, 'y') };
  const clockwise = sortBy(points, ({ x, y }) => Math.atan2(y - center.y, x - center.x));
  const diagonalPositions = clockwise.map(({ x, y }) => x + y);
  const firstIndex = diagonalPositions.indexOf(Math.min(...diagonalPositions));
  return [...clockwise.slice(firstIndex), ...clockwise.slice(0, firstIndex)].map(({ x, y }) => [x, y]);
}

export function describePosition({ x, y }: PhotoPoint): string {
  return `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;
}
