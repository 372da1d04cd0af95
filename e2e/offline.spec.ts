import { expect, type Page, test as baseTest } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { renameOffline, signInWithProject } from './support/account';
import { sendApiRequest, getOptionIdsByCode, listProjects, seedCompleteProject } from './support/api';
import { captureCabinPixels, computePixelDifference, disableWebGl } from './support/cabin';
import { API_URL } from './support/environment';
import { createTestImage } from './support/images';
import { disconnectApi, dropNextResponse, reconnectApi, waitForPrefetch } from './support/network';
import { fetchStoredFile } from './support/prints';
import { signIn } from './support/signIn';
import { seedPrint } from './support/summary';
import {
  advanceToCeilingStep,
  chooseOption,
  createProject,
  finishFromCeilingStep,
  openProject,
  runProjectAction,
  tapButton,
} from './support/wizard';
import type { AuthSession, Project } from '../frontend/types/api';

const DOOR_NAME = 'Centre opening, two panel';

const test = baseTest.extend<{ otherPage: Page }>({
  async otherPage({ browser }, provide) {
    const otherPage = await browser.newPage();
    await disableWebGl(otherPage);
    await provide(otherPage);
    await otherPage.close();
  },
});

async function waitForSync(page: Page): Promise<void> {
  await expect(page.getByText(/^(Saved on this phone|Saving…)$/)).toHaveCount(0);
}

async function reconnectAndSync(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await waitForSync(page);
}

test.describe('an offline cold start', () => {
  test('lists the cached projects with the banner and thumbnails', async ({ page }) => {
    const session = await signIn(page);
    await seedCompleteProject(session, { name: 'Lobby A' });
    await page.reload();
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

  test('an edit arrives exactly once when the app ends right after the tap', async ({ page }) => {
    const session = await signIn(page);
    await createProject(page, 'Lobby A');
    await expect(page.getByRole('radio', { name: DOOR_NAME })).toBeVisible();
    const answeredMethods: string[] = [];
    page.on('response', (response) => answeredMethods.push(response.request().method()));
    await disconnectApi(page);

    await chooseOption(page, DOOR_NAME);
    await page.reload();
    await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();
    await reconnectApi(page);
    await waitForSync(page);

    expect(await listProjects(session)).toMatchObject([{ doorFinish: 'Hairline stainless' }]);
    expect(answeredMethods.filter((method) => method === 'PATCH')).toHaveLength(1);
  });

  test('an edit takes effect only once when the app ends during its request', async ({ page }) => {
    const { session, project } = await signInWithProject(page, 'Lobby A');
    await renameOffline(page, 'Lobby A', 'First name');
    await page.route(`${API_URL}/projects/${project.id}`, (route) => route.fetch(), { times: 1 });
    await page.context().setOffline(false);
    await expect.poll(() => listProjects(session)).toMatchObject([{ name: 'First name' }]);
    await sendApiRequest(session, 'PATCH', `/projects/${project.id}`, {
      name: 'Later name',
      updatedAt: new Date(),
    });

    await Promise.all([page.waitForResponse(`${API_URL}/projects/${project.id}`), page.reload()]);

    await expect(page.getByText('Later name')).toBeVisible();
    expect(await listProjects(session)).toMatchObject([{ name: 'Later name' }]);
  });

  test('a create whose response is lost produces one project', async ({ page }) => {
    const session = await signIn(page);
    await dropNextResponse(page, 'POST', '/projects');

    await createProject(page, 'Lobby A');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();

    expect(await listProjects(session)).toMatchObject([{ name: 'Lobby A' }]);
  });
});

test.describe('two phones', () => {
  let session: AuthSession;
  let project: Project;

  test.beforeEach(async ({ page, otherPage }) => {
    await disableWebGl(page);
    ({ session, project } = await signInWithProject(page, 'Lobby A'));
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

  test("a deletion drops the other phone's edits with a message", async ({ page, otherPage }) => {
    await renameOffline(page, 'Lobby A', 'Tower B');
    await runProjectAction(otherPage, 'Lobby A', 'Delete');
    await otherPage
      .getByRole('dialog', { name: 'Delete this project?' })
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect.poll(() => listProjects(session)).toEqual([]);

    await page.context().setOffline(false);

    await expect(page.getByText(/deleted on another device/)).toBeVisible();
    await expect(page.getByText('No projects yet')).toBeVisible();
  });

  test('an edit after a deletion restores the project with its print', async ({ page }) => {
    const print = await seedPrint(session, project, await createTestImage().jpeg().toBuffer());
    await page.reload();
    await waitForPrefetch(page, session);
    await page.context().setOffline(true);
    await sendApiRequest(session, 'DELETE', `/projects/${project.id}?updatedAt=${new Date().toISOString()}`);
    await renameOffline(page, 'Lobby A', 'Tower B');

    await reconnectAndSync(page);

    expect(await listProjects(session)).toMatchObject([{ name: 'Tower B', ceilingUploadId: print.id }]);
    expect((await fetchStoredFile(session, print)).status).toBe(200);
  });

  for (const [skew, offsetDays] of Object.entries({ fast: 1, slow: -1 })) {
    test.describe(`when one clock is a day ${skew}`, () => {
      test.beforeEach(async ({ page }) => {
        await page.clock.setSystemTime(addDays(new Date(), offsetDays));
        await Promise.all([page.waitForResponse(`${API_URL}/projects*`), page.reload()]);
      });

      test('its later edits win, in order', async ({ page, otherPage }) => {
        await renameOffline(otherPage, 'Lobby A', 'First name');
        await renameOffline(page, 'Lobby A', 'Second name');
        await renameOffline(page, 'Second name', 'Third name');

        await reconnectAndSync(otherPage);
        await reconnectAndSync(page);

        expect(await listProjects(session)).toMatchObject([{ name: 'Third name' }]);
      });

      test("it does not block the other phone's later edit", async ({ page, otherPage }) => {
        await renameOffline(page, 'Lobby A', 'First name');
        await renameOffline(otherPage, 'Lobby A', 'Second name');

        await reconnectAndSync(page);
        await reconnectAndSync(otherPage);

        expect(await listProjects(session)).toMatchObject([{ name: 'Second name' }]);
      });
    });
  }
});
