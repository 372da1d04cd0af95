import type { View } from 'react-native';

import type { LocalImage } from '@/types/design';
import type { ImageRegion, PrintableDocument } from '@/types/documents';

export interface JpegOptions {
  /** A larger image is downscaled to this long side. */
  maxSidePx: number;
  region?: ImageRegion;
}

export interface DocumentsAdapter {
  /** Returns the unchanged bytes of a JPEG file as a `data:` URI. */
  readJpeg(image: LocalImage): Promise<string>;
  /** Returns a JPEG `data:` URI, the only kind of image that the print engines load on both platforms. */
  encodeJpeg(image: LocalImage, options: JpegOptions): Promise<string>;
  /** Returns a JPEG `data:` URI of a mounted view, at the screen's pixel density. */
  captureView(view: View): Promise<string>;
  /** Resolves when the share sheet closes. On Android it rejects while another share sheet is open. */
  sharePdf(document: PrintableDocument, fileName: string): Promise<void>;
  /** Shares a JPEG `data:` URI as a file, and settles like `sharePdf`. */
  shareJpeg(dataUri: string, fileName: string): Promise<void>;
  /** Shares `text` as a UTF-8 file, and settles like `sharePdf`. */
  shareText(text: string, fileName: string, mimeType: string): Promise<void>;
  /** Deletes the files shared before `time`. An app may read a file long after the share sheet has closed. */
  deleteFilesSharedBefore(time: Date): void;
  deleteSharedFiles(): void;
}
