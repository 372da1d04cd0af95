import { type UseMutateFunction, useMutation, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useAccount } from '@/contexts/AccountContext';
import { CATALOG_QUERY_KEY } from '@/queries/queryClient';
import { describeError, getApiError } from '@/services/errors';

interface CatalogMutationOptions<Values> {
  sendRequest: (client: AxiosInstance, values: Values) => Promise<void>;
  /** Called once the cached catalog has been refetched. */
  onSaved: (values: Values) => void;
  /** Called when the server reports that the code or name is already in use. */
  onDuplicate: () => void;
}

export interface CatalogMutation<Values> {
  saveValues: UseMutateFunction<void, Error, Values>;
  isSaving: boolean;
  /** Any failure other than a duplicate. */
  errorMessage: string | undefined;
}

function isDuplicateError(error: unknown): boolean {
  return getApiError(error)?.code === 'duplicate_value';
}

export function useCatalogMutation<Values>({
  sendRequest,
  onSaved,
  onDuplicate,
}: CatalogMutationOptions<Values>): CatalogMutation<Values> {
  const { apiClient } = useAccount();
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => sendRequest(apiClient, values),
    async onSuccess(_result, values) {
      await queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
      onSaved(values);
    },
    onError(requestError) {
      if (isDuplicateError(requestError)) {
        onDuplicate();
      }
    },
  });

  return {
    saveValues: mutate,
    isSaving: isPending,
    errorMessage: error && !isDuplicateError(error) ? describeError(error) : undefined,
  };
}
