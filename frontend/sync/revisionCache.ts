import { matchQuery, type QueryClient } from '@tanstack/react-query';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';

import { EMPTY_REVISION_LIST } from '@/domain/revisions/revisionHistory';
import {
  getRevisionListQueryKey,
  getRevisionQueryKey,
  REVISION_LISTS_QUERY_KEY,
} from '@/queries/revisionQueries';
import type { Revision, RevisionList } from '@/types/revisions';
import { createErrorLogger } from '@/utils/logger';

import type { CacheStorage } from './cacheStorage';

// Android's AsyncStorage holds 6 MB in all, and an account can have a thousand projects.
const MAX_STORED_LIST_COUNT = 20;

/** Stores the revision lists of the most recently used projects, for use offline. */
export interface RevisionCache {
  load(): Promise<void>;
  /**
   * Stores each fetched list, until the returned function is called. `onRevisionLost` receives a stored revision
   * that the server no longer lists, as after a backup is restored.
   */
  startSaving(onRevisionLost: (revision: Revision) => void): () => void;
  /** Adds a revision that the server has confirmed, and resolves once it is stored. */
  add(revision: Revision): Promise<void>;
}

export function createRevisionCache(
  queryClient: QueryClient,
  storage: CacheStorage<RevisionList[]>,
): RevisionCache {
  let storedLists: RevisionList[] = [];
  let lastSave = Promise.resolve();

  /** Returns the list that was stored for the project before. */
  function replaceStoredList(projectId: string, list: RevisionList): RevisionList | undefined {
    const [[previousList], otherLists] = partition(
      storedLists,
      ({ latest }) => latest?.projectId === projectId,
    );
    storedLists = otherLists;
    if (list.latest) {
      queryClient.setQueryData(getRevisionQueryKey(list.latest.id), list.latest);
      storedLists = [list, ...otherLists].slice(0, MAX_STORED_LIST_COUNT);
    }
    lastSave = storage.save(storedLists).catch(createErrorLogger('Revision cache write'));
    return previousList;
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

    startSaving: (onRevisionLost) =>
      queryClient.getQueryCache().subscribe((event) => {
        const hasNewData = event.type === 'updated' && event.action.type === 'success';
        if (!hasNewData || !matchQuery({ queryKey: REVISION_LISTS_QUERY_KEY }, event.query)) {
          return;
        }
        const list: RevisionList = event.query.state.data;
        const storedRevision = replaceStoredList(event.query.queryKey.at(-1), list)?.latest;
        if (storedRevision && !list.items.some(({ id }) => id === storedRevision.id)) {
          onRevisionLost(storedRevision);
        }
      }),

    async add(revision: Revision): Promise<void> {
      const queryKey = getRevisionListQueryKey(revision.projectId);
      // The response to a fetch in flight may lack the revision.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<RevisionList>(queryKey, (list = EMPTY_REVISION_LIST) => {
        const { content: _content, earlierRevisions: _earlierRevisions, ...entry } = revision;
        return { ...list, items: unionBy([entry], list.items, 'id'), latest: revision };
      });
      await lastSave;
      void queryClient.invalidateQueries({ queryKey });
    },
  };
}
