import type { AxiosInstance } from 'axios';

import { getApiError } from '@/services/errors';
import { createProject, deleteProject, updateProject } from '@/services/projects';
import type { Project } from '@/types/api';

import {
  formatEditTimestamp,
  type InitialProjectValues,
  pickInitialValues,
  type QueuedEdit,
} from './queuedEdit';

/** Resolves with the server's project after `edit`, or with undefined after a delete. */
export type EditSender = (edit: QueuedEdit) => Promise<Project | undefined>;

export function createEditSender(
  apiClient: AxiosInstance,
  getDisplayedProject: (projectId: string) => Project | undefined,
): EditSender {
  async function sendCreate(edit: QueuedEdit, values: InitialProjectValues): Promise<Project> {
    const identity = { id: edit.projectId, createdAt: formatEditTimestamp(edit) };
    try {
      return await createProject(apiClient, { ...values, ...identity });
    } catch (error) {
      const project = getDisplayedProject(edit.projectId);
      if (!project || getApiError(error)?.code !== 'validation_failed') {
        throw error;
      }
      // A later edit may have replaced the refused value, such as a duplicate's print that no longer exists.
      return createProject(apiClient, { ...pickInitialValues(project), ...identity });
    }
  }

  return async (edit) => {
    const { projectId, operation } = edit;
    switch (operation.type) {
      case 'create':
        return sendCreate(edit, operation.values);
      case 'update':
        return updateProject(apiClient, projectId, {
          ...operation.changes,
          updatedAt: formatEditTimestamp(edit),
        });
      case 'delete':
        await deleteProject(apiClient, projectId);
        return undefined;
    }
  };
}
