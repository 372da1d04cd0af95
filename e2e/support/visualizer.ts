import type { Page } from '@playwright/test';

import { locateCabin, waitForCabin } from './cabin';
import { tapButton } from './wizard';

const GESTURE_STEP_COUNT = 6;

interface Point {
  x: number;
  y: number;
}

export async function openVisualizer(page: Page): Promise<void> {
  await tapButton(page, 'View in 3D');
  await page.getByRole('button', { name: 'Upload ceiling print' }).waitFor();
  await waitForCabin(page);
}

function getCabinBounds(page: Page): Promise<DOMRect> {
  return locateCabin(page).evaluate((element) => element.getBoundingClientRect().toJSON());
}

/** Taps between the handrail and the skirting, in the Inside view. */
export async function tapRearWall(page: Page): Promise<void> {
  const { width, height } = await getCabinBounds(page);
  await locateCabin(page).click({ position: { x: 0.6 * width, y: height / 2 + 0.25 * width } });
}

/** `listOffsets` gives each finger's offset from the centre of the view, for a progress from 0 to 1. */
async function performTouchGesture(page: Page, listOffsets: (progress: number) => Point[]): Promise<void> {
  const { left, top, width, height } = await getCabinBounds(page);
  const center = { x: left + width / 2, y: top + height / 2 };
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: listOffsets(step / GESTURE_STEP_COUNT).map(({ x, y }, id) => ({
        id,
        x: center.x + x,
        y: center.y + y,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devTools.detach();
}

export function dragCabin(page: Page, { x, y }: Point): Promise<void> {
  return performTouchGesture(page, (progress) => [{ x: x * progress, y: y * progress }]);
}

/** Moves two fingers from `startDistance` to `endDistance` points apart. */
export function pinchCabin(page: Page, startDistance: number, endDistance: number): Promise<void> {
  return performTouchGesture(page, (progress) => {
    const x = (startDistance + (endDistance - startDistance) * progress) / 2;
    return [
      { x: -x, y: 0 },
      { x, y: 0 },
    ];
  });
}
