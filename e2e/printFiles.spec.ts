import { expect, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { computePixelDifference, disableWebGl } from './support/cabin';
import { test } from './support/fixtures';
import { createTestFile, createTestImage, pickImage } from './support/images';
import { createOrdinaryImages } from './support/ordinaryImages';
import {
  capturePreview,
  confirmPrint,
  fetchStoredFile,
  openCeilingStep,
  pickPrint,
  UPLOAD_URL,
} from './support/prints';
import { tapButton } from './support/wizard';

// Ignoring the test image's Display P3 profile gives a mean difference of about 10.
const DEFAULT_TOLERANCE = 5;

test.beforeEach(({ page }) => disableWebGl(page));

function recordUploads(page: Page) {
  const uploads = [];
  page.on('request', (request) => request.url() === UPLOAD_URL && uploads.push(request));
  return uploads;
}

/** A valid JPEG; decoders ignore the padding after its end. */
async function createOversizedFile() {
  return {
    name: 'large.jpg',
    buffer: Buffer.concat([await createTestImage().jpeg().toBuffer()], 15 * 1024 * 1024),
  };
}

/** Samples the centre of `image` in about the proportions of the ceiling panel. */
function samplePixels(image: Sharp) {
  return image.resize(12, 16).removeAlpha().toColourspace('srgb').raw().toBuffer();
}

async function expectCatalogCeiling(page: Page) {
  await expect(page.getByRole('radio', { name: 'Four downlights' })).toBeChecked();
}

test('check 6: a 15 MB file shows a size error and creates no upload', async ({ page }) => {
  await openCeilingStep(page);
  const uploads = recordUploads(page);

  await tapButton(page, 'Upload print');
  await pickImage(page, await createOversizedFile());

  await expect(page.getByText('It is 15 MB and the limit is 10 MB.')).toBeVisible();
  await tapButton(page, 'Dismiss');
  await expectCatalogCeiling(page);
  expect(uploads).toEqual([]);
});

test('each unusable file has its own message and uploads nothing', async ({ page }) => {
  const png = await createTestImage().png().toBuffer();
  const hugeImage = sharp({ create: { width: 10_000, height: 10_000, channels: 3, background: 'white' } });
  const filesByMessage = {
    'It is 800 × 511 px. A print needs at least 512 px': createTestFile(
      'small.jpg',
      createTestImage({ width: 800, height: 511 }).jpeg(),
    ),
    'Sized for upload, it is 2048 × 205 px': createTestFile(
      'panorama.jpg',
      createTestImage({ width: 6000 }).jpeg(),
    ),
    'It has 100 megapixels and the limit is 64': createTestFile('huge.jpg', hugeImage.jpeg()),
    "The file's format is GIF": createTestFile('animation.gif', createTestImage().gif()),
    "The file's format is WebP": createTestFile('download.jpg', createTestImage().webp()),
    "This file isn't an image": { name: 'notes.png', buffer: Buffer.from('Site meeting notes') },
    'The file may be damaged or incomplete': {
      name: 'truncated.png',
      buffer: png.subarray(0, png.length / 2),
    },
  };
  await openCeilingStep(page);
  const uploads = recordUploads(page);
  await tapButton(page, 'Upload print');

  for (const [message, file] of Object.entries(filesByMessage)) {
    await pickImage(page, await file);
    await expect(page.getByText(message)).toBeVisible();
  }

  await tapButton(page, 'Dismiss');
  await expectCatalogCeiling(page);
  expect(uploads).toEqual([]);
});

test('ordinary files look like a clean sRGB JPEG in the preview and after the upload', async ({ page }) => {
  const { session } = await openCeilingStep(page);

  for (const {
    expectedImage = createTestImage(),
    tolerance = DEFAULT_TOLERANCE,
    ...file
  } of await createOrdinaryImages()) {
    await pickPrint(page, file);
    const preview = await capturePreview(page);
    const response = await fetchStoredFile(session, await confirmPrint(page));
    const upload = sharp(await response.arrayBuffer());

    const expectedPixels = await samplePixels(expectedImage);
    for (const [stage, image] of Object.entries({ preview, upload })) {
      const difference = computePixelDifference(await samplePixels(image), expectedPixels);
      expect.soft(difference, `${stage} of ${file.name}`).toBeLessThan(tolerance);
    }
  }
});

test('an upload with a rejected access token succeeds after a silent refresh', async ({ page }) => {
  await openCeilingStep(page);
  await pickPrint(page);
  await page.route(
    UPLOAD_URL,
    (route, request) =>
      route.continue({ headers: { ...request.headers(), authorization: 'Bearer expired' } }),
    { times: 1 },
  );

  await Promise.all([confirmPrint(page), page.waitForResponse('**/auth/refresh')]);

  await expect(page.getByRole('radio', { name: 'Your print' })).toBeChecked();
});
