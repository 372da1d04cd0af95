import { buildDocumentContent } from '@/__tests__/support/documentFactories';
import {
  buildCabinSize,
  buildCatalogOption,
  buildDesign,
  buildDoorFinish,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { DEFAULT_PRINT_TRANSFORM } from '@/domain/images/printFraming';
import { compareDesigns } from '@/domain/quotation/comparison';

function compare(...designOverrides) {
  const contents = designOverrides.map(({ notes = '', ...overrides }) =>
    buildDocumentContent({ notes, design: buildDesign(overrides) }),
  );
  return compareDesigns(contents, 'millimeters');
}

function listDifferentLabels(...designOverrides) {
  return compare(...designOverrides)
    .filter((row) => row.isDifferent)
    .map((row) => row.label);
}

function buildPrintCeiling(fileId, transform = null) {
  return { ceiling: null, print: { fileId, transform } };
}

test.each([
  ['the lights switch', { lightsOn: false }, []],
  ['the floor', { floor: buildCatalogOption({ surface: 'floor', code: 'FL-09' }) }, ['Floors']],
  [
    'the door finish',
    { doorFinish: buildDoorFinish({ name: 'Brass' }) },
    ['Doors', 'Handrail', 'Control panel', 'Trim'],
  ],
  [
    'the trim finish',
    { trimFinish: buildDoorFinish({ name: 'Brass' }) },
    ['Handrail', 'Control panel', 'Trim'],
  ],
  ['the notes', { notes: 'Send samples.' }, ['Notes']],
  ['the door position', { doorPosition: 'left' }, ['Door opening']],
  ['the hand of a centre-opening door', { doorHand: 'right' }, []],
  ['the panel layout', { wallLayout: 'grid' }, ['Panel layout']],
  ['the handrail walls', { handrailWalls: ['rear'] }, ['Handrail']],
  ['the bumper rails', { bumperRailCount: 2 }, ['Bumper rails']],
  ['the mirror wall', { mirrorWall: 'right' }, ['Mirror', 'Estimated finish mass']],
  ['the control panel', { controlPanelStyle: 'fullHeight' }, ['Control panel', 'Estimated finish mass']],
  ['the floor labels', { floorLabels: ['G', '1'] }, ['Floor labels']],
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
    ['Cabin size', 'Estimated finish mass', 'Accessibility'],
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

test('the hand of a swing door is a difference', () => {
  const door = buildCatalogOption({ surface: 'door', layout: 'swing' });

  expect(listDifferentLabels({ door, doorHand: 'left' }, { door, doorHand: 'right' })).toEqual([
    'Door opening',
  ]);
});

test('a wall that is an entrance in one design has a row of its own', () => {
  const row = compare({}, { secondEntranceWall: 'rear' }).find(({ label }) => label === 'Rear wall');

  expect(row.cells.map(({ value }) => value)).toEqual(['Walnut', 'Entrance']);
});

test('a row differs if only the third design does', () => {
  expect(listDifferentLabels({}, {}, { handrailStyle: 'flat' })).toEqual(['Handrail']);
});

test('a fitting that no design has gets no row', () => {
  expect(compare({}, {}).map(({ label }) => label)).not.toContain('Bumper rails');
});

test('a mass that leaves out a surface is marked as partial', () => {
  const rows = compare({}, { floor: buildCatalogOption({ surface: 'floor', massKgPerM2: null }) });

  const { cells } = rows.find((row) => row.label === 'Estimated finish mass');

  expect(cells.map((cell) => cell.value.endsWith('(partial)'))).toEqual([false, true]);
});
