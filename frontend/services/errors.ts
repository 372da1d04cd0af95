import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import type { ApiError } from '@/types/api';

const OFFLINE_MESSAGE = "You're offline. Check your connection and try again.";
const UNREACHABLE_MESSAGE = "We couldn't reach Liftelier. Check your connection and try again.";
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<ApiError['code'], string>> = {};

/** Returns the API's own error body. A proxy's or captive portal's response has none. */
export function getApiError(error: unknown): ApiError | undefined {
  const body = isAxiosError<ApiError | null>(error) ? error.response?.data : undefined;
  return typeof body?.code === 'string' ? body : undefined;
}

export function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the message that the user sees for a failed request. */
export function describeError(error: unknown): string {
  const apiError = getApiError(error);
  if (apiError) {
    return ERROR_MESSAGES[apiError.code] ?? FALLBACK_MESSAGE;
  }
  if (!isAxiosError(error)) {
    return FALLBACK_MESSAGE;
  }
  return error.code === 'ERR_NETWORK' || !onlineManager.isOnline() ? OFFLINE_MESSAGE : UNREACHABLE_MESSAGE;
}
