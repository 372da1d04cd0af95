import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import { SIZE_RANGES } from '@/domain/cabin/cabinSize';
import { LAYOUT_CHOICES, MATERIAL_CHOICES } from '@/domain/catalog/catalogChoices';
import { WALL_SIDES } from '@/domain/design/walls';
import type { CatalogOption, Surface } from '@/types/api';
import type { CabinDesign, CabinSize } from '@/types/design';

import { buildCatalogOption, buildDesign } from './factories';

const DOOR_CLEARANCE_MM = 100;

export const cabinSizeArbitrary: fc.Arbitrary<CabinSize> = fc
  .record(mapValues(SIZE_RANGES, ({ minMm, maxMm }) => fc.integer({ min: minMm, max: maxMm })))
  .map((size) => ({
    ...size,
    doorWidthMm: Math.min(size.doorWidthMm, size.cabinWidthMm - DOOR_CLEARANCE_MM),
    doorHeightMm: Math.min(size.doorHeightMm, size.cabinHeightMm - DOOR_CLEARANCE_MM),
  }));

function createOptionArbitrary(surface: Surface): fc.Arbitrary<CatalogOption | null> {
  const fields = fc.record({
    layout: fc.constantFrom(...LAYOUT_CHOICES[surface].map(({ value }) => value)),
    // The second list holds the materials that change a layout.
    material: fc.oneof(
      fc.constantFrom(...MATERIAL_CHOICES.map(({ value }) => value)),
      fc.constantFrom('clearGlass', 'existing', 'mirror'),
    ),
  });
  return fc.option(
    fields.map((values) =>
      buildCatalogOption({ id: `${surface}-${values.layout}-${values.material}`, surface, ...values }),
    ),
  );
}

const wallArbitrary = createOptionArbitrary('wall');

export const designArbitrary: fc.Arbitrary<CabinDesign> = fc
  .record({
    size: cabinSizeArbitrary,
    door: createOptionArbitrary('door'),
    doorPosition: fc.constantFrom('left', 'center', 'right'),
    doorHand: fc.constantFrom('left', 'right'),
    secondEntranceWall: fc.constantFrom(null, ...WALL_SIDES),
    walls: fc.record({ left: wallArbitrary, rear: wallArbitrary, right: wallArbitrary }),
    wallLayout: fc.constantFrom(null, null, 'twoPanels', 'wainscot'),
    ceiling: createOptionArbitrary('ceiling'),
    floor: createOptionArbitrary('floor'),
    handrailStyle: fc.constantFrom('none', 'round', 'flat'),
    mirrorStyle: fc.constantFrom('none', 'half', 'full', 'fullWidth'),
    mirrorWall: fc.constantFrom(...WALL_SIDES),
    handrailWalls: fc.subarray([...WALL_SIDES]),
    bumperRailCount: fc.constantFrom(0, 1, 2),
    controlPanelStyle: fc.constantFrom('plate', 'fullHeight'),
    floorLabels: fc.option(
      fc.integer({ min: 2, max: 40 }).map((floorCount) => range(floorCount).map(String)),
    ),
    controlPanelSide: fc.constantFrom('left', 'right'),
    colorTemperatureKelvin: fc.constantFrom(3000, 4000, 6000),
    lightsOn: fc.boolean(),
  })
  .map((values) => buildDesign(values));
