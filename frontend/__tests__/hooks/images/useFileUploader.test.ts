import '@/__tests__/support/nativeFormData';

import { act } from '@testing-library/react-native';

import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { useFileUploader } from '@/hooks/images/useFileUploader';
import { useProjectActions } from '@/hooks/projects/useProjects';
import { describeError } from '@/services/errors';

const image = { uri: 'file:///print.jpg', mimeType: 'image/jpeg' } as const;

async function renderUploader() {
  const { result, ...environment } = await renderSignedInHook(() => ({
    uploadFile: useFileUploader(),
    ...useProjectActions(),
  }));

  /** Resolves with the file, or with the user's message for a failure. */
  async function uploadToNewProject(options = {}) {
    return await act(() => {
      const projectId = result.current.createProject({ name: 'Lobby A' });
      return result.current
        .uploadFile(image, { purpose: 'ceilingPrint', projectId, ...options })
        .catch(describeError);
    });
  }
  return { ...environment, uploadToNewProject };
}

test('sends a native file part as multipart with the upload timeout', async () => {
  const { server, uploadToNewProject } = await renderUploader();

  await uploadToNewProject();

  const [{ body, config }] = server.findRequests('POST /files');
  expect(body.getAll('file')).toEqual([{ uri: image.uri, name: 'image', type: 'image/jpeg' }]);
  expect(config.timeout).toBe(120_000);
});

test("waits for the project's queued create", async () => {
  const { server, uploadToNewProject } = await renderUploader();
  server.on('POST /projects', (_request, forward) => new Promise(setImmediate).then(forward));
  server.on('POST /files', (_request, forward) =>
    server.projectsById.size > 0 ? forward() : buildErrorResponse(404, 'not_found'),
  );

  expect(await uploadToNewProject()).toMatchObject({ id: 'file-1' });
});

test.each([
  ['an opaque print', 'save', false],
  ['a print that the server flattened', 'download', true],
])('caches %s with fileCache.%s', async (_name, method, wasFlattened) => {
  const { server, adapters, uploadToNewProject } = await renderUploader();
  server.on('POST /files', () => ({ data: { id: 'file-1', wasFlattened } }));
  const fileCache = adapters.storage.openFileCache(server.user.id);

  await uploadToNewProject();

  expect(fileCache[method]).toHaveBeenCalledTimes(1);
  expect(await fileCache.listKeys()).toEqual(['file-1']);
});

test('reports zero progress while the total size is unknown', async () => {
  const { server, uploadToNewProject } = await renderUploader();
  const onProgress = jest.fn();
  server.on('POST /files', ({ config }, forward) => {
    config.onUploadProgress({ loaded: 100 });
    config.onUploadProgress({ loaded: 500, total: 1000, progress: 0.5 });
    return forward();
  });

  await uploadToNewProject({ onProgress });

  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

test('fails at once while offline', async () => {
  const { uploadToNewProject } = await renderUploader();
  await setOffline(true);

  expect(await uploadToNewProject()).toMatch(/^You're offline/);
});

test('fails with the reason for a rejected create', async () => {
  const { server, uploadToNewProject } = await renderUploader();
  server.on('POST /projects', () => buildErrorResponse(409, 'project_limit_reached'));

  expect(await uploadToNewProject()).toMatch(/project limit/);
});
