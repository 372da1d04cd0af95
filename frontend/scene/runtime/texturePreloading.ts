import type { Texture } from 'three';

import type { TextureSourceLoader } from '@/types/graphics';
import { createErrorLogger } from '@/utils/logger';
import { delay } from '@/utils/promises';

import type { TextureCache } from './textureCache';

// A decode between two taps in quick succession would delay the second.
const START_DELAY_MS = 300;

interface TexturePreloadingOptions {
  /** In order of priority. */
  fileIds: string[];
  /** The files of the displayed design, which must stay cached. */
  usedFileIds: string[];
  cache: TextureCache;
  loadSource: TextureSourceLoader;
  canUpload(): boolean;
  uploadTexture(texture: Texture): void;
}

/**
 * Decodes and uploads as many of `fileIds` as the cache holds, so that a design that uses one is drawn at once.
 * Returns a function that cancels the rest.
 */
export function startTexturePreloading({
  fileIds,
  usedFileIds,
  cache,
  loadSource,
  canUpload,
  uploadTexture,
}: TexturePreloadingOptions): () => void {
  const retainedFileIds = [...fileIds, ...usedFileIds];
  let isCanceled = false;

  async function preloadTextures(): Promise<void> {
    for (const fileId of fileIds.filter((id) => !cache.has(id) && !usedFileIds.includes(id))) {
      // A decode blocks JavaScript, so pending input is handled before each one.
      await delay(0);
      const source = await loadSource(fileId);
      if (isCanceled || !canUpload() || !cache.hasCapacity(source, retainedFileIds)) {
        return;
      }
      uploadTexture(cache.add(fileId, source));
      cache.retainTextures(retainedFileIds);
    }
  }

  // After a failure, each remaining texture is loaded when it is selected.
  const timer = setTimeout(
    () => preloadTextures().catch(createErrorLogger('Texture preloading')),
    START_DELAY_MS,
  );

  return () => {
    isCanceled = true;
    clearTimeout(timer);
  };
}
