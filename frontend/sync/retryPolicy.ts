import { HttpStatusCode } from 'axios';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import random from 'lodash/random';

import { getApiError, getResponseStatus } from '@/services/errors';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const TRANSIENT_CLIENT_STATUSES: number[] = [
  HttpStatusCode.Unauthorized,
  // Without the code `not_found`, this is an unknown route, as behind a misconfigured proxy.
  HttpStatusCode.NotFound,
  HttpStatusCode.RequestTimeout,
  HttpStatusCode.TooManyRequests,
];

type FailureType = 'transient' | 'notFound' | 'rejected';

/** Only the API's own 4xx response is final: a proxy or captive portal says nothing about the edit. */
export function classifyFailure(error: unknown): FailureType {
  const status = getResponseStatus(error);
  const apiError = getApiError(error);
  if (!apiError || !status) {
    return 'transient';
  }
  if (apiError.code === 'not_found') {
    return 'notFound';
  }
  const isTransient =
    status >= HttpStatusCode.InternalServerError || TRANSIENT_CLIENT_STATUSES.includes(status);
  return isTransient ? 'transient' : 'rejected';
}

/** Returns the server's requested delay, or exponential backoff with jitter. `failureCount` starts at 1. */
export function computeRetryDelayMs(error: unknown, failureCount: number): number {
  const retryAfterSeconds = getApiError(error)?.retryAfterSeconds;
  if (retryAfterSeconds) {
    return secondsToMilliseconds(retryAfterSeconds);
  }
  const upperBoundMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return random(upperBoundMs / 2, upperBoundMs);
}
