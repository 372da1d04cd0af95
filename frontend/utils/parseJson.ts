import type { z } from 'zod';

import { logError } from './logger';

/** Returns undefined when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch (error) {
    logError('JSON parsing', error);
    return undefined;
  }
}
