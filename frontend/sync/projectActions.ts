import { randomUUID } from 'expo-crypto';
import isEmpty from 'lodash/isEmpty';

import { createCopyName } from '@/domain/projects/copyName';
import { hasAllSurfaces, normalizeProjectChanges, resolveDoorFinish } from '@/domain/projects/projectRules';
import type { Catalog, Project } from '@/types/api';
import type { ProjectChanges } from '@/types/design';
import type { Revision } from '@/types/revisions';

import type { EditQueue } from './editQueue';
import { type EditOperation, type InitialProjectValues, pickInitialValues } from './queuedEdit';
import type { ServerClock } from './serverClock';

/** Receives normalized `changes`, and the project as it was before them. */
type EditListener = (project: Project, changes: ProjectChanges) => void;

/** Each action queues an edit and takes effect on the displayed projects before it returns. */
export interface ProjectActions {
  /** Returns the new project's id. */
  createProject: (values: InitialProjectValues) => string;
  editProject: (projectId: string, changes: ProjectChanges) => void;
  /** Calls `listener` after each edit made on this phone, until the returned function is called. */
  subscribeToEdits: (listener: EditListener) => () => void;
  finishProject: (projectId: string) => void;
  addRevision: (revision: Revision) => void;
  deleteProject: (projectId: string) => void;
  /** Returns the copy's id. */
  duplicateProject: (projectId: string) => string;
}

interface ProjectActionDependencies {
  queue: EditQueue;
  clock: ServerClock;
  getProject: (projectId: string) => Project | undefined;
  listProjects: () => Project[];
  getCatalog: () => Catalog | undefined;
}

export function createProjectActions(dependencies: ProjectActionDependencies): ProjectActions {
  const { queue, clock, getProject, listProjects, getCatalog } = dependencies;
  const editListeners = new Set<EditListener>();

  function enqueueOperation(project: Project, operation: EditOperation): void {
    // The server ignores an edit that is not newer than the value it replaces.
    const knownTimes = [project.updatedAt, ...Object.values(project.groupTimestamps)];
    const timestampMs = Math.max(clock.getTimeMs(), ...knownTimes.map((time) => Date.parse(time) + 1));
    queue.enqueue({ projectId: project.id, projectName: project.name, timestampMs, operation });
  }

  function createProject(values: InitialProjectValues): string {
    const projectId = randomUUID();
    const door = values.doorOptionId ? { doorFinish: resolveDoorFinish(values, getCatalog()) } : {};
    queue.enqueue({
      projectId,
      projectName: values.name,
      timestampMs: clock.getTimeMs(),
      operation: { type: 'create', values: { ...values, ...door } },
    });
    return projectId;
  }

  // A refetch can remove a project while a screen is acting on it, so a missing project is not an error.
  function editProject(projectId: string, requestedChanges: ProjectChanges): void {
    const project = getProject(projectId);
    if (!project) {
      return;
    }
    const changes = normalizeProjectChanges(project, requestedChanges, getCatalog());
    if (!isEmpty(changes)) {
      enqueueOperation(project, { type: 'update', changes });
      editListeners.forEach((listener) => listener(project, changes));
    }
  }

  function subscribeToEdits(listener: EditListener): () => void {
    editListeners.add(listener);
    return () => editListeners.delete(listener);
  }

  function finishProject(projectId: string): void {
    const project = getProject(projectId);
    if (project && hasAllSurfaces(project)) {
      editProject(projectId, { status: 'Complete' });
    }
  }

  function addRevision(revision: Revision): void {
    const project = getProject(revision.projectId);
    if (project) {
      enqueueOperation(project, { type: 'addRevision', revision });
    }
  }

  function deleteProject(projectId: string): void {
    const project = getProject(projectId);
    if (project) {
      enqueueOperation(project, { type: 'delete', lastSeenAt: project.updatedAt });
    }
  }

  function duplicateProject(projectId: string): string {
    const project = getProject(projectId);
    if (!project) {
      throw new Error(`Cannot duplicate project ${projectId}: it does not exist.`);
    }
    const existingNames = new Set(listProjects().map(({ name }) => name));
    return createProject({
      ...pickInitialValues(project),
      name: createCopyName(project.name, existingNames),
    });
  }

  return {
    createProject,
    editProject,
    subscribeToEdits,
    finishProject,
    addRevision,
    deleteProject,
    duplicateProject,
  };
}
