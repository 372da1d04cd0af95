import { randomUUID } from 'node:crypto';

import pickBy from 'lodash/pickBy';

import { applyProjectChanges, isContentChange } from '@/domain/projects/projectRules';
import type { Catalog, NewProject, Project, ProjectEdit, User } from '@/types/api';

import { buildAuthSession, buildCatalog, buildProject, buildUser } from './factories';
import { buildErrorResponse, installFakeApi } from './fakeApi';

export interface ServerData {
  user?: User;
  projects?: Project[];
  catalog?: Catalog;
}

export type FakeServer = ReturnType<typeof startFakeServer>;

/** Installs a fake API with working account, catalog, project and file routes. */
export function startFakeServer({
  user = buildUser(),
  projects = [],
  catalog = buildCatalog(),
}: ServerData = {}) {
  const api = installFakeApi();
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  const fieldTimestamps = new Map<string, string>();

  function createProject({ id = randomUUID(), ...values }: NewProject) {
    if (!projectsById.has(id)) {
      projectsById.set(id, buildProject({ ...values, id, ownerId: user.id, updatedAt: values.createdAt }));
    }
    return { data: projectsById.get(id) };
  }

  function updateProject(id: string, { updatedAt, ...changes }: ProjectEdit) {
    const project = projectsById.get(id);
    if (!project) {
      return buildErrorResponse(404, 'not_found');
    }
    const newerChanges = pickBy(
      changes,
      (_value, field) => updatedAt > (fieldTimestamps.get(`${id}/${field}`) ?? project.createdAt),
    );
    Object.keys(newerChanges).forEach((field) => fieldTimestamps.set(`${id}/${field}`, updatedAt));
    projectsById.set(id, {
      ...applyProjectChanges(project, newerChanges),
      ...(isContentChange(newerChanges) && { updatedAt }),
    });
    return { data: projectsById.get(id) };
  }

  api.on('POST /auth/request-code', () => ({ status: 202, data: { resendAfterSeconds: 60 } }));
  api.on('POST /auth/verify', () => ({ data: buildAuthSession({ user }) }));
  api.on('POST /auth/refresh', () => ({ data: buildAuthSession({ user }) }));
  api.on('POST /auth/logout', () => ({}));
  api.on('PATCH /me', ({ body }) => ({ data: { ...user, ...body } }));
  api.on('DELETE /me', () => ({}));
  api.on('GET /catalog', () => ({ data: catalog }));
  api.on('GET /projects', () => ({ data: { items: [...projectsById.values()] } }));
  api.on('POST /projects', ({ body }) => createProject(body));
  api.on('PATCH /projects/:id', ({ params, body }) => updateProject(params.id, body));
  api.on('DELETE /projects/:id', ({ params }) =>
    projectsById.delete(params.id) ? {} : buildErrorResponse(404, 'not_found'),
  );
  api.on('HEAD /files/:id', () => ({ status: 200 }));
  api.on('POST /files', () => {
    const id = `file-${api.findRequests('POST /files').length}`;
    return {
      status: 201,
      data: { id, url: `/files/${id}`, width: 1024, height: 768, mimeType: 'image/jpeg', sizeBytes: 1000 },
    };
  });

  return { ...api, user, projectsById };
}
