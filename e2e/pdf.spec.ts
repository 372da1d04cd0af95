import { expect } from '@playwright/test';
import sharp from 'sharp';

import { disableWebGl, skipDrawCalls, waitForCabin } from './support/cabin';
import { test } from './support/fixtures';
import { exportPdf, locateShareSheet } from './support/pdf';
import { openNewSummary } from './support/summary';
import { tapButton } from './support/wizard';

function countCoverImages(pdf) {
  return pdf.images.filter((image) => image.pageNumber === 1).length;
}

test.beforeEach(({ page }) => skipDrawCalls(page));

test('the Summary exports an A4 issue set with two 3D views and a row for each surface', async ({ page }) => {
  await openNewSummary(page, { name: 'Lobby A' });

  const pdf = await exportPdf(page);

  expect(pdf).toMatchObject({ fileName: 'Lobby A Rev A.pdf', pageSizePt: [595, 842] });
  expect(pdf.pageTexts).toEqual(
    [1, 2, 3, 4, 5].map((pageNumber) => expect.stringContaining(`${pageNumber} of 5`)),
  );
  expect(countCoverImages(pdf)).toBe(2);
  expect(pdf.pageTexts[0]).toMatch(/Lobby A .* \+1 ••• ••• \d{4}/);
  expect(pdf.pageTexts[1]).toMatch(
    /Doors Step 1 .* DR-01 .* Walls Step 2 .* WL-14 .* Ceiling Step 3 .* CL-07 .* Floors Step 4 .* FL-07/,
  );
});

test('export works offline', async ({ page, context }) => {
  await openNewSummary(page, { name: 'Lobby A' });
  await waitForCabin(page);
  await context.setOffline(true);

  const pdf = await exportPdf(page);

  expect(pdf.text).toContain('Walnut veneer');
  expect(countCoverImages(pdf)).toBe(2);
});

test('the Summary shares a snapshot as a JPEG file', async ({ page }) => {
  await openNewSummary(page, { name: 'Lobby A' });
  await tapButton(page, 'Share this view');
  await expect(locateShareSheet(page)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Save image')]);

  expect(download.suggestedFilename()).toBe('Lobby A.jpg');
  const { format, width } = await sharp(await download.path()).metadata();
  expect(format).toBe('jpeg');
  expect(width).toBeGreaterThan(1400);
});

test.describe('without a GPU', () => {
  // Letter is the shorter paper, and this region also selects inches.
  test.use({ locale: 'en-US' });
  test.beforeEach(({ page }) => disableWebGl(page));

  test('a US phone exports Letter paper in inches', async ({ page }) => {
    await openNewSummary(page, {
      name: 'Lobby A',
      cabinWidthMm: 2032,
      cabinDepthMm: 1295,
      cabinHeightMm: 2438,
      doorWidthMm: 1067,
      doorHeightMm: 2134,
    });

    const pdf = await exportPdf(page);

    expect(pdf.pageSizePt).toEqual([612, 792]);
    expect(pdf.text).toContain(`6'-8" × 4'-3" × 8'-0"`);
  });

  test('a name that looks like markup prints as typed and gives a safe file name', async ({ page }) => {
    await openNewSummary(page, { name: '<b>A&B</b> / "1"' });

    const pdf = await exportPdf(page);

    expect(pdf.text).toContain('<b>A&B</b> / "1"');
    expect(pdf.fileName).toBe('b A&B b 1 Rev A.pdf');
  });
});
