import {
  buildCatalogOption,
  buildDesign,
  buildDoorFinish,
  buildWalls,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import type { CabinDesign } from '@/types/design';

const GLASS = buildCatalogOption({ material: 'clearGlass' });
const SHALLOW_SIZE = { ...buildDesign().size, cabinDepthMm: 700 };

function listMessages(values: Partial<CabinDesign>) {
  return resolveCabin(buildDesign(values)).adjustments.map((adjustment) => adjustment.message);
}

test('a default cabin needs no adjustment', () => {
  expect(listMessages({})).toEqual([]);
});

test('a rear entrance moves the mirror opposite the control panel and removes the rear handrail', () => {
  expect(listMessages({ secondEntranceWall: 'rear', mirrorStyle: 'half' })).toEqual([
    'The mirror moved to the right wall, because the rear wall is an entrance.',
    'The rear wall has no handrail, because it is an entrance.',
  ]);
});

test('the control panel leaves an entrance wall', () => {
  expect(listMessages({ secondEntranceWall: 'left', handrailStyle: 'none' })).toEqual([
    'The control panel moved to the right wall, because the left wall is an entrance.',
  ]);
});

test('the control panel moves to the rear wall between two glass walls', () => {
  const walls = buildWalls(GLASS, buildCatalogOption());

  expect(resolveCabin(buildDesign({ walls })).controlPanelWall).toBe('rear');
});

test('fittings stay on glass when no other wall is left', () => {
  expect(listMessages({ walls: buildWalls(GLASS), mirrorStyle: 'half' })).toEqual([]);
});

test('a mirrored wall gets no second mirror', () => {
  const walls = buildWallsWithRear(buildCatalogOption({ material: 'mirror' }));

  expect(resolveCabin(buildDesign({ walls, mirrorStyle: 'full' }))).toMatchObject({
    mirrorStyle: 'none',
    adjustments: [{ part: 'mirror' }],
  });
});

test('a short wall carries neither a mirror nor a handrail beside the control panel', () => {
  expect(listMessages({ size: SHALLOW_SIZE, mirrorStyle: 'half', mirrorWall: 'left' })).toEqual([
    'The mirror moved to the rear wall, because the left wall has no room beside the control panel.',
    'The left wall has no handrail, because it has no room beside the control panel.',
  ]);
});

test('a side door is narrowed to fit its wall', () => {
  const design = buildDesign({ size: SHALLOW_SIZE, secondEntranceWall: 'right', handrailStyle: 'none' });

  expect(resolveCabin(design)).toMatchObject({
    secondDoorWidthMm: 600,
    adjustments: [{ part: 'secondEntrance' }],
  });
});

test('a handrail without walls is omitted', () => {
  expect(resolveCabin(buildDesign({ handrailStyle: 'round', handrailWalls: [] })).handrailStyle).toBe('none');
});

test('the trim follows the door finish until it has its own', () => {
  const doorFinish = buildDoorFinish({ name: 'White' });
  const trimFinish = buildDoorFinish({ name: 'Bronze' });

  expect(resolveCabin(buildDesign({ doorFinish, trimFinish: null })).trimFinish).toBe(doorFinish);
  expect(resolveCabin(buildDesign({ doorFinish, trimFinish })).trimFinish).toBe(trimFinish);
});

test('the trim is kept with an existing door', () => {
  const door = buildCatalogOption({ surface: 'door', material: 'existing' });

  expect(resolveCabin(buildDesign({ door, trimFinish: null }))).toMatchObject({
    doorFinish: null,
    trimFinish: null,
    trimStatus: 'existing',
  });
});

test('a door that fills the front wall is centered', () => {
  const size = { ...buildDesign().size, cabinWidthMm: 1000, doorWidthMm: 900 };

  expect(resolveCabin(buildDesign({ size, doorPosition: 'left' })).doorPosition).toBe('center');
});

test('a cabin without new, solid walls has no panel layout', () => {
  expect(resolveCabin(buildDesign({ walls: buildWalls(GLASS), wallLayout: 'grid' })).wallLayout).toBeNull();
});
