import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { describeDesign } from '@/domain/design/describeDesign';
import { useLiveView } from '@/hooks/scene/useLiveView';
import { usePixelSize } from '@/hooks/ui/usePixelSize';
import type { CameraView } from '@/scene/camera/viewPose';

import { CabinPlaceholder } from './CabinPlaceholder';
import { createCameraGesture } from './createCameraGesture';

export interface LiveCabinOptions extends Omit<CameraView, 'size'> {
  isDoorOpen?: boolean;
  /** Enables drag and pinch. */
  isInteractive?: boolean;
  /** A new value returns the camera to `preset`. */
  resetKey?: number;
}

export function LiveCabin({
  design,
  preset,
  facedWall,
  framing,
  isDoorOpen = false,
  isInteractive = false,
  resetKey = 0,
  onFailure,
}: LiveCabinOptions & { onFailure: (error: unknown) => void }): ReactNode {
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  // gl.drawingBufferWidth keeps its first value when the view is resized.
  const [size, handleLayout] = usePixelSize();
  const isMotionReduced = useReducedMotion();
  const state = useMemo(
    () => size && { design, preset, facedWall, framing, isDoorOpen, resetKey, size, isMotionReduced },
    [design, preset, facedWall, framing, isDoorOpen, resetKey, size, isMotionReduced],
  );
  const { status, getControls } = useLiveView(gl, state, onFailure);
  const gesture = useMemo(
    () => createCameraGesture(getControls, isInteractive),
    [getControls, isInteractive],
  );
  const description = useMemo(
    () =>
      `${describeDesign(design)} Lights ${design.lightsOn ? 'on' : 'off'}, doors ${isDoorOpen ? 'open' : 'closed'}.`,
    [design, isDoorOpen],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`3D view of the cabin. ${description}`}
        aria-busy={status !== 'settled'}
        style={layoutStyles.fill}
      >
        <GLView onContextCreate={setGl} onLayout={handleLayout} style={layoutStyles.fill} />
        {status === 'loading' && <CabinPlaceholder />}
      </View>
    </GestureDetector>
  );
}
