import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToDayChange(listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function checkDay(): void {
    listener();
    clearTimeout(timeout);
    timeout = setTimeout(checkDay, startOfTomorrow().getTime() - Date.now());
  }

  checkDay();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Returns the start of the local day, and renders the caller again when the day changes. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(subscribeToDayChange, () => startOfToday().getTime()));
}
