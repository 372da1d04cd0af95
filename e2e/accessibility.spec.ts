import { expect, type Page } from '@playwright/test';
import type Axe from 'axe-core';

import { sizes } from '@/config/theme';

import { skipDrawCalls } from './support/cabin';
import { test } from './support/fixtures';
import { loadTours, prepareThemeChanges, runInBothThemes } from './support/tours';

// The page's global, which AXE_SCRIPT_PATH defines.
declare const axe: typeof Axe;

const AXE_SCRIPT_PATH = require.resolve('axe-core/axe.min.js');
// The themes differ only in color, so no other rule can give another result in the dark one.
const RULES_BY_THEME: Record<string, Axe.RunOnly> = {
  light: { type: 'tag', values: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] },
  dark: { type: 'rule', values: ['color-contrast', 'link-in-text-block'] },
};
// react-native-web removes the dialog role from a modal beneath another, and leaves its aria-modal.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';
const CONTROL_SELECTOR = 'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';

function listViolations(page: Page, theme: string): Promise<string[]> {
  return page.evaluate(
    async ({ exclude, runOnly }) => {
      const { violations } = await axe.run({ exclude }, { runOnly, resultTypes: ['violations'] });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    },
    { exclude: COVERED_MODAL_SELECTOR, runOnly: RULES_BY_THEME[theme] },
  );
}

function listSmallTargets(page: Page): Promise<(string | null)[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      sizes.touchTarget,
    );
}

for (const [tourName, runTour] of Object.entries(loadTours())) {
  test(`${tourName}: every state meets WCAG AA and has 44-point targets`, async ({ page }) => {
    test.slow();
    await page.addInitScript({ path: AXE_SCRIPT_PATH });
    await skipDrawCalls(page);
    await prepareThemeChanges(page);

    await runTour(page, async (stateName) => {
      await runInBothThemes(page, async (theme) => {
        expect.soft(await listViolations(page, theme), `${stateName}, ${theme}`).toEqual([]);
      });
      expect.soft(await listSmallTargets(page), `${stateName}, small targets`).toEqual([]);
    });
  });
}
