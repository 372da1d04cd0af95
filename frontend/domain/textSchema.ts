import { z } from 'zod';

import { countCodePoints, normalizeText } from '@/utils/text';

/** Trims the text and limits it to `maxLength` code points, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}

/** Blank text is null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}
