import type { SecretStorage, StorageAdapter } from '@/adapters/storage/types';

import { fetchBlob, openBrowserFileCache } from './browserFileCache';

function openSecretStorage(key: string): SecretStorage {
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
  };
}

export const browserStorage: StorageAdapter = {
  session: openSecretStorage('session.v1'),
  revocations: openSecretStorage('revocations.v1'),
  openFileCache: openBrowserFileCache,
  createUploadPart: ({ uri }) => fetchBlob(uri),
};
