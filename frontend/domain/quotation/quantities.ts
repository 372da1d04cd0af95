import sumBy from 'lodash/sumBy';

import { getArea } from '@/domain/cabinLayout/shapes';
import type { PartId } from '@/domain/design/designParts';
import type { LengthUnits } from '@/types/design';

import type { Region } from './regions';

export const MM2_PER_M2 = 1_000_000;
export const AREA_SYMBOLS: Record<LengthUnits, string> = { millimeters: 'm²', inches: 'ft²' };
const M2_PER_SQUARE_FOOT = 0.09290304;
const KG_PER_POUND = 0.45359237;

/** Sums the area that `parts` cover. A region that is kept as it is adds none. */
export function computeAreaM2(regions: Region[], parts: PartId[]): number {
  const newRegions = regions.filter(({ part, status }) => parts.includes(part) && status !== 'existing');
  return sumBy(newRegions, ({ outline }) => getArea(outline)) / MM2_PER_M2;
}

/** Formats without a unit. `metricDecimals` applies to square metres; square feet take one fewer. */
export function formatAreaValue(areaM2: number, units: LengthUnits, metricDecimals = 2): string {
  return units === 'millimeters'
    ? areaM2.toFixed(metricDecimals)
    : (areaM2 / M2_PER_SQUARE_FOOT).toFixed(metricDecimals - 1);
}

export function formatSurfaceArea(areaM2: number, units: LengthUnits, metricDecimals?: number): string {
  return `${formatAreaValue(areaM2, units, metricDecimals)} ${AREA_SYMBOLS[units]}`;
}

/** Rounds each mass before adding, so that a total equals the sum of the rows displayed above it. */
export function formatTotalMass(massesKg: number[], units: LengthUnits): string {
  const [kgPerUnit, symbol] = units === 'millimeters' ? [1, 'kg'] : [KG_PER_POUND, 'lb'];
  return `${sumBy(massesKg, (massKg) => Math.round(massKg / kgPerUnit))} ${symbol}`;
}

export function formatMass(massKg: number, units: LengthUnits): string {
  return formatTotalMass([massKg], units);
}

export function formatMassPerArea(massKgPerM2: number, units: LengthUnits): string {
  const massLbPerFt2 = (massKgPerM2 / KG_PER_POUND) * M2_PER_SQUARE_FOOT;
  const mass = units === 'millimeters' ? `${massKgPerM2} kg` : `${massLbPerFt2.toFixed(1)} lb`;
  return `${mass}/${AREA_SYMBOLS[units]}`;
}
