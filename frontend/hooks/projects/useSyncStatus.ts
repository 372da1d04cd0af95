import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { useStoreWhileFocused } from '@/hooks/ui/useStoreWhileFocused';
import { isContentEdit } from '@/sync/queuedEdit';

export type SyncStatus = 'saved' | 'saving' | 'savedLocally' | 'rejected';

export function useSyncStatus(projectId: string): SyncStatus {
  const { displayedProjects, replay } = useAccount().sync;
  const isOffline = useIsOffline();
  const hasQueuedEdits = useStoreWhileFocused(displayedProjects, (state) =>
    state.unsyncedProjectIds.has(projectId),
  );
  const isRejected = useStore(replay.store, ({ rejections }) =>
    rejections.some(({ edit }) => edit.projectId === projectId),
  );
  const isAwaitingRetry = useStore(replay.store, ({ transientErrors }) => projectId in transientErrors);

  if (!hasQueuedEdits) {
    return 'saved';
  }
  if (isRejected) {
    return 'rejected';
  }
  return isOffline || isAwaitingRetry ? 'savedLocally' : 'saving';
}

/** Counts the user's changes that the server has not confirmed, excluding wizard steps and thumbnails. */
export function useQueuedEditCount(): number {
  return useStore(useAccount().sync.queue.store, ({ edits }) => edits.filter(isContentEdit).length);
}
