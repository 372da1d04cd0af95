import deburr from 'lodash/deburr';

// Quotation marks, direction marks, Hebrew points, Arabic vowels and hamza, and the Devanagari nukta.
const IGNORED_IN_SEARCH_PATTERN = /['‘’ʼ"“”\p{Cf}\u05b0-\u05c2\u064b-\u0655\u093c]/gu;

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
