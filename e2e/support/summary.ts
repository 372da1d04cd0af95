import { expect, type Page } from '@playwright/test';

import type { AuthSession, NewProject, Project, StoredFile } from '@/types/api';

import { sendApiRequest, seedCompleteProject } from './api';
import { API_URL } from './environment';
import { createSession, openApp } from './signIn';
import { openProject } from './wizard';

/** Uploads `image` and makes it the ceiling of `project`, which stays Complete. */
export async function seedPrint(session: AuthSession, project: Project, image: Buffer): Promise<StoredFile> {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(image)]));
  body.set('purpose', 'ceilingPrint');
  body.set('projectId', project.id);
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  const response = await fetch(`${API_URL}/files`, { method: 'POST', headers, body });
  expect(response.status).toBe(201);
  const file: StoredFile = await response.json();

  await sendApiRequest(session, 'PATCH', `/projects/${project.id}`, {
    ceilingUploadId: file.id,
    status: 'Complete',
    updatedAt: new Date().toISOString(),
  });
  return file;
}

/** Opens the Summary of a Complete project in My Projects. */
export async function openSummary(page: Page, projectName: string): Promise<void> {
  await openProject(page, projectName);
  const loadingHeading = page.getByRole('heading', { name: 'Summary' });
  await expect(page.getByRole('button', { name: 'Request a quote' }).or(loadingHeading)).toBeVisible();
}

/** Opens the Summary of a Complete project that was seeded after the app had loaded. */
export async function openSeededSummary(page: Page, projectName: string): Promise<void> {
  await page.reload();
  await openSummary(page, projectName);
}

/** Signs in as a new user and opens the Summary of a Complete project with `values`. */
export async function openNewSummary(page: Page, values: NewProject): Promise<void> {
  const session = await createSession(page);
  await seedCompleteProject(session, values);
  await openApp(page, session);
  await openSummary(page, values.name);
}

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}
