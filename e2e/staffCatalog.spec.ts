import { expect, type Page, test } from '@playwright/test';

import { disableWebGl } from './support/cabin';
import { openStaffCatalog } from './support/catalog';
import { createTestFile, createTestImage, pickImage } from './support/images';
import { readCabinQuadrants } from './support/prints';
import { signIn } from './support/signIn';
import { chooseOption, createProject, tapButton } from './support/wizard';

// Only the texture has four saturated colors; the option's base color is grey.
async function expectTestTextureInCabin(page: Page) {
  await expect.poll(() => readCabinQuadrants(page)).toHaveLength(4);
}

test('a wall that staff add reaches a designer in 3D, and stays in the project after its retirement', async ({
  page: staff,
  browser,
}) => {
  const designer = await (await browser.newContext()).newPage();
  await signIn(designer);
  await createProject(designer, 'Nursery');
  await chooseOption(designer, 'Centre opening, two panel');
  await tapButton(designer, 'Next');

  await test.step('staff preview and add the wall', async () => {
    await openStaffCatalog(staff, 'Walls');
    await tapButton(staff, 'New option');
    await staff.getByRole('textbox', { name: 'Name' }).fill('Colour blocks');
    await chooseOption(staff, 'Laminate');
    await tapButton(staff, 'Upload texture');
    await pickImage(staff, await createTestFile('blocks.png', createTestImage().png()));
    await expectTestTextureInCabin(staff);
    await staff.getByRole('textbox', { name: 'Order' }).fill('0');
    await tapButton(staff, 'Add to catalogue');
  });

  await test.step('the designer uses it without a reload', async () => {
    await chooseOption(designer, 'Colour blocks');
    await expectTestTextureInCabin(designer);
  });

  await test.step('staff retire it', async () => {
    const optionRow = staff.getByRole('button', { name: 'Colour blocks' });
    await optionRow.click();
    await staff.getByRole('switch', { name: 'Active' }).click();
    await tapButton(staff, 'Save changes');
    await expect(optionRow).toContainText('Retired');
  });

  await expect(designer.getByText('Discontinued')).toBeVisible();
  await expect(designer.getByRole('radio', { name: 'Colour blocks' })).toBeHidden();
  await expectTestTextureInCabin(designer);
  await designer.context().close();
});

test('a code that differs from an existing one only in letter case is a field error', async ({ page }) => {
  await disableWebGl(page);
  await openStaffCatalog(page, 'Walls');
  await page.getByRole('button', { name: 'WL-02' }).click();

  await page.getByRole('textbox', { name: 'Code' }).fill('wl-01');
  await tapButton(page, 'Save changes');

  await expect(page.getByText('Another option already has this code.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeFocused();
});
