import mapValues from 'lodash/mapValues';

import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { computeAreaM2, formatSurfaceArea, formatMass, formatTotalMass } from '@/domain/quotation/quantities';
import { listRegions } from '@/domain/quotation/regions';

// Calculated from the overall dimensions, not from panels: the skirting is 0.09 m high, and a mirror spans
// 54% of the rear wall from 0.98 m (half) or from the skirting (full) to the ceiling.
test.each([
  {
    name: 'default cabin with a half mirror',
    design: { size: buildCabinSize(), mirrorStyle: 'half' },
    expected: {
      door: 1.8, // 0.9 × 2
      sideWalls: 6.188, // 2 × 1.4 × 2.21
      rearWall: 1.64692, // 1.1 × 2.21 − mirror
      mirror: 0.78408, // 0.594 × 1.32
      ceiling: 1.54,
      floor: 1.54,
      trim: 1.081, // 1.1 × 2.3 − door + 3.9 × 0.09
    },
  },
  {
    name: 'hotel lift with a full mirror',
    design: {
      size: buildCabinSize(1600, 1400, { cabinHeightMm: 2400, doorHeightMm: 2100 }),
      mirrorStyle: 'full',
    },
    expected: {
      door: 1.89, // 0.9 × 2.1
      sideWalls: 6.468, // 2 × 1.4 × 2.31
      rearWall: 1.70016, // 1.6 × 2.31 − mirror
      mirror: 1.99584, // 0.864 × 2.31
      ceiling: 2.24,
      floor: 2.24,
      trim: 2.346, // 1.6 × 2.4 − door + 4.4 × 0.09
    },
  },
  {
    name: 'home lift without a mirror',
    design: {
      size: buildCabinSize(900, 1200, { cabinHeightMm: 2100, doorWidthMm: 700 }),
      mirrorStyle: 'none',
    },
    expected: {
      door: 1.4, // 0.7 × 2
      sideWalls: 4.824, // 2 × 1.2 × 2.01
      rearWall: 1.809, // 0.9 × 2.01
      mirror: 0,
      ceiling: 1.08,
      floor: 1.08,
      trim: 0.787, // 0.9 × 2.1 − door + 3.3 × 0.09
    },
  },
])('the areas of the $name match a separate calculation', ({ design, expected }) => {
  const regions = listRegions(computeCabinLayout(buildDesign(design)));

  const areasM2 = mapValues(expected, (_area, part) =>
    computeAreaM2(regions, part === 'sideWalls' ? ['leftWall', 'rightWall'] : [part]),
  );

  expect(areasM2).toEqual(expected);
});

test.each([
  ['millimeters', '1.54 m²', '83 kg'],
  ['inches', '16.6 ft²', '183 lb'],
])('quantities follow the %s setting', (units, expectedArea, expectedMass) => {
  expect([formatSurfaceArea(1.54, units), formatMass(83.16, units)]).toEqual([expectedArea, expectedMass]);
});

test('a total equals the sum of its rounded rows', () => {
  expect(formatTotalMass([10.4, 10.4], 'millimeters')).toBe('20 kg');
});
