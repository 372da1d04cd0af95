import { useIsFocused } from '@react-navigation/native';
import { type QueryCache, skipToken, useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import type { CabinDesign } from '@/types/design';
import type { Snapshot, SnapshotView } from '@/types/graphics';

import { useSnapshotRenderer } from './useSnapshotRenderer';

const SNAPSHOTS_QUERY_KEY = ['snapshots'];
const MAX_UNUSED_SNAPSHOT_COUNT = 24;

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

/** Renders one picture of `design` while the screen is focused, and keeps it in memory. */
export function useSnapshot(
  design: CabinDesign | undefined,
  view: SnapshotView | undefined,
  { isEnabled = true, isDebounced = false } = {},
): SnapshotState {
  const renderSnapshots = useSnapshotRenderer();
  const { data, isError } = useQuery<Snapshot[]>({
    queryKey: [...SNAPSHOTS_QUERY_KEY, { ...design, lightsOn: true }, view],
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
    staleTime: (query) => (query.state.data?.[0]?.hasAllTextures ? Infinity : 0),
    refetchOnReconnect: true,
  });
  return { snapshot: data?.[0], isError };
}
