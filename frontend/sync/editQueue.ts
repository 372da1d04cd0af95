import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '@/utils/logger';

import type { EditStorage } from './editStorage';
import type { QueuedEdit } from './queuedEdit';
import { type ReportProblem, STORAGE_FAILURE_MESSAGE, UNREADABLE_EDITS_MESSAGE } from './syncMessages';

export interface EditQueue {
  store: StoreApi<{ edits: QueuedEdit[] }>;
  load(): Promise<void>;
  /** Appends `newEdit`, advancing its timestamp if necessary so that it follows every earlier edit's. */
  enqueue(newEdit: Omit<QueuedEdit, 'id'>): void;
  remove(shouldRemove: (edit: QueuedEdit) => boolean): void;
  /** Resolves once the current edits are stored, or the failure has been reported. */
  save(): Promise<void>;
  clear(): Promise<void>;
}

export function createEditQueue(storage: EditStorage, reportProblem: ReportProblem): EditQueue {
  const store = createStore<{ edits: QueuedEdit[] }>(() => ({ edits: [] }));
  let lastTimestampMs = 0;
  let lastSave = Promise.resolve();
  let hasLastSaveFailed = false;

  async function writeEdits(): Promise<void> {
    try {
      await storage.save(store.getState().edits);
      hasLastSaveFailed = false;
    } catch (error) {
      logError('Edit queue write', error);
      if (!hasLastSaveFailed) {
        reportProblem(STORAGE_FAILURE_MESSAGE);
      }
      hasLastSaveFailed = true;
    }
  }

  function save(): Promise<void> {
    lastSave = lastSave.then(writeEdits);
    return lastSave;
  }

  return {
    store,
    save,

    async load(): Promise<void> {
      const { edits, hasUnreadableEdits } = await storage.load().catch((error: unknown) => {
        logError('Edit queue read', error);
        return { edits: [], hasUnreadableEdits: true };
      });
      if (hasUnreadableEdits) {
        reportProblem(UNREADABLE_EDITS_MESSAGE);
      }
      lastTimestampMs = edits.at(-1)?.timestampMs ?? 0;
      store.setState({ edits });
    },

    enqueue(newEdit: Omit<QueuedEdit, 'id'>): void {
      lastTimestampMs = Math.max(newEdit.timestampMs, lastTimestampMs + 1);
      const edit = { ...newEdit, id: randomUUID(), timestampMs: lastTimestampMs };
      store.setState(({ edits }) => ({ edits: [...edits, edit] }));
      void save();
    },

    remove(shouldRemove: (edit: QueuedEdit) => boolean): void {
      store.setState(({ edits }) => ({ edits: edits.filter((edit) => !shouldRemove(edit)) }));
      void save();
    },

    async clear(): Promise<void> {
      store.setState({ edits: [] });
      await lastSave;
      await storage.clear();
    },
  };
}
