import path from 'node:path';

import { expect, type Page, type Request, test } from '@playwright/test';

import { API_URL, OUTPUT_DIRECTORY } from '../support/environment';
import { loadTours, prepareThemeChanges, runInBothThemes } from '../support/tours';

/** Returns a set that holds the page's unfinished image downloads. */
function trackDownloads(page: Page): Set<Request> {
  const downloads = new Set<Request>();
  page.on('request', (request) => request.url().startsWith(`${API_URL}/files/`) && downloads.add(request));
  page.on('requestfinished', (request) => downloads.delete(request));
  page.on('requestfailed', (request) => downloads.delete(request));
  page.on('domcontentloaded', () => downloads.clear());
  return downloads;
}

for (const [tourName, runTour] of Object.entries(loadTours())) {
  test(tourName, async ({ page }, { project }) => {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, 'screenshots', project.name);
    const cdpSession = await page.context().newCDPSession(page);
    const { safeAreaInsets, fontSizePx = 16 } = project.metadata;
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await cdpSession.send('Page.enable');
    await cdpSession.send('Page.setFontSizes', { fontSizes: { standard: fontSizePx } });
    await prepareThemeChanges(page);
    const downloads = trackDownloads(page);

    await runTour(page, async (stateName) => {
      await expect.poll(() => downloads.size, { intervals: [20] }).toBe(0);
      await runInBothThemes(page, (theme) =>
        page.screenshot({ path: path.join(outputDirectory, theme, `${stateName}.png`) }),
      );
    });
  });
}
