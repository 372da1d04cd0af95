import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { type ManualRefresh, useManualRefresh } from '@/hooks/network/useManualRefresh';
import { PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import { fetchProjects } from '@/services/projects';
import type { ProjectActions } from '@/sync/projectActions';
import type { Project } from '@/types/api';

interface ProjectsResult extends ManualRefresh {
  /** The displayed projects, newest first. */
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
  const projects = useSyncExternalStore(isFocused ? subscribe : skipSubscription, () => getState().projects);
  // Unlike `error`, `failureReason` clears when a refetch starts, so no stale error shows after a reconnect.
  const { failureReason: error, refetch } = useProjectsQuery();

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

/** Fetches the server's projects. They lack the queued edits; screens display `useProjects` instead. */
export function useProjectsQuery({ shouldRefetchOnMount = false } = {}): UseQueryResult<Project[]> {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: PROJECTS_QUERY_KEY,
    queryFn: () => fetchProjects(apiClient),
    refetchOnMount: shouldRefetchOnMount ? 'always' : true,
  });
}
