import { expect, test } from '@playwright/test';

import { waitForCabin } from './support/cabin';
import { createTestFile, createTestImage } from './support/images';
import { exportPdf } from './support/pdf';
import { confirmPrint, pickPrint } from './support/prints';
import { signIn } from './support/signIn';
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
  // Unlike flat colors, gradients change when the server re-encodes them, as a photograph does.
  await pickPrint(page, await createTestFile('print.jpg', createTestImage().rotate(20).blur(30).jpeg()));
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

test('a new user designs a hotel lift, compares it with a duplicate and exports both', async ({ page }) => {
  await signIn(page);
  await designHotelLift(page);
  await duplicateWithAnotherFloor(page);
  const duplicatePdf = await exportPdf(page);

  await tapButton(page, 'Project actions');
  await tapButton(page, 'Compare');
  await page.getByRole('dialog').getByRole('button', { name: PROJECT_NAME }).click();
  await waitForCabin(page);
  const differentRows = page.getByRole('group').filter({ hasText: 'Different' });
  await expect(differentRows).toHaveText([
    /^Floors.*Herringbone oak.*White marble/s,
    /^Estimated finish mass/,
  ]);

  await tapButton(page, `Summary of ${PROJECT_NAME}`);
  const originalPdf = await exportPdf(page);

  expect(originalPdf.text).toContain('White marble FL-04 Polished No 2.24 m² 121 kg');
  expect(duplicatePdf.text).toContain('Herringbone oak FL-12 Satin No 2.24 m² 25 kg');
  for (const { text, images } of [originalPdf, duplicatePdf]) {
    expect(text).toMatch(
      /1600 × 1400 .* Side walls Walnut veneer .* Rear wall White marble .* Handrail Flat/,
    );
    expect(images.filter((image) => image.pageNumber === 3)).toHaveLength(1);
  }
});
