import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { AxiosError, type AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import type { Project } from '@/types/api';

import { createCatalogStorage, createProjectStorage, createRevisionStorage } from './cacheStorage';
import { createCatalogCache } from './catalogCache';
import { createConfirmedProjects } from './confirmedProjects';
import { createDisplayedProjectsSelector, type DisplayedProjects } from './displayedProjects';
import { createEditQueue, type EditQueue } from './editQueue';
import { createEditSender, type PrintUploader } from './editSender';
import { createEditStorage } from './editStorage';
import { createNotices, type Notices } from './notices';
import { createProjectActions, type ProjectActions } from './projectActions';
import type { EditOperation } from './queuedEdit';
import { createReplay, type Replay } from './replay';
import { createRevisionCache } from './revisionCache';
import { createServerClock } from './serverClock';

/** One user's cached projects and catalog, edit queue and replay. */
export interface ProjectSync {
  displayedProjects: StoreApi<DisplayedProjects>;
  actions: ProjectActions;
  queue: EditQueue;
  replay: Replay;
  notices: Notices;
  /** Restores the stored state. Must resolve before `start` or any action is called. */
  load(): Promise<void>;
  start(): void;
  /** Resolves once nothing more is written to the cache. */
  stop(): Promise<void>;
  fetchProjects(): Promise<void>;
  /** Resolves once the server has the project, and rejects with the error that prevents it. */
  waitForCreate(projectId: string): Promise<void>;
  /** Like `waitForCreate`, for the project's queued revisions. */
  waitForRevisions(projectId: string): Promise<void>;
}

interface ProjectSyncDependencies {
  userId: string;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  uploadCachedPrint: PrintUploader;
}

export function createProjectSync(dependencies: ProjectSyncDependencies): ProjectSync {
  const { userId, apiClient, queryClient, uploadCachedPrint } = dependencies;
  const notices = createNotices(userId);
  const reportProblem = notices.add;
  const clock = createServerClock(apiClient);
  const catalogCache = createCatalogCache(queryClient, createCatalogStorage(userId));
  const revisionCache = createRevisionCache(queryClient, createRevisionStorage(userId));
  const queue = createEditQueue(createEditStorage(userId), reportProblem);
  const confirmedProjects = createConfirmedProjects(apiClient, createProjectStorage(userId), queue);
  const { listProjectEdits } = queue;
  const sendEdit = createEditSender({
    apiClient,
    listProjectEdits,
    uploadCachedPrint,
    revisionCache,
    reportProblem,
  });
  const refetchProjects = (): void => void queryClient.invalidateQueries({ queryKey: PROJECTS_QUERY_KEY });
  const replay = createReplay({ sendEdit, queue, confirmedProjects, refetchProjects, reportProblem });
  const actions = createProjectActions({
    queue,
    clock,
    getProject,
    listProjects: () => [...displayedProjects.getState().projectsById.values()],
    getCatalog: catalogCache.getCatalog,
  });
  const selectDisplayedProjects = createDisplayedProjectsSelector(userId);
  const displayedProjects = createStore(() =>
    selectDisplayedProjects(confirmedProjects.store.getState(), []),
  );
  let unsubscribeFunctions: (() => void)[] = [];

  function getProject(projectId: string): Project | undefined {
    return displayedProjects.getState().projectsById.get(projectId);
  }

  function updateDisplayedProjects(): void {
    const { edits } = queue.store.getState();
    displayedProjects.setState(selectDisplayedProjects(confirmedProjects.store.getState(), edits));
  }

  function handleFocusChange(isFocused: boolean): void {
    // Repeats a failed write: the system may end a background app, or the user may have freed storage.
    void queue.save();
    if (isFocused) {
      void replay.retryImmediately();
    }
  }

  async function waitForOperation(projectId: string, type: EditOperation['type']): Promise<void> {
    if (queue.hasOperation(projectId, type)) {
      await replay.retryImmediately();
    }
    if (queue.hasOperation(projectId, type)) {
      const { createErrors, transientErrors } = replay.store.getState();
      throw (
        createErrors[projectId] ??
        transientErrors[projectId] ??
        new AxiosError(
          `Operation ${type} of project ${projectId} cannot be sent offline.`,
          AxiosError.ERR_NETWORK,
        )
      );
    }
  }

  return {
    displayedProjects,
    queue,
    replay,
    notices,
    fetchProjects: () => confirmedProjects.fetch(),
    actions,
    waitForCreate: (projectId) => waitForOperation(projectId, 'create'),
    waitForRevisions: (projectId) => waitForOperation(projectId, 'addRevision'),

    async load(): Promise<void> {
      // Loading the queue can add a notice.
      await notices.load();
      await Promise.all([
        confirmedProjects.load(),
        catalogCache.load(),
        revisionCache.load(),
        queue.load(),
        clock.load(),
      ]);
      updateDisplayedProjects();
    },

    start(): void {
      unsubscribeFunctions = [
        catalogCache.startSaving(),
        revisionCache.startSaving(actions.addRevision),
        confirmedProjects.store.subscribe(updateDisplayedProjects),
        queue.store.subscribe(updateDisplayedProjects),
        onlineManager.subscribe(() => void replay.retryImmediately()),
        focusManager.subscribe(handleFocusChange),
      ];
      replay.start();
    },

    stop(): Promise<void> {
      replay.stop();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      return confirmedProjects.close();
    },
  };
}
