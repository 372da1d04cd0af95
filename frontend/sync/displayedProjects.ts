import isEqual from 'lodash/isEqual';
import once from 'lodash/once';
import orderBy from 'lodash/orderBy';

import type { Project } from '@/types/api';

import type { ConfirmedProjectsState } from './confirmedProjects';
import { applyQueuedEdit, isContentEdit, type QueuedEdit } from './queuedEdit';

/** The server's projects with the queued edits applied in order. */
export interface DisplayedProjects {
  /** Newest first; undefined until a project list has been fetched or a project has been created. */
  listProjects(): Project[] | undefined;
  /** False until a project list has been fetched. */
  isComplete: boolean;
  projectsById: ReadonlyMap<string, Project>;
  /** The projects with a queued edit other than a wizard step or a thumbnail. */
  unsyncedProjectIds: ReadonlySet<string>;
}

type ProjectsSelector = (confirmed: ConfirmedProjectsState, edits: QueuedEdit[]) => DisplayedProjects;

/**
 * Returns a memoized selector. It applies only the edits whose input changed, so a tap does not replay the
 * whole queue, and an unchanged project keeps its identity, so its components do not render again.
 */
export function createDisplayedProjectsSelector(ownerId: string): ProjectsSelector {
  const editResults = new WeakMap<QueuedEdit, { input?: Project; output?: Project }>();
  const canonicalProjects = new WeakMap<Project, Project>();
  let previousProjectsById = new Map<string, Project>();

  function applyEdit(input: Project | undefined, edit: QueuedEdit): Project | undefined {
    let result = editResults.get(edit);
    if (!result || result.input !== input) {
      const output = applyQueuedEdit(input, edit, ownerId);
      // Confirming an edit gives the next one a new input but an equal output, so later edits need no work.
      result = { input, output: isEqual(output, result?.output) ? result?.output : output };
      editResults.set(edit, result);
    }
    return result.output;
  }

  /** A refetch returns new objects for unchanged projects; this restores their identities. */
  function getCanonicalProject(project: Project): Project {
    let canonicalProject = canonicalProjects.get(project);
    if (!canonicalProject) {
      const previousProject = previousProjectsById.get(project.id);
      canonicalProject = previousProject && isEqual(previousProject, project) ? previousProject : project;
      canonicalProjects.set(project, canonicalProject);
    }
    return canonicalProject;
  }

  return (confirmed, edits) => {
    const projectsById = new Map<string, Project>();
    confirmed.projectsById.forEach((project, id) => projectsById.set(id, getCanonicalProject(project)));
    for (const edit of edits) {
      const project = applyEdit(projectsById.get(edit.projectId), edit);
      if (project) {
        projectsById.set(project.id, project);
      } else {
        projectsById.delete(edit.projectId);
      }
    }
    previousProjectsById = projectsById;

    // Sorted on demand, because the wizard changes a project with every tap and shows no list.
    const sortProjects = once(() =>
      orderBy([...projectsById.values()], ({ updatedAt }) => Date.parse(updatedAt), 'desc'),
    );
    return {
      listProjects: () => (confirmed.isComplete || projectsById.size > 0 ? sortProjects() : undefined),
      isComplete: confirmed.isComplete,
      projectsById,
      unsyncedProjectIds: new Set(edits.filter(isContentEdit).map(({ projectId }) => projectId)),
    };
  };
}
