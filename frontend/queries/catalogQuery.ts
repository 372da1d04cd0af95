import type { QueryClient, QueryFunction, QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import differenceBy from 'lodash/differenceBy';

import { isOwnMaterial, replaceOwnMaterials, upsertOwnMaterial } from '@/domain/materials/ownMaterials';
import { fetchCatalog } from '@/services/catalog';
import { fetchMaterials } from '@/services/materials';
import type { Catalog, CatalogOption } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';

import { CATALOG_QUERY_KEY } from './queryClient';

interface CatalogQuery {
  queryKey: QueryKey;
  queryFn: QueryFunction<Catalog>;
}

interface CatalogQueryDependencies {
  apiClient: AxiosInstance;
  recoverMaterial: (material: CatalogOption) => Promise<CatalogOption | undefined>;
}

/**
 * The server lists removed materials too, so a cached one that it lacks was lost with a restored backup. It is sent
 * again, and stays in the result if that fails.
 */
async function syncMaterials(
  { apiClient, recoverMaterial }: CatalogQueryDependencies,
  cachedCatalog: Catalog | undefined,
): Promise<CatalogOption[]> {
  const materials = await fetchMaterials(apiClient);
  for (const lostMaterial of differenceBy(cachedCatalog?.options.filter(isOwnMaterial), materials, 'id')) {
    const material = await recoverMaterial(lostMaterial).catch(createErrorLogger('Material recovery'));
    materials.push(material ?? lostMaterial);
  }
  return materials;
}

/** The result's options include the user's own materials, so they are resolved and stored like any other. */
export function createCatalogQuery(dependencies: CatalogQueryDependencies): CatalogQuery {
  return {
    queryKey: CATALOG_QUERY_KEY,
    async queryFn({ client }) {
      const cachedCatalog = client.getQueryData<Catalog>(CATALOG_QUERY_KEY);
      const [catalog, materials] = await Promise.all([
        fetchCatalog(dependencies.apiClient, cachedCatalog),
        syncMaterials(dependencies, cachedCatalog),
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
