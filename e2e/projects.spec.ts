import { expect } from '@playwright/test';

import { listProjects, seedProject } from './support/api';
import { skipDrawCalls } from './support/cabin';
import { test } from './support/fixtures';
import { createSession, openApp, signIn } from './support/signIn';
import { createProject, expectStep, runProjectAction, tapButton } from './support/wizard';

test.beforeEach(({ page }) => skipDrawCalls(page));

test("check 3: a new project opens step 1 and is listed with today's date", async ({ page }) => {
  const session = await signIn(page);

  await createProject(page, 'Lobby A');

  await expectStep(page, 'Doors');
  await expect.poll(() => listProjects(session)).toMatchObject([{ name: 'Lobby A', status: 'Draft' }]);
  await tapButton(page, 'Close');
  const [{ createdAt }] = await listProjects(session);
  const [, day, month, year] = new Date(createdAt).toUTCString().split(' ');
  expect(Date.now() - Date.parse(createdAt)).toBeLessThan(test.info().timeout);
  await expect(page.getByRole('button').filter({ hasText: 'Lobby A' })).toContainText(
    `Created ${Number(day)} ${month} ${year}`,
  );
});

test('check 9: an empty name is rejected, and a renamed project moves to the top', async ({ page }) => {
  const session = await createSession(page);
  await seedProject(session, { name: 'Lobby A' });
  await seedProject(session, { name: 'Clinic' });
  await openApp(page, session);
  const rows = page.getByRole('button').filter({ hasText: 'Created' });
  // FlashList positions recycled rows absolutely, so document order is not display order.
  const getTopRowText = () =>
    rows.evaluateAll(
      (elements) =>
        elements.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)[0]?.textContent,
    );
  await expect.poll(getTopRowText).toContain('Clinic');

  await runProjectAction(page, 'Lobby A', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await tapButton(page, 'Save');
  await expect(page.getByText('Enter a name for the project.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tower B');
  await tapButton(page, 'Save');

  await expect.poll(getTopRowText).toContain('Tower B');
  await expect.poll(() => listProjects(session)).toMatchObject([{ name: 'Tower B' }, { name: 'Clinic' }]);
});
