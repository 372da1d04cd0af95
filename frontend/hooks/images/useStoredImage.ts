import { useQuery } from '@tanstack/react-query';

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
