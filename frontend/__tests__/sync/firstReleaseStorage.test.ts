import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { buildProject } from '@/__tests__/support/factories';
import { API_URL } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { createMemoryStorage } from '@/__tests__/support/memoryAdapters';
import { launchApp } from '@/__tests__/support/syncApp';
import { DEFAULT_PROJECT_VALUES } from '@/domain/projects/projectFields';
import { CATALOG_QUERY_KEY } from '@/queries/queryClient';
import { createHttpClient } from '@/services/httpClient';
import { createSessionManager } from '@/session/sessionManager';

// Written by the first release's own code, so it must never be updated. Offline, its user duplicated "Lobby A",
// reframed and finished the copy, edited the original and deleted "Garage".
import { asyncStorage, session } from './firstReleaseStorage.json';

const storedLobby = asyncStorage['cache/user-1/v1/projects/lobby'];
const storedGarage = asyncStorage['cache/user-1/v1/projects/garage'];
const EXPECTED_PROJECTS = [
  { name: 'Lobby A', status: 'Draft', rearWallOptionId: 'wall-2', cabinDepthMm: 2100 },
  { name: 'Lobby A copy', status: 'Complete', ceilingUploadId: 'print-1', printTransform: { zoom: 3 } },
];

jest.useFakeTimers({ now: new Date('2026-07-01T10:00:00Z') });

async function launchAfterUpgrade() {
  await AsyncStorage.multiSet(
    Object.entries(asyncStorage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const server = startFakeServer({ projects: [buildProject(storedLobby), buildProject(storedGarage)] });
  return { server, app: await launchApp(server) };
}

test('the projects open offline with their queued edits and the defaults of newer fields', async () => {
  onlineManager.setOnline(false);

  const { app } = await launchAfterUpgrade();

  expect(app.getProjects()).toMatchObject(EXPECTED_PROJECTS);
  expect(app.getProject('lobby')).toMatchObject({
    ...DEFAULT_PROJECT_VALUES,
    ...storedLobby,
    ...EXPECTED_PROJECTS[0],
    updatedAt: expect.any(String),
  });
});

test('the catalog opens offline', async () => {
  const { options, doorFinishes, templates } = asyncStorage['cache/user-1/v1/catalog'];
  onlineManager.setOnline(false);

  const { app } = await launchAfterUpgrade();

  expect(app.services.queryClient.getQueryData(CATALOG_QUERY_KEY)).toMatchObject({
    options,
    doorFinishes,
    templates: templates.map(({ id }) => ({ id })),
  });
});

test('the queue is sent whole', async () => {
  const { server, app } = await launchAfterUpgrade();

  expect([...server.projectsById.values()]).toMatchObject(EXPECTED_PROJECTS);
  expect([app.getQueuedEdits(), app.getMessages()]).toEqual([[], []]);
});

test('the user stays signed in', async () => {
  const storage = createMemoryStorage();
  await storage.session.write(JSON.stringify(session));
  const manager = createSessionManager(createHttpClient(API_URL), storage);

  await manager.restore();

  expect(manager.store.getState()).toMatchObject({ status: 'signedIn', user: session.user });
});
