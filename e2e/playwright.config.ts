import { availableParallelism } from 'node:os';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import times from 'lodash/times';

import { getChromiumLaunchOptions } from '../tools/chromium';
import {
  APP_URL,
  getServerSettings,
  PREVIEW_PORT,
  REPOSITORY_DIRECTORY,
  RESULTS_DIRECTORY,
} from './support/environment';

const WORKER_COUNT = Math.min(availableParallelism(), 3);

export function listWebServers(workerCount: number): PlaywrightTestConfig['webServer'] {
  return [
    ...times(workerCount, getServerSettings).map(({ port, mediaDirectory }) => ({
      command: 'npm run dev:api -- --temporary',
      cwd: REPOSITORY_DIRECTORY,
      env: { API_HOST: '127.0.0.1', API_PORT: String(port), MEDIA_DIRECTORY: mediaDirectory },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
    })),
    {
      command: `npx sirv dev/app/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --etag --quiet`,
      cwd: REPOSITORY_DIRECTORY,
      url: APP_URL,
    },
  ];
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: RESULTS_DIRECTORY,
  reporter: 'list',
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: WORKER_COUNT,
  fullyParallel: true,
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
  globalSetup: require.resolve('./support/waitForServers'),
  webServer: listWebServers(WORKER_COUNT),
});
