import { subDays } from 'date-fns/subDays';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';

const EXPORT_RETENTION_DAYS = 1;

/** Mount once while signed in: deletes old exports at start, and exports and picked images at sign-out. */
export function useTemporaryFileCleanup(): void {
  const { documents, images } = useAdapters();
  const { getAccessToken } = useAccount();

  useEffect(() => {
    documents.deleteFilesSharedBefore(subDays(new Date(), EXPORT_RETENTION_DAYS));
    return (): void => {
      // Android can also unmount the app while the camera is writing a photo or a mail app is reading a PDF.
      if (getAccessToken() === null) {
        documents.deleteSharedFiles();
        images.deletePickedImages();
      }
    };
  }, [documents, getAccessToken, images]);
}
