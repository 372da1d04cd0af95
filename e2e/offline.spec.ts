import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { renameOffline, signInWithProject } from './support/account';
import {
  sendApiRequest,
  getOptionIdsByCode,
  listProjects,
  seedCompleteProject,
  seedProject,
} from './support/api';
import { captureCabinPixels, computePixelDifference, disableWebGl } from './support/cabin';
import { API_URL } from './support/environment';
import { test } from './support/fixtures';
import { createTestImage } from './support/images';
import { disconnectApi, reconnectApi, waitForPrefetch } from './support/network';
import { fetchStoredFile } from './support/prints';
import { createSession, openApp, signIn } from './support/signIn';
import { seedPrint } from './support/summary';
import {
  advanceToCeilingStep,
  chooseOption,
  createProject,
  finishFromCeilingStep,
  openProject,
  tapButton,
} from './support/wizard';
import type { AuthSession } from '../frontend/types/api';

const DOOR_NAME = 'Centre opening, two panel';

async function waitForSync(page: Page): Promise<void> {
  await expect(page.getByText(/^(Saved on this phone|Saving…)$/)).toHaveCount(0);
}

async function reconnectAndSync(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await waitForSync(page);
}

test.describe('an offline cold start', () => {
  test.use({ shouldPrefetch: true });

  test('lists the cached projects with the banner and thumbnails', async ({ page }) => {
    const session = await createSession(page);
    await seedCompleteProject(session, { name: 'Lobby A' });
    await openApp(page, session);
    await expect.poll(() => listProjects(session)).toMatchObject([{ thumbnailFileId: expect.any(String) }]);
    await disableWebGl(page);

    await disconnectApi(page);
    await page.reload();

    await expect(page.getByText("You're offline.")).toBeVisible();
    await expect(page.getByText('Lobby A')).toBeVisible();
    await expect(page.getByTestId('project-thumbnail').locator('img')).toBeVisible();
  });

  test('renders options that were never displayed exactly as it does online', async ({ page }) => {
    const session = await signIn(page);
    await waitForPrefetch(page, session);
    await disconnectApi(page);
    await page.reload();

    await createProject(page, 'Lobby A');
    await chooseOption(page, DOOR_NAME);
    await tapButton(page, 'Next');
    await chooseOption(page, 'Walnut veneer');
    const offlinePixels = await captureCabinPixels(page);
    await reconnectApi(page);
    await page.reload();
    await openProject(page, 'Lobby A');

    await expect(page.locator('canvas')).toBeVisible();
    expect(computePixelDifference(await captureCabinPixels(page), offlinePixels)).toBe(0);
  });
});

test.describe('replay', () => {
  test.use({ shouldPrefetch: true });
  test.beforeEach(({ page }) => disableWebGl(page));

  test('a project created, designed and finished offline arrives whole and Complete', async ({ page }) => {
    const session = await signIn(page);
    const optionIds = await getOptionIdsByCode(session);
    await waitForPrefetch(page, session);
    await page.context().setOffline(true);
    await createProject(page, 'Lobby A');
    await advanceToCeilingStep(page);
    await chooseOption(page, 'Floating cove');
    await finishFromCeilingStep(page);

    await page.context().setOffline(false);

    await expect
      .poll(() => listProjects(session))
      .toMatchObject([
        {
          name: 'Lobby A',
          status: 'Complete',
          doorOptionId: optionIds['DR-01'],
          wallOptionId: optionIds['WL-14'],
          ceilingOptionId: optionIds['CL-07'],
          floorOptionId: optionIds['FL-04'],
        },
      ]);
  });

  test('an edit after a deletion restores the project with its print', async ({ page }) => {
    const session = await createSession(page);
    const project = await seedProject(session, { name: 'Lobby A' });
    const print = await seedPrint(session, project, await createTestImage().jpeg().toBuffer());
    await openApp(page, session);
    await waitForPrefetch(page, session);
    await page.context().setOffline(true);
    await sendApiRequest(session, 'DELETE', `/projects/${project.id}?updatedAt=${new Date().toISOString()}`);
    await renameOffline(page, 'Lobby A', 'Tower B');

    await reconnectAndSync(page);

    expect(await listProjects(session)).toMatchObject([{ name: 'Tower B', ceilingUploadId: print.id }]);
    expect((await fetchStoredFile(session, print)).status).toBe(200);
  });
});

test.describe('two phones', () => {
  let session: AuthSession;

  async function restartWithClockOffset(page: Page, offsetDays: number): Promise<void> {
    await page.clock.setSystemTime(addDays(new Date(), offsetDays));
    await Promise.all([page.waitForResponse(`${API_URL}/projects*`), page.reload()]);
  }

  test.beforeEach(async ({ page, otherPage }) => {
    await disableWebGl(page);
    await disableWebGl(otherPage);
    ({ session } = await signInWithProject(page, 'Lobby A'));
    await signIn(otherPage, session.user.phone);
  });

  test('the newer edit of one field wins although it arrives first', async ({ page, otherPage }) => {
    await renameOffline(page, 'Lobby A', 'Older name');
    await renameOffline(otherPage, 'Lobby A', 'Newer name');

    await reconnectAndSync(otherPage);
    await reconnectAndSync(page);

    await expect(page.getByText('Newer name')).toBeVisible();
    expect(await listProjects(session)).toMatchObject([{ name: 'Newer name' }]);
  });

  test('the later edits of a phone whose clock is a day slow win, in order', async ({ page, otherPage }) => {
    await restartWithClockOffset(page, -1);
    await renameOffline(otherPage, 'Lobby A', 'First name');
    await renameOffline(page, 'Lobby A', 'Second name');
    await renameOffline(page, 'Second name', 'Third name');

    await reconnectAndSync(otherPage);
    await reconnectAndSync(page);

    expect(await listProjects(session)).toMatchObject([{ name: 'Third name' }]);
  });

  test("a clock that is a day fast does not block the other phone's later edit", async ({
    page,
    otherPage,
  }) => {
    await restartWithClockOffset(page, 1);
    await renameOffline(page, 'Lobby A', 'First name');
    await renameOffline(otherPage, 'Lobby A', 'Second name');

    await reconnectAndSync(page);
    await reconnectAndSync(otherPage);

    expect(await listProjects(session)).toMatchObject([{ name: 'Second name' }]);
  });
});
