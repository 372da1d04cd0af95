import { defineConfig } from '@playwright/test';

import e2eConfig from '../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testMatch: 'captureScreens.ts',
  timeout: 600_000,
  projects: [
    {
      name: 'small',
      use: { viewport: { width: 320, height: 568 } },
      metadata: { safeAreaInsets: { top: 20 } },
    },
    {
      name: 'large-text',
      use: { viewport: { width: 320, height: 568 } },
      metadata: { safeAreaInsets: { top: 20 }, fontSizePx: 32 },
    },
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 } },
      metadata: { safeAreaInsets: { top: 47, bottom: 34 } },
    },
    {
      name: 'tablet',
      use: { viewport: { width: 820, height: 1180 } },
      metadata: { safeAreaInsets: { top: 24, bottom: 20 } },
    },
  ],
});
