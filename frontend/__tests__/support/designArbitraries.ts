import fc from 'fast-check';
import mapValues from 'lodash/mapValues';

import { SIZE_RANGES } from '@/domain/cabin/cabinSize';
import { LAYOUT_CHOICES, MATERIAL_CHOICES } from '@/domain/catalog/catalogChoices';
import type { CatalogOption, Surface } from '@/types/api';
import type { CabinDesign, CabinSize } from '@/types/design';

import { buildCatalogOption, buildDesign, buildWalls } from './factories';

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
    material: fc.constantFrom(...MATERIAL_CHOICES.map(({ value }) => value)),
  });
  return fc.option(fields.map((values) => buildCatalogOption({ id: surface, surface, ...values })));
}

export const designArbitrary: fc.Arbitrary<CabinDesign> = fc
  .record({
    size: cabinSizeArbitrary,
    door: createOptionArbitrary('door'),
    walls: fc
      .tuple(createOptionArbitrary('wall'), createOptionArbitrary('wall'))
      .map(([sides, rear]) => buildWalls(sides, rear)),
    ceiling: createOptionArbitrary('ceiling'),
    floor: createOptionArbitrary('floor'),
    handrailStyle: fc.constantFrom('none', 'round', 'flat'),
    mirrorStyle: fc.constantFrom('none', 'half', 'full'),
    controlPanelSide: fc.constantFrom('left', 'right'),
    colorTemperatureKelvin: fc.constantFrom(3000, 4000, 6000),
    lightsOn: fc.boolean(),
  })
  .map((values) => buildDesign(values));
