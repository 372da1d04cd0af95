import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import sharp, { type Sharp } from 'sharp';

import { getChromiumLaunchOptions } from '../chromium';
import type { RenderRequest } from './types';

export type RenderCabin = (request: RenderRequest) => Promise<Sharp>;

const SUPERSAMPLING_FACTOR = 2;

async function readImage(imagePath: string): Promise<string> {
  return `data:image/jpeg;base64,${await readFile(imagePath, 'base64')}`;
}

/** Runs the app's scene in headless Chromium while `runTask` runs. */
export async function withCabinRenderer(runTask: (renderCabin: RenderCabin) => Promise<void>): Promise<void> {
  const bundle = await build({ entryPoints: [path.join(__dirname, 'page.ts')], bundle: true, write: false });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    page.on('console', (message) => {
      if (message.type() === 'error') {
        console.error(message.text());
      }
    });
    await page.exposeFunction('readImage', readImage);
    await page.addScriptTag({ content: bundle.outputFiles[0]?.text });
    await runTask(async ({ width, height, ...request }) => {
      const dataUrl = await page.evaluate((supersampled) => window.renderCabin(supersampled), {
        ...request,
        width: width * SUPERSAMPLING_FACTOR,
        height: height * SUPERSAMPLING_FACTOR,
      });
      return sharp(Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64')).resize(width, height);
    });
  } finally {
    await browser.close();
  }
}
