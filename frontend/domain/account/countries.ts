import englishLocale from 'i18n-iso-countries/langs/en.json';
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js/mobile';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

import { matchesSearchQuery } from '@/utils/text';

const FALLBACK_COUNTRY_CODE = 'US';

// A flag emoji is the country code written in regional indicator symbols.
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

const ISO_NAMES: Partial<Record<CountryCode, string | string[]>> = englishLocale.countries;

// Territories that ISO 3166 omits, and countries whose formal name is not the one that users look for.
const COMMON_NAMES: Partial<Record<CountryCode, string>> = {
  AC: 'Ascension Island',
  CN: 'China',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TA: 'Tristan da Cunha',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

export interface Country {
  code: CountryCode;
  name: string;
  flag: string;
  /** With its plus sign, for example "+44". */
  callingCode: string;
  /** Every name, the ISO code and the calling code. */
  searchTerms: string[];
}

export function getCountry(code: CountryCode): Country {
  const callingCode = `+${getCountryCallingCode(code)}`;
  const names = [COMMON_NAMES[code] ?? [], ISO_NAMES[code] ?? []].flat();
  return {
    code,
    name: names[0] ?? code,
    flag: code.replace(/./g, (letter) =>
      String.fromCodePoint(letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
    ),
    callingCode,
    searchTerms: [...names, code, callingCode],
  };
}

export function resolveCountryCode(regionCode: string | null): CountryCode {
  return regionCode && isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRY_CODE;
}

/** Returns the matching countries by name, after exact matches: "uk" lists the United Kingdom before Ukraine. */
export function searchCountries(query: string, selectedCode: CountryCode): Country[] {
  const exactQueries = [query.trim().toLowerCase(), `+${query.trim()}`];
  const matches = getCountries()
    .map(getCountry)
    .filter((country) => matchesSearchQuery(country.searchTerms.join(' '), query));
  return sortBy(matches, [
    (country) => !country.searchTerms.some((term) => exactQueries.includes(term.toLowerCase())),
    (country) => country.code !== selectedCode,
    (country) => deburr(country.name),
  ]);
}
