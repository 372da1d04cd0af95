import type { ScreenTours } from './types';
import { disableWebGl, waitForCabin } from '../support/cabin';
import { openNewSummary } from '../support/summary';
import { openVisualizer } from '../support/visualizer';
import { chooseOption, tapButton } from '../support/wizard';

export const visualizerTours: ScreenTours = {
  async 'visualizer presets'(page, captureState) {
    await openNewSummary(page, { name: 'Lobby A' });
    await openVisualizer(page);

    for (const preset of ['Inside', 'Corner', 'Ceiling-up', 'Entrance']) {
      await chooseOption(page, preset);
      await waitForCabin(page);
      await captureState(`visualizer-${preset.toLowerCase()}`);
    }

    await tapButton(page, 'Open doors');
    await page.getByRole('switch', { name: 'Lights' }).click();
    await waitForCabin(page);
    await captureState('visualizer-doors-open-lights-off');

    await tapButton(page, 'Close');
    await waitForCabin(page);
    await disableWebGl(page);
    await openVisualizer(page);
    await captureState('swatches-visualizer');
  },

  async 'swatch fallback'(page, captureState) {
    const projectName = 'Harbour View Hotel, east tower guest lifts 1 to 4';
    await disableWebGl(page);
    await openNewSummary(page, { name: projectName });
    await waitForCabin(page);
    await captureState('swatches-summary');

    await page.reload();
    await page.getByTestId('project-thumbnail').locator('img').nth(3).waitFor();
    await captureState('swatches-projects');
  },
};
