import type { QueryClient, QueryFunction, QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { replaceOwnMaterials, upsertOwnMaterial } from '@/domain/materials/ownMaterials';
import { fetchCatalog } from '@/services/catalog';
import { fetchMaterials } from '@/services/materials';
import type { Catalog, CatalogOption } from '@/types/api';

import { CATALOG_QUERY_KEY } from './queryClient';

interface CatalogQuery {
  queryKey: QueryKey;
  queryFn: QueryFunction<Catalog>;
}

/** The result's options include the user's own materials, so they are resolved and stored like any other. */
export function createCatalogQuery(apiClient: AxiosInstance): CatalogQuery {
  return {
    queryKey: CATALOG_QUERY_KEY,
    async queryFn({ client }) {
      const [catalog, materials] = await Promise.all([
        fetchCatalog(apiClient, client.getQueryData<Catalog>(CATALOG_QUERY_KEY)),
        fetchMaterials(apiClient),
      ]);
      return replaceOwnMaterials(catalog, materials);
    },
  };
}

export function cacheOwnMaterial(queryClient: QueryClient, material: CatalogOption): void {
  queryClient.setQueryData<Catalog>(
    CATALOG_QUERY_KEY,
    (catalog) => catalog && upsertOwnMaterial(catalog, material),
  );
  // This restarts a fetch that is in flight, whose response would lack the change.
  void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
}
