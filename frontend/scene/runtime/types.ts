import type { CabinDesign, CameraPreset } from '@/types/design';
import type { PixelSize } from '@/types/graphics';

import type { CameraPose } from '../camera/types';

/** What a live view shows once its animations have ended. */
export interface ViewState {
  design: CabinDesign;
  preset: CameraPreset;
  /** The side wall that an oblique preset faces. It defaults to the control panel's. */
  facedWall?: 'left' | 'right';
  isDoorOpen: boolean;
  /** A new value returns the camera to `preset`. */
  resetKey: number;
  size: PixelSize;
  isMotionReduced: boolean;
}

export interface Frame {
  pose: CameraPose;
  doorOpenFraction: number;
  size: PixelSize;
}

export interface CameraGestureHandlers {
  orbit(deltaXPoints: number, deltaYPoints: number): void;
  /** Continues a drag that ended with this velocity. */
  startInertia(xPointsPerSecond: number, yPointsPerSecond: number): void;
  stopInertia(): void;
  zoom(scale: number): void;
}
