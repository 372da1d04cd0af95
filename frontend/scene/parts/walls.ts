import type { Matrix4 } from 'three';

import { getCenter, insetRectangle, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { WallLayout, WallSide } from '@/domain/cabinLayout/types';

import { defineShape, type Part } from './part';
import { addShell, extendIntoPlenum, REVEAL_DEPTH_MM } from './shell';
import { PANEL_WRITERS } from './wallPanels';
import { computeTextureSeed, type PartBuilder } from '../geometry/partBuilder';
import { createBeadProfile, createSlabProfile } from '../geometry/profiles';
import { addFrame, addPanel, addPlane } from '../geometry/shapes';

// Joints under 5 mm alias.
const JOINT_WIDTH_MM = 6;
const SKIRTING_PROFILE = createSlabProfile(4, 8, 2);
const INLAY_PROFILE = createSlabProfile(4, 6, 2);
const MIRROR_FRAME_WIDTH_MM = 14;
const MIRROR_FRAME_PROFILE = createBeadProfile(MIRROR_FRAME_WIDTH_MM, 0, 7);
/** Gives each wall its own range of texture seeds. */
const FIRST_SEED_INDEX: Record<WallSide, number> = { rear: 0, left: 20, right: 60 };

type WallCladding = Omit<WallLayout, 'handrail' | 'controlPanel'> & { side: WallSide };

function addMirror(builder: PartBuilder, outline: Rectangle): void {
  addPlane(builder.getWriter('mirror'), outline, 0);
  addFrame(
    builder.getWriter('trim'),
    insetRectangle(outline, -MIRROR_FRAME_WIDTH_MM / 2),
    MIRROR_FRAME_PROFILE,
  );
}

function buildWall(builder: PartBuilder, wall: WallCladding): void {
  const extend = (area: Rectangle): Rectangle => extendIntoPlenum(area, wall.outline);
  addShell(builder, insetRectangle(extend(wall.outline), -REVEAL_DEPTH_MM));
  addPanel(
    builder.getWriter('trimSheet'),
    insetRectangle(wall.skirting, JOINT_WIDTH_MM / 2),
    SKIRTING_PROFILE,
  );
  wall.panels.forEach((panel, index) => {
    const writer = builder.getWriter(`${wall.side}Wall`, {
      textureOrigin: { x: getCenter(panel).x, y: 0 },
      textureSeed: computeTextureSeed(FIRST_SEED_INDEX[wall.side] + index),
    });
    PANEL_WRITERS[wall.panelProfile](writer, insetRectangle(extend(panel), JOINT_WIDTH_MM / 2));
  });
  for (const inlay of wall.inlays) {
    addPanel(builder.getWriter('trim'), extend(inlay), INLAY_PROFILE);
  }
  if (wall.mirror) {
    addMirror(builder, extend(wall.mirror));
  }
}

export function createWallPart(side: WallSide, wall: WallLayout, placement: Matrix4): Part {
  const { outline, skirting, panels, panelProfile, inlays, mirror } = wall;
  const shape = defineShape(buildWall, { side, outline, skirting, panels, panelProfile, inlays, mirror });
  return { name: `${side}Wall`, group: side, placement, shape };
}
