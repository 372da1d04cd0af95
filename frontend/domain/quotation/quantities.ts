import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { getArea, type Rectangle } from '@/domain/cabinLayout/shapes';
import type { CabinLayout } from '@/domain/cabinLayout/types';
import type { LengthUnits } from '@/types/design';

/** Visible areas in square metres. Together they cover the cabin's six faces exactly once. */
export interface CabinAreas {
  door: number;
  sideWalls: number;
  rearWall: number;
  ceiling: number;
  floor: number;
  mirror: number;
  /** The front wall around the door, the skirting, and the ceiling around a custom print. */
  trim: number;
}

const MM2_PER_M2 = 1_000_000;
const M2_PER_SQUARE_FOOT = 0.09290304;
const KG_PER_POUND = 0.45359237;

function sumAreasM2(rectangles: (Rectangle | null)[]): number {
  return sumBy(compact(rectangles), getArea) / MM2_PER_M2;
}

export function computeAreasM2(
  { walls, ceiling, floor }: CabinLayout,
  { hasCustomPrint = false } = {},
): CabinAreas {
  const ceilingM2 = sumAreasM2(hasCustomPrint ? ceiling.lightPanels : [ceiling.outline]);
  const printSurroundM2 = sumAreasM2([ceiling.outline]) - ceilingM2;
  const skirtings = Object.values(walls).map((wall) => wall.skirting);
  return {
    door: sumAreasM2([walls.front.entrance?.opening ?? null]),
    sideWalls: sumAreasM2([...walls.left.panels, ...walls.right.panels]),
    rearWall: sumAreasM2(walls.rear.panels),
    ceiling: ceilingM2,
    floor: sumAreasM2([floor.outline]),
    mirror: sumAreasM2([walls.rear.mirror]),
    trim: sumAreasM2([...walls.front.trimPanels, ...skirtings]) + printSurroundM2,
  };
}

/** Lists one length for each wall that has a handrail: left, rear, right. */
export function listHandrailLengthsMm({ walls }: CabinLayout): number[] {
  return Object.values(walls).flatMap((wall) => wall.handrails.map((handrail) => handrail.lengthMm));
}

export function formatSurfaceArea(areaM2: number, units: LengthUnits): string {
  return units === 'millimeters'
    ? `${areaM2.toFixed(2)} m²`
    : `${(areaM2 / M2_PER_SQUARE_FOOT).toFixed(1)} ft²`;
}

/** Rounds each mass before adding, so that a total equals the sum of the rows displayed above it. */
export function formatTotalMass(massesKg: number[], units: LengthUnits): string {
  const [kgPerUnit, symbol] = units === 'millimeters' ? [1, 'kg'] : [KG_PER_POUND, 'lb'];
  return `${sumBy(massesKg, (massKg) => Math.round(massKg / kgPerUnit))} ${symbol}`;
}

export function formatMass(massKg: number, units: LengthUnits): string {
  return formatTotalMass([massKg], units);
}
