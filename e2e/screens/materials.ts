import { expect } from '@playwright/test';

import type { ScreenTours } from './types';
import { waitForCabin } from '../support/cabin';
import { openWallsStep, pickSamplePhoto, waitForTexture } from '../support/materials';
import { signIn } from '../support/signIn';
import { chooseOption, tapButton } from '../support/wizard';

export const materialTours: ScreenTours = {
  async 'own sample'(page, captureState) {
    await openWallsStep(page, await signIn(page), 'Harbour Hotel');
    await tapButton(page, 'About Walnut veneer');
    await expect(page.getByText('200 mm')).toBeVisible();
    await captureState('about-option');
    await tapButton(page, 'Done');
    // A closing sheet returns the focus to its button, which scrolls the options.
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await tapButton(page, 'Your sample');
    await expect(page.getByRole('button', { name: 'Take a photo' })).toBeVisible();
    await captureState('sample-source');

    await chooseOption(page, 'Plain colour');
    await waitForCabin(page);
    await captureState('sample-color');

    await chooseOption(page, 'Photo');
    await pickSamplePhoto(page);
    await captureState('sample-corners');

    await tapButton(page, 'Next');
    await waitForTexture(page);
    await captureState('sample-settings');

    await page.getByRole('textbox', { name: 'Name' }).fill('Lobby marble');
    await page.getByRole('textbox', { name: 'Supplier reference' }).fill('EX-2041');
    await tapButton(page, 'Use on all walls');
    await tapButton(page, 'About Lobby marble');
    await expect(page.getByRole('dialog').getByText('EX-2041')).toBeVisible();
    await captureState('about-sample');
  },
};
