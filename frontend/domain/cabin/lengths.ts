import type { LengthUnits } from '@/types/design';

export const MM_PER_INCH = 25.4;
export const INCHES_PER_FOOT = 12;
// The finest mark on a tape measure. It is coarser than the stored millimeter, so a typed fraction reads back unchanged.
const SIXTEENTHS_PER_INCH = 16;

export const UNIT_NAMES: Record<LengthUnits, string> = {
  millimeters: 'millimetres',
  inches: 'feet and inches',
};

export function convertInchesToMm(inches: number): number {
  return Math.round(inches * MM_PER_INCH);
}

/** Rounds to the nearest sixteenth of an inch. */
export function convertMmToInches(lengthMm: number): number {
  return Math.round((lengthMm / MM_PER_INCH) * SIXTEENTHS_PER_INCH) / SIXTEENTHS_PER_INCH;
}

/** Formats a multiple of 1/16 as "7" or "7 1/2". */
function formatMixedNumber(value: number): string {
  const fraction = value % 1;
  if (fraction === 0) {
    return String(value);
  }
  const denominator = [2, 4, 8].find((step) => Number.isInteger(fraction * step)) ?? SIXTEENTHS_PER_INCH;
  return `${Math.floor(value)} ${fraction * denominator}/${denominator}`;
}

/** Formats as "63 in", the form in which US standards and manufacturers give sizes. */
export function formatInches(lengthMm: number): string {
  return `${formatMixedNumber(convertMmToInches(lengthMm))} in`;
}

/** Formats as a drawing does: `1600` without its unit, or `5'-3"`. */
export function formatLengthValue(lengthMm: number, units: LengthUnits): string {
  if (units === 'millimeters') {
    return String(Math.round(lengthMm));
  }
  const totalInches = convertMmToInches(lengthMm);
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inchesText = `${formatMixedNumber(totalInches % INCHES_PER_FOOT)}"`;
  return feet > 0 ? `${feet}'-${inchesText}` : inchesText;
}

export function formatDimensions(
  lengthsMm: readonly number[],
  units: LengthUnits,
  separator = ' × ',
): string {
  const values = lengthsMm.map((lengthMm) => formatLengthValue(lengthMm, units)).join(separator);
  return units === 'millimeters' ? `${values} mm` : values;
}

export function formatLength(lengthMm: number, units: LengthUnits): string {
  return formatDimensions([lengthMm], units);
}
