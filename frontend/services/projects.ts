import { type AxiosInstance, HttpStatusCode } from 'axios';
import { z } from 'zod';

import { completeGroups } from '@/domain/projects/projectValues';
import type { NewProject, Project, ProjectEdit } from '@/types/api';

import { assertNoContent } from './httpClient';
import { parseResponse, projectSchema } from './schemas';

const projectListSchema = z.object({
  items: z.array(projectSchema),
  deletions: z.array(z.object({ id: z.string(), deletedAt: z.string().nullable() })),
  version: z.string(),
});

/** Resolves with undefined if the list still has `cachedVersion`. */
export async function fetchProjectList(
  client: AxiosInstance,
  cachedVersion: string | null,
): Promise<z.infer<typeof projectListSchema> | undefined> {
  // A parameter and a 204 need no HTTP cache, unlike an ETag and a 304.
  const response = await client.get('/projects', { params: { since: cachedVersion } });
  return cachedVersion && response.status === HttpStatusCode.NoContent
    ? undefined
    : parseResponse(response, projectListSchema);
}

export async function createProject(client: AxiosInstance, newProject: NewProject): Promise<Project> {
  return parseResponse(await client.post('/projects', completeGroups(newProject)), projectSchema);
}

export async function updateProject(
  client: AxiosInstance,
  projectId: string,
  edit: ProjectEdit,
): Promise<Project> {
  return parseResponse(await client.patch(`/projects/${projectId}`, edit), projectSchema);
}

export async function deleteProject(
  client: AxiosInstance,
  projectId: string,
  params: { updatedAt: string; lastSeenAt?: string },
): Promise<void> {
  assertNoContent(await client.delete(`/projects/${projectId}`, { params }));
}
