import { expect } from '@playwright/test';

import type { ScreenTours } from './types';
import { seedCompleteProject } from '../support/api';
import { waitForCabin } from '../support/cabin';
import { openStaffCatalog, showStaffCatalog } from '../support/catalog';
import { pickSamplePhoto, waitForTexture } from '../support/materials';
import { signInAsStaff } from '../support/staff';
import { chooseOption, tapButton } from '../support/wizard';

export const catalogTours: ScreenTours = {
  async 'staff catalog options'(page, captureState) {
    const scrollToSection = (name: string) =>
      page.getByRole('heading', { name }).evaluate((heading) => heading.parentElement?.scrollIntoView());

    await openStaffCatalog(page, 'Walls');
    await expect(page.getByRole('button', { name: 'WL-03' }).locator('img')).toBeVisible();
    await captureState('catalog-list');

    await page
      .getByRole('button', { name: /^Move / })
      .nth(1)
      .click();
    await captureState('catalog-reorder');
    await tapButton(page, 'Stop moving');

    await tapButton(page, 'New wall');
    await waitForCabin(page);
    await captureState('catalog-option-new');

    await page.getByRole('textbox', { name: 'Name' }).fill('Verde Alpi');
    await tapButton(page, 'Add to catalogue');
    await expect(page.getByText('Add a photo and mark its corners.')).toBeInViewport({ ratio: 1 });
    await captureState('catalog-option-errors');

    await tapButton(page, 'Add photo');
    await pickSamplePhoto(page);
    await tapButton(page, 'Next');
    await waitForTexture(page);
    await page.getByRole('radiogroup', { name: 'Source' }).evaluate((group) => group.scrollIntoView());
    await captureState('catalog-option-photo');

    await tapButton(page, 'Go back');
    await tapButton(page, 'Discard');
    await chooseOption(page, 'Doors');
    await page.getByRole('button', { name: 'DR-01' }).click();
    await waitForCabin(page);
    await scrollToSection('Finishes');
    await captureState('catalog-door-finishes');

    await scrollToSection('Specifications');
    await captureState('catalog-option-specifications');

    await page.getByRole('switch', { name: 'Active' }).click();
    await expect(page.getByRole('heading', { name: 'Retire it?' })).toBeVisible();
    await captureState('catalog-option-retirement');
  },

  async 'staff catalog finishes and templates'(page, captureState) {
    await seedCompleteProject(await signInAsStaff(page), { name: 'Showroom' });
    await page.reload();
    await showStaffCatalog(page, 'Door finishes');
    const finishRow = page.getByRole('button', { name: /On \d+ door/ }).first();
    await expect(finishRow.locator('img')).toBeVisible();
    await captureState('catalog-finishes');

    await finishRow.click();
    await waitForCabin(page);
    await captureState('catalog-finish');

    await tapButton(page, 'Go back');
    await chooseOption(page, 'Templates');
    await expect(page.getByRole('button', { name: /^Retire / }).first()).toBeVisible();
    await captureState('catalog-templates');

    await tapButton(page, 'New template');
    await waitForCabin(page);
    await captureState('catalog-template-new');
  },
};
