import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { convertImage } from '@/adapters/images/deviceImageConverter';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 700_000 })) }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///photo.heic', width: 4032, height: 3024 };

/** Like the native module, the fake resizes to any requested size and saves a JPEG by default. */
function installFakeManipulator(decodedSize) {
  let size = decodedSize;
  const retainedObjects = new Set();
  const retainObject = (members) => {
    const object = { ...members, release: () => retainedObjects.delete(object) };
    retainedObjects.add(object);
    return object;
  };
  const createImage = (imageSize) =>
    retainObject({
      ...imageSize,
      saveAsync: async ({ format = 'jpeg' }) => ({ uri: `file:///cache/saved.${format}`, ...imageSize }),
    });
  const context = retainObject({
    renderAsync: jest.fn(async () => createImage(size)),
    resize(requestedSize) {
      size = requestedSize;
      return context;
    },
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, createImage, retainedObjects };
}

test.each([
  [3000, 2000, 2048, 1365],
  [3024, 4032, 1536, 2048],
  [2049, 2049, 2048, 2048],
  [10_000, 1, 2048, 1],
])('a %d × %d image is downscaled to %d × %d', async (width, height, expectedWidth, expectedHeight) => {
  installFakeManipulator({ width, height });

  const image = await convertImage(PHOTO, 'image/jpeg');

  expect(image).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test('a small image is re-encoded without being enlarged', async () => {
  installFakeManipulator({ width: 800, height: 600 });

  const image = await convertImage(PHOTO, 'image/jpeg');

  expect(image).toEqual({
    uri: 'file:///cache/saved.jpeg',
    width: 800,
    height: 600,
    mimeType: 'image/jpeg',
    sizeBytes: 700_000,
  });
});

test('a PNG is saved as a PNG', async () => {
  installFakeManipulator({ width: 800, height: 600 });

  const image = await convertImage(PHOTO, 'image/png');

  expect(image).toMatchObject({ uri: 'file:///cache/saved.png', mimeType: 'image/png' });
});

test('a 200-megapixel photo is subsampled while it is decoded', async () => {
  const { createImage, retainedObjects } = installFakeManipulator({ width: 4096, height: 3072 });
  const subsampledImage = createImage({ width: 4096, height: 3072 });
  Image.loadAsync.mockResolvedValue(subsampledImage);

  await convertImage({ ...PHOTO, width: 16_320, height: 12_240 }, 'image/jpeg');

  expect(Image.loadAsync).toHaveBeenCalledWith({ uri: PHOTO.uri }, { maxWidth: 4096, maxHeight: 4096 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(subsampledImage);
  expect(retainedObjects.size).toBe(0);
});

test('native bitmaps are released after a conversion', async () => {
  const { retainedObjects } = installFakeManipulator({ width: 4032, height: 3024 });

  await convertImage(PHOTO, 'image/jpeg');

  expect(retainedObjects.size).toBe(0);
});

test('the native context is released when decoding fails', async () => {
  const { context, retainedObjects } = installFakeManipulator({ width: 800, height: 600 });
  context.renderAsync.mockRejectedValue(new Error('Decoding failed.'));

  await expect(convertImage(PHOTO, 'image/jpeg')).rejects.toThrow('Decoding failed.');

  expect(retainedObjects.size).toBe(0);
});
