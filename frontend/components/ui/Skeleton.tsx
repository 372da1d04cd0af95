import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder for loading content; `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ borderRadius: radii.small, backgroundColor: colors.divider }, style, pulseStyle]}
    />
  );
}
