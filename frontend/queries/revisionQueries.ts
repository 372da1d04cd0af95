import type { AxiosInstance } from 'axios';

import { fetchRevision, fetchRevisionList } from '@/services/revisions';
import type { Revision, RevisionList } from '@/types/revisions';

export const REVISION_LISTS_QUERY_KEY = ['revisionLists'] as const;

interface QueryOptions<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
  staleTime?: number;
}

export function getRevisionListQueryKey(projectId: string): string[] {
  return [...REVISION_LISTS_QUERY_KEY, projectId];
}

export function getRevisionQueryKey(revisionId: string): string[] {
  return ['revision', revisionId];
}

export function createRevisionListQuery(
  apiClient: AxiosInstance,
  projectId: string,
): QueryOptions<RevisionList> {
  return {
    queryKey: getRevisionListQueryKey(projectId),
    queryFn: () => fetchRevisionList(apiClient, projectId),
  };
}

export function createRevisionQuery(
  apiClient: AxiosInstance,
  revisionId: string,
): QueryOptions<Revision | null> {
  return {
    queryKey: getRevisionQueryKey(revisionId),
    queryFn: () => fetchRevision(apiClient, revisionId),
    // A revision's content never changes.
    staleTime: Infinity,
  };
}
