import { PerspectiveCamera, Vector3 } from 'three';

import type { Point } from '@/domain/cabinLayout/shapes';

import { computeCabinExtent } from '../units';
import { applyPose } from './applyPose';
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
  const camera = new PerspectiveCamera();
  applyPose(camera, pose, size, view.size.width / view.size.height);

  function projectPoint(x: number, y: number, z: number): Point {
    const point = new Vector3(x, y, z).project(camera);
    return { x: ((1 + point.x) / 2) * view.size.width, y: ((1 - point.y) / 2) * view.size.height };
  }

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
