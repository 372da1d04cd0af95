import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import compact from 'lodash/compact';

import { computeDownscaledSize, MAX_PIXEL_COUNT, UPLOAD_JPEG_QUALITY } from '@/domain/images/imageRules';
import type { PickedFile, PreparedImage } from '@/types/images';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };
const SUBSAMPLED_SIDE_PX = 4096;

export async function convertImage(
  { uri, width, height }: PickedFile,
  mimeType: PreparedImage['mimeType'],
): Promise<PreparedImage> {
  // The manipulator decodes at full size, which takes 800 MB for a 200-megapixel photo. expo-image subsamples.
  const subsampledImage =
    width * height > MAX_PIXEL_COUNT
      ? await Image.loadAsync({ uri }, { maxWidth: SUBSAMPLED_SIDE_PX, maxHeight: SUBSAMPLED_SIDE_PX })
      : undefined;
  const context = ImageManipulator.manipulate(subsampledImage ?? uri);
  // A decoded photo holds tens of megabytes of native memory, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = compact([subsampledImage, context]);
  try {
    // Decoding applies the EXIF orientation, so these are the upright dimensions.
    let image = await context.renderAsync();
    nativeObjects.push(image);

    const downscaledSize = computeDownscaledSize(image);
    if (downscaledSize) {
      image = await context.resize(downscaledSize).renderAsync();
      nativeObjects.push(image);
    }

    const saved = await image.saveAsync({ format: SAVE_FORMATS[mimeType], compress: UPLOAD_JPEG_QUALITY });
    const sizeBytes = new File(saved.uri).size;
    return { uri: saved.uri, width: saved.width, height: saved.height, mimeType, sizeBytes };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
