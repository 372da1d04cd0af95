import type { ScreenTours } from './types';
import { disableWebGl, waitForCabin } from '../support/cabin';
import { openNewSummary } from '../support/summary';
import { openVisualizer, tapRearWall } from '../support/visualizer';
import { chooseOption, tapButton } from '../support/wizard';

export const visualizerTours: ScreenTours = {
  async 'visualizer presets'(page, captureState) {
    await openNewSummary(page, { name: 'Lobby A' });
    await page.getByRole('button', { name: 'Next picture' }).click();
    await page.getByRole('button', { name: 'Corner, 2 of 4' }).waitFor();
    await waitForCabin(page);
    await captureState('summary-corner-picture');
    await openVisualizer(page);

    for (const preset of ['Inside', 'Ceiling-up']) {
      await chooseOption(page, preset);
      await waitForCabin(page);
      await captureState(`visualizer-${preset.toLowerCase()}`);
    }

    await tapButton(page, 'Open doors');
    await page.getByRole('switch', { name: 'Lights' }).click();
    await waitForCabin(page);
    await captureState('visualizer-doors-open-lights-off');

    await page.getByRole('switch', { name: 'Lights' }).click();
    await chooseOption(page, 'Stand inside');
    await waitForCabin(page);
    await captureState('visualizer-standing');

    await chooseOption(page, 'Inside');
    await chooseOption(page, 'Person');
    await tapRearWall(page);
    await waitForCabin(page);
    await captureState('visualizer-tapped-wall');

    await tapButton(page, 'Finishes');
    await captureState('visualizer-finishes');

    await tapButton(page, 'Change: Rear wall');
    await page.getByRole('button', { name: 'Done' }).waitFor();
    await waitForCabin(page);
    await captureState('visualizer-change-wall');
    await tapButton(page, 'Done');

    await tapButton(page, 'Close');
    await waitForCabin(page);
    await disableWebGl(page);
    await openVisualizer(page);
    await captureState('swatches-visualizer');
  },
};
