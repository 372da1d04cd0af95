import {
  buildCatalog,
  buildCatalogOption,
  buildDesign,
  buildProject,
  buildWalls,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { buildFinishSchedule } from '@/domain/quotation/finishSchedule';

const MARBLE_WALL = buildCatalogOption({ name: 'White marble', material: 'polishedStone' });
const PRINT_CEILING = { ceiling: null, print: { fileId: 'print-1', transform: null } };

function buildSchedule(overrides = {}) {
  return buildFinishSchedule(buildDesign(overrides), 'millimeters');
}

function findRow(part, overrides = {}) {
  const { surfaces, fittings } = buildSchedule(overrides);
  return [...surfaces, ...fittings].find((row) => row.part === part);
}

test('each surface has its step, option name, code and finish', () => {
  const rows = buildSchedule().surfaces.map((row) => [row.step, row.label, row.name, row.code, row.finish]);

  expect(rows).toEqual([
    [1, 'Doors', 'Centre opening', 'DR-01', 'Hairline steel'],
    [2, 'Walls', 'Walnut', 'WL-01', 'Satin'],
    [3, 'Ceiling', 'Four downlights', 'CL-01', 'Painted'],
    [4, 'Floors', 'Black marble', 'FL-01', 'Polished'],
  ]);
});

test('every surface of an empty Draft is "Not selected"', () => {
  const { surfaces } = buildSchedule(resolveDesign(buildProject(), buildCatalog()));

  expect(surfaces).toMatchObject(
    Array(4).fill({ name: 'Not selected', code: null, finish: null, massKg: null }),
  );
});

test('a separate rear wall splits the walls into two rows of step 2', () => {
  expect(
    buildSchedule({ walls: buildWallsWithRear(MARBLE_WALL) }).surfaces.filter((row) => row.step === 2),
  ).toMatchObject([
    { label: 'Side walls', name: 'Walnut', areaM2: 6.188 },
    { label: 'Rear wall', name: 'White marble', areaM2: 1.64692 },
  ]);
});

test('a rear wall chosen first leaves the side walls unselected', () => {
  expect(findRow('wall', { walls: buildWalls(null, MARBLE_WALL) })).toMatchObject({
    label: 'Side walls',
    isSelected: false,
  });
});

test('a retired option keeps its name and is marked as discontinued', () => {
  const floor = buildCatalogOption({ surface: 'floor', active: false });

  expect(findRow('floor', { floor })).toMatchObject({ name: floor.name, isDiscontinued: true });
});

test('a print is flagged as custom and has no code or mass', () => {
  const row = findRow('ceiling', PRINT_CEILING);

  expect(row).toMatchObject({ name: 'Custom print', isCustomPrint: true, code: null, massKg: null });
});

test("a print has its panel's area", () => {
  expect(findRow('ceiling', PRINT_CEILING).areaM2).toBeCloseTo(0.9 * 1.2);
});

test('the ceiling around a print counts as trim', () => {
  const addedAreaM2 = findRow('trim', PRINT_CEILING).areaM2 - findRow('trim').areaM2;

  expect(addedAreaM2).toBeCloseTo(1.1 * 1.4 - 0.9 * 1.2);
});

test.each([
  ['20 mm stone', 54, 83.16],
  ['vinyl', 4, 6.16],
])('a floor of %s at %d kg/m² weighs %d kg in the default cabin', (_name, massKgPerM2, expected) => {
  const floor = buildCatalogOption({ surface: 'floor', massKgPerM2 });

  expect(findRow('floor', { floor }).massKg).toBeCloseTo(expected);
});

test('fittings are listed with their sizes, and metal ones in the door finish', () => {
  expect(buildSchedule().fittings.map((row) => [row.label, row.name, row.finish])).toEqual([
    ['Handrail', 'Round, 471 + 448 + 920 + 1243 mm', 'Hairline steel'],
    ['Mirror', 'Half height, 594 × 1320 mm', 'Mirrored'],
    ['Control panel', 'Left wall', 'Hairline steel'],
    ['Trim', 'Front wall and skirting', 'Hairline steel'],
  ]);
});

test('the longest schedule has a letter for every row', () => {
  expect(Object.values(buildSchedule({ walls: buildWallsWithRear(MARBLE_WALL) }).keys)).toEqual([
    ...'ABCDEFGHJ',
  ]);
});

test('omitted fittings take no letter', () => {
  const { keys } = buildSchedule({ handrailStyle: 'none', mirrorStyle: 'none' });

  expect(keys).toEqual({ door: 'A', wall: 'B', ceiling: 'C', floor: 'D', controlPanel: 'E', trim: 'F' });
});
