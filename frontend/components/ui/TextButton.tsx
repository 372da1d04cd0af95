import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/config/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  /** Distinguishes buttons that share a visible label. */
  accessibilityLabel?: string;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  color = 'onPrimaryContainer',
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
  },
});
