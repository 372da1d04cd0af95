import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, MutationObserver, onlineManager } from '@tanstack/react-query';

import { buildProject, buildUser } from '@/__tests__/support/factories';
import { buildErrorResponse } from '@/__tests__/support/fakeApi';
import { startFakeServer } from '@/__tests__/support/fakeServer';
import { launchApp } from '@/__tests__/support/syncApp';
import { flushPromises } from '@/__tests__/support/timers';
import { STORAGE_FAILURE_MESSAGE, UNREADABLE_EDITS_MESSAGE } from '@/sync/syncMessages';

const CACHE_KEY = 'cache/user-1/v1/projects/project-1';
const project = buildProject({ id: 'project-1', name: 'Lobby A' });

jest.useFakeTimers();

function startServer() {
  return startFakeServer({ projects: [project] });
}

async function launchAndDisconnect() {
  const app = await launchApp(startServer());
  onlineManager.setOnline(false);
  return app;
}

function failNextWrite() {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
}

describe('cache', () => {
  test('an offline start shows the cached projects with the queued edits', async () => {
    const app = await launchAndDisconnect();
    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await app.close();

    const restartedApp = await launchApp(startServer());

    expect(restartedApp.getProjects()).toMatchObject([{ name: 'Lobby A', floorOptionId: 'floor-1' }]);
  });

  test('an offline start shows an edit that was confirmed just before the app ended', async () => {
    const app = await launchApp(startServer());
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();
    await app.close();
    onlineManager.setOnline(false);

    const restartedApp = await launchApp(startServer());

    expect(restartedApp.getProjects()).toMatchObject([{ name: 'Tower B' }]);
  });

  test.each(['{"id":"proj', '{"id":7}', 'null'])('the corrupt cache %s is refetched', async (value) => {
    await (await launchApp(startServer())).close();
    await AsyncStorage.setItem(CACHE_KEY, value);

    const app = await launchApp(startServer());

    expect(app.getProjects()).toEqual([project]);
    expect(JSON.parse(await AsyncStorage.getItem(CACHE_KEY))).toEqual(project);
  });

  test('a cache that cannot be read is refetched', async () => {
    await (await launchApp(startServer())).close();
    // The first read is that of the notices.
    jest
      .mocked(AsyncStorage.getItem)
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new Error('database is locked'));

    const app = await launchApp(startServer());

    expect(app.getProjects()).toEqual([project]);
  });

  test('a failed cache write does not stop the replay', async () => {
    const app = await launchAndDisconnect();
    app.editProject(project.id, { name: 'Tower B' });
    app.editProject(project.id, { name: 'Tower C' });
    await flushPromises();
    failNextWrite();

    onlineManager.setOnline(true);
    await flushPromises();

    expect(app.getQueuedEdits()).toEqual([]);
  });

  test('a failed cache write is repeated with the next change', async () => {
    failNextWrite();
    const app = await launchApp(startServer());

    app.createProject({ name: 'Tower B' });
    await flushPromises();

    expect(JSON.parse(await AsyncStorage.getItem(CACHE_KEY))).toEqual(project);
  });

  test('a confirmed edit writes only its own project', async () => {
    const app = await launchApp(startFakeServer({ projects: [project, buildProject()] }));

    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    expect(AsyncStorage.multiSet).toHaveBeenLastCalledWith([
      [CACHE_KEY, expect.stringContaining('Tower B')],
      ['cache/user-1/v1/projectListVersion', 'null'],
    ]);
  });

  test('a deleted project leaves the storage', async () => {
    const app = await launchApp(startServer());

    app.deleteProject(project.id);
    await flushPromises();

    expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
  });

  test('an offline start knows that an account has no projects', async () => {
    await (await launchApp(startFakeServer())).close();
    onlineManager.setOnline(false);

    const app = await launchApp(startFakeServer());

    expect(app.getProjects()).toEqual([]);
  });
});

test('a settled mutation leaves the cache', async () => {
  const { queryClient } = (await launchApp(startServer())).services;

  await new MutationObserver(queryClient, { mutationFn: async () => 'result' }).mutate();

  expect(queryClient.getMutationCache().getAll()).toEqual([]);
});

describe('queue storage', () => {
  const VERSION_1_EDIT =
    '{"id":"edit-1","projectId":"project-1","projectName":"Lobby A","timestampMs":1780000000000,' +
    '"operation":{"type":"update","changes":{"name":"Tower B"}}}';

  test('an unreadable edit is kept under a backup key and reported', async () => {
    await AsyncStorage.setItem('queue/user-1/v1/edit-0', '{"id":"edi');

    const app = await launchApp(startServer());

    expect(await AsyncStorage.getItem('queue/user-1/backup/v1/edit-0')).toBe('{"id":"edi');
    expect(await AsyncStorage.getItem('queue/user-1/v1/edit-0')).toBeNull();
    expect(app.getMessages()).toEqual([UNREADABLE_EDITS_MESSAGE]);
  });

  test('a version 1 edit beside an unreadable one is sent', async () => {
    const server = startServer();
    await AsyncStorage.setItem('queue/user-1/v1/edit-0', '{"id":"edi');
    await AsyncStorage.setItem('queue/user-1/v1/edit-1', VERSION_1_EDIT);

    await launchApp(server);

    expect(server.projectsById.get(project.id)?.name).toBe('Tower B');
  });

  test('a failed read is reported, and later edits do not overwrite the stored ones', async () => {
    await AsyncStorage.setItem('queue/user-1/v1/edit-1', VERSION_1_EDIT);
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));
    const app = await launchApp(startServer());

    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await flushPromises();

    expect(await AsyncStorage.getItem('queue/user-1/v1/edit-1')).toBe(VERSION_1_EDIT);
    expect(app.getMessages()).toEqual([UNREADABLE_EDITS_MESSAGE]);
  });

  test('consecutive failed writes are reported once', async () => {
    const app = await launchAndDisconnect();
    failNextWrite();
    failNextWrite();

    app.editProject(project.id, { name: 'Tower B' });
    app.editProject(project.id, { name: 'Tower C' });
    await flushPromises();

    expect(app.getMessages()).toEqual([STORAGE_FAILURE_MESSAGE]);
  });

  test('a failed write is repeated when the app leaves the foreground', async () => {
    const app = await launchAndDisconnect();
    failNextWrite();
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    focusManager.setFocused(false);
    await app.close();

    expect((await launchApp(startServer())).getProjects()).toMatchObject([{ name: 'Tower B' }]);
  });

  test('an edit writes one value, whatever the length of the queue', async () => {
    const app = await launchAndDisconnect();
    app.editProject(project.id, { name: 'Tower B' });
    await flushPromises();

    app.editProject(project.id, { floorOptionId: 'floor-1' });
    await flushPromises();

    expect(AsyncStorage.multiSet).toHaveBeenLastCalledWith([
      [expect.any(String), expect.stringContaining('floor-1')],
    ]);
  });
});

describe('session expiry', () => {
  async function expireSessionWithQueuedEdits() {
    const server = startServer();
    const app = await launchApp(server);
    server.on('POST .+', () => buildErrorResponse(401, 'unauthorized'));
    app.createProject({ name: 'Tower B' });
    await flushPromises();
    await app.close();
    return app;
  }

  test('a rejected refresh ends the session as expired and keeps the cache', async () => {
    const app = await expireSessionWithQueuedEdits();

    expect(app.session.store.getState()).toEqual({ status: 'signedOut', endReason: 'expiry' });
    expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Lobby A');
  });

  test("the same user's next sign-in sends the edits", async () => {
    await expireSessionWithQueuedEdits();
    const server = startServer();

    await launchApp(server);

    expect([...server.projectsById.values()]).toMatchObject([{ name: 'Lobby A' }, { name: 'Tower B' }]);
  });

  test('another user neither sees nor sends the edits', async () => {
    await expireSessionWithQueuedEdits();
    const server = startFakeServer({ user: buildUser({ id: 'user-2' }) });

    const otherApp = await launchApp(server);

    expect(otherApp.getProjects()).toEqual([]);
    expect(server.findRequests('POST /projects')).toEqual([]);
  });
});
