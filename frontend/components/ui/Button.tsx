import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorPair, radii, sizes, spacing, tones } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

// Two buttons share a 320-point width.
const MAX_LABEL_SCALE = 1.7;

const VARIANT_COLORS = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: tones.primary,
  outlined: { container: 'surface', content: 'onSurface' },
  destructive: { container: 'error', content: 'onPrimary' },
} satisfies Record<string, ColorPair>;

const DISABLED_COLORS: ColorPair = { container: 'divider', content: 'onSurfaceMuted' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** A pill of the minimum touch height. */
  isCompact?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { container, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const backgroundColor = colors[container];
  const borderColor = variant === 'outlined' && !isDisabled ? colors.outline : backgroundColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLargeText && styles.largeTextButton,
        { backgroundColor, borderColor },
        style,
      ]}
    >
      {isLoading ? <Spinner color={content} /> : icon && <InlineIcon name={icon} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'subtitle'}
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <InlineIcon name={trailingIcon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  largeTextButton: { paddingHorizontal: spacing.md },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
