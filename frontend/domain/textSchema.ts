import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

// NUL and lone surrogates, which the server refuses.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Cs}]/gu;
// Whitespace, and the zero-width spaces and direction marks that surround pasted text.
const INVISIBLE_CHARACTERS = String.raw`\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069`;
const TRIMMED_TEXT_PATTERN = new RegExp(`[^${INVISIBLE_CHARACTERS}](.*[^${INVISIBLE_CHARACTERS}])?`, 's');

function normalizeText(text: string): string {
  return TRIMMED_TEXT_PATTERN.exec(text.replace(UNSTORABLE_CHARACTER_PATTERN, ''))?.[0] ?? '';
}

/** Trims the text and limits it to `maxLength` code points, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`);
}
