import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { fetchProjects } from '@/services/projects';
import { PROJECTS_QUERY_KEY } from '@/sync/queryClient';
import type { Project } from '@/types/api';

/** Fetches the server's projects. They lack the queued edits; screens display `useProjects` instead. */
export function useProjectsQuery({ shouldRefetchOnMount = false } = {}): UseQueryResult<Project[]> {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: PROJECTS_QUERY_KEY,
    queryFn: () => fetchProjects(apiClient),
    refetchOnMount: shouldRefetchOnMount ? 'always' : true,
  });
}
