import { useIsFocused } from '@react-navigation/native';
import {
  type FetchQueryOptions,
  type QueryCache,
  QueryObserver,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import type { CabinDesign } from '@/types/design';
import type { Snapshot, SnapshotView } from '@/types/graphics';

import { useSnapshotRenderer } from './useSnapshotRenderer';

const SNAPSHOTS_QUERY_KEY = ['snapshots'];
const MAX_UNUSED_SNAPSHOT_COUNT = 24;

type CacheOptions = Pick<FetchQueryOptions<Snapshot[]>, 'queryKey' | 'staleTime'>;

interface SnapshotState {
  snapshot: Snapshot | undefined;
  isError: boolean;
}

function evictOldSnapshots(cache: QueryCache): void {
  const unusedQueries = cache.findAll({
    queryKey: SNAPSHOTS_QUERY_KEY,
    predicate: (query) => query.getObserversCount() === 0,
  });
  sortBy(unusedQueries, (query) => query.state.dataUpdatedAt)
    .slice(0, -MAX_UNUSED_SNAPSHOT_COUNT)
    .forEach((query) => cache.remove(query));
}

function getCacheOptions(design: CabinDesign | undefined, view: SnapshotView | undefined): CacheOptions {
  return {
    queryKey: [...SNAPSHOTS_QUERY_KEY, { ...design, lightsOn: true, accessibilityStandard: null }, view],
    staleTime: (query) => (query.state.data?.[0]?.hasAllTextures ? Infinity : 0),
  };
}

/** Renders one picture of `design` while the screen is focused, and keeps it in memory. */
export function useSnapshot(
  design: CabinDesign | undefined,
  view: SnapshotView | undefined,
  { isEnabled = true, isDebounced = false } = {},
): SnapshotState {
  const renderSnapshots = useSnapshotRenderer();
  const { data, isError } = useQuery<Snapshot[]>({
    ...getCacheOptions(design, view),
    queryFn:
      design && view
        ? ({ client, signal }) => {
            evictOldSnapshots(client.getQueryCache());
            return renderSnapshots(design, [view], { signal, isDebounced });
          }
        : skipToken,
    enabled: isEnabled,
    // Unsubscribing aborts the render, which leaves the JavaScript thread to the screen on top.
    subscribed: useIsFocused(),
    refetchOnReconnect: true,
  });
  return { snapshot: data?.[0], isError };
}

/** Returns a function that renders a picture, or reuses the one that `useSnapshot` has for the same view. */
export function useSnapshotLoader(): (design: CabinDesign, view: SnapshotView) => Promise<Snapshot> {
  const queryClient = useQueryClient();
  const renderSnapshots = useSnapshotRenderer();

  return async (design, view) => {
    evictOldSnapshots(queryClient.getQueryCache());
    const options = {
      ...getCacheOptions(design, view),
      queryFn: (): Promise<Snapshot[]> => renderSnapshots(design, [view]),
    };
    // This observer keeps a render that a screen started from being aborted when that screen closes.
    const unsubscribe = new QueryObserver(queryClient, options).subscribe(noop);
    const [snapshot] = await queryClient.fetchQuery(options).finally(unsubscribe);
    if (!snapshot) {
      throw new Error(`renderSnapshots returned no image for preset "${view.preset}".`);
    }
    return snapshot;
  };
}
