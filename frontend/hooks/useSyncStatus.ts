import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { isContentEdit } from '@/sync/queuedEdit';

import { useIsOffline } from './useIsOffline';

export type SyncStatus = 'saved' | 'saving' | 'savedLocally' | 'rejected';

export function useSyncStatus(projectId: string): SyncStatus {
  const { queue, replay } = useAccount().sync;
  const isOffline = useIsOffline();
  const hasQueuedEdits = useStore(queue.store, ({ edits }) =>
    edits.some((edit) => edit.projectId === projectId && isContentEdit(edit)),
  );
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
