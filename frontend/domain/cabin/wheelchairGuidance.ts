import compact from 'lodash/compact';

import type { CabinDesign, CabinSize, LengthUnits } from '@/types/design';

import { formatDimensions, formatLength } from './lengths';

export interface WheelchairGuidance {
  isSizeReached: boolean;
  title: string;
  description: string;
  notes: string[];
}

interface WheelchairSizeType {
  name: string;
  description: string;
  widthMm: number;
  depthMm: number;
  doorWidthMm: number;
  /** Whether the floor size also counts with its width and depth exchanged. */
  isRotatable?: boolean;
  hasTurningSpace?: boolean;
}

export const WHEELCHAIR_DISCLAIMER = 'Guidance only. Check the rules that apply to your building.';

const SMALLEST_SIZE_TYPE: WheelchairSizeType = {
  name: 'EN 81-70 type 1',
  description: 'Room for one wheelchair. Meant for existing buildings.',
  widthMm: 1000,
  depthMm: 1300,
  doorWidthMm: 800,
};

// Largest first. The EN 81-70 figures come from secondary sources, so no text may claim compliance.
const SIZE_TYPES: readonly WheelchairSizeType[] = [
  {
    name: 'EN 81-70 type 5',
    description: 'Room for a wheelchair to turn, with several other passengers.',
    widthMm: 2000,
    depthMm: 1400,
    doorWidthMm: 1100,
    isRotatable: true,
    hasTurningSpace: true,
  },
  {
    name: 'EN 81-70 type 4',
    description: 'Room for a wheelchair to turn.',
    widthMm: 1600,
    depthMm: 1400,
    doorWidthMm: 900,
    isRotatable: true,
    hasTurningSpace: true,
  },
  {
    name: 'EN 81-70 type 3',
    description: 'Room for a wheelchair and other passengers, or a stretcher.',
    widthMm: 1100,
    depthMm: 2100,
    doorWidthMm: 900,
  },
  {
    name: 'EN 81-70 type 2',
    description: 'Room for a wheelchair and a companion.',
    widthMm: 1100,
    depthMm: 1400,
    doorWidthMm: 900,
  },
  {
    name: 'ADA 407.4.1',
    description: 'The US minimum for a passenger lift with a centred door.',
    widthMm: 2030,
    depthMm: 1295,
    doorWidthMm: 1065,
    hasTurningSpace: true,
  },
  SMALLEST_SIZE_TYPE,
];

function hasFloorSpace(
  size: CabinSize,
  { widthMm, depthMm, isRotatable = false }: WheelchairSizeType,
): boolean {
  return (
    (size.cabinWidthMm >= widthMm && size.cabinDepthMm >= depthMm) ||
    (isRotatable && size.cabinWidthMm >= depthMm && size.cabinDepthMm >= widthMm)
  );
}

/** Names the largest wheelchair size type that both the floor and the door opening reach. */
export function getWheelchairGuidance(design: CabinDesign, units: LengthUnits): WheelchairGuidance {
  const typesByFloor = SIZE_TYPES.filter((type) => hasFloorSpace(design.size, type));
  const [largestType] = typesByFloor;
  const reachedType = typesByFloor.find((type) => design.size.doorWidthMm >= type.doorWidthMm);
  const doorNote =
    largestType &&
    largestType !== reachedType &&
    `A door opening of ${formatLength(largestType.doorWidthMm, units)} would reach ${largestType.name}.`;

  if (!reachedType) {
    const { widthMm, depthMm, doorWidthMm } = SMALLEST_SIZE_TYPE;
    const floorSize = formatDimensions([widthMm, depthMm], units);
    return {
      isSizeReached: false,
      title: 'Below the standard sizes',
      description: `The smallest is ${floorSize}, with a door opening of ${formatLength(doorWidthMm, units)}.`,
      notes: compact([doorNote]),
    };
  }
  return {
    isSizeReached: true,
    title: `${reachedType.name} size`,
    description: reachedType.description,
    notes: compact([
      doorNote,
      design.mirrorStyle === 'none' &&
        !reachedType.hasTurningSpace &&
        'There is no mirror. Reversing a wheelchair out needs one, or a similar aid.',
      design.handrailStyle === 'none' && 'There is no handrail. An accessible cabin should have one.',
    ]),
  };
}
