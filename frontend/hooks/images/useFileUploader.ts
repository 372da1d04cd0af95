import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';
import { uploadFile } from '@/services/files';
import type { StoredFile } from '@/types/api';
import type { UploadOptions, UploadSource } from '@/types/files';
import { createErrorLogger } from '@/utils/logger';

import { useImageLoader } from './useImageLoader';

/** The uploader waits for the project's queued create, and leaves the uploaded file in the file cache. */
export function useFileUploader(): (image: UploadSource, options: UploadOptions) => Promise<StoredFile> {
  const { storage } = useAdapters();
  const { apiClient, fileCache, sync } = useAccount();
  const loadImage = useImageLoader();

  return async (image, options) => {
    if (options.projectId) {
      await sync.waitForCreate(options.projectId);
    }
    const file = await uploadFile(apiClient, await storage.createUploadPart(image), options);

    // The server fills a PNG's transparent areas with white, and downscales a texture.
    const isLocalCopyEquivalent = !file.wasFlattened && options.purpose !== 'catalogTexture';
    // The upload has succeeded either way: a file that is not cached is downloaded when it is displayed.
    await (isLocalCopyEquivalent ? fileCache.save(file.id, image.uri) : loadImage(file.id)).catch(
      createErrorLogger('Caching the uploaded image'),
    );
    return file;
  };
}
