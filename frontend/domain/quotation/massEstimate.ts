import type { CabinDesign, LengthUnits } from '@/types/design';
import { formatList } from '@/utils/formatList';

import { buildFinishSchedule, type SurfaceRow } from './finishSchedule';
import { formatTotalMass } from './quantities';

export interface MassEstimate {
  /** Null when no surface has a mass figure. */
  total: string | null;
  /** Names what the total leaves out. */
  note: string;
}

export function estimateFinishMass(surfaces: SurfaceRow[], units: LengthUnits): MassEstimate {
  const massesKg = surfaces.flatMap((row) => row.massKg ?? []);
  const excludedLabels = surfaces
    .filter((row) => row.massKg === null)
    .map(({ label, isExisting }) => `${isExisting ? 'existing ' : ''}${label.toLowerCase()}`);
  const exclusions = formatList([...excludedLabels, 'fittings', 'trim']);
  return {
    total: massesKg.length > 0 ? formatTotalMass(massesKg, units) : null,
    note: `Not included: ${exclusions}. Finishes affect the lift’s balance, so confirm the total with your lift supplier.`,
  };
}

/** Tests whether a surface that is to be supplied has no mass figure, so that the total is too low. */
export function isMassPartial(surfaces: SurfaceRow[]): boolean {
  return surfaces.some(({ massKg, isExisting }) => massKg === null && !isExisting);
}

/** The total for comparing designs, where there is no room for the note. */
export function describeMass(design: CabinDesign, units: LengthUnits): string {
  const { surfaces } = buildFinishSchedule(design, units);
  const { total } = estimateFinishMass(surfaces, units);
  if (total === null) {
    return 'No figure';
  }
  return isMassPartial(surfaces) ? `${total} (partial)` : total;
}
