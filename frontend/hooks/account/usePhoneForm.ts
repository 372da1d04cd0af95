import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { resolveCountryCode } from '@/domain/account/countries';
import { isPhoneInputAmbiguous, parsePhoneInput, type PhoneInput } from '@/domain/account/phoneNumbers';
import { describeError, getApiError } from '@/services/errors';

import { useCodeRequest } from './useCodeRequest';

interface PhoneForm {
  input: PhoneInput;
  changeInput: (input: PhoneInput) => void;
  /** The E.164 number, or undefined while `input` is invalid. */
  phone: string | undefined;
  submitPhone: () => Promise<void>;
  isSending: boolean;
  isPhoneInvalid: boolean;
  errorMessage: string | undefined;
  /** The time that remains of a rate limit. */
  waitSeconds: number;
}

function describeInvalidPhone(input: PhoneInput): string {
  return isPhoneInputAmbiguous(input)
    ? 'That could be two different numbers. Start it with + and the country code.'
    : 'Enter a valid mobile number for this country.';
}

export function usePhoneForm(onCodeSent: (phone: string, resendAfterSeconds: number) => void): PhoneForm {
  const { sendCode, resetRequest, isSending, error, waitSeconds } = useCodeRequest();
  const [input, setInput] = useState<PhoneInput>(() => ({
    country: resolveCountryCode(getLocales()[0].regionCode),
    text: '',
  }));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const phone = parsePhoneInput(input);
  const isPhoneInvalid = (isSubmitted && !phone) || getApiError(error)?.code === 'phone_invalid';
  const requestErrorMessage = error ? describeError(error) : undefined;

  function changeInput(nextInput: PhoneInput): void {
    setInput(nextInput);
    setIsSubmitted(false);
    resetRequest();
  }

  async function submitPhone(): Promise<void> {
    setIsSubmitted(true);
    if (!phone || isSending || waitSeconds > 0) {
      return;
    }
    const delivery = await sendCode(phone);
    if (delivery) {
      resetRequest();
      onCodeSent(phone, delivery.resendAfterSeconds);
    }
  }

  return {
    input,
    changeInput,
    phone,
    submitPhone,
    isSending,
    isPhoneInvalid,
    errorMessage: isPhoneInvalid ? describeInvalidPhone(input) : requestErrorMessage,
    waitSeconds,
  };
}
