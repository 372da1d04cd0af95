import isEqual from 'lodash/isEqual';
import zipWith from 'lodash/zipWith';

import { listCabinDetails } from '@/domain/cabin/cabinDetails';
import { getWheelchairGuidance } from '@/domain/cabin/wheelchairGuidance';
import { DEFAULT_PRINT_TRANSFORM } from '@/domain/images/printFraming';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { buildFinishSchedule, hasSeparateRearWall, type SurfaceRow } from './finishSchedule';
import { estimateFinishMass } from './massEstimate';

export interface ComparisonCell {
  label: string;
  value: string;
  /** Present in the rows of the finish schedule. */
  surface?: SurfaceRow;
}

export interface ComparisonRow {
  label: string;
  cells: [ComparisonCell, ComparisonCell];
  isDifferent: boolean;
}

function listCells(design: CabinDesign, units: LengthUnits, hasRearWallRow: boolean): ComparisonCell[] {
  const { surfaces } = buildFinishSchedule(design, units, { hasRearWallRow });
  return [
    ...surfaces.map((surface) => ({ label: surface.label, value: surface.name, surface })),
    ...listCabinDetails(design, units),
    { label: 'Estimated finish mass', value: estimateFinishMass(surfaces, units).total ?? 'No figure' },
    { label: 'Wheelchair access', value: getWheelchairGuidance(design, units).title },
  ];
}

/** A surface's area and mass follow from the size, which has its own row, so they are not compared. */
function getComparedValues({ value, surface }: ComparisonCell, { print }: CabinDesign): unknown[] {
  const framedPrint = surface?.isCustomPrint && [print?.fileId, print?.transform ?? DEFAULT_PRINT_TRANSFORM];
  return [value, surface?.code, surface?.finish, framedPrint];
}

export function compareDesigns(
  [first, second]: [CabinDesign, CabinDesign],
  units: LengthUnits,
): ComparisonRow[] {
  const hasRearWallRow = [first, second].some(hasSeparateRearWall);
  return zipWith(
    listCells(first, units, hasRearWallRow),
    listCells(second, units, hasRearWallRow),
    (firstCell, secondCell) => ({
      label: firstCell.label,
      cells: [firstCell, secondCell],
      isDifferent: !isEqual(getComparedValues(firstCell, first), getComparedValues(secondCell, second)),
    }),
  );
}
