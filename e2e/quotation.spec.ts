import { expect } from '@playwright/test';

import { COMPARISON_VIEW } from '@/config/graphics';

import { seedCompleteProject } from './support/api';
import { disableWebGl } from './support/cabin';
import { test } from './support/fixtures';
import { exportPdf, readSharedPdf } from './support/pdf';
import { confirmPrint, pickPrint } from './support/prints';
import { createSession, openApp, signIn } from './support/signIn';
import { openNewSummary, openSummary } from './support/summary';
import { chooseOption, finishFromCeilingStep, openProject, selectWall, tapButton } from './support/wizard';

const PROJECT_NAME = 'Grand Hotel';
const DUPLICATE_NAME = 'Grand Hotel copy';

async function designHotelLift(page) {
  await tapButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Name' }).fill(PROJECT_NAME);
  await page.getByRole('radio', { name: 'Office or hotel' }).click();
  await tapButton(page, 'Create project');

  await chooseOption(page, 'Centre opening, two panel');
  await tapButton(page, 'Next');
  await chooseOption(page, 'Walnut veneer');
  await selectWall(page, 'Rear wall');
  await chooseOption(page, 'White marble');
  await tapButton(page, 'Next');
  await pickPrint(page);
  await confirmPrint(page);

  await tapButton(page, 'Size & fittings');
  await chooseOption(page, 'Fittings');
  await chooseOption(page, 'Flat');
  await tapButton(page, 'Save details');
  await finishFromCeilingStep(page);
}

async function duplicateWithAnotherFloor(page) {
  await tapButton(page, 'Project actions');
  await tapButton(page, 'Duplicate');
  await openProject(page, DUPLICATE_NAME);
  await chooseOption(page, 'Herringbone oak');
  await tapButton(page, 'Finish');
}

async function openComparison(page, otherProjectName) {
  await tapButton(page, 'Project actions');
  await tapButton(page, 'Compare');
  await page.getByRole('dialog').getByRole('button', { name: otherProjectName }).click();
}

test("the PDF of a new user's hotel lift has every choice that they made", async ({ page }) => {
  await disableWebGl(page);
  await signIn(page);
  await designHotelLift(page);

  const { text } = await exportPdf(page);

  expect(text).toMatch(
    /1600 × 1400 .* Side walls Step 2 Walnut veneer .* Rear wall Step 2 White marble .* Custom print .* Handrail Flat/s,
  );
});

test('a duplicate with another floor differs only in its floor and its mass', async ({ page }) => {
  await disableWebGl(page);
  await openNewSummary(page, { name: PROJECT_NAME, currentStep: 4 });
  await duplicateWithAnotherFloor(page);

  await openComparison(page, PROJECT_NAME);

  await expect(page.getByRole('heading', { name: '2 differences' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Floors' })).toHaveText(/Herringbone oak.*Bordered marble/s);
  await expect(page.getByRole('group', { name: 'Estimated finish mass' })).toBeVisible();
});

test('a comparison is exported as one page with a picture of each design', async ({ page }) => {
  const session = await createSession(page);
  await seedCompleteProject(session, { name: 'Steel', doorFinish: 'Hairline stainless' });
  await seedCompleteProject(session, { name: PROJECT_NAME });
  await openApp(page, session);
  await openSummary(page, PROJECT_NAME);
  await openComparison(page, 'Steel');

  await tapButton(page, 'Export proposal');

  const { pageTexts, images } = await readSharedPdf(page);
  expect(pageTexts).toEqual([expect.stringMatching(/Grand Hotel .* Steel .* Chosen Chosen/)]);
  expect(images.filter(({ height }) => height === COMPARISON_VIEW.height)).toHaveLength(2);
});
