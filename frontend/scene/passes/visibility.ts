import type { Box3, Vector3 } from 'three';

import type { CameraPose } from '@/types/camera';
import type { WallSide } from '@/types/design';

import { computeLandingOpacity } from '../camera/applyPose';
import type { PartGroup } from '../parts/part';
import type { RoomPlacements } from '../parts/placements';

export type RoomSide = keyof RoomPlacements;

export interface RoomVisibility {
  hasCabin: boolean;
  hasLanding: boolean;
  /** Below 1, the cut-away cabin shows through the landing. */
  landingOpacity: number;
  /** The front door is open, or has a window. */
  isDoorSeeThrough: boolean;
}

export const CABIN_GROUPS_BY_SIDE: Record<RoomSide, PartGroup[]> = {
  left: ['left', 'leftFittings'],
  rear: ['rear', 'rearFittings'],
  right: ['right', 'rightFittings'],
  front: ['front'],
  ceiling: ['ceiling'],
  floor: ['floor'],
};

const CABIN_GROUPS = Object.values(CABIN_GROUPS_BY_SIDE).flat();

export function computeRoomVisibility(
  pose: CameraPose,
  isEyeInCabin: boolean,
  isDoorSeeThrough: boolean,
): RoomVisibility {
  const landingOpacity = isEyeInCabin ? Number(isDoorSeeThrough) : computeLandingOpacity(pose);
  return {
    hasCabin: landingOpacity < 1 || isDoorSeeThrough,
    hasLanding: landingOpacity > 0,
    landingOpacity,
    isDoorSeeThrough,
  };
}

/** Shows or hides each room as a whole. The front wall's sill and door pockets show from both. */
export function listRoomGroups(hasCabin: boolean, hasLanding: boolean): PartGroup[] {
  const groups = hasCabin ? CABIN_GROUPS : CABIN_GROUPS_BY_SIDE.front;
  return hasLanding ? groups.concat('landing') : groups;
}

/** Hides each wall, and the ceiling, once `eye` is behind it. */
function listCutawayGroups(eye: Vector3, { min, max }: Box3, hasLanding: boolean): PartGroup[] {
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

/** Returns the groups of the main pass, without the figure. */
export function listViewGroups(
  { hasCabin, hasLanding, landingOpacity }: RoomVisibility,
  eye: Vector3,
  cabinBounds: Box3,
): PartGroup[] {
  return landingOpacity < 1
    ? listCutawayGroups(eye, cabinBounds, hasLanding)
    : listRoomGroups(hasCabin, hasLanding);
}

/** A mirror also shows the walls that the cut-away hides. */
export function listMirroredGroups(mirrorWall: WallSide, isDoorSeeThrough: boolean): PartGroup[] {
  return listRoomGroups(true, isDoorSeeThrough)
    .concat('figure')
    .filter((group) => group !== mirrorWall);
}
