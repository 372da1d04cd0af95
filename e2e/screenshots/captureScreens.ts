import path from 'node:path';

import { test } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../support/environment';
import { loadTours, prepareThemeChanges, runInBothThemes } from '../support/tours';

for (const [tourName, runTour] of Object.entries(loadTours())) {
  test(tourName, async ({ page }, { project }) => {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, 'screenshots', project.name);
    const cdpSession = await page.context().newCDPSession(page);
    const { safeAreaInsets, fontSizePx = 16 } = project.metadata;
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await cdpSession.send('Page.enable');
    await cdpSession.send('Page.setFontSizes', { fontSizes: { standard: fontSizePx } });
    await prepareThemeChanges(page);

    await runTour(page, (stateName) =>
      runInBothThemes(page, (theme) =>
        page.screenshot({ path: path.join(outputDirectory, theme, `${stateName}.png`) }),
      ),
    );
  });
}
