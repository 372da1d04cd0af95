import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';

import { getFieldGroup, PROJECT_FIELD_NAMES, type ProjectFieldName } from '@/domain/projects/projectFields';
import { getStoredValues } from '@/domain/projects/projectValues';
import type { Project } from '@/types/api';

import { type EditOperation, type NewEdit, pickInitialValues } from './queuedEdit';

function getEditTimeMs(project: Project, name: ProjectFieldName): number {
  return Date.parse(project.groupTimestamps[getFieldGroup(name)] ?? project.createdAt);
}

/** Leaves out the thumbnail, which is rendered again. */
function listLostFields(cachedProject: Project, serverProject: Project | undefined): ProjectFieldName[] {
  const { createdAt, groupTimestamps } = cachedProject;
  const lostGroups = Object.entries(groupTimestamps)
    .filter(
      ([group, time]) => Date.parse(time) > Date.parse(serverProject?.groupTimestamps[group] ?? createdAt),
    )
    .map(([group]) => group);
  return PROJECT_FIELD_NAMES.filter(
    (name) => name !== 'thumbnailFileId' && lostGroups.includes(getFieldGroup(name)),
  );
}

/**
 * Lists the edits that the server once confirmed and no longer has, as after a backup is restored. They keep their
 * original timestamps, so they merge with other phones' edits as they did the first time.
 */
export function listRecoveryEdits(cachedProject: Project, serverProject: Project | undefined): NewEdit[] {
  function createEdit(timestampMs: number, operation: EditOperation): NewEdit {
    return {
      projectId: cachedProject.id,
      projectName: cachedProject.name,
      timestampMs,
      operation,
      isRecovery: true,
    };
  }

  function createUpdate(timestampMs: number, names: ProjectFieldName[]): NewEdit {
    // The status group records a Finish, even if a later design edit has returned the project to Draft.
    const values = { ...getStoredValues(cachedProject), status: 'Complete' as const };
    return createEdit(timestampMs, { type: 'update', changes: pick(values, names) });
  }

  const lostFields = listLostFields(cachedProject, serverProject);
  const fieldsByTime = groupBy(lostFields, (name) => getEditTimeMs(cachedProject, name));
  const updates = Object.entries(fieldsByTime).map(([timeMs, names]) => createUpdate(Number(timeMs), names));
  if (serverProject) {
    return updates;
  }
  const values = pickInitialValues(cachedProject);
  return [createEdit(Date.parse(cachedProject.createdAt), { type: 'create', values }), ...updates];
}
