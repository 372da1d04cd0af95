import { expect, type Page } from '@playwright/test';

import { listOfflineFileIds } from '@/domain/images/offlineFiles';
import type { AuthSession, Catalog } from '@/types/api';

import { sendApiRequest, listProjects } from './api';
import { API_URL } from './environment';

const API_URL_PATTERN = `${API_URL}/**`;

/** Unlike `setOffline`, this lets the preview's own bundle load, so a reload is an offline cold start. */
export async function disconnectApi(page: Page): Promise<void> {
  await page.route(API_URL_PATTERN, (route) => route.abort());
}

export async function reconnectApi(page: Page): Promise<void> {
  await page.unroute(API_URL_PATTERN);
}

/** Lets the server process the next `method` request to `path` and discards its response. */
export async function dropNextResponse(page: Page, method: string, path: string): Promise<void> {
  let hasDroppedResponse = false;
  await page.route(`${API_URL}${path}`, async (route) => {
    if (hasDroppedResponse || route.request().method() !== method) {
      return route.fallback();
    }
    hasDroppedResponse = true;
    await route.fetch();
    return route.abort();
  });
}

function countCachedFiles(page: Page, userId: string): Promise<number> {
  return page.evaluate(
    (databaseName) =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('images').objectStore('images').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
    `images/${userId}`,
  );
}

export async function waitForPrefetch(page: Page, session: AuthSession): Promise<void> {
  const catalog = await sendApiRequest<Catalog>(session, 'GET', '/catalog');
  const fileCount = listOfflineFileIds(await listProjects(session), catalog).length;
  await expect.poll(() => countCachedFiles(page, session.user.id)).toBeGreaterThanOrEqual(fileCount);
}

/** Stops the background download of the catalog, by reporting each file as too large for a metered network. */
export async function skipPrefetch(page: Page): Promise<void> {
  await page.route(`${API_URL}/files/*`, (route, request) =>
    request.method() === 'HEAD'
      ? route.fulfill({ headers: { 'Content-Length': '1000000000' } })
      : route.fallback(),
  );
}
