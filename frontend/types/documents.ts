/** Lengths are PostScript points, 72 to the inch. */
export interface PageSetup {
  paperName: string;
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

/** Self-contained HTML, laid out for `pageSetup`. */
export interface PrintableDocument {
  html: string;
  pageSetup: PageSetup;
}

/** A rectangle of an image in pixels, which is cut out and then rotated clockwise by `rotationDegrees`. */
export interface ImageRegion {
  originX: number;
  originY: number;
  width: number;
  height: number;
  rotationDegrees: number;
}

export type DocumentFormat = 'pdf' | 'csv' | 'dxf' | 'print';

export type ExportedFile = {
  fileName: string;
  /** Tells the user what the file lacks. */
  warning?: string;
} & (
  | { type: 'pdf'; document: PrintableDocument }
  | { type: 'jpeg'; dataUri: string }
  | { type: 'text'; text: string; mimeType: string }
);
