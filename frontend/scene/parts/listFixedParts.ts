import { WALL_NAMES, type WallName } from '@/domain/cabinLayout/types';
import type { WallSide } from '@/types/design';

import type { SceneState } from '../sceneState';
import { createBackdropPart } from './backdrop';
import { createBumperRailPart } from './bumperRails';
import { createCeilingPart } from './ceiling';
import { listControlPanelParts } from './controlPanel';
import { listEntranceParts } from './entrance';
import { createFloorPart } from './floor';
import { createHandrailPart } from './handrail';
import { listLandingParts } from './landing';
import type { Part } from './part';
import { extendIntoPlenum } from './shell';
import { getCurrentFloorLabel } from './signage';
import { listCladdingParts } from './walls';

function listFittingParts({ layout: { cabin, walls }, placements }: SceneState, side: WallSide): Part[] {
  const { outline, handrails, bumperRails, controlPanel } = walls[side];
  const parts: Part[] = [];
  if (handrails.length > 0 && cabin.handrailStyle !== 'none') {
    parts.push(createHandrailPart(side, { handrails, style: cabin.handrailStyle }, placements[side]));
  }
  if (bumperRails.length > 0) {
    parts.push(createBumperRailPart(side, bumperRails, placements[side]));
  }
  if (controlPanel) {
    const extendedPanel = { ...controlPanel, outline: extendIntoPlenum(controlPanel.outline, outline) };
    parts.push(...listControlPanelParts(side, extendedPanel, getCurrentFloorLabel(cabin), placements[side]));
  }
  return parts;
}

function listWallParts(state: SceneState, name: WallName): Part[] {
  const wall = state.layout.walls[name];
  const placement = state.placements[name];
  return name === 'front' || wall.entrance
    ? listEntranceParts(name, wall, placement)
    : [...listCladdingParts(name, wall, placement), ...listFittingParts(state, name)];
}

/** Every part except the door leaves. */
export function listFixedParts(state: SceneState): Part[] {
  const { layout, placements, bounds } = state;
  return [
    ...WALL_NAMES.flatMap((name) => listWallParts(state, name)),
    createCeilingPart(layout.ceiling, placements.ceiling),
    createFloorPart(layout.floor, placements.floor),
    createBackdropPart(layout.floor.outline, placements.floor),
    ...listLandingParts(layout.cabin, bounds.landing),
  ];
}
