import { type UseMutateFunction, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { useCountdown } from '@/hooks/ui/useCountdown';
import { createQueryClient } from '@/queries/queryClient';
import { getApiError } from '@/services/errors';
import type { CodeDelivery } from '@/types/api';

interface CodeRequest {
  sendCode: UseMutateFunction<CodeDelivery, Error, string>;
  resetRequest: () => void;
  isSending: boolean;
  error: unknown;
  /** The time until the server accepts another request, after a delivery or a 429 response. */
  waitSeconds: number;
}

export function useCodeRequest(initialWaitSeconds = 0): CodeRequest {
  const { requestCode } = useSession();
  const { remainingSeconds, startCountdown } = useCountdown(initialWaitSeconds);
  // No account, and so no query client, exists before sign-in.
  const [queryClient] = useState(createQueryClient);
  const { mutate, reset, isPending, error } = useMutation(
    {
      mutationFn: (phone: string) => requestCode(phone),
      onSuccess: (delivery) => startCountdown(delivery.resendAfterSeconds),
      onError: (requestError) => startCountdown(getApiError(requestError)?.retryAfterSeconds ?? 0),
    },
    queryClient,
  );

  function resetRequest(): void {
    reset();
    startCountdown(0);
  }

  const hasRateLimitEnded = Boolean(getApiError(error)?.retryAfterSeconds) && remainingSeconds === 0;
  return {
    sendCode: mutate,
    resetRequest,
    isSending: isPending,
    error: hasRateLimitEnded ? undefined : error,
    waitSeconds: remainingSeconds,
  };
}
