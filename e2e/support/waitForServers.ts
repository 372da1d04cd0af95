import { expect, type FullConfig } from '@playwright/test';
import times from 'lodash/times';

import { getServerSettings } from './environment';

const SERVER_TIMEOUT_MS = 120_000;

/** The global setup. With a `url` for each server, Playwright would start one only when the previous one is ready. */
export default async function waitForServers({ workers }: FullConfig): Promise<void> {
  for (const { port } of times(workers, getServerSettings)) {
    await expect(() => fetch(`http://127.0.0.1:${port}/health`)).toPass({ timeout: SERVER_TIMEOUT_MS });
  }
}
