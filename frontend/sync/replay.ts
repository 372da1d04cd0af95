import { onlineManager } from '@tanstack/react-query';
import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { listPrintIds } from '@/domain/projects/projectPrints';
import { describeError } from '@/services/errors';
import { createErrorLogger } from '@/utils/logger';

import type { ConfirmedProjects } from './confirmedProjects';
import type { EditQueue } from './editQueue';
import type { EditSender } from './editSender';
import { isContentEdit, type QueuedEdit } from './queuedEdit';
import { classifyFailure } from './retryPolicy';
import { createRetryTimers } from './retryTimers';
import {
  describeRejectedCreate,
  describeRejectedDeletion,
  describeRejectedEdit,
  describeRejectedRevision,
  describeRemoteDeletion,
  type ReportProblem,
} from './syncMessages';

interface ReplayState {
  /** The errors of requests that will be retried, by project id. */
  transientErrors: Record<string, unknown>;
  /** The errors of creates that the server refused, by project id. Those projects' edits are not sent. */
  createErrors: Record<string, unknown>;
}

/** Sends each project's queued edits in order, one request at a time. */
export interface Replay {
  store: StoreApi<ReplayState>;
  start(): void;
  /** Ignores the response to a request in flight; its edit stays queued. */
  stop(): void;
  /** Sends without waiting for the retry timers, and resolves when no further edit can be sent. */
  retryImmediately(): Promise<void>;
  retryRejectedCreates(): void;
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
  const store = createStore<ReplayState>(() => ({ transientErrors: {}, createErrors: {} }));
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

  function canSend({ projectId, operation }: QueuedEdit): boolean {
    const isBlocked =
      operation.type === 'delete'
        ? hasUnsentDuplicate(projectId)
        : projectId in store.getState().createErrors;
    return !isBlocked && !retryTimers.isRunning(projectId);
  }

  function findNextEdit(): QueuedEdit | undefined {
    return isStarted && onlineManager.isOnline() ? queue.store.getState().edits.find(canSend) : undefined;
  }

  async function confirmDeletion(projectId: string): Promise<void> {
    await confirmedProjects.remove(projectId);
    queue.remove((edit) => edit.projectId === projectId);
    // A deletion frees capacity for a create that exceeded the account's project limit.
    store.setState({ createErrors: {} });
  }

  function scheduleRetry(projectId: string, error: unknown): void {
    retryTimers.start(projectId, error);
    store.setState(({ transientErrors }) => ({
      transientErrors: { ...transientErrors, [projectId]: error },
    }));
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
    const { projectId, projectName, operation } = edit;
    if (operation.type === 'create') {
      store.setState(({ createErrors }) => ({ createErrors: { ...createErrors, [projectId]: error } }));
      if (!queue.hasOperation(projectId, 'delete')) {
        reportProblem(describeRejectedCreate(projectName, describeError(error)));
      }
      return;
    }
    queue.remove(({ id }) => id === edit.id);
    if (operation.type === 'delete') {
      reportProblem(describeRejectedDeletion(projectName));
      refetchProjects();
    } else if (operation.type === 'addRevision') {
      reportProblem(describeRejectedRevision(projectName, operation.revision.letter, describeError(error)));
    } else if (isContentEdit(edit)) {
      reportProblem(describeRejectedEdit(projectName));
    }
  }

  async function replayEdit(edit: QueuedEdit): Promise<void> {
    const [result] = await Promise.allSettled([sendEdit(edit)]);
    if (!isStarted) {
      return;
    }
    if (result.status === 'rejected' && classifyFailure(result.reason) === 'transient') {
      scheduleRetry(edit.projectId, result.reason);
      return;
    }
    retryTimers.resetFailureCount(edit.projectId);
    store.setState(({ transientErrors }) => ({ transientErrors: omit(transientErrors, edit.projectId) }));
    if (result.status === 'rejected' && classifyFailure(result.reason) === 'notFound') {
      await handleNotFound(edit, result.reason);
    } else if (result.status === 'rejected') {
      handleRejection(edit, result.reason);
    } else if (edit.operation.type === 'delete') {
      await confirmDeletion(edit.projectId);
    } else {
      // The cache is stored before the edit is removed, so the app can end at any point and still display it.
      if (result.value) {
        await confirmedProjects.set(result.value);
      }
      queue.remove(({ id }) => id === edit.id);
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

  queue.store.subscribe(() => void replayEdits());

  return {
    store,
    retryImmediately,

    start(): void {
      isStarted = true;
      void retryImmediately();
    },

    stop(): void {
      isStarted = false;
      retryTimers.cancelAll();
    },

    retryRejectedCreates(): void {
      store.setState({ createErrors: {} });
      void retryImmediately();
    },
  };
}
