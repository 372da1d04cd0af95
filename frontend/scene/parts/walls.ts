import compact from 'lodash/compact';
import type { Matrix4 } from 'three';

import { getCenter, hasOverlap, insetRectangle, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { WallLayout } from '@/domain/cabinLayout/types';
import type { WallSide } from '@/types/design';

import { defineShape, type Part, type PartShape } from './part';
import { addShell, extendIntoPlenum, getShellWriter, REVEAL_DEPTH_MM, SHELL_THICKNESS_MM } from './shell';
import { JOINT_WIDTH_MM, PANEL_WRITERS, SHEET_BOW_RADIANS } from './wallPanels';
import { computeTextureSeed, type PartBuilder } from '../geometry/partBuilder';
import { createBeadProfile, createSlabProfile, type Profile } from '../geometry/profiles';
import { addFrame, addPanel, addPlane } from '../geometry/shapes';

const TRIM_DEPTH_MM = 4;
const SKIRTING_PROFILE = createSlabProfile(TRIM_DEPTH_MM, 8, 2);
const INLAY_PROFILE = createSlabProfile(TRIM_DEPTH_MM, 6, 2);
const GLAZING_FRAME_PROFILE = createSlabProfile(TRIM_DEPTH_MM, TRIM_DEPTH_MM + SHELL_THICKNESS_MM, 2);
const PANE_DEPTH_MM = -6;
const GASKET_PROFILE: Profile = [
  { insetMm: 0, depthMm: 0 },
  { insetMm: 6, depthMm: PANE_DEPTH_MM + 2 },
];
const MIRROR_FRAME_WIDTH_MM = 14;
const MIRROR_FRAME_PROFILE = createBeadProfile(MIRROR_FRAME_WIDTH_MM, 0, 7);
/** Gives each wall its own range of texture seeds. */
const FIRST_SEED_INDEX: Record<WallSide, number> = { rear: 0, left: 20, right: 60 };

type WallInput<Field extends keyof WallLayout> = Pick<WallLayout, 'outline' | Field> & { side: WallSide };

function buildWallShell(builder: PartBuilder, outline: Rectangle): void {
  addShell(builder, insetRectangle(extendIntoPlenum(outline, outline), -REVEAL_DEPTH_MM));
}

function buildPaneledWall(
  builder: PartBuilder,
  wall: WallInput<'skirting' | 'panels' | 'panelProfile' | 'inlays'> & { flatPanelIndex: number },
): void {
  const extend = (area: Rectangle): Rectangle => extendIntoPlenum(area, wall.outline);
  const textureOrigin = { x: getCenter(wall.outline).x, y: 0 };
  if (wall.skirting) {
    addPanel(
      builder.getWriter('trimSheet'),
      insetRectangle(wall.skirting, JOINT_WIDTH_MM / 2),
      SKIRTING_PROFILE,
    );
  }
  wall.panels.forEach((panel, index) => {
    const textureSeed = computeTextureSeed(FIRST_SEED_INDEX[wall.side] + index);
    const writer = builder.getWriter(`${wall.side}Wall`, { textureOrigin, textureSeed });
    const profile = index === wall.flatPanelIndex ? 'flat' : wall.panelProfile;
    PANEL_WRITERS[profile](writer, insetRectangle(extend(panel), JOINT_WIDTH_MM / 2));
  });
  for (const inlay of wall.inlays) {
    addPanel(builder.getWriter('trim'), extend(inlay), INLAY_PROFILE);
  }
}

/** One plain sheet without joints, which continues behind a mirror or a flush control panel. */
function buildExistingWall(builder: PartBuilder, { side, outline }: WallInput<never>): void {
  const sheet = insetRectangle(extendIntoPlenum(outline, outline), -REVEAL_DEPTH_MM / 2);
  addPanel(builder.getWriter(`${side}Wall`), sheet, [{ insetMm: 0, depthMm: -REVEAL_DEPTH_MM / 2 }]);
}

function buildGlazedWall(builder: PartBuilder, wall: WallInput<'frame' | 'trimPanels' | 'panes'>): void {
  [...wall.frame, ...wall.trimPanels].forEach((member, index) => {
    const writer = builder.getWriter('trimSheet', { textureSeed: computeTextureSeed(index) });
    addPanel(writer, extendIntoPlenum(member, wall.outline), GLAZING_FRAME_PROFILE, SHEET_BOW_RADIANS);
  });
  for (const pane of wall.panes) {
    addFrame(getShellWriter(builder), pane, GASKET_PROFILE);
    addPlane(builder.getWriter(`${wall.side}Glass`), pane, PANE_DEPTH_MM);
  }
}

function buildMirror(builder: PartBuilder, outline: Rectangle): void {
  addPlane(builder.getWriter('mirror'), outline, 0);
  addFrame(
    builder.getWriter('trim'),
    insetRectangle(outline, -MIRROR_FRAME_WIDTH_MM / 2),
    MIRROR_FRAME_PROFILE,
  );
}

/** Returns the index of the panel whose moulding the control panel would cover, or -1. */
function findFlatPanelIndex({ panels, panelProfile, controlPanel }: WallLayout): number {
  return controlPanel && panelProfile === 'raised'
    ? panels.findIndex((panel) => hasOverlap(panel, controlPanel.outline))
    : -1;
}

function defineCladdingShape(side: WallSide, wall: WallLayout): PartShape {
  const { outline, skirting, panels, panelProfile, inlays, frame, trimPanels, panes } = wall;
  if (wall.kind === 'glazed') {
    return defineShape(buildGlazedWall, { side, outline, frame, trimPanels, panes });
  }
  if (wall.status === 'existing') {
    return defineShape(buildExistingWall, { side, outline });
  }
  const flatPanelIndex = findFlatPanelIndex(wall);
  return defineShape(buildPaneledWall, {
    side,
    outline,
    skirting,
    panels,
    panelProfile,
    inlays,
    flatPanelIndex,
  });
}

/** The cladding and mirror of a wall that is not an entrance. */
export function listCladdingParts(side: WallSide, wall: WallLayout, placement: Matrix4): Part[] {
  const mirrorShape = wall.mirror && defineShape(buildMirror, extendIntoPlenum(wall.mirror, wall.outline));
  return compact([
    { name: `${side}Wall`, group: side, placement, shape: defineCladdingShape(side, wall) },
    wall.kind !== 'glazed' && {
      name: `${side}Shell`,
      group: side,
      placement,
      shape: defineShape(buildWallShell, wall.outline),
    },
    mirrorShape && { name: 'mirror', group: side, placement, shape: mirrorShape },
  ]);
}
