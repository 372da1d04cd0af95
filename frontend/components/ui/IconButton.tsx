import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorPair, radii, sizes } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  surface: { container: 'surface', content: 'onSurface' },
  muted: { container: 'surface', content: 'onSurfaceMuted' },
  primary: { container: 'primary', content: 'onPrimary' },
} satisfies Record<string, ColorPair>;

const DISABLED_COLORS = {
  surface: { container: 'surface', content: 'outline' },
  muted: { container: 'surface', content: 'outline' },
  primary: { container: 'divider', content: 'onSurfaceMuted' },
} satisfies Record<string, ColorPair>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { container, content } = (isDisabled ? DISABLED_COLORS : VARIANT_COLORS)[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[container] }, style]}
    >
      {isLoading ? <Spinner color={content} /> : <Icon name={icon} size={22} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
