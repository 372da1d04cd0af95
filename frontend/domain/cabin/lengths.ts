import type { LengthUnits } from '@/types/design';
import { normalizeDigits } from '@/utils/normalizeDigits';

export type ParsedLength = { isValid: true; lengthMm: number } | { isValid: false; message: string };

export const MM_PER_INCH = 25.4;
const MM_PER_FOOT = 12 * MM_PER_INCH;

export const UNIT_SYMBOLS: Record<LengthUnits, string> = { millimeters: 'mm', inches: 'in' };
export const UNIT_NAMES: Record<LengthUnits, string> = { millimeters: 'millimetres', inches: 'inches' };
const EXAMPLE_VALUES: Record<LengthUnits, string> = { millimeters: '1100', inches: '43.5' };

const UNIT_SUFFIXES = [
  { pattern: /^(mm|millimet(re|er)s?)$/, mmPerUnit: 1 },
  { pattern: /^(cm|centimet(re|er)s?)$/, mmPerUnit: 10 },
  { pattern: /^(m|met(re|er)s?)$/, mmPerUnit: 1000 },
  { pattern: /^("|in|inch|inches)$/, mmPerUnit: MM_PER_INCH },
  { pattern: /^('|ft|foot|feet)$/, mmPerUnit: MM_PER_FOOT },
];

const MAX_TEXT_LENGTH = 40;
// Groups: whole feet when inches follow, the number, the unit suffix.
const LENGTH_PATTERN =
  /^(?:(\d+) ?(?:'|ft\.?|foot|feet)[ -]*(?=\d\d?\b))?([\d.,'/ -]*\d)[.,]? ?([^\d.]*)\.?$/;
const GROUPED_THOUSANDS_PATTERN = /^([1-9]\d?)[,.' ](\d{3})(?!\d)/;
const DECIMAL_PATTERN = /^-?\d*[.,]?\d+$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/([1-9]\d*)$/;

/**
 * Formats `lengthMm` without a unit. Inches take the coarsest step that converts back to the same
 * millimetre, so 1067 mm reads "42" and no displayed value drifts when it is parsed again.
 */
export function formatLengthValue(lengthMm: number, units: LengthUnits): string {
  const roundedMm = Math.round(lengthMm);
  if (units === 'millimeters') {
    return String(roundedMm);
  }
  const roundToStep = (stepsPerInch: number): number =>
    Math.round((roundedMm / MM_PER_INCH) * stepsPerInch) / stepsPerInch;
  const coarseInches = [4, 10]
    .map(roundToStep)
    .find((inches) => Math.round(inches * MM_PER_INCH) === roundedMm);
  return String(coarseInches ?? roundToStep(100));
}

export function formatDimensions(lengthsMm: readonly number[], units: LengthUnits): string {
  const values = lengthsMm.map((lengthMm) => formatLengthValue(lengthMm, units));
  return `${values.join(' × ')} ${UNIT_SYMBOLS[units]}`;
}

export function formatLength(lengthMm: number, units: LengthUnits): string {
  return formatDimensions([lengthMm], units);
}

function normalizeLengthText(text: string): string {
  return (
    normalizeDigits(text)
      // NFKC alone would turn "43½" into "431/2".
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/⁄/g, '/')
      .replace(/[‘’′]/g, "'")
      .replace(/[“”]|''/g, '"')
      .replace(/[٫٬،]/g, ',')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

function parseNumber(text: string): number | undefined {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [fraction, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  return fraction ? Number(whole) + Number(numerator) / Number(denominator) : undefined;
}

/** Parses a typed length to whole millimetres. A unit in `text` takes precedence over `units`. */
export function parseLength(text: string, units: LengthUnits): ParsedLength {
  const match = text.length > MAX_TEXT_LENGTH ? null : LENGTH_PATTERN.exec(normalizeLengthText(text));
  const [, feet, numberText = '', typedSuffix] = match ?? [];
  const suffix = typedSuffix || UNIT_SYMBOLS[feet ? 'inches' : units];
  const unit = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(suffix));
  if (!unit) {
    return { isValid: false, message: `Use mm, cm, m, in or ft instead of “${suffix}”.` };
  }
  if (feet && unit.mmPerUnit !== MM_PER_INCH) {
    return { isValid: false, message: `Follow feet with inches, such as 7'2".` };
  }

  // Only millimetres reach 1000 in a cabin; in any other unit "1,100" and "43.125" are decimals.
  const value = parseNumber(
    unit.mmPerUnit === 1 ? numberText.replace(GROUPED_THOUSANDS_PATTERN, '$1$2') : numberText,
  );
  if (value === undefined) {
    return { isValid: false, message: `Enter one number, such as ${EXAMPLE_VALUES[units]}.` };
  }
  return { isValid: true, lengthMm: Math.round(Number(feet ?? 0) * MM_PER_FOOT + value * unit.mmPerUnit) };
}
