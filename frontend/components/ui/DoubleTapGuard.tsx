import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

// Slightly above Android's double-tap timeout of 300 ms.
const GUARD_DURATION_MS = 350;

/**
 * Blocks touches on its parent for a moment after it mounts or its screen regains focus. The second tap of a
 * double tap would otherwise press the button that has replaced the first one under the finger.
 */
export function DoubleTapGuard(): ReactNode {
  const isFocused = useIsFocused();
  const isBlocking = useSharedValue(true);
  const displayStyle = useAnimatedStyle(() => ({ display: isBlocking.get() ? 'flex' : 'none' }));

  useEffect(() => {
    const timeout = setTimeout(() => isBlocking.set(!isFocused), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isBlocking, isFocused]);

  return <Animated.View collapsable={false} style={[StyleSheet.absoluteFill, displayStyle]} />;
}
