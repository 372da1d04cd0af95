import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { CabinDesign } from '@/types/design';
import type { Snapshot, SnapshotView } from '@/types/graphics';

import { useSnapshotRenderer } from './useSnapshotRenderer';

const UNUSED_SNAPSHOT_LIFETIME_MS = 5 * 60_000;

interface SnapshotState {
  snapshot: Snapshot | undefined;
  isError: boolean;
}

/** Renders one picture of `design` while the screen is focused, and keeps it in memory. */
export function useSnapshot(
  design: CabinDesign | undefined,
  view: SnapshotView | undefined,
  { isEnabled = true, isDebounced = false } = {},
): SnapshotState {
  const renderSnapshots = useSnapshotRenderer();
  const { data, isError } = useQuery({
    queryKey: ['snapshot', design, view],
    queryFn:
      design && view ? ({ signal }) => renderSnapshots(design, [view], { signal, isDebounced }) : skipToken,
    enabled: isEnabled,
    // Unsubscribing aborts the render, which leaves the JavaScript thread to the screen on top.
    subscribed: useIsFocused(),
    networkMode: 'always',
    retry: false,
    staleTime: (query) => (query.state.data?.[0]?.hasAllTextures ? Infinity : 0),
    refetchOnReconnect: true,
    gcTime: UNUSED_SNAPSHOT_LIFETIME_MS,
  });
  return { snapshot: data?.[0], isError };
}
