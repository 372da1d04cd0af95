import mapValues from 'lodash/mapValues';

import type { Project } from '@/types/api';
import type { ProjectChanges } from '@/types/design';

export type ProjectFieldName = keyof ProjectChanges;
export type ProjectValues = Pick<Project, ProjectFieldName>;

/**
 * What an edit of a field changes besides its value:
 * - design: advances `updatedAt`, returns a Complete project to Draft and clears its thumbnail
 * - content: advances `updatedAt`
 * - auxiliary: nothing else
 */
type FieldKind = 'design' | 'content' | 'auxiliary';

interface ProjectField<Value> {
  kind: FieldKind;
  /** The server merges by group, and an edit replaces a whole group. Absent: a group of its own. */
  group?: string;
  defaultValue: Value;
}

/** Every field that an edit can set. A test compares this table with the server's. */
export const PROJECT_FIELDS: { [Name in ProjectFieldName]: ProjectField<Project[Name]> } = {
  name: { kind: 'content', defaultValue: '' },
  notes: { kind: 'content', defaultValue: '' },
  status: { kind: 'content', defaultValue: 'Draft' },
  lightsOn: { kind: 'content', defaultValue: true },
  accessibilityStandard: { kind: 'content', defaultValue: null },
  clientName: { kind: 'content', defaultValue: '' },
  siteAddress: { kind: 'content', defaultValue: '' },
  liftReference: { kind: 'content', defaultValue: '' },
  cabinCount: { kind: 'content', defaultValue: null },
  landingDoorCount: { kind: 'content', defaultValue: null },
  currentStep: { kind: 'auxiliary', defaultValue: 1 },
  thumbnailFileId: { kind: 'auxiliary', defaultValue: null },

  cabinWidthMm: { kind: 'design', group: 'size', defaultValue: 1100 },
  cabinDepthMm: { kind: 'design', group: 'size', defaultValue: 1400 },
  cabinHeightMm: { kind: 'design', group: 'size', defaultValue: 2300 },
  doorWidthMm: { kind: 'design', group: 'size', defaultValue: 900 },
  doorHeightMm: { kind: 'design', group: 'size', defaultValue: 2000 },

  doorOptionId: { kind: 'design', group: 'door', defaultValue: null },
  doorFinish: { kind: 'design', group: 'door', defaultValue: null },
  doorPosition: { kind: 'design', defaultValue: 'center' },
  doorHand: { kind: 'design', defaultValue: 'left' },
  secondEntranceWall: { kind: 'design', defaultValue: null },

  wallOptionId: { kind: 'design', defaultValue: null },
  leftWallOptionId: { kind: 'design', defaultValue: null },
  rearWallOptionId: { kind: 'design', defaultValue: null },
  rightWallOptionId: { kind: 'design', defaultValue: null },
  wallLayout: { kind: 'design', defaultValue: null },
  floorOptionId: { kind: 'design', defaultValue: null },

  ceilingOptionId: { kind: 'design', group: 'ceiling', defaultValue: null },
  ceilingUploadId: { kind: 'design', group: 'ceiling', defaultValue: null },
  printTransform: { kind: 'design', group: 'ceiling', defaultValue: null },

  trimFinish: { kind: 'design', defaultValue: null },
  handrailStyle: { kind: 'design', defaultValue: 'round' },
  handrailWalls: { kind: 'design', defaultValue: ['left', 'rear', 'right'] },
  mirrorStyle: { kind: 'design', defaultValue: 'half' },
  mirrorWall: { kind: 'design', defaultValue: 'rear' },
  bumperRailCount: { kind: 'design', defaultValue: 0 },
  controlPanelSide: { kind: 'design', defaultValue: 'left' },
  controlPanelStyle: { kind: 'design', defaultValue: 'plate' },
  floorLabels: { kind: 'design', defaultValue: null },
  colorTemperatureKelvin: { kind: 'design', defaultValue: 4000 },
};

export const PROJECT_FIELD_NAMES = Object.keys(PROJECT_FIELDS) as ProjectFieldName[];

export const DEFAULT_PROJECT_VALUES = mapValues(PROJECT_FIELDS, 'defaultValue') as ProjectValues;

export function getFieldGroup(name: ProjectFieldName): string {
  return PROJECT_FIELDS[name].group ?? name;
}

/** Lists the fields to which `changes` assigns a value. */
export function listAssignedFields(changes: Partial<ProjectValues>): ProjectFieldName[] {
  return PROJECT_FIELD_NAMES.filter((name) => changes[name] !== undefined);
}

/** Lists `names` and the other fields of their groups. */
export function expandToGroups(names: ProjectFieldName[]): ProjectFieldName[] {
  const groups = names.map(getFieldGroup);
  return PROJECT_FIELD_NAMES.filter((name) => groups.includes(getFieldGroup(name)));
}
