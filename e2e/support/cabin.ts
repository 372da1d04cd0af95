import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

// Averaging down to this size removes dithering noise.
const SAMPLE_SIZE_PX = 96;
// Hides the controls over the view, whose press animations and labels are not part of the picture.
export const CABIN_ONLY_STYLE = '* { visibility: hidden; } [role=img], [role=img] * { visibility: visible; }';

/** Locates the live view, a snapshot or the swatch fallback on the visible screen. */
export function locateCabin(page: Page): Locator {
  return page.getByRole('img', { name: /^3D view/ });
}

/** Waits until every cabin on the screen shows its current design and the camera has settled. */
export async function waitForCabin(page: Page): Promise<void> {
  await expect(locateCabin(page).first()).toBeVisible();
  await expect(locateCabin(page).and(page.locator('[aria-busy=true]'))).toHaveCount(0);
}

/** Returns the settled cabin as a small RGB bitmap. Equal pictures give equal buffers. */
export async function captureCabinPixels(page: Page): Promise<Buffer> {
  await waitForCabin(page);
  const screenshot = await locateCabin(page).screenshot({ style: CABIN_ONLY_STYLE });
  return sharp(screenshot)
    .resize(SAMPLE_SIZE_PX, SAMPLE_SIZE_PX, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}

/** Returns the mean channel value, from 0 to 255. */
export function computeBrightness(pixels: Buffer): number {
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

/** Returns the mean absolute difference per channel, from 0 to 255. */
export function computePixelDifference(first: Buffer, second: Buffer): number {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second.readUInt8(index)), 0) / first.length
  );
}

/** Makes the page behave as a device without GPU support. Existing contexts keep working. */
export async function disableWebGl(page: Page): Promise<void> {
  function refuseWebGlContexts(): void {
    HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
      apply: (getContext, canvas, [type, options]) =>
        type.includes('webgl') ? null : getContext.call(canvas, type, options),
    });
  }
  await page.addInitScript(refuseWebGlContexts);
  await page.evaluate(refuseWebGlContexts);
}

/**
 * Omits WebGL's draw calls, which take seconds without a GPU, for a test that reads no pixel of the cabin.
 * Unlike with `disableWebGl`, the app runs its 3D code and shows its usual controls, over blank pictures.
 */
export async function skipDrawCalls(page: Page): Promise<void> {
  await page.addInitScript(() => {
    WebGL2RenderingContext.prototype.drawArrays = () => {};
    WebGL2RenderingContext.prototype.drawElements = () => {};
  });
}
