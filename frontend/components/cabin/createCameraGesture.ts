import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { Point } from '@/domain/cabinLayout/shapes';
import type { CameraGestureHandlers } from '@/scene/runtime/types';

const MAX_TAP_DISTANCE_POINTS = 10;

interface CameraGestureOptions {
  isEnabled: boolean;
  getControls: () => CameraGestureHandlers | undefined;
  onTap: (point: Point) => void;
  onMoveStart: () => void;
}

/** Drag to orbit, pinch to zoom, or tap. The callbacks run on the JavaScript thread, which owns the GL context. */
export function createCameraGesture({
  isEnabled,
  getControls,
  onTap,
  onMoveStart,
}: CameraGestureOptions): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('camera-drag')
    .enabled(isEnabled)
    .runOnJS(true)
    // Android otherwise follows the last finger, so a pinch would also orbit.
    .averageTouches(true)
    .onBegin(() => getControls()?.stopInertia())
    .onStart(onMoveStart)
    .onChange(({ changeX, changeY }) => getControls()?.orbit(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => getControls()?.startInertia(velocityX, velocityY));
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .runOnJS(true)
    .onStart(onMoveStart)
    .onChange(({ scaleChange }) => getControls()?.zoom(scaleChange));
  const tap = Gesture.Tap()
    .withTestId('cabin-tap')
    .enabled(isEnabled)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_POINTS)
    .onStart(({ x, y }) => onTap({ x, y }));
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
