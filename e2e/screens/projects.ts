import { expect, type Page } from '@playwright/test';

import type { ScreenTours } from './types';
import { getOptionIdsByCode, listProjects, seedCompleteProject, seedProject } from '../support/api';
import { holdRequests } from '../support/heldRequests';
import { createSession, openApp, signIn } from '../support/signIn';
import { chooseOption, runProjectAction, tapButton } from '../support/wizard';

const LONGEST_NAME = 'Wolverhampton Memorial Hospital, north wing passenger lift 2';

async function expectDialog(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('dialog', { name })).toBeVisible();
}

async function signInWithProjects(page: Page): Promise<void> {
  const session = await createSession(page);
  const optionIds = await getOptionIdsByCode(session);
  await seedCompleteProject(session, {
    name: LONGEST_NAME,
    doorFinish: 'Hairline stainless',
    wallOptionId: optionIds['WL-01'],
    floorOptionId: optionIds['FL-10'],
  });
  await seedProject(session, { name: 'Tower B', wallOptionId: optionIds['WL-26'] });
  await seedCompleteProject(session, {
    name: 'Lobby A',
    cabinWidthMm: 1600,
    cabinDepthMm: 1400,
    cabinHeightMm: 2400,
    doorWidthMm: 900,
    doorHeightMm: 2100,
  });
  await openApp(page, session);
  await expect
    .poll(async () => (await listProjects(session)).every((project) => project.thumbnailFileId), {
      timeout: 90_000,
    })
    .toBe(true);
}

export const projectTours: ScreenTours = {
  async 'first project'(page, captureState) {
    await signIn(page);
    await expect(page.getByText('No projects yet')).toBeVisible();
    await captureState('projects-empty');

    await tapButton(page, 'New project');
    await expect(page.getByRole('radio', { name: 'Warm home' }).locator('img')).toBeAttached();
    await captureState('new-project');

    await page.getByRole('textbox', { name: 'Name' }).fill('Ward lift');
    await tapButton(page, 'Dismiss');
    await expectDialog(page, 'Discard changes?');
    await captureState('new-project-discard');
  },

  async 'project list'(page, captureState) {
    await signInWithProjects(page);
    await captureState('projects');

    await page.getByRole('searchbox').fill('Penthouse');
    await expect(page.getByText('No matching projects')).toBeVisible();
    await captureState('projects-no-results');
    await tapButton(page, 'Show all projects');

    await tapButton(page, `Actions for ${LONGEST_NAME}`);
    await expectDialog(page, LONGEST_NAME);
    await captureState('project-menu');
    await tapButton(page, 'Delete');
    await expectDialog(page, 'Delete this project?');
    await captureState('project-delete');
    await tapButton(page, 'Cancel');

    await runProjectAction(page, 'Tower B', 'Compare');
    await expectDialog(page, 'Compare with');
    await captureState('project-compare-picker');
    await tapButton(page, 'Dismiss');

    await runProjectAction(page, 'Tower B', 'Apply a template');
    await chooseOption(page, 'Warm home');
    await captureState('project-template');
    await tapButton(page, 'Dismiss');

    await runProjectAction(page, 'Tower B', 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('');
    await tapButton(page, 'Save');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState('project-rename-empty');

    await page.context().setOffline(true);
    await page.getByRole('textbox', { name: 'Name' }).fill('Tower C');
    await tapButton(page, 'Save');
    await expect(page.getByText('Saved on this phone', { exact: true })).toBeVisible();
    await captureState('projects-offline');
  },

  async 'project list loading'(page, captureState) {
    const failRequests = await holdRequests(page, '/projects');
    await signIn(page);
    await expect(page.getByRole('progressbar', { name: 'Loading projects' })).toBeVisible();
    await captureState('projects-loading');

    await failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState('projects-error');
  },
};
