import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, MAX_FONT_SCALE, type TextVariant, typography } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

// Headings grow less than body text, so that a long word fits a phone's width. They keep their order of size.
const MAX_HEADING_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, headline: 1.4, title: 1.65 };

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

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
