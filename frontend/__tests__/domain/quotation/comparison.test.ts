import {
  buildCabinSize,
  buildCatalogOption,
  buildDesign,
  buildDoorFinish,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { DEFAULT_PRINT_TRANSFORM } from '@/domain/images/printFraming';
import { compareDesigns } from '@/domain/quotation/comparison';

function listDifferentLabels(firstOverrides, secondOverrides) {
  return compareDesigns([buildDesign(firstOverrides), buildDesign(secondOverrides)], 'millimeters')
    .filter((row) => row.isDifferent)
    .map((row) => row.label);
}

function buildPrintCeiling(fileId, transform = null) {
  return { ceiling: null, print: { fileId, transform } };
}

test.each([
  ['the lights switch', { lightsOn: false }, []],
  ['the floor', { floor: buildCatalogOption({ surface: 'floor', code: 'FL-09' }) }, ['Floors']],
  ['the door finish', { doorFinish: buildDoorFinish({ name: 'Brass' }) }, ['Doors']],
  [
    'the rear wall',
    { walls: buildWallsWithRear(buildCatalogOption({ name: 'Oak', code: 'WL-02' })) },
    ['Rear wall'],
  ],
  ['the handrail', { handrailStyle: 'flat' }, ['Handrail']],
  ['the light colour', { colorTemperatureKelvin: 3000 }, ['Light colour']],
  [
    'the size',
    { size: buildCabinSize(1600, 1400) },
    ['Cabin size', 'Estimated finish mass', 'Wheelchair access'],
  ],
])('changing %s marks only the rows that it affects', (_name, overrides, expected) => {
  expect(listDifferentLabels({}, overrides)).toEqual(expected);
});

test('a shared print is not a difference', () => {
  expect(
    listDifferentLabels(buildPrintCeiling('print-1'), buildPrintCeiling('print-1', DEFAULT_PRINT_TRANSFORM)),
  ).toEqual([]);
});

test('another framing of a print is a difference', () => {
  const zoomedCeiling = buildPrintCeiling('print-1', { ...DEFAULT_PRINT_TRANSFORM, zoom: 2 });

  expect(listDifferentLabels(buildPrintCeiling('print-1'), zoomedCeiling)).toEqual(['Ceiling']);
});

test('another print image is a difference', () => {
  const labels = listDifferentLabels(buildPrintCeiling('sky'), buildPrintCeiling('forest'));

  expect(labels).toEqual(['Ceiling']);
});
