import type { StorageAdapter } from '@/adapters/storage/types';

import { fetchBlob, openBrowserFileCache } from './browserFileCache';

const SESSION_KEY = 'session.v1';

export const browserStorage: StorageAdapter = {
  session: {
    read: async () => localStorage.getItem(SESSION_KEY),
    write: async (serializedSession) => localStorage.setItem(SESSION_KEY, serializedSession),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  },
  openFileCache: openBrowserFileCache,
  createUploadPart: ({ uri }) => fetchBlob(uri),
};
