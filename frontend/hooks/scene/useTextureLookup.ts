import compact from 'lodash/compact';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { locateCachedImages } from '@/queries/imagePrefetch';
import type { Catalog } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';

/** Locates the cached textures of `catalog` ahead of a tap, which then shows no spinner and draws sooner. */
export function useTextureLookup(catalog: Catalog | undefined): void {
  const account = useAccount();

  useEffect(() => {
    if (catalog) {
      const fileIds = [...catalog.doorFinishes, ...catalog.options].map((entry) => entry.textureFileId);
      // After a failure, each texture is located when it is tapped.
      locateCachedImages(account, compact(fileIds)).catch(createErrorLogger('Cached texture lookup'));
    }
  }, [account, catalog]);
}
