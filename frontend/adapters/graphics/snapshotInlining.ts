import { File } from 'expo-file-system';

import type { OffscreenContext } from '@/types/graphics';

import { deleteIfPresent } from '../deviceFiles';
import type { GraphicsAdapter } from './types';
import { renderJpeg } from '../documents/renderJpeg';

// The file is encoded again, so its own encoding must lose as little as possible.
const FILE_QUALITY = 1;

/**
 * Turns the snapshot files of `graphics` into `data:` URIs. The image manipulator reads them, because
 * expo-file-system may not in Expo Go on Android.
 */
export function addSnapshotInlining(graphics: GraphicsAdapter): GraphicsAdapter {
  async function createOffscreenContext(): Promise<OffscreenContext> {
    const context = await graphics.createOffscreenContext();
    return {
      ...context,
      async captureJpeg(framebuffer, size, quality) {
        const uri = await context.captureJpeg(framebuffer, size, FILE_QUALITY);
        const { dataUri, temporaryUri } = await renderJpeg(
          { uri, ...size },
          { maxSidePx: Infinity },
          quality,
        );
        deleteIfPresent(new File(uri));
        deleteIfPresent(new File(temporaryUri));
        return dataUri;
      },
    };
  }

  return { ...graphics, createOffscreenContext };
}
