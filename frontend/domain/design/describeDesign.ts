import compact from 'lodash/compact';

import { buildFinishSchedule, type SurfaceRow } from '@/domain/quotation/finishSchedule';
import type { CabinDesign } from '@/types/design';

export function listSurfaces(design: CabinDesign): SurfaceRow[] {
  // The units affect only the fittings.
  return buildFinishSchedule(design, 'millimeters').surfaces;
}

/** The text alternative of a picture of `design`. */
export function describeDesign(design: CabinDesign): string {
  return listSurfaces(design)
    .map(({ label, name, finish }) => `${label}: ${compact([name, finish]).join(', ')}.`)
    .join(' ');
}
