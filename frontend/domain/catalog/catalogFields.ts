import { z } from 'zod';

import { createLengthSchema } from '@/domain/cabin/lengthInput';
import { createTextSchema } from '@/domain/textSchema';
import type { LengthUnits } from '@/types/design';
import { normalizeDigits } from '@/utils/normalizeDigits';

const MIN_TEXTURE_WIDTH_MM = 10;
const MAX_TEXTURE_WIDTH_MM = 10_000;
const MAX_MASS_KG_PER_M2 = 500;
export const MAX_SORT_ORDER = 1_000_000;

export function createRequiredTextSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Accepts three or six hex digits, with or without "#", and gives "#RRGGBB". */
export const hexColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((text) => text.replace(/^#\s*/, ''))
  .regex(/^([\dA-F]{3}){1,2}$/, 'Enter a hex colour, such as #8A6A4B.')
  .transform((digits) => `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`);

export function createTextureWidthSchema(units: LengthUnits): z.ZodType<number, string> {
  return createLengthSchema(units, { minMm: MIN_TEXTURE_WIDTH_MM, maxMm: MAX_TEXTURE_WIDTH_MM });
}

/** An empty field is an unknown mass. Keypads in many locales offer only a decimal comma. */
export const massSchema = z
  .string()
  .overwrite((text) =>
    normalizeDigits(text)
      .replace(/[,٫]/, '.')
      .replace(/kg(\/m[2²])?/i, '')
      .trim(),
  )
  .regex(/^(\d+\.?\d*|\.\d+)?$/, 'Enter one number, such as 9.5.')
  .refine((text) => !(Number(text) > MAX_MASS_KG_PER_M2), `Enter ${MAX_MASS_KG_PER_M2} kg/m² or less.`)
  .transform((text) => (text === '' ? null : Number(text)));

export const sortOrderSchema = z
  .string()
  .overwrite((text) =>
    normalizeDigits(text)
      .trim()
      .replace(/[,.\s](?=\d{3}\b)/g, ''),
  )
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= MAX_SORT_ORDER,
    `Enter a whole number from 0 to ${MAX_SORT_ORDER}.`,
  )
  .transform(Number);
