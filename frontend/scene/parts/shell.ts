import type { Vector3Tuple } from 'three';

import type { Rectangle } from '@/domain/cabinLayout/shapes';

import type { PartBuilder, ShapeWriter } from '../geometry/partBuilder';
import { createSlabProfile } from '../geometry/profiles';
import { addPanel } from '../geometry/shapes';

/** From a finished face to the outside of the cabin. */
export const SHELL_THICKNESS_MM = 26;
/** The walls continue this far above the suspended ceiling. */
export const PLENUM_HEIGHT_MM = 32;
export const REVEAL_DEPTH_MM = 5;

const SHELL_COLOR: Vector3Tuple = [0.008, 0.008, 0.009];

export function getShellWriter(builder: PartBuilder): ShapeWriter {
  return builder.getWriter('unlit', { tint: SHELL_COLOR });
}

/** The dark structure behind a finish, visible in the joints and at the cut edges. */
export function addShell(builder: PartBuilder, outline: Rectangle, finishDepthMm = 0): void {
  const profile = createSlabProfile(finishDepthMm - REVEAL_DEPTH_MM, SHELL_THICKNESS_MM - REVEAL_DEPTH_MM);
  addPanel(getShellWriter(builder), outline, profile);
}

/** Continues `area` into the plenum if it reaches the top of `wall`. */
export function extendIntoPlenum(area: Rectangle, wall: Rectangle): Rectangle {
  return area.top === wall.top ? { ...area, top: area.top + PLENUM_HEIGHT_MM } : area;
}
