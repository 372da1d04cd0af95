import type { FinishSchedule } from '@/domain/quotation/finishSchedule';
import type { PanelRow } from '@/domain/quotation/panelSchedule';
import type { DocumentRecord } from '@/types/documentRecord';
import type { PageSetup } from '@/types/documents';
import type { Size } from '@/types/size';

import type { Markup } from './markup';

export interface FramedPrintImage {
  /** The part of the image that fills the panel, rotated and possibly downscaled. */
  uri: string;
  /** Of the whole image as it is stored. */
  storedSize: Size;
}

/** JPEG `data:` URIs. A document is laid out completely without a view, a logo or samples. */
export interface DocumentImages {
  viewUri: string | undefined;
  /** The doors from the landing. */
  doorViewUri: string | undefined;
  logoUri: string | undefined;
  sampleUrisByFileId: Record<string, string | undefined>;
  /** Present exactly when the design has a print. */
  print: FramedPrintImage | undefined;
}

/** What every page of an issue set reads. */
export interface IssueSet {
  record: DocumentRecord;
  images: DocumentImages;
  pageSetup: PageSetup;
  schedule: FinishSchedule;
  panels: PanelRow[];
}

/** Renders a page once the number of pages is known. `pageLabel` is such as "2 of 5". */
export type PageRenderer = (pageLabel: string) => Markup;
