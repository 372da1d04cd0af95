import AsyncStorage from '@react-native-async-storage/async-storage';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import { createErrorLogger } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

import { type QueuedEdit, queuedEditSchema } from './queuedEdit';
import { listStorageKeys } from './storageKeys';

interface LoadedEdits {
  edits: QueuedEdit[];
  hasUnreadableEdits: boolean;
}

export interface EditStorage {
  /** Returns the readable edits, oldest first, and moves each unreadable one to a backup key. */
  load(): Promise<LoadedEdits>;
  /** Writes the difference from the last successful load or save. Calls must not overlap. */
  save(edits: QueuedEdit[]): Promise<void>;
}

/**
 * Stores each edit under its own key. A tap then writes one small value whatever the queue's length, and no
 * value approaches the 2 MB that Android can read.
 */
export function createEditStorage(userId: string): EditStorage {
  const userPrefix = `queue/${userId}/`;
  const editPrefix = `${userPrefix}v1/`;
  const backupPrefix = `${userPrefix}backup/v1/`;
  let storedEdits: QueuedEdit[] = [];

  async function moveToBackup(key: string, value: string): Promise<void> {
    await AsyncStorage.setItem(key.replace(editPrefix, backupPrefix), value);
    await AsyncStorage.removeItem(key);
  }

  return {
    async load(): Promise<LoadedEdits> {
      const edits: QueuedEdit[] = [];
      const backups: Promise<void>[] = [];
      for (const [key, value] of await AsyncStorage.multiGet(await listStorageKeys(editPrefix))) {
        const edit = parseJson(value, queuedEditSchema);
        if (edit) {
          edits.push(edit);
        } else {
          backups.push(moveToBackup(key, value ?? '').catch(createErrorLogger('Edit backup')));
        }
      }
      // A value whose backup fails stays under its original key.
      await Promise.all(backups);
      storedEdits = sortBy(edits, 'timestampMs');
      return { edits: storedEdits, hasUnreadableEdits: backups.length > 0 };
    },

    async save(edits: QueuedEdit[]): Promise<void> {
      const addedEdits = difference(edits, storedEdits);
      const removedEdits = difference(storedEdits, edits);
      if (addedEdits.length > 0) {
        await AsyncStorage.multiSet(addedEdits.map((edit) => [editPrefix + edit.id, JSON.stringify(edit)]));
        storedEdits = [...storedEdits, ...addedEdits];
      }
      if (removedEdits.length > 0) {
        await AsyncStorage.multiRemove(removedEdits.map((edit) => editPrefix + edit.id));
      }
      storedEdits = edits;
    },
  };
}
