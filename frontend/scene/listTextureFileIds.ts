import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { CabinDesign } from '@/types/design';

/** The files whose textures `CabinScene.setDesign` uses for `design`. */
export function listTextureFileIds(design: CabinDesign): string[] {
  const { door, doorFinish, wall, rearWall, ceiling, floor, print } = design;
  const catalogFileIds = [door, doorFinish, wall, rearWall, ceiling, floor].map(
    (source) => source?.textureFileId,
  );
  return uniq(compact([...catalogFileIds, print?.fileId]));
}
