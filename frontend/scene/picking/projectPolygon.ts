import compact from 'lodash/compact';
import { Line3, Plane, Vector3, type PerspectiveCamera } from 'three';

import type { Point } from '@/domain/cabinLayout/shapes';
import type { Size } from '@/types/size';

import { projectToView } from '../camera/applyPose';

/** Cuts the polygon at the near plane first, because a corner behind the eye has no projection. */
export function projectPolygon(corners: Vector3[], camera: PerspectiveCamera, viewSize: Size): Point[] {
  const nearPlane = new Plane(new Vector3(0, 0, -1), -camera.near).applyMatrix4(camera.matrixWorld);
  return corners
    .flatMap((corner, index) => {
      const edge = new Line3(corner, corners[(index + 1) % corners.length]);
      return compact([
        nearPlane.distanceToPoint(corner) > 0 && corner,
        nearPlane.intersectLine(edge, new Vector3()),
      ]);
    })
    .map((corner) => projectToView(corner, camera, viewSize));
}
