import type { ScaleFigure } from '@/types/design';

import type { Point } from './shapes';
import type { BuildableCabin } from './types';

/** The wheelchair's footprint is the one commonly planned for, and includes its occupant. */
export const FIGURE_SIZES_MM = {
  person: { width: 540, length: 300, height: 1750 },
  wheelchair: { width: 700, length: 1200, height: 1350 },
} satisfies Record<ScaleFigure, Record<'width' | 'length' | 'height', number>>;

/** Clears a handrail. */
const PERSON_WALL_GAP_MM = 120;

interface FigureLayout {
  /** Plan coordinates. */
  center: Point;
  facedWall: 'front' | 'left' | 'right';
}

/** Returns null if the floor is too small for `figure`. */
export function computeFigureLayout(
  figure: ScaleFigure,
  { size, controlPanelWall }: BuildableCabin,
): FigureLayout | null {
  const { cabinWidthMm, cabinDepthMm } = size;
  const { width, length } = FIGURE_SIZES_MM[figure];
  const center = { x: cabinWidthMm / 2, y: cabinDepthMm / 2 };
  const isPanelOnRight = controlPanelWall === 'right';

  if (figure === 'person') {
    // In the far corner of the Corner view, where the person hides the least.
    const offsetMm = Math.max((cabinWidthMm - width) / 2 - PERSON_WALL_GAP_MM, 0);
    const x = center.x + (isPanelOnRight ? offsetMm : -offsetMm);
    const y = cabinDepthMm - PERSON_WALL_GAP_MM - length / 2;
    return { center: { x, y }, facedWall: 'front' };
  }
  if (cabinWidthMm >= width && cabinDepthMm >= length) {
    return { center, facedWall: 'front' };
  }
  if (cabinWidthMm >= length && cabinDepthMm >= width) {
    return { center, facedWall: isPanelOnRight ? 'left' : 'right' };
  }
  return null;
}
