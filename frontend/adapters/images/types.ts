import type { ImageSource, PickedFile, PreparedImage } from '@/types/images';

export interface ImagesAdapter {
  /** Opens the system picker. Resolves with null when the user cancels; rejects with ImagePickError. */
  pickFile(source: ImageSource): Promise<PickedFile | null>;
  /** Returns, once, the result of a picker during which the system ended the app's process. */
  getInterruptedPick(): Promise<PickedFile | null>;
  /** Decodes the image, turns it upright, downscales it for upload and encodes it as `mimeType`. */
  convertImage(file: PickedFile, mimeType: PreparedImage['mimeType']): Promise<PreparedImage>;
  /** Deletes every file that the methods above have returned, and the photo of an interrupted pick. */
  deletePickedImages(): void;
}
