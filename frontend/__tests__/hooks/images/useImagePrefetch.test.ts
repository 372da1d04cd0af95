import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildCatalog, buildCatalogOption, buildProject } from '@/__tests__/support/factories';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { buildRevision, buildRevisionContent } from '@/__tests__/support/revisionFactories';
import { useImageLoader } from '@/hooks/images/useImageLoader';
import { useImagePrefetch } from '@/hooks/images/useImagePrefetch';
import { useStoredImage } from '@/hooks/images/useStoredImage';
import { useCachedTextureIds } from '@/hooks/scene/useCachedTextureIds';
import { createRevisionArchive } from '@/sync/revisionArchive';

// The timeout of a stalled download would outlast its test.
jest.useFakeTimers();

const catalog = buildCatalog({
  doorFinishes: [],
  options: [
    buildCatalogOption({ id: 'unused' }),
    buildCatalogOption({ id: 'retired', active: false }),
    buildCatalogOption({ id: 'used', active: false }),
  ],
});
const projects = [buildProject({ wallOptionId: 'used', ceilingUploadId: 'print', thumbnailFileId: 'cabin' })];

function prepareAccount() {
  const storage = createMemoryStorage();
  const fileCache = jest.mocked(storage.openFileCache('user-1'));
  return {
    fileCache,
    options: { catalog, projects, adapters: { storage } },
    listDownloads: () => fileCache.download.mock.calls.map(([key]) => key),
  };
}

test('downloads the files in use first, then the catalog, then project thumbnails', async () => {
  const { options, listDownloads } = prepareAccount();

  await renderSignedInHook(useImagePrefetch, options);

  expect(listDownloads()).toEqual([
    'used-texture',
    'print',
    'used-thumbnail',
    'unused-thumbnail',
    'unused-texture',
    'cabin',
  ]);
});

test('downloads all but five prints after the catalog', async () => {
  const { options, listDownloads } = prepareAccount();
  const printProjects = times(6, (index) => buildProject({ ceilingUploadId: `print-${index + 1}` }));

  await renderSignedInHook(useImagePrefetch, { ...options, projects: printProjects });

  expect(listDownloads().slice(-2)).toEqual(['unused-texture', 'print-6']);
});

test.each([
  ['mobile data', 'cellular', true, 16],
  ['a hotspot', 'wifi', true, 16],
  ['Wi-Fi', 'wifi', false, 32],
])('two runs on %s download up to its limit', async (_name, type, isConnectionExpensive, expectedCount) => {
  const { options, listDownloads } = prepareAccount();
  jest.mocked(NetInfo.fetch).mockResolvedValue({ type, details: { isConnectionExpensive } });
  const printProjects = times(30, (index) => buildProject({ ceilingUploadId: `print-${index}` }));
  await renderSignedInHook(useImagePrefetch, { ...options, projects: printProjects });

  await setOffline(true);
  await setOffline(false);

  // Each file has 500 kB.
  expect(listDownloads()).toHaveLength(expectedCount);
});

test('on mobile data, a file that would exceed the limit is not downloaded', async () => {
  const { options, listDownloads } = prepareAccount();
  jest.mocked(NetInfo.fetch).mockResolvedValue({ type: 'cellular' });
  const server = startFakeServer(options);
  server.on('HEAD /files/print', () => ({ status: 200, headers: { 'content-length': '7600000' } }));

  await renderSignedInHook(useImagePrefetch, { ...options, server });

  expect(listDownloads()).toEqual(['used-texture']);
});

test('skips a cached file', async () => {
  const { fileCache, options, listDownloads } = prepareAccount();
  await fileCache.save('print', 'file:///print.jpg');

  await renderSignedInHook(useImagePrefetch, options);

  expect(listDownloads()).not.toContain('print');
});

test('starts no download while a screen is loading an image', async () => {
  const { fileCache, options, listDownloads } = prepareAccount();
  fileCache.download.mockReturnValueOnce(new Promise(() => {}));

  await renderSignedInHook(() => [useStoredImage('tapped'), useImagePrefetch()], options);

  expect(listDownloads()).toEqual(['tapped']);
});

test('a stalled background download does not delay an image that a screen loads', async () => {
  const { fileCache, options } = prepareAccount();
  fileCache.download.mockReturnValueOnce(new Promise(() => {}));
  const { result } = await renderSignedInHook(() => [useImageLoader(), useImagePrefetch()], options);
  const [loadImage] = result.current;

  const image = await act(() => loadImage('unused-texture'));

  expect(image.uri).toContain('unused-texture');
});

test('downloads a failed file after a reconnect', async () => {
  const { fileCache, options } = prepareAccount();
  fileCache.download.mockRejectedValueOnce(new Error('timeout')).mockRejectedValueOnce(new Error('timeout'));
  await renderSignedInHook(useImagePrefetch, options);

  await setOffline(true);
  await setOffline(false);

  expect((await fileCache.listKeys()).at(-1)).toBe('used-texture');
});

test("removes a deleted project's file", async () => {
  const { fileCache, options } = prepareAccount();
  await fileCache.save('deleted-print', 'file:///print.jpg');

  await renderSignedInHook(useImagePrefetch, options);

  expect(await fileCache.find('deleted-print')).toBeUndefined();
});

test('keeps a print that only an archived revision uses', async () => {
  const { fileCache, options } = prepareAccount();
  await fileCache.save('replaced-print', 'file:///print.jpg');
  const content = buildRevisionContent({ ceilingOptionId: null, ceilingUploadId: 'replaced-print' });
  const archive = createRevisionArchive(options.adapters.storage.openTextStore('user-1'));
  await archive.add(buildRevision({ projectId: projects[0].id, content }));

  await renderSignedInHook(useImagePrefetch, options);

  expect(await fileCache.listKeys()).toContain('replaced-print');
});

test('only the textures that are on the phone are offered for preloading', async () => {
  const { fileCache, options } = prepareAccount();
  const wallCatalog = buildCatalog({ options: ['oak', 'slate'].map((id) => buildCatalogOption({ id })) });
  await fileCache.save('slate-texture', 'file:///texture.jpg');

  const { result } = await renderSignedInHook(() => useCachedTextureIds(wallCatalog, 'wall'), options);

  expect(result.current).toEqual(['slate-texture']);
});
