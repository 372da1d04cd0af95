import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { listUnknownOptionIds } from '@/domain/materials/ownMaterials';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { CATALOG_QUERY_KEY } from '@/queries/queryClient';

/** Refetches the catalog when a project arrives with a material that another phone made. Mount it once. */
export function useUnknownOptionRefresh(): void {
  const { queryClient, sync } = useAccount();
  const { catalog } = useCatalog();
  const unknownIds = useStore(
    sync.confirmedProjects,
    ({ projectsById }) => catalog && listUnknownOptionIds([...projectsById.values()], catalog).join(),
  );

  useEffect(() => {
    if (unknownIds) {
      void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
    }
  }, [queryClient, unknownIds]);
}
