import type { CabinDesign } from '@/types/design';

import { computeCeilingLayout } from './ceiling';
import { computeFloorLayout } from './floor';
import { resolveCabin } from './resolveCabin';
import type { CabinLayout } from './types';
import { computeWallLayout } from './walls';

/** The single source of dimensions for the 3D geometry, the PDF drawings and the area figures. */
export function computeCabinLayout(design: CabinDesign): CabinLayout {
  const cabin = resolveCabin(design);
  return {
    cabin,
    walls: {
      left: computeWallLayout(cabin, 'left'),
      rear: computeWallLayout(cabin, 'rear'),
      right: computeWallLayout(cabin, 'right'),
      front: computeWallLayout(cabin, 'front'),
    },
    ceiling: computeCeilingLayout(cabin),
    floor: computeFloorLayout(cabin),
  };
}
