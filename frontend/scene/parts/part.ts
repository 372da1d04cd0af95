import type { Matrix4 } from 'three';

import type { PartBuilder } from '../geometry/partBuilder';

/** Parts of one group are shown and hidden together. A wall's fittings stand off it, and show in its mirror. */
export const PART_GROUPS = [
  'left',
  'rear',
  'right',
  'leftFittings',
  'rearFittings',
  'rightFittings',
  'front',
  'ceiling',
  'floor',
  'landing',
  'backdrop',
  'figure',
] as const;

export type PartGroup = (typeof PART_GROUPS)[number];

/** Returns one bit for each of `groups`, by its index in PART_GROUPS. */
export function computeGroupMask(groups: readonly PartGroup[]): number {
  return groups.reduce((mask, group) => mask | (1 << PART_GROUPS.indexOf(group)), 0);
}

export interface PartShape {
  /** The geometry is rebuilt only when this changes. */
  cacheKey: string;
  build: (builder: PartBuilder) => void;
}

export interface Part {
  name: string;
  group: PartGroup;
  /** From the shape's millimetres to world coordinates. */
  placement: Matrix4;
  shape: PartShape;
}

/** `build` must depend on nothing but `input`, which must be JSON-serializable. */
export function defineShape<Input>(
  build: (builder: PartBuilder, input: Input) => void,
  input: Input,
): PartShape {
  return { cacheKey: JSON.stringify(input), build: (builder) => build(builder, input) };
}
