import { execSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

// The headless shell draws no browser interface, which saves seconds of CPU time per test.
const FIND_CHROMIUM_COMMAND = 'command -v chromium-headless-shell || command -v chromium';

/** Launch options for the installed Chromium: `CHROMIUM_PATH`, or else the one on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM_COMMAND).toString().trim(),
    // Phones draw text without hinting, which would also distort letter spacing in a PDF.
    args: ['--font-render-hinting=none'],
  };
}
