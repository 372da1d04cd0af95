import fc from 'fast-check';
import { Vector3 } from 'three';

import { applyGestures, gesturesArbitrary } from '@/__tests__/support/cameraArbitraries';
import { designArbitrary } from '@/__tests__/support/designArbitraries';
import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { createCamera, projectToView } from '@/scene/camera/applyPose';
import { computeViewPose } from '@/scene/camera/viewPose';
import { pickPart } from '@/scene/picking/pickPart';

const VIEW_SIZE = { width: 390, height: 844 };
const CABIN_SIZE = { ...buildCabinSize(1600, 1400), cabinHeightMm: 2400 };

/** Taps the screen where it shows `position`, which is in metres from the middle of the floor. */
function tapPosition(preset, position, { isDoorOpen = false, ...designValues } = {}) {
  const design = buildDesign({ size: CABIN_SIZE, ...designValues });
  const pose = computeViewPose({ design, preset, size: VIEW_SIZE });
  const point = projectToView(
    new Vector3(...position),
    createCamera(pose, design.size, VIEW_SIZE),
    VIEW_SIZE,
  );
  return pickPart({ design, pose, isDoorOpen, viewSize: VIEW_SIZE, point });
}

function isInConvexPolygon({ x, y }, polygon) {
  const sides = polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    return (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  });
  return sides.every((side) => side >= 0) || sides.every((side) => side <= 0);
}

test.each([
  ['inside', 'leftWall', [-0.8, 2, -0.4]],
  ['inside', 'rightWall', [0.8, 1.5, 0]],
  ['inside', 'rearWall', [0, 0.5, -0.7]],
  ['inside', 'mirror', [0, 1.6, -0.7]],
  ['inside', 'handrail', [0, 0.9, -0.638]],
  ['inside', 'controlPanel', [-0.8, 1.1, 0.1]],
  ['inside', 'trim', [0, 0.04, -0.7]],
  ['corner', 'floor', [0, 0, 0]],
  ['ceilingUp', 'ceiling', [0, 2.4, 0]],
  ['standing', 'door', [0, 1.2, 0.7]],
  ['standing', 'trim', [0, 2.3, 0.7]],
  ['entrance', 'door', [0, 0.5, -0.7]],
])('in the %s view, a tap finds the %s', (preset, expectedPart, position) => {
  expect(tapPosition(preset, position)?.part).toBe(expectedPart);
});

test('a tap passes through a wall that the cut-away hides', () => {
  expect(tapPosition('corner', [0.7, 2, -0.7])?.part).toBe('rearWall');
});

test('a tap from the landing passes through open doors', () => {
  expect(tapPosition('entrance', [0, 0.5, -0.7], { isDoorOpen: true })?.part).toBe('rearWall');
});

test('a second entrance is the doors, not a wall', () => {
  expect(tapPosition('inside', [0, 0.5, -0.7], { secondEntranceWall: 'rear' })?.part).toBe('door');
});

test('a fitting reports the wall that it is on', () => {
  expect(tapPosition('corner', [0, 1.6, -0.7])).toMatchObject({ part: 'mirror', side: 'rear' });
});

test.each([
  ['backdrop', 'corner', [0, 3.2, 0]],
  ['landing wall', 'entrance', [0.7, 1.2, 0.9]],
])('a tap on the %s finds nothing', (_name, preset, position) => {
  expect(tapPosition(preset, position)).toBeNull();
});

test('from inside any cabin, every tap finds a part whose outline contains it', () => {
  const pointArbitrary = fc.record({ x: fc.nat(VIEW_SIZE.width), y: fc.nat(VIEW_SIZE.height) });

  const property = fc.property(
    designArbitrary,
    gesturesArbitrary,
    pointArbitrary,
    (design, gestures, point) => {
      const pose = applyGestures(computeViewPose({ design, preset: 'standing', size: VIEW_SIZE }), gestures);

      const { outline } = pickPart({ design, pose, isDoorOpen: false, viewSize: VIEW_SIZE, point });

      expect(outline.length).toBeGreaterThan(2);
      expect(isInConvexPolygon(point, outline)).toBe(true);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 200 });
});
