import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import type { CabinLayout } from '@/domain/cabinLayout/types';
import type { PartId } from '@/domain/design/designParts';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { type FittingChoice, listFittingChoices } from './fittingChoices';
import { computeAreaM2 } from './quantities';
import { listRegions } from './regions';
import { specifyFitting, specifySurface } from './specifications';
import { listSurfaceChoices, type SurfaceChoice } from './surfaceChoices';

interface RowFields {
  /** The letter that marks the row's parts in the drawings. */
  key: string;
  parts: PartId[];
  specification: string;
  /** 0 for a surface that is kept, and for a fitting that is mounted in front of a surface. */
  areaM2: number;
}

export interface SurfaceRow extends SurfaceChoice, RowFields {
  /** Null unless an option with a mass figure is to be fitted. */
  massKg: number | null;
}

export type FittingRow = FittingChoice & RowFields;
export type ScheduleRow = SurfaceRow | FittingRow;

export interface FinishSchedule {
  layout: CabinLayout;
  surfaces: SurfaceRow[];
  fittings: FittingRow[];
}

// Drawings skip I and O, which read as digits.
const KEY_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** The single source of the rows in the Summary and the documents. */
export function buildFinishSchedule(design: CabinDesign, units: LengthUnits): FinishSchedule {
  const layout = computeCabinLayout(design);
  const regions = listRegions(layout);

  const surfaces = listSurfaceChoices(design).map((choice, index): SurfaceRow => {
    const parts =
      choice.surface === 'wall' ? choice.walls.map((wall) => `${wall}Wall` as const) : [choice.part];
    const areaM2 = computeAreaM2(regions, parts);
    const massKgPerM2 = choice.isExisting ? null : (choice.option?.massKgPerM2 ?? null);
    return {
      ...choice,
      key: KEY_LETTERS.charAt(index),
      parts,
      specification: specifySurface(choice, layout, units),
      areaM2,
      massKg: massKgPerM2 === null ? null : massKgPerM2 * areaM2,
    };
  });
  const fittings = listFittingChoices(layout.cabin).map((choice, index) => ({
    ...choice,
    key: KEY_LETTERS.charAt(surfaces.length + index),
    parts: [choice.part],
    specification: specifyFitting(choice.part, layout, units),
    areaM2: computeAreaM2(regions, [choice.part]),
  }));
  return { layout, surfaces, fittings };
}

export function listScheduleRows({ surfaces, fittings }: FinishSchedule): ScheduleRow[] {
  return [...surfaces, ...fittings];
}

export function getScheduleRow(schedule: FinishSchedule, part: PartId): ScheduleRow {
  const row = listScheduleRows(schedule).find(({ parts }) => parts.includes(part));
  if (!row) {
    throw new Error(`The schedule has no row for part "${part}".`);
  }
  return row;
}

/** Returns the material of a row in a few words, for a caption or a key. */
export function getMaterialName({ part, name, finish }: ScheduleRow): string {
  return (part === 'door' || part === 'trim') && finish ? finish : name;
}
