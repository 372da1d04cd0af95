import type { Catalog, CatalogOption, Project, User } from '@/types/api';

import { buildAuthSession, buildCatalog, buildUser } from './factories';
import { installFakeApi } from './fakeApi';
import { createFakeProjectStore } from './fakeProjectStore';
import { addMaterialRoutes } from './materialRoutes';

export interface ServerData {
  user?: User;
  projects?: Project[];
  catalog?: Catalog;
  materials?: CatalogOption[];
}

export type FakeServer = ReturnType<typeof startFakeServer>;

/** Installs a fake API with working account, catalog, material, project and file routes. */
export function startFakeServer({
  user = buildUser(),
  projects = [],
  catalog = buildCatalog(),
  materials = [],
}: ServerData = {}) {
  const api = installFakeApi();
  const projectStore = createFakeProjectStore(user.id, projects);
  const materialsById = addMaterialRoutes(api, user.id, materials);
  let currentUser = user;

  api.on('POST /auth/request-code', () => ({ status: 202, data: { resendAfterSeconds: 60 } }));
  api.on('POST /auth/verify', () => ({ data: buildAuthSession({ user }) }));
  api.on('POST /auth/refresh', () => ({ data: buildAuthSession({ user }) }));
  api.on('POST /auth/logout', () => ({}));
  api.on('GET /accounts/:id/status', () => ({ data: { isDeleted: false } }));
  api.on('GET /me', () => ({ data: currentUser }));
  api.on('PATCH /me', ({ body }) => {
    currentUser = { ...currentUser, ...body };
    return { data: currentUser };
  });
  api.on('DELETE /me', () => ({}));
  api.on('GET /catalog', () => ({ data: catalog }));
  api.on('GET /projects', ({ query }) => projectStore.listProjects(query.since));
  api.on('POST /projects', ({ body }) => projectStore.createProject(body));
  api.on('PATCH /projects/:id', ({ params, body }) => projectStore.updateProject(params.id, body));
  api.on('DELETE /projects/:id', ({ params, query }) =>
    projectStore.deleteProject(params.id, query.updatedAt, query.lastSeenAt),
  );
  api.on('HEAD /files/:id', () => ({ status: 200, headers: { 'content-length': '500000' } }));
  api.on('POST /files', () => {
    const id = `file-${api.findRequests('POST /files').length}`;
    return {
      status: 201,
      data: { id, url: `/files/${id}`, width: 1024, height: 768, mimeType: 'image/jpeg', sizeBytes: 1000 },
    };
  });

  return { ...api, ...projectStore, materialsById, user };
}
