import type { Matrix4 } from 'three';

import { createCenteredRectangle, getCenter, getWidth, type Rectangle } from '@/domain/cabinLayout/shapes';
import { BUMPER_RAIL } from '@/domain/cabinLayout/walls';
import type { WallSide } from '@/types/design';

import { defineShape, type Part } from './part';
import type { PartBuilder } from '../geometry/partBuilder';
import { createSlabProfile } from '../geometry/profiles';
import { addPanel } from '../geometry/shapes';

const INSERT = { heightMm: 38, endMarginMm: 22, thicknessMm: 4 };
const RAIL_DEPTH_MM = BUMPER_RAIL.depthMm - INSERT.thicknessMm;
const RAIL_PROFILE = createSlabProfile(RAIL_DEPTH_MM, RAIL_DEPTH_MM, 9);
const INSERT_PROFILE = createSlabProfile(BUMPER_RAIL.depthMm, INSERT.thicknessMm, 2);

function buildBumperRails(builder: PartBuilder, rails: Rectangle[]): void {
  for (const rail of rails) {
    const insert = createCenteredRectangle(
      getCenter(rail),
      getWidth(rail) - 2 * INSERT.endMarginMm,
      INSERT.heightMm,
    );
    addPanel(builder.getWriter('trim'), rail, RAIL_PROFILE);
    addPanel(builder.getWriter('bumperInsert'), insert, INSERT_PROFILE);
  }
}

export function createBumperRailPart(side: WallSide, rails: Rectangle[], placement: Matrix4): Part {
  return {
    name: `${side}BumperRails`,
    group: `${side}Fittings`,
    placement,
    shape: defineShape(buildBumperRails, rails),
  };
}
