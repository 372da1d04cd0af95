import { useQueries, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { createImageQuery } from '@/queries/imageQuery';
import type { LocalImage } from '@/types/design';

interface StoredImageResult {
  image: LocalImage | undefined;
  isLoading: boolean;
  isError: boolean;
  error: Error | null;
  retry: () => void;
}

export function useStoredImage(fileId: string | null): StoredImageResult {
  const account = useAccount();
  const { data, isLoading, isError, error, refetch } = useQuery({
    ...createImageQuery(account, fileId ?? ''),
    enabled: fileId !== null,
  });
  return { image: data, isLoading, isError, error, retry: () => void refetch() };
}

/** Lists those of `fileIds` whose load has failed, also while it is retried. Starts no load itself. */
export function useFailedImageIds(fileIds: string[]): string[] {
  const account = useAccount();
  const results = useQueries({
    queries: fileIds.map((fileId) => ({ ...createImageQuery(account, fileId), enabled: false })),
  });
  const failures = results.map(({ data, errorUpdateCount }) => !data && errorUpdateCount > 0);
  return fileIds.filter((_fileId, index) => failures[index]);
}
