import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { getWheelchairGuidance } from '@/domain/cabin/wheelchairGuidance';

function getGuidance(overrides) {
  return getWheelchairGuidance(buildDesign(overrides), 'millimeters');
}

test.each([
  [999, 1300, 800, 'Below the standard sizes'],
  [1000, 1299, 800, 'Below the standard sizes'],
  [1000, 1300, 799, 'Below the standard sizes'],
  [1300, 1100, 800, 'Below the standard sizes'],
  [1000, 1300, 800, 'EN 81-70 type 1 size'],
  [1100, 1400, 899, 'EN 81-70 type 1 size'],
  [1100, 1400, 900, 'EN 81-70 type 2 size'],
  [1599, 1400, 900, 'EN 81-70 type 2 size'],
  [1100, 2100, 900, 'EN 81-70 type 3 size'],
  [1600, 1400, 900, 'EN 81-70 type 4 size'],
  [1400, 1600, 900, 'EN 81-70 type 4 size'],
  [2000, 1400, 1099, 'EN 81-70 type 4 size'],
  [2000, 1400, 1100, 'EN 81-70 type 5 size'],
  [1400, 2000, 1100, 'EN 81-70 type 5 size'],
  [2030, 1295, 1065, 'ADA 407.4.1 size'],
])('%d × %d mm with a %d mm door is "%s"', (widthMm, depthMm, doorWidthMm, expected) => {
  expect(getGuidance({ size: buildCabinSize(widthMm, depthMm, { doorWidthMm }) }).title).toBe(expected);
});

test('the default cabin needs no note', () => {
  expect(getGuidance({}).notes).toEqual([]);
});

test('a door that limits the size type is named', () => {
  expect(getGuidance({ size: buildCabinSize(1100, 1400, { doorWidthMm: 700 }) }).notes).toEqual([
    'A door opening of 900 mm would reach EN 81-70 type 2.',
  ]);
});

test.each([
  ['mirror', { mirrorStyle: 'none' }],
  ['handrail', { handrailStyle: 'none' }],
])('a missing %s gets a note', (fitting, overrides) => {
  expect(getGuidance(overrides).notes).toEqual([expect.stringContaining(`There is no ${fitting}.`)]);
});

test('a cabin in which a wheelchair can turn needs no mirror', () => {
  expect(getGuidance({ size: buildCabinSize(1600, 1400), mirrorStyle: 'none' }).notes).toEqual([]);
});
