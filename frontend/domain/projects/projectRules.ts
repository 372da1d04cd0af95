import isEqual from 'lodash/isEqual';
import isUndefined from 'lodash/isUndefined';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

import { WALL_OPTION_FIELDS } from '@/domain/design/walls';
import { findFirstIncompleteStep } from '@/domain/design/wizardSteps';
import { createTextSchema } from '@/domain/textSchema';
import type { Catalog, Project } from '@/types/api';
import type { DesignValues, ProjectChanges } from '@/types/design';

import {
  DEFAULT_PROJECT_VALUES,
  expandToGroups,
  getFieldGroup,
  listAssignedFields,
  PROJECT_FIELD_NAMES,
  PROJECT_FIELDS,
} from './projectFields';
import { resolveSavedPrint } from './projectPrints';
import { assignProjectValues } from './projectValues';

export const MAX_PROJECT_NAME_LENGTH = 60;

export const projectNameSchema = createTextSchema(MAX_PROJECT_NAME_LENGTH).min(
  1,
  'Enter a name for the project.',
);

const DESIGN_VALUE_FIELDS = [
  ...PROJECT_FIELD_NAMES.filter((name): name is keyof DesignValues => PROJECT_FIELDS[name].kind === 'design'),
  'lightsOn',
  'accessibilityStandard',
] as const;

export function pickDesignValues(values: DesignValues): DesignValues {
  return pick(values, DESIGN_VALUE_FIELDS);
}

export const DEFAULT_DESIGN_VALUES = pickDesignValues(DEFAULT_PROJECT_VALUES);

export function hasAllSurfaces(values: DesignValues): boolean {
  return findFirstIncompleteStep(values) === undefined;
}

/** False when `changes` holds only auxiliary fields, which do not advance `updatedAt`. */
export function isContentChange(changes: ProjectChanges): boolean {
  return listAssignedFields(changes).some((name) => PROJECT_FIELDS[name].kind !== 'auxiliary');
}

/** Defaults an absent `doorFinish` to the door's first. A given one is kept, even if staff have removed it. */
export function resolveDoorFinish(
  { doorOptionId, doorFinish }: Pick<ProjectChanges, 'doorOptionId' | 'doorFinish'>,
  catalog: Catalog | undefined,
): string | null {
  if (!doorOptionId) {
    return null;
  }
  return doorFinish ?? catalog?.options.find(({ id }) => id === doorOptionId)?.finishes[0] ?? null;
}

function resolveCeiling(
  project: Project,
  changes: ProjectChanges,
): Pick<Project, 'ceilingOptionId' | 'ceilingUploadId' | 'printTransform'> {
  const { ceilingOptionId, ceilingUploadId, printTransform } = { ...project, ...changes };
  if (changes.ceilingOptionId || !ceilingUploadId) {
    return { ceilingOptionId, ceilingUploadId: null, printTransform: null };
  }
  const isSamePrint = ceilingUploadId === project.ceilingUploadId;
  return {
    ceilingOptionId: null,
    ceilingUploadId,
    printTransform: isSamePrint ? printTransform : (changes.printTransform ?? null),
  };
}

/** Expands `changes` to whole field groups and omits every group whose values `project` already has. */
export function normalizeProjectChanges(
  project: Project,
  changes: ProjectChanges,
  catalog: Catalog | undefined,
): ProjectChanges {
  const definedChanges: ProjectChanges = omitBy(changes, isUndefined);
  // An edit can request only Complete; Draft follows from a design change, so it must never be sent.
  const currentValues = { ...project, status: project.status === 'Complete' ? project.status : undefined };
  const ceiling = resolveCeiling(project, definedChanges);
  const savedPrint = resolveSavedPrint(project, ceiling.ceilingUploadId);
  const nextValues = { ...currentValues, ...definedChanges, ...ceiling, ...savedPrint };
  if (nextValues.doorOptionId !== project.doorOptionId || nextValues.doorFinish !== project.doorFinish) {
    // Passing only the requested finish makes a door change reset the finish.
    nextValues.doorFinish = resolveDoorFinish({ ...nextValues, doorFinish: changes.doorFinish }, catalog);
  }
  const changedFields = PROJECT_FIELD_NAMES.filter((name) => !isEqual(nextValues[name], currentValues[name]));
  // A choice for all walls must also clear an override from another phone that this one has not fetched yet.
  const isWallChange = WALL_OPTION_FIELDS.some((name) => changedFields.includes(name));
  const storedValues = { ...nextValues, ...omit(project.unrecognizedValues, changedFields) };
  return {
    ...(isWallChange && pick(definedChanges, WALL_OPTION_FIELDS)),
    ...pick(storedValues, expandToGroups(changedFields)),
  };
}

/** Applies normalized `changes` as the server applies its newest edit. Does not set `updatedAt`. */
export function applyProjectChanges(project: Project, changes: ProjectChanges): Project {
  const changedFields = listAssignedFields(changes);
  const isDesignChange = changedFields.some((name) => PROJECT_FIELDS[name].kind === 'design');
  const updatedProject = assignProjectValues(project, {
    ...(isDesignChange && { thumbnailFileId: null }),
    ...changes,
    ...(changedFields.map(getFieldGroup).includes('ceiling') && resolveCeiling(project, changes)),
  });
  const isFinished = changes.status === 'Complete' || (project.status === 'Complete' && !isDesignChange);
  return { ...updatedProject, status: isFinished && hasAllSurfaces(updatedProject) ? 'Complete' : 'Draft' };
}
