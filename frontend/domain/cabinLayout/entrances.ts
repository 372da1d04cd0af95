import type { CatalogOption, Layout } from '@/types/api';
import type { CabinSize } from '@/types/design';

import { getSelectionStatus } from './selection';
import { createRectangle, getCenter, getWidth, insetRectangle, type Rectangle, type Span } from './shapes';
import type { BuildableCabin, DoorLeaf, DoorOperation, EntranceLayout, WallName } from './types';
import { getWallWidthMm } from './wallGeometry';

interface DoorPattern {
  operation: DoorOperation;
  /** One entry per leaf from left to right: its signed travel in leaf widths, for a door that parks at the right. */
  leafTravels: number[];
  computeWindow?: (leaf: Rectangle) => Rectangle;
}

/** The narrowest panel beside a door. */
export const MIN_RETURN_WIDTH_MM = 50;
const GLASS_FRAME_WIDTH_MM = 60;
const GLASS_BOTTOM_RAIL_HEIGHT_MM = 120;
const VISION_PANEL = { halfWidthMm: 65, bottomMm: 620, topMarginMm: 220 };

function computeFramedWindow(leaf: Rectangle): Rectangle {
  return { ...insetRectangle(leaf, GLASS_FRAME_WIDTH_MM), bottom: GLASS_BOTTOM_RAIL_HEIGHT_MM };
}

function computeVisionPanel(leaf: Rectangle): Rectangle {
  const { halfWidthMm, bottomMm, topMarginMm } = VISION_PANEL;
  const { x } = getCenter(leaf);
  return createRectangle(x - halfWidthMm, bottomMm, x + halfWidthMm, leaf.top - topMarginMm);
}

const DEFAULT_PATTERN: DoorPattern = { operation: 'centerOpening', leafTravels: [-1, 1] };
const PLAIN_PATTERN: DoorPattern = { operation: 'sideOpening', leafTravels: [1] };

const DOOR_PATTERNS: Partial<Record<Layout, DoorPattern>> = {
  centerOpening: DEFAULT_PATTERN,
  sideOpening: { operation: 'sideOpening', leafTravels: [2, 1] },
  fourPanel: { operation: 'centerOpening', leafTravels: [-1, -2, 2, 1] },
  framedGlass: { ...DEFAULT_PATTERN, computeWindow: computeFramedWindow },
  visionPanel: { ...DEFAULT_PATTERN, computeWindow: computeVisionPanel },
  swing: { operation: 'swing', leafTravels: [0], computeWindow: computeVisionPanel },
  glassSwing: { operation: 'swing', leafTravels: [0], computeWindow: computeFramedWindow },
};

/** The front wall's elevation is seen from inside, so its edges are opposite to the landing's. */
const FRONT_ELEVATION_EDGES = { left: 'right', center: 'center', right: 'left' } as const;

function getDoorPattern(door: CatalogOption | null): DoorPattern {
  return (door && DOOR_PATTERNS[door.layout]) ?? DEFAULT_PATTERN;
}

export function getDoorOperation(door: CatalogOption | null): DoorOperation {
  return getDoorPattern(door).operation;
}

/**
 * Returns, in the elevation of `wall`, where its door is and where it parks or is hinged. A rear door is in
 * line with the front door. A side door is at the rear end of its wall, and opens toward the front.
 */
function getDoorAlignment(
  { doorPosition, doorHand }: BuildableCabin,
  wall: WallName,
): { position: BuildableCabin['doorPosition']; hand: keyof Span } {
  switch (wall) {
    case 'front':
      return { position: FRONT_ELEVATION_EDGES[doorPosition], hand: FRONT_ELEVATION_EDGES[doorHand] };
    case 'rear':
      return { position: doorPosition, hand: doorHand };
    case 'left':
      return { position: 'right', hand: 'left' };
    case 'right':
      return { position: 'left', hand: 'right' };
  }
}

function computeCenterOffsetMm(
  wallWidthMm: number,
  doorWidthMm: number,
  position: BuildableCabin['doorPosition'],
): number {
  const maxOffsetMm = (wallWidthMm - doorWidthMm) / 2 - MIN_RETURN_WIDTH_MM;
  return { left: -maxOffsetMm, center: 0, right: maxOffsetMm }[position];
}

/** From the cabin's centre line to the front door's; positive toward the right wall. */
export function computeDoorOffsetMm(size: CabinSize, doorPosition: BuildableCabin['doorPosition']): number {
  return computeCenterOffsetMm(size.cabinWidthMm, size.doorWidthMm, doorPosition);
}

/** `wall` must be an entrance. */
function computeOpening(cabin: BuildableCabin, wall: WallName): Rectangle {
  const { size, secondDoorWidthMm } = cabin;
  const widthMm = wall === 'front' ? size.doorWidthMm : (secondDoorWidthMm ?? size.doorWidthMm);
  const wallWidthMm = getWallWidthMm(wall, size);
  const offsetMm = computeCenterOffsetMm(wallWidthMm, widthMm, getDoorAlignment(cabin, wall).position);
  // The front wall's elevation is mirrored, so it rounds the other way to stay in line with a rear door.
  const roundMm = wall === 'front' ? Math.ceil : Math.floor;
  const leftMm = roundMm((wallWidthMm - widthMm) / 2 + offsetMm);
  return createRectangle(leftMm, 0, leftMm + widthMm, size.doorHeightMm);
}

function computeLeaves(opening: Rectangle, pattern: DoorPattern, hand: keyof Span): DoorLeaf[] {
  const isMirrored = pattern.operation === 'sideOpening' && hand === 'left';
  const leafTravels = isMirrored
    ? pattern.leafTravels.map((travel) => -travel).reverse()
    : pattern.leafTravels;
  const leafWidthMm = getWidth(opening) / leafTravels.length;
  return leafTravels.map((travel, index) => {
    const left = opening.left + index * leafWidthMm;
    const outline = { ...opening, left, right: left + leafWidthMm };
    return {
      outline,
      window: pattern.computeWindow?.(outline) ?? null,
      trackIndex: Math.max(Math.abs(travel) - 1, 0),
      travelMm: travel * leafWidthMm,
    };
  });
}

export function computeEntrance(cabin: BuildableCabin, wall: WallName): EntranceLayout {
  const status = getSelectionStatus(cabin.door);
  const pattern = status === 'selected' ? getDoorPattern(cabin.door) : PLAIN_PATTERN;
  const opening = computeOpening(cabin, wall);
  const { hand } = getDoorAlignment(cabin, wall);
  return {
    status,
    opening,
    leaves: computeLeaves(opening, pattern, hand),
    hingeEdge: pattern.operation === 'swing' ? hand : null,
  };
}
