import { randomUUID } from 'node:crypto';

import { expect, type Locator, test } from '@playwright/test';
import sharp from 'sharp';

import type { AuthSession, CatalogOption, NewCatalogOption } from '@/types/api';

import { seedCompleteProject, sendApiRequest } from './support/api';
import { disableWebGl } from './support/cabin';
import { openStaffCatalog } from './support/catalog';
import { createTestFile, createTestImage, pickImage } from './support/images';
import { openWallsStep } from './support/materials';
import { dropNextResponse } from './support/network';
import { readCabinQuadrants } from './support/prints';
import { signIn } from './support/signIn';
import { createStaffSession } from './support/staff';
import { chooseOption, tapButton } from './support/wizard';

function seedOption(staffSession: AuthSession, values: Omit<NewCatalogOption, 'code'>) {
  return sendApiRequest<CatalogOption>(staffSession, 'POST', '/staff/catalog', {
    ...values,
    code: randomUUID().slice(0, 8),
  });
}

/** Returns the mean of the red channel minus that of the blue. */
async function measureRedness(picture: Locator) {
  const [red, , blue] = (await sharp(await picture.screenshot()).stats()).channels;
  return (red?.mean ?? 0) - (blue?.mean ?? 0);
}

test('a wall that staff add reaches a designer in 3D without a reload', async ({ page: staff, browser }) => {
  const designer = await (await browser.newContext()).newPage();
  await openWallsStep(designer, await signIn(designer), 'Nursery');
  await disableWebGl(staff);
  await openStaffCatalog(staff, 'Walls');
  await tapButton(staff, 'New wall');
  await staff.getByRole('textbox', { name: 'Name' }).fill('Colour blocks');
  await staff.getByRole('textbox', { name: 'Category' }).fill('Playful');
  await chooseOption(staff, 'Texture');
  await tapButton(staff, 'Upload image');
  await pickImage(staff, await createTestFile('blocks.png', createTestImage().png()));
  await expect(staff.getByRole('button', { name: 'Replace image' })).toBeVisible();

  await tapButton(staff, 'Add to catalogue');
  await chooseOption(designer, 'Playful');
  await chooseOption(designer, 'Colour blocks');

  // Only the texture has four saturated colors.
  await expect.poll(() => readCabinQuadrants(designer)).toHaveLength(4);
  await designer.context().close();
});

test('a retry after a lost response adds the option once', async ({ page }) => {
  await disableWebGl(page);
  await openStaffCatalog(page, 'Doors');
  await page.getByRole('button', { name: 'DR-02' }).click();
  await tapButton(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'New door' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Goods door');
  await dropNextResponse(page, 'POST', '/staff/catalog');
  await tapButton(page, 'Add to catalogue');
  await expect(page.getByRole('alert')).toBeVisible();

  await tapButton(page, 'Add to catalogue');

  await expect(page.getByRole('button', { name: 'Move Goods door' })).toHaveCount(1);
});

test("a project's picture follows a change of its wall's appearance", async ({ page }) => {
  const staffSession = await createStaffSession(page);
  const wall = await seedOption(staffSession, { surface: 'wall', name: 'Signal', baseColor: '#D02020' });
  await seedCompleteProject(await signIn(page), { name: 'Fire station', wallOptionId: wall.id });
  await page.reload();
  const thumbnail = page.getByTestId('project-thumbnail');
  await expect.poll(() => measureRedness(thumbnail)).toBeGreaterThan(20);

  await sendApiRequest(staffSession, 'PATCH', `/staff/catalog/${wall.id}`, { baseColor: '#2020D0' });

  await expect.poll(() => measureRedness(thumbnail)).toBeLessThan(-20);
});
