import { expect, type Route } from '@playwright/test';

import type { ScreenTours } from './types';
import { openProfile, renameOffline, signInWithProject, submitDisplayName } from '../support/account';
import { disableWebGl } from '../support/cabin';
import { API_URL } from '../support/environment';
import { signIn } from '../support/signIn';
import { openTab, seedTicket } from '../support/tickets';
import { tapButton } from '../support/wizard';

const LONGEST_NAME = 'Wolverhampton and Featherstonehaugh Interior Architects Ltd.';

export const profileTours: ScreenTours = {
  async profile(page, captureState) {
    await signIn(page);
    await openProfile(page);
    await captureState('profile-without-name');

    await tapButton(page, 'Add your name');
    await submitDisplayName(page, `${LONGEST_NAME} UK`);
    await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
    await captureState('profile-name-too-long');

    await submitDisplayName(page, LONGEST_NAME);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await captureState('profile-long-name');

    const pendingRoute = new Promise<Route>((resolve) => page.route(`${API_URL}/me`, resolve));
    await tapButton(page, 'Edit name');
    await submitDisplayName(page, 'Studio North');
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
    await captureState('profile-name-saving');
    await (await pendingRoute).continue();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await captureState('profile');

    await page.getByRole('button', { name: 'Appearance' }).click();
    await expect(page.getByRole('dialog', { name: 'Appearance' })).toBeVisible();
    await captureState('profile-appearance');
  },

  async 'profile offline'(page, captureState) {
    await disableWebGl(page);
    await signInWithProject(page, 'Lobby A');
    await renameOffline(page, 'Lobby A', 'Tower B');
    await openProfile(page);
    await captureState('profile-offline');

    await tapButton(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText("1 change hasn't synced yet.");
    await captureState('profile-sign-out-warning');
    await tapButton(page, 'Cancel');

    await tapButton(page, 'Delete account');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
    await expect(page.getByRole('alert')).toContainText("You're offline.");
    await captureState('profile-delete-account-offline');
  },

  async recovery(page, captureState) {
    const ticket = await seedTicket(await signIn(page));
    // A subject that is not a string makes the Support screen throw while rendering.
    const json = { items: [{ ...ticket, subject: {} }], nextCursor: null };
    await page.route(`${API_URL}/tickets`, (route) => route.fulfill({ json }));
    await openTab(page, 'Support');
    await expect(page.getByRole('button', { name: 'Restart Liftelier' })).toBeVisible();
    await captureState('recovery');
  },
};
