// The figures come from secondary sources, so no text may claim compliance.
import union from 'lodash/union';

import { formatDimensions, formatLength } from '@/domain/cabin/lengths';
import { getSelectionStatus } from '@/domain/cabinLayout/selection';
import { getHeight } from '@/domain/cabinLayout/shapes';
import type { BuildableCabin, CabinLayout } from '@/domain/cabinLayout/types';
import { HANDRAIL_LABELS } from '@/domain/design/designLabels';
import type { CabinSize, LengthUnits } from '@/types/design';

import { isWithin, listButtons } from './measurements';
import type { Assessment, ChecklistItem } from './types';

interface CarType {
  name: string;
  /** Completes "Room for …". */
  capacity: string;
  widthMm: number;
  depthMm: number;
  doorWidthMm: number;
  existingBuildingDoorWidthMm?: number;
  /** Such a floor also counts with its width and depth exchanged. */
  hasTurningSpace?: boolean;
}

const TURNING_SPACE = { capacity: 'a wheelchair to turn', hasTurningSpace: true };
const SMALLEST_TYPE: CarType = {
  name: 'Type 1',
  capacity: 'one wheelchair, in an existing building',
  widthMm: 1000,
  depthMm: 1300,
  doorWidthMm: 800,
};
// Largest first.
const CAR_TYPES: readonly CarType[] = [
  { name: 'Type 5', ...TURNING_SPACE, widthMm: 2000, depthMm: 1400, doorWidthMm: 1100 },
  { name: 'Type 4', ...TURNING_SPACE, widthMm: 1600, depthMm: 1400, doorWidthMm: 900 },
  { name: 'Type 3', capacity: 'a wheelchair or a stretcher', widthMm: 1100, depthMm: 2100, doorWidthMm: 900 },
  {
    name: 'Type 2',
    capacity: 'a wheelchair and a companion',
    widthMm: 1100,
    depthMm: 1400,
    doorWidthMm: 900,
    existingBuildingDoorWidthMm: 800,
  },
  SMALLEST_TYPE,
];
const STANDARD_DOOR_WIDTH_MM = 900;
const HANDRAIL_GRIP_MM = { min: 30, max: 45 };
const HANDRAIL_TOP_MM = { min: 875, max: 925 };
const BUTTON_HEIGHT_MM = { min: 900, max: 1200 };
const MIN_BUTTON_CORNER_DISTANCE_MM = 400;
const SIDE_WALLS = ['left', 'right'] as const;

/** A type 5 floor with a narrower door is a type 4. Any other door is checked against its floor's type. */
function findCarType({ cabinWidthMm, cabinDepthMm, doorWidthMm }: CabinSize): CarType | undefined {
  const hasFloor = (widthMm: number, depthMm: number): boolean =>
    cabinWidthMm >= widthMm && cabinDepthMm >= depthMm;
  return CAR_TYPES.filter((type) => type.doorWidthMm <= Math.max(doorWidthMm, STANDARD_DOOR_WIDTH_MM)).find(
    ({ widthMm, depthMm, hasTurningSpace }) =>
      hasFloor(widthMm, depthMm) || (hasTurningSpace && hasFloor(depthMm, widthMm)),
  );
}

function checkSize(type: CarType | undefined, units: LengthUnits): ChecklistItem {
  const detail = type
    ? `${type.name}: room for ${type.capacity}`
    : `Expected at least ${formatDimensions([SMALLEST_TYPE.widthMm, SMALLEST_TYPE.depthMm], units)}`;
  return { label: 'Size', isMet: type !== undefined, detail };
}

function checkDoor({ doorWidthMm }: CabinSize, type: CarType, units: LengthUnits): ChecklistItem {
  const label = 'Door';
  const clearWidth = `${formatLength(doorWidthMm, units)} clear`;
  if (doorWidthMm >= type.doorWidthMm) {
    return { label, isMet: true, detail: clearWidth };
  }
  const fix = { label: 'Widen door', changes: { doorWidthMm: type.doorWidthMm } };
  return doorWidthMm >= (type.existingBuildingDoorWidthMm ?? type.doorWidthMm)
    ? { label, isMet: true, detail: `${clearWidth}; existing buildings only`, fix }
    : { label, isMet: false, detail: `Expected ${formatLength(type.doorWidthMm, units)} clear`, fix };
}

function checkHandrail({ cabin, walls }: CabinLayout): ChecklistItem {
  const label = 'Handrail';
  const { handrailStyle, handrailWalls } = cabin;
  const isMet = SIDE_WALLS.flatMap((side) => walls[side].handrails).some(
    ({ outline }) => isWithin(getHeight(outline), HANDRAIL_GRIP_MM) && isWithin(outline.top, HANDRAIL_TOP_MM),
  );
  if (isMet) {
    const location = ['one wall', 'two walls', 'three walls'][handrailWalls.length - 1];
    return { label, isMet, detail: `${HANDRAIL_LABELS[handrailStyle]}, on ${location}` };
  }
  const changes = {
    handrailStyle: handrailStyle === 'none' ? 'round' : handrailStyle,
    handrailWalls: union(handrailWalls, SIDE_WALLS).filter((side) => side !== cabin.secondEntranceWall),
  };
  return { label, isMet, detail: 'Expected on a side wall', fix: { label: 'Add handrail', changes } };
}

function checkMirror({ cabin, walls }: CabinLayout, type: CarType): ChecklistItem {
  const label = 'Mirror';
  const { mirrorStyle } = cabin;
  if (type.hasTurningSpace) {
    return {
      label,
      isMet: true,
      detail: mirrorStyle === 'none' ? 'Optional at this size' : 'Fitted; optional at this size',
    };
  }
  if (walls.rear.kind === 'entrance') {
    return { label, isMet: true, detail: 'Optional when leaving by the opposite door' };
  }
  if (walls.rear.mirror || cabin.walls.rear?.material === 'mirror') {
    return { label, isMet: true, detail: 'On the rear wall' };
  }
  return {
    label,
    isMet: false,
    detail: 'Expected on the rear wall, or a similar aid for reversing out',
    fix:
      mirrorStyle === 'none'
        ? { label: 'Add mirror', changes: { mirrorStyle: 'half', mirrorWall: 'rear' } }
        : { label: 'Move to rear', changes: { mirrorWall: 'rear' } },
  };
}

/** Returns undefined for a swing door, which has no rule, and for an existing or unselected door, whose operation is unknown. */
function getExpectedControlPanelSide({
  door,
  doorOperation,
  doorHand,
}: BuildableCabin): 'left' | 'right' | undefined {
  if (doorOperation === 'swing' || getSelectionStatus(door) !== 'selected') {
    return undefined;
  }
  // A side-opening door parks on the side of `doorHand`, and closes on the other.
  return doorOperation === 'sideOpening' && doorHand === 'right' ? 'left' : 'right';
}

function checkControlPanel(layout: CabinLayout, units: LengthUnits): ChecklistItem {
  const label = 'Control panel';
  const { controlPanelWall } = layout.cabin;
  const expectedSide = getExpectedControlPanelSide(layout.cabin);
  if (expectedSide && expectedSide !== controlPanelWall) {
    const fix = { label: `Move to ${expectedSide}`, changes: { controlPanelSide: expectedSide } };
    const detail = `On the ${controlPanelWall} wall; expected on the ${expectedSide} with this door`;
    return { label, isMet: false, detail, fix };
  }
  if (controlPanelWall === 'rear') {
    return { label, isMet: false, detail: 'Expected on a side wall' };
  }

  const reachableXMm = {
    min: MIN_BUTTON_CORNER_DISTANCE_MM,
    max: layout.walls[controlPanelWall].outline.right - MIN_BUTTON_CORNER_DISTANCE_MM,
  };
  const isMet = listButtons(layout).every(
    ({ x, y }) => isWithin(x, reachableXMm) && isWithin(y, BUTTON_HEIGHT_MM),
  );
  const heights = formatDimensions([BUTTON_HEIGHT_MM.min, BUTTON_HEIGHT_MM.max], units, ' to ');
  const detail = isMet
    ? `On the ${controlPanelWall}, within reach`
    : `Buttons expected ${heights} high and ${formatLength(MIN_BUTTON_CORNER_DISTANCE_MM, units)} from a corner`;
  return { label, isMet, detail };
}

export function assessEn8170(layout: CabinLayout, units: LengthUnits): Assessment {
  const type = findCarType(layout.cabin.size);
  return {
    summary: type ? `Room for ${type.capacity}` : 'Below the wheelchair sizes',
    items: [
      checkSize(type, units),
      checkDoor(layout.cabin.size, type ?? SMALLEST_TYPE, units),
      checkHandrail(layout),
      checkMirror(layout, type ?? SMALLEST_TYPE),
      checkControlPanel(layout, units),
    ],
  };
}
