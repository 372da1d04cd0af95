import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import type { Project } from '@/types/api';

import { useProjectsQuery } from './useProjectsQuery';

interface ProjectsResult {
  /** The displayed projects, newest first. */
  projects: Project[] | undefined;
  error: Error | null;
  /** True during `refresh` only, so a background refetch shows no pull-to-refresh indicator. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useProjects(): ProjectsResult {
  const { sync } = useAccount();
  const projects = useStore(sync.displayedProjects, (state) => state.projects);
  const { error, refetch } = useProjectsQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    setIsRefreshing(true);
    sync.replay.retryRejectedCreates();
    void refetch().finally(() => setIsRefreshing(false));
  }, [refetch, sync]);

  return { projects, error, isRefreshing, refresh };
}
