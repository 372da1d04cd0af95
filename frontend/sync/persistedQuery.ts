import { matchQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { createErrorLogger } from '@/utils/logger';

import type { CacheStorage } from './cacheStorage';

/** A query whose data, always confirmed by the server, is mirrored in a CacheStorage. */
export interface PersistedQuery<Data> {
  getData(): Data | undefined;
  /** Cancels a fetch in flight, whose response would be older, and resolves once the data is stored. */
  update(updateData: (data: Data | undefined) => Data | undefined): Promise<void>;
  /** Repeats the fetch that `update` canceled, if any. */
  resumeFetch(): void;
  /** Loads the stored data as stale. Unreadable data is ignored, so the next fetch replaces it. */
  restore(): Promise<void>;
  /** Stores the data and calls `onChange` after each change, until the returned function is called. */
  subscribe(onChange?: () => void): () => void;
}

export function createPersistedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  storage: CacheStorage<Data>,
): PersistedQuery<Data> {
  const filters = { queryKey, exact: true };
  const getData = (): Data | undefined => queryClient.getQueryData<Data>(queryKey);
  let lastSave = Promise.resolve();
  let hasCanceledFetch = false;

  return {
    getData,

    async update(updateData: (data: Data | undefined) => Data | undefined): Promise<void> {
      hasCanceledFetch ||= queryClient.isFetching(filters) > 0 || getData() === undefined;
      await queryClient.cancelQueries(filters);
      queryClient.setQueryData<Data>(queryKey, updateData);
      await lastSave;
    },

    resumeFetch(): void {
      if (hasCanceledFetch) {
        hasCanceledFetch = false;
        void queryClient.invalidateQueries(filters);
      }
    },

    async restore(): Promise<void> {
      const data = await storage.load().catch(createErrorLogger('Cache read'));
      queryClient.setQueryData<Data>(queryKey, () => data, { updatedAt: 0 });
    },

    subscribe(onChange?: () => void): () => void {
      let previousData = getData();
      return queryClient.getQueryCache().subscribe(({ type, query }) => {
        const data = type === 'updated' && matchQuery(filters, query) ? getData() : undefined;
        if (data !== undefined && data !== previousData) {
          previousData = data;
          // A failed write loses nothing, since the server holds this data.
          lastSave = storage.save(data).catch(createErrorLogger('Cache write'));
          onChange?.();
        }
      });
    },
  };
}
