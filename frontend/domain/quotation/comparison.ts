import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import unzip from 'lodash/unzip';

import { buildAccessibilityChecklist } from '@/domain/cabin/accessibility/checklist';
import { type CabinSetting, listCabinSettings, SIZE_LABEL } from '@/domain/cabin/cabinDetails';
import { WALL_SIDES } from '@/domain/design/walls';
import { DEFAULT_PRINT_TRANSFORM } from '@/domain/images/printFraming';
import type { CabinDesign, LengthUnits } from '@/types/design';
import type { DocumentContent } from '@/types/documentRecord';

import { describeMass } from './massEstimate';
import {
  groupWalls,
  listSurfaceChoices,
  type SurfaceChoice,
  type Swatch,
  type WallGroup,
} from './surfaceChoices';

export type ComparedContent = Pick<DocumentContent, 'design' | 'notes' | 'accessibilityStandard'>;

export interface ComparisonCell extends Omit<CabinSetting, 'label'> {
  swatch?: Swatch | null;
  /** Present in a surface's row, except where that wall is an entrance. */
  surface?: SurfaceChoice;
}

export interface ComparisonRow {
  label: string;
  /** A `result` follows from the other rows. */
  kind: 'surface' | 'setting' | 'notes' | 'result';
  /** One for each design. */
  cells: ComparisonCell[];
  isDifferent: boolean;
}

/** One design's part of a row. */
interface Entry extends ComparisonCell, Pick<ComparisonRow, 'label' | 'kind'> {
  /** Values that are not displayed in the cell but make a difference. */
  identity?: unknown;
}

export const MAX_COMPARED_DESIGN_COUNT = 3;
export const MASS_LABEL = 'Estimated finish mass';

function buildSurfaceEntry(label: string, surface: SurfaceChoice | undefined, { print }: CabinDesign): Entry {
  if (!surface) {
    return { label, kind: 'surface', value: 'Entrance', isAbsent: true };
  }
  const { name, finish, swatch, isDiscontinued, isCustomPrint, option } = surface;
  const identity = isCustomPrint
    ? [print?.fileId, print?.transform ?? DEFAULT_PRINT_TRANSFORM]
    : pick(option, 'id', 'code', 'layout', 'thicknessMm', 'fireClass', 'massKgPerM2');
  return {
    label,
    kind: 'surface',
    value: name,
    finish: finish ?? undefined,
    swatch,
    isDiscontinued,
    surface,
    identity,
  };
}

function listSurfaceEntries(design: CabinDesign, wallGroups: WallGroup[]): Entry[] {
  const [wallChoices, otherChoices] = partition(
    listSurfaceChoices(design),
    ({ surface }) => surface === 'wall',
  );
  const [doorEntry, ...laterEntries] = otherChoices.map((choice) =>
    buildSurfaceEntry(choice.label, choice, design),
  );
  const wallEntries = wallGroups.map(({ label, walls }) =>
    buildSurfaceEntry(
      label,
      wallChoices.find((choice) => walls.some((wall) => choice.walls.includes(wall))),
      design,
    ),
  );
  return compact([doorEntry, ...wallEntries, ...laterEntries]);
}

/** Every design gives the same labels in the same order. */
function listEntries(
  { design, notes, accessibilityStandard }: ComparedContent,
  wallGroups: WallGroup[],
  units: LengthUnits,
): Entry[] {
  const { summary } = buildAccessibilityChecklist(design, accessibilityStandard, units);
  return [
    ...listSurfaceEntries(design, wallGroups),
    ...listCabinSettings(design, units).map((setting): Entry => ({ ...setting, kind: 'setting' })),
    { label: 'Notes', kind: 'notes', value: notes.trim() || 'None', isAbsent: !notes.trim() },
    { label: MASS_LABEL, kind: 'result', value: describeMass(design, units) },
    { label: 'Accessibility', kind: 'result', value: summary },
  ];
}

function getComparedValues({ value, finish, swatch, isDiscontinued, identity }: Entry): unknown[] {
  return [value, finish, swatch, isDiscontinued, identity];
}

/** Compares the cabins as they would be built. A row is omitted if no design has its subject. */
export function compareDesigns(contents: ComparedContent[], units: LengthUnits): ComparisonRow[] {
  // Walls share a row if no design distinguishes them.
  const wallGroups = groupWalls(WALL_SIDES, (wall) =>
    contents.map(({ design }) => design.secondEntranceWall === wall || design.walls[wall]?.id),
  );
  return unzip(contents.map((content) => listEntries(content, wallGroups, units))).flatMap((cells) => {
    const [firstCell] = cells;
    if (!firstCell || cells.every(({ isAbsent }) => isAbsent)) {
      return [];
    }
    const isDifferent = cells.some((cell) => !isEqual(getComparedValues(cell), getComparedValues(firstCell)));
    return { label: firstCell.label, kind: firstCell.kind, cells, isDifferent };
  });
}

/** Returns the cabin size if every design has the same. */
export function findCommonSize(rows: ComparisonRow[]): string | undefined {
  return rows.find(({ label, isDifferent }) => label === SIZE_LABEL && !isDifferent)?.cells[0]?.value;
}

export function listMasses(rows: ComparisonRow[]): string[] {
  return rows.find(({ label }) => label === MASS_LABEL)?.cells.map(({ value }) => value) ?? [];
}

export function describeCell({ value, finish, surface, isDiscontinued }: ComparisonCell): string {
  // The finish of a wall, ceiling or floor follows from its option.
  const isFinishChosen = !surface || surface.part === 'door';
  return compact([value, isFinishChosen && finish, isDiscontinued && 'Discontinued']).join(', ');
}
