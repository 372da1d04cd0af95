import type { PageSetup } from '@/types/documents';

export const PX_PER_INCH = 96;
export const PX_PER_PT = PX_PER_INCH / 72;

// Android's print API takes whole points.
const A4: PageSetup = { paperName: 'A4', widthPt: 595, heightPt: 842, marginPt: 28 };
const LETTER: PageSetup = { paperName: 'Letter', widthPt: 612, heightPt: 792, marginPt: 28 };

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// A block as high as the printable area overflows it by rounding, which adds a blank page.
const HEIGHT_TOLERANCE_PX = 8;

export function getPageSetup(regionCode: string | null): PageSetup {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

/** Returns the area inside the margins, in CSS pixels. */
export function computeContentSize({ widthPt, heightPt, marginPt }: PageSetup): {
  widthPx: number;
  heightPx: number;
} {
  return {
    widthPx: Math.floor((widthPt - 2 * marginPt) * PX_PER_PT),
    heightPx: Math.floor((heightPt - 2 * marginPt) * PX_PER_PT) - HEIGHT_TOLERANCE_PX,
  };
}
