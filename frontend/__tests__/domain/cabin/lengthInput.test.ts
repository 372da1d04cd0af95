import {
  formatLengthInput,
  formatLengthRange,
  parseLengthInRange,
  replaceLengthPart,
  splitFeetAndInches,
  toggleFraction,
} from '@/domain/cabin/lengthInput';
import { parseLength } from '@/domain/cabin/parseLength';

const INITIAL_TEXT = formatLengthInput(1600, 'inches');

test('a stored length is shown as feet and inches', () => {
  expect(splitFeetAndInches(formatLengthInput(1105, 'inches'))).toEqual({ feet: '3', inches: '7 1/2' });
});

test.each([
  ['feet', '6', 1905],
  ['feet', '', 76],
  ['inches', '8.5', 1740],
  ['inches', '8½', 1740],
  ['inches', '', 1524],
  ['inches', '6’–8”', 2032],
  ['feet', '1101 mm', 1101],
])('5 ft 3 in with its %s replaced by %j is %d mm', (part, text, expected) => {
  expect(parseLength(replaceLengthPart(INITIAL_TEXT, part, text), 'inches').lengthMm).toBe(expected);
});

test.each(['8.', '08', '80', ''])('the inches %j are shown as typed', (inches) => {
  expect(splitFeetAndInches(replaceLengthPart(INITIAL_TEXT, 'inches', inches))).toEqual({
    feet: '5',
    inches,
  });
});

test('pasted text that is no length stays visible', () => {
  expect(splitFeetAndInches('2 yards')).toEqual({ feet: '', inches: '2 yards' });
});

test.each([
  ['7', '7 1/2'],
  ['7 5/16', '7 1/2'],
  ['7.25', '7 1/2'],
  ['', '0 1/2'],
  ['7 1/2', '7'],
])('the half-inch key turns %j into %j', (inches, expected) => {
  expect(toggleFraction(inches, '1/2')).toBe(expected);
});

test('a range that is too narrow for whole inches keeps its fractions', () => {
  expect(formatLengthRange({ minMm: 1900, maxMm: 1920 }, 'inches')).toBe(`6'-2 13/16" to 6'-3 9/16"`);
});

test('a limit is accepted as it is displayed in inches', () => {
  expect(parseLengthInRange(`1'-9 5/8"`, 'inches', { minMm: 550, maxMm: 900 }).lengthMm).toBe(550);
});
