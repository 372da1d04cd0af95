import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextStore } from '@/adapters/storage/types';
import { PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import { createRevisionListQuery } from '@/queries/revisionQueries';
import type { Project } from '@/types/api';

import { createCatalogStorage, createProjectStorage, createRevisionStorage } from './cacheStorage';
import { createCatalogCache } from './catalogCache';
import { type ConfirmedProjectsState, createConfirmedProjects } from './confirmedProjects';
import { createDisplayedProjectsSelector, type DisplayedProjects } from './displayedProjects';
import { createEditQueue, type EditQueue } from './editQueue';
import { createEditSender } from './editSender';
import { createEditStorage } from './editStorage';
import { createNotices, type Notices } from './notices';
import { createProjectActions, type ProjectActions } from './projectActions';
import { createReplay, type Replay } from './replay';
import type { ResourceRecovery } from './resourceRecovery';
import { createRevisionArchive, type RevisionArchive } from './revisionArchive';
import { createRevisionCache } from './revisionCache';
import { createRevisionRecovery } from './revisionRecovery';
import { createServerClock } from './serverClock';

/** One user's cached projects and catalog, edit queue and replay. */
export interface ProjectSync {
  confirmedProjects: StoreApi<ConfirmedProjectsState>;
  displayedProjects: StoreApi<DisplayedProjects>;
  actions: ProjectActions;
  queue: EditQueue;
  replay: Replay;
  notices: Notices;
  revisionArchive: RevisionArchive;
  /** Restores the stored state. Must resolve before `start` or any action is called. */
  load(): Promise<void>;
  start(): void;
  /** Resolves once nothing more is written to the cache. */
  stop(): Promise<void>;
  fetchProjects(): Promise<void>;
  /** Resolves once the server has the project, and rejects with the error that prevents it. */
  waitForCreate(projectId: string): Promise<void>;
  /** Like `waitForCreate`, for a revision. */
  waitForRevision(revisionId: string): Promise<void>;
}

interface ProjectSyncDependencies {
  userId: string;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  textStore: TextStore;
  resourceRecovery: ResourceRecovery;
}

export function createProjectSync(dependencies: ProjectSyncDependencies): ProjectSync {
  const { userId, apiClient, queryClient, textStore, resourceRecovery } = dependencies;
  const notices = createNotices(userId);
  const reportProblem = notices.add;
  const clock = createServerClock(apiClient);
  const catalogCache = createCatalogCache(queryClient, createCatalogStorage(userId));
  const revisionArchive = createRevisionArchive(textStore);
  const revisionCache = createRevisionCache(queryClient, createRevisionStorage(userId), revisionArchive);
  const queue = createEditQueue(createEditStorage(userId), reportProblem);
  const confirmedProjects = createConfirmedProjects(apiClient, createProjectStorage(userId), queue);
  const sendEdit = createEditSender({ apiClient, queue, resourceRecovery, revisionCache, reportProblem });
  const refetchProjects = (): void => void queryClient.invalidateQueries({ queryKey: PROJECTS_QUERY_KEY });
  const replay = createReplay({ sendEdit, queue, confirmedProjects, refetchProjects, reportProblem });
  const actions = createProjectActions({
    queue,
    clock,
    getProject,
    listProjects: () => [...displayedProjects.getState().projectsById.values()],
    getCatalog: catalogCache.getCatalog,
  });
  const revisionRecovery = createRevisionRecovery({
    archive: revisionArchive,
    queue,
    // The server can still refuse a queued deletion.
    getProject: (id) => confirmedProjects.store.getState().projectsById.get(id) ?? getProject(id),
    fetchList: fetchRevisionList,
    addRevision: actions.addRevision,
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

  function waitForCreate(projectId: string): Promise<void> {
    return replay.waitForEdit((edit) => edit.projectId === projectId && edit.operation.type === 'create');
  }

  function waitForRevision(revisionId: string): Promise<void> {
    return replay.waitForEdit(
      ({ operation }) => operation.type === 'addRevision' && operation.revision.id === revisionId,
    );
  }

  async function fetchRevisionList(projectId: string): Promise<void> {
    await waitForCreate(projectId);
    await queryClient.fetchQuery(createRevisionListQuery(apiClient, projectId));
  }

  async function fetchProjects(): Promise<void> {
    await confirmedProjects.fetch();
    if (confirmedProjects.store.getState().isComplete) {
      void revisionRecovery.checkProjects();
    }
  }

  return {
    confirmedProjects: confirmedProjects.store,
    displayedProjects,
    queue,
    replay,
    notices,
    revisionArchive,
    actions,
    fetchProjects,
    waitForCreate,
    waitForRevision,

    async load(): Promise<void> {
      // Loading the queue can add a notice.
      await notices.load();
      await Promise.all([
        confirmedProjects.load(),
        catalogCache.load(),
        revisionCache.load(),
        revisionArchive.load(),
        queue.load(),
        clock.load(),
      ]);
      updateDisplayedProjects();
    },

    start(): void {
      unsubscribeFunctions = [
        catalogCache.startSaving(),
        revisionCache.startSaving(revisionRecovery.checkList),
        confirmedProjects.store.subscribe(updateDisplayedProjects),
        queue.store.subscribe(updateDisplayedProjects),
        onlineManager.subscribe(() => void replay.retryImmediately()),
        focusManager.subscribe(handleFocusChange),
      ];
      replay.start();
    },

    async stop(): Promise<void> {
      replay.stop();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([confirmedProjects.close(), revisionArchive.close()]);
    },
  };
}
