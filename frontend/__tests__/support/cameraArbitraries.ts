import fc from 'fast-check';
import { PerspectiveCamera, type Vector3 } from 'three';

import { applyPose } from '@/scene/camera/applyPose';
import { orbitPose, zoomPose } from '@/scene/camera/motion';
import type { CameraPose } from '@/types/camera';
import type { CabinSize, CameraPreset } from '@/types/design';

import { cabinSizeArbitrary } from './designArbitraries';

interface View {
  size: CabinSize;
  aspect: number;
}

/** The presets whose eye is outside the cabin. */
export const orbitPresetArbitrary = fc.constantFrom<CameraPreset>(
  'entrance',
  'corner',
  'inside',
  'ceilingUp',
  'floor',
);

export const presetArbitrary = fc.oneof(orbitPresetArbitrary, fc.constant<CameraPreset>('standing'));

export const gesturesArbitrary = fc.array(
  fc.record({
    deltaX: fc.integer({ min: -2000, max: 2000 }),
    deltaY: fc.integer({ min: -2000, max: 2000 }),
    scale: fc.double({ min: 0.01, max: 100, noNaN: true }),
  }),
  { maxLength: 4 },
);

export const fractionArbitrary = fc.integer({ min: 0, max: 10 }).map((tenths) => tenths / 10);

export function applyGestures(pose: CameraPose, gestures: Record<'deltaX' | 'deltaY' | 'scale', number>[]) {
  return gestures.reduce(
    (movedPose, { deltaX, deltaY, scale }) => zoomPose(orbitPose(movedPose, deltaX, deltaY), scale),
    pose,
  );
}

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
