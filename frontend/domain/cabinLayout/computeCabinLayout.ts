import type { CabinDesign } from '@/types/design';

import { computeCeilingLayout } from './ceiling';
import { computeFloorLayout } from './floor';
import { computeFrontWallLayout } from './frontWall';
import type { CabinLayout } from './types';
import { computeWallLayout } from './walls';

/** The single source of dimensions for the 3D geometry, the PDF drawings and the area figures. */
export function computeCabinLayout(design: CabinDesign): CabinLayout {
  return {
    walls: {
      left: computeWallLayout(design, 'left'),
      rear: computeWallLayout(design, 'rear'),
      right: computeWallLayout(design, 'right'),
    },
    front: computeFrontWallLayout(design),
    ceiling: computeCeilingLayout(design),
    floor: computeFloorLayout(design),
  };
}
