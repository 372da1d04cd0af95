import deburr from 'lodash/deburr';

import { normalizeDigits } from './normalizeDigits';

// NUL and lone surrogates, which the server refuses.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Cs}]/gu;
// Whitespace, and the zero-width spaces and direction marks that surround pasted text.
const INVISIBLE_CHARACTERS = String.raw`\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069`;
const TRIMMED_TEXT_PATTERN = new RegExp(`[^${INVISIBLE_CHARACTERS}](.*[^${INVISIBLE_CHARACTERS}])?`, 's');
// Quotation marks, direction marks, Hebrew points, Arabic tatweel, vowels and hamza, and the Devanagari nukta.
const IGNORED_IN_SEARCH_PATTERN = /['‘’ʼ"“”\p{Cf}\u05b0-\u05c2\u0640\u064b-\u0655\u0670\u093c]/gu;
const DASH_PATTERN = /[\p{Pd}\u2212]/gu;
// Arabic, Persian and Urdu keyboards and spellings use different code points for one letter.
const EQUIVALENT_ARABIC_LETTERS: [pattern: RegExp, letter: string][] = [
  [/\u0671/g, '\u0627'], // Alef
  [/[\u06a9\u06aa]/g, '\u0643'], // Kaf
  [/\u06ba/g, '\u0646'], // Noon
  [/[\u0629\u06be\u06c1\u06c3\u06d5]/g, '\u0647'], // Heh and teh marbuta
  [/[\u0649\u06cc\u06cd\u06d0\u06d2]/g, '\u064a'], // Yeh and alef maksura
];

/** Returns typed text as the server stores it. */
export function normalizeText(text: string): string {
  return TRIMMED_TEXT_PATTERN.exec(text.replace(UNSTORABLE_CHARACTER_PATTERN, ''))?.[0] ?? '';
}

/** Counts Unicode code points, as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function normalizeForSearch(text: string): string {
  const baseText = deburr(normalizeDigits(text.normalize('NFKD')))
    .replace(DASH_PATTERN, '-')
    .replace(IGNORED_IN_SEARCH_PATTERN, '');
  // Upper case, because a lower-case sigma depends on its position in the word.
  return EQUIVALENT_ARABIC_LETTERS.reduce(
    (result, [pattern, letter]) => result.replace(pattern, letter),
    baseText,
  ).toUpperCase();
}

/** Tests whether `text` contains every word of `query`, ignoring case, accents and variant characters. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
