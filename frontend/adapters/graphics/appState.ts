import { AppState } from 'react-native';

/** iOS runs no GL command while the app is inactive, and a call that returns a value blocks until it does. */
export function isAppActive(): boolean {
  return AppState.currentState !== 'inactive' && AppState.currentState !== 'background';
}

/** Calls `listener` each time the app becomes active, and returns a function that unsubscribes. */
export function subscribeToActivation(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

export async function waitUntilAppIsActive(): Promise<void> {
  if (isAppActive()) {
    return;
  }
  await new Promise<void>((resolve) => {
    const unsubscribe = subscribeToActivation(() => {
      unsubscribe();
      resolve();
    });
  });
}
