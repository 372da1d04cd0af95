import type { ReactNode, RefObject } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { radii, spacing, typography } from '@/config/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { CODE_LENGTH, editCode } from '@/domain/account/signInCodes';
import { createThemedStyles } from '@/hooks/ui/createThemedStyles';

// Six cells share a 320-point width.
const MAX_DIGIT_SCALE = 1.5;

interface CodeFieldProps {
  inputRef: RefObject<OtpInputRef | null>;
  code: string;
  isInvalid: boolean;
  /** Ignores edits. Unlike a disabled input, it keeps the keyboard open. */
  isReadOnly: boolean;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
}

export function CodeField({
  inputRef,
  code,
  isInvalid,
  isReadOnly,
  onChange,
  onFilled,
}: CodeFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  // OtpInput has no `value` prop. `setValue` updates its state, and then calls `onTextChange` and `onFilled`.
  function handleTextChange(text: string): void {
    const editedCode = editCode(code, text);
    if (!isReadOnly && editedCode !== code) {
      inputRef.current?.setValue(editedCode);
    }
  }

  return (
    <OtpInput
      ref={inputRef}
      type="numeric"
      numberOfDigits={CODE_LENGTH}
      hideStick
      focusColor={isInvalid ? colors.error : colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: MAX_DIGIT_SCALE }}
      textInputProps={{
        'aria-label': 'Six-digit code',
        keyboardAppearance: isDark ? 'dark' : 'light',
        // By default the input truncates and then refuses a pasted "123 456".
        maxLength: undefined,
        onChangeText: handleTextChange,
      }}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: { ...styles.cell, borderColor: isInvalid ? colors.error : colors.outline },
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 'auto',
    minHeight: 62,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2 },
  digit: { ...typography.title, color: colors.onSurface },
}));
