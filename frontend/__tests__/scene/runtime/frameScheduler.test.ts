import { createFrameScheduler } from '@/scene/runtime/frameScheduler';

const FRAME_INTERVAL_MS = 16;

/** Returns a scheduler that has drawn a final frame, and a mock without calls. */
function createIdleScheduler() {
  const drawFrame = jest.fn();
  const scheduler = createFrameScheduler({ canDraw: () => true, isAnimating: () => false, drawFrame });
  scheduler.requestFrame();
  jest.runAllTimers();
  drawFrame.mockClear();
  return { scheduler, drawFrame };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, FRAME_INTERVAL_MS);
});

test('an idle view draws an immediate frame without waiting', () => {
  const { scheduler, drawFrame } = createIdleScheduler();

  scheduler.requestImmediateFrame();

  expect(drawFrame.mock.calls).toEqual([['draft']]);
});

test('further immediate requests share the next animation frame', () => {
  const { scheduler, drawFrame } = createIdleScheduler();

  scheduler.requestImmediateFrame();
  scheduler.requestImmediateFrame();
  scheduler.requestImmediateFrame();
  jest.runAllTimers();

  expect(drawFrame.mock.calls).toEqual([['draft'], ['draft'], ['final']]);
});
