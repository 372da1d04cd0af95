import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import { createCatalogQuery } from '@/queries/catalogQuery';

/** Returns undefined while the cached catalog may be outdated: during a fetch, and after a failed one. */
export function useCurrentCatalogRevision(): number | undefined {
  const { data, isSuccess, isFetching } = useQuery(createCatalogQuery(useAccount()));
  return isSuccess && !isFetching ? data.revision : undefined;
}
