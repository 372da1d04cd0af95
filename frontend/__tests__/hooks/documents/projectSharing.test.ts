import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { ALL_SURFACES, buildDesign, buildProject } from '@/__tests__/support/factories';
import { failWithNetworkError } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { createDeferred } from '@/__tests__/support/heldRequests';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { usePdfExport } from '@/hooks/documents/usePdfExport';
import { useSnapshotShare } from '@/hooks/documents/useSnapshotShare';
import { showToast } from '@/utils/showToast';

const mockRenderSnapshots = jest.fn();

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({ useSnapshotRenderer: () => mockRenderSnapshots }));
jest.mock('@/utils/showToast');

const project = buildProject(ALL_SURFACES);

async function renderExport(options = {}) {
  const { result, adapters } = await renderSignedInHook(
    () => ({ ...usePdfExport(), ...useSnapshotShare() }),
    options,
  );
  const exportProject = (exportedProject = project) =>
    act(async () => result.current.exportPdf(exportedProject));
  const getSharedDocument = () => adapters.documents.sharePdf.mock.lastCall[0];
  return { result, exportProject, getSharedDocument, documents: adapters.documents };
}

async function renderWithOpenShareSheet() {
  const rendered = await renderExport();
  const { promise, resolve: closeShareSheet } = createDeferred();
  rendered.documents.sharePdf.mockReturnValue(promise);
  await rendered.exportProject();
  return { ...rendered, closeShareSheet };
}

beforeEach(() => {
  getLocales.mockReturnValue([{ regionCode: 'GB', measurementSystem: 'metric' }]);
  mockRenderSnapshots.mockImplementation(async (_design, views) =>
    views.map(({ preset }) => ({ uri: `data:image/jpeg;base64,${preset}`, hasAllTextures: true })),
  );
});

test('shares a PDF with three views, named after the project', async () => {
  const { exportProject, documents } = await renderExport();

  await exportProject();

  const [{ html }, fileName] = documents.sharePdf.mock.lastCall;
  expect(html).toMatch(/base64,corner.*base64,entrance.*base64,ceilingUp/s);
  expect(fileName).toBe('Lobby A.pdf');
});

test("the paper size follows the phone's region", async () => {
  getLocales.mockReturnValue([{ regionCode: 'CA', measurementSystem: 'metric' }]);
  const { exportProject, getSharedDocument } = await renderExport();

  await exportProject();

  expect(getSharedDocument().pageSetup).toMatchObject({ widthPt: 612, heightPt: 792 });
});

test('exports without a GPU', async () => {
  mockRenderSnapshots.mockRejectedValue(new Error('No GPU.'));
  const { exportProject, getSharedDocument } = await renderExport();

  await exportProject();

  expect(getSharedDocument().html).toContain('3D views were not available');
});

test('a PDF without its 3D views is reported', async () => {
  mockRenderSnapshots.mockRejectedValue(new Error('The capture timed out.'));
  const { exportProject } = await renderExport();

  await exportProject();

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('no 3D views'), 'error');
});

test('offline, cached files give the same document as online', async () => {
  const { exportProject, documents } = await renderExport();
  await exportProject();
  await setOffline(true);

  await exportProject();

  const [onlineCall, offlineCall] = documents.sharePdf.mock.calls;
  expect(offlineCall).toEqual(onlineCall);
});

test('a PDF whose print is not on the phone is refused', async () => {
  const { exportProject, documents } = await renderExport();
  await exportProject();
  documents.sharePdf.mockClear();
  await setOffline(true);

  await exportProject(buildProject({ ceilingUploadId: 'print-1' }));

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Connect to the internet'), 'error');
  expect(documents.sharePdf).not.toHaveBeenCalled();
});

test.each([
  ['exportPdf', 'sharePdf'],
  ['shareSnapshot', 'shareJpeg'],
])('%s refuses a view that lacks a texture', async (actionName, shareMethod) => {
  mockRenderSnapshots.mockResolvedValue([{ uri: 'data:image/jpeg;base64,corner', hasAllTextures: false }]);
  const { result, documents } = await renderExport();

  await act(async () => result.current[actionName](project, buildDesign()));

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Connect to the internet'), 'error');
  expect(documents[shareMethod]).not.toHaveBeenCalled();
});

test('without a catalog or a connection, the message says that the phone is offline', async () => {
  const server = startFakeServer();
  server.on('GET /catalog', failWithNetworkError);
  const { exportProject } = await renderExport({ server });
  await setOffline(true);

  await exportProject();

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining("You're offline"), 'error');
});

test('a failure to print is reported and ends the export', async () => {
  const { result, exportProject, documents } = await renderExport();
  documents.sharePdf.mockRejectedValue(new Error('Disk full.'));

  await exportProject();

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining("couldn't export the PDF"), 'error');
  expect(result.current.exportingProjectId).toBeNull();
});

test('two taps before the next render open one share sheet', async () => {
  const { result, documents } = await renderExport();
  const { exportPdf } = result.current;

  await act(async () => {
    exportPdf(project);
    exportPdf(project);
  });

  expect(documents.sharePdf).toHaveBeenCalledTimes(1);
});

test('the project counts as exporting until the share sheet closes', async () => {
  const { result, closeShareSheet } = await renderWithOpenShareSheet();
  const projectIdWhileOpen = result.current.exportingProjectId;

  await act(async () => closeShareSheet());

  expect([projectIdWhileOpen, result.current.exportingProjectId]).toEqual([project.id, null]);
});

test("no image is shared while the PDF's share sheet is open", async () => {
  const { result, documents } = await renderWithOpenShareSheet();

  await act(async () => result.current.shareSnapshot(project, buildDesign()));

  expect(documents.shareJpeg).not.toHaveBeenCalled();
});

test("an image is shared once the PDF's share sheet has closed", async () => {
  const { result, exportProject, documents } = await renderExport();
  await exportProject();

  await act(async () => result.current.shareSnapshot(project, buildDesign()));

  expect(documents.shareJpeg).toHaveBeenCalledWith('data:image/jpeg;base64,corner', 'Lobby A.jpg');
});

test('sharing an image without a GPU is reported', async () => {
  mockRenderSnapshots.mockRejectedValue(new Error('No GPU.'));
  const { result } = await renderExport();

  await act(async () => result.current.shareSnapshot(project, buildDesign()));

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining("couldn't make a 3D image"), 'error');
});
