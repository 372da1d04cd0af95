import times from 'lodash/times';

import { createTextureCache } from '@/scene/runtime/textureCache';

const CAPACITY = 9;

function addAndAcquire(cache, fileIds, sizePixels = 1024) {
  fileIds.forEach((fileId) => cache.add(fileId, { width: sizePixels, height: sizePixels }));
  return cache.retainTextures(fileIds);
}

test('the least recently used texture is evicted first', () => {
  const cache = createTextureCache();
  times(CAPACITY, (index) => addAndAcquire(cache, [`file-${index}`]));
  cache.retainTextures(['file-0']);

  addAndAcquire(cache, ['extra']);

  expect(['file-0', 'file-1', 'file-2'].map(cache.has)).toEqual([true, false, true]);
});

test('an evicted texture is disposed of', () => {
  const cache = createTextureCache();
  const handleDispose = jest.fn();
  addAndAcquire(cache, ['oldest']).get('oldest').addEventListener('dispose', handleDispose);

  times(CAPACITY, (index) => addAndAcquire(cache, [`file-${index}`]));

  expect(handleDispose).toHaveBeenCalledTimes(1);
});

test('textures in use stay cached above the limit', () => {
  const cache = createTextureCache();
  const fileIds = ['first', 'second', 'third'];

  addAndAcquire(cache, fileIds, 2048);

  expect(fileIds.every(cache.has)).toBe(true);
});
