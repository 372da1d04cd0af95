import { buildCabinSize } from '@/__tests__/support/factories';
import { createCabinSizeSchema, formatCabinSizeInput } from '@/domain/cabin/cabinSize';
import { listSizePresets, matchesPreset } from '@/domain/cabin/sizePresets';

const SIZE_PRESETS = listSizePresets('millimeters');
const DEFAULT_SIZE = buildCabinSize();
const MIN_SIZE = buildCabinSize(700, 700, { cabinHeightMm: 2000, doorWidthMm: 550, doorHeightMm: 1900 });
const MAX_SIZE = buildCabinSize(2400, 3100, { cabinHeightMm: 3000, doorWidthMm: 2300, doorHeightMm: 2900 });

function findSizePreset(size) {
  return SIZE_PRESETS.find((preset) => matchesPreset(size, preset));
}

function getFieldErrors(changes, units = 'millimeters') {
  const result = createCabinSizeSchema(units).safeParse({
    ...formatCabinSizeInput(DEFAULT_SIZE, units),
    ...changes,
  });
  return Object.fromEntries(result.error?.issues.map((issue) => [issue.path[0], issue.message]) ?? []);
}

describe.each(['millimeters', 'inches'])('in %s', (units) => {
  test.each([
    ['smallest', MIN_SIZE],
    ['largest', MAX_SIZE],
    ...SIZE_PRESETS.map((preset) => [preset.name, { ...DEFAULT_SIZE, ...preset.size }]),
  ])('the %s size is saved unchanged from an untouched form', (_name, size) => {
    expect(createCabinSizeSchema(units).parse(formatCabinSizeInput(size, units))).toEqual(size);
  });
});

test.each([
  ['cabinWidthMm', '699', 'Enter 700 to 2400 mm.'],
  ['cabinWidthMm', '2401', 'Enter 700 to 2400 mm.'],
  ['cabinWidthMm', '-1100', 'Enter 700 to 2400 mm.'],
  ['cabinDepthMm', '699', 'Enter 700 to 3100 mm.'],
  ['cabinDepthMm', '3101', 'Enter 700 to 3100 mm.'],
  ['cabinHeightMm', '1999', 'Enter 2000 to 3000 mm.'],
  ['cabinHeightMm', '3001', 'Enter 2000 to 3000 mm.'],
  ['doorWidthMm', '549', 'Enter 550 to 1000 mm to fit this cabin.'],
  ['doorWidthMm', '1001', 'Enter 550 to 1000 mm to fit this cabin.'],
  ['doorHeightMm', '1899', 'Enter 1900 to 2200 mm to fit this cabin.'],
  ['doorHeightMm', '2201', 'Enter 1900 to 2200 mm to fit this cabin.'],
])('%s of %s is refused with its range', (field, text, expected) => {
  expect(getFieldErrors({ [field]: text })).toEqual({ [field]: expected });
});

test('a range is named in whole inches for a user who works in inches', () => {
  expect(getFieldErrors({ cabinWidthMm: '100' }, 'inches')).toEqual({
    cabinWidthMm: `Enter 2'-4" to 7'-10".`,
  });
});

test.each([
  ['1100', 'inches', `That looks like millimetres. Did you mean 3'-7 5/16"?`],
  ['43.5', 'millimeters', 'That looks like inches. Did you mean 1105 mm?'],
])('a width of %s in %s is recognized as the other unit', (text, units, expected) => {
  expect(getFieldErrors({ cabinWidthMm: text }, units)).toEqual({ cabinWidthMm: expected });
});

test('all invalid fields are reported together', () => {
  expect(getFieldErrors({ cabinWidthMm: '', doorWidthMm: '5' })).toEqual({
    cabinWidthMm: 'Enter one length, such as 1100.',
    doorWidthMm: 'Enter 550 to 2300 mm.',
  });
});

test('a preset is recognized whatever the door and height', () => {
  expect(findSizePreset({ ...DEFAULT_SIZE, cabinHeightMm: 2600, doorWidthMm: 800 }).name).toBe('8 persons');
});

test('a typed floor size matches no preset', () => {
  expect(findSizePreset({ ...DEFAULT_SIZE, cabinDepthMm: 1450 })).toBeUndefined();
});
