import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { seedProject } from './support/api';
import { disableWebGl, waitForCabin } from './support/cabin';
import { exportPdf, locateShareSheet, readSharedPdf } from './support/pdf';
import { signIn } from './support/signIn';
import { openNewSummary } from './support/summary';
import { runProjectAction, tapButton } from './support/wizard';

const MIN_VIEW_WIDTH_PX = 400;

function countViews(pdf) {
  return pdf.images.filter((image) => image.width >= MIN_VIEW_WIDTH_PX).length;
}

test('the Summary exports an A4 PDF with three views and a row for each surface', async ({ page }) => {
  await openNewSummary(page, { name: 'Lobby A' });

  const pdf = await exportPdf(page);

  expect(pdf).toMatchObject({ fileName: 'Lobby A.pdf', pageSizePt: [595, 842] });
  expect(countViews(pdf)).toBe(3);
  expect(pdf.pageTexts[0]).toMatch(/Lobby A .* \+1 ••• ••• \d{4} .* Complete/);
  expect(pdf.pageTexts[0]).toMatch(
    /1 Doors .* DR-01 .* 2 Walls .* WL-14 .* 3 Ceiling .* CL-07 .* 4 Floors .* FL-07/,
  );
});

test('the list exports an empty Draft with four surfaces "Not selected"', async ({ page }) => {
  await seedProject(await signIn(page), { name: 'Lobby A' });
  await page.reload();

  await runProjectAction(page, 'Lobby A', 'Export PDF');

  const { text } = await readSharedPdf(page);
  expect(text).toContain('Draft');
  expect(text.match(/Not selected/g)).toHaveLength(4);
});

test('export works offline', async ({ page, context }) => {
  await openNewSummary(page, { name: 'Lobby A' });
  await waitForCabin(page);
  await context.setOffline(true);

  const pdf = await exportPdf(page);

  expect(pdf.text).toContain('Walnut veneer');
  expect(countViews(pdf)).toBe(3);
});

test('the Summary shares a snapshot as a JPEG file', async ({ page }) => {
  await openNewSummary(page, { name: 'Lobby A' });
  await tapButton(page, 'Share image');
  await expect(locateShareSheet(page)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Save image')]);

  expect(download.suggestedFilename()).toBe('Lobby A.jpg');
  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: 'jpeg', width: 1080 });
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
    expect(pdf.fileName).toBe('b A&B b 1.pdf');
  });

  const layoutCases = {
    'the smallest cabin and the longest name and notes': {
      name: 'W'.repeat(60),
      notes: 'W'.repeat(1000),
      cabinWidthMm: 800,
      cabinDepthMm: 700,
      cabinHeightMm: 2100,
      doorWidthMm: 600,
      doorHeightMm: 1900,
    },
    'a Hindi name and notes': {
      name: 'मुख्य लॉबी की यात्री लिफ़्ट',
      notes: 'दीवारों पर अखरोट की लकड़ी। '.repeat(35),
    },
    'an Arabic name and notes': { name: 'مصعد الردهة الرئيسية', notes: 'خشب الجوز على الجدران. '.repeat(40) },
    'the largest cabin and notes of 100 lines': {
      notes: 'List item\n'.repeat(100),
      cabinWidthMm: 2400,
      cabinDepthMm: 2700,
      cabinHeightMm: 3000,
      doorWidthMm: 2300,
      doorHeightMm: 2900,
    },
  };
  for (const [caseName, values] of Object.entries(layoutCases)) {
    test(`no page overflows or is blank with ${caseName}`, async ({ page }) => {
      await openNewSummary(page, { name: 'Lobby A', ...values });

      const { pageTexts } = await exportPdf(page);

      const expectedPatterns = pageTexts.map(
        (_text, index) => `^Liftelier .* ${index + 1} of ${pageTexts.length}$`,
      );
      expect(pageTexts).toEqual(expectedPatterns.map((pattern) => expect.stringMatching(pattern)));
    });
  }
});
