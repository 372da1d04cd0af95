import clamp from 'lodash/clamp';
import { z } from 'zod';

import type { LengthUnits } from '@/types/design';

import { convertInchesToMm, convertMmToInches, formatLength, formatLengthValue } from './lengths';
import { createFailure, type ParsedLength, parseLength } from './parseLength';

export interface LengthRange {
  minMm: number;
  maxMm: number;
}

/** The texts of a length field's two inputs. */
export interface FeetAndInches {
  feet: string;
  inches: string;
}

const OTHER_UNITS = {
  millimeters: { units: 'inches', name: 'inches' },
  inches: { units: 'millimeters', name: 'millimetres' },
} as const;

// A number without a unit, as the keypad and the fraction keys type it.
const NUMBER_TEXT = String.raw`[\p{N}.,٫/⁄ -]*`;
const NUMBER_TEXT_PATTERN = new RegExp(`^${NUMBER_TEXT}$`, 'u');
const FEET_AND_INCHES_PATTERN = new RegExp(`^(?:(${NUMBER_TEXT}) ft )?(${NUMBER_TEXT})$`, 'u');
const FORMATTED_LENGTH_PATTERN = /^(?:(\d+)'-)?(.*)"$/;

/**
 * Returns a field's initial text, which parses back to exactly `lengthMm`. Sixteenths of an inch would not, so the
 * text stays in millimeters until it is edited, and `splitFeetAndInches` displays it.
 */
export function formatLengthInput(lengthMm: number, units: LengthUnits): string {
  return units === 'millimeters' ? String(lengthMm) : formatLength(lengthMm, 'millimeters');
}

/** Rounds both limits inward. A `range` with fewer than two whole-inch values is returned unchanged. */
function narrowToWholeInches(range: LengthRange): LengthRange {
  const minMm = convertInchesToMm(Math.ceil(convertMmToInches(range.minMm)));
  const maxMm = convertInchesToMm(Math.floor(convertMmToInches(range.maxMm)));
  return minMm < maxMm ? { minMm, maxMm } : range;
}

export function formatLengthRange(range: LengthRange, units: LengthUnits): string {
  const { minMm, maxMm } = units === 'inches' ? narrowToWholeInches(range) : range;
  return `${formatLengthValue(minMm, units)} to ${formatLength(maxMm, units)}`;
}

/** Parses `text` and checks it against `range`. A length that is displayed as a limit counts as that limit. */
export function parseLengthInRange(
  text: string,
  units: LengthUnits,
  range: LengthRange,
  rangeMessage = `Enter ${formatLengthRange(range, units)}.`,
): ParsedLength {
  const parsed = parseLength(text, units);
  if (!parsed.isValid) {
    return parsed;
  }
  const lengthMm = clamp(parsed.lengthMm, range.minMm, range.maxMm);
  if (formatLength(lengthMm, units) === formatLength(parsed.lengthMm, units)) {
    return { isValid: true, lengthMm };
  }

  const other = OTHER_UNITS[units];
  const alternative = parseLength(text, other.units);
  if (alternative.isValid && alternative.lengthMm >= range.minMm && alternative.lengthMm <= range.maxMm) {
    return createFailure(
      `That looks like ${other.name}. Did you mean ${formatLength(alternative.lengthMm, units)}?`,
    );
  }
  return createFailure(rangeMessage);
}

/** The rule of a form's length field: typed text to millimeters within `range`. */
export function createLengthSchema(units: LengthUnits, range: LengthRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const parsed = parseLengthInRange(text, units, range);
    if (!parsed.isValid) {
      context.addIssue(parsed.message);
      return z.NEVER;
    }
    return parsed.lengthMm;
  });
}

/** Distributes a field's `text` over its two inputs. Pasted text that is no length stays whole in `inches`. */
export function splitFeetAndInches(text: string): FeetAndInches {
  const parsed = parseLength(text, 'inches');
  const formattedText = parsed.isValid ? formatLengthValue(parsed.lengthMm, 'inches') : '';
  const [, feet = '', inches = text] =
    FEET_AND_INCHES_PATTERN.exec(text) ?? FORMATTED_LENGTH_PATTERN.exec(formattedText) ?? [];
  return { feet, inches };
}

/** Returns a field's `text` after one input changed to `partText`. A paste with a unit replaces both inputs. */
export function replaceLengthPart(text: string, part: keyof FeetAndInches, partText: string): string {
  if (!NUMBER_TEXT_PATTERN.test(partText)) {
    return partText;
  }
  const { feet, inches }: FeetAndInches = { ...splitFeetAndInches(text), [part]: partText };
  return feet === '' ? inches : `${feet} ft ${inches}`;
}

/** Replaces the fraction or decimals of `inches` with `fraction`, or removes `fraction` if it is there. */
export function toggleFraction(inches: string, fraction: string): string {
  const whole = /^\p{Nd}+(?![\p{Nd}/])/u.exec(inches)?.[0] ?? '0';
  return inches.endsWith(` ${fraction}`) ? whole : `${whole} ${fraction}`;
}
