import fc from 'fast-check';
import range from 'lodash/range';

import { formatLength } from '@/domain/cabin/lengths';
import { parseLength } from '@/domain/cabin/parseLength';

const RUN_OPTIONS = { numRuns: 3000 };
const FRACTIONS = [2, 4, 8, 16, 32].flatMap((denominator) =>
  range(1, denominator, 2).map((numerator) => [numerator, denominator]),
);

function replaceDigits(value, glyphs) {
  return String(value).replace(/\d/g, (digit) => glyphs[digit]);
}

const SEPARATED_FRACTION_FORMATS = [
  (numerator, denominator) => ` ${numerator}/${denominator}`,
  (numerator, denominator) => `-${numerator}/${denominator}`,
  (numerator, denominator) => `\u00a0${numerator} ⁄ ${denominator}`,
  (numerator, denominator) =>
    `${replaceDigits(numerator, '⁰¹²³⁴⁵⁶⁷⁸⁹')}⁄${replaceDigits(denominator, '₀₁₂₃₄₅₆₇₈₉')}`,
  (numerator, denominator) => String(numerator / denominator).slice(1),
];
const UNSPACED_FRACTION_FORMATS = [
  (numerator, denominator) => `${numerator}/${denominator}`,
  (numerator, denominator) => `\u200b${numerator}⁄${denominator}`,
];

function createSpellingArbitrary(fractionFormats) {
  return fc
    .record({
      feet: fc.integer({ min: 1, max: 10 }),
      inches: fc.integer({ min: 0, max: 11 }),
      fraction: fc.constantFrom(...FRACTIONS),
      formatFraction: fc.constantFrom(...fractionFormats),
      feetMark: fc.constantFrom(null, "'", '’', '′', '´', '`', 'ft', ' ft.', ' FT', ' feet', ' foot'),
      separator: fc.constantFrom('', ' ', '-', ' - ', '–', '—', '‑', '−', ', '),
      inchMark: fc.constantFrom('', '"', '”', '″', "''", '’’', 'in', ' in.', ' ins', ' inches'),
    })
    .map(
      ({
        feet,
        inches,
        fraction: [numerator, denominator],
        formatFraction,
        feetMark,
        separator,
        inchMark,
      }) => {
        const wholeText = feetMark ? `${feet}${feetMark}${separator}${inches}` : String(feet * 12 + inches);
        return {
          text: wholeText + formatFraction(numerator, denominator) + inchMark,
          expectedMm: Math.round((feet * 12 + inches + numerator / denominator) * 25.4),
        };
      },
    );
}

test('every ordinary spelling of feet and inches is read exactly', () => {
  fc.assert(
    fc.property(createSpellingArbitrary(SEPARATED_FRACTION_FORMATS), ({ text, expectedMm }) => {
      expect(parseLength(text, 'inches').lengthMm).toBe(expectedMm);
    }),
    RUN_OPTIONS,
  );
});

test('a fraction that lost its space is read exactly or refused as ambiguous', () => {
  fc.assert(
    fc.property(createSpellingArbitrary(UNSPACED_FRACTION_FORMATS), ({ text, expectedMm }) => {
      const parsed = parseLength(text, 'inches');

      expect(parsed).toMatchObject(
        parsed.isValid ? { lengthMm: expectedMm } : { message: expect.stringContaining('could be') },
      );
    }),
    RUN_OPTIONS,
  );
});

test('every sixteenth of an inch up to 12 ft is displayed as text that reads back unchanged', () => {
  const lengthsMm = range(1, 144 * 16).map((sixteenths) => Math.round((sixteenths / 16) * 25.4));

  const parsedLengthsMm = lengthsMm.map(
    (lengthMm) => parseLength(formatLength(lengthMm, 'inches'), 'inches').lengthMm,
  );

  expect(parsedLengthsMm).toEqual(lengthsMm);
});
