import { getCountry, resolveCountryCode, searchCountries } from '@/domain/account/countries';

test('a country has its name, flag and calling code', () => {
  expect(getCountry('IN')).toMatchObject({ name: 'India', flag: '🇮🇳', callingCode: '+91' });
});

test('every country has a name other than its code', () => {
  const unnamedCountries = searchCountries('', 'US').filter((country) => country.name === country.code);

  expect(unnamedCountries).toEqual([]);
});

test('the selected country precedes the alphabetical list', () => {
  const names = searchCountries('', 'IN').map((country) => country.name);

  expect(names.slice(0, 4)).toEqual(['India', 'Afghanistan', 'Åland Islands', 'Albania']);
});

test.each([
  ['india', 'IN'],
  [' UK ', 'GB'],
  ['turkiye', 'TR'],
  ['ivory', 'CI'],
  ['+49', 'DE'],
  ['91', 'IN'],
])('the query "%s" lists %s first', (query, expectedCode) => {
  expect(searchCountries(query, 'US')[0].code).toBe(expectedCode);
});

test.each([
  ['GB', 'GB'],
  ['419', 'US'],
  [null, 'US'],
])('the region %s resolves to %s', (regionCode, expectedCode) => {
  expect(resolveCountryCode(regionCode)).toBe(expectedCode);
});
