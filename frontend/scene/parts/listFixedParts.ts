import type { Matrix4 } from 'three';

import { type CabinLayout, WALL_SIDES, type WallLayout, type WallSide } from '@/domain/cabinLayout/types';
import type { CabinDesign } from '@/types/design';

import { createBackdropPart } from './backdrop';
import { createCeilingPart } from './ceiling';
import { createControlPanelPart } from './controlPanel';
import { createFloorPart } from './floor';
import { listFrontWallParts } from './frontWall';
import { createHandrailPart } from './handrail';
import { listLandingParts } from './landing';
import type { Part } from './part';
import type { RoomPlacements } from './placements';
import { createWallPart } from './walls';

function listWallParts(
  { handrailStyle }: CabinDesign,
  side: WallSide,
  wall: WallLayout,
  placement: Matrix4,
): Part[] {
  const parts = [createWallPart(side, wall, placement)];
  if (wall.handrail && handrailStyle !== 'none') {
    parts.push(createHandrailPart(side, { outline: wall.handrail, section: handrailStyle }, placement));
  }
  if (wall.controlPanel) {
    parts.push(createControlPanelPart(side, wall.controlPanel, placement));
  }
  return parts;
}

/** Every part except the door leaves. */
export function listFixedParts(design: CabinDesign, layout: CabinLayout, placements: RoomPlacements): Part[] {
  return [
    ...WALL_SIDES.flatMap((side) => listWallParts(design, side, layout.walls[side], placements[side])),
    ...listFrontWallParts(layout.front, placements),
    createCeilingPart(layout.ceiling, placements.ceiling),
    createFloorPart(layout.floor, placements.floor),
    createBackdropPart(layout.floor.outline, placements.floor),
    ...listLandingParts(design.size),
  ];
}
