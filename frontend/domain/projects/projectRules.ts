import isEqual from 'lodash/isEqual';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

import { findFirstIncompleteStep } from '@/domain/design/wizardSteps';
import { createTextSchema } from '@/domain/textSchema';
import type { Catalog, Project } from '@/types/api';
import type { DesignValues, ProjectChanges } from '@/types/design';

const MAX_PROJECT_NAME_LENGTH = 60;
const COPY_NAME_SUFFIX = ' copy';

export const projectNameSchema = createTextSchema(MAX_PROJECT_NAME_LENGTH).min(
  1,
  'Enter a name for the project.',
);

export const DEFAULT_DESIGN_VALUES: DesignValues = {
  cabinWidthMm: 1100,
  cabinDepthMm: 1400,
  cabinHeightMm: 2300,
  doorWidthMm: 900,
  doorHeightMm: 2000,
  doorOptionId: null,
  doorFinish: null,
  wallOptionId: null,
  rearWallOptionId: null,
  ceilingOptionId: null,
  ceilingUploadId: null,
  printTransform: null,
  floorOptionId: null,
  handrailStyle: 'round',
  mirrorStyle: 'half',
  controlPanelSide: 'left',
  colorTemperatureKelvin: 4000,
  lightsOn: true,
};

// The server merges edits by field group, and an edit replaces its whole group.
const CEILING_GROUP = ['ceilingOptionId', 'ceilingUploadId', 'printTransform'] as const;
/** A change to one of these groups returns a Complete project to Draft and clears its thumbnail. */
const DESIGN_GROUPS = [
  ['cabinWidthMm', 'cabinDepthMm', 'cabinHeightMm', 'doorWidthMm', 'doorHeightMm'],
  ['doorOptionId', 'doorFinish'],
  ['wallOptionId'],
  ['rearWallOptionId'],
  CEILING_GROUP,
  ['floorOptionId'],
  ['handrailStyle'],
  ['mirrorStyle'],
  ['controlPanelSide'],
  ['colorTemperatureKelvin'],
] as const;
const FIELD_GROUPS: readonly (readonly (keyof ProjectChanges)[])[] = [
  ...DESIGN_GROUPS,
  ['name'],
  ['notes'],
  ['lightsOn'],
  ['status'],
  ['currentStep'],
  ['thumbnailFileId'],
];
const DESIGN_FIELDS = DESIGN_GROUPS.flat();

function hasAnyField(changes: ProjectChanges, fields: readonly (keyof ProjectChanges)[]): boolean {
  return fields.some((field) => field in changes);
}

export function pickDesignValues(values: DesignValues): DesignValues {
  return pick(values, [...DESIGN_FIELDS, 'lightsOn']);
}

export function hasAllSurfaces(values: DesignValues): boolean {
  return findFirstIncompleteStep(values) === undefined;
}

/** False when `changes` holds only the wizard step or the thumbnail, which do not advance `updatedAt`. */
export function isContentChange(changes: ProjectChanges): boolean {
  return Object.keys(changes).some((field) => field !== 'currentStep' && field !== 'thumbnailFileId');
}

export function createCopyName(name: string): string {
  const codePoints = Array.from(name).slice(0, MAX_PROJECT_NAME_LENGTH - COPY_NAME_SUFFIX.length);
  return codePoints.join('').trimEnd() + COPY_NAME_SUFFIX;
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
): Pick<Project, (typeof CEILING_GROUP)[number]> {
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
  const nextValues = { ...currentValues, ...definedChanges, ...resolveCeiling(project, definedChanges) };
  if (nextValues.doorOptionId !== project.doorOptionId || nextValues.doorFinish !== project.doorFinish) {
    // Passing only the requested finish makes a door change reset the finish.
    nextValues.doorFinish = resolveDoorFinish({ ...nextValues, doorFinish: changes.doorFinish }, catalog);
  }
  const changedGroups = FIELD_GROUPS.filter((group) =>
    group.some((field) => !isEqual(nextValues[field], currentValues[field])),
  );
  return pick(nextValues, changedGroups.flat());
}

/** Applies normalized `changes` as the server applies its newest edit. Does not set `updatedAt`. */
export function applyProjectChanges(project: Project, changes: ProjectChanges): Project {
  const isDesignChange = hasAnyField(changes, DESIGN_FIELDS);
  const updatedProject = {
    ...project,
    ...(isDesignChange && { thumbnailFileId: null }),
    ...changes,
    ...(hasAnyField(changes, CEILING_GROUP) && resolveCeiling(project, changes)),
  };
  const isFinished = changes.status === 'Complete' || (project.status === 'Complete' && !isDesignChange);
  return { ...updatedProject, status: isFinished && hasAllSurfaces(updatedProject) ? 'Complete' : 'Draft' };
}
