import {
  createRectangle,
  divideRectangle,
  insetRectangle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { FrontWallLayout } from '@/domain/cabinLayout/types';

import type { PartBuilder } from '../geometry/partBuilder';
import { createJointProfile, createSlabProfile, type Profile } from '../geometry/profiles';
import { addFrame, addPanel } from '../geometry/shapes';
import { LANDING_OFFSET_MM } from '../roomBounds';
import { defineShape, type Part } from './part';
import type { RoomPlacements } from './placements';
import { extendIntoPlenum } from './shell';
import { SHEET_BOW_RADIANS } from './wallPanels';

/** The depth of the jambs on both sides of the door tracks. */
export const JAMB_DEPTH_MM = 50;
/** The door pockets' dark lining lies this far outside the opening. */
export const POCKET_MARGIN_MM = 14;

const PANEL_PROFILE = createSlabProfile(0, JAMB_DEPTH_MM, 3);
const POCKET_PROFILE: Profile = [
  { insetMm: 0, depthMm: -JAMB_DEPTH_MM / 2 },
  { insetMm: 0, depthMm: JAMB_DEPTH_MM / 2 - LANDING_OFFSET_MM },
];
const SILL_STRIP_COUNT = 4;
const SILL_PROFILE = createJointProfile(0, 4, 0.06);

function buildFrontWall(
  builder: PartBuilder,
  wall: Pick<FrontWallLayout, 'outline' | 'panels' | 'opening'>,
): void {
  for (const panel of wall.panels) {
    addPanel(
      builder.getWriter('trimSheet'),
      extendIntoPlenum(panel, wall.outline),
      PANEL_PROFILE,
      SHEET_BOW_RADIANS,
    );
  }
  addFrame(builder.getWriter('shell'), insetRectangle(wall.opening, -POCKET_MARGIN_MM), POCKET_PROFILE);
}

function buildSill(builder: PartBuilder, outline: Rectangle): void {
  for (const strip of divideRectangle(outline, 1, SILL_STRIP_COUNT)) {
    addPanel(builder.getWriter('steel'), strip, SILL_PROFILE);
  }
}

export function listFrontWallParts(
  { outline, panels, opening }: FrontWallLayout,
  placements: RoomPlacements,
): Part[] {
  const sill = createRectangle(
    opening.left - POCKET_MARGIN_MM,
    -LANDING_OFFSET_MM,
    opening.right + POCKET_MARGIN_MM,
    0,
  );
  const wallShape = defineShape(buildFrontWall, { outline, panels, opening });
  return [
    { name: 'frontWall', group: 'front', placement: placements.front, shape: wallShape },
    { name: 'sill', group: 'front', placement: placements.floor, shape: defineShape(buildSill, sill) },
  ];
}
