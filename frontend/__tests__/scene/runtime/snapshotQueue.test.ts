import { CONTEXT_TIMEOUT_MS } from '@/config/graphics';
import { createSnapshotQueue } from '@/scene/runtime/snapshotQueue';
import { delay } from '@/utils/promises';

import { buildDesign } from '../../support/factories';
import { createFakeGraphics, getSnapshotUri } from '../../support/fakeGraphics';
import { createFakeRenderer } from '../../support/fakeRenderer';

const VIEW = { preset: 'corner', width: 300, height: 200 };

function createQueue() {
  const graphics = createFakeGraphics();
  const queue = createSnapshotQueue({
    createContext: graphics.createOffscreenContext,
    createRenderer: createFakeRenderer,
    waitUntilActive: async () => {},
  });
  /** Resolves to the snapshots or to the error. */
  const requestSnapshots = (overrides = {}) =>
    queue
      .renderSnapshots({
        design: buildDesign(),
        views: [VIEW],
        loadSource: async () => ({ width: 8, height: 8 }),
        ...overrides,
      })
      .catch((error) => error);
  return { graphics, requestSnapshots };
}

async function runUntilSettled(promise) {
  await jest.runAllTimersAsync();
  return promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('each view gives a snapshot of its size', async () => {
  const { requestSnapshots } = createQueue();

  const snapshots = await runUntilSettled(
    requestSnapshots({ views: [VIEW, { preset: 'entrance', width: 100, height: 150 }] }),
  );

  expect(snapshots).toEqual([
    { uri: getSnapshotUri(1), width: 300, height: 200, hasAllTextures: true },
    { uri: getSnapshotUri(2), width: 100, height: 150, hasAllTextures: true },
  ]);
});

test('a failed texture marks the snapshot as incomplete', async () => {
  const { requestSnapshots } = createQueue();

  const [snapshot] = await runUntilSettled(
    requestSnapshots({ loadSource: () => Promise.reject(new Error('Offline.')) }),
  );

  expect(snapshot.hasAllTextures).toBe(false);
});

test('concurrent requests share one context, which is then destroyed', async () => {
  const { graphics, requestSnapshots } = createQueue();

  await runUntilSettled(Promise.all([requestSnapshots(), requestSnapshots(), requestSnapshots()]));

  expect(graphics.captureJpeg).toHaveBeenCalledTimes(3);
  expect(graphics.createOffscreenContext).toHaveBeenCalledTimes(1);
  expect(graphics.destroy).toHaveBeenCalledTimes(1);
});

test('a context that arrives after its timeout is destroyed', async () => {
  const { graphics, requestSnapshots } = createQueue();
  const context = await graphics.createOffscreenContext();
  graphics.createOffscreenContext.mockImplementation(() => delay(2 * CONTEXT_TIMEOUT_MS).then(() => context));

  await runUntilSettled(requestSnapshots());

  expect(graphics.destroy).toHaveBeenCalledTimes(1);
});

test('a capture that never returns times out and frees the context', async () => {
  const { graphics, requestSnapshots } = createQueue();
  graphics.captureJpeg.mockReturnValue(new Promise(() => {}));

  const error = await runUntilSettled(requestSnapshots());

  expect(error.message).toMatch('captureJpeg timed out');
  expect(graphics.destroy).toHaveBeenCalledTimes(1);
});

test('a context that never arrives fails its own request only', async () => {
  const { graphics, requestSnapshots } = createQueue();
  graphics.createOffscreenContext.mockReturnValueOnce(new Promise(() => {}));

  const [error, snapshots] = await runUntilSettled(Promise.all([requestSnapshots(), requestSnapshots()]));

  expect(error.message).toMatch('createContext timed out');
  expect(snapshots).toHaveLength(1);
});

test('debounced requests render nothing while more keep arriving', async () => {
  const { graphics, requestSnapshots } = createQueue();

  for (let rowIndex = 0; rowIndex < 10; rowIndex++) {
    requestSnapshots({ isDebounced: true });
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(graphics.createOffscreenContext).not.toHaveBeenCalled();
});

test('an aborted request is not rendered', async () => {
  const { graphics, requestSnapshots } = createQueue();
  const abortController = new AbortController();
  const request = requestSnapshots({ signal: abortController.signal });

  abortController.abort();
  await runUntilSettled(request);

  expect(graphics.captureJpeg).not.toHaveBeenCalled();
});

test('an aborted request ends at once and leaves no timer', async () => {
  const { requestSnapshots } = createQueue();
  const abortController = new AbortController();
  const request = requestSnapshots({ signal: abortController.signal, isDebounced: true });
  await jest.advanceTimersByTimeAsync(100);

  abortController.abort();

  expect((await request).message).toMatch('aborted');
  expect(jest.getTimerCount()).toBe(0);
});
