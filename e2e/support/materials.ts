import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { AuthSession } from '@/types/api';

import { seedCompleteProject } from './api';
import { waitForCabin } from './cabin';
import { REPOSITORY_DIRECTORY } from './environment';
import { createTestFile, pickImage } from './images';
import { openSeededSummary } from './summary';
import { expectStep } from './wizard';

const TEXTURE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'backend/src/liftelier/starter_catalog/textures');

export async function openWallsStep(page: Page, session: AuthSession, projectName: string): Promise<void> {
  await seedCompleteProject(session, { name: projectName });
  await openSeededSummary(page, projectName);
  await page.getByRole('button', { name: /^Edit step.*Walls/ }).click();
  await expectStep(page, 'Walls');
}

/** Picks a photo of green marble on an oak table. The sample's corners are under the initial handles. */
export async function pickSamplePhoto(page: Page): Promise<void> {
  const sample = await sharp(path.join(TEXTURE_DIRECTORY, 'marble-green.jpg')).resize(500, 500).toBuffer();
  const table = sharp(path.join(TEXTURE_DIRECTORY, 'oak.jpg')).resize(1000, 1000);
  await pickImage(page, await createTestFile('sample.jpg', table.composite([{ input: sample }])));
  await expect(page.getByRole('radio', { name: /^Top left corner/ })).toBeVisible();
}

export async function waitForTexture(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Adjust corners' })).toBeVisible();
  await expect(page.getByLabel('Updating the preview')).toBeHidden();
  await waitForCabin(page);
}
