import { useEffect } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';

/** Mount once while signed in: deletes earlier exports at start, and this account's exports at sign-out. */
export function useSharedFileCleanup(): void {
  const { documents } = useAdapters();

  useEffect(() => {
    documents.deleteSharedFiles();
    return (): void => documents.deleteSharedFiles();
  }, [documents]);
}
