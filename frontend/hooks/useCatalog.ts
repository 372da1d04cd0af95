import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { createCatalogQuery } from '@/sync/catalogQuery';
import type { Catalog } from '@/types/api';

import { type ManualRefresh, useManualRefresh } from './useManualRefresh';

interface CatalogResult extends ManualRefresh {
  catalog: Catalog | undefined;
  error: Error | null;
}

export function useCatalog(): CatalogResult {
  const { apiClient } = useAccount();
  const { data, error, refetch } = useQuery(createCatalogQuery(apiClient));
  return { catalog: data, error, ...useManualRefresh(refetch) };
}
