import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useCurrentCatalogRevision } from '@/hooks/catalog/useCurrentCatalogRevision';
import { useFileUploader } from '@/hooks/images/useFileUploader';
import { useIsOffline } from '@/hooks/network/useIsOffline';
import type { Project } from '@/types/api';
import type { Snapshot } from '@/types/graphics';
import { createErrorLogger } from '@/utils/logger';

import { useProjectActions } from './useProjects';
import { useSyncStatus } from './useSyncStatus';

/** Silently stores `snapshot` on the server as the thumbnail of a project that has none. */
export function useThumbnailSync(
  { id: projectId, updatedAt, thumbnailFileId }: Project,
  snapshot: Snapshot | undefined,
): void {
  const uploadFile = useFileUploader();
  const { editProject } = useProjectActions();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isSaved = useSyncStatus(projectId) === 'saved';
  const catalogRevision = useCurrentCatalogRevision();
  const isUpToDate = isSaved && catalogRevision !== undefined;
  const shouldUpload = thumbnailFileId === null && isFocused && isUpToDate && !isOffline;
  // Prevents a loop of uploads if the server discards the edit.
  const uploadedRevision = useRef<string>(null);

  useEffect(() => {
    const revision = `${projectId} ${updatedAt} ${catalogRevision}`;
    if (!shouldUpload || !snapshot?.hasAllTextures || uploadedRevision.current === revision) {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    // A failed upload is repeated the next time the thumbnail is shown.
    uploadFile(
      { uri: snapshot.uri, mimeType: 'image/jpeg' },
      { purpose: 'projectThumbnail', projectId, catalogRevision, signal },
    ).then(
      (file) => {
        if (!signal.aborted) {
          uploadedRevision.current = revision;
          editProject(projectId, { thumbnailFileId: file.id });
        }
      },
      createErrorLogger('Thumbnail upload', signal),
    );
    return () => abortController.abort();
  }, [shouldUpload, snapshot, projectId, updatedAt, catalogRevision, uploadFile, editProject]);
}
