import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

export function isNetworkConnected() {
  return onlineManager.isOnline();
}

/** While offline, the app shows its offline state and every request fails. */
export async function setOffline(isOffline: boolean) {
  await act(async () => onlineManager.setOnline(!isOffline));
}

beforeEach(() => onlineManager.setOnline(true));
