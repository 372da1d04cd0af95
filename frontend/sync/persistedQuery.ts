import AsyncStorage from '@react-native-async-storage/async-storage';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import type { z } from 'zod';

import { parseJson } from '@/utils/parseJson';

import { removeStorageKeys } from './storageKeys';

const STORAGE_KEY_PREFIX = 'cache/';

/** A query whose data, always confirmed by the server, is mirrored in AsyncStorage. */
export interface PersistedQuery<Data> {
  getData(): Data | undefined;
  /** Cancels a fetch in flight, whose response would be older, and resolves once the data is stored. */
  update(updateData: (data: Data | undefined) => Data | undefined): Promise<void>;
  /** Repeats the fetch that `update` cancelled, if any. */
  resumeFetch(): void;
  /** Loads the stored data as stale. Unreadable data is ignored, so the next fetch replaces it. */
  restore(): Promise<void>;
  /** Stores the data and calls `onChange` after each change, until the returned function is called. */
  subscribe(onChange?: () => void): () => void;
}

export async function clearPersistedQueries(): Promise<void> {
  await removeStorageKeys(STORAGE_KEY_PREFIX);
}

export function createPersistedQuery<Data>(
  queryClient: QueryClient,
  queryKey: readonly [string],
  schema: z.ZodType<Data>,
  userId: string,
): PersistedQuery<Data> {
  const storageKey = `${STORAGE_KEY_PREFIX}${userId}/v1/${queryKey[0]}`;
  const filters = { queryKey, exact: true };
  const getData = (): Data | undefined => queryClient.getQueryData<Data>(queryKey);
  let lastSave = Promise.resolve();
  let hasCancelledFetch = false;

  return {
    getData,

    async update(updateData: (data: Data | undefined) => Data | undefined): Promise<void> {
      hasCancelledFetch ||= queryClient.isFetching(filters) > 0 || getData() === undefined;
      await queryClient.cancelQueries(filters);
      queryClient.setQueryData<Data>(queryKey, updateData);
      await lastSave;
    },

    resumeFetch(): void {
      if (hasCancelledFetch) {
        hasCancelledFetch = false;
        void queryClient.invalidateQueries(filters);
      }
    },

    async restore(): Promise<void> {
      const data = parseJson(await AsyncStorage.getItem(storageKey).catch(() => null), schema);
      queryClient.setQueryData<Data>(queryKey, () => data, { updatedAt: 0 });
    },

    subscribe(onChange?: () => void): () => void {
      let previousData = getData();
      return queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && matchQuery(filters, query) && getData() !== previousData) {
          previousData = getData();
          // A failed write loses nothing, since the server holds this data.
          lastSave = AsyncStorage.setItem(storageKey, JSON.stringify(previousData)).catch(noop);
          onChange?.();
        }
      });
    },
  };
}
