/** Contact sheets of entrances, glass walls and fittings. */
import range from 'lodash/range';
import { MathUtils } from 'three';

import type { CabinSize, DesignValues } from '@/types/design';

import type { Cell, ContactSheet } from './contactSheet';
import {
  MEDICAL_CABIN,
  PANORAMIC_CABIN,
  REFIT_CABIN,
  SIDE_ENTRANCE_CABIN,
  THROUGH_CABIN,
  WALNUT_CABIN,
} from './sampleCabins';

type View = Omit<Cell, 'label' | 'values'>;

// prettier-ignore
export const SMALLEST_SIZE: CabinSize = { cabinWidthMm: 700, cabinDepthMm: 700, cabinHeightMm: 2000, doorWidthMm: 550, doorHeightMm: 1900 };
// prettier-ignore
export const LARGEST_SIZE: CabinSize = { cabinWidthMm: 2400, cabinDepthMm: 3100, cabinHeightMm: 3000, doorWidthMm: 2300, doorHeightMm: 2900 };

const CABINS = {
  Through: THROUGH_CABIN,
  'Side entrance': SIDE_ENTRANCE_CABIN,
  Panoramic: PANORAMIC_CABIN,
  'Tinted glass': { ...PANORAMIC_CABIN, wallOptionId: 'WL-33', rearWallOptionId: null },
  Medical: MEDICAL_CABIN,
  Refit: REFIT_CABIN,
};
const CABIN_VIEWS: View[] = [
  { preset: 'corner' },
  { preset: 'inside' },
  { preset: 'corner', pose: { yawRadians: MathUtils.degToRad(214) } },
  { preset: 'entrance', doorOpenFraction: 0.7 },
];
const CONTROL_PANEL_VIEW: View = {
  preset: 'corner',
  pose: { yawRadians: MathUtils.degToRad(98), focusHeightMeters: 1.25, zoom: 3.2 },
};
const ALL_CHARACTER_LABELS = '-1 0 ABC DEF GHI JKL MNO PQR STU VWX YZ 789'.split(' ');
const FITTING_CELLS: [string, View, Partial<DesignValues>][] = [
  ['2 floors', CONTROL_PANEL_VIEW, { floorLabels: ['G', '1'], controlPanelStyle: 'fullHeight' }],
  ['Every character', CONTROL_PANEL_VIEW, { floorLabels: ALL_CHARACTER_LABELS, handrailStyle: 'flat' }],
  ['40 floors', CONTROL_PANEL_VIEW, { floorLabels: range(1, 41).map(String) }],
  ['Plate on raised panels', CONTROL_PANEL_VIEW, { wallOptionId: 'WL-17' }],
  ['Full-width mirror, flat rail', { preset: 'corner' }, { mirrorStyle: 'fullWidth', handrailStyle: 'flat' }],
  ['Mirror beside the controls', { preset: 'corner' }, { mirrorStyle: 'full', mirrorWall: 'left' }],
  [
    'Bands, rear rail, one bumper',
    { preset: 'corner' },
    { wallLayout: 'horizontalBands', handrailWalls: ['rear'], bumperRailCount: 1 },
  ],
  [
    'A finish for each wall',
    { preset: 'inside' },
    { leftWallOptionId: 'WL-16', rightWallOptionId: 'WL-26', cabinWidthMm: 1100 },
  ],
];

function createCabinSheet(size: Partial<CabinSize>): ContactSheet {
  const cabins = Object.entries(CABINS);
  return {
    cellSize: { width: 300, height: 400 },
    columnCount: cabins.length,
    cells: CABIN_VIEWS.flatMap((view) =>
      cabins.map(([label, values]) => ({ ...view, label, values: { ...values, ...size } })),
    ),
  };
}

export const LAYOUT_SHEETS: Record<string, ContactSheet> = {
  cabins: createCabinSheet({}),
  'cabins-smallest': createCabinSheet(SMALLEST_SIZE),
  'cabins-largest': createCabinSheet(LARGEST_SIZE),
  fittings: {
    cellSize: { width: 450, height: 600 },
    columnCount: 4,
    cells: FITTING_CELLS.map(([label, view, values]) => ({
      ...view,
      label,
      values: { ...WALNUT_CABIN, ...values },
    })),
  },
};
