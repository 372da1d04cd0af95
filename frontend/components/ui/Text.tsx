import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

// Body text reaches 200%. Headings stop at this size, beyond which one word exceeds a small phone's width.
const MAX_SCALED_FONT_SIZE_POINTS = 44;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const font = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE_POINTS / font.fontSize)}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
