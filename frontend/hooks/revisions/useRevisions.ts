import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/contexts/AccountContext';
import { buildHistory, EMPTY_REVISION_LIST, type RevisionHistory } from '@/domain/revisions/revisionHistory';
import { createRevisionListQuery, createRevisionQuery } from '@/queries/revisionQueries';
import { listQueuedRevisions } from '@/sync/queuedEdit';
import type { Project } from '@/types/api';
import type { Revision } from '@/types/revisions';

interface RequestState {
  error: Error | null;
  retry: () => void;
}

export interface RevisionHistoryResult extends RequestState {
  history: RevisionHistory;
}

export interface RevisionResult extends RequestState {
  /** Null if only a newer version of the app can display it. */
  revision: Revision | null | undefined;
}

function useQueuedRevisions(): Revision[] {
  const { sync } = useAccount();
  return useStore(
    sync.queue.store,
    useShallow(({ edits }) => listQueuedRevisions(edits)),
  );
}

export function useRevisionHistory(project: Project, { isEnabled = true } = {}): RevisionHistoryResult {
  const { apiClient } = useAccount();
  const queuedRevisions = useQueuedRevisions().filter(({ projectId }) => projectId === project.id);
  const {
    data: list = EMPTY_REVISION_LIST,
    failureReason,
    refetch,
  } = useQuery({
    ...createRevisionListQuery(apiClient, project.id),
    enabled: ({ state }) => isEnabled && (project.revisionCount > 0 || state.data !== undefined),
    subscribed: useIsFocused(),
  });
  return {
    history: buildHistory(list, queuedRevisions, project.revisionCount),
    error: failureReason,
    retry: () => void refetch(),
  };
}

export function useRevision(revisionId: string): RevisionResult {
  const { apiClient } = useAccount();
  const queuedRevision = useQueuedRevisions().find(({ id }) => id === revisionId);
  const { data, failureReason, refetch } = useQuery({
    ...createRevisionQuery(apiClient, revisionId),
    enabled: !queuedRevision,
  });
  return { revision: queuedRevision ?? data, error: failureReason, retry: () => void refetch() };
}
