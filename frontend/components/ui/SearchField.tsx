import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sizes } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';
import { InlineIcon } from './InlineIcon';
import { ThemedTextInput } from './ThemedTextInput';
import { useInputStyles } from './useInputStyles';
import { useIsLargeText } from './useIsLargeText';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useInputStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.box, { minHeight: sizes.touchTarget, borderColor: colors.divider }]}>
      <InlineIcon name="search-outline" color="onSurfaceMuted" />
      <ThemedTextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? 'Search' : label}
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={{ minHeight: sizes.touchTarget }}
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
