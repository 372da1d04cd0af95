import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { fetchCatalog } from '@/services/catalog';
import { CATALOG_QUERY_KEY } from '@/sync/queryClient';
import type { Catalog } from '@/types/api';

interface CatalogResult {
  catalog: Catalog | undefined;
  error: Error | null;
  refresh: () => void;
}

export function useCatalog(): CatalogResult {
  const { apiClient } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: ({ client }) => fetchCatalog(apiClient, client.getQueryData<Catalog>(CATALOG_QUERY_KEY)),
  });
  const refresh = useCallback(() => void refetch(), [refetch]);
  return { catalog: data, error, refresh };
}
