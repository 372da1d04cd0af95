import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AxiosError, type AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CATALOG_QUERY_KEY, PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import type { Project } from '@/types/api';

import { createCatalogStorage, createProjectStorage } from './cacheStorage';
import { createDisplayedProjectsSelector, type DisplayedProjects } from './displayedProjects';
import { createEditQueue, type EditQueue } from './editQueue';
import { createEditSender } from './editSender';
import { createEditStorage } from './editStorage';
import { createPersistedQuery } from './persistedQuery';
import { createProjectActions, type ProjectActions } from './projectActions';
import { createReplay, type Replay } from './replay';
import { createServerClock } from './serverClock';
import type { ReportProblem } from './syncMessages';

/** One user's cached projects and catalog, edit queue and replay. */
export interface ProjectSync {
  displayedProjects: StoreApi<DisplayedProjects>;
  actions: ProjectActions;
  queue: EditQueue;
  replay: Replay;
  /** Restores the stored state. Must resolve before `start` or any action is called. */
  load(): Promise<void>;
  start(): void;
  stop(): void;
  /** Resolves once the server has the project, and rejects with the error that prevents it. */
  waitForCreate(projectId: string): Promise<void>;
}

interface ProjectSyncDependencies {
  userId: string;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  reportProblem: ReportProblem;
}

export function createProjectSync(dependencies: ProjectSyncDependencies): ProjectSync {
  const { userId, apiClient, queryClient, reportProblem } = dependencies;
  const confirmedProjects = createPersistedQuery(
    queryClient,
    PROJECTS_QUERY_KEY,
    createProjectStorage(userId),
  );
  const catalog = createPersistedQuery(queryClient, CATALOG_QUERY_KEY, createCatalogStorage(userId));
  const clock = createServerClock(apiClient);
  const queue = createEditQueue(createEditStorage(userId), reportProblem);
  const sendEdit = createEditSender(apiClient, getProject);
  const replay = createReplay({ sendEdit, queue, confirmedProjects, reportProblem });
  const selectDisplayedProjects = createDisplayedProjectsSelector(userId);
  const displayedProjects = createStore(() => selectDisplayedProjects(undefined, []));
  let unsubscribeFunctions: (() => void)[] = [];

  function getProject(projectId: string): Project | undefined {
    return displayedProjects.getState().projectsById.get(projectId);
  }

  function updateDisplayedProjects(): void {
    const { edits } = queue.store.getState();
    displayedProjects.setState(selectDisplayedProjects(confirmedProjects.getData(), edits));
  }

  function handleFocusChange(isFocused: boolean): void {
    // Repeats a failed write: the system may end a background app, or the user may have freed storage.
    void queue.save();
    if (isFocused) {
      void replay.retryImmediately();
    }
  }

  function hasQueuedCreate(projectId: string): boolean {
    const { edits } = queue.store.getState();
    return edits.some((edit) => edit.projectId === projectId && edit.operation.type === 'create');
  }

  return {
    displayedProjects,
    queue,
    replay,
    actions: createProjectActions({ queue, clock, getProject, getCatalog: () => catalog.getData() }),

    async load(): Promise<void> {
      await Promise.all([confirmedProjects.restore(), catalog.restore(), queue.load(), clock.load()]);
      updateDisplayedProjects();
    },

    start(): void {
      unsubscribeFunctions = [
        catalog.subscribe(),
        confirmedProjects.subscribe(updateDisplayedProjects),
        queue.store.subscribe(updateDisplayedProjects),
        onlineManager.subscribe(() => void replay.retryImmediately()),
        focusManager.subscribe(handleFocusChange),
      ];
      replay.start();
    },

    stop(): void {
      replay.stop();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    async waitForCreate(projectId: string): Promise<void> {
      if (hasQueuedCreate(projectId)) {
        await replay.retryImmediately();
      }
      if (hasQueuedCreate(projectId)) {
        const { createErrors, transientError } = replay.store.getState();
        throw (
          createErrors[projectId] ??
          transientError ??
          new AxiosError(`Project ${projectId} cannot be created while offline.`, AxiosError.ERR_NETWORK)
        );
      }
    },
  };
}
