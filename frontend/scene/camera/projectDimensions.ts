import { Vector3 } from 'three';

import type { Point } from '@/domain/cabinLayout/shapes';

import { computeCabinExtent } from '../units';
import { createCamera, projectToView } from './applyPose';
import { type CameraView, computeViewPose } from './viewPose';

const LINE_OFFSET_METERS = 0.24;

/** The ends are in the unit of the view's size, from its top left corner. */
interface DimensionLine {
  lengthMm: number;
  start: Point;
  end: Point;
}

/** Returns lines for the width, the depth and the height, beside the open sides of a Corner view. */
export function projectDimensions(view: CameraView): DimensionLine[] {
  const { size } = view.design;
  const pose = computeViewPose(view);
  const camera = createCamera(pose, size, view.size);
  const projectPoint = (x: number, y: number, z: number): Point =>
    projectToView(new Vector3(x, y, z), camera, view.size);

  const { halfWidth, halfDepth, height } = computeCabinExtent(size);
  const frontZ = halfDepth + LINE_OFFSET_METERS;
  const sideX = Math.sign(pose.yawRadians) * (halfWidth + LINE_OFFSET_METERS);
  const rearCorner = projectPoint(sideX, 0, -halfDepth);
  return [
    {
      lengthMm: size.cabinWidthMm,
      start: projectPoint(-halfWidth, 0, frontZ),
      end: projectPoint(halfWidth, 0, frontZ),
    },
    { lengthMm: size.cabinDepthMm, start: projectPoint(sideX, 0, halfDepth), end: rearCorner },
    { lengthMm: size.cabinHeightMm, start: rearCorner, end: projectPoint(sideX, height, -halfDepth) },
  ];
}
