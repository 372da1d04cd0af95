import { expect } from '@playwright/test';

import type { AuthSession, Catalog } from '@/types/api';

import type { ScreenTours } from './types';
import { sendApiRequest, getOptionIdsByCode, seedCompleteProject, seedProject } from '../support/api';
import { disableWebGl, waitForCabin } from '../support/cabin';
import { holdRequests } from '../support/heldRequests';
import { fetchStoredFile } from '../support/prints';
import { createSession, openApp } from '../support/signIn';
import { openNewSummary, openSummary, scrollToHeading, seedPrint } from '../support/summary';
import { runProjectAction, tapButton } from '../support/wizard';

const HOTEL_SIZE = {
  cabinWidthMm: 1600,
  cabinDepthMm: 1400,
  cabinHeightMm: 2400,
  doorWidthMm: 900,
  doorHeightMm: 2100,
};

async function downloadSkyArtwork(session: AuthSession): Promise<Buffer> {
  const { options } = await sendApiRequest<Catalog>(session, 'GET', '/catalog');
  const id = options.find((option) => option.layout === 'backlitPrint')?.textureFileId;
  const response = await fetchStoredFile(session, { id });
  return Buffer.from(await response.arrayBuffer());
}

export const summaryTours: ScreenTours = {
  async 'summary and compare'(page, captureState) {
    const session = await createSession(page);
    const optionIds = await getOptionIdsByCode(session);
    await seedCompleteProject(session, { name: 'Lobby A', ...HOTEL_SIZE });
    await seedCompleteProject(session, {
      name: 'Lobby A, oak',
      ...HOTEL_SIZE,
      wallOptionId: optionIds['WL-13'],
      floorOptionId: optionIds['FL-11'],
    });
    await seedCompleteProject(session, {
      name: 'Steel and marble',
      ...HOTEL_SIZE,
      doorFinish: 'Hairline stainless',
      wallOptionId: optionIds['WL-01'],
      rearWallOptionId: optionIds['WL-26'],
    });
    await openApp(page, session);
    await openSummary(page, 'Lobby A');
    await waitForCabin(page);
    await captureState('summary');

    await tapButton(page, 'Project actions');
    await tapButton(page, 'Compare');
    await page.getByRole('dialog').getByRole('button', { name: 'Lobby A, oak' }).click();
    await expect(page.getByRole('heading', { name: '3 differences' })).toBeVisible();
    await waitForCabin(page);
    await captureState('compare');

    await tapButton(page, 'Add a third design');
    await page.getByRole('dialog').getByRole('button', { name: 'Steel and marble' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await waitForCabin(page);
    await captureState('compare-three');
    await scrollToHeading(page, 'The same in all three');
    await captureState('compare-rows');
  },

  async 'summary with a print'(page, captureState) {
    const session = await createSession(page);
    const project = await seedCompleteProject(session, {
      name: 'Riverside Medical Centre, east wing, visitor lift (revised)',
      rearWallOptionId: (await getOptionIdsByCode(session))['WL-22'],
      mirrorStyle: 'none',
      notes: 'Match the veneer to the reception desk.\nSend samples before ordering.',
    });
    await seedPrint(session, project, await downloadSkyArtwork(session));
    await openApp(page, session);
    await openSummary(page, project.name);
    await waitForCabin(page);
    await captureState('summary-long-name');
    await scrollToHeading(page, 'Size & fittings');
    await captureState('summary-print');
    await scrollToHeading(page, 'Accessibility');
    await captureState('summary-guidance');

    await page.getByRole('button', { name: 'Finish mass' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState('summary-mass');
  },

  async 'summary of a draft'(page, captureState) {
    const session = await createSession(page);
    await seedProject(session, { name: 'Tower B' });
    await openApp(page, session);
    await runProjectAction(page, 'Tower B', 'View summary');
    await waitForCabin(page);
    await captureState('summary-draft');

    await page.context().setOffline(true);
    await expect(page.getByText('You can still edit and export.')).toBeVisible();
    await captureState('summary-offline');
  },

  async 'summary fallbacks'(page, captureState) {
    await disableWebGl(page);
    const failRequests = await holdRequests(page, '/catalog*');
    await openNewSummary(page, { name: 'Lobby A' });
    await captureState('summary-loading');

    await failRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureState('summary-error');

    await tapButton(page, 'Retry');
    await waitForCabin(page);
    await captureState('swatches-summary');

    await tapButton(page, 'Go back');
    await page.getByTestId('project-thumbnail').locator('img').nth(3).waitFor();
    await captureState('swatches-projects');
  },
};
