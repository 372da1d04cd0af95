// The figures are in inches, from the US Access Board's guide to the ADA Standards.
import sortBy from 'lodash/sortBy';

import { convertInchesToMm, formatDimensions, formatLength, MM_PER_INCH } from '@/domain/cabin/lengths';
import type { BuildableCabin, CabinLayout } from '@/domain/cabinLayout/types';
import type { LengthUnits } from '@/types/design';

import { isWithin, listButtons } from './measurements';
import type { Assessment, ChecklistItem } from './types';

interface Section {
  number: string;
  /** Completes "ADA size for …". */
  scope: string;
}

interface Car {
  section: Section;
  widthInches: number;
  depthInches: number;
  doorWidthInches: number;
  /** Absent where the door may be anywhere. */
  isDoorCentered?: boolean;
}

const PASSENGER: Section = { number: '407.4.1', scope: 'a passenger lift' };
const LIMITED_USE: Section = { number: '408', scope: 'limited-use lifts only' };
const PRIVATE_HOME: Section = { number: '409', scope: 'private homes only' };

// Section 409 sets no door width. Its door is on the narrow end, which is the width.
const SMALLEST_CAR: Car = { section: PRIVATE_HOME, widthInches: 36, depthInches: 48, doorWidthInches: 0 };
// The section with the widest scope comes first.
const CARS: readonly Car[] = [
  { section: PASSENGER, widthInches: 80, depthInches: 51, doorWidthInches: 42, isDoorCentered: true },
  { section: PASSENGER, widthInches: 68, depthInches: 51, doorWidthInches: 36, isDoorCentered: false },
  { section: PASSENGER, widthInches: 54, depthInches: 80, doorWidthInches: 36 },
  { section: PASSENGER, widthInches: 60, depthInches: 60, doorWidthInches: 36 },
  { section: LIMITED_USE, widthInches: 42, depthInches: 54, doorWidthInches: 32 },
  { section: LIMITED_USE, widthInches: 51, depthInches: 51, doorWidthInches: 36 },
  SMALLEST_CAR,
];
const BUTTON_HEIGHT_INCHES = { min: 35, max: 48 };

/** Rounds to a quarter inch, so that a rounded metric equivalent, such as 2030 mm for 80 in, reaches its figure. */
function measureInches(lengthMm: number): number {
  return Math.round((lengthMm / MM_PER_INCH) * 4) / 4;
}

function hasDoorWidth({ size }: BuildableCabin, car: Car): boolean {
  return measureInches(size.doorWidthMm) >= car.doorWidthInches;
}

function hasDoorPosition({ doorPosition }: BuildableCabin, { isDoorCentered }: Car): boolean {
  return isDoorCentered === undefined || isDoorCentered === (doorPosition === 'center');
}

/** The floor decides the section. Among that section's cars, finds the one that needs least change to the door. */
function findCar(cabin: BuildableCabin): Car | undefined {
  const cars = CARS.filter(
    ({ widthInches, depthInches }) =>
      measureInches(cabin.size.cabinWidthMm) >= widthInches &&
      measureInches(cabin.size.cabinDepthMm) >= depthInches,
  );
  const sectionCars = cars.filter(({ section }) => section === cars[0]?.section);
  return sortBy(sectionCars, [(car): boolean => !hasDoorPosition(cabin, car), 'doorWidthInches'])[0];
}

function checkSize(car: Car | undefined, units: LengthUnits): ChecklistItem {
  const smallestSizeMm = [SMALLEST_CAR.widthInches, SMALLEST_CAR.depthInches].map(convertInchesToMm);
  const detail = car
    ? `${car.section.number}: for ${car.section.scope}`
    : `Expected at least ${formatDimensions(smallestSizeMm, units)}, in a private home`;
  return { label: 'Size', isMet: car !== undefined, detail };
}

function checkDoor(cabin: BuildableCabin, car: Car, units: LengthUnits): ChecklistItem {
  const label = 'Door';
  const doorWidthMm = hasDoorWidth(cabin, car)
    ? cabin.size.doorWidthMm
    : convertInchesToMm(car.doorWidthInches);
  const clearWidth = `${formatLength(doorWidthMm, units)} clear`;
  // Every floor that allows a centered door also allows an off-center one, so only a centered door can be misplaced.
  if (!hasDoorPosition(cabin, car)) {
    return {
      label,
      isMet: false,
      detail: `Expected off-centre, ${clearWidth}`,
      fix: {
        label: 'Move door',
        // The wider return is on the side where a side-opening door parks.
        changes: { doorWidthMm, doorPosition: cabin.doorHand === 'left' ? 'right' : 'left' },
      },
    };
  }
  return hasDoorWidth(cabin, car)
    ? { label, isMet: true, detail: clearWidth }
    : {
        label,
        isMet: false,
        detail: `Expected ${clearWidth}`,
        fix: { label: 'Widen door', changes: { doorWidthMm } },
      };
}

function checkButtons(layout: CabinLayout, units: LengthUnits): ChecklistItem {
  const buttons = listButtons(layout);
  const lowestYMm = Math.min(...buttons.map(({ y }) => y));
  const isMet = buttons.every(
    ({ action, y }) =>
      isWithin(measureInches(y), BUTTON_HEIGHT_INCHES) && (action !== 'alarm' || y === lowestYMm),
  );
  const limitsMm = [BUTTON_HEIGHT_INCHES.min, BUTTON_HEIGHT_INCHES.max].map(convertInchesToMm);
  const rule = `${formatDimensions(limitsMm, units, ' to ')} high, alarm lowest`;
  return { label: 'Buttons', isMet, detail: isMet ? rule : `Expected ${rule}` };
}

export function assessAda(layout: CabinLayout, units: LengthUnits): Assessment {
  const car = findCar(layout.cabin);
  return {
    summary: car ? `ADA size for ${car.section.scope}` : 'Below the ADA sizes',
    items: [
      checkSize(car, units),
      ...(car ? [checkDoor(layout.cabin, car, units)] : []),
      checkButtons(layout, units),
      { label: 'Handrail and mirror', isMet: true, detail: 'Not required' },
    ],
  };
}
