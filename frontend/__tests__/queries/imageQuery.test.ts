import { onlineManager } from '@tanstack/react-query';

import { buildAuthSession } from '@/__tests__/support/factories';
import { API_URL, buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { launchApp } from '@/__tests__/support/syncApp';
import { createImageQuery } from '@/queries/imageQuery';
import { delay } from '@/utils/promises';

jest.useFakeTimers();

async function launchImageLoader() {
  const server = startFakeServer();
  const { services } = await launchApp(server);
  const loadImage = () => services.queryClient.fetchQuery(createImageQuery(services, 'file-1'));
  return { server, loadImage, fileCache: jest.mocked(services.fileCache) };
}

test('a cached image loads offline', async () => {
  const { fileCache, loadImage } = await launchImageLoader();
  const cachedImage = await fileCache.save('file-1', 'file:///print.jpg');
  onlineManager.setOnline(false);

  expect(await loadImage()).toEqual(cachedImage);
});

test('concurrent loads share one download', async () => {
  const { fileCache, loadImage } = await launchImageLoader();

  await Promise.all([loadImage(), loadImage()]);

  expect(fileCache.download).toHaveBeenCalledTimes(1);
});

test('an unreadable cached file is downloaded again', async () => {
  const { fileCache, loadImage } = await launchImageLoader();
  jest.spyOn(fileCache, 'find').mockRejectedValue(new Error('not an image'));

  await loadImage();

  expect(fileCache.download).toHaveBeenCalledTimes(1);
});

test('a download with an expired token is repeated with a refreshed token', async () => {
  const { server, fileCache, loadImage } = await launchImageLoader();
  fileCache.download.mockRejectedValueOnce(new Error('response has status 401'));
  server.once('HEAD /files/:id', () => buildErrorResponse(401, 'unauthorized'));
  server.on('POST /auth/refresh', () => ({ data: buildAuthSession({ accessToken: 'refreshed' }) }));

  await loadImage();

  expect(fileCache.download).toHaveBeenLastCalledWith(
    'file-1',
    `${API_URL}/files/file-1`,
    expect.objectContaining({ accessToken: 'refreshed' }),
  );
});

test('a download without progress is aborted after 15 s', async () => {
  const { fileCache, loadImage } = await launchImageLoader();
  fileCache.download.mockReturnValue(new Promise(() => {}));

  const [result] = await Promise.allSettled([loadImage(), jest.advanceTimersByTimeAsync(15_000)]);

  expect(result).toMatchObject({ reason: { code: 'ETIMEDOUT' } });
  expect(fileCache.download.mock.calls.map(([, , { signal }]) => signal.aborted)).toEqual([true]);
});

test('a slow download that makes progress has no time limit', async () => {
  const { fileCache, loadImage } = await launchImageLoader();
  fileCache.download.mockImplementation(async (key, _url, { onProgress }) => {
    await delay(10_000).then(onProgress);
    await delay(10_000);
    return fileCache.save(key, 'file:///print.jpg');
  });

  const [image] = await Promise.all([loadImage(), jest.advanceTimersByTimeAsync(20_000)]);

  expect(image.uri).toContain('file-1');
});
