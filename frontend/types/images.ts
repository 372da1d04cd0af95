import type { LocalImage } from './design';

/** A picked image after conversion and downscaling, ready for upload. */
export interface PreparedImage extends LocalImage {
  mimeType: 'image/jpeg' | 'image/png';
  sizeBytes: number;
}
