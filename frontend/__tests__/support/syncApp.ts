import type { StorageAdapter } from '@/adapters/storage/types';
import { createHttpClient } from '@/services/httpClient';
import { createAccountServices } from '@/session/accountServices';
import { createSessionManager } from '@/session/sessionManager';
import type { Project, User } from '@/types/api';

import { buildAuthSession } from './factories';
import { API_URL } from './fakeApi';
import { type FakeServer, startFakeServer } from './fakeServer';
import { createMemoryStorage } from './memoryAdapters';
import { flushPromises } from './timers';

const closeFunctions: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(closeFunctions.splice(0).map((close) => close())));

interface LaunchOptions {
  /** Stored data is keyed by user, so another id simulates another phone. */
  user?: User;
  storage?: StorageAdapter;
}

/** Starts the data layer without React, as a launch of the app does. Needs fake timers. */
export async function launchApp(
  server: FakeServer,
  { user = server.user, storage = createMemoryStorage() }: LaunchOptions = {},
) {
  const session = createSessionManager(createHttpClient(API_URL), storage);
  await storage.session.write(JSON.stringify(buildAuthSession({ user })));
  await session.restore();

  const tokens = session.createTokenSource(user.id);
  const services = createAccountServices({ userId: user.id, apiUrl: API_URL, tokens, storage });
  const { sync } = services;
  const close = () => services.close(session.getEndReason());
  closeFunctions.push(close);
  const refetchProjects = () => Promise.allSettled([sync.fetchProjects()]);

  await sync.load();
  sync.start();
  await flushPromises();
  void refetchProjects();
  await flushPromises();

  return {
    ...sync.actions,
    services,
    session,
    storage,
    close,
    refetchProjects,
    getMessages: () => sync.notices.store.getState().messages,
    getProjects: () => sync.displayedProjects.getState().listProjects(),
    getProject: (projectId: string) => sync.displayedProjects.getState().projectsById.get(projectId),
    getQueuedEdits: () => sync.queue.store.getState().edits,
  };
}

export async function launchWithProject(project: Project) {
  const server = startFakeServer({ projects: [project] });
  return { server, app: await launchApp(server) };
}
