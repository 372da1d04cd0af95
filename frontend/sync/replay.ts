import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import { listPrintIds } from '@/domain/projects/projectPrints';
import { createErrorLogger } from '@/utils/logger';

import {
  createEditOutcomes,
  type EditFailures,
  type EditOutcomeDependencies,
  type Rejection,
} from './editOutcomes';
import type { EditSender } from './editSender';
import type { QueuedEdit } from './queuedEdit';
import { createRetryTimers } from './retryTimers';

/** Sends each project's queued edits in order, one request at a time. */
export interface Replay {
  store: StoreApi<EditFailures>;
  start(): void;
  /** Ignores the response to a request in flight; its edit stays queued. */
  stop(): void;
  /** Sends without waiting for the retry timers, and resolves when no further edit can be sent. */
  retryImmediately(): Promise<void>;
  retryRejectedEdits(): void;
  /** Resolves once no queued edit matches `isAwaited`, and rejects with the error that keeps one queued. */
  waitForEdit(isAwaited: (edit: QueuedEdit) => boolean): Promise<void>;
}

interface ReplayDependencies extends EditOutcomeDependencies {
  sendEdit: EditSender;
}

export function createReplay(dependencies: ReplayDependencies): Replay {
  const { sendEdit, queue, confirmedProjects } = dependencies;
  const retryTimers = createRetryTimers(() => void replayEdits());
  const { store, handleSuccess, handleFailure } = createEditOutcomes(dependencies, retryTimers);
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
