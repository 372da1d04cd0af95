import type { CameraPose } from '@/types/camera';
import type { CabinDesign, CameraPreset, ScaleFigure } from '@/types/design';
import type { PixelSize } from '@/types/graphics';

export interface RenderRequest extends PixelSize {
  /** Its file ids are image paths. */
  design: CabinDesign;
  preset: CameraPreset;
  /** Overrides values of the preset's pose. */
  pose?: Partial<CameraPose>;
  doorOpenFraction?: number;
  figure?: ScaleFigure;
}

declare global {
  interface Window {
    /** Returns the image at `path` as a data URL. Provided by the Node process. */
    readImage(path: string): Promise<string>;
    /** Returns a PNG data URL. Provided by page.ts. */
    renderCabin(request: RenderRequest): Promise<string>;
  }
}
