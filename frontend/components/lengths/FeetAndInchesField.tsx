import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Field } from '@/components/ui/Field';
import { InputBox } from '@/components/ui/InputBox';
import { spacing } from '@/config/theme';
import {
  type FeetAndInches,
  replaceLengthPart,
  splitFeetAndInches,
  toggleFraction,
} from '@/domain/cabin/lengthInput';
import { formatInches, formatLength } from '@/domain/cabin/lengths';
import { parseLength } from '@/domain/cabin/parseLength';

import { FractionKeys } from './FractionKeys';
import type { LengthFieldProps } from './types';

const INPUTS = [
  { part: 'feet', suffix: 'ft', flex: 2 },
  { part: 'inches', suffix: 'in', flex: 3 },
] as const;

// The fraction keys stay with the field that was focused last, because moving the focus to a key blurs the input.
const lastFocusedFieldId = createStore<string | null>(() => null);

function formatConversion(text: string): string | undefined {
  const parsed = parseLength(text, 'inches');
  return parsed.isValid
    ? `${formatInches(parsed.lengthMm)} · ${formatLength(parsed.lengthMm, 'millimeters')}`
    : undefined;
}

/** A numeric keypad has no quote, slash or space, so feet, inches and fractions each have their own control. */
export function FeetAndInchesField({
  value,
  onChangeText,
  onBlur,
  ref,
  ...fieldProps
}: LengthFieldProps): ReactNode {
  const fieldId = useId();
  const hasFractionKeys = useStore(lastFocusedFieldId, (id) => id === fieldId);
  const texts = splitFeetAndInches(value);

  function changePart(part: keyof FeetAndInches, text: string): void {
    onChangeText(replaceLengthPart(value, part, text));
  }

  return (
    <Field annotation={formatConversion(value)} {...fieldProps}>
      <View style={styles.row}>
        {INPUTS.map(({ part, suffix, flex }) => (
          <InputBox
            key={part}
            ref={part === 'feet' ? ref : undefined}
            aria-label={`${fieldProps.label}, ${part}`}
            value={texts[part]}
            suffix={suffix}
            isInvalid={fieldProps.error !== undefined}
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={(text) => changePart(part, text)}
            onFocus={() => lastFocusedFieldId.setState(fieldId)}
            onBlur={onBlur}
            style={{ flex }}
          />
        ))}
      </View>
      {hasFractionKeys && (
        <FractionKeys onPress={(fraction) => changePart('inches', toggleFraction(texts.inches, fraction))} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
