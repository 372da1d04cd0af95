import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { NewProject, Project, ProjectEdit } from '@/types/api';

import { assertNoContent } from './httpClient';
import { parseResponse, projectSchema } from './schemas';

const projectListSchema = z.object({ items: z.array(projectSchema) });

export async function fetchProjects(client: AxiosInstance): Promise<Project[]> {
  return parseResponse(await client.get('/projects'), projectListSchema).items;
}

export async function createProject(client: AxiosInstance, newProject: NewProject): Promise<Project> {
  return parseResponse(await client.post('/projects', newProject), projectSchema);
}

export async function updateProject(
  client: AxiosInstance,
  projectId: string,
  edit: ProjectEdit,
): Promise<Project> {
  return parseResponse(await client.patch(`/projects/${projectId}`, edit), projectSchema);
}

export async function deleteProject(client: AxiosInstance, projectId: string): Promise<void> {
  assertNoContent(await client.delete(`/projects/${projectId}`));
}
