import type { Matrix4, Vector3Tuple } from 'three';

import { createRectangle, type Rectangle } from '@/domain/cabinLayout/shapes';

import { defineShape, type Part } from './part';
import { SHELL_THICKNESS_MM } from './shell';
import type { PartBuilder } from '../geometry/partBuilder';
import { createHaloProfile } from '../geometry/profiles';
import { addFrame, addPlane } from '../geometry/shapes';

const CLIP_SPACE_OUTLINE = createRectangle(-1, -1, 1, 1);
const SHADOW_WIDTH_MM = 520;
const SHADOW_TINT: Vector3Tuple = [0.8, 0.8, 0.8];

function buildBackdrop(builder: PartBuilder, floorOutline: Rectangle): void {
  addPlane(builder.getWriter('backdrop'), CLIP_SPACE_OUTLINE, 0);
  addFrame(
    builder.getWriter('shadow', { tint: SHADOW_TINT }),
    floorOutline,
    createHaloProfile(SHADOW_WIDTH_MM, -SHELL_THICKNESS_MM),
  );
}

export function createBackdropPart(floorOutline: Rectangle, placement: Matrix4): Part {
  return { name: 'backdrop', group: 'backdrop', placement, shape: defineShape(buildBackdrop, floorOutline) };
}
