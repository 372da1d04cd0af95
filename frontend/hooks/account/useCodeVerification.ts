import { useRef, useState } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { describeError, getApiError } from '@/services/errors';

type Verification =
  | { status: 'idle' | 'verifying'; errorMessage?: undefined }
  /** `unusable` is a locked or expired code; `failed` is a request that got no verdict. */
  | { status: 'wrong' | 'unusable' | 'failed'; errorMessage: string };

type CodeVerification = Verification & {
  submitCode: (code: string) => Promise<void>;
  resetVerification: () => void;
};

function buildFailedVerification(error: unknown): Verification {
  const apiError = getApiError(error);
  if (apiError?.code === 'code_invalid') {
    const attempts =
      apiError.attemptsRemaining === 1 ? '1 attempt' : `${apiError.attemptsRemaining} attempts`;
    return { status: 'wrong', errorMessage: `That code isn't right. ${attempts} left.` };
  }
  const isUnusable = apiError?.code === 'code_locked' || apiError?.code === 'code_expired';
  return { status: isUnusable ? 'unusable' : 'failed', errorMessage: describeError(error) };
}

export function useCodeVerification(phone: string): CodeVerification {
  const { verifyCode } = useSession();
  const [verification, setVerification] = useState<Verification>({ status: 'idle' });
  // Autofill can report the code twice before the next render, and each request costs an attempt.
  const isRequestInFlight = useRef(false);

  async function submitCode(code: string): Promise<void> {
    if (isRequestInFlight.current) {
      return;
    }
    isRequestInFlight.current = true;
    setVerification({ status: 'verifying' });
    try {
      await verifyCode(phone, code);
    } catch (error) {
      isRequestInFlight.current = false;
      setVerification(buildFailedVerification(error));
    }
  }

  function resetVerification(): void {
    if (!isRequestInFlight.current) {
      setVerification({ status: 'idle' });
    }
  }

  return { ...verification, submitCode, resetVerification };
}
