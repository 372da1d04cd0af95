import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceDocuments } from '@/adapters/documents/deviceDocuments';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const pageSetup = { widthPt: 595, heightPt: 842, marginPt: 36 };
const PHOTO = { uri: 'file:///photo.png', width: 2048, height: 1365 };

function writeCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

function listSharedFiles() {
  return shareAsync.mock.calls.map(([uri]) => new File(uri));
}

beforeEach(() => {
  // As in Expo Go on Android, the printed file itself is not accessible.
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: 'file:///host/printed.pdf',
    base64: btoa(html),
  }));
});

describe('sharing', () => {
  test('a PDF is printed with an explicit page size, margins and text zoom, and no format', async () => {
    await deviceDocuments.sharePdf({ html: 'content', pageSetup }, 'Lobby.pdf');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: 'content',
      base64: true,
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  test('a PDF is shared under the given file name', async () => {
    await deviceDocuments.sharePdf({ html: 'content', pageSetup }, 'लॉबी A&B.pdf');

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect(decodeURIComponent(uri).split('/').at(-1)).toBe('लॉबी A&B.pdf');
    expect(mimeType).toBe('application/pdf');
  });

  test('a second export of the same name leaves the first readable', async () => {
    await deviceDocuments.sharePdf({ html: 'first', pageSetup }, 'Lobby.pdf');
    await deviceDocuments.sharePdf({ html: 'second', pageSetup }, 'Lobby.pdf');

    expect(listSharedFiles().map((file) => file.textSync())).toEqual(['first', 'second']);
  });

  test('an image is shared as a file with the decoded bytes', async () => {
    await deviceDocuments.shareJpeg(`data:image/jpeg;base64,${btoa('pixels')}`, 'Lobby.jpg');

    expect(listSharedFiles().map((file) => [file.name, file.textSync()])).toEqual([['Lobby.jpg', 'pixels']]);
  });

  test('text is shared as a file of the given type', async () => {
    await deviceDocuments.shareText('Mark,अखरोट', 'Lobby.csv', 'text/csv');

    expect(listSharedFiles().map((file) => [file.name, file.textSync()])).toEqual([
      ['Lobby.csv', 'Mark,अखरोट'],
    ]);
    expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
  });

  test('deleting shared files leaves the rest of the cache', async () => {
    const otherFile = writeCacheFile('other.jpg', 'other');
    await deviceDocuments.sharePdf({ html: 'content', pageSetup }, 'Lobby.pdf');

    deviceDocuments.deleteSharedFiles();

    expect([listSharedFiles()[0].exists, otherFile.exists]).toEqual([false, true]);
  });

  test.each([
    ['keeps a newer', -1000, true],
    ['deletes an older', 1000, false],
  ])('deleting by time %s export', async (_, offsetMs, shouldExist) => {
    await deviceDocuments.sharePdf({ html: 'content', pageSetup }, 'Lobby.pdf');
    const [file] = listSharedFiles();

    deviceDocuments.deleteFilesSharedBefore(
      new Date(file.parentDirectory.info().modificationTime + offsetMs),
    );

    expect(file.exists).toBe(shouldExist);
  });

  test('deleting shared files succeeds when there are none', () => {
    deviceDocuments.deleteSharedFiles();

    expect(() => deviceDocuments.deleteSharedFiles()).not.toThrow();
  });
});

test('readJpeg returns the bytes of a file as a data URI', async () => {
  const { uri } = writeCacheFile('texture.jpg', 'pixels');

  expect(await deviceDocuments.readJpeg({ ...PHOTO, uri })).toBe(`data:image/jpeg;base64,${btoa('pixels')}`);
});

describe('encodeJpeg', () => {
  function installFakeManipulator() {
    const operations = [];
    const savedFile = writeCacheFile('saved.jpg', 'jpeg');
    const bitmap = {
      saveAsync: async () => ({ uri: savedFile.uri, base64: 'anBlZw==' }),
      release: jest.fn(),
    };
    const context = {
      crop: (rectangle) => operations.push({ crop: rectangle }),
      resize: (size) => operations.push({ resize: size }),
      rotate: (degrees) => operations.push({ rotate: degrees }),
      renderAsync: async () => bitmap,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { operations, savedFile, bitmap, context };
  }

  test('returns a data URI and leaves no file behind', async () => {
    const { savedFile } = installFakeManipulator();

    const dataUri = await deviceDocuments.encodeJpeg(PHOTO, { maxSidePx: 128 });

    expect(dataUri).toBe('data:image/jpeg;base64,anBlZw==');
    expect(savedFile.exists).toBe(false);
  });

  test('crops a region and limits its long side before rotating it', async () => {
    const { operations } = installFakeManipulator();
    const rectangle = { originX: 100, originY: 0, width: 1024, height: 1365 };

    await deviceDocuments.encodeJpeg(PHOTO, {
      maxSidePx: 1200,
      region: { ...rectangle, rotationDegrees: 90 },
    });

    expect(operations).toEqual([{ crop: rectangle }, { resize: { height: 1200 } }, { rotate: 90 }]);
  });

  test('does not enlarge a small image', async () => {
    const { operations } = installFakeManipulator();

    await deviceDocuments.encodeJpeg({ ...PHOTO, width: 800, height: 600 }, { maxSidePx: 1200 });

    expect(operations).toEqual([]);
  });

  test('releases native memory when saving fails', async () => {
    const { bitmap, context } = installFakeManipulator();
    bitmap.saveAsync = () => Promise.reject(new Error('Disk full.'));

    await expect(deviceDocuments.encodeJpeg(PHOTO, { maxSidePx: 128 })).rejects.toThrow('Disk full.');

    expect(context.release).toHaveBeenCalled();
    expect(bitmap.release).toHaveBeenCalled();
  });
});
