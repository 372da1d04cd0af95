import { expect, type Page, type Route } from '@playwright/test';

import { API_URL } from './environment';

/**
 * Leaves the page's requests to `path` pending. The returned function answers them with a server error and
 * lets later requests pass.
 */
export async function holdRequests(page: Page, path: string): Promise<() => Promise<void>> {
  const heldRoutes: Route[] = [];
  await page.route(`${API_URL}${path}`, (route) => void heldRoutes.push(route));

  return async () => {
    await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
    await Promise.all(
      heldRoutes.map((route) =>
        route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Simulated failure.' } }),
      ),
    );
    await page.unroute(`${API_URL}${path}`);
  };
}
