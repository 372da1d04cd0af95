import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { isContentEdit } from '@/sync/queuedEdit';

/** Counts the user's changes that the server has not confirmed, excluding wizard steps and thumbnails. */
export function useQueuedEditCount(): number {
  return useStore(useAccount().sync.queue.store, ({ edits }) => edits.filter(isContentEdit).length);
}
