/**
 * Writes a handled error to the device's log. Only its name and message are written, since an HTTP error
 * also holds the request's token and body.
 */
export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed: ${String(error)}`);
}

/** Returns a rejection handler that logs the error and yields undefined. */
export function createErrorLogger(operationName: string): (error: unknown) => undefined {
  return (error) => void logError(operationName, error);
}
