import partition from 'lodash/partition';
import { z } from 'zod';

import type { TextStore } from '@/adapters/storage/types';
import { listOwnFiles } from '@/domain/revisions/revisionContent';
import { revisionSchema } from '@/services/revisions';
import type { Revision } from '@/types/revisions';
import { createErrorLogger } from '@/utils/logger';
import { parseJson } from '@/utils/parseJson';

const INDEX_KEY = 'revisionIndex';

const entrySchema = z.object({ id: z.string(), projectId: z.string(), fileIds: z.array(z.string()) });

type ArchiveEntry = z.infer<typeof entrySchema>;

/** Keeps confirmed revisions for as long as their project exists: a restored backup may lack any of them. */
export interface RevisionArchive {
  load(): Promise<void>;
  /** Oldest first. */
  listEntries(): ArchiveEntry[];
  find(revisionId: string): Promise<Revision | undefined>;
  add(revision: Revision): Promise<void>;
  removeProject(projectId: string): Promise<void>;
  /** Resolves once the last change is stored. No later change is. */
  close(): Promise<void>;
}

export function createRevisionArchive(textStore: TextStore): RevisionArchive {
  let entries: ArchiveEntry[] = [];
  let lastWrite = Promise.resolve();
  let isClosed = false;

  function scheduleWrite(write: () => Promise<void>): Promise<void> {
    if (!isClosed) {
      lastWrite = lastWrite.then(write).catch(createErrorLogger('Revision archive write'));
    }
    return lastWrite;
  }

  function writeIndex(nextEntries: ArchiveEntry[]): Promise<void> {
    entries = nextEntries;
    return textStore.write(INDEX_KEY, JSON.stringify(entries));
  }

  async function writeRevision(revision: Revision): Promise<void> {
    const { id, projectId, content } = revision;
    if (!entries.some((entry) => entry.id === id)) {
      await textStore.write(id, JSON.stringify(revision));
      const fileIds = listOwnFiles(content).map((file) => file.id);
      await writeIndex([...entries, { id, projectId, fileIds }]);
    }
  }

  async function removeRevisions(projectId: string): Promise<void> {
    const [removedEntries, otherEntries] = partition(entries, { projectId });
    await Promise.all(removedEntries.map(({ id }) => textStore.remove(id)));
    await writeIndex(otherEntries);
  }

  return {
    listEntries: () => entries,
    find: async (revisionId) => parseJson(await textStore.read(revisionId), revisionSchema),
    add: (revision) => scheduleWrite(() => writeRevision(revision)),
    removeProject: (projectId) => scheduleWrite(() => removeRevisions(projectId)),

    async load(): Promise<void> {
      const storedText = await textStore.read(INDEX_KEY).catch(createErrorLogger('Revision archive read'));
      entries = parseJson(storedText, z.array(entrySchema)) ?? [];
    },

    close(): Promise<void> {
      isClosed = true;
      return lastWrite;
    },
  };
}
