import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { useInputStyles } from './useInputStyles';

export function ThemedTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();

  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceMuted}
      style={[styles.input, style]}
      {...props}
    />
  );
}
