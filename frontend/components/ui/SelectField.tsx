import { type ReactNode, useState } from 'react';

import type { ChoiceProps } from '@/types/choice';

import { Field, type FieldProps } from './Field';
import { ChoiceSheet } from './modals/ChoiceSheet';
import { SelectBox } from './SelectBox';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

/** A form field that opens its choices in a sheet. */
export function SelectField<Value>({
  label,
  annotation,
  hint,
  error,
  choices,
  value,
  onChange,
}: ChoiceProps<Value> & FieldProps): ReactNode {
  const separator = useIsLargeText() ? '\n' : ' · ';
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === value);
  const selectedLabel = selectedChoice?.label ?? 'Choose';

  return (
    <Field hint={hint} error={error}>
      <SelectBox
        label={label}
        annotation={annotation}
        valueLabel={selectedLabel}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      >
        <Text color={selectedChoice ? 'onSurface' : 'onSurfaceMuted'}>
          {selectedLabel}
          {selectedChoice?.description !== undefined && (
            <Text variant="caption" color="onSurfaceMuted">
              {separator + selectedChoice.description}
            </Text>
          )}
        </Text>
      </SelectBox>
      <ChoiceSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        label={label}
        choices={choices}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
