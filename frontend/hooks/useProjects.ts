import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { fetchProjects } from '@/services/projects';
import { PROJECTS_QUERY_KEY } from '@/sync/queryClient';
import type { Project } from '@/types/api';

interface ProjectsResult {
  /** The displayed projects, newest first. */
  projects: Project[] | undefined;
  error: Error | null;
  /** True during `refresh` only, so a background refetch shows no pull-to-refresh indicator. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function useProjects(): ProjectsResult {
  const { apiClient, sync } = useAccount();
  const projects = useStore(sync.displayedProjects, (state) => state.projects);
  const { error, refetch } = useQuery({
    queryKey: PROJECTS_QUERY_KEY,
    queryFn: () => fetchProjects(apiClient),
  });
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    setIsRefreshing(true);
    sync.replay.retryRejectedCreates();
    void refetch().finally(() => setIsRefreshing(false));
  }, [refetch, sync]);

  return { projects, error, isRefreshing, refresh };
}
