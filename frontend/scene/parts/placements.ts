import { Matrix4, Vector3, type Box3, type Vector3Tuple } from 'three';

import type { WallName } from '@/domain/cabinLayout/types';

import { METERS_PER_MM } from '../units';

export type RoomPlacements = Record<WallName | 'floor' | 'ceiling', Matrix4>;

const RIGHT: Vector3Tuple = [1, 0, 0];
const LEFT: Vector3Tuple = [-1, 0, 0];
const UP: Vector3Tuple = [0, 1, 0];
const DOWN: Vector3Tuple = [0, -1, 0];
const FRONT: Vector3Tuple = [0, 0, 1];
const REAR: Vector3Tuple = [0, 0, -1];

function createPlacement(
  origin: Vector3Tuple,
  xAxis: Vector3Tuple,
  yAxis: Vector3Tuple,
  normal: Vector3Tuple,
): Matrix4 {
  return new Matrix4()
    .makeBasis(new Vector3(...xAxis), new Vector3(...yAxis), new Vector3(...normal))
    .scale(new Vector3().setScalar(METERS_PER_MM))
    .setPosition(...origin);
}

/** Maps the layout's elevation and plan coordinates onto the inner faces of a room; z points into it. */
export function computeRoomPlacements({ min, max }: Box3): RoomPlacements {
  return {
    left: createPlacement([min.x, 0, max.z], REAR, UP, RIGHT),
    rear: createPlacement([min.x, 0, min.z], RIGHT, UP, FRONT),
    right: createPlacement([max.x, 0, min.z], FRONT, UP, LEFT),
    front: createPlacement([max.x, 0, max.z], LEFT, UP, REAR),
    floor: createPlacement([min.x, 0, max.z], RIGHT, REAR, UP),
    ceiling: createPlacement([min.x, max.y, max.z], RIGHT, REAR, DOWN),
  };
}

export function translatePlacement(placement: Matrix4, xMm: number, yMm: number, zMm = 0): Matrix4 {
  return new Matrix4().makeTranslation(xMm, yMm, zMm).premultiply(placement);
}
