import { expect } from '@playwright/test';

import type { ScreenTours } from './types';
import { renameOffline, signInWithProject } from '../support/account';
import { sendApiRequest } from '../support/api';
import { waitForCabin } from '../support/cabin';
import { API_URL } from '../support/environment';
import { openCeilingStep } from '../support/prints';

export const syncTours: ScreenTours = {
  async 'changes on another phone'(page, captureState) {
    const { session, project } = await signInWithProject(page, 'Lobby A');
    await renameOffline(page, 'Lobby A', 'Tower B');
    await sendApiRequest(session, 'DELETE', `/projects/${project.id}`);
    await page.context().setOffline(false);
    await expect(page.getByText('No projects yet')).toBeVisible();
    await captureState('sync-notice');

    await sendApiRequest(session, 'DELETE', '/me');
    await expect(page.getByText('Your account was deleted.')).toBeVisible();
    await captureState('sync-account-deleted');
  },

  async 'missing textures'(page, captureState) {
    await page.route(`${API_URL}/files/*`, (route) => route.abort());
    await openCeilingStep(page);
    await expect(page.getByText("Some finishes haven't loaded yet")).toBeVisible();
    await waitForCabin(page);
    await captureState('sync-missing-textures');
  },
};
