import { orbitPose } from '@/scene/camera/motion';
import { computePresetPose } from '@/scene/camera/presets';
import { createViewMotion } from '@/scene/runtime/viewMotion';

import { buildDesign } from '../../support/factories';

const STATE = {
  design: buildDesign(),
  preset: 'corner',
  isDoorOpen: false,
  resetKey: 0,
  size: { width: 400, height: 400 },
  isMotionReduced: false,
};
const CORNER_POSE = computePresetPose('corner', STATE.design.size, 1);
const ENTRANCE_POSE = computePresetPose('entrance', STATE.design.size, 1);
const LONGEST_ANIMATION_MS = 1_200;

function createMotion(overrides = {}) {
  return createViewMotion({ ...STATE, ...overrides }, () => {});
}

function sampleYawChange(motion, durationMs) {
  const startYaw = motion.getFrame().pose.yawRadians;
  jest.advanceTimersByTime(durationMs);
  return Math.abs(motion.getFrame().pose.yawRadians - startYaw);
}

beforeEach(() => jest.useFakeTimers());

test('a transition accelerates and ends at the preset', () => {
  const motion = createMotion();

  motion.setState({ ...STATE, preset: 'entrance' });

  expect(sampleYawChange(motion, 100)).toBeLessThan(sampleYawChange(motion, 100));
  jest.advanceTimersByTime(LONGEST_ANIMATION_MS);
  expect(motion.getFrame().pose).toEqual(ENTRANCE_POSE);
});

test('a drag during a transition does not leave the camera between two presets', () => {
  const motion = createMotion();
  motion.setState({ ...STATE, preset: 'entrance' });
  jest.advanceTimersByTime(300);

  motion.controls.orbit(10, 0);
  jest.advanceTimersByTime(LONGEST_ANIMATION_MS);

  expect(motion.getFrame().pose).toEqual(orbitPose(ENTRANCE_POSE, 10, 0));
});

test('inertia slows to a stop', () => {
  const motion = createMotion();

  motion.controls.startInertia(800, 0);

  expect(sampleYawChange(motion, 100)).toBeGreaterThan(sampleYawChange(motion, 100));
  jest.advanceTimersByTime(LONGEST_ANIMATION_MS);
  expect(motion.isAnimating()).toBe(false);
});

test('a touch stops inertia', () => {
  const motion = createMotion();
  motion.controls.startInertia(800, 0);

  motion.controls.stopInertia();

  expect(sampleYawChange(motion, 100)).toBe(0);
});

test("a new finish keeps the user's viewpoint", () => {
  const motion = createMotion();
  motion.controls.orbit(50, 0);

  motion.setState({ ...STATE, design: buildDesign({ floor: null }) });

  expect(motion.getFrame().pose).toEqual(orbitPose(CORNER_POSE, 50, 0));
});

test('the view turns to the faced wall', () => {
  const motion = createMotion();

  motion.setState({ ...STATE, facedWall: 'right' });
  jest.advanceTimersByTime(LONGEST_ANIMATION_MS);

  expect(motion.getFrame().pose.yawRadians).toBeCloseTo(-CORNER_POSE.yawRadians);
});

test('a new cabin size reframes at once', () => {
  const motion = createMotion();
  const size = { ...STATE.design.size, cabinDepthMm: 2700 };

  motion.setState({ ...STATE, design: buildDesign({ size }) });

  expect(motion.getFrame().pose).toEqual(computePresetPose('corner', size, 1));
});

test('a new resetKey returns to the preset', () => {
  const motion = createMotion();
  motion.controls.zoom(2);

  motion.setState({ ...STATE, resetKey: 1 });
  jest.advanceTimersByTime(LONGEST_ANIMATION_MS);

  expect(motion.getFrame().pose).toEqual(CORNER_POSE);
});

test('doors that are opening reverse from where they are', () => {
  const motion = createMotion();
  motion.setState({ ...STATE, isDoorOpen: true });
  jest.advanceTimersByTime(600);

  motion.setState(STATE);
  jest.advanceTimersByTime(300);

  expect(motion.getFrame().doorOpenFraction).toBeCloseTo(0.25);
});

test('with reduced motion the camera and doors move without animation', () => {
  const motion = createMotion();

  motion.setState({ ...STATE, isMotionReduced: true, preset: 'entrance', isDoorOpen: true });

  expect(motion.getFrame()).toMatchObject({ pose: ENTRANCE_POSE, doorOpenFraction: 1 });
});

test('with reduced motion a drag has no inertia', () => {
  const motion = createMotion({ isMotionReduced: true });

  motion.controls.startInertia(800, 0);

  expect(motion.isAnimating()).toBe(false);
});
