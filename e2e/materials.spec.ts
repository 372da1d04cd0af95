import { expect } from '@playwright/test';

import type { CatalogOption } from '@/types/api';

import { sendApiRequest } from './support/api';
import { captureCabinPixels, computePixelDifference } from './support/cabin';
import { test } from './support/fixtures';
import { openWallsStep, pickSamplePhoto } from './support/materials';
import { disconnectApi, dropNextResponse } from './support/network';
import { exportPdf } from './support/pdf';
import { signIn } from './support/signIn';
import { openProject, tapButton } from './support/wizard';

test.use({ shouldPrefetch: true });

test('a photographed sample is saved once, and is in the cabin and the PDF after an offline start', async ({
  page,
}) => {
  const session = await signIn(page);
  await openWallsStep(page, session, 'Harbour Hotel');
  const walnutPixels = await captureCabinPixels(page);
  await tapButton(page, 'Your sample');
  await pickSamplePhoto(page);
  await tapButton(page, 'Next');
  await dropNextResponse(page, 'POST', '/materials');
  await tapButton(page, 'Use on all walls');
  await expect(page.getByText('Check your connection')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('Lobby marble');
  await tapButton(page, 'Use on all walls');
  await expect(page.getByRole('radio', { name: 'Lobby marble' })).toBeChecked();
  const samplePixels = await captureCabinPixels(page);
  await disconnectApi(page);
  await page.reload();
  await openProject(page, 'Harbour Hotel');
  await page.getByRole('tab', { name: 'Walls' }).click();
  const offlinePixels = await captureCabinPixels(page);
  await page.getByRole('tab', { name: 'Floors' }).click();
  await tapButton(page, 'Finish');
  const pdf = await exportPdf(page);

  const { items } = await sendApiRequest<{ items: CatalogOption[] }>(session, 'GET', '/materials');
  expect(items).toMatchObject([{ name: 'Lobby marble' }]);
  expect(computePixelDifference(samplePixels, walnutPixels)).toBeGreaterThan(1);
  expect(offlinePixels.equals(samplePixels)).toBe(true);
  expect(pdf.text).toContain('Lobby marble (own sample)');
});
