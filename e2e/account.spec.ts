import { expect } from '@playwright/test';
import sharp from 'sharp';

import { confirmProfileAction, renameOffline, signInWithProject } from './support/account';
import { sendApiRequest, listProjects } from './support/api';
import { disableWebGl } from './support/cabin';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';
import { dropNextResponse } from './support/network';
import { signIn, signInThroughScreens } from './support/signIn';
import { seedPrint } from './support/summary';

test.beforeEach(({ page }) => disableWebGl(page));

test('signing out revokes the tokens', async ({ page }) => {
  const session = await signIn(page);

  await Promise.all([page.waitForResponse(`${API_URL}/auth/logout`), confirmProfileAction(page, 'Sign out')]);

  await expect(listProjects(session)).rejects.toThrow('returned 401');
});

test('a refresh whose response is lost is repeated and signs nobody out', async ({ page }) => {
  const { session } = await signInWithProject(page, 'Lobby A');
  await renameOffline(page, 'Lobby A', 'Tower B');
  await page.route(`${API_URL}/**`, (route) => {
    const hasExpiredToken = route.request().headers().authorization === `Bearer ${session.accessToken}`;
    return hasExpiredToken ? route.fulfill({ status: 401 }) : route.fallback();
  });
  await dropNextResponse(page, 'POST', '/auth/refresh');

  await page.context().setOffline(false);

  await expect.poll(() => listProjects(session)).toMatchObject([{ name: 'Tower B' }]);
  await expect(page.getByRole('heading', { name: 'My Projects' })).toBeVisible();
});

test.describe('after account deletion', () => {
  test('the same number starts empty and cannot read the old files', async ({ page }) => {
    const { session, project } = await signInWithProject(page, 'Lobby A');
    const buffer = await sharp({ create: { width: 512, height: 512, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    const { id: fileId } = await seedPrint(session, project, buffer);

    await confirmProfileAction(page, 'Delete account');
    const newSession = await signInThroughScreens(page, session.user.phone);

    await expect(page.getByText('No projects yet')).toBeVisible();
    await expect(sendApiRequest(newSession, 'GET', `/files/${fileId}`)).rejects.toThrow('returned 404');
  });
});
