import { useCallback } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';
import { uploadFile } from '@/services/files';
import type { StoredFile } from '@/types/api';
import type { FilePurpose, UploadOptions, UploadSource } from '@/types/files';
import { createErrorLogger } from '@/utils/logger';

import { useImageLoader } from './useImageLoader';

// The server re-encodes every upload and flattens a PNG's transparency. Prints are compared by their pixels and
// textures are downscaled, so only a JPEG with one of these purposes can stand in for the server's file.
const DISPLAY_ONLY_PURPOSES: FilePurpose[] = ['projectThumbnail', 'ticketAttachment'];

/** The uploader waits for the project's queued create, and leaves the uploaded file in the file cache. */
export function useFileUploader(): (image: UploadSource, options: UploadOptions) => Promise<StoredFile> {
  const { storage } = useAdapters();
  const { apiClient, fileCache, sync } = useAccount();
  const loadImage = useImageLoader();

  return useCallback(
    async (image, options) => {
      if (options.projectId) {
        await sync.waitForCreate(options.projectId);
      }
      const file = await uploadFile(apiClient, await storage.createUploadPart(image), options);

      const isLocalCopyEquivalent =
        image.mimeType === 'image/jpeg' && DISPLAY_ONLY_PURPOSES.includes(options.purpose);
      // The upload has succeeded either way: a file that is not cached is downloaded when it is displayed.
      await (isLocalCopyEquivalent ? fileCache.save(file.id, image.uri) : loadImage(file.id)).catch(
        createErrorLogger('Caching the uploaded image'),
      );
      return file;
    },
    [apiClient, fileCache, loadImage, storage, sync],
  );
}
