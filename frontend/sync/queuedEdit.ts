import isPlainObject from 'lodash/isPlainObject';
import pick from 'lodash/pick';
import { z } from 'zod';

import { PROJECT_FIELD_NAMES } from '@/domain/projects/projectFields';
import { applyProjectChanges, isContentChange } from '@/domain/projects/projectRules';
import { getStoredValues, parseProject } from '@/domain/projects/projectValues';
import { revisionSchema } from '@/services/revisions';
import type { NewProject, Project } from '@/types/api';
import type { ProjectChanges } from '@/types/design';
import type { Revision } from '@/types/revisions';

export type InitialProjectValues = Omit<NewProject, 'id' | 'createdAt' | 'updatedAt'>;

const INITIAL_FIELDS = PROJECT_FIELD_NAMES.filter((name) => name !== 'status' && name !== 'thumbnailFileId');

const operationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('create'), values: z.custom<InitialProjectValues>(isPlainObject) }),
  z.object({ type: z.literal('update'), changes: z.custom<ProjectChanges>(isPlainObject) }),
  z.object({ type: z.literal('addRevision'), revision: revisionSchema }),
  z.object({ type: z.literal('delete'), lastSeenAt: z.string().optional() }),
]);

export const queuedEditSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** Names the project in a message after a refetch has removed it. */
  projectName: z.string(),
  timestampMs: z.number(),
  operation: operationSchema,
  /** True for the repeat of an edit that the server has lost. */
  isRecovery: z.boolean().optional(),
});

export type EditOperation = z.infer<typeof operationSchema>;
export type QueuedEdit = z.infer<typeof queuedEditSchema>;
export type NewEdit = Omit<QueuedEdit, 'id'>;

export function pickInitialValues(project: Project): InitialProjectValues {
  return pick(getStoredValues(project), INITIAL_FIELDS);
}

export function formatEditTimestamp(edit: QueuedEdit): string {
  return new Date(edit.timestampMs).toISOString();
}

/** False for an edit of auxiliary fields only, such as the wizard step. */
export function isContentEdit({ operation }: QueuedEdit): boolean {
  return operation.type !== 'update' || isContentChange(operation.changes);
}

export function listQueuedRevisions(edits: QueuedEdit[]): Revision[] {
  return edits.flatMap(({ operation }) => (operation.type === 'addRevision' ? operation.revision : []));
}

function createDraftProject(edit: QueuedEdit, values: InitialProjectValues, ownerId: string): Project {
  const timestamp = formatEditTimestamp(edit);
  const times = { createdAt: timestamp, updatedAt: timestamp, groupTimestamps: {} };
  return parseProject({ id: edit.projectId, ownerId, revisionCount: 0, ...times }, values);
}

/** Returns the project after `edit`. Undefined stands for a project that does not exist. */
export function applyQueuedEdit(
  project: Project | undefined,
  edit: QueuedEdit,
  ownerId: string,
): Project | undefined {
  const { operation } = edit;
  switch (operation.type) {
    case 'create':
      return project ?? createDraftProject(edit, operation.values, ownerId);
    case 'update':
      return (
        project && {
          ...applyProjectChanges(project, operation.changes),
          updatedAt: isContentEdit(edit) ? formatEditTimestamp(edit) : project.updatedAt,
        }
      );
    case 'addRevision':
      return project;
    case 'delete':
      return undefined;
  }
}
