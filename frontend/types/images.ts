import type { LocalImage } from './design';

export type ImageSource = 'gallery' | 'camera';

/** The upload purposes for which the user picks an image. */
export type ImagePurpose =
  'ceilingPrint' | 'ticketAttachment' | 'companyLogo' | 'catalogTexture' | 'materialPhoto';

/** A file as the system picker returned it. `width` and `height` are 0 when the picker could not read them. */
export interface PickedFile extends LocalImage {
  sizeBytes: number;
  /** The first bytes of the file. Its name and declared type can both be wrong or absent. */
  header: Uint8Array;
}

/** A picked image after conversion and downscaling, ready for upload. */
export interface PreparedImage extends LocalImage {
  mimeType: 'image/jpeg' | 'image/png';
  sizeBytes: number;
}

/** The reason why a pick produced no image. */
export type ImageProblem =
  | { code: 'permissionDenied' | 'pickerFailed'; source: ImageSource }
  | { code: 'fileTooLarge' | 'convertedFileTooLarge'; sizeBytes: number }
  | { code: 'tooManyPixels'; pixelCount: number }
  | { code: 'tooSmall' | 'tooNarrow'; width: number; height: number }
  | { code: 'unsupportedFormat'; format: string }
  | { code: 'notAnImage' | 'decodingFailed' | 'offline' };
