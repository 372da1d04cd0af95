import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import type { Project } from '@/types/api';

import { type ManualRefresh, useManualRefresh } from './useManualRefresh';
import { useProjectsQuery } from './useProjectsQuery';

interface ProjectsResult extends ManualRefresh {
  /** The displayed projects, newest first. */
  projects: Project[] | undefined;
  error: Error | null;
}

export function useProjects(): ProjectsResult {
  const { sync } = useAccount();
  const projects = useStore(sync.displayedProjects, (state) => state.projects);
  const { error, refetch } = useProjectsQuery();

  const syncProjects = useCallback(() => {
    sync.replay.retryRejectedCreates();
    return refetch();
  }, [refetch, sync]);

  return { projects, error, ...useManualRefresh(syncProjects) };
}
