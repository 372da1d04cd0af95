import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { fetchCatalog } from '@/services/catalog';
import type { Catalog } from '@/types/api';

import { CATALOG_QUERY_KEY } from './queryClient';

interface CatalogQuery {
  queryKey: QueryKey;
  queryFn: QueryFunction<Catalog>;
}

export function createCatalogQuery(apiClient: AxiosInstance): CatalogQuery {
  return {
    queryKey: CATALOG_QUERY_KEY,
    queryFn: ({ client }) => fetchCatalog(apiClient, client.getQueryData<Catalog>(CATALOG_QUERY_KEY)),
  };
}
