import type { CabinDesign, CameraPreset } from '@/types/design';
import type { PixelSize } from '@/types/graphics';

export interface RenderRequest extends PixelSize {
  /** Its file ids are image paths. */
  design: CabinDesign;
  preset: CameraPreset;
  doorOpenFraction?: number;
  /** A drag from the preset, in screen points. */
  drag?: { x: number; y: number };
  /** A point on the way to another preset. */
  transition?: { preset: CameraPreset; fraction: number };
}

declare global {
  interface Window {
    /** Returns the image at `path` as a data URL. Provided by the Node process. */
    readImage(path: string): Promise<string>;
    /** Returns a PNG data URL. Provided by page.ts. */
    renderCabin(request: RenderRequest): Promise<string>;
  }
}
