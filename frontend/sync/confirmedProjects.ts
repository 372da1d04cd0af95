import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchProjectList } from '@/services/projects';
import type { Project } from '@/types/api';
import { createErrorLogger } from '@/utils/logger';

import type { CachedProjectList, CacheStorage } from './cacheStorage';
import type { EditQueue } from './editQueue';
import { isContentEdit } from './queuedEdit';
import { listRecoveryEdits } from './recoveryEdits';

export interface ConfirmedProjectsState {
  projectsById: ReadonlyMap<string, Project>;
  /** False until a list has been fetched. Until then, only the projects of sent edits are known. */
  isComplete: boolean;
  /** The fetched list's version, until a response to an edit changes the projects. */
  version: string | null;
}

/** The projects as the server last reported them. Whatever a later report lacks is queued again. */
export interface ConfirmedProjects {
  store: StoreApi<ConfirmedProjectsState>;
  load(): Promise<void>;
  fetch(): Promise<void>;
  /** Records the server's state of one project, and resolves once it is stored. */
  set(project: Project): Promise<void>;
  remove(projectId: string): Promise<void>;
  /** Moves a project that the server does not know back to the queue. */
  recover(projectId: string): Promise<void>;
  /** Resolves once the last change is stored. No later change is. */
  close(): Promise<void>;
}

function indexById(projects: Project[]): Map<string, Project> {
  return new Map(projects.map((project) => [project.id, project]));
}

export function createConfirmedProjects(
  apiClient: AxiosInstance,
  storage: CacheStorage<CachedProjectList>,
  queue: EditQueue,
): ConfirmedProjects {
  const store = createStore<ConfirmedProjectsState>(() => ({
    projectsById: new Map(),
    isComplete: false,
    version: null,
  }));
  let idsChangedDuringFetch = new Set<string>();
  let lastSave = Promise.resolve();

  const stopSaving = store.subscribe(({ projectsById, isComplete, version }) => {
    if (isComplete) {
      // The queue is stored first: a project that has just left the cache may exist only there.
      lastSave = lastSave
        .then(queue.save)
        .then(() => storage.save({ projects: [...projectsById.values()], version }))
        .catch(createErrorLogger('Project cache write'));
    }
  });

  function queueLostEdits(projectId: string, serverProject: Project | undefined): void {
    const cachedProject = store.getState().projectsById.get(projectId);
    if (cachedProject) {
      queue.insert(listRecoveryEdits(cachedProject, serverProject));
    }
  }

  /** `deletedAt` is undefined without a deletion, and null for a final one. The server judges queued edits. */
  function shouldRetain(project: Project, deletedAt: string | null | undefined): boolean {
    if (deletedAt === undefined || queue.listProjectEdits(project.id).some(isContentEdit)) {
      return true;
    }
    return deletedAt !== null && Date.parse(project.updatedAt) > Date.parse(deletedAt);
  }

  function replaceProject(projectId: string, project: Project | undefined): Promise<void> {
    const projectsById = new Map(store.getState().projectsById);
    if (project) {
      projectsById.set(projectId, project);
    } else {
      projectsById.delete(projectId);
    }
    idsChangedDuringFetch.add(projectId);
    store.setState({ projectsById, version: null });
    return lastSave;
  }

  async function fetchProjects(): Promise<void> {
    // The response to an edit can be newer than the list that arrives after it.
    const changedIds = new Set<string>();
    idsChangedDuringFetch = changedIds;
    const list = await fetchProjectList(apiClient, store.getState().version);
    const isSuperseded = idsChangedDuringFetch !== changedIds;
    if (!list || isSuperseded) {
      return;
    }
    const cachedProjects = [...store.getState().projectsById.values()];
    const projectsById = indexById([
      ...list.items.filter(({ id }) => !changedIds.has(id)),
      ...cachedProjects.filter(({ id }) => changedIds.has(id)),
    ]);
    const deletionTimes = new Map(list.deletions.map(({ id, deletedAt }) => [id, deletedAt]));
    const retainedProjects = cachedProjects.filter((project) =>
      shouldRetain(project, deletionTimes.get(project.id)),
    );
    queue.insert(
      retainedProjects.flatMap((project) => listRecoveryEdits(project, projectsById.get(project.id))),
    );
    store.setState({ projectsById, isComplete: true, version: changedIds.size === 0 ? list.version : null });
  }

  return {
    store,
    fetch: fetchProjects,
    remove: (projectId) => replaceProject(projectId, undefined),

    async load(): Promise<void> {
      const list = await storage.load().catch(createErrorLogger('Project cache read'));
      if (list) {
        store.setState({ projectsById: indexById(list.projects), isComplete: true, version: list.version });
      }
    },

    set(project: Project): Promise<void> {
      queueLostEdits(project.id, project);
      return replaceProject(project.id, project);
    },

    recover(projectId: string): Promise<void> {
      queueLostEdits(projectId, undefined);
      return replaceProject(projectId, undefined);
    },

    close(): Promise<void> {
      stopSaving();
      return lastSave;
    },
  };
}
