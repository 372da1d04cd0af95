import { listSurfaceOptions } from '@/domain/catalog/catalogChoices';
import { listOwnMaterials } from '@/domain/materials/ownMaterials';
import type { Catalog, CatalogOption, Surface } from '@/types/api';
import type { CameraPreset, DesignValues, ProjectChanges, WallSide } from '@/types/design';

import { SURFACE_STEPS } from './designLabels';
import { listSurfaceParts } from './designParts';
import { getWallOptionId, listFinishedWalls, WALL_OPTION_FIELDS } from './walls';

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

const FIELDS_BY_SURFACE: Record<Surface, readonly (keyof DesignValues)[]> = {
  door: ['doorOptionId', 'doorFinish'],
  wall: [...WALL_OPTION_FIELDS, 'wallLayout'],
  ceiling: ['ceilingOptionId', 'ceilingUploadId', 'printTransform'],
  floor: ['floorOptionId'],
};

export function findStep(stepNumber: number): WizardStep | undefined {
  return WIZARD_STEPS.find((step) => step.number === stepNumber);
}

/** Returns the first step that sets a field of `changes`, or undefined if they are all of Size & fittings. */
export function findChangedStep(changes: ProjectChanges): WizardStep | undefined {
  return WIZARD_STEPS.find(({ surface }) => FIELDS_BY_SURFACE[surface].some((name) => name in changes));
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

/** Lists the options that can be chosen for `surface`: own materials, then the order that staff set. */
export function listActiveOptions(catalog: Catalog, surface: Surface): CatalogOption[] {
  return [
    ...listOwnMaterials(catalog).filter((material) => material.surface === surface),
    ...listSurfaceOptions(catalog, surface).filter((option) => option.active),
  ];
}

/** For the Walls step, returns the option that `targetWalls` share, or null if they differ. */
export function getSelectedOptionId(
  values: DesignValues,
  surface: Surface,
  targetWalls: WallSide[],
): string | null {
  if (surface !== 'wall') {
    return values[`${surface}OptionId`];
  }
  const [optionId = null, ...otherOptionIds] = targetWalls.map((side) => getWallOptionId(values, side));
  return otherOptionIds.every((id) => id === optionId) ? optionId : null;
}

/** A choice for some walls sets only their overrides, so it merges with another phone's choice for the others. */
function buildWallChanges(values: DesignValues, optionId: string, targetWalls: WallSide[]): ProjectChanges {
  if (listFinishedWalls(values).every((side) => targetWalls.includes(side))) {
    return {
      wallOptionId: optionId,
      leftWallOptionId: null,
      rearWallOptionId: null,
      rightWallOptionId: null,
    };
  }
  return Object.fromEntries(targetWalls.map((side) => [`${side}WallOptionId`, optionId]));
}

/** Returns the changes that a tap on `option` makes. */
export function buildSelectionChanges(
  values: DesignValues,
  option: CatalogOption,
  targetWalls: WallSide[],
): ProjectChanges {
  switch (option.surface) {
    case 'door':
      // A door change resets the finish, so a tap on the current door must not count as one.
      return option.id === values.doorOptionId ? {} : { doorOptionId: option.id };
    case 'wall':
      return buildWallChanges(values, option.id, targetWalls);
    case 'ceiling':
      return { ceilingOptionId: option.id };
    case 'floor':
      return { floorOptionId: option.id };
  }
}
