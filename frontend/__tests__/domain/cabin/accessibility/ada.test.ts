import range from 'lodash/range';

import { buildCabinSize, buildDesign } from '@/__tests__/support/factories';
import { buildAccessibilityChecklist } from '@/domain/cabin/accessibility/checklist';
import { convertInchesToMm } from '@/domain/cabin/lengths';

function buildInchSize(...inches) {
  const [widthMm, depthMm, doorWidthMm] = inches.map(convertInchesToMm);
  return buildCabinSize(widthMm, depthMm, { doorWidthMm });
}

function listItems(overrides) {
  return buildAccessibilityChecklist(buildDesign(overrides), 'ada', 'inches').items;
}

function listUnmetItems(overrides) {
  return listItems(overrides).filter(({ isMet }) => !isMet);
}

test.each([
  [80, 51, 42, 'center', '407.4.1'],
  [68, 51, 36, 'left', '407.4.1'],
  [80, 65, 42, 'center', '407.4.1'],
  [54, 80, 36, 'center', '407.4.1'],
  [60, 60, 36, 'right', '407.4.1'],
  [42, 54, 32, 'center', '408'],
  [51, 51, 36, 'center', '408'],
  [67.5, 51, 36, 'left', '408'],
  [36, 48, 30, 'center', '409'],
])('%d × %d in with a %d in %s door meets section %s', (width, depth, doorWidth, doorPosition, expected) => {
  const overrides = { size: buildInchSize(width, depth, doorWidth), doorPosition };

  expect(listItems(overrides)[0].detail).toContain(expected);
  expect(listUnmetItems(overrides)).toEqual([]);
});

test.each([
  [
    'the rounded metric equivalent of 80 × 51 in',
    { size: buildCabinSize(2030, 1295, { doorWidthMm: 1065 }) },
  ],
  ['a cabin without handrail and mirror', { handrailStyle: 'none', mirrorStyle: 'none' }],
  ['a control panel for 40 floors', { floorLabels: range(40).map(String) }],
])('%s meets every item', (_name, overrides) => {
  expect(listUnmetItems(overrides)).toEqual([]);
});

test('a home lift with its door on the long side is below the sizes', () => {
  expect(listUnmetItems({ size: buildInchSize(48, 36, 32) })).toMatchObject([{ label: 'Size' }]);
});

test.each([
  [68, 51, 36, { doorPosition: 'right', doorWidthMm: 914 }],
  [80, 51, 36, { doorWidthMm: 1067 }],
  [80, 65, 32, { doorWidthMm: 914 }],
])('%d × %d in with a centered %d in door is fixed by %j', (width, depth, doorWidth, expected) => {
  const [door] = listUnmetItems({ size: buildInchSize(width, depth, doorWidth) });

  expect(door.fix.changes).toEqual(expected);
});
