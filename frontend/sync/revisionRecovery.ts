import countBy from 'lodash/countBy';
import differenceBy from 'lodash/differenceBy';

import type { Project } from '@/types/api';
import type { Revision, RevisionList } from '@/types/revisions';
import { createErrorLogger } from '@/utils/logger';

import type { EditQueue } from './editQueue';
import { listQueuedRevisions } from './queuedEdit';
import type { RevisionArchive } from './revisionArchive';

/** Compares the archive with the server, which can lack revisions after a backup is restored. */
interface RevisionRecovery {
  /** Queues the project's archived revisions that the server's `list` lacks. */
  checkList: (projectId: string, list: RevisionList) => void;
  /** Fetches the list of each project with fewer revisions than the archive, and removes those of deleted projects. */
  checkProjects(): Promise<void>;
}

interface RevisionRecoveryDependencies {
  archive: RevisionArchive;
  queue: EditQueue;
  getProject: (projectId: string) => Project | undefined;
  fetchList: (projectId: string) => Promise<unknown>;
  addRevision: (revision: Revision) => void;
}

export function createRevisionRecovery(dependencies: RevisionRecoveryDependencies): RevisionRecovery {
  const { archive, queue, getProject, fetchList, addRevision } = dependencies;

  function isQueued({ id, projectId }: Revision): boolean {
    return listQueuedRevisions(queue.listProjectEdits(projectId)).some((revision) => revision.id === id);
  }

  async function queueLostRevisions(projectId: string, list: RevisionList): Promise<void> {
    const entries = archive.listEntries().filter((entry) => entry.projectId === projectId);
    for (const { id } of differenceBy(entries, list.items, 'id')) {
      const revision = await archive.find(id);
      if (revision && !isQueued(revision)) {
        addRevision(revision);
      }
    }
  }

  return {
    checkList: (projectId, list) =>
      void queueLostRevisions(projectId, list).catch(createErrorLogger('Revision recovery')),

    async checkProjects(): Promise<void> {
      for (const [projectId, archivedCount] of Object.entries(countBy(archive.listEntries(), 'projectId'))) {
        const project = getProject(projectId);
        if (!project) {
          await archive.removeProject(projectId);
        } else if (project.revisionCount < archivedCount) {
          await fetchList(projectId).catch(createErrorLogger('Revision list fetch'));
        }
      }
    },
  };
}
