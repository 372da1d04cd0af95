import type { CountryCode } from 'libphonenumber-js';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { InputBox } from '@/components/ui/InputBox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useInputStyles } from '@/components/ui/useInputStyles';
import { spacing } from '@/config/theme';
import { getCountry } from '@/domain/account/countries';
import { changePhoneCountry, editPhoneInput, type PhoneInput } from '@/domain/account/phoneNumbers';
import { useFontScale } from '@/hooks/ui/useFontScale';

import { CountrySheet } from './CountrySheet';

// Scaled by the text size, so that with large text the number moves below the country.
const MIN_NUMBER_WIDTH_POINTS = 150;

interface PhoneFieldProps {
  value: PhoneInput;
  isInvalid: boolean;
  onChange: (value: PhoneInput) => void;
  onSubmit: () => void;
}

export function PhoneField({ value, isInvalid, onChange, onSubmit }: PhoneFieldProps): ReactNode {
  const inputStyles = useInputStyles();
  const fontScale = useFontScale();
  const inputRef = useRef<TextInput>(null);
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const country = getCountry(value.country);

  function selectCountry(code: CountryCode): void {
    onChange(changePhoneCountry(value, code));
    setIsChoosingCountry(false);
  }

  return (
    <Field label="Phone number">
      <View style={styles.row}>
        <Touchable
          aria-label={`Country: ${country.name}, ${country.callingCode}`}
          onPress={() => setIsChoosingCountry(true)}
          style={[inputStyles.box, styles.countryButton]}
        >
          <Text variant="subtitle">{`${country.flag} ${country.callingCode}`}</Text>
          <Icon name="chevron-down" size={16} color="onSurfaceMuted" />
        </Touchable>
        <InputBox
          ref={inputRef}
          aria-label="Phone number"
          placeholder="Mobile number"
          inputMode="tel"
          autoComplete="tel"
          value={value.text}
          onChangeText={(text) => onChange(editPhoneInput(value, text))}
          onSubmitEditing={onSubmit}
          isInvalid={isInvalid}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_NUMBER_WIDTH_POINTS * fontScale }}
        />
      </View>
      <CountrySheet
        isVisible={isChoosingCountry}
        selectedCode={value.country}
        onSelect={selectCountry}
        onClose={() => setIsChoosingCountry(false)}
        onDismissed={() => inputRef.current?.focus()}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  countryButton: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
