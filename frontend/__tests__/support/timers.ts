import { act } from '@testing-library/react-native';

/** Advances the fake timers, and renders the updates that they cause. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs every pending promise callback without advancing the fake clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
