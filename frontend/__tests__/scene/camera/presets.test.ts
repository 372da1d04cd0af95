import fc from 'fast-check';
import { Vector3 } from 'three';

import { listPointsOutsideView, viewArbitrary } from '@/__tests__/support/cameraArbitraries';
import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { buildCabinSize } from '@/__tests__/support/factories';
import { listCorners } from '@/domain/cabinLayout/shapes';
import { computeEyePosition } from '@/scene/camera/applyPose';
import { computePresetPose } from '@/scene/camera/presets';
import { computeLandingBounds } from '@/scene/roomBounds';
import { createSceneState } from '@/scene/sceneState';
import { computeCabinExtent } from '@/scene/units';
import type { CabinSize, CameraPreset } from '@/types/design';

/** Combines the given fractions of the cabin's half width, height and half depth. */
function listCabinPoints(size: CabinSize, xFractions: number[], yFractions: number[], zFractions: number[]) {
  const { halfWidth, height, halfDepth } = computeCabinExtent(size);
  return xFractions.flatMap((x) =>
    yFractions.flatMap((y) => zFractions.map((z) => new Vector3(x * halfWidth, y * height, z * halfDepth))),
  );
}

function assertPresetShows(preset: CameraPreset, listPoints: (size: CabinSize) => Vector3[]) {
  const property = fc.property(viewArbitrary, (view) => {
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

test('Corner shows the whole cabin', () => {
  assertPresetShows('corner', (size) => listCabinPoints(size, [-1, 1], [0, 1], [-1, 1]));
});

test('Inside shows both side walls up to their front edges', () => {
  assertPresetShows('inside', (size) => listCabinPoints(size, [-1, 1], [0.5], [-1, 0.999]));
});

test('Inside shows the display and every button of the control panel', () => {
  const property = fc.property(designArbitrary, viewArbitrary, (design, { aspect }) => {
    const { layout, placements } = createSceneState(design);
    const wall = layout.cabin.controlPanelWall;
    const { display, buttons } = layout.walls[wall].controlPanel;
    const points = [...listCorners(display), ...buttons].map(({ x, y }) =>
      new Vector3(x, y).applyMatrix4(placements[wall]),
    );

    const pose = computePresetPose('inside', design.size, aspect, layout.cabin);

    expect(listPointsOutsideView(points, pose, { size: design.size, aspect })).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 400 });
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
