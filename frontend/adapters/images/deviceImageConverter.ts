import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { computeDownscaledSize, UPLOAD_JPEG_QUALITY } from '@/domain/imageRules';
import type { PreparedImage } from '@/types/images';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };

export async function convertImage(uri: string, mimeType: PreparedImage['mimeType']): Promise<PreparedImage> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds tens of megabytes of native memory, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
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
