import { randomUUID } from 'expo-crypto';
import sortBy from 'lodash/sortBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '@/utils/logger';

import type { EditStorage } from './editStorage';
import type { EditOperation, NewEdit, QueuedEdit } from './queuedEdit';
import { type ReportProblem, STORAGE_FAILURE_MESSAGE, UNREADABLE_EDITS_MESSAGE } from './syncMessages';

export interface EditQueue {
  store: StoreApi<{ edits: QueuedEdit[] }>;
  load(): Promise<void>;
  /** Appends `newEdit`, advancing its timestamp if necessary so that it follows its project's earlier edits. */
  enqueue(newEdit: NewEdit): void;
  /** Adds `newEdits` in the order of their timestamps, which stay as they are. */
  insert(newEdits: NewEdit[]): void;
  listProjectEdits: (projectId: string) => QueuedEdit[];
  hasOperation(projectId: string, type: EditOperation['type']): boolean;
  remove(shouldRemove: (edit: QueuedEdit) => boolean): void;
  /** Resolves once the current edits are stored, or the failure has been reported. */
  save: () => Promise<void>;
}

export function createEditQueue(storage: EditStorage, reportProblem: ReportProblem): EditQueue {
  const store = createStore<{ edits: QueuedEdit[] }>(() => ({ edits: [] }));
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

  function listProjectEdits(projectId: string): QueuedEdit[] {
    return store.getState().edits.filter((edit) => edit.projectId === projectId);
  }

  function updateEdits(getNextEdits: (edits: QueuedEdit[]) => QueuedEdit[]): void {
    store.setState(({ edits }) => ({ edits: getNextEdits(edits) }));
    void save();
  }

  return {
    store,
    save,
    listProjectEdits,
    hasOperation: (projectId, type) =>
      listProjectEdits(projectId).some((edit) => edit.operation.type === type),
    remove: (shouldRemove) => updateEdits((edits) => edits.filter((edit) => !shouldRemove(edit))),

    async load(): Promise<void> {
      const { edits, hasUnreadableEdits } = await storage.load().catch((error: unknown) => {
        logError('Edit queue read', error);
        return { edits: [], hasUnreadableEdits: true };
      });
      if (hasUnreadableEdits) {
        reportProblem(UNREADABLE_EDITS_MESSAGE);
      }
      store.setState({ edits });
    },

    enqueue(newEdit: NewEdit): void {
      const previousTimestampMs = listProjectEdits(newEdit.projectId).at(-1)?.timestampMs ?? 0;
      const timestampMs = Math.max(newEdit.timestampMs, previousTimestampMs + 1);
      updateEdits((edits) => [...edits, { ...newEdit, id: randomUUID(), timestampMs }]);
    },

    insert(newEdits: NewEdit[]): void {
      if (newEdits.length > 0) {
        const addedEdits = newEdits.map((newEdit) => ({ ...newEdit, id: randomUUID() }));
        updateEdits((edits) => sortBy([...addedEdits, ...edits], 'timestampMs'));
      }
    },
  };
}
