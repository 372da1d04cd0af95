import { AxiosError, type AxiosInstance, isAxiosError } from 'axios';
import debounce from 'lodash/debounce';

import type { FileCache } from '@/adapters/storage/types';
import { requireAccessToken, type TokenSource } from '@/services/apiClient';
import { checkFileAccess, getFileUrl } from '@/services/files';
import type { LocalImage } from '@/types/design';
import { createErrorLogger, logError } from '@/utils/logger';

export const IMAGES_QUERY_KEY = ['images'] as const;
const STALL_TIMEOUT_MS = 15_000;

export interface ImageQueryDependencies extends Pick<TokenSource, 'getAccessToken'> {
  apiClient: AxiosInstance;
  fileCache: FileCache;
}

interface ImageQuery {
  queryKey: string[];
  queryFn: () => Promise<LocalImage>;
  staleTime: number;
}

/** Rejects with an axios timeout error after STALL_TIMEOUT_MS without progress. A slow download may take longer. */
function downloadWithTimeout(dependencies: ImageQueryDependencies, fileId: string): Promise<LocalImage> {
  const { apiClient, fileCache } = dependencies;
  const accessToken = requireAccessToken(dependencies);
  const controller = new AbortController();

  return new Promise((resolve, reject) => {
    const restartTimer = debounce(() => {
      reject(
        new AxiosError(`File ${fileId} sent no bytes for ${STALL_TIMEOUT_MS} ms.`, AxiosError.ETIMEDOUT),
      );
      controller.abort();
    }, STALL_TIMEOUT_MS);
    restartTimer();
    const options = { accessToken, signal: controller.signal, onProgress: restartTimer };
    void fileCache
      .download(fileId, getFileUrl(apiClient, fileId), options)
      .then(resolve, reject)
      .finally(restartTimer.cancel);
  });
}

async function downloadImage(dependencies: ImageQueryDependencies, fileId: string): Promise<LocalImage> {
  try {
    return await downloadWithTimeout(dependencies, fileId);
  } catch (error) {
    logError('Image download', error);
    if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) {
      throw error;
    }
    // A native download bypasses axios and reports its status only as message text. This request refreshes
    // an expired token, or fails with an error that callers can classify.
    await checkFileAccess(dependencies.apiClient, fileId);
    return downloadWithTimeout(dependencies, fileId);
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
