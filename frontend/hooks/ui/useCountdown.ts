import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSeconds: number;
  startCountdown: (durationSeconds: number) => void;
}

/** Counts down to a deadline on the clock, because timers are suspended in the background. */
export function useCountdown(initialSeconds: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [deadlineMs, isRunning]);

  function startCountdown(durationSeconds: number): void {
    setDeadlineMs(Date.now() + durationSeconds * 1000);
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}
