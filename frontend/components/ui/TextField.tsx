import type { ReactNode } from 'react';

import { countCodePoints, normalizeText } from '@/utils/text';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'label' | 'isInvalid' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Shows a counter. Longer text is kept, so that validation can report it. */
  characterLimit?: number;
  isClearable?: boolean;
}

export function TextField({
  hint,
  error,
  annotation,
  characterLimit,
  isClearable = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useInputStyles();
  const { value, onChangeText } = inputProps;
  const counter =
    characterLimit === undefined ? undefined : `${countCodePoints(normalizeText(value))}/${characterLimit}`;

  const clearButton = isClearable && value !== '' && (
    <IconButton
      icon="close-circle"
      label="Clear"
      variant="muted"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );

  return (
    <Field hint={hint} error={error}>
      <InputBox
        annotation={counter ?? annotation}
        trailing={clearButton}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
