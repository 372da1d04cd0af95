import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../tools/chromium';
import {
  API_PORT,
  API_URL,
  APP_URL,
  MEDIA_DIRECTORY,
  PREVIEW_PORT,
  REPOSITORY_DIRECTORY,
  RESULTS_DIRECTORY,
} from './support/environment';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: RESULTS_DIRECTORY,
  reporter: 'list',
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // Tests share the staff login and the catalog, and software WebGL already uses every core.
  workers: 1,
  // Software WebGL takes seconds per snapshot on a small machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    {
      command: 'npm run dev:api -- --temporary',
      cwd: REPOSITORY_DIRECTORY,
      env: { API_HOST: '127.0.0.1', API_PORT: String(API_PORT), MEDIA_DIRECTORY },
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx sirv dev/app/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --etag --quiet`,
      cwd: REPOSITORY_DIRECTORY,
      url: APP_URL,
    },
  ],
});
