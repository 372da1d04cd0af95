import type { Box3, Vector3 } from 'three';

import type { GroupVisibility } from '../sceneGraph';

/** Shows or hides each room as a whole. */
export function computeRoomVisibility(hasCabin: boolean, hasLanding: boolean): GroupVisibility {
  return {
    left: hasCabin,
    rear: hasCabin,
    right: hasCabin,
    leftFittings: hasCabin,
    rearFittings: hasCabin,
    rightFittings: hasCabin,
    ceiling: hasCabin,
    floor: hasCabin,
    // The sill and the door pockets show from both rooms.
    front: true,
    landing: hasLanding,
    backdrop: false,
  };
}

/** Hides each wall, and the ceiling, once `eye` is behind it. */
export function computeCutawayVisibility(
  eye: Vector3,
  { min, max }: Box3,
  hasLanding: boolean,
): GroupVisibility {
  return {
    left: eye.x > min.x,
    right: eye.x < max.x,
    rear: eye.z > min.z,
    leftFittings: eye.x > min.x,
    rightFittings: eye.x < max.x,
    rearFittings: eye.z > min.z,
    front: eye.z < max.z,
    ceiling: eye.y < max.y,
    floor: true,
    landing: hasLanding,
    backdrop: true,
  };
}
