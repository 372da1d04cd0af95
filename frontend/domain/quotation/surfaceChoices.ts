import groupBy from 'lodash/groupBy';

import { getSelectionStatus } from '@/domain/cabinLayout/selection';
import { FINISH_LABELS, SURFACE_LABELS, SURFACE_STEPS } from '@/domain/design/designLabels';
import { listSurfaceParts, type SurfacePart, type SurfacePartId } from '@/domain/design/designParts';
import { describeWalls, listFinishedWalls, WALL_SIDES } from '@/domain/design/walls';
import type { CatalogOption, Surface } from '@/types/api';
import type { CabinDesign, WallSide } from '@/types/design';

export interface Swatch {
  /** Displayed when there is no image, or until it has loaded. */
  color: string;
  fileId: string | null;
}

/** What was chosen for a surface, or for several walls that share an option. */
export interface SurfaceChoice {
  /** For several walls, the first of them. */
  part: SurfacePartId;
  surface: Surface;
  walls: WallSide[];
  step: number;
  label: string;
  option: CatalogOption | null;
  name: string;
  code: string | null;
  finish: string | null;
  swatch: Swatch | null;
  isSelected: boolean;
  /** "Keep existing" was chosen. */
  isExisting: boolean;
  isOwnSample: boolean;
  isDiscontinued: boolean;
  isCustomPrint: boolean;
}

export type WallGroup = Pick<SurfaceChoice, 'label' | 'walls'>;

export function getSwatch(
  source: Pick<CatalogOption, 'baseColor' | 'thumbnailFileId'> | null,
): Swatch | null {
  return source && { color: source.baseColor, fileId: source.thumbnailFileId };
}

/** Tests whether a new material is to be fitted. */
export function isSupplied({ isSelected, isExisting }: SurfaceChoice): boolean {
  return isSelected && !isExisting;
}

function describeOption({ id, label, surface }: SurfacePart, option: CatalogOption | null): SurfaceChoice {
  const status = getSelectionStatus(option);
  const product = status === 'selected' ? option : null;
  const isOwnSample = Boolean(option?.ownerId);
  return {
    part: id,
    surface,
    walls: WALL_SIDES.filter((side) => id === `${side}Wall`),
    step: SURFACE_STEPS[surface],
    label,
    option,
    name: option ? `${option.name}${isOwnSample ? ' (own sample)' : ''}` : 'Not selected',
    code: product?.code || null,
    finish: product && FINISH_LABELS[product.material],
    swatch: getSwatch(option),
    isSelected: status !== 'unselected',
    isExisting: status === 'existing',
    isOwnSample,
    // An own sample is inactive once its owner has removed it from the grid, which says nothing about supply.
    isDiscontinued: product?.active === false && !isOwnSample,
    isCustomPrint: false,
  };
}

export function describeSurface(part: SurfacePart, design: CabinDesign): SurfaceChoice {
  const { door, doorFinish, print } = design;
  if (part.id === 'ceiling' && print) {
    const printFields = { name: 'Custom print', finish: 'Backlit', isSelected: true, isCustomPrint: true };
    return { ...describeOption(part, null), ...printFields };
  }
  const choice = describeOption(part, part.getOption(design));
  if (part.id !== 'door' || !door || choice.isExisting) {
    return choice;
  }
  const isFinishOffered = !doorFinish || (doorFinish.active && door.finishes.includes(doorFinish.name));
  return {
    ...choice,
    finish: doorFinish?.name ?? null,
    swatch: getSwatch(doorFinish),
    isDiscontinued: choice.isDiscontinued || !isFinishOffered,
  };
}

/** Groups the `walls` for which `getIdentity` is equal, and labels each group. */
export function groupWalls(
  walls: readonly WallSide[],
  getIdentity: (wall: WallSide) => unknown,
): WallGroup[] {
  const groups = Object.values(groupBy(walls, (wall) => JSON.stringify([getIdentity(wall)])));
  return groups.map((group) => ({
    label: groups.length === 1 ? SURFACE_LABELS.wall : describeWalls(group),
    walls: group,
  }));
}

/** Lists the choices in the order of the wizard's steps. Walls with the same option are one choice. */
export function listSurfaceChoices(design: CabinDesign): SurfaceChoice[] {
  const wallGroups = groupWalls(listFinishedWalls(design), (wall) => design.walls[wall]?.id);
  const choices = listSurfaceParts(design).map((part) => describeSurface(part, design));
  return choices.flatMap((choice) =>
    choice.surface === 'wall'
      ? wallGroups
          .filter(({ walls }) => walls[0] === choice.walls[0])
          .map((group) => ({ ...choice, ...group }))
      : choice,
  );
}
