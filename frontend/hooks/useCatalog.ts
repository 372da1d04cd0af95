import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { fetchCatalog } from '@/services/catalog';
import { CATALOG_QUERY_KEY } from '@/sync/queryClient';
import type { Catalog } from '@/types/api';

import { type ManualRefresh, useManualRefresh } from './useManualRefresh';

interface CatalogResult extends ManualRefresh {
  catalog: Catalog | undefined;
  error: Error | null;
}

export function useCatalog(): CatalogResult {
  const { apiClient } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: CATALOG_QUERY_KEY,
    queryFn: ({ client }) => fetchCatalog(apiClient, client.getQueryData<Catalog>(CATALOG_QUERY_KEY)),
  });
  return { catalog: data, error, ...useManualRefresh(refetch) };
}
