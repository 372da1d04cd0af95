import compact from 'lodash/compact';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { listOfflineFileIds } from '@/domain/images/offlineFiles';
import { listContentFileIds } from '@/domain/revisions/revisionContent';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import { useProjectsQuery } from '@/hooks/projects/useProjects';
import { prefetchImages, pruneImages } from '@/queries/imagePrefetch';
import { listQueuedRevisions } from '@/sync/queuedEdit';
import { createErrorLogger } from '@/utils/logger';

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
    const { user, sync } = account;
    const fileIds = compact([
      user.logoFileId,
      ...listOfflineFileIds(sync.displayedProjects.getState().listProjects() ?? [], catalog),
      ...listQueuedRevisions(sync.queue.store.getState().edits).flatMap(({ content }) =>
        listContentFileIds(content),
      ),
    ]);
    const archivedFileIds = sync.revisionArchive.listEntries().flatMap((entry) => entry.fileIds);
    // A file that fails here is downloaded on demand, or by the next run.
    pruneImages(account, [...fileIds, ...archivedFileIds])
      .then(() => prefetchImages(account, fileIds, controller.signal))
      .catch(createErrorLogger('Image prefetch'));
    return () => controller.abort();
  }, [account, canPrefetch, catalog]);
}
