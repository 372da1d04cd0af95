import compact from 'lodash/compact';

import { listSurfaceChoices } from '@/domain/quotation/surfaceChoices';
import type { CabinDesign } from '@/types/design';

/** The text alternative of a picture of `design`. */
export function describeDesign(design: CabinDesign): string {
  return listSurfaceChoices(design)
    .map(({ label, name, finish }) => `${label}: ${compact([name, finish]).join(', ')}.`)
    .join(' ');
}
