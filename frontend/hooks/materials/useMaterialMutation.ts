import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useAccount } from '@/contexts/AccountContext';
import { cacheOwnMaterial } from '@/queries/catalogQuery';
import type { CatalogOption } from '@/types/api';

/** Sends a change of an own material, and puts the result in the cached catalog. */
export function useMaterialMutation<Values>(
  sendRequest: (client: AxiosInstance, values: Values) => Promise<CatalogOption>,
): UseMutationResult<CatalogOption, Error, Values> {
  const { apiClient, queryClient } = useAccount();

  return useMutation({
    mutationFn: (values: Values) => sendRequest(apiClient, values),
    onSuccess: (material) => cacheOwnMaterial(queryClient, material),
  });
}
