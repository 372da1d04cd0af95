import { expect } from '@playwright/test';

import type { ScreenTours } from './types';
import { waitForCabin } from '../support/cabin';
import { openStaffCatalog } from '../support/catalog';
import { chooseOption, tapButton } from '../support/wizard';

export const catalogTours: ScreenTours = {
  async 'staff catalog'(page, captureState) {
    const scrollToSection = (name: string) =>
      page.getByRole('heading', { name }).evaluate((heading) => heading.parentElement?.scrollIntoView());

    await openStaffCatalog(page, 'Walls');
    await expect(page.getByRole('button', { name: 'WL-03' }).locator('img')).toBeVisible();
    await captureState('catalog-list');

    await tapButton(page, 'New option');
    await waitForCabin(page);
    await captureState('catalog-option-new');

    await tapButton(page, 'Add to catalogue');
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await captureState('catalog-option-errors');

    await tapButton(page, 'Go back');
    await page.getByRole('button', { name: 'WL-06' }).click();
    await waitForCabin(page);
    await scrollToSection('Appearance');
    await captureState('catalog-option-appearance');

    await scrollToSection('Listing');
    await captureState('catalog-option-listing');

    await tapButton(page, 'Go back');
    await chooseOption(page, 'Doors');
    await page.getByRole('button', { name: 'DR-04' }).click();
    await waitForCabin(page);
    await scrollToSection('Finishes');
    await captureState('catalog-door-finishes');

    await tapButton(page, 'New finish');
    await expect(page.getByLabel('Finish name')).toBeVisible();
    await captureState('catalog-door-finish-new');
  },
};
