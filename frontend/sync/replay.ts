import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listPrintIds } from '@/domain/projects/projectPrints';
import { describeError } from '@/services/errors';
import type { Project } from '@/types/api';
import { createErrorLogger, logError } from '@/utils/logger';

import type { ConfirmedProjects } from './confirmedProjects';
import type { EditQueue } from './editQueue';
import type { EditSender } from './editSender';
import { isContentEdit, type QueuedEdit } from './queuedEdit';
import { classifyFailure } from './retryPolicy';
import { createRetryTimers } from './retryTimers';
import { describeRejection, describeRemoteDeletion, type ReportProblem } from './syncMessages';

interface Rejection {
  edit: QueuedEdit;
  error: unknown;
}

interface ReplayState {
  /** The errors of requests that will be retried, by project id. */
  transientErrors: Record<string, unknown>;
  /** The creates and revisions that the server refused. They stay queued, since no other copy exists. */
  rejections: Rejection[];
}

/** Sends each project's queued edits in order, one request at a time. */
export interface Replay {
  store: StoreApi<ReplayState>;
  start(): void;
  /** Ignores the response to a request in flight; its edit stays queued. */
  stop(): void;
  /** Sends without waiting for the retry timers, and resolves when no further edit can be sent. */
  retryImmediately(): Promise<void>;
  retryRejectedEdits(): void;
  /** Resolves once no queued edit matches `isAwaited`, and rejects with the error that keeps one queued. */
  waitForEdit(isAwaited: (edit: QueuedEdit) => boolean): Promise<void>;
}

interface ReplayDependencies {
  sendEdit: EditSender;
  queue: EditQueue;
  confirmedProjects: ConfirmedProjects;
  refetchProjects: () => void;
  reportProblem: ReportProblem;
}

export function createReplay(dependencies: ReplayDependencies): Replay {
  const { sendEdit, queue, confirmedProjects, refetchProjects, reportProblem } = dependencies;
  const store = createStore<ReplayState>(() => ({ transientErrors: {}, rejections: [] }));
  const retryTimers = createRetryTimers(() => void replayEdits());
  const editsNotFoundBefore = new WeakSet<QueuedEdit>();
  let isStarted = false;
  let isSending = false;
  let currentRun = Promise.resolve();

  /** Deleting a project deletes its prints, unless the server already has the duplicate that shares them. */
  function hasUnsentDuplicate(projectId: string): boolean {
    const printIds = listPrintIds(confirmedProjects.store.getState().projectsById.get(projectId) ?? {});
    return queue.store
      .getState()
      .edits.some(
        ({ projectId: otherId, operation }) =>
          operation.type === 'create' &&
          retryTimers.isRunning(otherId) &&
          listPrintIds(operation.values).some((id) => printIds.includes(id)),
      );
  }

  /** A rejected create also blocks its project's later edits. */
  function findRejection({ id, projectId }: QueuedEdit): Rejection | undefined {
    const { rejections } = store.getState();
    return rejections.find(
      ({ edit }) => edit.id === id || (edit.projectId === projectId && edit.operation.type === 'create'),
    );
  }

  function canSend(edit: QueuedEdit): boolean {
    const isBlocked =
      edit.operation.type === 'delete'
        ? hasUnsentDuplicate(edit.projectId)
        : findRejection(edit) !== undefined;
    return !isBlocked && !retryTimers.isRunning(edit.projectId);
  }

  function findNextEdit(): QueuedEdit | undefined {
    return isStarted && onlineManager.isOnline() ? queue.store.getState().edits.find(canSend) : undefined;
  }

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

  async function replayEdit(edit: QueuedEdit): Promise<void> {
    const [result] = await Promise.allSettled([sendEdit(edit)]);
    if (isStarted) {
      await (result.status === 'fulfilled'
        ? handleSuccess(edit, result.value)
        : handleFailure(edit, result.reason));
    }
  }

  async function drainQueue(): Promise<void> {
    isSending = true;
    try {
      for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
        await replayEdit(edit);
      }
    } finally {
      isSending = false;
    }
  }

  function replayEdits(): Promise<void> {
    if (!isSending) {
      currentRun = drainQueue().catch(createErrorLogger('Edit replay'));
    }
    return currentRun;
  }

  function retryImmediately(): Promise<void> {
    retryTimers.cancelAll();
    return replayEdits();
  }

  async function waitForEdit(isAwaited: (edit: QueuedEdit) => boolean): Promise<void> {
    if (queue.store.getState().edits.some(isAwaited)) {
      await retryImmediately();
    }
    const edit = queue.store.getState().edits.find(isAwaited);
    if (edit) {
      const error = findRejection(edit)?.error ?? store.getState().transientErrors[edit.projectId];
      throw error ?? new AxiosError(`Edit ${edit.id} cannot be sent offline.`, AxiosError.ERR_NETWORK);
    }
  }

  queue.store.subscribe(() => void replayEdits());

  return {
    store,
    retryImmediately,
    waitForEdit,

    start(): void {
      isStarted = true;
      void retryImmediately();
    },

    stop(): void {
      isStarted = false;
      retryTimers.cancelAll();
    },

    retryRejectedEdits(): void {
      store.setState({ rejections: [] });
      void retryImmediately();
    },
  };
}
