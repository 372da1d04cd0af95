import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { type ManualRefresh, useManualRefresh } from '@/hooks/network/useManualRefresh';
import { PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import type { ProjectActions } from '@/sync/projectActions';
import type { Project } from '@/types/api';

interface ProjectsResult extends ManualRefresh {
  /** The displayed projects, newest first. Before the first list arrives, those made here appear only beside `error`. */
  projects: Project[] | undefined;
  error: Error | null;
}

function skipSubscription(): () => void {
  return noop;
}

/** Follows changes only while the screen is focused, so a tap in the wizard does not render the list beneath. */
export function useProjects(): ProjectsResult {
  const { sync } = useAccount();
  const { subscribe, getState } = sync.displayedProjects;
  const isFocused = useIsFocused();
  // Unlike `error`, `failureReason` clears when a refetch starts, so no stale error shows after a reconnect.
  const { failureReason: error, refetch } = useProjectsQuery();
  const projects = useSyncExternalStore(isFocused ? subscribe : skipSubscription, () =>
    getState().isComplete || error ? getState().projects : undefined,
  );

  const syncProjects = useCallback(() => {
    sync.replay.retryRejectedCreates();
    return refetch();
  }, [refetch, sync]);

  return { projects, error, ...useManualRefresh(syncProjects) };
}

/** Returns the displayed project, or undefined if it is deleted or not yet fetched. */
export function useProject(projectId: string): Project | undefined {
  const { sync } = useAccount();
  return useStore(sync.displayedProjects, (state) => state.projectsById.get(projectId));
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
