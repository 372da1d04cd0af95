import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { type ReactNode, type RefObject, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { describeDesign } from '@/domain/design/describeDesign';
import { useLiveView } from '@/hooks/scene/useLiveView';
import { usePixelSize } from '@/hooks/ui/usePixelSize';
import type { CameraView } from '@/scene/camera/viewPose';
import type { LiveView } from '@/scene/runtime/liveView';
import type { ScaleFigure } from '@/types/design';

import { CabinPlaceholder } from './CabinPlaceholder';
import { MissingTextureNotice } from './MissingTextureNotice';
import { type CabinGestureOptions, useCabinGestures } from './useCabinGestures';

export interface LiveCabinOptions extends Omit<CameraView, 'size'>, CabinGestureOptions {
  isDoorOpen?: boolean;
  figure?: ScaleFigure;
  /** A new value returns the camera to `preset`. */
  resetKey?: number;
  /** The textures that the next design is likely to use, in order of priority. */
  upcomingTextureIds?: string[];
}

interface LiveCabinProps extends LiveCabinOptions {
  viewRef: RefObject<LiveView | null>;
  onFailure: (error: unknown) => void;
}

export function LiveCabin({
  design,
  preset,
  facedWall,
  framing,
  isDoorOpen = false,
  figure,
  resetKey = 0,
  upcomingTextureIds,
  viewRef,
  onFailure,
  ...gestureOptions
}: LiveCabinProps): ReactNode {
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  // gl.drawingBufferWidth keeps its first value when the view is resized.
  const [size, handleLayout] = usePixelSize();
  const isMotionReduced = useReducedMotion();
  // A new identity renders a frame.
  const state = useMemo(
    () => size && { design, preset, facedWall, framing, isDoorOpen, figure, resetKey, size, isMotionReduced },
    [design, preset, facedWall, framing, isDoorOpen, figure, resetKey, size, isMotionReduced],
  );
  const { status, missingFileIds } = useLiveView({ gl, state, upcomingTextureIds, viewRef, onFailure });
  const { gesture, accessibilityProps } = useCabinGestures(viewRef, gestureOptions);
  const description = `${describeDesign(design)} Lights ${design.lightsOn ? 'on' : 'off'}, doors ${isDoorOpen ? 'open' : 'closed'}.`;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`3D view of the cabin. ${description}`}
        aria-busy={status !== 'settled'}
        {...accessibilityProps}
        style={layoutStyles.fill}
      >
        {/* Each render of GestureDetector reconfigures its native handlers, so its children are constant. */}
        <GestureDetector gesture={gesture}>
          <View style={layoutStyles.fill}>
            <GLView onContextCreate={setGl} onLayout={handleLayout} style={layoutStyles.fill} />
          </View>
        </GestureDetector>
        {status === 'loading' && <CabinPlaceholder />}
      </View>
      {missingFileIds.length > 0 && (
        <MissingTextureNotice
          isOnlyPrintMissing={missingFileIds.every((fileId) => fileId === design.print?.fileId)}
        />
      )}
    </>
  );
}
