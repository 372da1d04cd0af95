import { type ReactNode, type Ref, useState } from 'react';
import { type TextInput, type TextInputProps, View } from 'react-native';

import { countCodePoints, normalizeText } from '@/utils/text';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemedTextInput } from './ThemedTextInput';
import { useInputStyles } from './useInputStyles';
import { useIsLargeText } from './useIsLargeText';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  characterLimit?: number;
  /** A unit shown after the text. */
  suffix?: string;
  leading?: ReactNode;
  isClearable?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  annotation,
  characterLimit,
  suffix,
  leading,
  isClearable = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useInputStyles();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const { value, onChangeText, multiline } = inputProps;
  const counter =
    characterLimit === undefined ? undefined : `${countCodePoints(normalizeText(value))}/${characterLimit}`;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} annotation={counter ?? annotation}>
      <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
        {leading}
        <ThemedTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={multiline && [styles.multilineInput, isLargeText && styles.largeTextMultilineInput]}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="caption" color="onSurfaceMuted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {isClearable && value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            variant="muted"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}
