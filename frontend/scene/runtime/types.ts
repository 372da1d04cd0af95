import type { PixelSize } from '@/types/graphics';

import type { CameraPose } from '../camera/types';
import type { CameraView } from '../camera/viewPose';

/** What a live view shows once its animations have ended. */
export interface ViewState extends CameraView {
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
