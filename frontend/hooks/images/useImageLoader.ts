import { useAccount } from '@/contexts/AccountContext';
import { createImageQuery } from '@/queries/imageQuery';
import type { LocalImage } from '@/types/design';

/** Concurrent loads of one file share a download. */
export function useImageLoader(): (fileId: string) => Promise<LocalImage> {
  const { apiClient, fileCache, getAccessToken, queryClient } = useAccount();
  return (fileId) =>
    queryClient.fetchQuery(createImageQuery({ apiClient, fileCache, getAccessToken }, fileId));
}
