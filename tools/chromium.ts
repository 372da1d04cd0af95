import { execSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Launch options for the installed Chromium: `CHROMIUM_PATH`, or else `chromium` on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  };
}
