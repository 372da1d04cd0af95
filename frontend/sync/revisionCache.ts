import { matchQuery, type QueryClient } from '@tanstack/react-query';

import { EMPTY_REVISION_LIST, mergeRevisions } from '@/domain/revisions/revisionHistory';
import {
  getRevisionListQueryKey,
  getRevisionQueryKey,
  REVISION_LISTS_QUERY_KEY,
} from '@/queries/revisionQueries';
import type { Revision, RevisionList } from '@/types/revisions';
import { createErrorLogger } from '@/utils/logger';

import type { CacheStorage } from './cacheStorage';
import type { RevisionArchive } from './revisionArchive';

// Android's AsyncStorage holds 6 MB in all, and an account can have a thousand projects.
const MAX_STORED_LIST_COUNT = 20;

/** Stores the revision lists of the most recently used projects, for use offline. */
export interface RevisionCache {
  load(): Promise<void>;
  /** Stores each change of a list, until the returned function is called. */
  startSaving(onListFetched: (projectId: string, list: RevisionList) => void): () => void;
  /** Adds a revision that the server has confirmed, and resolves once it is stored. */
  add(revision: Revision): Promise<void>;
}

export function createRevisionCache(
  queryClient: QueryClient,
  storage: CacheStorage<RevisionList[]>,
  archive: RevisionArchive,
): RevisionCache {
  let storedLists: RevisionList[] = [];
  let lastSave = Promise.resolve();

  function saveList(projectId: string, list: RevisionList): void {
    storedLists = storedLists.filter(({ latest }) => latest?.projectId !== projectId);
    if (list.latest) {
      queryClient.setQueryData(getRevisionQueryKey(list.latest.id), list.latest);
      storedLists = [list, ...storedLists].slice(0, MAX_STORED_LIST_COUNT);
      void archive.add(list.latest);
    }
    lastSave = storage.save(storedLists).catch(createErrorLogger('Revision cache write'));
  }

  return {
    async load(): Promise<void> {
      storedLists = (await storage.load().catch(createErrorLogger('Revision cache read'))) ?? [];
      for (const list of storedLists) {
        if (list.latest) {
          queryClient.setQueryData(getRevisionListQueryKey(list.latest.projectId), list, { updatedAt: 0 });
          queryClient.setQueryData(getRevisionQueryKey(list.latest.id), list.latest);
        }
      }
    },

    startSaving: (onListFetched) =>
      queryClient.getQueryCache().subscribe((event) => {
        const success = event.type === 'updated' && event.action.type === 'success' && event.action;
        if (!success || !matchQuery({ queryKey: REVISION_LISTS_QUERY_KEY }, event.query)) {
          return;
        }
        const projectId: string = event.query.queryKey.at(-1);
        saveList(projectId, success.data);
        if (!success.manual) {
          onListFetched(projectId, success.data);
        }
      }),

    async add(revision: Revision): Promise<void> {
      const queryKey = getRevisionListQueryKey(revision.projectId);
      // The response to a fetch in flight may lack the revision.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<RevisionList>(queryKey, (list = EMPTY_REVISION_LIST) =>
        mergeRevisions(list, [revision]),
      );
      await Promise.all([lastSave, archive.add(revision)]);
      void queryClient.invalidateQueries({ queryKey });
    },
  };
}
