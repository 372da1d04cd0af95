import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  type TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { sizes, spacing, typography } from '@/config/theme';

import { InsetLabel } from './InsetLabel';
import { Text } from './Text';
import { ThemedTextInput } from './ThemedTextInput';
import { useInputStyles } from './useInputStyles';
import { useIsLargeText } from './useIsLargeText';

// Three lines at the largest text size. Longer text scrolls, which keeps the caret above the keyboard.
const MAX_MULTILINE_HEIGHT_POINTS = 144;

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label?: string;
  annotation?: string;
  /** A unit shown after the text. */
  suffix?: string;
  trailing?: ReactNode;
  isInvalid: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A text input in an outline that shows its focus and validity. */
export function InputBox({
  label,
  annotation,
  suffix,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const inputStyles = useInputStyles();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const hasLabel = label !== undefined;
  const inputStyle = inputProps.multiline
    ? [styles.multilineInput, isLargeText && styles.largeTextMultilineInput]
    : hasLabel && styles.labeledInput;

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
        style,
      ]}
    >
      <View style={styles.content}>
        {hasLabel && <InsetLabel label={label} annotation={annotation} />}
        <View style={styles.inputRow}>
          <ThemedTextInput
            aria-label={label}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={inputStyle}
            {...inputProps}
          />
          {suffix !== undefined && (
            <Text variant="caption" color="onSurfaceMuted" style={hasLabel && styles.labeledSuffix}>
              {suffix}
            </Text>
          )}
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'stretch' },
  inputRow: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The input extends over the label, so that a tap there focuses it.
  labeledInput: {
    minHeight: sizes.touchTarget + spacing.sm,
    marginTop: -spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: 6,
  },
  labeledSuffix: { paddingBottom: spacing.xs },
  multilineInput: {
    minHeight: 3 * typography.body.lineHeight,
    maxHeight: MAX_MULTILINE_HEIGHT_POINTS,
    marginBottom: spacing.sm,
    paddingVertical: 0,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
  largeTextMultilineInput: { minHeight: MAX_MULTILINE_HEIGHT_POINTS },
});
