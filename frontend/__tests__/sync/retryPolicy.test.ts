import { computeRetryDelayMs } from '@/sync/retryPolicy';

test.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [6, 30_000, 60_000],
  [5000, 30_000, 60_000],
])('failure %i waits from %i to %i ms', (failureCount, minDelayMs, maxDelayMs) => {
  const delayMs = computeRetryDelayMs(new Error('Network Error'), failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
