import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';

import { useIsOffline } from './useIsOffline';

export type SyncStatus = 'saved' | 'saving' | 'savedLocally' | 'rejected';

export function useSyncStatus(projectId: string): SyncStatus {
  const { displayedProjects, replay } = useAccount().sync;
  const isOffline = useIsOffline();
  const hasQueuedEdits = useStore(displayedProjects, (state) => state.unsyncedProjectIds.has(projectId));
  const isRejected = useStore(replay.store, ({ createErrors }) => projectId in createErrors);
  const isAwaitingRetry = useStore(replay.store, ({ transientError }) => transientError !== null);

  if (!hasQueuedEdits) {
    return 'saved';
  }
  if (isRejected) {
    return 'rejected';
  }
  return isOffline || isAwaitingRetry ? 'savedLocally' : 'saving';
}
