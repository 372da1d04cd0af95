import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { type EditableProject, PROJECT_FIELD_NAMES } from '@/domain/projects/projectFields';
import { type ManualRefresh, useManualRefresh } from '@/hooks/network/useManualRefresh';
import { useStoreWhileFocused } from '@/hooks/ui/useStoreWhileFocused';
import { PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import type { ProjectActions } from '@/sync/projectActions';
import type { Project } from '@/types/api';

const EDITABLE_PROJECT_KEYS = ['id', 'unrecognizedValues', ...PROJECT_FIELD_NAMES] as const;

interface ProjectsResult extends ManualRefresh {
  /** The displayed projects, newest first. Before the first list arrives, those made here appear only beside `error`. */
  projects: Project[] | undefined;
  error: Error | null;
}

export function useProjects(): ProjectsResult {
  const { sync } = useAccount();
  // Unlike `error`, `failureReason` clears when a refetch starts, so no stale error shows after a reconnect.
  const { failureReason: error, refetch } = useProjectsQuery();
  const projects = useStoreWhileFocused(sync.displayedProjects, (state) =>
    state.isComplete || error ? state.listProjects() : undefined,
  );

  function syncProjects(): Promise<unknown> {
    sync.replay.retryRejectedEdits();
    return refetch();
  }

  return { projects, error, ...useManualRefresh(syncProjects) };
}

/** Returns the displayed project, or undefined if it is deleted or not yet fetched. */
export function useProject(projectId: string): Project | undefined {
  const { sync } = useAccount();
  return useStore(sync.displayedProjects, (state) => state.projectsById.get(projectId));
}

/** Like `useProject`, but the server's confirmation of an edit, which changes only timestamps, renders nothing. */
export function useEditableProject(projectId: string): EditableProject | undefined {
  const { sync } = useAccount();
  const lastProjectRef = useRef<EditableProject>(undefined);

  return useStore(sync.displayedProjects, (state) => {
    const project = state.projectsById.get(projectId);
    if (!EDITABLE_PROJECT_KEYS.every((key) => isEqual(project?.[key], lastProjectRef.current?.[key]))) {
      lastProjectRef.current = project;
    }
    return lastProjectRef.current;
  });
}

export function useProjectActions(): ProjectActions {
  return useAccount().sync.actions;
}

/** Schedules the fetches of the project list and reports their state. Screens display `useProjects`. */
export function useProjectsQuery({ shouldRefetchOnMount = false } = {}): UseQueryResult<null> {
  const { sync } = useAccount();
  return useQuery({
    queryKey: PROJECTS_QUERY_KEY,
    // A query must not resolve with undefined.
    queryFn: () => sync.fetchProjects().then(() => null),
    refetchOnMount: shouldRefetchOnMount ? 'always' : true,
    retryOnMount: shouldRefetchOnMount,
  });
}
