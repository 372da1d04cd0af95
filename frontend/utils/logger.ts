/**
 * Writes a handled error to the device's log. Only its name and message are written, since an HTTP error
 * also holds the request's token and body.
 */
export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed: ${String(error)}`);
}

/** Returns a rejection handler that yields undefined. It logs the error unless `signal` has been aborted. */
export function createErrorLogger(
  operationName: string,
  signal?: AbortSignal,
): (error: unknown) => undefined {
  return (error) => {
    if (!signal?.aborted) {
      logError(operationName, error);
    }
    return undefined;
  };
}
