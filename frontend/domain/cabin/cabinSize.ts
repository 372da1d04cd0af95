import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { pickCabinSize } from '@/domain/design/resolveDesign';
import type { CabinSize, LengthUnits } from '@/types/design';

import { formatLengthInput, formatLengthRange, type LengthRange, parseLengthInRange } from './lengthInput';
import { formatDimensions } from './lengths';

/** The five size fields as typed. */
export type CabinSizeInput = Record<keyof CabinSize, string>;

export interface SizePreset {
  name: string;
  description: string;
  /** A preset leaves both heights as they are. */
  size: Pick<CabinSize, 'cabinWidthMm' | 'cabinDepthMm' | 'doorWidthMm'>;
}

export const SIZE_PRESETS: readonly SizePreset[] = [
  {
    name: 'Home',
    description: 'Fits most houses',
    size: { cabinWidthMm: 900, cabinDepthMm: 1200, doorWidthMm: 700 },
  },
  {
    name: '6 persons',
    description: '450 kg · One wheelchair',
    size: { cabinWidthMm: 1000, cabinDepthMm: 1300, doorWidthMm: 800 },
  },
  {
    name: '8 persons',
    description: '630 kg · Wheelchair and companion',
    size: { cabinWidthMm: 1100, cabinDepthMm: 1400, doorWidthMm: 900 },
  },
  {
    name: '8 persons, wide',
    description: '544 kg · Common in India',
    size: { cabinWidthMm: 1300, cabinDepthMm: 1100, doorWidthMm: 800 },
  },
  {
    name: '13 persons, deep',
    description: '1000 kg · Takes a stretcher',
    size: { cabinWidthMm: 1100, cabinDepthMm: 2100, doorWidthMm: 900 },
  },
  {
    name: '13 persons, wide',
    description: '1000 kg · A wheelchair can turn',
    size: { cabinWidthMm: 1600, cabinDepthMm: 1400, doorWidthMm: 900 },
  },
  {
    name: '17 persons',
    description: '1275 kg · A wheelchair can turn',
    size: { cabinWidthMm: 2000, cabinDepthMm: 1400, doorWidthMm: 1100 },
  },
  {
    name: 'US passenger',
    description: 'ADA minimum with a centred door',
    // 80 × 51 in with a 42 in door. The standard's rounded 2030 and 1065 mm would display below its inch minimum.
    size: { cabinWidthMm: 2032, cabinDepthMm: 1295, doorWidthMm: 1067 },
  },
];

const MIN_DOOR_CLEARANCE_MM = 100;

export const SIZE_RANGES: Record<keyof CabinSize, LengthRange> = {
  cabinWidthMm: { minMm: 700, maxMm: 2400 },
  cabinDepthMm: { minMm: 700, maxMm: 3100 },
  cabinHeightMm: { minMm: 2000, maxMm: 3000 },
  doorWidthMm: { minMm: 550, maxMm: 2300 },
  doorHeightMm: { minMm: 1900, maxMm: 2900 },
};

/** Finds the preset with the floor size of `size`; the door does not affect a cabin's capacity. */
export function findSizePreset(size: CabinSize): SizePreset | undefined {
  return SIZE_PRESETS.find(
    (preset) =>
      preset.size.cabinWidthMm === size.cabinWidthMm && preset.size.cabinDepthMm === size.cabinDepthMm,
  );
}

/** Formats width × depth × height. */
export function formatCabinSize(size: CabinSize, units: LengthUnits): string {
  return formatDimensions([size.cabinWidthMm, size.cabinDepthMm, size.cabinHeightMm], units);
}

/** Formats width × height. */
export function formatDoorOpening(size: CabinSize, units: LengthUnits): string {
  return formatDimensions([size.doorWidthMm, size.doorHeightMm], units);
}

/** Returns form values that `createCabinSizeSchema(units)` parses back to exactly `size`. */
export function formatCabinSizeInput(size: CabinSize, units: LengthUnits): CabinSizeInput {
  return mapValues(pickCabinSize(size), (lengthMm) => formatLengthInput(lengthMm, units));
}

const cabinSizeInputSchema = z.object(mapValues(SIZE_RANGES, () => z.string()));

export function createCabinSizeSchema(units: LengthUnits): z.ZodType<CabinSize, CabinSizeInput> {
  return cabinSizeInputSchema.transform((input, context) => {
    /** An invalid field yields its maximum, so that it causes no second error on the door. */
    function parseField(field: keyof CabinSize, maxMm = SIZE_RANGES[field].maxMm): number {
      const range = { ...SIZE_RANGES[field], maxMm };
      const rangeMessage =
        maxMm < SIZE_RANGES[field].maxMm
          ? `Enter ${formatLengthRange(range, units)} to fit this cabin.`
          : undefined;
      const parsed = parseLengthInRange(input[field], units, range, rangeMessage);
      if (parsed.isValid) {
        return parsed.lengthMm;
      }
      context.addIssue({ code: 'custom', path: [field], message: parsed.message });
      return maxMm;
    }

    const cabinWidthMm = parseField('cabinWidthMm');
    const cabinDepthMm = parseField('cabinDepthMm');
    const cabinHeightMm = parseField('cabinHeightMm');
    const doorWidthMm = parseField('doorWidthMm', cabinWidthMm - MIN_DOOR_CLEARANCE_MM);
    const doorHeightMm = parseField('doorHeightMm', cabinHeightMm - MIN_DOOR_CLEARANCE_MM);
    return { cabinWidthMm, cabinDepthMm, cabinHeightMm, doorWidthMm, doorHeightMm };
  });
}
