import { Box3, Matrix4, Plane, Vector3 } from 'three';

import { extendIntoPlenum } from './parts/shell';
import type { SceneState } from './sceneState';
import { listWorldCorners } from './worldShapes';

/** The cabin's mirror in world coordinates. */
export interface Mirror {
  corners: Vector3[];
  bounds: Box3;
  /** Its normal points into the cabin. */
  plane: Plane;
  /** Reflects a point in `plane`. */
  reflection: Matrix4;
}

export function findMirror({ layout, placements }: SceneState): Mirror | null {
  const { mirror, outline } = layout.walls[layout.cabin.mirrorWall];
  if (!mirror) {
    return null;
  }
  const placement = placements[layout.cabin.mirrorWall];
  const corners = listWorldCorners(extendIntoPlenum(mirror, outline), placement);
  return {
    corners,
    bounds: new Box3().setFromPoints(corners),
    plane: new Plane(new Vector3(0, 0, 1)).applyMatrix4(placement),
    reflection: new Matrix4().makeScale(1, 1, -1).premultiply(placement).multiply(placement.clone().invert()),
  };
}
