import { type AxiosInstance, HttpStatusCode } from 'axios';
import findLast from 'lodash/findLast';
import omit from 'lodash/omit';

import { expandToGroups, listAssignedFields, PROJECT_FIELDS } from '@/domain/projects/projectFields';
import { listPrintIds } from '@/domain/projects/projectPrints';
import { getResponseStatus, hasFieldError } from '@/services/errors';
import { checkFileAccess } from '@/services/files';
import { createProject, deleteProject, updateProject } from '@/services/projects';
import { createRevision } from '@/services/revisions';
import type { Project } from '@/types/api';
import type { ProjectChanges } from '@/types/design';
import type { Revision } from '@/types/revisions';

import { formatEditTimestamp, isContentEdit, type QueuedEdit } from './queuedEdit';
import type { RevisionCache } from './revisionCache';
import { describeOmittedChoice, type ReportProblem } from './syncMessages';

/** Resolves with the server's project after `edit`, or with undefined after a delete or a revision. */
export type EditSender = (edit: QueuedEdit) => Promise<Project | undefined>;

/** Uploads this phone's copy of a print under its id. Resolves with false if the phone has no copy. */
export type PrintUploader = (fileId: string) => Promise<boolean>;

interface EditSenderDependencies {
  apiClient: AxiosInstance;
  listProjectEdits: (projectId: string) => QueuedEdit[];
  uploadCachedPrint: PrintUploader;
  revisionCache: RevisionCache;
  reportProblem: ReportProblem;
}

export function createEditSender(dependencies: EditSenderDependencies): EditSender {
  const { apiClient, listProjectEdits, uploadCachedPrint, revisionCache, reportProblem } = dependencies;

  /** Repeats `request` while the server lacks a file or option: with the print uploaded, or without that group. */
  async function sendValues(
    edit: QueuedEdit,
    values: ProjectChanges,
    request: (values: ProjectChanges) => Promise<Project>,
    uploadedIds: string[] = [],
  ): Promise<Project> {
    try {
      return await request(values);
    } catch (error) {
      const field = listAssignedFields(values).find(
        (name) => name.endsWith('Id') && hasFieldError(error, name),
      );
      if (!field) {
        throw error;
      }
      const printId = listPrintIds(values).find((id) => id === values[field] && !uploadedIds.includes(id));
      if (printId && (await uploadCachedPrint(printId))) {
        return sendValues(edit, values, request, [...uploadedIds, printId]);
      }
      const project = await sendValues(edit, omit(values, expandToGroups([field])), request, uploadedIds);
      if (PROJECT_FIELDS[field].kind === 'design') {
        reportProblem(describeOmittedChoice(edit.projectName));
      }
      return project;
    }
  }

  /** The server would accept a revision without its deleted print, and never link it later. */
  async function sendRevision(revision: Revision): Promise<void> {
    const printId = revision.content.project.ceilingUploadId;
    if (printId) {
      await checkFileAccess(apiClient, printId).catch((error: unknown) =>
        getResponseStatus(error) === HttpStatusCode.NotFound
          ? uploadCachedPrint(printId)
          : Promise.reject(error),
      );
    }
    await revisionCache.add(await createRevision(apiClient, revision));
  }

  /** The server restores a deleted project if this time is later than the deletion. */
  function findLastUpdateTime(projectId: string): string | undefined {
    const lastUpdate = findLast(
      listProjectEdits(projectId),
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
        await sendRevision(operation.revision);
        return undefined;
      case 'delete':
        await deleteProject(apiClient, projectId, { updatedAt: timestamp, lastSeenAt: operation.lastSeenAt });
        return undefined;
    }
  };
}
