import { Directory, File, Paths } from 'expo-file-system';

import {
  buildPickedFile,
  buildPreparedImage,
  createFakeImages,
  IMAGE_HEADERS,
  TEXT_HEADER,
} from '@/__tests__/support/imageFixtures';
import { deviceImages } from '@/adapters/images/deviceImages';
import { prepareImage } from '@/adapters/images/prepareImage';
import { describeImageProblem } from '@/domain/images/imageMessages';
import { MAX_FILE_BYTES } from '@/domain/images/imageRules';

let images;

beforeEach(() => {
  images = createFakeImages();
});

function prepareFile(fileOverrides = {}, { source = 'gallery', purpose = 'ceilingPrint' } = {}) {
  return prepareImage(images, buildPickedFile(fileOverrides), { source, purpose });
}

function getRefusalText(error) {
  const { title, message } = describeImageProblem(error.problem);
  return `${title}. ${message}`;
}

describe('a gallery file', () => {
  test('of exactly 10 MB is accepted', async () => {
    await expect(prepareFile({ sizeBytes: MAX_FILE_BYTES })).resolves.toEqual(buildPreparedImage());
  });

  test.each([
    ['one byte above 10 MB', { sizeBytes: MAX_FILE_BYTES + 1 }, 'It is 10.1 MB and the limit is 10 MB.'],
    ['of 100 megapixels', { width: 10_000, height: 10_000 }, '100 megapixels and the limit is 64 megapixels'],
    ['in GIF format', { header: IMAGE_HEADERS.GIF }, 'format is GIF. Choose a JPEG or PNG image.'],
    ['in WebP format', { header: IMAGE_HEADERS.WebP }, 'format is WebP. Choose a JPEG or PNG image.'],
    ['that holds text', { header: TEXT_HEADER }, "This file isn't an image."],
  ])('%s is refused without being decoded', async (_description, fileOverrides, expectedText) => {
    const refusalText = await prepareFile(fileOverrides).catch(getRefusalText);

    expect(refusalText).toContain(expectedText);
    expect(images.convertImage).not.toHaveBeenCalled();
  });

  test('with PNG content stays a PNG, whatever its name', async () => {
    await prepareFile({ uri: 'file:///cache/logo.jpeg', header: IMAGE_HEADERS.PNG });

    expect(images.convertImage).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///cache/logo.jpeg' }),
      'image/png',
    );
  });

  test('that fails to decode is reported as damaged', async () => {
    images.convertImage.mockRejectedValue(new Error('Decoding failed.'));

    expect(await prepareFile().catch(getRefusalText)).toContain('The file may be damaged');
  });
});

describe("a photo from the phone's camera", () => {
  const oversizedPhoto = { sizeBytes: 2 * MAX_FILE_BYTES, width: 12_000, height: 9_000 };

  test('in HEIC format is converted to JPEG at any size', async () => {
    await prepareFile({ ...oversizedPhoto, header: IMAGE_HEADERS.HEIC });

    expect(images.convertImage).toHaveBeenCalledWith(expect.anything(), 'image/jpeg');
  });

  test('is accepted at any size when just captured', async () => {
    await expect(prepareFile(oversizedPhoto, { source: 'camera' })).resolves.toEqual(buildPreparedImage());
  });
});

describe('a converted image', () => {
  test('with a short side of 512 px is accepted as a print', async () => {
    images.convertImage.mockResolvedValue(buildPreparedImage({ height: 512 }));

    await expect(prepareFile()).resolves.toMatchObject({ height: 512 });
  });

  test.each([
    [{ width: 511, height: 900 }, { width: 511, height: 900 }, 'too small. It is 511 × 900 px.'],
    [{ width: 3000, height: 400 }, { width: 2048, height: 273 }, 'too small. It is 3000 × 400 px.'],
    [{ width: 4096, height: 600 }, { width: 2048, height: 300 }, 'Crop its ends'],
    [{ width: 0, height: 0 }, { width: 511, height: 900 }, 'too small. It is 511 × 900 px.'],
  ])('picked as %j and converted to %j is refused as a print', async (fileSize, imageSize, expectedText) => {
    images.convertImage.mockResolvedValue(buildPreparedImage(imageSize));

    expect(await prepareFile(fileSize).catch(getRefusalText)).toContain(expectedText);
  });

  test('that grew above 10 MB is refused', async () => {
    images.convertImage.mockResolvedValue(buildPreparedImage({ sizeBytes: 1.2 * MAX_FILE_BYTES }));

    expect(await prepareFile().catch(getRefusalText)).toContain('it is 12 MB and the limit is 10 MB');
  });

  test('has no minimum size as an attachment', async () => {
    images.convertImage.mockResolvedValue(buildPreparedImage({ width: 100, height: 80 }));

    await expect(prepareFile({}, { purpose: 'ticketAttachment' })).resolves.toMatchObject({ width: 100 });
  });
});

test.each(['ImagePicker', 'ImageManipulator'])('deletePickedImages empties the %s cache', (directoryName) => {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const photo = new File(directory, 'photo.jpg');
  photo.write('pixels');

  deviceImages.deletePickedImages();

  expect(photo.exists).toBe(false);
});
