import omitBy from 'lodash/omitBy';
import { z } from 'zod';

import { createLengthSchema } from '@/domain/cabin/lengthInput';
import { createOptionalTextSchema, createTextSchema } from '@/domain/textSchema';
import type { LengthUnits } from '@/types/design';
import { normalizeDigits } from '@/utils/normalizeDigits';

const MIN_TEXTURE_WIDTH_MM = 10;
const MAX_TEXTURE_WIDTH_MM = 10_000;
const MAX_MASS_KG_PER_M2 = 500;
const MIN_THICKNESS_MM = 0.1;
const MAX_THICKNESS_MM = 500;
const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 500;

export function createRequiredTextSchema(emptyMessage: string, maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export const nameSchema = createRequiredTextSchema('Enter a name.', MAX_NAME_LENGTH);
export const descriptionSchema = createOptionalTextSchema(MAX_DESCRIPTION_LENGTH);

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

/** An empty field is null. Keypads in many locales offer only a decimal comma. */
function createDecimalSchema(
  unit: string,
  unitPattern: RegExp,
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  return z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(/[,٫]/, '.').replace(unitPattern, '').trim())
    .regex(/^(\d+\.?\d*|\.\d+)?$/, 'Enter one number, such as 9.5.')
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(
      z
        .number()
        .min(min, `Enter ${min} ${unit} or more.`)
        .max(max, `Enter ${max} ${unit} or less.`)
        .nullable(),
    );
}

export const massSchema = createDecimalSchema('kg/m²', /kg(\/m[2²])?\s*$/i, 0, MAX_MASS_KG_PER_M2);
export const thicknessSchema = createDecimalSchema('mm', /mm\s*$/i, MIN_THICKNESS_MM, MAX_THICKNESS_MM);

export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  return omitBy(values, (value, field) => value === initialValues[field as keyof Values]);
}
