import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';

import type { StorageAdapter } from '@/adapters/storage/types';
import { fetchIsAccountDeleted } from '@/services/account';
import { listStorageKeys } from '@/sync/storageKeys';
import type { User } from '@/types/api';

import { moveAccountData, removeAccountData } from './accountData';

const STORAGE_KEY_PREFIX = 'phoneNumber/';

/** Records whose data stays on this phone after a session ends. */
export function recordAccount({ id, phone }: User): Promise<void> {
  return AsyncStorage.setItem(`${STORAGE_KEY_PREFIX}${id}/v1`, phone);
}

/**
 * Handles data that `user`'s number left here under another id. That account was either deleted, so its data is
 * removed, or lost when an older backup was restored, so its data passes to `user`.
 */
export async function resolvePreviousAccounts(
  httpClient: AxiosInstance,
  storage: StorageAdapter,
  user: User,
): Promise<void> {
  for (const [key, phone] of await AsyncStorage.multiGet(await listStorageKeys(STORAGE_KEY_PREFIX))) {
    const [, previousId] = key.split('/');
    if (previousId && previousId !== user.id && phone === user.phone) {
      const isDeleted = await fetchIsAccountDeleted(httpClient, previousId);
      await (isDeleted
        ? removeAccountData(storage, previousId)
        : moveAccountData(storage, previousId, user.id));
    }
  }
}
