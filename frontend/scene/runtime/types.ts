import type { CameraPose } from '@/types/camera';
import type { ScaleFigure } from '@/types/design';
import type { PixelSize } from '@/types/graphics';

import type { CameraView } from '../camera/viewPose';

/** What a live view shows once its animations have ended. */
export interface ViewState extends CameraView {
  isDoorOpen: boolean;
  figure?: ScaleFigure;
  /** A new value returns the camera to `preset`. */
  resetKey: number;
  size: PixelSize;
  isMotionReduced: boolean;
}

/** A live view's state, and the pose to which gestures have moved its camera. */
export interface Viewpoint {
  state: ViewState;
  pose: CameraPose;
}

export interface Frame {
  pose: CameraPose;
  doorOpenFraction: number;
  figure?: ScaleFigure;
  size: PixelSize;
}

export interface CameraGestureHandlers {
  orbit(deltaXPoints: number, deltaYPoints: number): void;
  /** Continues a drag that ended with this velocity. */
  startInertia(xPointsPerSecond: number, yPointsPerSecond: number): void;
  stopInertia(): void;
  zoom(scale: number): void;
}
