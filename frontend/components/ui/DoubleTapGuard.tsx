import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Slightly above Android's double-tap timeout of 300 ms.
const GUARD_DURATION_MS = 350;

/**
 * Blocks touches on its parent for a moment after it mounts or its screen regains focus. The second tap of a
 * double tap would otherwise press the button that has replaced the first one under the finger.
 */
export function DoubleTapGuard(): ReactNode {
  // React state, because Reanimated can revert a style to its initial value, which would block permanently.
  const [isBlocking, setIsBlocking] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
      return () => {
        clearTimeout(timeout);
        setIsBlocking(true);
      };
    }, []),
  );

  return isBlocking && <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
