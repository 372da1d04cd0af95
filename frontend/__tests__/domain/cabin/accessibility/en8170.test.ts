import {
  buildCabinSize,
  buildCatalogOption,
  buildDesign,
  buildWallsWithRear,
} from '@/__tests__/support/factories';
import { buildAccessibilityChecklist } from '@/domain/cabin/accessibility/checklist';

const glassWall = buildCatalogOption({ surface: 'wall', material: 'clearGlass' });
const mirrorWall = buildCatalogOption({ surface: 'wall', material: 'mirror' });
const sideOpeningDoor = buildCatalogOption({ surface: 'door', layout: 'sideOpening' });

function getItem(label, overrides) {
  const { items } = buildAccessibilityChecklist(buildDesign(overrides), 'en8170', 'millimeters');
  return items.find((item) => item.label === label);
}

test.each([
  [999, 1300, 800, 'Expected at least 1000 × 1300 mm'],
  [1300, 1100, 800, 'Expected at least 1000 × 1300 mm'],
  [1000, 1300, 800, 'Type 1'],
  [1100, 1400, 900, 'Type 2'],
  [1599, 1400, 900, 'Type 2'],
  [1100, 2100, 900, 'Type 3'],
  [1600, 1400, 800, 'Type 4'],
  [1400, 1600, 900, 'Type 4'],
  [2000, 1400, 1099, 'Type 4'],
  [2000, 1400, 1100, 'Type 5'],
])('%d × %d mm with a %d mm door is "%s"', (widthMm, depthMm, doorWidthMm, expected) => {
  expect(getItem('Size', { size: buildCabinSize(widthMm, depthMm, { doorWidthMm }) }).detail).toContain(
    expected,
  );
});

test('a type 2 may have an 800 mm door in an existing building', () => {
  expect(getItem('Door', { size: buildCabinSize(1100, 1400, { doorWidthMm: 800 }) })).toMatchObject({
    isMet: true,
    detail: '800 mm clear; existing buildings only',
  });
});

test.each([
  ['Door', 'too narrow', { size: buildCabinSize(1600, 1400, { doorWidthMm: 800 }) }, { doorWidthMm: 900 }],
  ['Handrail', 'absent', { handrailStyle: 'none' }, { handrailStyle: 'round' }],
  ['Handrail', 'only at the rear', { handrailWalls: ['rear'] }, { handrailWalls: ['rear', 'left', 'right'] }],
  ['Mirror', 'absent', { mirrorStyle: 'none' }, { mirrorStyle: 'half', mirrorWall: 'rear' }],
  ['Mirror', 'on a side wall', { mirrorWall: 'right' }, { mirrorWall: 'rear' }],
  ['Control panel', 'left of a center-opening door', {}, { controlPanelSide: 'right' }],
  [
    'Control panel',
    'where the door parks',
    { door: sideOpeningDoor, doorHand: 'right', controlPanelSide: 'right' },
    { controlPanelSide: 'left' },
  ],
])('%s %s is not met and has a fix', (label, _state, overrides, expectedChanges) => {
  expect(getItem(label, overrides)).toMatchObject({ isMet: false, fix: { changes: expectedChanges } });
});

test.each(['round', 'flat'])('the %s handrail has the required grip and height', (handrailStyle) => {
  expect(getItem('Handrail', { handrailStyle }).isMet).toBe(true);
});

test.each([
  ['turning space', { size: buildCabinSize(1600, 1400) }],
  ['a rear entrance', { secondEntranceWall: 'rear' }],
  ['a mirrored rear wall', { walls: buildWallsWithRear(mirrorWall) }],
])('a cabin with %s needs no separate mirror', (_name, overrides) => {
  expect(getItem('Mirror', { mirrorStyle: 'none', ...overrides }).isMet).toBe(true);
});

test.each([
  ['Mirror', 'a glass rear wall', { walls: buildWallsWithRear(glassWall) }],
  ['Control panel', 'an entrance on the right', { secondEntranceWall: 'right', controlPanelSide: 'right' }],
  ['Control panel', 'an 800 mm side wall', { size: buildCabinSize(1100, 800), controlPanelSide: 'right' }],
])('%s is not met and has no fix with %s', (label, _cause, overrides) => {
  expect(getItem(label, overrides)).toEqual({ label, isMet: false, detail: expect.any(String) });
});

test("the control panel's side is not checked until a door is chosen", () => {
  expect(getItem('Control panel', { door: null, doorFinish: null }).detail).not.toMatch('this door');
});
