import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/services/errors';
import type { Project } from '@/types/api';
import { logError } from '@/utils/logger';

import type { ConfirmedProjects } from './confirmedProjects';
import type { EditQueue } from './editQueue';
import { isContentEdit, type QueuedEdit } from './queuedEdit';
import { classifyFailure } from './retryPolicy';
import type { RetryTimers } from './retryTimers';
import { describeRejection, describeRemoteDeletion, type ReportProblem } from './syncMessages';

export interface Rejection {
  edit: QueuedEdit;
  error: unknown;
}

export interface EditFailures {
  /** The errors of requests that will be retried, by project id. */
  transientErrors: Record<string, unknown>;
  /** The creates and revisions that the server refused. They stay queued, since no other copy exists. */
  rejections: Rejection[];
}

/** Applies the result of an edit's request to the queue and the confirmed projects. */
interface EditOutcomes {
  store: StoreApi<EditFailures>;
  handleSuccess: (edit: QueuedEdit, project: Project | undefined) => Promise<void>;
  handleFailure: (edit: QueuedEdit, error: unknown) => Promise<void>;
}

export interface EditOutcomeDependencies {
  queue: EditQueue;
  confirmedProjects: ConfirmedProjects;
  refetchProjects: () => void;
  reportProblem: ReportProblem;
}

export function createEditOutcomes(
  dependencies: EditOutcomeDependencies,
  retryTimers: RetryTimers,
): EditOutcomes {
  const { queue, confirmedProjects, refetchProjects, reportProblem } = dependencies;
  const store = createStore<EditFailures>(() => ({ transientErrors: {}, rejections: [] }));
  const editsNotFoundBefore = new WeakSet<QueuedEdit>();

  async function confirmDeletion(projectId: string): Promise<void> {
    await confirmedProjects.remove(projectId);
    queue.remove((edit) => edit.projectId === projectId);
    // A deletion frees capacity for an edit that exceeded one of the account's limits.
    store.setState({ rejections: [] });
  }

  function scheduleRetry(projectId: string, error: unknown): void {
    retryTimers.start(projectId, error);
    store.setState(({ transientErrors }) => ({
      transientErrors: { ...transientErrors, [projectId]: error },
    }));
  }

  function resetRetries(projectId: string): void {
    retryTimers.resetFailureCount(projectId);
    store.setState(({ transientErrors }) => ({ transientErrors: omit(transientErrors, projectId) }));
  }

  /** Only a create tells an unknown project, which the server accepts, from a deleted one. */
  async function handleNotFound(edit: QueuedEdit, error: unknown): Promise<void> {
    const { projectId, projectName, operation } = edit;
    const isDeletedLocally = queue.hasOperation(projectId, 'delete');
    if (operation.type !== 'create' && !isDeletedLocally) {
      await confirmedProjects.recover(projectId);
      if (queue.hasOperation(projectId, 'create')) {
        // Prevents a request loop if the server accepts the create and still refuses the edit.
        if (editsNotFoundBefore.has(edit)) {
          scheduleRetry(projectId, error);
        }
        editsNotFoundBefore.add(edit);
        return;
      }
    }
    const hasNewWork = queue
      .listProjectEdits(projectId)
      .some((other) => isContentEdit(other) && !other.isRecovery);
    if (hasNewWork && !isDeletedLocally) {
      reportProblem(describeRemoteDeletion(projectName));
    }
    await confirmDeletion(projectId);
  }

  function handleRejection(edit: QueuedEdit, error: unknown): void {
    const { type } = edit.operation;
    if (type === 'create' || type === 'addRevision') {
      store.setState(({ rejections }) => ({ rejections: [...rejections, { edit, error }] }));
    } else {
      queue.remove(({ id }) => id === edit.id);
    }
    if (isContentEdit(edit) && !queue.hasOperation(edit.projectId, 'delete')) {
      reportProblem(describeRejection(edit, describeError(error)));
    }
    if (type === 'delete') {
      refetchProjects();
    }
  }

  async function handleFailure(edit: QueuedEdit, error: unknown): Promise<void> {
    logError(`Sending operation ${edit.operation.type}`, error);
    const failureType = classifyFailure(error);
    if (failureType === 'transient') {
      return scheduleRetry(edit.projectId, error);
    }
    resetRetries(edit.projectId);
    return failureType === 'notFound' ? handleNotFound(edit, error) : handleRejection(edit, error);
  }

  async function handleSuccess(edit: QueuedEdit, project: Project | undefined): Promise<void> {
    resetRetries(edit.projectId);
    if (edit.operation.type === 'delete') {
      return confirmDeletion(edit.projectId);
    }
    // The cache is stored before the edit is removed, so the app can end at any point and still display it.
    if (project) {
      await confirmedProjects.set(project);
    }
    queue.remove(({ id }) => id === edit.id);
  }

  return { store, handleSuccess, handleFailure };
}
