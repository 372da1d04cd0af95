import { listSurfaceOptions } from '@/domain/catalog/catalogChoices';
import type { Catalog, CatalogOption, Surface } from '@/types/api';
import type { CameraPreset, DesignValues, ProjectChanges, WallTarget } from '@/types/design';

import { SURFACE_STEPS } from './designLabels';
import { listSurfaceParts } from './designParts';
import { getWallOptionId, listFinishedWalls } from './walls';

export interface WizardStep {
  number: (typeof SURFACE_STEPS)[Surface];
  surface: Surface;
  cameraPreset: CameraPreset;
}

export const WIZARD_STEPS = [
  { number: SURFACE_STEPS.door, surface: 'door', cameraPreset: 'entrance' },
  { number: SURFACE_STEPS.wall, surface: 'wall', cameraPreset: 'corner' },
  { number: SURFACE_STEPS.ceiling, surface: 'ceiling', cameraPreset: 'ceilingUp' },
  { number: SURFACE_STEPS.floor, surface: 'floor', cameraPreset: 'floor' },
] as const satisfies WizardStep[];

export function findStep(stepNumber: number): WizardStep | undefined {
  return WIZARD_STEPS.find((step) => step.number === stepNumber);
}

export function hasSelection(values: DesignValues, surface: Surface): boolean {
  if (surface === 'ceiling' && values.ceilingUploadId !== null) {
    return true;
  }
  return listSurfaceParts(values).every(
    (part) => part.surface !== surface || part.getOptionId(values) !== null,
  );
}

export function findFirstIncompleteStep(values: DesignValues): WizardStep | undefined {
  return WIZARD_STEPS.find((step) => !hasSelection(values, step.surface));
}

/** Lists the options that can be chosen for `surface`, in the order that staff set. */
export function listActiveOptions(catalog: Catalog, surface: Surface): CatalogOption[] {
  return listSurfaceOptions(catalog, surface).filter((option) => option.active);
}

/** Returns the option on the walls of `wallTarget`, or null if they differ or have none. */
function getCommonWallOptionId(values: DesignValues, wallTarget: WallTarget): string | null {
  const optionIds = listFinishedWalls(values)
    .filter((side) => wallTarget === 'all' || (side === 'rear') === (wallTarget === 'rear'))
    .map((side) => getWallOptionId(values, side));
  return new Set(optionIds).size === 1 ? (optionIds[0] ?? null) : null;
}

export function getSelectedOptionId(
  values: DesignValues,
  surface: Surface,
  wallTarget: WallTarget,
): string | null {
  return {
    door: values.doorOptionId,
    wall: getCommonWallOptionId(values, wallTarget),
    ceiling: values.ceilingOptionId,
    floor: values.floorOptionId,
  }[surface];
}

function buildWallChanges(optionId: string, wallTarget: WallTarget): ProjectChanges {
  return {
    all: { wallOptionId: optionId, leftWallOptionId: null, rearWallOptionId: null, rightWallOptionId: null },
    sides: { leftWallOptionId: optionId, rightWallOptionId: optionId },
    rear: { rearWallOptionId: optionId },
  }[wallTarget];
}

/** Returns the changes that a tap on `option` makes. */
export function buildSelectionChanges(
  values: DesignValues,
  option: CatalogOption,
  wallTarget: WallTarget,
): ProjectChanges {
  switch (option.surface) {
    case 'door':
      // A door change resets the finish, so a tap on the current door must not count as one.
      return option.id === values.doorOptionId ? {} : { doorOptionId: option.id };
    case 'wall':
      return buildWallChanges(option.id, wallTarget);
    case 'ceiling':
      return { ceilingOptionId: option.id };
    case 'floor':
      return { floorOptionId: option.id };
  }
}
