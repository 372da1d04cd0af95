import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { sizes } from '@/config/theme';

import { loadTours, prepareThemeChanges, runInBothThemes } from './support/tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// react-native-web removes the dialog role from a modal beneath another, and leaves its aria-modal.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';
const CONTROL_SELECTOR = 'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude(COVERED_MODAL_SELECTOR)
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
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
    await prepareThemeChanges(page);

    await runTour(page, async (stateName) => {
      await runInBothThemes(page, async (theme) => {
        expect.soft(await listViolations(page), `${stateName}, ${theme}`).toEqual([]);
      });
      expect.soft(await listSmallTargets(page), `${stateName}, small targets`).toEqual([]);
    });
  });
}
