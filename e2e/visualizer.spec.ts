import { expect, type Page } from '@playwright/test';

import { listProjects } from './support/api';
import {
  captureCabinPixels,
  computeBrightness,
  computePixelDifference,
  disableWebGl,
  locateCabin,
  skipDrawCalls,
  waitForCabin,
} from './support/cabin';
import { test } from './support/fixtures';
import { signIn } from './support/signIn';
import { openNewSummary } from './support/summary';
import { dragCabin, openVisualizer, pinchCabin, tapRearWall } from './support/visualizer';
import {
  advanceToCeilingStep,
  chooseOption,
  createProject,
  finishFromCeilingStep,
  tapButton,
} from './support/wizard';

const MIN_VISIBLE_DIFFERENCE = 5;
const MAX_NOISE_DIFFERENCE = 0.5;

function pollDifference(page: Page, referencePixels: Buffer) {
  return expect.poll(async () => computePixelDifference(await captureCabinPixels(page), referencePixels));
}

test.describe('visualizer', () => {
  let initialPixels: Buffer;

  test.beforeEach(async ({ page }) => {
    await openNewSummary(page, { name: 'Lobby A' });
    await openVisualizer(page);
    initialPixels = await captureCabinPixels(page);
  });

  test('each preset shows another picture', async ({ page }) => {
    const pictures = [initialPixels];

    for (const preset of ['Entrance', 'Corner', 'Ceiling-up', 'Stand inside']) {
      await chooseOption(page, preset);
      const pixels = await captureCabinPixels(page);

      const differences = pictures.map((picture) => computePixelDifference(picture, pixels));
      expect(Math.min(...differences), preset).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
      pictures.push(pixels);
    }
  });

  test('"Reset view" undoes a pinch', async ({ page }) => {
    await pinchCabin(page, 60, 240);
    await pollDifference(page, initialPixels).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);

    await tapButton(page, 'Reset view');

    await pollDifference(page, initialPixels).toBeLessThan(MAX_NOISE_DIFFERENCE);
  });

  test('switching the lights off darkens the cabin', async ({ page }) => {
    await page.getByRole('switch', { name: 'Lights' }).click();

    expect(computeBrightness(await captureCabinPixels(page))).toBeLessThan(
      0.7 * computeBrightness(initialPixels),
    );
  });

  test('open doors reveal the cabin from the entrance', async ({ page }) => {
    await chooseOption(page, 'Entrance');
    const closedPixels = await captureCabinPixels(page);

    await tapButton(page, 'Open doors');

    await pollDifference(page, closedPixels).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
  });

  test('"Change" on a tapped wall returns to the same view', async ({ page }) => {
    await pinchCabin(page, 120, 240);
    await pollDifference(page, initialPixels).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);
    const zoomedPixels = await captureCabinPixels(page);

    await tapRearWall(page);
    await tapButton(page, 'Change');
    await expect(page.getByRole('checkbox', { name: 'Rear wall' })).toBeChecked();
    await tapButton(page, 'Done');

    await pollDifference(page, zoomedPixels).toBeLessThan(MAX_NOISE_DIFFERENCE);
  });

  test.describe('with animations', () => {
    test.use({ contextOptions: { reducedMotion: 'no-preference' } });

    test('"Reset view" undoes a drag', async ({ page }) => {
      await dragCabin(page, { x: 120, y: 40 });
      await pollDifference(page, initialPixels).toBeGreaterThan(MIN_VISIBLE_DIFFERENCE);

      await tapButton(page, 'Reset view');

      await pollDifference(page, initialPixels).toBeLessThan(MAX_NOISE_DIFFERENCE);
    });
  });
});

test("the wizard's view is released under the visualizer and restored after it", async ({ page }) => {
  await signIn(page);
  await createProject(page, 'Lobby A');
  const wizardPixels = await captureCabinPixels(page);

  await tapButton(page, 'View full screen');
  await expect(page.getByRole('button', { name: 'Reset view' })).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(1);
  await tapButton(page, 'Close');

  await pollDifference(page, wizardPixels).toBeLessThan(MAX_NOISE_DIFFERENCE);
});

test('a thumbnail rendered offline is uploaded on reconnection', async ({ page, context }) => {
  await skipDrawCalls(page);
  const session = await signIn(page);
  await createProject(page, 'Lobby A');
  await chooseOption(page, 'Centre opening, two panel');
  await waitForCabin(page);
  await context.setOffline(true);

  await tapButton(page, 'Close');
  await expect(page.getByTestId('project-thumbnail').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await context.setOffline(false);

  await expect.poll(() => listProjects(session)).toMatchObject([{ thumbnailFileId: expect.any(String) }]);
});

test.describe('without WebGL', () => {
  test.beforeEach(({ page }) => disableWebGl(page));

  test('the wizard shows swatches and can be finished', async ({ page }) => {
    await signIn(page);
    await createProject(page, 'Lobby A');
    await expect(page.getByText("3D view isn't available on this phone.")).toBeVisible();

    await advanceToCeilingStep(page);
    await chooseOption(page, 'Backlit sky print');
    await finishFromCeilingStep(page);

    await expect(locateCabin(page).locator('img')).toHaveCount(4);
  });
});
