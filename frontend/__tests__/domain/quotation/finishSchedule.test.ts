import {
  buildCatalog,
  buildCatalogOption,
  buildDesign,
  buildDoorFinish,
  buildProject,
  buildWalls,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { resolveDesign } from '@/domain/design/resolveDesign';
import { buildFinishSchedule, getScheduleRow, listScheduleRows } from '@/domain/quotation/finishSchedule';

const MARBLE_WALL = buildCatalogOption({ name: 'White marble', material: 'polishedStone' });
const PRINT_CEILING = { ceiling: null, print: { fileId: 'print-1', transform: null } };

function buildSchedule(overrides = {}) {
  return buildFinishSchedule(buildDesign(overrides), 'millimeters');
}

function findRow(part, overrides = {}) {
  return getScheduleRow(buildSchedule(overrides), part);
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
  expect(findRow('leftWall', { walls: buildWalls(null, MARBLE_WALL) })).toMatchObject({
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

test('a catalog ceiling with a surround has the area of its panel, and the surround is trim', () => {
  const ceiling = buildCatalogOption({ surface: 'ceiling', layout: 'backlitPrint', material: 'diffuser' });

  expect(findRow('ceiling', { ceiling }).areaM2).toBeCloseTo(1.08);
  expect(findRow('trim', { ceiling }).areaM2 - findRow('trim').areaM2).toBeCloseTo(0.46);
});

test.each(['door', 'ceiling', 'floor'])('an existing %s has no area, mass, code or finish', (surface) => {
  const option = buildCatalogOption({ surface, material: 'existing' });

  expect(findRow(surface, { [surface]: option })).toMatchObject({
    isSelected: true,
    areaM2: 0,
    massKg: null,
    code: null,
    finish: null,
  });
});

test('existing doors and walls leave no trim to supply', () => {
  const door = buildCatalogOption({ surface: 'door', material: 'existing' });
  const walls = buildWalls(buildCatalogOption({ material: 'existing' }));

  expect(findRow('trim', { door, walls })).toMatchObject({ areaM2: 0, finish: 'To match existing' });
});

test('a through-car has the area of both doors', () => {
  expect(findRow('door', { secondEntranceWall: 'rear' })).toMatchObject({
    areaM2: 3.6,
    specification: 'Cabin door 900 × 2000 mm; second cabin door 900 × 2000 mm, rear wall',
  });
});

test("a door's position and hand state their viewpoint", () => {
  const door = buildCatalogOption({ surface: 'door', layout: 'sideOpening' });

  expect(findRow('door', { door, doorPosition: 'right', doorHand: 'left' }).specification).toBe(
    'Cabin door 900 × 2000 mm; offset to the right, opens to the left, seen from the landing',
  );
});

test.each([
  ['floor', 'bordered', '80 mm black border'],
  ['floor', 'medallion', '80 mm black border; Ø714 mm medallion'],
  ['ceiling', 'backlitPrint', 'Panel 900 × 1200 mm; neutral light, 4000 K'],
])('a %s with the layout %s is specified as "%s"', (surface, layout, expected) => {
  const option = buildCatalogOption({ surface, layout });

  expect(findRow(surface, { [surface]: option }).specification).toBe(expected);
});

test.each([
  ['removed from the door', { door: buildCatalogOption({ surface: 'door', finishes: ['Brass'] }) }],
  ['retired', { doorFinish: buildDoorFinish({ active: false }) }],
])('a door finish that was %s is discontinued', (_name, overrides) => {
  expect(findRow('door', overrides)).toMatchObject({ finish: 'Hairline steel', isDiscontinued: true });
});

test('an own sample that its owner removed is not discontinued', () => {
  const floor = buildCatalogOption({ surface: 'floor', ownerId: 'user-1', active: false });

  expect(findRow('floor', { floor })).toMatchObject({
    name: 'Black marble (own sample)',
    isDiscontinued: false,
  });
});

test('fittings are listed with their sizes, and metal ones in the trim finish', () => {
  const { fittings } = buildSchedule({
    trimFinish: buildDoorFinish({ name: 'Brass' }),
    handrailWalls: ['right'],
    bumperRailCount: 1,
    controlPanelStyle: 'fullHeight',
    floorLabels: ['G', '1'],
  });

  expect(fittings.map((row) => [row.name, row.specification, row.finish])).toEqual([
    ['Round, right wall', 'Ø38 mm; 1266 mm with bends', 'Brass'],
    ['One row', '120 × 25 mm; 3540 mm in all', 'Brass'],
    ['Half height, rear wall', '594 × 1320 mm', 'Mirrored'],
    ['Full height, left wall', '260 × 2210 mm; floors G, 1', 'Brass'],
    ['Surrounds and edges', 'Entrance wall and skirting', 'Brass'],
  ]);
});

test('the longest schedule has a letter for every row', () => {
  const walls = { left: buildCatalogOption(), rear: MARBLE_WALL, right: buildCatalogOption() };

  const rows = listScheduleRows(buildSchedule({ walls, bumperRailCount: 1 }));

  expect(rows.map(({ key }) => key)).toEqual([...'ABCDEFGHJKL']);
});

test('omitted fittings have no row', () => {
  const { fittings } = buildSchedule({ handrailStyle: 'none', mirrorStyle: 'none' });

  expect(fittings.map(({ key, label }) => `${key} ${label}`)).toEqual(['E Control panel', 'F Trim']);
});
