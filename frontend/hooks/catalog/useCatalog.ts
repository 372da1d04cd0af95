import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { type ManualRefresh, useManualRefresh } from '@/hooks/network/useManualRefresh';
import { createCatalogQuery } from '@/queries/catalogQuery';
import type { Catalog } from '@/types/api';

interface CatalogResult extends ManualRefresh {
  catalog: Catalog | undefined;
  error: Error | null;
}

export function useCatalog(): CatalogResult {
  const { data, error, refetch } = useQuery(createCatalogQuery(useAccount()));
  return { catalog: data, error, ...useManualRefresh(refetch) };
}
