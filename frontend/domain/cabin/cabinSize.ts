import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { pickCabinSize } from '@/domain/design/resolveDesign';
import type { CabinSize, FloorSize, LengthUnits } from '@/types/design';

import { formatLengthInput, formatLengthRange, type LengthRange, parseLengthInRange } from './lengthInput';
import { formatDimensions } from './lengths';

/** The five size fields as typed. */
export type CabinSizeInput = Record<keyof CabinSize, string>;

export const SIZE_FIELDS = [
  'cabinWidthMm',
  'cabinDepthMm',
  'cabinHeightMm',
  'doorWidthMm',
  'doorHeightMm',
] as const;

const MIN_DOOR_CLEARANCE_MM = 100;

export const SIZE_RANGES: Record<keyof CabinSize, LengthRange> = {
  cabinWidthMm: { minMm: 700, maxMm: 2400 },
  cabinDepthMm: { minMm: 700, maxMm: 3100 },
  cabinHeightMm: { minMm: 2000, maxMm: 3000 },
  doorWidthMm: { minMm: 550, maxMm: 2300 },
  doorHeightMm: { minMm: 1900, maxMm: 2900 },
};

/** Formats width × depth. */
export function formatFloorSize(size: FloorSize, units: LengthUnits): string {
  return formatDimensions([size.cabinWidthMm, size.cabinDepthMm], units);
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
