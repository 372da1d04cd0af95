import fc from 'fast-check';
import { Ray, Vector3 } from 'three';

import {
  applyGestures,
  fractionArbitrary,
  gesturesArbitrary,
  listPointsOutsideView,
  orbitPresetArbitrary,
  viewArbitrary,
} from '@/__tests__/support/cameraArbitraries';
import { buildCabinSize } from '@/__tests__/support/factories';
import { computeEyePosition } from '@/scene/camera/applyPose';
import { interpolatePose, orbitPose, zoomPose } from '@/scene/camera/motion';
import { computePresetPose } from '@/scene/camera/presets';
import { computeCabinBounds, computeLandingBounds } from '@/scene/roomBounds';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const CORNER_POSE = computePresetPose('corner', buildCabinSize(), 1);

/** A preset's pose after a sequence of drags and pinches. */
const movedViewArbitrary = fc
  .tuple(orbitPresetArbitrary, viewArbitrary, gesturesArbitrary)
  .map(([preset, view, gestures]) => ({
    ...view,
    preset,
    pose: applyGestures(computePresetPose(preset, view.size, view.aspect), gestures),
  }));

test('no gesture or transition brings an orbiting eye within 0.2 m of the cabin', () => {
  const property = fc.property(
    movedViewArbitrary,
    orbitPresetArbitrary,
    fractionArbitrary,
    (view, endPreset, fraction) => {
      const pose = interpolatePose(view.pose, computePresetPose(endPreset, view.size, view.aspect), fraction);

      expect(computeCabinBounds(view.size).distanceToPoint(computeEyePosition(pose))).toBeGreaterThan(0.2);
    },
  );

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 2000 });
});

test('no gesture turns the view away from the cabin', () => {
  const property = fc.property(movedViewArbitrary, ({ pose, ...view }) => {
    const eye = computeEyePosition(pose);
    const focus = new Vector3(0, pose.focusHeightMeters, pose.focusZMeters);
    const cabinWithDoor = computeCabinBounds(view.size).expandByPoint(
      new Vector3(0, 0, pose.focusZMeters + 0.01),
    );

    expect(listPointsOutsideView([focus], pose, view)).toEqual([]);
    expect(new Ray(eye).lookAt(focus).intersectsBox(cabinWithDoor)).toBe(true);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('no gesture moves the eye out of the landing in the Entrance view', () => {
  const entranceViews = movedViewArbitrary.filter(({ preset }) => preset === 'entrance');

  const property = fc.property(entranceViews, ({ pose, size }) => {
    expect(computeLandingBounds(size).expandByScalar(-0.5).containsPoint(computeEyePosition(pose))).toBe(
      true,
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('dragging to the right moves the eye to the left, so that the cabin follows the finger', () => {
  const pose = orbitPose(CORNER_POSE, 40, 0);

  expect(computeEyePosition(pose).x).toBeLessThan(computeEyePosition(CORNER_POSE).x);
});

test.each([
  { scale: 0.01, expectedZoom: 0.8 },
  { scale: 2, expectedZoom: 2 },
  { scale: 100, expectedZoom: 3 },
])('a pinch by $scale gives zoom $expectedZoom', ({ scale, expectedZoom }) => {
  expect(zoomPose(CORNER_POSE, scale).zoom).toBe(expectedZoom);
});

test('a transition after several full turns takes the shorter arc', () => {
  const start = { ...CORNER_POSE, yawRadians: 6 * Math.PI - 0.2 };
  const end = { ...CORNER_POSE, yawRadians: 0.4 };

  const pose = interpolatePose(start, end, 0.5);

  expect(pose.yawRadians).toBeCloseTo(6 * Math.PI + 0.1);
});
