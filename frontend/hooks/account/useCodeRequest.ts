import { useState } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { useCountdown } from '@/hooks/ui/useCountdown';
import { getApiError } from '@/services/errors';
import type { CodeDelivery } from '@/types/api';

interface CodeRequest {
  /** Resolves to undefined after a failure, which `error` then holds. */
  sendCode: (phone: string) => Promise<CodeDelivery | undefined>;
  resetRequest: () => void;
  isSending: boolean;
  error: unknown;
  /** The time until the server accepts another request, after a delivery or a 429 response. */
  waitSeconds: number;
}

export function useCodeRequest(initialWaitSeconds = 0): CodeRequest {
  const { requestCode } = useSession();
  const { remainingSeconds, startCountdown } = useCountdown(initialWaitSeconds);
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function sendCode(phone: string): Promise<CodeDelivery | undefined> {
    setIsSending(true);
    setError(undefined);
    try {
      const delivery = await requestCode(phone);
      startCountdown(delivery.resendAfterSeconds);
      return delivery;
    } catch (requestError) {
      const retryAfterSeconds = getApiError(requestError)?.retryAfterSeconds;
      if (retryAfterSeconds) {
        startCountdown(retryAfterSeconds);
      }
      setError(requestError);
      return undefined;
    } finally {
      setIsSending(false);
    }
  }

  function resetRequest(): void {
    setError(undefined);
    startCountdown(0);
  }

  const hasRateLimitEnded = Boolean(getApiError(error)?.retryAfterSeconds) && remainingSeconds === 0;
  return {
    sendCode,
    resetRequest,
    isSending,
    error: hasRateLimitEnded ? undefined : error,
    waitSeconds: remainingSeconds,
  };
}
