import { expect } from '@playwright/test';

import { listProjects, seedCompleteProject } from './support/api';
import { captureCabinPixels, computePixelDifference, skipDrawCalls } from './support/cabin';
import { test } from './support/fixtures';
import { createSession, openApp, signIn } from './support/signIn';
import {
  advanceToCeilingStep,
  chooseOption,
  createProject,
  expectStep,
  finishFromCeilingStep,
  openProject,
  runProjectAction,
  tapButton,
} from './support/wizard';

test('check 4: a door and a finish each change the 3D view, and enable Next', async ({ page }) => {
  await signIn(page);
  await createProject(page, 'Lobby A');
  const blankPixels = await captureCabinPixels(page);
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();

  await chooseOption(page, 'Centre opening, two panel');
  const steelPixels = await captureCabinPixels(page);
  await chooseOption(page, 'Gold mirror');
  const goldPixels = await captureCabinPixels(page);

  expect(computePixelDifference(steelPixels, blankPixels)).toBeGreaterThan(1);
  expect(computePixelDifference(goldPixels, steelPixels)).toBeGreaterThan(1);
  await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('check 7: lights that were switched off are off when the project is reopened', async ({ page }) => {
  await skipDrawCalls(page);
  const session = await signIn(page);
  await createProject(page, 'Lobby A');
  await advanceToCeilingStep(page);

  await page.getByRole('switch', { name: 'Lights on' }).click();
  await expect.poll(() => listProjects(session)).toMatchObject([{ lightsOn: false }]);
  await page.reload();
  await openProject(page, 'Lobby A');

  await expect(page.getByRole('switch', { name: 'Lights off' })).not.toBeChecked();
});

test('check 8: Finish completes a project, and a floor change returns it to Draft', async ({ page }) => {
  await skipDrawCalls(page);
  const session = await signIn(page);
  await createProject(page, 'Lobby A');
  await advanceToCeilingStep(page);
  await chooseOption(page, 'Floating cove');

  await finishFromCeilingStep(page);
  await expect(page.getByRole('main').getByText('Complete', { exact: true })).toBeVisible();
  await expect.poll(() => listProjects(session)).toMatchObject([{ status: 'Complete' }]);

  await page.getByRole('button', { name: /Edit step.*Floor/ }).click();
  await chooseOption(page, 'Black granite');
  await tapButton(page, 'Close');
  await expect(page.getByRole('main').getByText('Draft', { exact: true })).toBeVisible();
  await expect.poll(() => listProjects(session)).toMatchObject([{ status: 'Draft' }]);
});

test('a double tap on Next advances one step', async ({ page }) => {
  await skipDrawCalls(page);
  const session = await createSession(page);
  await seedCompleteProject(session, { name: 'Lobby A', currentStep: 1 });
  await page.clock.install();
  await openApp(page, session);
  await runProjectAction(page, 'Lobby A', 'Edit design');
  await page.getByRole('button', { name: 'Next' }).hover();
  // A stopped clock keeps both taps within the double-tap interval on a slow machine.
  await page.clock.pauseAt(Date.now() + 5000);

  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
  }
  await page.clock.resume();

  await expectStep(page, 'Walls');
});
