import {
  ImagePickError,
  selectUploadMimeType,
  validatePickedFile,
  validatePreparedImage,
} from '@/domain/images/imageRules';
import type { ImagePurpose, ImageSource, PickedFile, PreparedImage } from '@/types/images';

import type { ImagesAdapter } from './types';

/** Validates and converts a picked file for upload. Rejects with ImagePickError. */
export async function prepareImage(
  images: ImagesAdapter,
  file: PickedFile,
  { source, purpose }: { source: ImageSource; purpose: ImagePurpose },
): Promise<PreparedImage> {
  validatePickedFile(file, source);
  const image = await images.convertImage(file, selectUploadMimeType(file)).catch((error: unknown) => {
    throw new ImagePickError({ code: 'decodingFailed' }, { cause: error });
  });
  validatePreparedImage(image, file, purpose);
  return image;
}
