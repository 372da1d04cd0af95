import memoize from 'lodash/memoize';

import type { FileCache, SecretStorage, StorageAdapter, TextStore } from '@/adapters/storage/types';
import type { Adapters } from '@/adapters/types';
import type { LocalImage } from '@/types/design';

import { isNetworkConnected } from './network';

export type AdapterOverrides = { [Group in keyof Adapters]?: Partial<Adapters[Group]> };

export const CAPTURED_VIEW_URI = `data:image/jpeg;base64,${btoa('captured view')}`;

function createMemoryFileCache(userId: string): FileCache {
  const images = new Map<string, LocalImage>();

  async function storeImage(key: string) {
    const image = { uri: `file:///images/${userId}/${key}.jpg`, width: 1024, height: 768 };
    images.set(key, image);
    return image;
  }

  return {
    find: async (key) => images.get(key),
    download: jest.fn((key) =>
      isNetworkConnected() ? storeImage(key) : Promise.reject(new Error('Download failed: offline.')),
    ),
    save: jest.fn(storeImage),
    getSizeBytes: async (key) => (images.has(key) ? 500_000 : 0),
    listKeys: async () => [...images.keys()],
    remove: async (key) => void images.delete(key),
    clear: async () => images.clear(),
  };
}

function createMemoryTextStore(): TextStore {
  const texts = new Map<string, string>();
  return {
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
    listKeys: async () => [...texts.keys()],
    remove: async (key) => void texts.delete(key),
    clear: async () => texts.clear(),
  };
}

function createMemorySecretStorage(): SecretStorage {
  let storedValue: string | null = null;
  return {
    read: async () => storedValue,
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = null;
    },
  };
}

export function createMemoryStorage(): StorageAdapter {
  return {
    session: createMemorySecretStorage(),
    revocations: createMemorySecretStorage(),
    openFileCache: memoize(createMemoryFileCache),
    openTextStore: memoize(createMemoryTextStore),
    createUploadPart: async ({ uri, mimeType }) => ({ uri, name: 'image', type: mimeType }),
  };
}

/** By default the device has no GPU, the user cancels every picker, and sharing succeeds. */
export function createMemoryAdapters(overrides: AdapterOverrides = {}): Adapters {
  return {
    storage: { ...createMemoryStorage(), ...overrides.storage },
    graphics: {
      loadTextureSource: jest.fn().mockRejectedValue(new Error('No GPU.')),
      createOffscreenContext: jest.fn().mockRejectedValue(new Error('No GPU.')),
      ...overrides.graphics,
    },
    images: {
      pickFile: jest.fn().mockResolvedValue(null),
      getInterruptedPick: jest.fn().mockResolvedValue(null),
      convertImage: jest.fn(async ({ uri }, mimeType) => ({
        uri,
        mimeType,
        width: 2048,
        height: 1365,
        sizeBytes: 500_000,
      })),
      deletePickedImages: jest.fn(),
      ...overrides.images,
    },
    documents: {
      readJpeg: jest.fn(async ({ uri }) => `data:image/jpeg;base64,${btoa(uri)}`),
      encodeJpeg: jest.fn(async ({ uri }) => `data:image/jpeg;base64,${btoa(uri)}`),
      captureView: jest.fn().mockResolvedValue(CAPTURED_VIEW_URI),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      shareJpeg: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      deleteFilesSharedBefore: jest.fn(),
      deleteSharedFiles: jest.fn(),
      ...overrides.documents,
    },
    appearance: { setColorScheme: jest.fn() },
  };
}
