import deburr from 'lodash/deburr';

// NUL and lone surrogates, which the server refuses.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Cs}]/gu;
// Whitespace, and the zero-width spaces and direction marks that surround pasted text.
const INVISIBLE_CHARACTERS = String.raw`\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069`;
const TRIMMED_TEXT_PATTERN = new RegExp(`[^${INVISIBLE_CHARACTERS}](.*[^${INVISIBLE_CHARACTERS}])?`, 's');
// Quotation marks, direction marks, Hebrew points, Arabic vowels and hamza, and the Devanagari nukta.
const IGNORED_IN_SEARCH_PATTERN = /['‘’ʼ"“”\p{Cf}\u05b0-\u05c2\u064b-\u0655\u093c]/gu;

/** Returns typed text as the server stores it. */
export function normalizeText(text: string): string {
  return TRIMMED_TEXT_PATTERN.exec(text.replace(UNSTORABLE_CHARACTER_PATTERN, ''))?.[0] ?? '';
}

/** Counts Unicode code points, as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function normalizeForSearch(text: string): string {
  // Upper case, because a lower-case sigma depends on its position in the word.
  return deburr(text.normalize('NFKD')).replace(IGNORED_IN_SEARCH_PATTERN, '').toUpperCase();
}

/** Tests whether `text` contains every word of `query`, ignoring case, accents and quotation marks. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
