import type { FileCache } from '@/adapters/storage/types';
import type { LocalImage } from '@/types/design';

const STORE_NAME = 'images';

interface ImageRecord {
  blob: Blob;
  width: number;
  height: number;
}

export async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  return response.blob();
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });
}

function createLocalImage({ blob, width, height }: ImageRecord): LocalImage {
  return { uri: URL.createObjectURL(blob), width, height };
}

/** Uses IndexedDB, because the Cache API is unavailable when the preview is opened by its LAN address. */
export function openBrowserFileCache(userId: string): FileCache {
  const openRequest = indexedDB.open(`images/${userId}`);
  openRequest.addEventListener('upgradeneeded', () => openRequest.result.createObjectStore(STORE_NAME));
  const database = waitForResult(openRequest);

  async function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const store = (await database).transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    return waitForResult(createRequest(store));
  }

  async function storeImage(key: string, blob: Blob): Promise<LocalImage> {
    const bitmap = await createImageBitmap(blob);
    const record = { blob, width: bitmap.width, height: bitmap.height };
    bitmap.close();
    await runRequest((store) => store.put(record, key));
    return createLocalImage(record);
  }

  return {
    async find(key: string): Promise<LocalImage | undefined> {
      const record = await runRequest<ImageRecord | undefined>((store) => store.get(key));
      return record && createLocalImage(record);
    },
    download: async (key, url, { accessToken, signal }) =>
      storeImage(key, await fetchBlob(url, { headers: { Authorization: `Bearer ${accessToken}` }, signal })),
    save: async (key, sourceUri) => storeImage(key, await fetchBlob(sourceUri)),
    getSizeBytes: async (key) =>
      (await runRequest<ImageRecord | undefined>((store) => store.get(key)))?.blob.size ?? 0,
    listKeys: async () => (await runRequest((store) => store.getAllKeys())).map(String),
    remove: (key) => runRequest((store) => store.delete(key)),
    clear: () => runRequest((store) => store.clear()),
  };
}
