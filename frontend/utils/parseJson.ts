import type { z } from 'zod';

/** Returns undefined when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
