import { expect, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import type { AuthSession, NewProject, Project, StoredFile } from '@/types/api';

import { getOptionIdsByCode, seedProject } from './api';
import { CABIN_ONLY_STYLE, locateCabin, waitForCabin } from './cabin';
import { API_URL } from './environment';
import { createTestFile, createTestImage, pickImage, readQuadrants, type TestFile } from './images';
import { createSession, openApp } from './signIn';
import { expectStep, openProject, tapButton } from './wizard';

export const UPLOAD_URL = `${API_URL}/files`;

/** Signs in and opens the ceiling step of "Lobby A", which has a door, a grey wall and a catalog ceiling. */
export async function openCeilingStep(
  page: Page,
  values: Partial<NewProject> = {},
): Promise<{ session: AuthSession; project: Project }> {
  const session = await createSession(page);
  const optionIds = await getOptionIdsByCode(session);
  const project = await seedProject(session, {
    name: 'Lobby A',
    doorOptionId: optionIds['DR-01'],
    wallOptionId: optionIds['WL-20'],
    ceilingOptionId: optionIds['CL-01'],
    currentStep: 3,
    ...values,
  });
  await openApp(page, session);
  await openProject(page, project.name);
  await expectStep(page, 'Ceiling');
  return { session, project };
}

/** From the ceiling step or the visualiser, picks `file` or the test image and waits for the framing screen. */
export async function pickPrint(page: Page, file?: TestFile): Promise<void> {
  await page.getByRole('button', { name: /^Upload (ceiling )?print$/ }).click();
  await pickImage(page, file ?? (await createTestFile('print.jpg', createTestImage().jpeg())));
  await expect(page.getByRole('heading', { name: 'Ceiling print' })).toBeVisible();
}

/** On the framing screen, starts the upload and waits until the print has been applied. */
export async function confirmPrint(page: Page, buttonName = 'Use'): Promise<StoredFile> {
  const upload = page.waitForResponse(
    (response) => response.url() === UPLOAD_URL && response.status() === 201,
  );
  await tapButton(page, buttonName);
  await expect(page.getByRole('heading', { name: 'Ceiling print' })).toBeHidden();
  return (await upload).json();
}

export async function waitForPreview(page: Page): Promise<void> {
  await page
    .getByTestId('framing-stage')
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.decode());
}

/** Returns the part of the framing screen that lies inside the panel's outline. */
export async function capturePreview(page: Page): Promise<Sharp> {
  await waitForPreview(page);
  const style = '[data-testid=print-frame] { border-color: transparent !important; }';
  return sharp(await page.getByTestId('print-frame').screenshot({ style }));
}

export async function readCabinQuadrants(page: Page): Promise<string[]> {
  await waitForCabin(page);
  return readQuadrants(sharp(await locateCabin(page).screenshot({ style: CABIN_ONLY_STYLE })));
}

export function fetchStoredFile(session: AuthSession, file: StoredFile): Promise<Response> {
  return fetch(`${UPLOAD_URL}/${file.id}`, { headers: { Authorization: `Bearer ${session.accessToken}` } });
}
