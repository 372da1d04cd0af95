import { PROJECTS_QUERY_KEY } from '@/queries/queryClient';
import { createHttpClient } from '@/services/httpClient';
import { fetchProjects } from '@/services/projects';
import { closeAccountServices, createAccountServices } from '@/session/accountServices';
import { createSessionManager } from '@/session/sessionManager';
import type { Project } from '@/types/api';

import { buildAuthSession } from './factories';
import { API_URL } from './fakeApi';
import { type FakeServer, startFakeServer } from './fakeServer';
import { createMemoryStorage } from './memoryAdapters';
import { flushPromises } from './timers';

const closeFunctions: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(closeFunctions.splice(0).map((close) => close())));

/** Starts the data layer of `server.user` without React, as a launch of the app does. Needs fake timers. */
export async function launchApp(server: FakeServer) {
  const userId = server.user.id;
  const storage = createMemoryStorage();
  const session = createSessionManager(createHttpClient(API_URL), storage.session);
  await storage.session.write(JSON.stringify(buildAuthSession({ user: server.user })));
  await session.restore();

  const messages: string[] = [];
  const services = createAccountServices({
    userId,
    apiUrl: API_URL,
    tokens: session.createTokenSource(userId),
    fileCache: storage.openFileCache(userId),
    reportProblem: (message) => messages.push(message),
  });
  const { apiClient, queryClient, sync } = services;
  const close = () => closeAccountServices(services);
  closeFunctions.push(close);

  async function refetchProjects() {
    await queryClient.prefetchQuery({
      queryKey: PROJECTS_QUERY_KEY,
      queryFn: () => fetchProjects(apiClient),
      staleTime: 0,
    });
  }

  await sync.load();
  sync.start();
  await flushPromises();
  await refetchProjects();

  return {
    ...sync.actions,
    services,
    session,
    messages,
    close,
    refetchProjects,
    getProjects: () => sync.displayedProjects.getState().projects,
    getProject: (projectId: string) => sync.displayedProjects.getState().projectsById.get(projectId),
    getQueuedEdits: () => sync.queue.store.getState().edits,
  };
}

export async function launchWithProject(project: Project) {
  const server = startFakeServer({ projects: [project] });
  return { server, app: await launchApp(server) };
}
