import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { LiveView } from '@/scene/runtime/liveView';
import type { Viewpoint } from '@/scene/runtime/types';
import { logError } from '@/utils/logger';

import { LiveCabin, type LiveCabinOptions } from './LiveCabin';
import { SwatchBoard } from './SwatchBoard';

export interface CabinViewHandle {
  /** Returns undefined until the view has a GL context. */
  getViewpoint(): Viewpoint | undefined;
}

interface CabinViewProps extends LiveCabinOptions {
  ref?: Ref<CabinViewHandle>;
  /** Called when the renderer has failed and swatches are shown instead. */
  onUnavailable?: () => void;
  /** The height of a header that covers the top of the view. The swatches stay below it. */
  fallbackTopInset?: number;
  /** Gives the view its size. */
  style?: StyleProp<ViewStyle>;
}

/** The live 3D cabin. It holds a GL context only while its screen is focused, so one exists at a time. */
export function CabinView({
  ref,
  onUnavailable,
  fallbackTopInset,
  style,
  ...options
}: CabinViewProps): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  // Outlives LiveCabin, so that the camera is where it was when the screen regains the focus.
  const viewRef = useRef<LiveView>(null);
  useImperativeHandle(ref, () => ({ getViewpoint: () => viewRef.current?.getViewpoint() }), []);

  function handleFailure(error: unknown): void {
    logError('3D rendering', error);
    setHasFailed(true);
    onUnavailable?.();
  }

  return (
    <View
      style={[
        { backgroundColor: colors.sceneBackground },
        hasFailed && { paddingTop: fallbackTopInset },
        style,
      ]}
    >
      {hasFailed && <SwatchBoard design={options.design} />}
      {!hasFailed && isFocused && (
        <ErrorBoundary fallback={null} onError={handleFailure}>
          <LiveCabin {...options} viewRef={viewRef} onFailure={handleFailure} />
        </ErrorBoundary>
      )}
    </View>
  );
}
