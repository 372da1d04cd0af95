import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { resolveCountryCode } from '@/domain/account/countries';
import {
  isPhoneDigitMissing,
  isPhoneInputAmbiguous,
  parsePhoneInput,
  type PhoneInput,
} from '@/domain/account/phoneNumbers';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { describeError, getApiError } from '@/services/errors';

import { useCodeRequest } from './useCodeRequest';

interface PhoneForm {
  input: PhoneInput;
  changeInput: (input: PhoneInput) => void;
  /** The E.164 number, or undefined while `input` is invalid. */
  phone: string | undefined;
  submitPhone: () => void;
  isSending: boolean;
  isPhoneInvalid: boolean;
  errorMessage: string | undefined;
  /** The time that remains of a rate limit. */
  waitSeconds: number;
}

function describeInvalidPhone(input: PhoneInput): string {
  if (isPhoneInputAmbiguous(input)) {
    return 'That could be two different numbers. Start it with + and the country code.';
  }
  return isPhoneDigitMissing(input)
    ? 'A digit is missing. Check the number and try again.'
    : 'Enter a valid mobile number for this country.';
}

export function usePhoneForm(onCodeSent: (phone: string, resendAfterSeconds: number) => void): PhoneForm {
  const { sendCode, resetRequest, isSending, error, waitSeconds } = useCodeRequest();
  const isOffline = useIsOffline();
  const [input, setInput] = useState<PhoneInput>(() => ({
    country: resolveCountryCode(getLocales()[0].regionCode),
    text: '',
  }));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phone = parsePhoneInput(input);
  const isPhoneInvalid = (isSubmitted && !phone) || getApiError(error)?.code === 'phone_invalid';

  function describeFailure(): string | undefined {
    if (isPhoneInvalid) {
      return describeInvalidPhone(input);
    }
    if (!error) {
      return undefined;
    }
    // The screen's banner already says that the phone is offline.
    return isOffline ? 'No code was sent. Try again once you have a connection.' : describeError(error);
  }

  function changeInput(nextInput: PhoneInput): void {
    setInput(nextInput);
    setIsSubmitted(false);
    resetRequest();
  }

  function submitPhone(): void {
    setIsSubmitted(true);
    if (!phone || isSending || waitSeconds > 0) {
      return;
    }
    sendCode(phone, {
      onSuccess({ resendAfterSeconds }) {
        resetRequest();
        onCodeSent(phone, resendAfterSeconds);
      },
    });
  }

  return {
    input,
    changeInput,
    phone,
    submitPhone,
    isSending,
    isPhoneInvalid,
    errorMessage: describeFailure(),
    waitSeconds,
  };
}
