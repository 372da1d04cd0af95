import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { CameraGestureHandlers } from '@/scene/runtime/types';

/** Drag to orbit and pinch to zoom. The callbacks run on the JavaScript thread, which owns the GL context. */
export function createCameraGesture(
  getControls: () => CameraGestureHandlers | undefined,
  isEnabled: boolean,
): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('camera-drag')
    .enabled(isEnabled)
    .runOnJS(true)
    // Android otherwise follows the last finger, so a pinch would also orbit.
    .averageTouches(true)
    .onBegin(() => getControls()?.stopInertia())
    .onChange(({ changeX, changeY }) => getControls()?.orbit(changeX, changeY))
    .onEnd(({ velocityX, velocityY }) => getControls()?.startInertia(velocityX, velocityY));
  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .runOnJS(true)
    .onChange(({ scaleChange }) => getControls()?.zoom(scaleChange));
  return Gesture.Simultaneous(drag, pinch);
}
