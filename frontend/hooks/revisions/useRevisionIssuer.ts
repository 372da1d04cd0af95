import { randomUUID } from 'expo-crypto';

import { useAccount } from '@/contexts/AccountContext';
import { ExportRefusedError } from '@/domain/quotation/exportRefusedError';
import {
  buildHistory,
  buildNextRevision,
  EMPTY_REVISION_LIST,
  findCurrentRevision,
  type RevisionHistory,
} from '@/domain/revisions/revisionHistory';
import { createCatalogQuery } from '@/queries/catalogQuery';
import { createRevisionListQuery, getRevisionListQueryKey } from '@/queries/revisionQueries';
import { listQueuedRevisions } from '@/sync/queuedEdit';
import type { Project } from '@/types/api';
import type { Revision, RevisionList } from '@/types/revisions';

import { useContentBuilder } from './useContentBuilder';

type RevisionIssuer = (project: Project, reason: Revision['reason']) => Promise<Revision>;

/** The issuer resolves with the project's newest revision, after queueing a new one if anything printed changed. */
export function useRevisionIssuer(): RevisionIssuer {
  const account = useAccount();
  const { apiClient, queryClient, sync } = account;
  const buildContent = useContentBuilder();

  function getHistory({ id, revisionCount }: Project): RevisionHistory {
    const list = queryClient.getQueryData<RevisionList>(getRevisionListQueryKey(id)) ?? EMPTY_REVISION_LIST;
    return buildHistory(list, listQueuedRevisions(sync.queue.listProjectEdits(id)), revisionCount);
  }

  return async (project, reason) => {
    if (project.unrecognizedValues) {
      throw new ExportRefusedError(
        'This project has a choice that only a newer version can show. Update Liftelier first.',
      );
    }
    const content = buildContent(project, await queryClient.ensureQueryData(createCatalogQuery(account)));
    if (getHistory(project).unfetchedCount > 0) {
      await queryClient.prefetchQuery(createRevisionListQuery(apiClient, project.id));
    }
    // Nothing is awaited from here on, so that concurrent exports share one revision.
    const history = getHistory(project);
    const currentRevision = findCurrentRevision(history, content);
    if (currentRevision) {
      return currentRevision;
    }
    const request = { id: randomUUID(), projectId: project.id, reason, content, date: new Date() };
    const revision = buildNextRevision(history, request);
    sync.actions.addRevision(revision);
    return revision;
  };
}
