import { parseLength } from '@/domain/cabin/parseLength';

test.each([
  '1100',
  '1,100',
  '1.100',
  '1 100',
  '1\u202f100',
  '1’100',
  '1,100.0',
  '1.100,0',
  '1100.',
  '1099,6',
  '1100 mm',
  '1100MM',
  '1100 millimetres',
  '110 cm',
  '1.1 m',
  '1,1m',
  '1.100 m',
  '1m10',
  '1 m 10 cm',
  '1 metre 10',
  '1m100',
  '1 m 100 mm',
  ' \u202a1100\u00a0mm\u202c\n',
  '١١٠٠',
  '١٬١٠٠',
  '۱۱۰۰',
  '११००',
  '１１００ｍｍ',
])('reads %j as 1100 mm', (text) => {
  expect(parseLength(text, 'millimeters')).toEqual({ isValid: true, lengthMm: 1100 });
});

test.each([
  '43.5',
  '43,5',
  '43.500',
  '43 1/2',
  '43-1/2',
  '43½',
  '43 ½',
  '431/2',
  '43.5"',
  '43.5”',
  '43.5″',
  "43.5''",
  '43.5 in.',
  '43.5 inches',
  `3' 7.5"`,
  '3’-7 1/2”',
  `3'7¹⁄₂"`,
  '3 ft 7.5',
  '3 feet and 7 1/2 inches',
  '٤٣٫٥',
  '1105 mm',
])('reads %j as 43.5 in', (text) => {
  expect(parseLength(text, 'inches')).toEqual({ isValid: true, lengthMm: 1105 });
});

test.each([
  [`5'-85/16"`, 1735],
  ['6’–8”', 2032],
  ['4ft6in', 1372],
  ['6-foot-8', 2032],
  ['80-inch', 2032],
  ['1m 5cm', 1050],
  ['1 m 50 mm', 1050],
  ["7'", 2134],
  ['84"', 2134],
])('the unit in %j overrides the millimeter setting', (text, expected) => {
  expect(parseLength(text, 'millimeters')).toEqual({ isValid: true, lengthMm: expected });
});

test.each([
  '',
  '  ',
  'wide',
  '1100 x 1400',
  '1100/1400',
  '11 00',
  '1.1.1',
  '1e3',
  '1/0',
  '1100-1200',
  '1 m²',
  '1m5',
  '1'.repeat(100_000),
])('asks for one length in malformed input %#', (text) => {
  expect(parseLength(text, 'millimeters').message).toBe('Enter one length, such as 1100.');
});

test.each([
  [`5'-115/16"`, '“115/16” could be 1 15/16 or 11 5/16 inches. Enter the one you mean.'],
  [`5'-15/16"`, '“15/16” could be 0 15/16 or 1 5/16 inches. Enter the one you mean.'],
  ['3 ft 80', 'Enter under 12 inches, or clear the feet.'],
  ["7'2'", `Follow feet with inches, such as 7'2".`],
  ['3 ft 10 cm', `Follow feet with inches, such as 7'2".`],
  ['6-8', 'Enter one length, such as 3 ft 7 in.'],
  ['2 yards', 'Use mm, cm, m, in or ft instead of “yards”.'],
])('refuses %j with its cause', (text, expected) => {
  expect(parseLength(text, 'inches')).toEqual({ isValid: false, message: expected });
});
