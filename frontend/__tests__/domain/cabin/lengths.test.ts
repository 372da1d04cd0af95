import range from 'lodash/range';

import { formatDimensions, formatLength, formatLengthValue, parseLength } from '@/domain/cabin/lengths';

describe('parseLength', () => {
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
    '43.5"',
    '43.5”',
    '43.5″',
    "43.5''",
    '43.5 in.',
    '43.5 inches',
    `3' 7.5"`,
    '3’-7 1/2”',
    '3 ft 7.5',
    '٤٣٫٥',
    '1105 mm',
  ])('reads %j as 43.5 in', (text) => {
    expect(parseLength(text, 'inches')).toEqual({ isValid: true, lengthMm: 1105 });
  });

  test.each(["7'", '7 ft', `7'0"`, '84"'])('the unit in %j overrides the millimetre setting', (text) => {
    expect(parseLength(text, 'millimeters')).toEqual({ isValid: true, lengthMm: 2134 });
  });

  test.each([
    '',
    '  ',
    'wide',
    '1100 x 1400',
    '11 00',
    '1.1.1',
    '1e3',
    '1/0',
    '1100-1200',
    '1'.repeat(100_000),
  ])('asks for one number in malformed input %#', (text) => {
    expect(parseLength(text, 'millimeters')).toEqual({
      isValid: false,
      message: 'Enter one number, such as 1100.',
    });
  });

  test.each(["7'2'", '3 ft 10 cm'])('refuses %j, in which no inches follow the feet', (text) => {
    expect(parseLength(text, 'inches').message).toBe(`Follow feet with inches, such as 7'2".`);
  });

  test('names an unknown unit', () => {
    expect(parseLength('2 yards', 'inches')).toEqual({
      isValid: false,
      message: 'Use mm, cm, m, in or ft instead of “yards”.',
    });
  });
});

describe('formatting', () => {
  test.each([
    [1067, '42 in'],
    [1105, '43.5 in'],
    [1099, '43.25 in'],
    [1100, '43.3 in'],
    [900, '35.43 in'],
  ])('%d mm is displayed as %s', (lengthMm, expected) => {
    expect(formatLength(lengthMm, 'inches')).toBe(expected);
  });

  test('dimensions share one unit symbol', () => {
    expect(formatDimensions([1100, 1400], 'millimeters')).toBe('1100 × 1400 mm');
  });

  test('every length up to 3000 mm survives a round trip through inches', () => {
    const lengthsMm = range(1, 3001);

    const parsedLengthsMm = lengthsMm.map(
      (lengthMm) => parseLength(formatLengthValue(lengthMm, 'inches'), 'inches').lengthMm,
    );

    expect(parsedLengthsMm).toEqual(lengthsMm);
  });
});
