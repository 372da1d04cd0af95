import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildRecord } from '@/__tests__/support/documentFactories';
import { buildCatalogOption, buildDesign } from '@/__tests__/support/factories';
import { createDeferred } from '@/__tests__/support/heldRequests';
import { setOffline } from '@/__tests__/support/network';
import { renderSignedInHook } from '@/__tests__/support/renderSignedIn';
import { ExportRefusedError } from '@/domain/quotation/exportRefusedError';
import { useDocumentExport } from '@/hooks/documents/useDocumentExport';
import { showToast } from '@/utils/showToast';

const mockRenderSnapshots = jest.fn();

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('@/hooks/scene/useSnapshotRenderer', () => ({ useSnapshotRenderer: () => mockRenderSnapshots }));
jest.mock('@/utils/showToast');

const VIEW_URI = 'data:image/jpeg;base64,inside';
const DOOR_VIEW_URI = 'data:image/jpeg;base64,entrance';
const PRINT_RECORD = buildRecord({
  design: buildDesign({ ceiling: null, print: { fileId: 'print-1', transform: null } }),
});

function buildRequest(format, loadRecord = async () => buildRecord()) {
  return { format, subjectId: 'revision-1', loadRecord };
}

async function renderExport() {
  const { result, adapters } = await renderSignedInHook(useDocumentExport);
  const exportDocument = (...request) =>
    act(async () => result.current.exportDocument(buildRequest(...request)));
  return { result, exportDocument, documents: adapters.documents };
}

async function renderWithOpenShareSheet() {
  const rendered = await renderExport();
  const { promise, resolve: closeShareSheet } = createDeferred();
  rendered.documents.sharePdf.mockReturnValue(promise);
  await rendered.exportDocument('pdf');
  return { ...rendered, closeShareSheet };
}

function expectErrorToast(text) {
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining(text), 'error');
}

beforeEach(() => {
  getLocales.mockReturnValue([{ regionCode: 'GB', measurementSystem: 'metric' }]);
  mockRenderSnapshots.mockImplementation(async (_design, views) =>
    views.map(({ preset }) => ({ uri: `data:image/jpeg;base64,${preset}`, hasAllTextures: true })),
  );
});

describe('formats', () => {
  test('a PDF has the 3D view, and the revision in its file name', async () => {
    const { exportDocument, documents } = await renderExport();

    await exportDocument('pdf');

    expect(documents.sharePdf).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining(VIEW_URI) }),
      'Lobby A Rev B.pdf',
    );
    expect(showToast).not.toHaveBeenCalled();
  });

  test('a PDF shows the chosen doors from the landing', async () => {
    const { exportDocument, documents } = await renderExport();

    await exportDocument('pdf');

    expect(documents.sharePdf.mock.lastCall[0].html).toContain(DOOR_VIEW_URI);
  });

  test.each([
    ['unselected', null],
    ['existing', buildCatalogOption({ surface: 'door', material: 'existing' })],
  ])('a PDF has no picture of %s doors', async (_status, door) => {
    const { exportDocument, documents } = await renderExport();

    await exportDocument('pdf', async () => buildRecord({ design: buildDesign({ door }) }));

    expect(documents.sharePdf.mock.lastCall[0].html).not.toContain(DOOR_VIEW_URI);
  });

  test("the paper size follows the phone's region", async () => {
    getLocales.mockReturnValue([{ regionCode: 'CA', measurementSystem: 'metric' }]);
    const { exportDocument, documents } = await renderExport();

    await exportDocument('pdf');

    expect(documents.sharePdf.mock.lastCall[0].pageSetup).toMatchObject({ widthPt: 612, heightPt: 792 });
  });

  test.each([
    ['csv', 'Mark,Wall', 'text/csv'],
    ['dxf', 'LIFT-PANEL', 'application/dxf'],
  ])('a %s file is shared as text', async (format, expectedText, mimeType) => {
    const { exportDocument, documents } = await renderExport();

    await exportDocument(format);

    expect(documents.shareText).toHaveBeenCalledWith(
      expect.stringContaining(expectedText),
      `Lobby A Rev B.${format}`,
      mimeType,
    );
  });

  test('the print is shared whole, at its stored size', async () => {
    const { exportDocument, documents } = await renderExport();

    await exportDocument('print', async () => PRINT_RECORD);

    expect(documents.encodeJpeg.mock.lastCall[1]).toEqual({ maxSidePx: Infinity });
    expect(documents.shareJpeg).toHaveBeenCalledWith(expect.any(String), 'Lobby A Rev B.jpg');
  });

  test('the picture of a material is reduced if its file is large', async () => {
    const { exportDocument, documents } = await renderExport();
    documents.readJpeg.mockResolvedValue(`data:image/jpeg;base64,${'A'.repeat(1_000_000)}`);

    await exportDocument('pdf');

    expect(documents.sharePdf.mock.lastCall[0].html.length).toBeLessThan(1_000_000);
  });

  test('a picture that has been rendered is not rendered again', async () => {
    const { exportDocument } = await renderExport();
    await exportDocument('pdf');
    mockRenderSnapshots.mockClear();

    await exportDocument('pdf');

    expect(mockRenderSnapshots).not.toHaveBeenCalled();
  });
});

describe('missing pictures', () => {
  test('offline, cached files give the same document as online', async () => {
    const { exportDocument, documents } = await renderExport();
    await exportDocument('pdf');
    await setOffline(true);

    await exportDocument('pdf');

    const [onlineCall, offlineCall] = documents.sharePdf.mock.calls;
    expect(offlineCall).toEqual(onlineCall);
  });

  test('without a GPU, the PDF is shared and its missing view is reported', async () => {
    mockRenderSnapshots.mockRejectedValue(new Error('No GPU.'));
    const { exportDocument, documents } = await renderExport();

    await exportDocument('pdf');

    expect(documents.sharePdf).toHaveBeenCalled();
    expectErrorToast('no 3D view');
  });

  test('a logo that is not on the phone is reported', async () => {
    const { exportDocument } = await renderExport();
    await exportDocument('pdf');
    await setOffline(true);

    await exportDocument('pdf', async () => buildRecord({ company: { logoFileId: 'logo-1' } }));

    expectErrorToast('missing a logo');
  });

  test.each(['pdf', 'print'])('a %s export whose print is not on the phone is refused', async (format) => {
    const { exportDocument } = await renderExport();
    await setOffline(true);

    await exportDocument(format, async () => PRINT_RECORD);

    expectErrorToast("images aren't on your phone");
  });

  test('a PDF whose view lacks a texture is refused', async () => {
    mockRenderSnapshots.mockResolvedValue([{ uri: VIEW_URI, hasAllTextures: false }]);
    const { exportDocument, documents } = await renderExport();

    await exportDocument('pdf');

    expectErrorToast("images aren't on your phone");
    expect(documents.sharePdf).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  test('a failure to print is reported and ends the export', async () => {
    const { result, exportDocument, documents } = await renderExport();
    documents.sharePdf.mockRejectedValue(new Error('Disk full.'));

    await exportDocument('pdf');

    expectErrorToast("couldn't export the PDF");
    expect(result.current.isExporting('pdf', 'revision-1')).toBe(false);
  });

  test('a refusal is shown in its own words', async () => {
    const { exportDocument } = await renderExport();

    await exportDocument('pdf', () =>
      Promise.reject(new ExportRefusedError('This project has 200 revisions.')),
    );

    expectErrorToast('This project has 200 revisions.');
  });
});

describe('concurrent exports', () => {
  test('two taps before the next render open one share sheet', async () => {
    const { result, documents } = await renderExport();
    const { exportDocument } = result.current;

    await act(async () => {
      exportDocument(buildRequest('pdf'));
      exportDocument(buildRequest('pdf'));
    });

    expect(documents.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('an export is pending until its share sheet closes', async () => {
    const { result, closeShareSheet } = await renderWithOpenShareSheet();
    const wasPendingWhileOpen = result.current.isExporting('pdf', 'revision-1');

    await act(async () => closeShareSheet());

    expect([wasPendingWhileOpen, result.current.isExporting('pdf', 'revision-1')]).toEqual([true, false]);
  });

  test('a stalled export does not block another', async () => {
    const { exportDocument, documents } = await renderExport();
    await exportDocument('pdf', () => createDeferred().promise);

    await exportDocument('csv');

    expect(documents.shareText).toHaveBeenCalledTimes(1);
  });

  test('a second share sheet opens only after the first has closed', async () => {
    const { exportDocument, documents, closeShareSheet } = await renderWithOpenShareSheet();
    await exportDocument('csv');
    const shareCountWhileOpen = documents.shareText.mock.calls.length;

    await act(async () => closeShareSheet());

    expect([shareCountWhileOpen, documents.shareText.mock.calls.length]).toEqual([0, 1]);
  });
});
