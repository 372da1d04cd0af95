import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { useAdapters } from '@/contexts/AdaptersContext';

/** Mount once while signed in: deletes earlier exports at start, and exports and picked images at sign-out. */
export function useTemporaryFileCleanup(): void {
  const { documents, images } = useAdapters();
  const { getAccessToken } = useAccount();

  useEffect(() => {
    documents.deleteSharedFiles();
    return (): void => {
      documents.deleteSharedFiles();
      // Android can also unmount the app while the camera is writing a photo.
      if (getAccessToken() === null) {
        images.deletePickedImages();
      }
    };
  }, [documents, getAccessToken, images]);
}
