import { expect, type Page, test } from '@playwright/test';
import sharp from 'sharp';

import {
  confirmProfileAction,
  openProfile,
  renameOffline,
  signInWithProject,
  submitDisplayName,
} from './support/account';
import { sendApiRequest, listProjects } from './support/api';
import { disableWebGl } from './support/cabin';
import { API_URL } from './support/environment';
import { dropNextResponse } from './support/network';
import { signIn } from './support/signIn';
import { seedPrint } from './support/summary';
import { tapButton } from './support/wizard';
import type { AuthSession } from '../frontend/types/api';

test.beforeEach(({ page }) => disableWebGl(page));

test('a display name is saved on the server and shown after a restart', async ({ page }) => {
  const session = await signIn(page);
  await openProfile(page);
  await tapButton(page, 'Add your name');

  await submitDisplayName(page, 'Studio North');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await openProfile(page);

  await expect(page.getByText('Studio North')).toBeVisible();
  expect(await sendApiRequest(session, 'GET', '/me')).toMatchObject({ displayName: 'Studio North' });
});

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

test.describe('after a session expires with a queued edit', () => {
  async function expireSession(page: Page): Promise<AuthSession> {
    const { session } = await signInWithProject(page, 'Lobby A');
    await renameOffline(page, 'Lobby A', 'Tower B');
    await sendApiRequest(session, 'POST', '/auth/logout');
    await page.context().setOffline(false);
    await expect(page.getByText('Your session has expired.')).toBeVisible();
    return session;
  }

  test("the same user's next sign-in sends it", async ({ page }) => {
    const { user } = await expireSession(page);

    const session = await signIn(page, user.phone);

    await expect.poll(() => listProjects(session)).toMatchObject([{ name: 'Tower B' }]);
  });

  test('another user neither sees nor sends it', async ({ page }) => {
    await expireSession(page);
    const sentMethods: string[] = [];
    page.on('request', (request) => sentMethods.push(request.method()));

    await signIn(page);

    await expect(page.getByText('No projects yet')).toBeVisible();
    expect(sentMethods).not.toContain('PATCH');
  });
});

test.describe('after account deletion', () => {
  test('the same number starts empty and cannot read the old files', async ({ page }) => {
    const { session, project } = await signInWithProject(page, 'Lobby A');
    const buffer = await sharp({ create: { width: 512, height: 512, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    const { id: fileId } = await seedPrint(session, project, buffer);

    await confirmProfileAction(page, 'Delete account');
    const newSession = await signIn(page, session.user.phone);

    await expect(page.getByText('No projects yet')).toBeVisible();
    await expect(sendApiRequest(newSession, 'GET', `/files/${fileId}`)).rejects.toThrow('returned 404');
  });
});
