import fc from 'fast-check';
import { Vector3 } from 'three';

import { listPointsOutsideView, viewArbitrary } from '@/__tests__/support/cameraArbitraries';
import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { computeEyePosition } from '@/scene/camera/applyPose';
import { computePresetPose, computeSnapshotPose } from '@/scene/camera/presets';
import { computeLandingBounds } from '@/scene/roomBounds';
import { computeCabinExtent } from '@/scene/units';
import type { CabinSize, CameraPreset } from '@/types/design';

/** Combines the given fractions of the cabin's half width, height and half depth. */
function listCabinPoints(size: CabinSize, xFractions: number[], yFractions: number[], zFractions: number[]) {
  const { halfWidth, height, halfDepth } = computeCabinExtent(size);
  return xFractions.flatMap((x) =>
    yFractions.flatMap((y) => zFractions.map((z) => new Vector3(x * halfWidth, y * height, z * halfDepth))),
  );
}

function assertPresetShows(
  preset: CameraPreset,
  listPoints: (size: CabinSize) => Vector3[],
  views = viewArbitrary,
) {
  const property = fc.property(views, (view) => {
    const pose = computePresetPose(preset, view.size, view.aspect);

    expect(listPointsOutsideView(listPoints(view.size), pose, view)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
}

test('Entrance shows the whole door', () => {
  assertPresetShows('entrance', (size) =>
    [-size.doorWidthMm / 2000, size.doorWidthMm / 2000].flatMap((x) =>
      [0, size.doorHeightMm / 1000].map((y) => new Vector3(x, y, computeLandingBounds(size).min.z)),
    ),
  );
});

test('Corner shows all of the rear wall and the left wall', () => {
  assertPresetShows('corner', (size) => [
    ...listCabinPoints(size, [-1, 1], [0, 1], [-1]),
    ...listCabinPoints(size, [-1], [0, 1], [1]),
  ]);
});

test('Corner shows the whole cabin in a portrait view', () => {
  const portraitViews = viewArbitrary.filter(({ aspect }) => aspect < 1);

  assertPresetShows('corner', (size) => listCabinPoints(size, [-1, 1], [0, 1], [-1, 1]), portraitViews);
});

test('a Corner snapshot shows the whole cabin at every aspect', () => {
  const property = fc.property(viewArbitrary, (view) => {
    const pose = computeSnapshotPose('corner', buildDesign({ size: view.size }), view.aspect);

    expect(listPointsOutsideView(listCabinPoints(view.size, [-1, 1], [0, 1], [-1, 1]), pose, view)).toEqual(
      [],
    );
  });

  fc.assert(property, { seed: 1 });
});

test('Inside shows the whole rear wall', () => {
  assertPresetShows('inside', (size) => listCabinPoints(size, [-1, 1], [0, 1], [-1]));
});

test('Ceiling-up shows the whole ceiling', () => {
  assertPresetShows('ceilingUp', (size) => listCabinPoints(size, [-1, 1], [1], [-1, 1]));
});

test('Floor shows the whole floor', () => {
  assertPresetShows('floor', (size) => listCabinPoints(size, [-1, 1], [0], [-1, 1]));
});

test('Corner looks from the left when the control panel is on the right', () => {
  const pose = computePresetPose('corner', buildCabinSize(1100), 1, {
    controlPanelWall: 'right',
    doorPosition: 'center',
  });

  expect(computeEyePosition(pose).x).toBeLessThan(-0.55);
});

test('the Entrance view is centred on an off-centre door', () => {
  const size = { ...buildCabinSize(2000), doorWidthMm: 900 };

  const pose = computePresetPose('entrance', size, 1, { controlPanelWall: 'left', doorPosition: 'left' });

  expect(pose.focusXMeters).toBeCloseTo(-0.5);
});
