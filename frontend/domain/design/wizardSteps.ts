import { listSurfaceOptions } from '@/domain/catalog/catalogChoices';
import type { Catalog, CatalogOption, Surface } from '@/types/api';
import type { CameraPreset, DesignValues, ProjectChanges, WallTarget } from '@/types/design';

import { SURFACE_STEPS } from './designLabels';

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
  const selectedIds = {
    door: values.doorOptionId,
    wall: values.wallOptionId,
    ceiling: values.ceilingOptionId ?? values.ceilingUploadId,
    floor: values.floorOptionId,
  };
  return selectedIds[surface] !== null;
}

export function findFirstIncompleteStep(values: DesignValues): WizardStep | undefined {
  return WIZARD_STEPS.find((step) => !hasSelection(values, step.surface));
}

/** Lists the options that can be chosen for `surface`, in the order that staff set. */
export function listActiveOptions(catalog: Catalog, surface: Surface): CatalogOption[] {
  return listSurfaceOptions(catalog, surface).filter((option) => option.active);
}

/** Returns the option on the walls of `wallTarget`, or null if they differ or have none. */
export function getWallOptionId(values: DesignValues, wallTarget: WallTarget): string | null {
  const sides = values.wallOptionId;
  const rear = values.rearWallOptionId ?? sides;
  return { sides, rear, all: sides === rear ? sides : null }[wallTarget];
}

export function getSelectedOptionId(
  values: DesignValues,
  surface: Surface,
  wallTarget: WallTarget,
): string | null {
  return {
    door: values.doorOptionId,
    wall: getWallOptionId(values, wallTarget),
    ceiling: values.ceilingOptionId,
    floor: values.floorOptionId,
  }[surface];
}

function buildWallChanges(values: DesignValues, optionId: string, wallTarget: WallTarget): ProjectChanges {
  const sides = wallTarget === 'rear' ? getWallOptionId(values, 'sides') : optionId;
  const rear = wallTarget === 'sides' ? getWallOptionId(values, 'rear') : optionId;
  return { wallOptionId: sides, rearWallOptionId: rear === sides ? null : rear };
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
      return buildWallChanges(values, option.id, wallTarget);
    case 'ceiling':
      return { ceilingOptionId: option.id };
    case 'floor':
      return { floorOptionId: option.id };
  }
}
