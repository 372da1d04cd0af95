import noop from 'lodash/noop';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { listOfflineFileIds } from '@/domain/offlineFiles';
import { prefetchImages, pruneImages } from '@/sync/imagePrefetch';

import { useCatalog } from './useCatalog';
import { useIsOffline } from './useIsOffline';
import { useProjectsQuery } from './useProjectsQuery';

/** Keeps the file cache ready for offline use, after each fetch of the projects. Mount it once. */
export function useImagePrefetch(): void {
  const account = useAccount();
  const { catalog } = useCatalog();
  const { isSuccess, isFetching } = useProjectsQuery();
  const isOffline = useIsOffline();
  const canPrefetch = isSuccess && !isFetching && !isOffline;

  useEffect(() => {
    if (!canPrefetch || !catalog) {
      return undefined;
    }
    const controller = new AbortController();
    const fileIds = listOfflineFileIds(account.sync.displayedProjects.getState().projects ?? [], catalog);
    // A file that fails here is downloaded on demand, or by the next run.
    pruneImages(account, fileIds)
      .then(() => prefetchImages(account, fileIds, controller.signal))
      .catch(noop);
    return () => controller.abort();
  }, [account, canPrefetch, catalog]);
}
