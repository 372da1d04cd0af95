import times from 'lodash/times';

import { createTextureCache } from '@/scene/runtime/textureCache';
import { startTexturePreloading } from '@/scene/runtime/texturePreloading';

const SIZE = { width: 1024, height: 1024 };
const CAPACITY = 9;

function startPreloading(overrides) {
  const uploadedFileIds = [];
  const cancel = startTexturePreloading({
    usedFileIds: [],
    cache: createTextureCache(),
    loadSource: async (fileId) => ({ ...SIZE, fileId }),
    canUpload: () => true,
    uploadTexture: (texture) => uploadedFileIds.push(texture.image.fileId),
    ...overrides,
  });
  return { uploadedFileIds, cancel };
}

function createFullCache() {
  const cache = createTextureCache();
  times(CAPACITY, (index) => cache.add(`old-${index}`, SIZE));
  return cache;
}

beforeEach(() => jest.useFakeTimers());

test('the textures that are not cached are uploaded in order', async () => {
  const { uploadedFileIds } = startPreloading({
    fileIds: ['oak', 'old-3', 'slate'],
    cache: createFullCache(),
  });

  await jest.runAllTimersAsync();

  expect(uploadedFileIds).toEqual(['oak', 'slate']);
});

test('preloading stops when its textures and the displayed ones fill the cache', async () => {
  const fileIds = times(2 * CAPACITY, (index) => `new-${index}`);
  const { uploadedFileIds } = startPreloading({ fileIds, usedFileIds: ['old-0'], cache: createFullCache() });

  await jest.runAllTimersAsync();

  expect(uploadedFileIds).toEqual(fileIds.slice(0, CAPACITY - 1));
});

test('a preloaded texture evicts an unused one and keeps a displayed one', async () => {
  const cache = createFullCache();
  startPreloading({ fileIds: ['oak'], usedFileIds: ['old-0'], cache });

  await jest.runAllTimersAsync();

  expect(['old-0', 'old-1', 'oak'].map(cache.has)).toEqual([true, false, true]);
});

test('nothing is uploaded after cancellation', async () => {
  const { uploadedFileIds, cancel } = startPreloading({ fileIds: ['oak'] });

  cancel();
  await jest.runAllTimersAsync();

  expect(uploadedFileIds).toEqual([]);
});
