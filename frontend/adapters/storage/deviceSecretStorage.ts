import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from './types';

const INSTALLATION_MARKER_KEY = 'installation/v1';

// A token refresh can complete while the phone is locked, and tokens must not migrate with a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function openDeviceSecretStorage(key: string): SecretStorage {
  return {
    async read(): Promise<string | null> {
      // The iOS keychain survives a reinstall; AsyncStorage does not.
      if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await SecureStore.deleteItemAsync(key);
        return null;
      }
      return SecureStore.getItemAsync(key);
    },

    async write(value: string): Promise<void> {
      await Promise.all([
        SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
        AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true'),
      ]);
    },

    clear(): Promise<void> {
      return SecureStore.deleteItemAsync(key);
    },
  };
}
