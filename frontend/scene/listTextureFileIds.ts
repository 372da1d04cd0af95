import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { listCatalogEntries } from '@/domain/design/designParts';
import type { CabinDesign } from '@/types/design';

/** The files whose textures `CabinScene.setDesign` uses for `design`. */
export function listTextureFileIds(design: CabinDesign): string[] {
  const catalogFileIds = listCatalogEntries(design).map(({ textureFileId }) => textureFileId);
  return uniq(compact([...catalogFileIds, design.print?.fileId]));
}
