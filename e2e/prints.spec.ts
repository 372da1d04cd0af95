import { readdir } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { listProjects } from './support/api';
import { CABIN_ONLY_STYLE, disableWebGl, skipDrawCalls } from './support/cabin';
import { MEDIA_DIRECTORY } from './support/environment';
import { test } from './support/fixtures';
import { createTestFile, createTestImage, readQuadrants, UPRIGHT_QUADRANTS } from './support/images';
import { exportPdf } from './support/pdf';
import {
  capturePreview,
  confirmPrint,
  fetchStoredFile,
  openCeilingStep,
  pickPrint,
  readCabinQuadrants,
} from './support/prints';
import { finishFromCeilingStep, runProjectAction, tapButton } from './support/wizard';

const SLOW_UPLOAD_BYTES_PER_SECOND = 20_000;

/** The print is the last image in the document. */
async function readPdfQuadrants(page: Page) {
  const { text, images } = await exportPdf(page);
  const { data, width, height, channels } = images.at(-1);
  return { text, quadrants: await readQuadrants(sharp(data, { raw: { width, height, channels } })) };
}

test('check 5: a 3000 × 2000 PNG uploads with progress and replaces the catalog ceiling', async ({
  page,
}) => {
  const { session } = await openCeilingStep(page, { mirrorStyle: 'none' });
  await pickPrint(
    page,
    await createTestFile('print.png', createTestImage({ width: 3000, height: 2000 }).png()),
  );
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: SLOW_UPLOAD_BYTES_PER_SECOND,
  });

  const [file] = await Promise.all([
    confirmPrint(page),
    expect(page.getByRole('progressbar', { name: 'Uploading print' })).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]/,
    ),
  ]);

  expect(file).toMatchObject({ width: 2048, height: 1365 });
  expect(await readCabinQuadrants(page)).toEqual(UPRIGHT_QUADRANTS);
  await expect(page.getByRole('radio', { name: 'Your print' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Four downlights' })).not.toBeChecked();
  await expect
    .poll(() => listProjects(session))
    .toMatchObject([{ ceilingOptionId: null, ceilingUploadId: file.id }]);
});

test('check 10: the exported PDF lists four surfaces and shows the custom print', async ({ page }) => {
  await skipDrawCalls(page);
  await openCeilingStep(page);
  await pickPrint(page);
  await confirmPrint(page);
  await finishFromCeilingStep(page);

  const { text, quadrants } = await readPdfQuadrants(page);

  for (const optionName of [
    'Centre opening, two panel',
    'Graphite laminate',
    'Custom print',
    'White marble',
  ]) {
    expect(text).toContain(optionName);
  }
  expect(quadrants).toEqual(UPRIGHT_QUADRANTS);
});

test('check 12: deleting a project removes it from the list and deletes its upload', async ({ page }) => {
  await disableWebGl(page);
  const { session } = await openCeilingStep(page);
  await pickPrint(page);
  const file = await confirmPrint(page);
  const isOnDisk = async () => (await readdir(MEDIA_DIRECTORY)).some((name) => name.startsWith(file.id));
  expect([(await fetchStoredFile(session, file)).status, await isOnDisk()]).toEqual([200, true]);
  await tapButton(page, 'Close');

  await runProjectAction(page, 'Lobby A', 'Delete');
  await tapButton(page, 'Delete project');

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect.poll(async () => (await fetchStoredFile(session, file)).status).toBe(404);
  await expect.poll(isOnDisk).toBe(false);
});

test('a turned print has one orientation in the preview, on the ceiling, in the Summary and in the PDF', async ({
  page,
}) => {
  const expectedQuadrants = ['blue', 'red', 'yellow', 'green'];
  await openCeilingStep(page, { mirrorStyle: 'none' });
  await pickPrint(page);

  await tapButton(page, 'Rotate a quarter turn');
  await expect.poll(async () => readQuadrants(await capturePreview(page))).toEqual(expectedQuadrants);

  await confirmPrint(page);
  expect(await readCabinQuadrants(page)).toEqual(expectedQuadrants);

  await finishFromCeilingStep(page);
  const summaryPrint = page.getByRole('img', { name: 'Your print' }).last();
  await expect
    .poll(async () => readQuadrants(sharp(await summaryPrint.screenshot())))
    .toEqual(expectedQuadrants);
  expect((await readPdfQuadrants(page)).quadrants).toEqual(expectedQuadrants);
});

test('a print is reframed by dragging, offline and without another upload', async ({ page, context }) => {
  await disableWebGl(page);
  await openCeilingStep(page);
  await pickPrint(page, await createTestFile('wide.jpg', createTestImage({ width: 1200 }).jpeg()));
  await confirmPrint(page);
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Your print' }).click();

  await page
    .getByRole('img', { name: 'Your print on the ceiling panel' })
    .hover({ position: { x: 20, y: 200 } });
  await page.mouse.down();
  await page.mouse.move(370, 260, { steps: 10 });
  await page.mouse.up();
  await tapButton(page, 'Use');

  const tile = page.getByRole('radio').getByRole('img', { name: 'Your print' });
  await expect
    .poll(async () => (await readQuadrants(sharp(await tile.screenshot({ style: CABIN_ONLY_STYLE })))).sort())
    .toEqual(['blue', 'red']);
});
