import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { ScreenTours } from '../screens/types';

const TOUR_DIRECTORY = path.join(__dirname, '../screens');

/** Collects the tours that the files in e2e/screens export, so that none can be left out of an audit. */
export function loadTours(): ScreenTours {
  const loadModule = createRequire(__filename);
  const tourGroups = readdirSync(TOUR_DIRECTORY).flatMap((fileName) =>
    Object.values(loadModule(path.join(TOUR_DIRECTORY, fileName))),
  );
  return Object.assign({}, ...tourGroups);
}

/**
 * Chromium sends no change event to a media query whose `matches` was read since the change, as a render can do.
 * A second query, which nothing reads, forwards the event.
 */
export async function prepareThemeChanges(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const createQuery = window.matchMedia.bind(window);
    window.matchMedia = (media) => {
      const query = createQuery(media);
      createQuery(media).onchange = ({ matches }) =>
        query.dispatchEvent(new MediaQueryListEvent('change', { matches }));
      return query;
    };
  });
}

/** Runs `inspectPage` in the dark and then the light theme. */
export async function runInBothThemes(
  page: Page,
  inspectPage: (theme: string) => Promise<unknown>,
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          (animation) =>
            animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity,
        ),
    );
    await inspectPage(colorScheme);
  }
}
