import type { ImagesAdapter } from '@/adapters/images/types';
import { IMAGE_HEADER_BYTES } from '@/domain/images/imageFormats';
import { computeDownscaledSize, UPLOAD_JPEG_QUALITY } from '@/domain/images/imageRules';
import type { Size } from '@/types/size';

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = (): void => {
      resolve(input.files?.[0]);
      input.remove();
    };
    // A detached input can be garbage-collected while its chooser is open.
    document.body.append(input);
    input.click();
  });
}

/** Reads the dimensions without decoding the pixels. Both are 0 for a file that is not an image. */
function readImageSize(uri: string): Promise<Size> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = (): void =>
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.src = uri;
  });
}

/** The browser's file chooser stands in for both the gallery and the camera. */
export const browserImages: ImagesAdapter = {
  async pickFile() {
    const file = await openFileChooser();
    if (!file) {
      return null;
    }
    const uri = URL.createObjectURL(file);
    const header = new Uint8Array(await file.slice(0, IMAGE_HEADER_BYTES).arrayBuffer());
    return { uri, header, sizeBytes: file.size, ...(await readImageSize(uri)) };
  },

  getInterruptedPick: () => Promise.resolve(null),

  async convertImage({ uri }, mimeType) {
    const original = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = computeDownscaledSize(original) ?? original;
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) {
      throw new Error(`No 2D context is available for a canvas of width=${width}, height=${height}.`);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(original, 0, 0, width, height);
    original.close();

    const blob = await canvas.convertToBlob({ type: mimeType, quality: UPLOAD_JPEG_QUALITY });
    return { uri: URL.createObjectURL(blob), width, height, mimeType, sizeBytes: blob.size };
  },

  deletePickedImages() {
    // The stand-in writes no files.
  },
};
