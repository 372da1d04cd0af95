import { getCountries, getExampleNumber } from 'libphonenumber-js';
import mobileExamples from 'libphonenumber-js/examples.mobile.json';

import {
  changePhoneCountry,
  editPhoneInput,
  formatPhoneNumber,
  isPhoneDigitMissing,
  isPhoneInputAmbiguous,
  maskPhoneNumber,
  parsePhoneInput,
} from '@/domain/account/phoneNumbers';

const EXAMPLE_NUMBERS = getCountries().map((country) => getExampleNumber(country, mobileExamples).number);

function pasteText(country, text) {
  return editPhoneInput({ country, text: '' }, text);
}

function typeText(country, text) {
  return Array.from(text).reduce((input, character) => editPhoneInput(input, input.text + character), {
    country,
    text: '',
  });
}

describe.each([
  ['pasted', pasteText],
  ['typed', typeText],
])('a %s number', (_, enterText) => {
  test.each([
    ['a calling code and punctuation', 'US', '+91 98765-43210', '+919876543210'],
    ['the 00 prefix', 'GB', '0044 7400 123456', '+447400123456'],
    ['the 00 prefix in a country that dials 011', 'US', '0044 7400 123456', '+447400123456'],
    ['the 00 prefix in a country that dials 001', 'SG', '0044 7400 123456', '+447400123456'],
    [
      'the 00 prefix before the calling code of the selected country',
      'CO',
      '0057 321 1234567',
      '+573211234567',
    ],
    ['a calling code without a plus sign', 'DE', '49 151 23456789', '+4915123456789'],
    ["Argentina's 9 omitted", 'AR', '11 2345-6789', '+5491123456789'],
    ["Argentina's 15 after the area code", 'US', '+54111523456789', '+5491123456789'],
    ["Mexico's former 1", 'US', '+52 1 55 1234 5678', '+525512345678'],
    ["Mexico's former 044", 'MX', '044 55 1234 5678', '+525512345678'],
    ['the 011 prefix', 'US', '011 44 7400 123456', '+447400123456'],
    ['the 0011 prefix', 'AU', '0011 44 7400 123456', '+447400123456'],
    ['brackets', 'US', '(202) 555-0123', '+12025550123'],
    ['a national leading zero', 'GB', '07400 123456', '+447400123456'],
    ['no national leading zero', 'GB', '7400 123456', '+447400123456'],
    ['a bracketed zero after the calling code', 'US', '+44 (0)7400 123456', '+447400123456'],
    ['direction marks', 'GB', '\u202A+1\u00A0(202)\u00A0555\u20110123\u202C', '+12025550123'],
    ['full-width characters', 'US', '＋８１９０１２３４５６７８', '+819012345678'],
    ['Arabic-Indic digits', 'AE', '٠٥٠١٢٣٤٥٦٧', '+971501234567'],
  ])('with %s parses to E.164', (_, country, text, expectedPhone) => {
    expect(parsePhoneInput(enterText(country, text))).toBe(expectedPhone);
  });

  test('of any country keeps its value', () => {
    const parsedNumbers = EXAMPLE_NUMBERS.map((phone) => parsePhoneInput(enterText('US', phone)));

    expect(parsedNumbers).toEqual(EXAMPLE_NUMBERS);
  });
});

test.each(['', '202555', '20255501234567', 'phone', '+999 123456'])('"%s" is invalid', (text) => {
  expect(parsePhoneInput({ country: 'US', text })).toBeUndefined();
});

test('a number with two valid readings is refused as ambiguous', () => {
  const input = pasteText('SG', '0091 81234 56789');

  expect([parsePhoneInput(input), isPhoneInputAmbiguous(input)]).toEqual([undefined, true]);
});

test.each([
  ['+7', '+77012345678', '+77012345678'],
  ['+49', '+49 151 23456789', '+4915123456789'],
  ['+44', '0044 7400 123456', '+447400123456'],
  ['+44', '7400 123456', '+447400123456'],
  ['074', '07400 123456', '+447400123456'],
])('after typing %s, pasting %s gives %s', (typedText, pastedText, expectedPhone) => {
  const input = typeText('GB', typedText);

  expect(parsePhoneInput(editPhoneInput(input, input.text + pastedText))).toBe(expectedPhone);
});

test.each([
  ['+55 31 9612-3456', true],
  ['+55 31 8612-3456', true],
  ['07400 12345', true],
  ['020 7946 0000', false],
  ['074', false],
])('isPhoneDigitMissing("%s") is %s', (text, expected) => {
  const input = pasteText('GB', text);

  expect([parsePhoneInput(input), isPhoneDigitMissing(input)]).toEqual([undefined, expected]);
});

test('an incomplete number is formatted', () => {
  expect(typeText('US', '2025550').text).toBe('(202) 555-0');
});

test('an international number selects its country', () => {
  expect(pasteText('US', '+447400123456')).toEqual({ country: 'GB', text: '07400 123456' });
});

test('deleting a closing bracket deletes the digit before it', () => {
  expect(editPhoneInput({ country: 'US', text: '(202)' }, '(202').text).toBe('20');
});

test('deleting a separator inside the number deletes the digit before it', () => {
  expect(editPhoneInput({ country: 'US', text: '(202) 567-01' }, '(202) 56701').text).toBe('(202) 560-1');
});

test('changing the country reformats the digits', () => {
  const input = typeText('GB', '2025550123');

  expect(changePhoneCountry(input, 'US')).toEqual({ country: 'US', text: '(202) 555-0123' });
});

test('changing the country removes a typed calling code', () => {
  expect(changePhoneCountry(typeText('US', '+9120'), 'US').text).toBe('20');
});

test('formatPhoneNumber groups the digits', () => {
  expect(formatPhoneNumber('+12025550123')).toBe('+1 202 555 0123');
});

test.each([
  ['+12025550123', '+1 ••• ••• 0123'],
  ['+447400123456', '+44 •••• ••3456'],
  ['+33612345678', '+33 • •• •• 56 78'],
])('maskPhoneNumber shows %s as %s', (phone, expectedText) => {
  expect(maskPhoneNumber(phone)).toBe(expectedText);
});
