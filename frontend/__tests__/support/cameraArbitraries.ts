import fc from 'fast-check';
import { PerspectiveCamera, type Vector3 } from 'three';

import { applyPose } from '@/scene/camera/applyPose';
import type { CameraPose } from '@/scene/camera/types';
import type { CabinSize, CameraPreset } from '@/types/design';

import { cabinSizeArbitrary } from './designArbitraries';

interface View {
  size: CabinSize;
  aspect: number;
}

export const presetArbitrary = fc.constantFrom<CameraPreset>(
  'entrance',
  'corner',
  'inside',
  'ceilingUp',
  'floor',
);

export const viewArbitrary: fc.Arbitrary<View> = fc.record({
  size: cabinSizeArbitrary,
  aspect: fc.constantFrom(390 / 844, 3 / 4, 390 / 380, 358 / 284, 320 / 200, 5 / 2),
});

/** Returns the world points that the view does not show. */
export function listPointsOutsideView(
  points: Vector3[],
  pose: CameraPose,
  { size, aspect }: View,
): Vector3[] {
  const camera = new PerspectiveCamera();
  applyPose(camera, pose, size, aspect);
  return points.filter((point) => Math.max(...point.clone().project(camera).toArray().map(Math.abs)) > 1);
}
