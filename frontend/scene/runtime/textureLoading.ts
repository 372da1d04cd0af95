import type { TextureSource, TextureSourceLoader } from '@/types/graphics';
import { createErrorLogger } from '@/utils/logger';

import type { TextureCache } from './textureCache';

// A file on disk loads within this time, so its base color never flashes before it.
const PLACEHOLDER_DELAY_MS = 120;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 16_000;

interface TextureLoadingOptions {
  fileIds: string[];
  cache: TextureCache;
  loadSource: TextureSourceLoader;
  /** Called with true if loading exceeds PLACEHOLDER_DELAY_MS, and with false when it ends or a retry succeeds. */
  onProgress(isLoading: boolean): void;
}

/** Calls `onLoad` for each file as it arrives. Resolves once every file has loaded or failed. */
export async function loadTextureSources(
  fileIds: string[],
  loadSource: TextureSourceLoader,
  onLoad: (fileId: string, source: TextureSource) => void,
): Promise<void> {
  await Promise.all(
    fileIds.map((fileId) =>
      loadSource(fileId).then((source) => onLoad(fileId, source), createErrorLogger('Texture loading')),
    ),
  );
}

/** Loads the textures of one design, retrying failures. Returns a function that cancels all callbacks. */
export function startTextureLoading({
  fileIds,
  cache,
  loadSource,
  onProgress,
}: TextureLoadingOptions): () => void {
  let isCanceled = false;
  let timer = setTimeout(() => onProgress(true), PLACEHOLDER_DELAY_MS);
  let previousMissingCount = Infinity;

  function listMissingFileIds(): string[] {
    return fileIds.filter((fileId) => !cache.has(fileId));
  }

  async function loadMissingTextures(retryDelayMs: number): Promise<void> {
    await loadTextureSources(listMissingFileIds(), loadSource, cache.add);
    if (isCanceled) {
      return;
    }
    clearTimeout(timer);
    const missingCount = listMissingFileIds().length;
    if (missingCount < previousMissingCount) {
      onProgress(false);
    }
    previousMissingCount = missingCount;
    if (missingCount > 0) {
      const nextRetryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      timer = setTimeout(() => void loadMissingTextures(nextRetryDelayMs), retryDelayMs);
    }
  }

  void loadMissingTextures(FIRST_RETRY_DELAY_MS);

  return () => {
    isCanceled = true;
    clearTimeout(timer);
  };
}
