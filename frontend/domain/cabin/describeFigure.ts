import { resolveCabin } from '@/domain/cabinLayout/resolveCabin';
import { computeFigureLayout, FIGURE_SIZES_MM } from '@/domain/cabinLayout/scaleFigures';
import type { CabinDesign, LengthUnits, ScaleFigure } from '@/types/design';

import { formatDimensions, formatLength } from './lengths';

/** States the figure's size, and says so if the cabin is too small to show it. */
export function describeFigure(figure: ScaleFigure, design: CabinDesign, units: LengthUnits): string {
  const { width, length, height } = FIGURE_SIZES_MM[figure];
  if (figure === 'person') {
    return `Person, ${formatLength(height, units)} tall`;
  }
  const footprint = formatDimensions([width, length], units);
  return computeFigureLayout(figure, resolveCabin(design))
    ? `Wheelchair, ${footprint}`
    : `A wheelchair of ${footprint} doesn't fit in this cabin`;
}
