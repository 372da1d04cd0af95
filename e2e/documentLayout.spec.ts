import { expect, test } from '@playwright/test';

import { buildBlankDesign, buildRecord, NO_IMAGES } from '@/__tests__/support/documentFactories';
import {
  buildCabinSize,
  buildCatalogOption,
  buildDesign,
  buildDoorFinish,
} from '@/__tests__/support/factories';
import { buildIssueSet } from '@/documents/pdf/buildIssueSet';
import { buildProposal } from '@/documents/pdf/buildProposal';
import { computeContentSize, getPageSetup } from '@/documents/pdf/pageSetup';

/** Fills every text to its limit with `phrase`, in a cabin with every part. */
function buildLongestContent(phrase) {
  const fill = (length) => phrase.repeat(length).slice(0, length);
  const buildOption = (surface) =>
    buildCatalogOption({ surface, name: fill(60), code: fill(40), fireClass: fill(40), active: false });
  return {
    projectName: fill(60),
    notes: fill(1000),
    job: {
      clientName: fill(100),
      siteAddress: fill(200),
      liftReference: fill(40),
      cabinCount: 99,
      landingDoorCount: 99,
    },
    company: {
      companyName: fill(80),
      companyEmail: fill(100),
      companyPhone: fill(40),
      companyAddress: fill(200),
    },
    design: buildDesign({
      door: buildOption('door'),
      doorFinish: buildDoorFinish({ name: fill(60) }),
      walls: { left: buildOption('wall'), rear: buildOption('wall'), right: buildOption('wall') },
      ceiling: buildOption('ceiling'),
      floor: buildOption('floor'),
      bumperRailCount: 2,
    }),
  };
}

const CONTENTS_BY_CASE = {
  'a blank Draft': { design: buildBlankDesign() },
  'the smallest cabin': {
    design: buildDesign({
      size: buildCabinSize(700, 700, { cabinHeightMm: 2000, doorWidthMm: 550, doorHeightMm: 1900 }),
    }),
  },
  'the largest through-car, in inches, with notes of 100 lines': {
    units: 'inches',
    notes: 'List item\n'.repeat(100),
    design: buildDesign({
      size: buildCabinSize(2400, 3100, { cabinHeightMm: 3000, doorWidthMm: 2300, doorHeightMm: 2900 }),
      secondEntranceWall: 'rear',
      wallLayout: 'grid',
    }),
  },
  'the longest texts in the widest letter': buildLongestContent('W'),
  'the longest texts in Hindi': buildLongestContent('मुख्य लॉबी की यात्री लिफ़्ट '),
  'the longest texts in Arabic': buildLongestContent('مصعد الردهة الرئيسية '),
};

async function expectPagesToFit(page, { html, pageSetup }) {
  await page.setContent(html);

  const pageSizes = await page
    .locator('.page')
    .evaluateAll((elements) =>
      elements.map((element) => ({ widthPx: element.scrollWidth, heightPx: element.scrollHeight })),
    );

  const { widthPx, heightPx } = computeContentSize(pageSetup);
  expect(pageSizes).not.toHaveLength(0);
  expect(pageSizes.filter((size) => size.widthPx > widthPx || size.heightPx > heightPx)).toEqual([]);
}

for (const [caseName, content] of Object.entries(CONTENTS_BY_CASE)) {
  test(`no page overflows A4 or Letter with ${caseName}`, async ({ page }) => {
    const record = buildRecord(content);
    const options = Array(3).fill({ content: record.content, images: NO_IMAGES });

    for (const pageSetup of [getPageSetup('GB'), getPageSetup('US')]) {
      await expectPagesToFit(page, buildIssueSet(record, NO_IMAGES, pageSetup));
      await expectPagesToFit(page, buildProposal(options, new Date(), pageSetup));
    }
  });
}
