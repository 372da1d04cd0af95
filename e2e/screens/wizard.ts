import { expect } from '@playwright/test';

import type { Catalog } from '@/types/api';

import type { ScreenTours } from './types';
import { seedCompleteProject } from '../support/api';
import { waitForCabin } from '../support/cabin';
import { API_URL } from '../support/environment';
import { holdRequests } from '../support/heldRequests';
import { signIn } from '../support/signIn';
import { chooseOption, createProject, runProjectAction, tapButton } from '../support/wizard';

export const wizardTours: ScreenTours = {
  async 'wizard steps'(page, captureState) {
    async function captureCabinState(stateName: string): Promise<void> {
      await waitForCabin(page);
      await captureState(stateName);
    }

    await signIn(page);
    await createProject(page, 'Lobby A');
    await captureCabinState('wizard-blank');

    await chooseOption(page, 'Centre opening, two panel');
    await chooseOption(page, 'Champagne hairline');
    await captureCabinState('wizard-doors');

    await tapButton(page, 'Next');
    await chooseOption(page, 'Walnut veneer');
    await captureCabinState('wizard-walls');
    await tapButton(page, 'All walls');
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState('wizard-wall-target');
    await tapButton(page, 'Dismiss');

    await tapButton(page, 'Next');
    await chooseOption(page, 'Backlit sky print');
    await captureCabinState('wizard-ceiling');
    await page.getByRole('switch').click();
    await captureCabinState('wizard-lights-off');
    await page.getByRole('switch').click();

    await tapButton(page, 'Next');
    await chooseOption(page, 'Bordered marble');
    await captureCabinState('wizard-floors');

    await tapButton(page, 'Cabin details');
    await captureCabinState('cabin-details');
    await chooseOption(page, 'Flat');
    await page.getByRole('textbox', { name: 'Notes' }).fill('Match the veneer to the lobby. '.repeat(33));
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await captureCabinState('cabin-details-long-notes');
  },

  async 'wizard with a discontinued option'(page, captureState) {
    await page.route(`${API_URL}/catalog`, async (route) => {
      const response = await route.fetch();
      const catalog: Catalog = await response.json();
      const options = catalog.options.map((option) => ({ ...option, active: option.code !== 'WL-14' }));
      await route.fulfill({ response, json: { ...catalog, options } });
    });
    await page.route(`${API_URL}/catalog?*`, (route) => route.fulfill({ status: 204 }));
    await seedCompleteProject(await signIn(page), { name: 'Lobby A', currentStep: 2 });
    await page.reload();
    await runProjectAction(page, 'Lobby A', 'Edit design');
    await expect(page.getByText('Discontinued')).toBeVisible();
    await waitForCabin(page);
    await captureState('wizard-discontinued');
  },

  async 'wizard loading'(page, captureState) {
    const failRequests = await holdRequests(page, '/catalog');
    await signIn(page);
    await createProject(page, 'Lobby A');
    await captureState('wizard-loading');

    await failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState('wizard-error');
  },
};
