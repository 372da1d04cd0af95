import type { Project } from '@/types/api';
import type { CabinDesign, LengthUnits } from '@/types/design';
import type { ImageRegion, PageSetup } from '@/types/documents';

export interface FramedPrintImage {
  uri: string;
  swatchUri: string;
  /** The pixels of the uploaded image that fill the panel. `uri` may be a downscaled copy of them. */
  region: ImageRegion;
}

/** JPEG `data:` URIs. The document is complete without views or swatches. */
export interface DocumentImages {
  /** In the order of `listDocumentViews`, or empty. */
  viewUris: string[];
  swatchUrisByFileId: Record<string, string | undefined>;
  /** Present exactly when the design has a print. */
  print: FramedPrintImage | undefined;
}

export interface DocumentInput {
  project: Pick<Project, 'name' | 'notes'>;
  design: CabinDesign;
  designer: { displayName: string | null; maskedPhone: string };
  date: Date;
  units: LengthUnits;
  pageSetup: PageSetup;
  images: DocumentImages;
}
