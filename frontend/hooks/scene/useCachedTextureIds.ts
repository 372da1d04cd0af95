import compact from 'lodash/compact';
import { useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import { listActiveOptions } from '@/domain/design/wizardSteps';
import { locateCachedImages } from '@/queries/imagePrefetch';
import type { Catalog, Surface } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';

/** Lists the textures of the choices for `surface` that are on the phone, so that loading one downloads nothing. */
export function useCachedTextureIds(catalog: Catalog, surface: Surface): string[] | undefined {
  const account = useAccount();
  const [fileIdsBySurface, setFileIdsBySurface] = useState<Partial<Record<Surface, string[]>>>({});

  useEffect(() => {
    const choices = [
      ...listActiveOptions(catalog, surface),
      ...(surface === 'door' ? catalog.doorFinishes : []),
    ];
    locateCachedImages(account, compact(choices.map((choice) => choice.textureFileId))).then(
      (fileIds) => setFileIdsBySurface((current) => ({ ...current, [surface]: fileIds })),
      createErrorLogger('Cached texture lookup'),
    );
  }, [account, catalog, surface]);

  return fileIdsBySurface[surface];
}
