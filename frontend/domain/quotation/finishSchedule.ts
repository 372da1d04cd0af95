import { formatDimensions } from '@/domain/cabin/lengths';
import { computeCabinLayout } from '@/domain/cabinLayout/computeCabinLayout';
import { getHeight, getWidth } from '@/domain/cabinLayout/shapes';
import type { CabinLayout } from '@/domain/cabinLayout/types';
import {
  CONTROL_PANEL_SIDE_LABELS,
  FINISH_LABELS,
  HANDRAIL_LABELS,
  MIRROR_LABELS,
  SURFACE_LABELS,
  SURFACE_STEPS,
} from '@/domain/design/designLabels';
import type { CatalogOption, Surface } from '@/types/api';
import type { CabinDesign, LengthUnits } from '@/types/design';

import { type CabinAreas, computeAreasM2, listHandrailLengthsMm } from './quantities';

export type SchedulePart = Surface | 'rearWall' | 'handrail' | 'mirror' | 'controlPanel' | 'trim';

export interface Swatch {
  /** Displayed when there is no image, or until it has loaded. */
  color: string;
  fileId: string | null;
}

export interface ScheduleRow {
  part: SchedulePart;
  label: string;
  name: string;
  finish: string | null;
  swatch: Swatch | null;
  areaM2: number | null;
  /** Set for a fitting that the design leaves out. */
  isOmitted?: boolean;
}

export interface SurfaceRow extends ScheduleRow {
  step: number;
  code: string | null;
  areaM2: number;
  /** Null without a selection, for a custom print, and for an option that has no mass figure. */
  massKg: number | null;
  isSelected: boolean;
  isDiscontinued: boolean;
  isCustomPrint: boolean;
}

export interface FinishSchedule {
  surfaces: SurfaceRow[];
  fittings: ScheduleRow[];
  /** The letter that marks each part in the drawings. An omitted fitting has none. */
  keys: Partial<Record<SchedulePart, string>>;
}

const KEY_LETTERS = 'ABCDEFGHJ'; // Drawings skip I, which reads as a 1.
const MIRROR_SWATCH: Swatch = { color: '#CFE6F7', fileId: null };
const OMITTED_FITTING = { name: 'None', finish: null, swatch: null, areaM2: null, isOmitted: true };

function getSwatch(source: Pick<CatalogOption, 'baseColor' | 'thumbnailFileId'> | null): Swatch | null {
  return source && { color: source.baseColor, fileId: source.thumbnailFileId };
}

function getDoorFinishFields({ doorFinish }: CabinDesign): Pick<ScheduleRow, 'finish' | 'swatch'> {
  return { finish: doorFinish?.name ?? null, swatch: getSwatch(doorFinish) };
}

function buildSurfaceRow(surface: Surface, option: CatalogOption | null, areaM2: number): SurfaceRow {
  const massKgPerM2 = option?.massKgPerM2 ?? null;
  return {
    part: surface,
    step: SURFACE_STEPS[surface],
    label: SURFACE_LABELS[surface],
    name: option?.name ?? 'Not selected',
    code: option && option.code,
    finish: option && FINISH_LABELS[option.material],
    swatch: getSwatch(option),
    areaM2,
    massKg: massKgPerM2 === null ? null : massKgPerM2 * areaM2,
    isSelected: option !== null,
    isDiscontinued: option?.active === false,
    isCustomPrint: false,
  };
}

function listSurfaceRows(design: CabinDesign, areas: CabinAreas, hasRearWallRow: boolean): SurfaceRow[] {
  const ceilingRow = buildSurfaceRow('ceiling', design.ceiling, areas.ceiling);
  const wallRows: SurfaceRow[] = hasRearWallRow
    ? [
        { ...buildSurfaceRow('wall', design.walls.left, areas.sideWalls), label: 'Side walls' },
        {
          ...buildSurfaceRow('wall', design.walls.rear, areas.rearWall),
          part: 'rearWall',
          label: 'Rear wall',
        },
      ]
    : [buildSurfaceRow('wall', design.walls.left, areas.sideWalls + areas.rearWall)];

  return [
    { ...buildSurfaceRow('door', design.door, areas.door), ...getDoorFinishFields(design) },
    ...wallRows,
    design.print
      ? { ...ceilingRow, name: 'Custom print', finish: 'Backlit', isSelected: true, isCustomPrint: true }
      : ceilingRow,
    buildSurfaceRow('floor', design.floor, areas.floor),
  ];
}

function listFittingRows(
  design: CabinDesign,
  layout: CabinLayout,
  areas: CabinAreas,
  units: LengthUnits,
): ScheduleRow[] {
  const metalFields = { ...getDoorFinishFields(design), areaM2: null };
  const handrailLengths = formatDimensions(listHandrailLengthsMm(layout), units, ' + ');
  const handrailFields = design.handrailStyle !== 'none' && {
    ...metalFields,
    name: `${HANDRAIL_LABELS[design.handrailStyle]}, ${handrailLengths}`,
  };
  const { mirror } = layout.walls.rear;
  const mirrorFields = mirror && {
    name: `${MIRROR_LABELS[design.mirrorStyle]}, ${formatDimensions([getWidth(mirror), getHeight(mirror)], units)}`,
    finish: FINISH_LABELS.mirror,
    swatch: MIRROR_SWATCH,
    areaM2: areas.mirror,
  };
  const controlPanelName = `${CONTROL_PANEL_SIDE_LABELS[design.controlPanelSide]} wall`;
  const trimName = design.print ? 'Front wall, skirting, print surround' : 'Front wall and skirting';

  return [
    { part: 'handrail', label: 'Handrail', ...(handrailFields || OMITTED_FITTING) },
    { part: 'mirror', label: 'Mirror', ...(mirrorFields ?? OMITTED_FITTING) },
    { part: 'controlPanel', label: 'Control panel', ...metalFields, name: controlPanelName },
    { part: 'trim', label: 'Trim', ...metalFields, name: trimName, areaM2: areas.trim },
  ];
}

export function hasSeparateRearWall({ walls }: CabinDesign): boolean {
  return walls.rear?.id !== walls.left?.id;
}

/** The single source of the rows in the Summary, the comparison and the PDF. */
export function buildFinishSchedule(
  design: CabinDesign,
  units: LengthUnits,
  { hasRearWallRow = hasSeparateRearWall(design) } = {},
): FinishSchedule {
  const layout = computeCabinLayout(design);
  const areas = computeAreasM2(layout, { hasCustomPrint: design.print !== null });
  const surfaces = listSurfaceRows(design, areas, hasRearWallRow);
  const fittings = listFittingRows(design, layout, areas, units);
  const keyedRows = [...surfaces, ...fittings].filter((row) => !row.isOmitted);
  return {
    surfaces,
    fittings,
    keys: Object.fromEntries(keyedRows.map((row, index) => [row.part, KEY_LETTERS.charAt(index)])),
  };
}
