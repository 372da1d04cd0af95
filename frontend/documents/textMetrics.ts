import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

/*
 * Pages are numbered before any layout, so the size of text is estimated. The widths are upper bounds for
 * semi-bold Inter, San Francisco and Roboto: an estimate may leave space, but text never overflows it.
 */
const GLYPH_WIDTHS_EM: [RegExp, number][] = [
  [/[ .,:;'|!ijlI·\p{M}]/u, 0.31],
  [/[frt()/"1-]/, 0.46],
  [/[mwMW@%&]/, 1.05],
  [/[a-z]/, 0.6],
  [/[0-9×+]/, 0.67],
  [/[!-~]/, 0.77],
];
// Chinese glyphs are a full em wide. An emoji is wider, but counts as two code units.
const OTHER_GLYPH_WIDTH_EM = 1.05;

const getGlyphWidthEm = memoize(
  (character: string): number =>
    GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER_GLYPH_WIDTH_EM,
);

/** The result has the unit of `fontSize`. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy(text.split(''), getGlyphWidthEm) * fontSize;
}

/** Counts the lines of `text` when it wraps at spaces, and within a word that is wider than `widthPx`. */
export function estimateLineCount(
  text: string | null | undefined,
  fontSizePx: number,
  widthPx: number,
): number {
  const spaceWidthPx = estimateTextWidth(' ', fontSizePx);
  let lineCount = 0;
  let remainingWidthPx = 0;
  for (const word of text?.match(/\S+/g) ?? []) {
    const wordWidthPx = estimateTextWidth(word, fontSizePx);
    if (wordWidthPx > remainingWidthPx) {
      // Each break within a word can leave up to one glyph of its line unused.
      lineCount += wordWidthPx > widthPx ? Math.ceil(wordWidthPx / (widthPx - fontSizePx)) : 1;
      remainingWidthPx = widthPx;
    }
    remainingWidthPx -= wordWidthPx + spaceWidthPx;
  }
  return lineCount;
}
