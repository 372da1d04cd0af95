import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useAccount } from '@/contexts/AccountContext';
import { CATALOG_QUERY_KEY } from '@/queries/queryClient';

/** Sends a staff member's change. It stays pending until the cached catalog has been refetched. */
export function useCatalogMutation<Values, Result>(
  sendRequest: (client: AxiosInstance, values: Values) => Promise<Result>,
): UseMutationResult<Result, Error, Values> {
  const { apiClient, queryClient } = useAccount();

  return useMutation({
    mutationFn: (values: Values) => sendRequest(apiClient, values),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY }),
  });
}
