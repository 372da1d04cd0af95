import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { IMAGE_HEADERS } from '@/__tests__/support/imageFixtures';
import { getInterruptedPick, pickFile } from '@/adapters/images/deviceImagePicker';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const ASSET_URI = 'file:///cache/ImagePicker/photo.jpeg';
const fileHandle = { readBytes: (length) => IMAGE_HEADERS.HEIC.slice(0, length), close: jest.fn() };

function buildPickerResult(assetOverrides = {}) {
  return { canceled: false, assets: [{ uri: ASSET_URI, width: 4032, height: 3024, ...assetOverrides }] };
}

async function pickUntilDismissed(source) {
  const [file] = await Promise.all([pickFile(source), jest.runAllTimersAsync()]);
  return file;
}

beforeEach(() => {
  File.mockImplementation(() => ({ size: 2_500_000, open: () => fileHandle }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult());
  ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult());
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('the gallery', () => {
  test('opens without a permission request', async () => {
    const file = await pickUntilDismissed('gallery');

    expect(file.uri).toBe(ASSET_URI);
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is asked for the original file of a still image', async () => {
    await pickUntilDismissed('gallery');

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: 'images',
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    });
  });

  test('returns null when the user cancels', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickUntilDismissed('gallery')).toBeNull();
  });

  test('reports a photo that it could not deliver', async () => {
    ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

    await expect(pickFile('gallery')).rejects.toMatchObject({ problem: { code: 'pickerFailed' } });
  });
});

describe('a picked file', () => {
  test("has the size and header of its content, not of the picker's metadata", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(
      buildPickerResult({ fileSize: 1, mimeType: 'image/jpeg' }),
    );

    const file = await pickUntilDismissed('gallery');

    expect(file).toMatchObject({ sizeBytes: 2_500_000, header: IMAGE_HEADERS.HEIC });
  });

  test('is closed after its header is read', async () => {
    await pickUntilDismissed('gallery');

    expect(fileHandle.close).toHaveBeenCalledTimes(1);
  });

  test('has dimensions of 0 when the picker could not read them', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult({ width: -1, height: -1 }));

    expect(await pickUntilDismissed('gallery')).toMatchObject({ width: 0, height: 0 });
  });

  test('is withheld during the dismissal animation on iOS only', async () => {
    const onResolved = jest.fn();

    void pickFile('gallery').then(onResolved);
    await jest.advanceTimersByTimeAsync(500);

    expect(onResolved).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
  });
});

describe('the camera', () => {
  test('returns the capture once permission is granted', async () => {
    const file = await pickUntilDismissed('camera');

    expect(file.uri).toBe(ASSET_URI);
    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('stays closed when permission is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(pickFile('camera')).rejects.toMatchObject({
      problem: { code: 'permissionDenied', source: 'camera' },
    });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

test.each([
  ['camera', ImagePicker.launchCameraAsync],
  ['gallery', ImagePicker.launchImageLibraryAsync],
])('a denial inside the %s picker is reported as a denied permission', async (source, launchPicker) => {
  launchPicker.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));

  await expect(pickFile(source)).rejects.toMatchObject({ problem: { code: 'permissionDenied', source } });
});

describe('getInterruptedPick', () => {
  test('returns the pending file', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult());

    expect(await getInterruptedPick()).toMatchObject({ uri: ASSET_URI, sizeBytes: 2_500_000 });
  });

  test.each([
    ['no result', null],
    ['an error result', { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }],
  ])('returns null for %s', async (_description, pendingResult) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await getInterruptedPick()).toBeNull();
  });
});
