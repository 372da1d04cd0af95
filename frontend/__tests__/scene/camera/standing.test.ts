import fc from 'fast-check';
import { Vector3 } from 'three';

import {
  applyGestures,
  fractionArbitrary,
  gesturesArbitrary,
  listPointsOutsideView,
  presetArbitrary,
  viewArbitrary,
} from '@/__tests__/support/cameraArbitraries';
import { buildCabinSize } from '@/__tests__/support/factories';
import { computeEyePosition, createCamera } from '@/scene/camera/applyPose';
import { interpolatePose, orbitPose } from '@/scene/camera/motion';
import { computePresetPose } from '@/scene/camera/presets';
import { computeCabinBounds } from '@/scene/roomBounds';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const MIN_CLEARANCE_METERS = 0.2;
const LAYER_SPACING_METERS = 0.002;

const standingViewArbitrary = fc.tuple(viewArbitrary, gesturesArbitrary).map(([view, gestures]) => ({
  ...view,
  pose: applyGestures(computePresetPose('standing', view.size, view.aspect), gestures),
}));

function isEyeInside(pose, size) {
  return computeCabinBounds(size)
    .expandByScalar(-MIN_CLEARANCE_METERS)
    .containsPoint(computeEyePosition(pose));
}

function isEyeOutside(pose, size) {
  return computeCabinBounds(size).distanceToPoint(computeEyePosition(pose)) > MIN_CLEARANCE_METERS;
}

test('no gesture brings the eye within 0.2 m of a wall, the ceiling or the floor', () => {
  const property = fc.property(standingViewArbitrary, ({ pose, size }) => {
    expect(isEyeInside(pose, size)).toBe(true);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('no transition to or from another preset takes the eye through a wall', () => {
  const property = fc.property(
    standingViewArbitrary,
    presetArbitrary,
    fractionArbitrary,
    ({ pose, size, aspect }, preset, fraction) => {
      const presetPose = computePresetPose(preset, size, aspect);

      const poses = [
        interpolatePose(pose, presetPose, fraction),
        interpolatePose(presetPose, pose, fraction),
      ];

      expect(poses.filter((step) => !isEyeInside(step, size) && !isEyeOutside(step, size))).toEqual([]);
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('16 depth bits separate layers 2 mm apart in the farthest corner', () => {
  const property = fc.property(standingViewArbitrary, ({ pose, size, aspect }) => {
    const camera = createCamera(pose, size, { width: aspect, height: 1 });
    const maxDepth = -computeCabinBounds(size).applyMatrix4(camera.matrixWorldInverse).min.z;

    expect(maxDepth ** 2 / (camera.near * 2 ** 16)).toBeLessThan(LAYER_SPACING_METERS);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  { widthMm: 1100, depthMm: 1400, doorPosition: 'center', doorXMeters: 0 },
  { widthMm: 900, depthMm: 3100, doorPosition: 'center', doorXMeters: 0 },
  { widthMm: 1700, depthMm: 1400, doorPosition: 'right', doorXMeters: 0.4 },
])('the first view of a $widthMm × $depthMm cabin shows its $doorPosition door', (cabin) => {
  const view = { size: buildCabinSize(cabin.widthMm, cabin.depthMm), aspect: 390 / 844 };

  const pose = computePresetPose('standing', view.size, view.aspect, { ...cabin, controlPanelWall: 'left' });

  expect(
    listPointsOutsideView([new Vector3(cabin.doorXMeters, 1.2, cabin.depthMm / 2000)], pose, view),
  ).toEqual([]);
});

test.each([
  { name: 'ceiling', deltaY: 2000, heightFraction: 1 },
  { name: 'floor', deltaY: -2000, heightFraction: 0 },
])('a drag reaches the middle of the $name', ({ deltaY, heightFraction }) => {
  const view = { size: buildCabinSize(), aspect: 390 / 844 };
  const center = new Vector3(0, heightFraction * computeCabinBounds(view.size).max.y, 0);

  const pose = orbitPose(computePresetPose('standing', view.size, view.aspect), 0, deltaY);

  expect(listPointsOutsideView([center], pose, view)).toEqual([]);
});

test('the cabin follows the finger', () => {
  const size = buildCabinSize(1100, 1400);
  const pose = computePresetPose('standing', size, 1);
  const projectDoor = (viewPose) =>
    new Vector3(0, 1.2, 0.7).project(createCamera(viewPose, size, { width: 1, height: 1 }));

  const draggedPose = orbitPose(pose, 20, 20);

  expect(projectDoor(draggedPose).x).toBeGreaterThan(projectDoor(pose).x);
  expect(projectDoor(draggedPose).y).toBeLessThan(projectDoor(pose).y);
});
