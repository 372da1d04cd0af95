import type { StorageAdapter } from '@/adapters/storage/types';

import { fetchBlob, openBrowserFileCache } from './browserFileCache';

const SESSION_KEY = 'session.v1';

async function readDataUri(uri: string): Promise<string> {
  const blob = await fetchBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

export const browserStorage: StorageAdapter = {
  session: {
    read: async () => localStorage.getItem(SESSION_KEY),
    write: async (serializedSession) => localStorage.setItem(SESSION_KEY, serializedSession),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  },
  openFileCache: openBrowserFileCache,
  readDataUri,
  createUploadPart: ({ uri }) => fetchBlob(uri),
};
