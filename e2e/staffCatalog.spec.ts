import { randomUUID } from 'node:crypto';

import { expect, type Locator } from '@playwright/test';
import sharp from 'sharp';

import type { AuthSession, CatalogOption, NewCatalogOption } from '@/types/api';

import { seedCompleteProject, sendApiRequest } from './support/api';
import { disableWebGl } from './support/cabin';
import { openStaffCatalog } from './support/catalog';
import { test } from './support/fixtures';
import { createTestFile, createTestImage, pickImage } from './support/images';
import { openWallsStep } from './support/materials';
import { readCabinQuadrants } from './support/prints';
import { createSession, openApp, signIn } from './support/signIn';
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

test('a wall that staff add reaches a designer in 3D without a reload', async ({
  page: staff,
  otherPage: designer,
}) => {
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
});

test("a project's picture follows a change of its wall's appearance", async ({ page }) => {
  const staffSession = await createStaffSession(page);
  const wall = await seedOption(staffSession, { surface: 'wall', name: 'Signal', baseColor: '#D02020' });
  const session = await createSession(page);
  await seedCompleteProject(session, { name: 'Fire station', wallOptionId: wall.id });
  await openApp(page, session);
  const thumbnail = page.getByTestId('project-thumbnail');
  await expect.poll(() => measureRedness(thumbnail)).toBeGreaterThan(20);

  await sendApiRequest(staffSession, 'PATCH', `/staff/catalog/${wall.id}`, { baseColor: '#2020D0' });

  await expect.poll(() => measureRedness(thumbnail)).toBeLessThan(-20);
});
