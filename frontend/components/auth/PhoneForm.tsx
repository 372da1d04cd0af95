import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/config/theme';
import { formatWaitTime } from '@/domain/account/signInCodes';
import { usePhoneForm } from '@/hooks/account/usePhoneForm';

import { PhoneField } from './PhoneField';

interface PhoneFormProps {
  /** Reports the height of the error and the button, which must stay above the keyboard. */
  onActionsLayout: (height: number) => void;
}

export function PhoneForm({ onActionsLayout }: PhoneFormProps): ReactNode {
  const navigation = useNavigation();

  function openCodeEntry(phone: string, resendAfterSeconds: number): void {
    navigation.navigate('CodeEntry', { phone, resendAfterSeconds });
  }

  const { input, changeInput, phone, submitPhone, isSending, isPhoneInvalid, errorMessage, waitSeconds } =
    usePhoneForm(openCodeEntry);
  const isRateLimited = waitSeconds > 0;

  return (
    <View style={styles.form}>
      <PhoneField value={input} isInvalid={isPhoneInvalid} onChange={changeInput} onSubmit={submitPhone} />
      <View onLayout={({ nativeEvent }) => onActionsLayout(nativeEvent.layout.height)} style={styles.actions}>
        <FieldError
          message={
            isRateLimited ? 'Too many requests. Please wait before asking for another code.' : errorMessage
          }
        />
        <Button
          label={isRateLimited ? `Try again in ${formatWaitTime(waitSeconds)}` : 'Send code'}
          isLoading={isSending}
          isDisabled={isRateLimited}
          onPress={submitPhone}
          style={styles.button}
        />
      </View>
      {isRateLimited && phone ? (
        <TextButton label="I already have a code" onPress={() => openCodeEntry(phone, waitSeconds)} />
      ) : (
        <Text variant="caption" color="onSurfaceMuted" align="center" style={styles.footnote}>
          New here? Signing in creates your account.
        </Text>
      )}
      <PrivacyPolicyLink />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  actions: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
  footnote: { paddingTop: spacing.sm, marginBottom: -spacing.sm },
});
