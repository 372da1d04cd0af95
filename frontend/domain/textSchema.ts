import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

/** Trims the text and limits it to `maxLength` code points, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}
