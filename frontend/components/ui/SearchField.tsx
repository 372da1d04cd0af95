import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { sizes } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useInputStyles();

  return (
    <View style={[styles.box, { minHeight: sizes.touchTarget, borderColor: colors.divider }]}>
      <Icon name="search-outline" color="onSurfaceMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { minHeight: sizes.touchTarget }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="muted"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}
