import type { AxiosInstance } from 'axios';
import findLast from 'lodash/findLast';
import omit from 'lodash/omit';

import {
  expandToGroups,
  isReferenceField,
  listAssignedFields,
  PROJECT_FIELDS,
  type ProjectFieldName,
} from '@/domain/projects/projectFields';
import { hasFieldError } from '@/services/errors';
import { createProject, deleteProject, updateProject } from '@/services/projects';
import { createRevision } from '@/services/revisions';
import type { Project } from '@/types/api';
import type { ProjectChanges } from '@/types/design';

import type { EditQueue } from './editQueue';
import { formatEditTimestamp, isContentEdit, type QueuedEdit } from './queuedEdit';
import type { ResourceRecovery } from './resourceRecovery';
import type { RevisionCache } from './revisionCache';
import { describeOmittedChoice, type ReportProblem } from './syncMessages';

/** Resolves with the server's project after `edit`, or with undefined after a delete or a revision. */
export type EditSender = (edit: QueuedEdit) => Promise<Project | undefined>;

interface EditSenderDependencies {
  apiClient: AxiosInstance;
  queue: EditQueue;
  resourceRecovery: ResourceRecovery;
  revisionCache: RevisionCache;
  reportProblem: ReportProblem;
}

export function createEditSender(dependencies: EditSenderDependencies): EditSender {
  const { apiClient, queue, resourceRecovery, revisionCache, reportProblem } = dependencies;

  /** Repeats `request` while the server lacks something that `values` names: once it is sent, or without its group. */
  async function sendValues(
    edit: QueuedEdit,
    values: ProjectChanges,
    request: (values: ProjectChanges) => Promise<Project>,
    recoveredFields: ProjectFieldName[] = [],
  ): Promise<Project> {
    try {
      return await request(values);
    } catch (error) {
      const field = listAssignedFields(values).find(
        (name) => isReferenceField(name) && hasFieldError(error, name),
      );
      if (!field) {
        throw error;
      }
      if (!recoveredFields.includes(field) && (await resourceRecovery.recoverReference(values, field))) {
        return sendValues(edit, values, request, [...recoveredFields, field]);
      }
      const project = await sendValues(edit, omit(values, expandToGroups([field])), request, recoveredFields);
      if (PROJECT_FIELDS[field].kind === 'design') {
        reportProblem(describeOmittedChoice(edit.projectName));
      }
      return project;
    }
  }

  /** The server restores a deleted project if this time is later than the deletion. */
  function findLastUpdateTime(projectId: string): string | undefined {
    const lastUpdate = findLast(
      queue.listProjectEdits(projectId),
      (edit) => edit.operation.type === 'update' && isContentEdit(edit),
    );
    return lastUpdate && formatEditTimestamp(lastUpdate);
  }

  return async (edit) => {
    const { projectId, operation } = edit;
    const timestamp = formatEditTimestamp(edit);
    switch (operation.type) {
      case 'create': {
        const { name } = operation.values;
        const identity = {
          id: projectId,
          name,
          createdAt: timestamp,
          updatedAt: findLastUpdateTime(projectId),
        };
        return sendValues(edit, operation.values, (values) =>
          createProject(apiClient, { ...values, ...identity }),
        );
      }
      case 'update':
        return sendValues(edit, operation.changes, (changes) =>
          updateProject(apiClient, projectId, { ...changes, updatedAt: timestamp }),
        );
      case 'addRevision':
        // The server would accept a revision without a missing file, and never link that file later.
        await resourceRecovery.recoverRevisionFiles(operation.revision.content);
        await revisionCache.add(await createRevision(apiClient, operation.revision));
        return undefined;
      case 'delete':
        await deleteProject(apiClient, projectId, { updatedAt: timestamp, lastSeenAt: operation.lastSeenAt });
        return undefined;
    }
  };
}
