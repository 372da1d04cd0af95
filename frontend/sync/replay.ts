import { onlineManager } from '@tanstack/react-query';
import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeError } from '@/services/errors';
import type { Project } from '@/types/api';

import type { EditQueue } from './editQueue';
import type { EditSender } from './editSender';
import type { PersistedQuery } from './persistedQuery';
import { isContentEdit, type QueuedEdit } from './queuedEdit';
import { classifyFailure, computeRetryDelayMs } from './retryPolicy';
import {
  describeRejectedCreate,
  describeRejectedEdit,
  describeRemoteDeletion,
  type ReportProblem,
} from './syncMessages';

interface ReplayState {
  /** The error of the last request while its edit awaits a retry, otherwise null. */
  transientError: unknown;
  /** The errors of creates that the server refused, by project id. Those projects' edits are not sent. */
  createErrors: Record<string, unknown>;
}

/** Sends queued edits in order, one request at a time. */
export interface Replay {
  store: StoreApi<ReplayState>;
  start(): void;
  /** Ignores the response to a request in flight; its edit stays queued. */
  stop(): void;
  /** Sends without waiting for the retry timer, and resolves when no further edit can be sent. */
  retryImmediately(): Promise<void>;
  retryRejectedCreates(): void;
}

interface ReplayDependencies {
  sendEdit: EditSender;
  queue: EditQueue;
  confirmedProjects: PersistedQuery<Project[]>;
  reportProblem: ReportProblem;
}

/** Keeps the order of `projects`, because the query cache shares unchanged items by index. */
function upsertProject(projects: Project[], project: Project): Project[] {
  return projects.some(({ id }) => id === project.id)
    ? projects.map((existingProject) => (existingProject.id === project.id ? project : existingProject))
    : [...projects, project];
}

export function createReplay(dependencies: ReplayDependencies): Replay {
  const { sendEdit, queue, confirmedProjects, reportProblem } = dependencies;
  const store = createStore<ReplayState>(() => ({ transientError: null, createErrors: {} }));
  let isStarted = false;
  let isSending = false;
  let currentRun = Promise.resolve();
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextEdit(): QueuedEdit | undefined {
    if (!isStarted || retryTimer !== undefined || !onlineManager.isOnline()) {
      return undefined;
    }
    const { createErrors } = store.getState();
    const { edits } = queue.store.getState();
    return edits.find((edit) => edit.operation.type === 'delete' || !(edit.projectId in createErrors));
  }

  // The cache is stored before the edit is removed, so the app can end at any point and still display it.
  async function confirmEdit(edit: QueuedEdit, project: Project): Promise<void> {
    await confirmedProjects.update((projects = []) => upsertProject(projects, project));
    queue.remove(({ id }) => id === edit.id);
  }

  async function confirmDeletion(projectId: string): Promise<void> {
    await confirmedProjects.update((projects) => projects?.filter(({ id }) => id !== projectId));
    queue.remove((edit) => edit.projectId === projectId);
    // A deletion frees capacity for a create that exceeded the account's project limit.
    store.setState({ createErrors: {} });
  }

  async function handleRejection(edit: QueuedEdit, error: unknown): Promise<void> {
    const { projectId, projectName, operation } = edit;
    const projectEdits = queue.store.getState().edits.filter((other) => other.projectId === projectId);
    const isDeletedLocally = projectEdits.some((other) => other.operation.type === 'delete');

    if (classifyFailure(error) === 'notFound') {
      await confirmDeletion(projectId);
      if (!isDeletedLocally && projectEdits.some(isContentEdit)) {
        reportProblem(describeRemoteDeletion(projectName));
      }
    } else if (operation.type === 'create') {
      store.setState(({ createErrors }) => ({ createErrors: { ...createErrors, [projectId]: error } }));
      if (!isDeletedLocally) {
        reportProblem(describeRejectedCreate(projectName, describeError(error)));
      }
    } else {
      queue.remove(({ id }) => id === edit.id);
      if (isContentEdit(edit)) {
        reportProblem(describeRejectedEdit(projectName));
      }
    }
  }

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    retryTimer = setTimeout(() => void retryImmediately(), computeRetryDelayMs(error, failureCount));
    store.setState({ transientError: error });
  }

  async function replayEdit(edit: QueuedEdit): Promise<void> {
    const [result] = await Promise.allSettled([sendEdit(edit)]);
    if (!isStarted) {
      return;
    }
    if (result.status === 'rejected' && classifyFailure(result.reason) === 'transient') {
      scheduleRetry(result.reason);
      return;
    }
    failureCount = 0;
    store.setState({ transientError: null });
    if (result.status === 'rejected') {
      await handleRejection(edit, result.reason);
    } else if (result.value) {
      await confirmEdit(edit, result.value);
    } else {
      await confirmDeletion(edit.projectId);
    }
  }

  async function drainQueue(): Promise<void> {
    isSending = true;
    for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
      await replayEdit(edit);
    }
    isSending = false;
    confirmedProjects.resumeFetch();
  }

  function replayEdits(): Promise<void> {
    if (!isSending) {
      currentRun = drainQueue();
    }
    return currentRun;
  }

  function retryImmediately(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    return replayEdits();
  }

  queue.store.subscribe(({ edits }, { edits: previousEdits }) => {
    const addedEdit = edits[previousEdits.length];
    // A duplicate is refused once its source's print has been deleted. Another ceiling makes it valid.
    if (addedEdit?.operation.type === 'update' && 'ceilingUploadId' in addedEdit.operation.changes) {
      store.setState(({ createErrors }) => ({ createErrors: omit(createErrors, addedEdit.projectId) }));
    }
    void replayEdits();
  });

  return {
    store,
    retryImmediately,

    start(): void {
      isStarted = true;
      void retryImmediately();
    },

    stop(): void {
      isStarted = false;
      clearTimeout(retryTimer);
    },

    retryRejectedCreates(): void {
      store.setState({ createErrors: {} });
      void retryImmediately();
    },
  };
}
