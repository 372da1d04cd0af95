import { expect, type Page } from '@playwright/test';

import type { ScreenTours } from './types';
import { seedCompleteProject } from '../support/api';
import { waitForCabin } from '../support/cabin';
import { createSession, openApp } from '../support/signIn';
import { chooseOption, runProjectAction, tapButton } from '../support/wizard';

async function openDetails(page: Page): Promise<void> {
  const session = await createSession(page);
  await seedCompleteProject(session, {
    name: 'Harbour Hotel',
    cabinWidthMm: 1600,
    cabinDepthMm: 1400,
    cabinHeightMm: 2400,
    doorWidthMm: 900,
    doorHeightMm: 2100,
  });
  await openApp(page, session);
  await runProjectAction(page, 'Harbour Hotel', 'Edit design');
  await tapButton(page, 'Size & fittings');
  await waitForCabin(page);
}

async function chooseTile(page: Page, groupName: string, name: string): Promise<void> {
  await page.getByRole('radiogroup', { name: groupName, exact: true }).getByRole('radio', { name }).click();
  await waitForCabin(page);
}

export const detailsTours: ScreenTours = {
  async 'size and fittings'(page, captureState) {
    await openDetails(page);
    await captureState('details-size');

    await page.getByRole('button', { name: /checklist/ }).click();
    await expect(page.getByRole('dialog', { name: 'Accessibility' })).toBeVisible();
    await captureState('details-checklist');
    await tapButton(page, 'Dismiss');

    await chooseOption(page, 'Entrances');
    await chooseTile(page, 'Second entrance', 'Rear');
    await captureState('details-entrances');
    await page.getByRole('button', { name: 'See why' }).click();
    await expect(page.getByRole('dialog', { name: 'Adjusted to fit' })).toBeVisible();
    await captureState('details-adjustments');
    await tapButton(page, 'Dismiss');
    await tapButton(page, 'View full screen');
    await waitForCabin(page);
    await captureState('details-full-screen');
    await tapButton(page, 'Close');
    await expect(
      page.getByRole('radiogroup', { name: 'Second entrance' }).getByRole('radio', { name: 'Rear' }),
    ).toBeChecked();
    await chooseTile(page, 'Second entrance', 'None');
    await chooseTile(page, 'Front door position', 'Left');
    await page.getByText('This door style opens from the centre').scrollIntoViewIfNeeded();
    await captureState('details-front-door');

    await chooseOption(page, 'Fittings');
    for (const fitting of ['Trim', 'Handrail', 'Mirror', 'Bumpers']) {
      await chooseTile(page, 'Fitting', fitting);
      await captureState(`details-${fitting.toLowerCase()}`);
    }
    await chooseOption(page, 'Controls');
    await page.getByRole('textbox', { name: 'Floor labels' }).fill('B, G, 1-5');
    await page.getByRole('img', { name: 'Floor buttons' }).scrollIntoViewIfNeeded();
    await waitForCabin(page);
    await captureState('details-controls');

    await chooseOption(page, 'Notes');
    await waitForCabin(page);
    await captureState('details-notes');

    await chooseOption(page, 'Size');
    await chooseOption(page, 'ft, in');
    await page.getByRole('textbox', { name: 'Width, feet', exact: true }).fill('9');
    await tapButton(page, 'Save details');
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await waitForCabin(page);
    await captureState('details-invalid-feet');
    await tapButton(page, '1/2 inch');
    await expect(page.getByRole('textbox', { name: 'Width, inches', exact: true })).toHaveValue('3 1/2');
  },
};
