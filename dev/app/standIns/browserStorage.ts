import type { SecretStorage, StorageAdapter, TextStore } from '@/adapters/storage/types';

import { fetchBlob, openBrowserFileCache } from './browserFileCache';

function openSecretStorage(key: string): SecretStorage {
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
  };
}

function openTextStore(userId: string): TextStore {
  const prefix = `texts/v1/${userId}/`;
  const listStorageKeys = (): string[] => Object.keys(localStorage).filter((key) => key.startsWith(prefix));
  return {
    read: async (key) => localStorage.getItem(prefix + key),
    write: async (key, text) => localStorage.setItem(prefix + key, text),
    listKeys: async () => listStorageKeys().map((key) => key.slice(prefix.length)),
    remove: async (key) => localStorage.removeItem(prefix + key),
    clear: async () => listStorageKeys().forEach((key) => localStorage.removeItem(key)),
  };
}

export const browserStorage: StorageAdapter = {
  session: openSecretStorage('session.v1'),
  revocations: openSecretStorage('revocations.v1'),
  openFileCache: openBrowserFileCache,
  openTextStore,
  createUploadPart: ({ uri }) => fetchBlob(uri),
};
