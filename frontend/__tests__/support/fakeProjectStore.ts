import { randomUUID } from 'node:crypto';

import max from 'lodash/max';

import {
  expandToGroups,
  getFieldGroup,
  listAssignedFields,
  PROJECT_FIELD_NAMES,
  PROJECT_FIELDS,
  type ProjectFieldName,
} from '@/domain/projects/projectFields';
import { hasAllSurfaces, isContentChange } from '@/domain/projects/projectRules';
import type { NewProject, Project, ProjectEdit } from '@/types/api';

import { buildProject } from './factories';
import { buildErrorResponse } from './fakeApi';

const DESIGN_FIELDS = PROJECT_FIELD_NAMES.filter((name) => PROJECT_FIELDS[name].kind === 'design');
const CLOCK_TOLERANCE_MS = 60_000;
const NOT_FOUND = buildErrorResponse(404, 'not_found');

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();
const clampTime = (time: string) => formatTime(Math.min(Date.parse(time), Date.now()));

function getLatestTimeMs({ groupTimestamps, createdAt }: Project, names: ProjectFieldName[]) {
  return max(names.map((name) => Date.parse(groupTimestamps[getFieldGroup(name)] ?? createdAt)));
}

/** Follows the server's project_merge.py: the newest edit replaces each field group as a whole. */
function mergeEdit(project: Project, requestedChanges: Partial<ProjectEdit>, timeMs: number): Project {
  const names = expandToGroups(listAssignedFields(requestedChanges)).filter(
    (name) =>
      timeMs > getLatestTimeMs(project, name === 'thumbnailFileId' ? [name, ...DESIGN_FIELDS] : [name]),
  );
  const changes = Object.fromEntries(names.map((name) => [name, requestedChanges[name] ?? null]));
  const newTimestamps = Object.fromEntries(names.map((name) => [getFieldGroup(name), formatTime(timeMs)]));
  const merged = {
    ...project,
    ...(names.some((name) => DESIGN_FIELDS.includes(name)) && { thumbnailFileId: null }),
    ...(isContentChange(changes) &&
      timeMs > Date.parse(project.updatedAt) && { updatedAt: formatTime(timeMs) }),
    ...changes,
    groupTimestamps: { ...project.groupTimestamps, ...newTimestamps },
  };
  const wasFinished = merged.status === 'Complete' || 'status' in merged.groupTimestamps;
  const isFinishCurrent = getLatestTimeMs(merged, DESIGN_FIELDS) <= getLatestTimeMs(merged, ['status']);
  return {
    ...merged,
    status: wasFinished && isFinishCurrent && hasAllSurfaces(merged) ? 'Complete' : 'Draft',
  };
}

/** The server's projects and tombstones. A project removed from `projectsById` is unknown, not deleted. */
export function createFakeProjectStore(ownerId: string, projects: Project[]) {
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  let deletionTimes = new Map<string, string | null>();
  let clampedEdits = new Set<string>();

  function listProjects(since?: string) {
    const items = [...projectsById.values()];
    const deletions = [...deletionTimes].map(([id, deletedAt]) => ({ id, deletedAt }));
    const version = JSON.stringify(items);
    return since === version ? {} : { data: { items, deletions, version } };
  }

  function createProject({ id = randomUUID(), updatedAt, ...values }: NewProject) {
    if (deletionTimes.has(id) && !(Date.parse(updatedAt) > Date.parse(deletionTimes.get(id)))) {
      return NOT_FOUND;
    }
    deletionTimes.delete(id);
    if (!projectsById.has(id)) {
      const createdAt = clampTime(values.createdAt);
      projectsById.set(id, buildProject({ ...values, id, ownerId, createdAt, updatedAt: createdAt }));
    }
    return { data: projectsById.get(id) };
  }

  function updateProject(id: string, { updatedAt, ...changes }: ProjectEdit) {
    const project = projectsById.get(id);
    if (!project) {
      return NOT_FOUND;
    }
    const editKey = JSON.stringify([id, updatedAt, changes]);
    if (clampedEdits.has(editKey)) {
      return { data: project };
    }
    let timeMs = Date.parse(updatedAt);
    if (timeMs > Date.now()) {
      clampedEdits.add(editKey);
      timeMs = Math.max(Date.now(), getLatestTimeMs(project, PROJECT_FIELD_NAMES) + 1);
    }
    projectsById.set(id, mergeEdit(project, changes, timeMs));
    return { data: projectsById.get(id) };
  }

  function deleteProject(id: string, requestedAt?: string, lastSeenAt = requestedAt) {
    const updatedAt = Date.parse(requestedAt) > Date.now() + CLOCK_TOLERANCE_MS ? lastSeenAt : requestedAt;
    const project = projectsById.get(id);
    if (!project) {
      return NOT_FOUND;
    }
    if (updatedAt && Date.parse(updatedAt) < Date.parse(project.updatedAt)) {
      return buildErrorResponse(409, 'conflict');
    }
    projectsById.delete(id);
    deletionTimes.set(id, updatedAt ? clampTime(updatedAt) : null);
    return {};
  }

  /** Returns a function that restores the present state. */
  function createBackup() {
    const backup = {
      projects: [...projectsById],
      deletionTimes: [...deletionTimes],
      edits: [...clampedEdits],
    };
    return () => {
      projectsById.clear();
      backup.projects.forEach(([id, project]) => projectsById.set(id, project));
      deletionTimes = new Map(backup.deletionTimes);
      clampedEdits = new Set(backup.edits);
    };
  }

  return { projectsById, listProjects, createProject, updateProject, deleteProject, createBackup };
}
