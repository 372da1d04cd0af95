import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { type ManualRefresh, useManualRefresh } from '@/hooks/network/useManualRefresh';
import { CATALOG_QUERY_KEY } from '@/queries/queryClient';
import { fetchTemplates } from '@/services/staffCatalog';
import type { ProjectTemplate } from '@/types/api';

interface StaffTemplates extends ManualRefresh {
  templates: ProjectTemplate[] | undefined;
  error: Error | null;
}

/** Every template, retired and hidden ones included. Invalidating the catalog invalidates these too. */
export function useStaffTemplates(): StaffTemplates {
  const { apiClient } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: [...CATALOG_QUERY_KEY, 'staffTemplates'],
    queryFn: () => fetchTemplates(apiClient),
    // The catalog's default would keep showing an earlier error.
    retryOnMount: true,
  });
  return { templates: data, error, ...useManualRefresh(refetch) };
}
