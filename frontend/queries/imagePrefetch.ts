import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import difference from 'lodash/difference';
import findLastIndex from 'lodash/findLastIndex';
import intersection from 'lodash/intersection';

import { fetchFileSizeBytes } from '@/services/files';

import { createImageQuery, type ImageQueryDependencies, IMAGES_QUERY_KEY } from './imageQuery';

type ImageServices = ImageQueryDependencies & { queryClient: QueryClient };

const METERED_LIMIT_BYTES = 8_000_000;

async function isNetworkMetered(): Promise<boolean> {
  const { type, details } = await NetInfo.fetch();
  // A phone's hotspot is expensive Wi-Fi.
  return type !== NetInfoStateType.wifi || details.isConnectionExpensive;
}

async function canDownload(
  apiClient: AxiosInstance,
  fileId: string,
  meteredLimitBytes: number,
): Promise<boolean> {
  if (!(await isNetworkMetered())) {
    return true;
  }
  return ((await fetchFileSizeBytes(apiClient, fileId)) ?? 0) <= meteredLimitBytes;
}

function waitForImageLoads(queryClient: QueryClient): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe(resolveIfIdle);
    function resolveIfIdle(): void {
      if (queryClient.isFetching({ queryKey: IMAGES_QUERY_KEY }) === 0) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfIdle();
  });
}

/**
 * Downloads the uncached `fileIds` in order. One download runs at a time, and none starts while a screen is
 * loading an image, so the prefetch does not compete with the visible cabin or a tapped option.
 * On a metered network it stops before the file that would exceed METERED_LIMIT_BYTES. Cached files count, so later
 * runs add nothing.
 */
export async function prefetchImages(
  services: ImageServices,
  fileIds: string[],
  signal: AbortSignal,
): Promise<void> {
  const { apiClient, fileCache, queryClient } = services;
  const cachedIds = new Set(await fileCache.listKeys());
  const lastMissingIndex = findLastIndex(fileIds, (fileId) => !cachedIds.has(fileId));
  let remainingBytes = METERED_LIMIT_BYTES;
  for (const fileId of fileIds.slice(0, lastMissingIndex + 1)) {
    if (!cachedIds.has(fileId)) {
      const isAllowed = await canDownload(apiClient, fileId, remainingBytes);
      await waitForImageLoads(queryClient);
      if (signal.aborted || !isAllowed) {
        return;
      }
      await queryClient.prefetchQuery(createImageQuery(services, fileId));
    }
    if (remainingBytes > 0) {
      remainingBytes -= await fileCache.getSizeBytes(fileId);
    }
  }
}

/** Returns those `fileIds` that are cached. It reads their locations and sizes, so loading one needs no disk access. */
export async function locateCachedImages(services: ImageServices, fileIds: string[]): Promise<string[]> {
  const cachedIds = intersection(fileIds, await services.fileCache.listKeys());
  for (const fileId of cachedIds) {
    await services.queryClient.prefetchQuery(createImageQuery(services, fileId));
  }
  return cachedIds;
}

/** Removes cached files outside `retainedFileIds`, except those that a screen may be displaying. */
export async function pruneImages(services: ImageServices, retainedFileIds: string[]): Promise<void> {
  const { fileCache, queryClient } = services;
  for (const fileId of difference(await fileCache.listKeys(), retainedFileIds)) {
    if (!queryClient.getQueryState(createImageQuery(services, fileId).queryKey)) {
      await fileCache.remove(fileId);
    }
  }
}
