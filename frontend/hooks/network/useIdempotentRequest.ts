import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useRef } from 'react';

/**
 * Wraps a create request so that retrying the same values repeats their client id. The server then
 * creates no duplicate when only its response was lost. Edited values get a new id, or they would be ignored.
 */
export function useIdempotentRequest<Values extends object, Result>(
  sendRequest: (body: Values & { id: string }) => Promise<Result>,
): (values: Values) => Promise<Result> {
  const unconfirmedRequest = useRef<{ id: string; values: Values }>(null);

  return async (values) => {
    if (!unconfirmedRequest.current || !isEqual(unconfirmedRequest.current.values, values)) {
      unconfirmedRequest.current = { id: randomUUID(), values };
    }
    const result = await sendRequest({ ...values, id: unconfirmedRequest.current.id });
    unconfirmedRequest.current = null;
    return result;
  };
}
