import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from './types';

const SESSION_KEY = 'session.v1';
const INSTALLATION_MARKER_KEY = 'installation/v1';

// A token refresh can complete while the phone is locked, and tokens must not migrate with a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSessionStorage: SessionStorage = {
  async read(): Promise<string | null> {
    // The iOS keychain survives a reinstall; AsyncStorage does not.
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await SecureStore.deleteItemAsync(SESSION_KEY);
      return null;
    }
    return SecureStore.getItemAsync(SESSION_KEY);
  },

  async write(serializedSession: string): Promise<void> {
    await Promise.all([
      SecureStore.setItemAsync(SESSION_KEY, serializedSession, KEYCHAIN_OPTIONS),
      AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true'),
    ]);
  },

  clear(): Promise<void> {
    return SecureStore.deleteItemAsync(SESSION_KEY);
  },
};
