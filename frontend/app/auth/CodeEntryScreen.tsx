import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { OtpInputRef } from 'react-native-otp-entry';

import { CodeField } from '@/components/auth/CodeField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NoConnectionBanner } from '@/components/ui/NoConnectionBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { sizes, spacing } from '@/config/theme';
import { formatPhoneNumber } from '@/domain/account/phoneNumbers';
import { formatWaitTime } from '@/domain/account/signInCodes';
import { useCodeRequest } from '@/hooks/account/useCodeRequest';
import { useCodeVerification } from '@/hooks/account/useCodeVerification';
import { describeError } from '@/services/errors';
import type { ScreenProps } from '@/types/navigation';
import { showToast } from '@/utils/showToast';

const TITLE = 'Enter your code';
const NO_BREAK_SPACE = '\u00A0';

export function CodeEntryScreen({ route, navigation }: ScreenProps<'CodeEntry'>): ReactNode {
  const { phone, resendAfterSeconds } = route.params;
  const isLargeText = useIsLargeText();
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [actionsHeight, setActionsHeight] = useState(0);
  const { status, errorMessage, submitCode, resetVerification } = useCodeVerification(phone);
  const { sendCode, isSending, error: resendError, waitSeconds } = useCodeRequest(resendAfterSeconds);
  const formattedPhone = formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    resetVerification();
  }

  function handleCodeResent(): void {
    inputRef.current?.setValue('');
    inputRef.current?.focus();
    showToast("We've sent you a new code.");
  }

  return (
    <Screen>
      {/* With large text, a headline would push the error and its button off the screen. */}
      <ScreenHeader title={isLargeText ? TITLE : undefined} />
      <KeyboardAwareScrollView
        bottomOffset={actionsHeight + sizes.control}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
      >
        <View>
          {!isLargeText && (
            <Text role="heading" variant="headline">
              {TITLE}
            </Text>
          )}
          <View style={styles.recipient}>
            <Text color="onSurfaceVariant">{`Sent to ${formattedPhone}.`}</Text>
            <TextButton
              label="Change"
              accessibilityLabel="Change number"
              onPress={() => navigation.goBack()}
            />
          </View>
        </View>
        <CodeField
          inputRef={inputRef}
          code={code}
          isInvalid={status === 'wrong' || status === 'unusable'}
          isReadOnly={status === 'verifying' || status === 'unusable'}
          onChange={changeCode}
          onFilled={(filledCode) => void submitCode(filledCode)}
        />
        <View
          onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)}
          style={styles.actions}
        >
          <FieldError message={errorMessage} />
          {status === 'verifying' || status === 'failed' ? (
            <Button
              label={status === 'failed' ? 'Retry' : 'Checking your code'}
              isLoading={status === 'verifying'}
              onPress={() => void submitCode(code)}
            />
          ) : (
            <Button
              label={waitSeconds > 0 ? `Resend code in ${formatWaitTime(waitSeconds)}` : 'Resend code'}
              variant={status === 'unusable' ? 'primary' : 'outlined'}
              isDisabled={waitSeconds > 0}
              isLoading={isSending}
              onPress={() => sendCode(phone, { onSuccess: handleCodeResent })}
            />
          )}
          <FieldError message={resendError ? describeError(resendError) : undefined} />
        </View>
        {status !== 'failed' && !resendError && <NoConnectionBanner message="Connect to sign in." />}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  recipient: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  actions: { gap: spacing.lg, paddingTop: spacing.xs },
});
