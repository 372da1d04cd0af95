import range from 'lodash/range';

import type { LengthUnits } from '@/types/design';
import { normalizeDigits } from '@/utils/normalizeDigits';

import { INCHES_PER_FOOT, MM_PER_INCH } from './lengths';

interface ParseFailure {
  isValid: false;
  message: string;
}

export type ParsedLength = { isValid: true; lengthMm: number } | ParseFailure;

const MM_PER_FOOT = INCHES_PER_FOOT * MM_PER_INCH;
const MAX_TEXT_LENGTH = 40;

const DEFAULT_SUFFIXES: Record<LengthUnits, string> = { millimeters: 'mm', inches: 'in' };
const EXAMPLE_LENGTHS: Record<LengthUnits, string> = { millimeters: '1100', inches: '3 ft 7 in' };
const UNIT_SUFFIXES = [
  { pattern: /^(mms?|millimet(re|er)s?)$/, mmPerUnit: 1 },
  { pattern: /^(cms?|centimet(re|er)s?)$/, mmPerUnit: 10 },
  { pattern: /^(m|mtrs?|met(re|er)s?)$/, mmPerUnit: 1000 },
  { pattern: /^("|ins?|inch|inches)$/, mmPerUnit: MM_PER_INCH },
  { pattern: /^('|ft|foot|feet)$/, mmPerUnit: MM_PER_FOOT },
];

// Groups: whole feet when inches follow, the number, the unit suffix.
const LENGTH_PATTERN =
  /^(?:(\d+) ?(?:'|ft\.?|foot|feet)(?:[ ,-]|and)*(?=\.?\d))?([\d.,/ -]*\d)[.,]? ?([^\d.]*)\.?$/;
// The apostrophe is the Swiss thousands separator. No inches have three digits.
const APOSTROPHE_THOUSANDS_PATTERN = /^(\d)'(\d{3}(?: ?mm)?)$/;
const GROUPED_THOUSANDS_PATTERN = /^([1-9]\d?)[,. ](\d{3})(?![\d/])/;
// Groups: the meters, then centimeters or millimeters. Without a unit, one digit could be either, or a decimal.
const METERS_AND_REMAINDER_PATTERN =
  /^(\d) ?(?:m|met(?:re|er)s?) ?(?:(\d\d|\d(?= ?cm))(?: ?cm)?|(\d{3}|\d\d?(?= ?mm))(?: ?mm)?)$/;
// As in "80-inch" and "6-foot-8".
const HYPHENATED_UNIT_PATTERN = /(\d)-(?=[a-z])/g;
const DECIMAL_PATTERN = /^-?\d*[.,]?\d+$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+)\/(\d\d?)$/;
const UNSPACED_FRACTION_PATTERN = /^(\d+)\/(2|4|8|16|32|64)$/;

export function createFailure(message: string): ParseFailure {
  return { isValid: false, message };
}

function formatAsMillimeters(_match: string, meters: string, centimeters = '0', millimeters = '0'): string {
  return `${Number(meters) * 1000 + Number(centimeters) * 10 + Number(millimeters)} mm`;
}

function normalizeLengthText(text: string): string {
  return (
    normalizeDigits(text)
      // NFKC alone would turn "43½" and "43¹⁄₂" into "431/2", and "´" into a combining accent.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .replace(/´/g, "'")
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .replace(/ ?[/⁄∕] ?/g, '/')
      .replace(/[\p{Pd}−]/gu, '-')
      .replace(/[‘’′ʼʹ`]/g, "'")
      .replace(/[“”ʺ]|''/g, '"')
      .replace(/[٫٬،]/g, ',')
      .trim()
      .toLowerCase()
      .replace(APOSTROPHE_THOUSANDS_PATTERN, '$1$2')
      .replace(HYPHENATED_UNIT_PATTERN, '$1 ')
      .replace(METERS_AND_REMAINDER_PATTERN, formatAsMillimeters)
  );
}

/** Parses a decimal, or a whole number and a proper fraction. */
function parseNumber(text: string): number | undefined {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : undefined;
}

/**
 * Text copied from a drawing loses the space before a stacked fraction. Lists each way to restore it that
 * leaves a fraction in lowest terms: "85/16" is "8 5/16", and "115/16" is "1 15/16" or "11 5/16".
 */
function listSpacedInterpretations(numberText: string): string[] {
  const [, digits = '', denominator] = UNSPACED_FRACTION_PATTERN.exec(numberText) ?? [];
  if (Number(digits) % 2 === 0) {
    return [];
  }
  return range(digits.length)
    .filter((index) => digits[index] !== '0' && Number(digits.slice(index)) < Number(denominator))
    .map((index) => `${Number(digits.slice(0, index))} ${digits.slice(index)}/${denominator}`);
}

/** Lists what `numberText` can mean in its unit, as text for `parseNumber`. Empty means as written. */
function listInterpretations(numberText: string, mmPerUnit: number): string[] {
  // Only millimeters reach 1000 in a cabin; in any other unit "1,100" and "43.125" are decimals.
  if (mmPerUnit === 1) {
    return [numberText.replace(GROUPED_THOUSANDS_PATTERN, '$1$2')];
  }
  return mmPerUnit === MM_PER_INCH ? listSpacedInterpretations(numberText) : [];
}

/** Parses a typed or pasted length to whole millimeters. A unit in `text` takes precedence over `units`. */
export function parseLength(text: string, units: LengthUnits): ParsedLength {
  const match = text.length > MAX_TEXT_LENGTH ? null : LENGTH_PATTERN.exec(normalizeLengthText(text));
  const [, feetText, numberText = '', typedSuffix] = match ?? [];
  const suffix = typedSuffix || DEFAULT_SUFFIXES[feetText ? 'inches' : units];
  const unit = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(suffix));
  if (!unit) {
    return createFailure(`Use mm, cm, m, in or ft instead of “${suffix}”.`);
  }
  if (feetText && unit.mmPerUnit !== MM_PER_INCH) {
    return createFailure(`Follow feet with inches, such as 7'2".`);
  }

  const [interpretation = numberText, otherInterpretation] = listInterpretations(numberText, unit.mmPerUnit);
  if (otherInterpretation) {
    return createFailure(
      `“${numberText}” could be ${interpretation} or ${otherInterpretation} inches. Enter the one you mean.`,
    );
  }
  const value = parseNumber(interpretation);
  if (value === undefined) {
    return createFailure(`Enter one length, such as ${EXAMPLE_LENGTHS[units]}.`);
  }
  const feet = Number(feetText ?? 0);
  if (feet > 0 && value >= INCHES_PER_FOOT) {
    return createFailure('Enter under 12 inches, or clear the feet.');
  }
  return { isValid: true, lengthMm: Math.round((feet * INCHES_PER_FOOT + value) * unit.mmPerUnit) };
}
