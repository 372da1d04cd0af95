import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { formatDimensions } from '@/domain/cabin/lengths';
import { getHeight, getWidth, type Rectangle } from '@/domain/cabinLayout/shapes';
import { WALL_NAMES, type WallName } from '@/domain/cabinLayout/types';
import type { LengthUnits } from '@/types/design';

import { type FinishSchedule, getMaterialName, getScheduleRow } from './finishSchedule';
import { MM2_PER_M2 } from './quantities';
import { listWallRegions, type Region, type RegionKind } from './regions';

/** The panels of one wall that have the same finish and nominal size. */
export interface PanelRow {
  mark: string;
  wall: WallName;
  /** The key of the panels' row in the finish schedule. */
  key: string;
  code: string | null;
  finish: string;
  widthMm: number;
  heightMm: number;
  /** Of one panel. */
  areaM2: number;
  /** One for each panel in a cabin, in elevation coordinates. */
  outlines: Rectangle[];
}

export const PANEL_AREA_DECIMALS = 3;

const MARK_PREFIXES: [RegionKind, string][] = [
  ['panel', 'P'],
  ['pane', 'G'],
  ['mirror', 'M'],
];

function getNominalSize({ outline }: Region): Pick<PanelRow, 'widthMm' | 'heightMm'> {
  return { widthMm: Math.round(getWidth(outline)), heightMm: Math.round(getHeight(outline)) };
}

function listWallRows(
  schedule: FinishSchedule,
  wall: WallName,
  kind: RegionKind,
  units: LengthUnits,
): Omit<PanelRow, 'mark'>[] {
  // Sizes are compared as printed, because 914 and 915 mm are both 36 in.
  const getPanelType = ({ part, outline }: Region): string =>
    `${part} ${formatDimensions([getWidth(outline), getHeight(outline)], units)}`;
  const regions = sortBy(
    listWallRegions(schedule.layout, wall).filter(
      (region) => region.kind === kind && region.status === 'selected',
    ),
    ({ outline }) => outline.left,
    ({ outline }) => -outline.top,
  );
  return uniqBy(regions, getPanelType).map((region) => {
    const row = getScheduleRow(schedule, region.part);
    const material = kind === 'mirror' ? row.label : getMaterialName(row);
    const { widthMm, heightMm } = getNominalSize(region);
    return {
      wall,
      key: row.key,
      code: 'code' in row ? row.code : null,
      finish: row.isDiscontinued ? `${material} (Discontinued)` : material,
      widthMm,
      heightMm,
      areaM2: (widthMm * heightMm) / MM2_PER_M2,
      outlines: regions
        .filter((other) => getPanelType(other) === getPanelType(region))
        .map(({ outline }) => outline),
    };
  });
}

/** Lists the wall panels, glass panes and mirror to be made, clockwise from the door. */
export function buildPanelSchedule(schedule: FinishSchedule, units: LengthUnits): PanelRow[] {
  return MARK_PREFIXES.flatMap(([kind, prefix]) =>
    WALL_NAMES.flatMap((wall) => listWallRows(schedule, wall, kind, units)).map((row, index) => ({
      ...row,
      mark: `${prefix}${index + 1}`,
    })),
  );
}
