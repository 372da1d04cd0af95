import type { Layout } from '@/types/api';
import type { CabinDesign } from '@/types/design';

import {
  createRectangle,
  getCenter,
  getWidth,
  insetRectangle,
  subtractRectangle,
  type Rectangle,
} from './shapes';
import type { DoorLeaf, FrontWallLayout } from './types';

interface DoorPattern {
  /** One entry per leaf from left to right: its signed travel in leaf widths. */
  leafTravels: number[];
  computeWindow?: (leaf: Rectangle) => Rectangle;
  isHinged?: boolean;
}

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

const DEFAULT_PATTERN: DoorPattern = { leafTravels: [-1, 1] };

const DOOR_PATTERNS: Partial<Record<Layout, DoorPattern>> = {
  centerOpening: DEFAULT_PATTERN,
  sideOpening: { leafTravels: [2, 1] },
  fourPanel: { leafTravels: [-1, -2, 2, 1] },
  framedGlass: { leafTravels: [-1, 1], computeWindow: computeFramedWindow },
  visionPanel: { leafTravels: [-1, 1], computeWindow: computeVisionPanel },
  swing: { leafTravels: [0], computeWindow: computeVisionPanel, isHinged: true },
};

function computeLeaves(opening: Rectangle, { leafTravels, computeWindow }: DoorPattern): DoorLeaf[] {
  const leafWidthMm = getWidth(opening) / leafTravels.length;
  return leafTravels.map((travel, index) => {
    const left = opening.left + index * leafWidthMm;
    const outline = { ...opening, left, right: left + leafWidthMm };
    return {
      outline,
      window: computeWindow?.(outline) ?? null,
      trackIndex: Math.max(Math.abs(travel) - 1, 0),
      travelMm: travel * leafWidthMm,
    };
  });
}

export function computeFrontWallLayout({ size, door }: CabinDesign): FrontWallLayout {
  const pattern = (door && DOOR_PATTERNS[door.layout]) ?? DEFAULT_PATTERN;
  const outline = createRectangle(0, 0, size.cabinWidthMm, size.cabinHeightMm);
  const returnWidthMm = (size.cabinWidthMm - size.doorWidthMm) / 2;
  const opening = createRectangle(returnWidthMm, 0, returnWidthMm + size.doorWidthMm, size.doorHeightMm);
  return {
    outline,
    panels: subtractRectangle(outline, opening),
    opening,
    leaves: computeLeaves(opening, pattern),
    isHinged: pattern.isHinged ?? false,
  };
}
