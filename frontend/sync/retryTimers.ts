import { computeRetryDelayMs } from './retryPolicy';

/** Delays each project's next request separately, so that one project's failures block no other. */
export interface RetryTimers {
  isRunning(projectId: string): boolean;
  /** Counts a failure of the project, and starts its timer with the resulting delay. */
  start(projectId: string, error: unknown): void;
  resetFailureCount(projectId: string): void;
  cancelAll(): void;
}

export function createRetryTimers(onTimeout: () => void): RetryTimers {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();

  function handleTimeout(projectId: string): void {
    timers.delete(projectId);
    onTimeout();
  }

  return {
    isRunning: (projectId) => timers.has(projectId),
    resetFailureCount: (projectId) => void failureCounts.delete(projectId),

    start(projectId: string, error: unknown): void {
      const failureCount = (failureCounts.get(projectId) ?? 0) + 1;
      const timer = setTimeout(() => handleTimeout(projectId), computeRetryDelayMs(error, failureCount));
      failureCounts.set(projectId, failureCount);
      timers.set(projectId, timer);
    },

    cancelAll(): void {
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
  };
}
