import compact from 'lodash/compact';
import { Matrix4 } from 'three';

import {
  createRectangle,
  divideRectangle,
  insetRectangle,
  type Rectangle,
} from '@/domain/cabinLayout/shapes';
import type { WallLayout, WallName } from '@/domain/cabinLayout/types';

import type { PartBuilder } from '../geometry/partBuilder';
import { createJointProfile, createSlabProfile, type Profile } from '../geometry/profiles';
import { addFrame, addPanel, addPlane } from '../geometry/shapes';
import { LANDING_OFFSET_MM } from '../roomBounds';
import { defineShape, type Part } from './part';
import { extendIntoPlenum, getShellWriter, REVEAL_DEPTH_MM } from './shell';
import { SHEET_BOW_RADIANS } from './wallPanels';

/** The depth of the jambs on both sides of the door tracks. */
export const JAMB_DEPTH_MM = 50;
/** The door pockets' dark lining lies this far outside the opening. */
export const POCKET_MARGIN_MM = 14;

const PANEL_PROFILE = createSlabProfile(0, JAMB_DEPTH_MM, 3);
const POCKET_END_DEPTH_MM = JAMB_DEPTH_MM / 2 - LANDING_OFFSET_MM;
const POCKET_PROFILE: Profile = [
  { insetMm: 0, depthMm: -JAMB_DEPTH_MM / 2 },
  { insetMm: 0, depthMm: POCKET_END_DEPTH_MM },
];
/** Backs the joints to the adjoining surfaces, which are otherwise open to the outside. */
const JOINT_BACKING_PROFILE: Profile = [
  { insetMm: -2 * REVEAL_DEPTH_MM, depthMm: 1 - REVEAL_DEPTH_MM },
  { insetMm: 0, depthMm: 1 - REVEAL_DEPTH_MM },
];
const SILL_STRIP_COUNT = 4;
const SILL_PROFILE = createJointProfile(0, 4, 0.06);
/** From a sill's coordinates, whose y leads out of the cabin, to its wall's. */
const SILL_ROTATION = new Matrix4().makeRotationX(-Math.PI / 2);

function buildEntranceWall(
  builder: PartBuilder,
  wall: Pick<WallLayout, 'outline' | 'trimPanels'> & { opening: Rectangle },
): void {
  for (const panel of wall.trimPanels) {
    addPanel(
      builder.getWriter('trimSheet'),
      extendIntoPlenum(panel, wall.outline),
      PANEL_PROFILE,
      SHEET_BOW_RADIANS,
    );
  }
  addFrame(getShellWriter(builder), extendIntoPlenum(wall.outline, wall.outline), JOINT_BACKING_PROFILE);
  addFrame(getShellWriter(builder), insetRectangle(wall.opening, -POCKET_MARGIN_MM), POCKET_PROFILE);
}

function buildSill(builder: PartBuilder, outline: Rectangle): void {
  for (const strip of divideRectangle(outline, 1, SILL_STRIP_COUNT)) {
    addPanel(builder.getWriter('steel'), strip, SILL_PROFILE);
  }
}

function buildSecondLanding(builder: PartBuilder, opening: Rectangle): void {
  addPlane(
    builder.getWriter('secondLanding'),
    insetRectangle(opening, -POCKET_MARGIN_MM),
    POCKET_END_DEPTH_MM,
  );
}

/** An entrance's parts other than its leaves. Only the front entrance has a modelled landing. */
export function listEntranceParts(
  name: WallName,
  { outline, trimPanels, entrance }: WallLayout,
  placement: Matrix4,
): Part[] {
  if (!entrance) {
    return [];
  }
  const { opening, leaves } = entrance;
  const sillDepthMm = name === 'front' ? LANDING_OFFSET_MM : -POCKET_END_DEPTH_MM;
  const sill = createRectangle(
    opening.left - POCKET_MARGIN_MM,
    0,
    opening.right + POCKET_MARGIN_MM,
    sillDepthMm,
  );
  const wallShape = defineShape(buildEntranceWall, { outline, trimPanels, opening });
  const sillPlacement = placement.clone().multiply(SILL_ROTATION);
  const isSecondLandingVisible = name !== 'front' && leaves.some((leaf) => leaf.window);
  return compact([
    { name: `${name}Wall`, group: name, placement, shape: wallShape },
    { name: `${name}Sill`, group: name, placement: sillPlacement, shape: defineShape(buildSill, sill) },
    isSecondLandingVisible && {
      name: 'secondLanding',
      group: name,
      placement,
      shape: defineShape(buildSecondLanding, opening),
    },
  ]);
}
