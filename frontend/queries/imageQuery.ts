import type { AxiosInstance } from 'axios';

import type { FileCache } from '@/adapters/storage/types';
import { requireAccessToken, type TokenSource } from '@/services/apiClient';
import { checkFileAccess, getFileUrl } from '@/services/files';
import type { LocalImage } from '@/types/design';
import { createErrorLogger, logError } from '@/utils/logger';

export const IMAGES_QUERY_KEY = ['images'] as const;

export interface ImageQueryDependencies extends Pick<TokenSource, 'getAccessToken'> {
  apiClient: AxiosInstance;
  fileCache: FileCache;
}

interface ImageQuery {
  queryKey: string[];
  queryFn: () => Promise<LocalImage>;
  staleTime: number;
}

async function downloadImage(dependencies: ImageQueryDependencies, fileId: string): Promise<LocalImage> {
  const { apiClient, fileCache } = dependencies;
  const url = getFileUrl(apiClient, fileId);
  try {
    return await fileCache.download(fileId, url, requireAccessToken(dependencies));
  } catch (error) {
    logError('Image download', error);
    // A native download bypasses axios and reports its status only as message text. This request refreshes
    // an expired token, or fails with an error that callers can classify.
    await checkFileAccess(apiClient, fileId);
    return fileCache.download(fileId, url, requireAccessToken(dependencies));
  }
}

/** Reads `fileId` from the file cache, and downloads it if it is absent or unreadable. */
export function createImageQuery(dependencies: ImageQueryDependencies, fileId: string): ImageQuery {
  return {
    queryKey: [...IMAGES_QUERY_KEY, fileId],
    queryFn: async () =>
      (await dependencies.fileCache.find(fileId).catch(createErrorLogger('Cached image read'))) ??
      downloadImage(dependencies, fileId),
    // The content of a file id never changes.
    staleTime: Infinity,
  };
}
