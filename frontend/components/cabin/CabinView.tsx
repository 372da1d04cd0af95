import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { LiveCabin, type LiveCabinOptions } from './LiveCabin';
import { MissingTextureNotice } from './MissingTextureNotice';
import { SwatchBoard } from './SwatchBoard';

interface CabinViewProps extends LiveCabinOptions {
  /** Called when the renderer has failed and swatches are shown instead. */
  onUnavailable?: () => void;
  /** Gives the view its size. */
  style?: StyleProp<ViewStyle>;
}

/** The live 3D cabin. It holds a GL context only while its screen is focused, so one exists at a time. */
export function CabinView({ onUnavailable, style, ...options }: CabinViewProps): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  function handleFailure(error: unknown): void {
    console.warn('The 3D renderer failed; showing swatches instead.', error);
    setHasFailed(true);
    onUnavailable?.();
  }

  return (
    <View style={[{ backgroundColor: colors.sceneBackground }, style]}>
      {hasFailed && <SwatchBoard design={options.design} hasOverlayButtons />}
      {!hasFailed && isFocused && (
        <ErrorBoundary fallback={null} onError={handleFailure}>
          <LiveCabin {...options} onFailure={handleFailure} />
          <MissingTextureNotice design={options.design} />
        </ErrorBoundary>
      )}
    </View>
  );
}
