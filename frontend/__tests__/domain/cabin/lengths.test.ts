import { formatDimensions, formatInches, formatLength } from '@/domain/cabin/lengths';

test.each([
  [1067, `3'-6"`],
  [1105, `3'-7 1/2"`],
  [1735, `5'-8 5/16"`],
  [1537, `5'-0 1/2"`],
  [1829, `6'-0"`],
  [120, `4 3/4"`],
])('%d mm is displayed as %s', (lengthMm, expected) => {
  expect(formatLength(lengthMm, 'inches')).toBe(expected);
});

test.each([
  ['millimeters', '2032 × 1295 mm'],
  ['inches', `6'-8" × 4'-3"`],
])('dimensions in %s are displayed as %s', (units, expected) => {
  expect(formatDimensions([2032, 1295], units)).toBe(expected);
});

test('a length can be displayed in inches alone', () => {
  expect(formatInches(1613)).toBe('63 1/2 in');
});
