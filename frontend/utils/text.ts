import deburr from 'lodash/deburr';

/** Counts Unicode code points, as the server does; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

function normalizeForSearch(text: string): string {
  return deburr(text.normalize('NFKD'))
    .replace(/['‘’ʼ"“”]/g, '')
    .toLowerCase();
}

/** Tests whether `text` contains every word of `query`, ignoring case, accents and quotation marks. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
