import { matchQuery, type QueryClient } from '@tanstack/react-query';

import { CATALOG_QUERY_KEY } from '@/queries/queryClient';
import type { Catalog } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';

import type { CacheStorage } from './cacheStorage';

const QUERY_FILTERS = { queryKey: CATALOG_QUERY_KEY, exact: true };

/** Mirrors the catalog query in a CacheStorage. */
interface CatalogCache {
  getCatalog: () => Catalog | undefined;
  /** Loads the stored catalog as stale. An unreadable one is ignored, so the next fetch replaces it. */
  load(): Promise<void>;
  /** Stores each change until the returned function is called. */
  startSaving(): () => void;
}

export function createCatalogCache(queryClient: QueryClient, storage: CacheStorage<Catalog>): CatalogCache {
  const getCatalog = (): Catalog | undefined => queryClient.getQueryData<Catalog>(CATALOG_QUERY_KEY);

  return {
    getCatalog,

    async load(): Promise<void> {
      const catalog = await storage.load().catch(createErrorLogger('Catalog cache read'));
      queryClient.setQueryData(CATALOG_QUERY_KEY, catalog, { updatedAt: 0 });
    },

    startSaving(): () => void {
      let savedCatalog = getCatalog();
      return queryClient.getQueryCache().subscribe(({ type, query }) => {
        const catalog = type === 'updated' && matchQuery(QUERY_FILTERS, query) ? getCatalog() : undefined;
        if (catalog && catalog !== savedCatalog) {
          savedCatalog = catalog;
          storage.save(catalog).catch(createErrorLogger('Catalog cache write'));
        }
      });
    },
  };
}
