import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { WALL_LAYOUT_NAMES, WALL_SIDES } from '@/domain/design/walls';
import type { Project } from '@/types/api';
import type { ProjectChanges } from '@/types/design';

export type ProjectFieldName = keyof ProjectChanges;
export type ProjectValues = Pick<Project, ProjectFieldName>;
/** A project without its owner and timestamps. */
export type EditableProject = ProjectValues & Pick<Project, 'id' | 'unrecognizedValues'>;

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
  /** The values that this version of the app can display. Input limits are the forms' and the server's. */
  schema: z.ZodType<Value>;
}

/** The id of an option or a file, or the name of a finish. */
const referenceSchema = z.string().nullable();
const sideSchema = z.enum(['left', 'right']);
const wallSideSchema = z.enum(WALL_SIDES);
const wallLayoutSchema = z.enum(WALL_LAYOUT_NAMES);
const printTransformSchema = z.object({
  zoom: z.number(),
  centerX: z.number(),
  centerY: z.number(),
  rotationDegrees: z.literal([0, 90, 180, 270]),
});

/** Every field that an edit can set. A test compares this table with the server's. */
export const PROJECT_FIELDS: { [Name in ProjectFieldName]: ProjectField<Project[Name]> } = {
  name: { kind: 'content', defaultValue: '', schema: z.string() },
  notes: { kind: 'content', defaultValue: '', schema: z.string() },
  status: { kind: 'content', defaultValue: 'Draft', schema: z.enum(['Draft', 'Complete']) },
  lightsOn: { kind: 'content', defaultValue: true, schema: z.boolean() },
  accessibilityStandard: {
    kind: 'content',
    defaultValue: null,
    schema: z.enum(['en8170', 'ada']).nullable(),
  },
  clientName: { kind: 'content', defaultValue: '', schema: z.string() },
  siteAddress: { kind: 'content', defaultValue: '', schema: z.string() },
  liftReference: { kind: 'content', defaultValue: '', schema: z.string() },
  cabinCount: { kind: 'content', defaultValue: null, schema: z.number().nullable() },
  landingDoorCount: { kind: 'content', defaultValue: null, schema: z.number().nullable() },
  currentStep: { kind: 'auxiliary', defaultValue: 1, schema: z.number() },
  thumbnailFileId: { kind: 'auxiliary', defaultValue: null, schema: referenceSchema },
  savedPrintId: { kind: 'auxiliary', group: 'savedPrint', defaultValue: null, schema: referenceSchema },
  savedPrintTransform: {
    kind: 'auxiliary',
    group: 'savedPrint',
    defaultValue: null,
    schema: printTransformSchema.nullable(),
  },

  cabinWidthMm: { kind: 'design', group: 'size', defaultValue: 1100, schema: z.number() },
  cabinDepthMm: { kind: 'design', group: 'size', defaultValue: 1400, schema: z.number() },
  cabinHeightMm: { kind: 'design', group: 'size', defaultValue: 2300, schema: z.number() },
  doorWidthMm: { kind: 'design', group: 'size', defaultValue: 900, schema: z.number() },
  doorHeightMm: { kind: 'design', group: 'size', defaultValue: 2000, schema: z.number() },

  doorOptionId: { kind: 'design', group: 'door', defaultValue: null, schema: referenceSchema },
  doorFinish: { kind: 'design', group: 'door', defaultValue: null, schema: referenceSchema },
  doorPosition: { kind: 'design', defaultValue: 'center', schema: z.enum(['left', 'center', 'right']) },
  doorHand: { kind: 'design', defaultValue: 'left', schema: sideSchema },
  secondEntranceWall: { kind: 'design', defaultValue: null, schema: wallSideSchema.nullable() },

  wallOptionId: { kind: 'design', defaultValue: null, schema: referenceSchema },
  leftWallOptionId: { kind: 'design', defaultValue: null, schema: referenceSchema },
  rearWallOptionId: { kind: 'design', defaultValue: null, schema: referenceSchema },
  rightWallOptionId: { kind: 'design', defaultValue: null, schema: referenceSchema },
  wallLayout: { kind: 'design', defaultValue: null, schema: wallLayoutSchema.nullable() },
  floorOptionId: { kind: 'design', defaultValue: null, schema: referenceSchema },

  ceilingOptionId: { kind: 'design', group: 'ceiling', defaultValue: null, schema: referenceSchema },
  ceilingUploadId: { kind: 'design', group: 'ceiling', defaultValue: null, schema: referenceSchema },
  printTransform: {
    kind: 'design',
    group: 'ceiling',
    defaultValue: null,
    schema: printTransformSchema.nullable(),
  },

  trimFinish: { kind: 'design', defaultValue: null, schema: referenceSchema },
  handrailStyle: { kind: 'design', defaultValue: 'round', schema: z.enum(['none', 'round', 'flat']) },
  handrailWalls: { kind: 'design', defaultValue: ['left', 'rear', 'right'], schema: z.array(wallSideSchema) },
  mirrorStyle: {
    kind: 'design',
    defaultValue: 'half',
    schema: z.enum(['none', 'half', 'full', 'fullWidth']),
  },
  mirrorWall: { kind: 'design', defaultValue: 'rear', schema: wallSideSchema },
  bumperRailCount: { kind: 'design', defaultValue: 0, schema: z.literal([0, 1, 2]) },
  controlPanelSide: { kind: 'design', defaultValue: 'left', schema: sideSchema },
  controlPanelStyle: { kind: 'design', defaultValue: 'plate', schema: z.enum(['plate', 'fullHeight']) },
  floorLabels: { kind: 'design', defaultValue: null, schema: z.array(z.string()).nullable() },
  colorTemperatureKelvin: { kind: 'design', defaultValue: 4000, schema: z.literal([3000, 4000, 6000]) },
};

export const PROJECT_FIELD_NAMES = Object.keys(PROJECT_FIELDS) as ProjectFieldName[];

export const DEFAULT_PROJECT_VALUES = mapValues(PROJECT_FIELDS, 'defaultValue') as ProjectValues;

export const PROJECT_FIELD_SCHEMAS = mapValues(PROJECT_FIELDS, 'schema') as {
  [Name in ProjectFieldName]: z.ZodType<Project[Name]>;
};

export function getFieldGroup(name: ProjectFieldName): string {
  return PROJECT_FIELDS[name].group ?? name;
}

export function isReferenceField(name: ProjectFieldName): boolean {
  return PROJECT_FIELDS[name].schema === referenceSchema;
}

/** Lists the fields to which `changes` assigns a value. */
export function listAssignedFields(changes: Partial<Record<ProjectFieldName, unknown>>): ProjectFieldName[] {
  return PROJECT_FIELD_NAMES.filter((name) => changes[name] !== undefined);
}

/** Lists `names` and the other fields of their groups. */
export function expandToGroups(names: ProjectFieldName[]): ProjectFieldName[] {
  const groups = names.map(getFieldGroup);
  return PROJECT_FIELD_NAMES.filter((name) => groups.includes(getFieldGroup(name)));
}
