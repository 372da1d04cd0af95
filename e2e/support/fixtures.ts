import { type Page, test as baseTest } from '@playwright/test';

import { skipPrefetch } from './network';

interface Fixtures {
  /** Whether `page` downloads the whole catalog for offline use, which costs more than most tests do. */
  shouldPrefetch: boolean;
  /** A second phone, with its own storage. */
  otherPage: Page;
}

export const test = baseTest.extend<Fixtures>({
  shouldPrefetch: [false, { option: true }],

  async page({ page, shouldPrefetch }, provide) {
    if (!shouldPrefetch) {
      await skipPrefetch(page);
    }
    await provide(page);
  },

  async otherPage({ browser }, provide) {
    const context = await browser.newContext();
    const otherPage = await context.newPage();
    await skipPrefetch(otherPage);
    await provide(otherPage);
    await context.close();
  },
});
