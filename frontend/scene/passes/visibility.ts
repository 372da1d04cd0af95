import type { Box3, Vector3 } from 'three';

import type { PartGroup } from '../parts/part';
import type { RoomPlacements } from '../parts/placements';

export type RoomSide = keyof RoomPlacements;

export const CABIN_GROUPS_BY_SIDE: Record<RoomSide, PartGroup[]> = {
  left: ['left', 'leftFittings'],
  rear: ['rear', 'rearFittings'],
  right: ['right', 'rightFittings'],
  front: ['front'],
  ceiling: ['ceiling'],
  floor: ['floor'],
};

const CABIN_GROUPS = Object.values(CABIN_GROUPS_BY_SIDE).flat();

/** Shows or hides each room as a whole. The front wall's sill and door pockets show from both. */
export function listRoomGroups(hasCabin: boolean, hasLanding: boolean): PartGroup[] {
  const groups = hasCabin ? CABIN_GROUPS : CABIN_GROUPS_BY_SIDE.front;
  return hasLanding ? groups.concat('landing') : groups;
}

/** Hides each wall, and the ceiling, once `eye` is behind it. */
export function listCutawayGroups(eye: Vector3, { min, max }: Box3, hasLanding: boolean): PartGroup[] {
  const { left, rear, right, front, ceiling, floor } = CABIN_GROUPS_BY_SIDE;
  return floor.concat(
    eye.x > min.x ? left : [],
    eye.x < max.x ? right : [],
    eye.z > min.z ? rear : [],
    eye.z < max.z ? front : [],
    eye.y < max.y ? ceiling : [],
    hasLanding ? 'landing' : [],
    'backdrop',
  );
}
